from datetime import timedelta

import pytest
from sqlalchemy import select

from ruckcall.auth.magic_tokens import hash_magic_token
from ruckcall.auth.models import MagicTokenModel
from ruckcall.scheduler import INTERVAL_SECONDS_BY_JOB
from tests.support.accounts import get_member, receive_invitation_token, receive_sign_in_token
from tests.support.api_client import get_error


async def run_scheduled_jobs(resources):
    for job in INTERVAL_SECONDS_BY_JOB:
        await job(resources)


async def list_token_hashes(resources):
    async with resources.database.read_sessions() as db:
        return (await db.scalars(select(MagicTokenModel.token_hash))).all()


async def test_jobs_delete_only_expired_magic_tokens(
    app, resources, admin_client, mailbox, time_machine
):
    await receive_sign_in_token(app, mailbox, admin_client.member.email)
    invitation_token = await receive_invitation_token(admin_client, mailbox, "kate@example.com")
    time_machine.move_to(timedelta(minutes=31))

    await run_scheduled_jobs(resources)

    assert await list_token_hashes(resources) == [hash_magic_token(invitation_token)]


async def test_invitation_is_listed_as_expired_after_its_token_is_deleted(
    resources, admin_client, mailbox, time_machine
):
    await receive_invitation_token(admin_client, mailbox, "kate@example.com")
    time_machine.move_to(timedelta(days=8))

    await run_scheduled_jobs(resources)

    assert await list_token_hashes(resources) == []
    assert (await get_member(admin_client, "kate@example.com"))["state"] == "expired"


async def test_jobs_do_not_revoke_an_expired_bearer_token(resources, coach_client, time_machine):
    time_machine.move_to(timedelta(days=1000))

    await run_scheduled_jobs(resources)

    assert get_error(await coach_client.get("/sync")) == (401, "token_expired")


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [("/auth/logout", "token_revoked"), ("/auth/deactivate", "member_deactivated")],
)
async def test_jobs_keep_the_error_code_of_an_invalidated_bearer_token(
    resources, coach_client, time_machine, path, expected_code
):
    await coach_client.post(path)
    time_machine.move_to(timedelta(days=1000))

    await run_scheduled_jobs(resources)

    assert get_error(await coach_client.get("/sync")) == (401, expected_code)
