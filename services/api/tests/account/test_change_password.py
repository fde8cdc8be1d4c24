import pytest

from tests.support.accounts import (
    post_login,
    post_magic_token,
    receive_sign_in_token,
)
from tests.support.api_client import get_error
from tests.support.concurrent_login import sign_in_during_request
from tests.support.division_factory import PASSWORD


async def post_password(client, new_password="new password", current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body)


async def test_new_password_replaces_the_previous_one(app, coach_client):
    await post_password(coach_client, "new password")

    assert (await post_login(app, coach_client.member.email, "new password")).status_code == 200
    assert (await post_login(app, coach_client.member.email, PASSWORD)).status_code == 401


@pytest.mark.parametrize("current_password", ["", "wrong password", "x" * 100])
async def test_change_requires_the_current_password(coach_client, current_password):
    response = await post_password(coach_client, current_password=current_password)

    assert get_error(response) == (422, "wrong_password")


@pytest.mark.parametrize(
    ("new_password", "expected_status"),
    [("x" * 7, 422), ("x" * 8, 204), ("ñ" * 36, 204), ("ñ" * 37, 422)],
)
async def test_password_has_8_characters_to_72_bytes(coach_client, new_password, expected_status):
    assert (await post_password(coach_client, new_password)).status_code == expected_status


async def test_change_keeps_the_current_sign_in(coach_client):
    await post_password(coach_client)

    assert (await coach_client.get("/account")).status_code == 200


async def test_change_ends_other_sign_ins_in_every_division(division, coach_client, second_client):
    tablet_client = await division.sign_in_member(coach_client.member)

    await post_password(coach_client)

    assert get_error(await tablet_client.get("/account")) == (401, "token_revoked")
    assert get_error(await second_client.get("/account")) == (401, "token_revoked")


async def test_change_keeps_other_users_signed_in(coach_client, family_client):
    await post_password(coach_client)

    assert (await family_client.get("/account")).status_code == 200


async def test_change_invalidates_unused_sign_in_links(app, mailbox, coach_client):
    token = await receive_sign_in_token(app, mailbox, coach_client.member.email)

    await post_password(coach_client)

    assert (await post_magic_token(app, token)).status_code == 401


async def test_change_ends_a_concurrent_login_with_the_previous_password(app, coach_client):
    client = await sign_in_during_request(
        app, coach_client.member.email, lambda: post_password(coach_client)
    )

    assert get_error(await client.get("/account")) == (401, "token_revoked")


async def test_eleventh_password_change_is_rate_limited(coach_client):
    for _ in range(10):
        await post_password(coach_client, current_password="wrong password")

    response = await post_password(coach_client)

    assert get_error(response) == (429, "rate_limited")
