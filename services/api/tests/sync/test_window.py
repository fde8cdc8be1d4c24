from uuid import UUID

from tests.support.identifiers import list_ids
from tests.support.times import build_relative_time


async def create_sessions(division, day_offsets, **values):
    sessions = [
        await division.create_training_session(starts_at=build_relative_time(days=days), **values)
        for days in day_offsets
    ]
    return [session.id for session in sessions]


async def test_window_holds_the_four_latest_past_sessions(division, coach_client):
    session_ids = await create_sessions(division, [-6, -5, -4, -3, -2, -1], status="ended")

    changes = await coach_client.get_changes()

    assert list_ids(changes["trainingSessions"]) == session_ids[2:]
    assert set(map(UUID, changes["trainingSessionIds"])) == set(session_ids[2:])


async def test_window_holds_every_upcoming_session(division, coach_client):
    session_ids = await create_sessions(division, [1, 2, 3, 4, 5, 300])

    changes = await coach_client.get_changes()

    assert list_ids(changes["trainingSessions"]) == session_ids


async def test_live_session_does_not_count_as_past(division, coach_client):
    past_ids = await create_sessions(division, [-4, -3, -2, -1], status="ended")
    live_ids = await create_sessions(division, [-0.01], status="live")

    changes = await coach_client.get_changes()

    assert list_ids(changes["trainingSessions"]) == past_ids + live_ids


async def test_sync_excludes_other_divisions(admin_client, other_division):
    other_admin = await other_division.create_member("admin")
    other_player = await other_division.create_player(parents=[other_admin])
    await other_division.create_health_record(other_player, other_admin)
    await other_division.create_medical_contact()
    await other_division.create_training_session()
    await other_division.create_tour()

    changes = await admin_client.get_changes()

    roster = changes["roster"]
    assert list_ids(roster["members"]) == [admin_client.member.id]
    assert roster["players"] == roster["familyLinks"] == []
    assert roster["healthRecords"] == roster["medicalContacts"] == []
    assert changes["trainingSessionIds"] == changes["tourIds"] == []
