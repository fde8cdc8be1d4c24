from datetime import timedelta

import pytest

from tests.history.helpers import build_start_time, create_session


async def get_history(client):
    return (await client.get("/attendance/history")).raise_for_status().json()


async def test_session_counts_exclude_later_and_unmarked_inactive_players(
    coach_client, division, player, teammate
):
    await division.create_player(created_at=build_start_time(weeks_ago=0))
    await division.create_player(created_at=player.created_at, active=False)
    former_player = await division.create_player(created_at=player.created_at, active=False)
    session = await create_session(division, weeks_ago=1, arrived=[teammate, former_player])

    history = await get_history(coach_client)

    assert history["sessions"] == [
        {
            "id": str(session.id),
            "startsAt": "2026-06-13T10:00:00Z",
            "arrivedCount": 2,
            "playerCount": 3,
        }
    ]


async def test_cancelled_session_does_not_count(coach_client, division, player):
    await create_session(division, weeks_ago=1, arrived=[player], status="cancelled")

    assert (await get_history(coach_client))["sessions"] == []


async def test_session_without_an_arrival_does_not_count(coach_client, division, player):
    await create_session(division, weeks_ago=1, absent=[player])

    assert (await get_history(coach_client))["sessions"] == []


async def test_session_of_another_division_does_not_count(coach_client, other_division):
    await create_session(other_division, arrived=[await other_division.create_player()])

    assert (await get_history(coach_client))["sessions"] == []


@pytest.mark.parametrize(
    ("session_weeks_ago", "expected_count"),
    [
        pytest.param([9, 8, 1], 3, id="break of 7 weeks"),
        pytest.param([10, 9, 1], 1, id="break of 8 weeks"),
        pytest.param([30, 20, 2, 1], 2, id="two breaks"),
        pytest.param([11, 10], 2, id="break in progress"),
        pytest.param([53, 52, 45, 38, 31, 24, 17, 10, 3], 8, id="over 12 months"),
    ],
)
async def test_season_starts_after_the_last_break(
    coach_client, division, player, session_weeks_ago, expected_count
):
    for weeks_ago in session_weeks_ago:
        await create_session(division, weeks_ago, arrived=[player])

    assert len((await get_history(coach_client))["sessions"]) == expected_count


@pytest.mark.parametrize(
    ("arrivals", "todays_status", "is_listed"),
    [
        ([True, False, False, False], "ended", True),
        ([False, True, False, False], "ended", False),
        ([False, False], "ended", False),
        ([True, False, False, False], "live", False),
        ([True, False, False, False], "planned", False),
        ([False, False, False, False], "live", True),
        ([False, False, False, True], "live", False),
    ],
)
async def test_player_is_listed_after_missing_three_finished_sessions(
    coach_client, division, player, teammate, arrivals, todays_status, is_listed
):
    for weeks_ago, has_arrived in enumerate(reversed(arrivals)):
        status = "ended" if weeks_ago else todays_status
        arrived = [player if has_arrived else teammate]
        await create_session(division, weeks_ago, arrived=arrived, status=status)

    history = await get_history(coach_client)

    assert (str(player.id) in history["missedLastThreePlayerIds"]) == is_listed


async def test_session_left_open_yesterday_counts_as_missed(
    coach_client, division, player, teammate
):
    await create_session(division, weeks_ago=2, arrived=[teammate])
    await create_session(division, weeks_ago=1, arrived=[teammate])
    yesterday = build_start_time(weeks_ago=0) - timedelta(hours=16)
    await create_session(division, starts_at=yesterday, arrived=[teammate], status="live")

    assert (await get_history(coach_client))["missedLastThreePlayerIds"] == [str(player.id)]


async def test_inactive_and_new_players_are_not_listed(coach_client, division, player):
    await division.create_player(created_at=player.created_at, active=False)
    await division.create_player(created_at=build_start_time(weeks_ago=2))
    for weeks_ago in (3, 2, 1):
        await create_session(division, weeks_ago, arrived=[player])

    assert (await get_history(coach_client))["missedLastThreePlayerIds"] == []
