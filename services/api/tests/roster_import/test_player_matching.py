import pytest

from tests.roster_import.helpers import import_roster, pick_values, preview_roster


@pytest.mark.parametrize(
    ("stored_birth_year", "row", "expected_status", "expected_changed_fields"),
    [
        (2015, "TOMAS  ONEILL,2015,3", "unchanged", []),
        (2015, "Tomás O'Neill,,", "unchanged", []),
        (2015, "Tomás O'Neill,2015,5", "changed", ["level"]),
        (None, "Tomás O'Neill,2015,", "changed", ["birth_year"]),
        (2015, "Tomás O'Neill,2014,3", "new", []),
    ],
)
async def test_row_matches_on_normalized_name_and_birth_year(
    admin_client, division, stored_birth_year, row, expected_status, expected_changed_fields
):
    await division.create_player(name="Tomás O'Neill", birth_year=stored_birth_year, level=3)

    preview = await preview_roster(admin_client, f"Name,Born,Level\n{row}")

    assert pick_values(preview["players"], "status", "changedFields") == [
        (expected_status, expected_changed_fields)
    ]


async def test_player_of_another_division_is_not_matched(admin_client, other_division):
    await other_division.create_player(name="Ana Paz", birth_year=2015)

    result = await import_roster(admin_client, "Name,Born\nAna Paz,2015")

    assert result["createdPlayerCount"] == 1


async def test_several_matches_are_a_row_problem(admin_client, division):
    await division.create_player(name="Ana Paz", birth_year=2015)
    await division.create_player(name="Ana Páz", birth_year=2015)

    preview = await preview_roster(admin_client, "Name,Born\nAna Paz,2015")

    assert pick_values(preview["problems"], "rowNumber", "code") == [(2, "multiple_matches")]
    assert preview["players"] == []


async def test_identical_row_is_skipped(admin_client):
    preview = await preview_roster(admin_client, "Name,Level\nAna Paz,4\nANA PAZ,4")

    assert pick_values(preview["skippedRows"], "rowNumber", "reason") == [(3, "duplicate_row")]


async def test_repeated_player_with_other_values_is_a_row_problem(admin_client):
    preview = await preview_roster(admin_client, "Name,Level\nAna Paz,4\nAna Paz,2")

    assert pick_values(preview["problems"], "rowNumber", "code") == [(3, "duplicate_player")]


async def test_import_updates_only_the_filled_player_fields(admin_client, division):
    await division.create_player(name="Ana Páz", birth_year=2015, level=2, active=False)

    await import_roster(admin_client, "Name,Born,Level\nana paz,,5")

    players = (await admin_client.get_roster())["players"]
    assert pick_values(players, "name", "birthYear", "level", "active") == [
        ("Ana Páz", 2015, 5, False)
    ]


@pytest.mark.parametrize("cell", ["", "-", "N/A", "None", "Ninguna"])
async def test_empty_cell_does_not_erase_an_allergy(admin_client, cell):
    await import_roster(admin_client, "Name,Allergies\nAna Paz,Peanuts")

    await import_roster(admin_client, f"Name,Allergies,Medications\nAna Paz,{cell},Inhaler")

    records = (await admin_client.get_roster())["healthRecords"]
    assert pick_values(records, "allergies", "medications") == [("Peanuts", "Inhaler")]


async def test_position_matches_the_list_ignoring_case_and_accents(admin_client):
    await admin_client.patch("/division", json={"positions": [{"name": "Segunda Línea"}]})

    preview = await preview_roster(admin_client, "Name,Position\nAna Paz,segunda linea")

    assert preview["players"][0]["position"] == "Segunda Línea"
    assert preview["newPositions"] == []


async def test_unknown_position_is_reported_in_one_spelling(admin_client):
    preview = await preview_roster(admin_client, "Name,Position\nAna,FLY-HALF\nBea,fly half")

    assert preview["newPositions"] == ["Fly-half"]


async def test_unknown_position_is_appended_to_the_list(admin_client):
    await admin_client.patch("/division", json={"positions": [{"name": "Wing"}]})

    await import_roster(admin_client, "Name,Position\nAna Paz,prop")

    assert (await admin_client.get_roster())["division"]["positions"] == ["Wing", "Prop"]


async def test_position_over_the_list_limit_is_a_row_problem(admin_client):
    positions = [{"name": f"Position {index}"} for index in range(29)]
    await admin_client.patch("/division", json={"positions": positions})

    preview = await preview_roster(admin_client, "Name,Position\nAna,Prop\nBea,Wing\nCai,Prop")

    assert pick_values(preview["problems"], "value", "code") == [("Wing", "too_many_positions")]
