import pytest

from tests.support.mutations import build_set_attendance
from tests.support.times import build_past_time, build_relative_time


async def list_states(client, training_session):
    aggregate = await client.get_training_session(training_session.id)
    return [mark["state"] for mark in aggregate["attendance"]]


@pytest.mark.parametrize("state", ["arrived", "absent", "unmarked"])
async def test_set_attendance_stores_the_mark(coach_client, training_session, player, state):
    await coach_client.send_mutation(build_set_attendance(training_session, player, state=state))

    assert await list_states(coach_client, training_session) == [state]


@pytest.mark.parametrize(
    ("second_minute", "expected_state"),
    [(4, "arrived"), (5, "absent"), (6, "absent")],
    ids=["earlier", "equal", "later"],
)
async def test_last_write_wins_by_tap_time(
    coach_client, training_session, player, second_minute, expected_state
):
    for state, minute in [("arrived", 5), ("absent", second_minute)]:
        at = build_past_time(10, minute)
        await coach_client.apply_mutation(
            build_set_attendance(training_session, player, state=state, at=at)
        )

    assert await list_states(coach_client, training_session) == [expected_state]


async def test_mark_from_a_fast_clock_loses_to_the_next_mark(
    coach_client, head_coach_client, training_session, player
):
    fast_time = build_relative_time(minutes=20)
    await coach_client.apply_mutation(
        build_set_attendance(training_session, player, state="absent", at=fast_time)
    )

    await head_coach_client.apply_mutation(
        build_set_attendance(training_session, player, state="arrived")
    )

    assert await list_states(coach_client, training_session) == ["arrived"]


@pytest.mark.parametrize(
    ("role", "at", "expected_code"),
    [
        ("coach", build_past_time(10, 5), None),
        ("coach", build_past_time(11, 16), "session_ended"),
        ("head_coach", build_past_time(11, 16), "session_ended"),
        ("admin", build_past_time(11, 16), None),
    ],
)
async def test_ended_session_accepts_earlier_marks_and_admin_marks(
    division, player, role, at, expected_code
):
    client = await division.create_client(role)
    ended_session = await division.create_training_session(
        starts_at=build_past_time(10), status="ended", ended_at=build_past_time(11, 15)
    )

    result = await client.send_mutation(build_set_attendance(ended_session, player, at=at))

    assert result["code"] == expected_code


async def test_cancelled_session_rejects_marks(admin_client, division, player):
    cancelled_session = await division.create_training_session(status="cancelled")

    result = await admin_client.send_mutation(build_set_attendance(cancelled_session, player))

    assert result["code"] == "session_cancelled"
