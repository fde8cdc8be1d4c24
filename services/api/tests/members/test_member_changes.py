import asyncio

import pytest

from tests.support.accounts import (
    get_member,
    post_invitation,
    post_magic_token,
    receive_invitation_token,
)
from tests.support.api_client import get_error


async def patch_member(admin_client, member, **changes):
    return await admin_client.patch(f"/members/{member.id}", json=changes)


async def demote_member(admin_client, member):
    return await patch_member(admin_client, member, role="family")


async def revoke_member(admin_client, member):
    return await admin_client.post(f"/members/{member.id}/revoke")


async def revoke_address(admin_client, email):
    member = await get_member(admin_client, email)
    (await admin_client.post(f"/members/{member['id']}/revoke")).raise_for_status()


async def test_role_change_applies_to_an_existing_token(admin_client, coach_client):
    await patch_member(admin_client, coach_client.member, role="admin")

    assert (await coach_client.get("/members")).status_code == 200


async def test_demoted_coach_gets_no_health_records_at_the_next_sync(
    division, admin_client, coach_client, player
):
    await division.create_health_record(player, admin_client.member)
    previous_changes = await coach_client.get_changes()
    assert len(previous_changes["roster"]["healthRecords"]) == 1

    await demote_member(admin_client, coach_client.member)

    changes = await coach_client.get_changes(since=previous_changes["revision"])
    assert changes["roster"]["healthRecords"] == []


@pytest.mark.usefixtures("linked_player")
async def test_player_ids_replace_the_family_links(admin_client, family_client, player):
    await patch_member(admin_client, family_client.member, playerIds=[player.id, player.id])

    players = (await family_client.get_roster())["players"]
    assert [linked["id"] for linked in players] == [str(player.id)]


async def test_revocation_signs_the_member_out(admin_client, coach_client):
    await revoke_member(admin_client, coach_client.member)

    assert get_error(await coach_client.get("/sync")) == (401, "member_deactivated")


async def test_revocation_invalidates_a_sent_invitation(app, admin_client, mailbox):
    token = await receive_invitation_token(admin_client, mailbox, "kate@example.com")

    await revoke_address(admin_client, "kate@example.com")

    assert (await post_magic_token(app, token)).status_code == 401


async def test_revocation_cancels_a_queued_invitation(admin_client, mailbox):
    await post_invitation(admin_client, "kate@example.com")

    await revoke_address(admin_client, "kate@example.com")

    assert await mailbox.receive_emails() == []


@pytest.mark.parametrize("remove_from_staff", [demote_member, revoke_member])
@pytest.mark.parametrize(("status", "keeps_duties"), [("planned", False), ("ended", True)])
async def test_former_staff_keep_their_duties_only_in_ended_sessions(
    division, admin_client, remove_from_staff, status, keeps_duties
):
    coach = await division.create_member("coach")
    session = await division.create_training_session(
        status=status, referee_id=coach.id, timekeeper_id=coach.id
    )
    await division.create_team(session, "blue", coach_id=coach.id)

    await remove_from_staff(admin_client, coach)

    aggregate = await admin_client.get_training_session(session.id)
    [team] = aggregate["teams"]
    expected_id = str(coach.id) if keeps_duties else None
    assert aggregate["refereeId"] == aggregate["timekeeperId"] == team["coachId"] == expected_id


@pytest.mark.parametrize("remove_admin", [demote_member, revoke_member])
@pytest.mark.parametrize(
    ("other_admin_status", "expected_status"),
    [("active", 204), ("invited", 409), ("deactivated", 409)],
)
async def test_removing_an_admin_requires_another_active_admin(
    division, admin_client, remove_admin, other_admin_status, expected_status
):
    await division.create_member("family")
    await division.create_member("admin", status=other_admin_status)

    response = await remove_admin(admin_client, admin_client.member)

    assert response.status_code == expected_status


async def test_admin_of_another_division_does_not_count(admin_client, other_division):
    await other_division.create_member("admin")

    response = await demote_member(admin_client, admin_client.member)

    assert get_error(response) == (409, "last_admin")


async def test_concurrent_demotions_leave_one_admin(division):
    clients = [await division.create_client("admin") for _ in range(2)]

    responses = await asyncio.gather(*(demote_member(client, client.member) for client in clients))

    assert sorted(response.status_code for response in responses) == [204, 409]
