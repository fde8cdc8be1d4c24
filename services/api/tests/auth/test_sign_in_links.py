from datetime import timedelta

import pytest

from tests.support.accounts import (
    build_signed_in_client,
    post_login,
    post_magic_token,
    post_sign_in_link,
    receive_invitation_token,
    receive_sign_in_token,
)
from tests.support.api_client import get_error


@pytest.fixture
async def token(app, mailbox, coach):
    return await receive_sign_in_token(app, mailbox, coach.email)


@pytest.fixture
async def link_client(app, token):
    return build_signed_in_client(app, await post_magic_token(app, token))


async def test_link_signs_the_member_in(app, coach, token):
    sign_in = (await post_magic_token(app, token)).json()

    assert (sign_in["memberId"], sign_in["needsWelcome"]) == (str(coach.id), False)


async def test_response_is_the_same_for_known_and_unknown_addresses(app, coach):
    known_response = await post_sign_in_link(app, coach.email)
    unknown_response = await post_sign_in_link(app, "unknown@example.com")

    assert known_response.status_code == unknown_response.status_code == 204
    assert known_response.headers == unknown_response.headers


@pytest.mark.parametrize("status", ["invited", "deactivated"])
async def test_link_goes_only_to_active_members(app, division, mailbox, status):
    member = await division.create_member("family", status=status)

    await post_sign_in_link(app, member.email)

    assert await mailbox.receive_emails() == []


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 200), (31, 401)])
async def test_link_is_valid_for_30_minutes(app, token, time_machine, age_minutes, expected_status):
    time_machine.move_to(timedelta(minutes=age_minutes))

    assert (await post_magic_token(app, token)).status_code == expected_status


async def test_using_a_link_invalidates_all_links_of_the_member(app, mailbox, coach, token):
    second_token = await receive_sign_in_token(app, mailbox, coach.email)

    (await post_magic_token(app, token)).raise_for_status()

    assert (await post_magic_token(app, token)).status_code == 401
    assert (await post_magic_token(app, second_token)).status_code == 401


async def test_revocation_invalidates_the_link(app, admin_client, coach, token):
    await admin_client.post(f"/members/{coach.id}/revoke")

    assert (await post_magic_token(app, token)).status_code == 401


async def test_link_allows_a_password_reset(app, coach, link_client):
    await link_client.post("/auth/password", json={"newPassword": "new password"})

    assert (await post_login(app, coach.email, "new password")).status_code == 200


async def test_link_allows_only_one_password_reset(link_client):
    await link_client.post("/auth/password", json={"newPassword": "new password"})

    response = await link_client.post("/auth/password", json={"newPassword": "third password"})

    assert get_error(response) == (422, "wrong_password")


async def test_password_reset_expires_after_30_minutes(link_client, time_machine):
    time_machine.move_to(timedelta(minutes=31))

    response = await link_client.post("/auth/password", json={"newPassword": "new password"})

    assert get_error(response) == (422, "wrong_password")


async def test_link_asks_a_user_without_a_password_for_the_welcome_form(app, admin_client, mailbox):
    invitation_token = await receive_invitation_token(admin_client, mailbox, "kate@example.com")
    await post_magic_token(app, invitation_token)
    token = await receive_sign_in_token(app, mailbox, "kate@example.com")

    response = await post_magic_token(app, token)

    assert response.json()["needsWelcome"] is True
