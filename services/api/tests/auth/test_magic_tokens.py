import asyncio
import hashlib
from base64 import urlsafe_b64decode
from datetime import timedelta

import pytest
from sqlalchemy import select

from ruckcall.auth.models import MagicTokenModel
from tests.support.accounts import (
    build_signed_in_client,
    get_account,
    post_login,
    post_magic_token,
    receive_invitation_token,
)
from tests.support.api_client import get_error


@pytest.fixture
async def token(admin_client, mailbox):
    return await receive_invitation_token(admin_client, mailbox, "kate@example.com", role="coach")


def test_token_has_at_least_128_bits(token):
    assert len(urlsafe_b64decode(f"{token}==")) * 8 >= 128


async def test_token_is_stored_hashed(resources, token):
    async with resources.database.read_sessions() as db:
        stored_hash = await db.scalar(select(MagicTokenModel.token_hash))

    assert stored_hash == hashlib.sha256(token.encode()).hexdigest()


async def test_accepting_signs_in_with_the_invited_role(app, token):
    client = build_signed_in_client(app, await post_magic_token(app, token))

    [membership] = (await get_account(client))["memberships"]
    assert (membership["divisionName"], membership["role"]) == ("U12", "coach")


async def test_accepting_asks_for_the_welcome_form(app, token):
    response = await post_magic_token(app, token)

    assert response.json()["needsWelcome"] is True


async def test_new_user_sets_a_first_password_without_a_current_one(app, token):
    client = build_signed_in_client(app, await post_magic_token(app, token))

    await client.post("/auth/password", json={"newPassword": "first password"})

    assert (await post_login(app, "kate@example.com", "first password")).status_code == 200


async def test_user_without_a_password_cannot_log_in_with_an_empty_one(app, token):
    await post_magic_token(app, token)

    assert (await post_login(app, "kate@example.com", "")).status_code == 401


async def test_token_is_single_use(app, token):
    await post_magic_token(app, token)

    assert get_error(await post_magic_token(app, token)) == (401, "invalid_credentials")


async def test_concurrent_requests_consume_the_token_once(app, token):
    responses = await asyncio.gather(*(post_magic_token(app, token) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(days=6, hours=23), 200), (timedelta(days=7, seconds=1), 401)],
)
async def test_invitation_is_valid_for_7_days(app, token, time_machine, age, expected_status):
    time_machine.move_to(age)

    assert (await post_magic_token(app, token)).status_code == expected_status


@pytest.mark.parametrize("unknown_token", ["", "unknown"])
async def test_unknown_token_returns_401(app, unknown_token):
    assert get_error(await post_magic_token(app, unknown_token)) == (401, "invalid_credentials")


async def test_link_still_works_after_a_mail_scanner_opens_it(app, anonymous_client, token):
    (await anonymous_client.get("/auth/link", params={"token": token})).raise_for_status()

    assert (await post_magic_token(app, token)).status_code == 200
