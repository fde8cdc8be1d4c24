import pytest


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "U13"},
        {"minPlayersPerTeam": 7},
        {"suggestionsEnabled": False},
        {"usesPositions": True},
    ],
)
async def test_update_changes_only_the_given_setting(admin_client, changes):
    original = (await admin_client.get_roster())["division"]

    await admin_client.patch("/division", json=changes)

    assert (await admin_client.get_roster())["division"] == original | changes


@pytest.mark.parametrize(
    "changes",
    [
        {"name": None},
        {"minPlayersPerTeam": 0},
        {"positions": [{"name": "Prop"}, {"name": "prop"}]},
    ],
)
async def test_invalid_setting_returns_422(admin_client, changes):
    response = await admin_client.patch("/division", json=changes)

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("previous_name_by_name", "expected_positions"),
    [
        pytest.param({"Back": None, "Forward": None}, ["Forward", "Back"], id="reorder"),
        pytest.param({"Pack": "Forward", "Back": None}, ["Pack", "Back"], id="rename"),
        pytest.param({"FORWARD": None, "Back": None}, ["FORWARD", "Back"], id="change case"),
        pytest.param({"Back": "Forward", "Forward": "Back"}, ["Back", "Forward"], id="swap"),
        pytest.param({"Pack": "Forward", "Forward": None}, ["Pack", None], id="reuse old name"),
        pytest.param({"Back": None}, [None, "Back"], id="remove"),
        pytest.param({}, [None, None], id="remove all"),
    ],
)
async def test_position_list_change_updates_the_players(
    admin_client, division, previous_name_by_name, expected_positions
):
    await division.create_player(name="Ada", position="Forward")
    await division.create_player(name="Ben", position="Back", active=False)
    entries = [
        {"name": name, "previousName": previous_name}
        for name, previous_name in previous_name_by_name.items()
    ]

    await admin_client.patch("/division", json={"positions": entries})

    roster = await admin_client.get_roster()
    players = sorted(roster["players"], key=lambda player: player["name"])
    assert [player["position"] for player in players] == expected_positions
    assert roster["division"]["positions"] == list(previous_name_by_name)


async def test_position_removal_leaves_other_divisions_unchanged(admin_client, other_division):
    other_client = await other_division.create_client("coach")
    await other_division.create_player(position="Forward")

    await admin_client.patch("/division", json={"positions": []})

    [player] = (await other_client.get_roster())["players"]
    assert player["position"] == "Forward"
