import asyncio
import json
from uuid import uuid4

from sqlalchemy import text

from ruckcall.database import POOL_SIZE
from ruckcall.events import broadcaster, service
from tests.support.api_client import build_outbox_item
from tests.support.mutations import build_set_attendance, build_update_session

# A stream that repeats its revision never reaches the client's read timeout.
WAIT_TIMEOUT_SECONDS = 30


async def wait_for_revision(stream, min_revision):
    """Return the first event at or above `min_revision`, or None when the stream closes first."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        async for data in stream:
            if (event := json.loads(data))["revision"] >= min_revision:
                return event
    return None


async def test_stream_starts_with_the_current_revision(open_stream, family_client):
    stream = await open_stream(family_client)

    assert json.loads(await anext(stream)) == {"revision": await family_client.get_revision()}


async def test_each_write_reaches_a_stream_on_another_worker(
    open_stream, coach_client, family_client, training_session, player
):
    stream = await open_stream(family_client)
    await anext(stream)

    for expected_revision in [2, 3, 4]:
        await coach_client.apply_mutation(build_set_attendance(training_session, player))

        assert await wait_for_revision(stream, expected_revision) == {"revision": expected_revision}


async def test_batch_is_announced_when_its_first_item_is_rolled_back(
    open_stream, head_coach_client, training_session, player
):
    update = build_update_session(training_session, location="School pitch")
    update["updates"].append({"sessionId": uuid4(), "changes": {}})
    mark = build_set_attendance(training_session, player)
    stream = await open_stream(head_coach_client)
    await anext(stream)

    await head_coach_client.send_items([build_outbox_item(update), build_outbox_item(mark)])

    assert await wait_for_revision(stream, 2) == {"revision": 2}


async def test_stream_ignores_other_divisions(open_stream, admin_client, other_division):
    other_admin_client = await other_division.create_client("admin")
    stream = await open_stream(admin_client)
    await anext(stream)
    for name in ["U10", "U11", "U13"]:
        await other_admin_client.patch("/division", json={"name": name})

    await admin_client.patch("/division", json={"name": "U14"})

    assert await wait_for_revision(stream, 2) == {"revision": 2}


async def test_revoked_members_stream_closes(open_stream, admin_client, coach_client):
    stream = await open_stream(coach_client)
    await anext(stream)

    await admin_client.post(f"/members/{coach_client.member.id}/revoke")

    assert await wait_for_revision(stream, 2) is None


async def test_signed_out_stream_closes_at_reauthentication(open_stream, coach_client, monkeypatch):
    monkeypatch.setattr(service, "REAUTHENTICATION_INTERVAL_SECONDS", 0.05)
    stream = await open_stream(coach_client)
    await anext(stream)

    await coach_client.post("/auth/logout")

    assert await wait_for_revision(stream, 2) is None


async def test_stream_count_can_exceed_the_connection_pool(open_stream, coach_client):
    streams = [await open_stream(coach_client) for _ in range(POOL_SIZE + 5)]

    events = [await wait_for_revision(stream, 1) for stream in streams]

    assert events == [{"revision": 1}] * len(streams)


async def test_stream_recovers_a_write_made_while_the_listener_was_disconnected(
    open_stream, admin_client, resources, monkeypatch
):
    monkeypatch.setattr(broadcaster, "RECONNECT_DELAY_SECONDS", 0.2)
    stream = await open_stream(admin_client)
    await anext(stream)
    await admin_client.patch("/division", json={"name": "U13"})
    await wait_for_revision(stream, 2)
    async with resources.database.engine.connect() as connection:
        is_terminated = await connection.scalar(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
            )
        )

    await admin_client.patch("/division", json={"name": "U14"})

    assert is_terminated
    assert await wait_for_revision(stream, 3) == {"revision": 3}
