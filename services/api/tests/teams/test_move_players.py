import asyncio

import pytest

INITIAL_LINEUPS = {"blue": ["Ada", "Ben"], "red": ["Cai"], "green": []}


async def move_players(board, *moves):
    """Send moves given as `(player name, source team name, target team name)`."""
    return await board.send_mutation(
        "move_players",
        moves=[
            {
                "playerId": board.id_by_name[player_name],
                "fromTeamId": board.id_by_name.get(source_name),
                "toTeamId": board.id_by_name.get(target_name),
            }
            for player_name, source_name, target_name in moves
        ],
    )


@pytest.mark.parametrize(
    ("moves", "expected_changes"),
    [
        ([("Ada", "blue", "red")], {"blue": ["Ben"], "red": ["Ada", "Cai"]}),
        (
            [("Ada", "blue", "red"), ("Cai", "red", "blue")],
            {"blue": ["Ben", "Cai"], "red": ["Ada"]},
        ),
        ([("Dev", None, "green")], {"green": ["Dev"]}),
        ([("Cai", "red", None)], {"red": []}),
    ],
    ids=["move", "swap", "assign", "unassign"],
)
async def test_moves_change_the_lineups(board, moves, expected_changes):
    await move_players(board, *moves)

    assert await board.get_lineups() == INITIAL_LINEUPS | expected_changes


async def test_move_to_the_current_team_is_a_no_op(board):
    original = await board.get_aggregate()

    result = await move_players(board, ("Ada", "red", "blue"))

    assert result["status"] == "applied"
    assert await board.get_aggregate() == original


async def test_one_stale_source_makes_the_whole_swap_a_conflict(board):
    result = await move_players(board, ("Ada", "blue", "green"), ("Cai", "green", "blue"))

    assert (result["status"], result["code"]) == ("conflict", "teams_changed")
    assert await board.get_lineups() == INITIAL_LINEUPS


async def test_move_into_a_merged_team_is_a_conflict(board):
    await board.send_mutation(
        "merge_teams", sourceTeamId=board.id_by_name["red"], targetTeamId=board.id_by_name["green"]
    )

    result = await move_players(board, ("Ada", "blue", "red"))

    assert result["status"] == "conflict"


async def test_one_of_two_concurrent_moves_of_a_player_conflicts(board):
    results = await asyncio.gather(
        move_players(board, ("Ada", "blue", "red")), move_players(board, ("Ada", "blue", "green"))
    )

    assert sorted(result["status"] for result in results) == ["applied", "conflict"]


async def test_move_records_its_author(board):
    await move_players(board, ("Ada", "blue", "green"))

    aggregate = await board.get_aggregate()
    [assignment] = aggregate["teams"][2]["players"]
    assert assignment["updatedByMemberId"] == str(board.client.member.id)
    assert aggregate["teamsUpdatedByMemberId"] == str(board.client.member.id)


async def test_two_moves_of_one_player_are_rejected(board):
    result = await move_players(board, ("Ada", "blue", "red"), ("Ada", "blue", "green"))

    assert result["code"] == "invalid_request"
