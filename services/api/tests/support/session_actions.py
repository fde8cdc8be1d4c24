"""The actions on training sessions that cause or prevent an email."""

from tests.support.mutations import (
    build_cancel_sessions,
    build_create_sessions,
    build_new_session,
    build_set_response,
    build_update_session,
)


async def create_sessions(client, *start_times, **fields):
    sessions = [build_new_session(startsAt=starts_at, **fields) for starts_at in start_times]
    await client.apply_mutation(build_create_sessions(*sessions))


async def update_session(client, session, **changes):
    await client.apply_mutation(build_update_session(session, **changes))


async def cancel_sessions(client, *sessions, **fields):
    await client.apply_mutation(build_cancel_sessions(*sessions, **fields))


async def answer_session(client, session, player, **fields):
    await client.apply_mutation(build_set_response(session, player, **fields))
