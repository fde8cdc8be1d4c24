from datetime import UTC, datetime

from tests.support.mutations import build_set_attendance


def build_time(hour, minute):
    return datetime(2026, 10, 3, hour, minute, tzinfo=UTC)


async def list_states(client, training_session):
    aggregate = await client.get_training_session(training_session.id)
    return [mark["state"] for mark in aggregate["attendance"]]


async def test_set_attendance_stores_the_mark(coach_client, training_session, player):
    await coach_client.send_mutation(build_set_attendance(training_session, player, state="absent"))

    assert await list_states(coach_client, training_session) == ["absent"]


async def test_earlier_mark_does_not_overwrite_a_later_one(coach_client, training_session, player):
    later = build_set_attendance(training_session, player, state="arrived", at=build_time(10, 5))
    earlier = build_set_attendance(training_session, player, state="absent", at=build_time(10, 0))

    await coach_client.send_mutation(later)
    await coach_client.send_mutation(earlier)

    assert await list_states(coach_client, training_session) == ["arrived"]


async def test_mark_made_before_the_end_is_accepted_after_it(coach_client, division, player):
    ended_session = await division.create_training_session(
        starts_at=build_time(10, 0), status="ended", ended_at=build_time(11, 15)
    )

    result = await coach_client.send_mutation(
        build_set_attendance(ended_session, player, at=build_time(10, 5))
    )

    assert result["status"] == "applied"
