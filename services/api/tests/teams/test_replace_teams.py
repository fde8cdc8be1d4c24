from uuid import uuid4

import pytest

CURRENT_ASSIGNMENTS = {"Ada": "blue", "Ben": "blue", "Cai": "red"}


def build_team_plan(board, name, player_names, **overrides):
    player_ids = [board.id_by_name[player_name] for player_name in player_names]
    return {"id": uuid4(), "name": name, "coachId": None, "playerIds": player_ids} | overrides


async def replace_teams(board, teams, expected_assignments=CURRENT_ASSIGNMENTS):
    return await board.send_mutation(
        "replace_teams",
        teams=teams,
        expectedAssignments=[
            {"playerId": board.id_by_name[player_name], "teamId": board.id_by_name[team_name]}
            for player_name, team_name in expected_assignments.items()
        ],
    )


async def test_replace_stores_the_new_teams(board):
    teams = [
        build_team_plan(board, "white", ["Ada", "Dev"]),
        build_team_plan(board, "black", ["Ben"]),
    ]

    await replace_teams(board, teams)

    assert await board.get_lineups() == {"white": ["Ada", "Dev"], "black": ["Ben"]}


async def test_replace_can_reuse_a_team_id(board):
    await replace_teams(board, [build_team_plan(board, "red", ["Dev"], id=board.id_by_name["red"])])

    assert await board.get_lineups() == {"red": ["Dev"]}


@pytest.mark.parametrize(
    "expected_assignments",
    [
        {},
        {"Ada": "blue", "Ben": "blue"},
        CURRENT_ASSIGNMENTS | {"Ada": "red"},
        CURRENT_ASSIGNMENTS | {"Dev": "red"},
    ],
    ids=["generated elsewhere", "player added", "player moved", "player removed"],
)
async def test_stale_expected_assignments_are_a_conflict(board, expected_assignments):
    original = await board.get_aggregate()

    result = await replace_teams(
        board, [build_team_plan(board, "white", ["Ada"])], expected_assignments
    )

    assert result["status"] == "conflict"
    assert await board.get_aggregate() == original


async def test_replace_returns_published_teams_to_draft(board):
    await board.send_mutation("publish_teams", teamIds=[board.id_by_name["blue"]])

    await replace_teams(board, [build_team_plan(board, "white", ["Ada"])])

    assert (await board.get_aggregate())["teamsPublished"] is False


async def test_replace_drops_a_coach_who_left_the_staff(board, division):
    coach = await division.create_member("coach")
    former_coach = await division.create_member("coach", status="deactivated")
    teams = [
        build_team_plan(board, "white", ["Ada"], coachId=coach.id),
        build_team_plan(board, "black", ["Ben"], coachId=former_coach.id),
    ]

    await replace_teams(board, teams)

    aggregate = await board.get_aggregate()
    assert [team["coachId"] for team in aggregate["teams"]] == [str(coach.id), None]


@pytest.mark.parametrize("repeated_field", ["id", "name", "playerIds"])
async def test_teams_cannot_share_a_value(board, repeated_field):
    first = build_team_plan(board, "white", ["Ada"])
    second = build_team_plan(board, "black", ["Ben"]) | {repeated_field: first[repeated_field]}

    result = await replace_teams(board, [first, second])

    assert result["code"] == "invalid_request"
