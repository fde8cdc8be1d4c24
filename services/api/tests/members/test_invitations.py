from datetime import timedelta

import pytest

from tests.support.accounts import (
    get_member,
    post_invitation,
    post_magic_token,
    receive_invitation_token,
)
from tests.support.api_client import get_error
from tests.support.mailbox import get_magic_token


async def post_resend(admin_client, member_id):
    return await admin_client.post("/members/send-invitations", json={"memberIds": [member_id]})


async def resend_invitation(admin_client, email):
    member = await get_member(admin_client, email)
    (await post_resend(admin_client, member["id"])).raise_for_status()


async def test_each_address_gets_its_own_token(admin_client, mailbox):
    await post_invitation(admin_client, "huw@example.com", "kate@example.com")

    emails = await mailbox.receive_emails()

    assert sorted(email.recipient for email in emails) == ["huw@example.com", "kate@example.com"]
    assert len({get_magic_token(email) for email in emails}) == 2


async def test_repeated_address_gets_one_invitation(admin_client, mailbox):
    await post_invitation(admin_client, "kate@example.com", "KATE@example.com")

    assert [email.recipient for email in await mailbox.receive_emails()] == ["kate@example.com"]


async def test_invitation_names_the_division_and_role(admin_client, mailbox):
    await post_invitation(admin_client, "kate@example.com", role="head_coach")

    [email] = await mailbox.receive_emails()

    assert "invited to U12" in email.subject
    assert "invited as a head coach" in email.text


async def test_invitation_uses_the_language_that_the_user_chose(
    other_division, admin_client, mailbox
):
    member = await other_division.create_member("family", language="es")

    await post_invitation(admin_client, member.email)

    [email] = await mailbox.receive_emails()
    assert email.subject == "Te invitaron a U12 en Ruckcall"


async def test_invitation_links_the_players(admin_client, player):
    await post_invitation(admin_client, "kate@example.com", playerIds=[player.id])

    assert (await get_member(admin_client, "kate@example.com"))["playerIds"] == [str(player.id)]


async def test_active_member_is_reported_and_gets_no_invitation(
    admin_client, coach_client, mailbox
):
    email = coach_client.member.email

    response = await post_invitation(admin_client, email)

    assert response.json() == {"invitedEmails": [], "alreadyActiveEmails": [email]}
    assert await mailbox.receive_emails() == []


async def test_inviting_a_coach_as_a_parent_keeps_their_role(admin_client, coach_client, player):
    email = coach_client.member.email

    await post_invitation(admin_client, email, role="family", playerIds=[player.id])

    member = await get_member(admin_client, email)
    assert (member["role"], member["playerIds"]) == ("coach", [str(player.id)])


async def test_inviting_pending_staff_as_a_parent_keeps_their_role(admin_client):
    await post_invitation(admin_client, "jo@example.com", role="head_coach")

    await post_invitation(admin_client, "jo@example.com", role="family")

    assert (await get_member(admin_client, "jo@example.com"))["role"] == "head_coach"


@pytest.mark.parametrize("address", ["huw", "huw@", "huw@example.com\nBcc: eve@example.com"])
async def test_one_invalid_address_rejects_the_request(admin_client, mailbox, address):
    response = await post_invitation(admin_client, "kate@example.com", address)

    assert get_error(response) == (422, "invalid_request")
    assert await mailbox.receive_emails() == []


async def test_resend_invalidates_the_previous_link(app, admin_client, mailbox):
    token = await receive_invitation_token(admin_client, mailbox, "kate@example.com")

    await resend_invitation(admin_client, "kate@example.com")

    assert (await post_magic_token(app, token)).status_code == 401


async def test_resend_replaces_an_expired_invitation(app, admin_client, mailbox, time_machine):
    await receive_invitation_token(admin_client, mailbox, "kate@example.com")
    time_machine.move_to(timedelta(days=8))

    await resend_invitation(admin_client, "kate@example.com")

    [email] = await mailbox.receive_emails()
    assert (await post_magic_token(app, get_magic_token(email))).status_code == 200


async def test_resend_replaces_an_invitation_that_is_still_queued(admin_client, mailbox):
    await post_invitation(admin_client, "kate@example.com")

    await resend_invitation(admin_client, "kate@example.com")

    assert len(await mailbox.receive_emails()) == 1


async def test_resend_to_an_active_member_returns_409(admin_client, coach_client):
    response = await post_resend(admin_client, coach_client.member.id)

    assert get_error(response) == (409, "member_already_active")


async def test_resend_to_an_erased_member_returns_404(admin_client, coach_client):
    await coach_client.post("/auth/deactivate", json={"erasePersonalData": True})

    response = await post_resend(admin_client, coach_client.member.id)

    assert get_error(response) == (404, "not_found")
