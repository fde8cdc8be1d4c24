import pytest

from tests.history.helpers import build_start_time, create_session


async def get_attendance(client, player):
    response = await client.get(f"/players/{player.id}/attendance")
    return response.raise_for_status().json()


async def test_absent_and_unmarked_count_as_missed(coach_client, division, player, teammate):
    await create_session(division, weeks_ago=3, arrived=[player])
    await create_session(division, weeks_ago=2, arrived=[teammate], absent=[player])
    await create_session(division, weeks_ago=1, arrived=[teammate])

    attendance = await get_attendance(coach_client, player)

    assert (attendance["attendedCount"], attendance["sessionCount"]) == (1, 3)
    assert [entry["attended"] for entry in attendance["recentSessions"]] == [True, False, False]


async def test_recent_sessions_are_the_last_eight(coach_client, division, player):
    sessions = [
        await create_session(division, weeks_ago, arrived=[player])
        for weeks_ago in range(10, 0, -1)
    ]

    attendance = await get_attendance(coach_client, player)

    assert [entry["sessionId"] for entry in attendance["recentSessions"]] == [
        str(session.id) for session in sessions[2:]
    ]


@pytest.mark.parametrize(
    ("state", "expected_count"), [("arrived", 1), ("absent", 1), ("unmarked", 0)]
)
async def test_session_before_the_player_was_created_counts_only_with_a_mark(
    coach_client, division, teammate, state, expected_count
):
    new_player = await division.create_player(created_at=build_start_time(weeks_ago=1))
    await create_session(division, weeks_ago=2, **{"arrived": [teammate], state: [new_player]})

    attendance = await get_attendance(coach_client, new_player)

    assert attendance["sessionCount"] == expected_count
