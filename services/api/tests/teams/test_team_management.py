import pytest


async def merge_teams(board, source_name, target_name):
    return await board.send_mutation(
        "merge_teams",
        sourceTeamId=board.id_by_name[source_name],
        targetTeamId=board.id_by_name[target_name],
    )


async def assign_coach(board, team_name, coach_id):
    return await board.send_mutation(
        "assign_coach", teamId=board.id_by_name[team_name], coachId=coach_id
    )


async def get_blue_coach_id(board):
    return (await board.get_aggregate())["teams"][0]["coachId"]


async def test_merge_moves_the_players_and_deletes_the_source(board):
    await merge_teams(board, "red", "blue")

    assert await board.get_lineups() == {"blue": ["Ada", "Ben", "Cai"], "green": []}


async def test_merge_target_without_a_coach_inherits_one(board, division):
    coach = await division.create_member("coach")
    await assign_coach(board, "red", coach.id)

    await merge_teams(board, "red", "blue")

    assert await get_blue_coach_id(board) == str(coach.id)


async def test_merge_target_keeps_its_own_coach(board, division):
    coach = await division.create_member("coach")
    await assign_coach(board, "blue", coach.id)
    await assign_coach(board, "red", board.client.member.id)

    await merge_teams(board, "red", "blue")

    assert await get_blue_coach_id(board) == str(coach.id)


async def test_merge_into_a_merged_team_is_a_conflict(board):
    await merge_teams(board, "red", "blue")

    assert (await merge_teams(board, "blue", "red"))["status"] == "conflict"


async def test_merge_of_a_team_into_itself_is_rejected(board):
    assert (await merge_teams(board, "blue", "blue"))["code"] == "invalid_request"


async def test_publish_shows_the_teams_to_families(board, family_client):
    team_names = ["blue", "red", "green"]

    await board.send_mutation(
        "publish_teams", teamIds=[board.id_by_name[name] for name in team_names]
    )

    aggregate = await family_client.get_training_session(board.training_session.id)
    assert [team["name"] for team in aggregate["teams"]] == team_names


async def test_null_coach_id_clears_the_coach(board):
    await assign_coach(board, "blue", board.client.member.id)

    await assign_coach(board, "blue", None)

    assert await get_blue_coach_id(board) is None


@pytest.mark.parametrize(
    ("role", "status", "expected_code"),
    [
        ("coach", "invited", None),
        ("coach", "deactivated", "member_not_staff"),
        ("family", "active", "member_not_staff"),
    ],
)
async def test_only_staff_can_be_assigned(board, division, role, status, expected_code):
    member = await division.create_member(role, status=status)

    coach_result = await assign_coach(board, "blue", member.id)
    duty_result = await board.send_mutation("assign_duty", duty="referee", memberId=member.id)

    assert coach_result["code"] == duty_result["code"] == expected_code


@pytest.mark.parametrize(
    ("duty", "field_name"), [("referee", "refereeId"), ("timekeeper", "timekeeperId")]
)
async def test_assign_duty_sets_only_that_duty(board, duty, field_name):
    original = await board.get_aggregate()

    await board.send_mutation("assign_duty", duty=duty, memberId=board.client.member.id)

    assert await board.get_aggregate() == original | {field_name: str(board.client.member.id)}
