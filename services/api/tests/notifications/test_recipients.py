import pytest

from tests.support.session_actions import create_sessions

STARTS_AT = "2026-10-03T09:00:00Z"


@pytest.mark.parametrize(
    ("member_values", "expected_count"),
    [
        ({"role": "family"}, 1),
        ({"role": "coach"}, 1),
        ({"role": "family", "status": "invited"}, 1),
        ({"role": "family", "status": "invited", "invited_at": None}, 0),
        ({"role": "family", "status": "deactivated"}, 0),
        ({"role": "family", "session_emails_enabled": False}, 0),
    ],
)
async def test_linked_member_is_emailed_when_invited_or_active_and_subscribed(
    division, head_coach_client, mailbox, member_values, expected_count
):
    await division.create_player(parents=[await division.create_member(**member_values)])

    await create_sessions(head_coach_client, STARTS_AT)

    assert len(await mailbox.receive_emails()) == expected_count


async def test_family_of_an_inactive_player_is_not_emailed(
    division, head_coach_client, family_client, mailbox
):
    await division.create_player(parents=[family_client.member], active=False)

    await create_sessions(head_coach_client, STARTS_AT)

    assert await mailbox.receive_emails() == []


async def test_family_of_another_division_is_not_emailed(
    other_division, head_coach_client, mailbox
):
    await other_division.create_player(parents=[await other_division.create_member("family")])

    await create_sessions(head_coach_client, STARTS_AT)

    assert await mailbox.receive_emails() == []


@pytest.mark.usefixtures("linked_player")
async def test_revocation_drops_a_queued_email(admin_client, family_client, mailbox):
    await create_sessions(admin_client, STARTS_AT)

    await admin_client.post(f"/members/{family_client.member.id}/revoke")

    assert await mailbox.receive_emails() == []


@pytest.mark.usefixtures("linked_player")
async def test_turning_emails_off_drops_a_queued_email(admin_client, family_client, mailbox):
    await create_sessions(admin_client, STARTS_AT)

    await family_client.patch("/account", json={"sessionEmailsEnabled": False})

    assert await mailbox.receive_emails() == []
