from datetime import timedelta

import pytest

from ruckcall.emails.mailer import RecipientRefusedError
from tests.support.accounts import (
    get_member,
    post_invitation,
    post_magic_token,
    receive_invitation_token,
)

EMAIL = "kate@example.com"


async def get_state(admin_client):
    return (await get_member(admin_client, EMAIL))["state"]


async def test_imported_member_is_unsent(division, admin_client):
    await division.create_member("family", email=EMAIL, status="invited", invited_at=None)

    assert await get_state(admin_client) == "unsent"


async def test_member_is_invited_while_the_email_is_queued(admin_client):
    await post_invitation(admin_client, EMAIL)

    assert await get_state(admin_client) == "invited"


@pytest.mark.parametrize(("age_days", "expected_state"), [(6, "invited"), (8, "expired")])
async def test_member_is_invited_until_the_link_expires(
    admin_client, mailbox, time_machine, age_days, expected_state
):
    await receive_invitation_token(admin_client, mailbox, EMAIL)

    time_machine.move_to(timedelta(days=age_days))

    assert await get_state(admin_client) == expected_state


@pytest.mark.parametrize("error", [ConnectionRefusedError(), RecipientRefusedError()])
async def test_member_is_undelivered_after_a_failed_delivery(
    admin_client, resources, mailbox, error
):
    resources.mailer.error = error
    await post_invitation(admin_client, EMAIL)

    await mailbox.receive_emails()

    assert await get_state(admin_client) == "undelivered"


async def test_inviting_again_clears_the_undelivered_state(admin_client, resources, mailbox):
    resources.mailer.error = RecipientRefusedError()
    await post_invitation(admin_client, EMAIL)
    await mailbox.receive_emails()

    await post_invitation(admin_client, EMAIL)

    assert await get_state(admin_client) == "invited"


async def test_member_is_active_after_accepting(app, admin_client, mailbox):
    await post_magic_token(app, await receive_invitation_token(admin_client, mailbox, EMAIL))

    assert await get_state(admin_client) == "active"


async def test_member_list_holds_no_invitation_token(admin_client, mailbox):
    token = await receive_invitation_token(admin_client, mailbox, EMAIL)

    response = await admin_client.get("/members")

    assert EMAIL in response.text
    assert token not in response.text


async def test_member_list_excludes_other_divisions(admin_client, other_division):
    await other_division.create_member("coach")

    members = (await admin_client.get("/members")).json()

    assert [member["email"] for member in members] == [admin_client.member.email]
