import pytest

from tests.roster_import.helpers import (
    import_roster,
    pick_values,
    preview_roster,
    read_fixture,
)

COMPLETE_FILE_NAMES = ["clean.csv", "spanish-spreadsheet.csv"]


@pytest.mark.parametrize("file_name", COMPLETE_FILE_NAMES)
async def test_import_stores_the_players(admin_client, file_name):
    await import_roster(admin_client, read_fixture(file_name))

    players = (await admin_client.get_roster())["players"]
    assert sorted(pick_values(players, "name", "birthYear", "level", "position")) == [
        ("Amara Okoye", 2015, 5, None),
        ("Inés Núñez", 2015, 3, "Wing"),
        ("Rory O'Neill", 2014, 2, "Hooker"),
        ("Tomás Núñez", 2015, 4, "Prop"),
    ]


@pytest.mark.parametrize("file_name", COMPLETE_FILE_NAMES)
async def test_import_stores_the_health_records(admin_client, file_name):
    await import_roster(admin_client, read_fixture(file_name))

    records = (await admin_client.get_roster())["healthRecords"]
    keys = ("coverageNumber", "coverage", "bloodType", "allergies", "medications")
    assert sorted(pick_values(records, *keys)) == [
        ("", "", "AB-", "", "Inhaler"),
        ("00451", "Plan Azul", "O+", "Peanuts", ""),
        ("00452", "Plan Azul", "O+", "", ""),
    ]


@pytest.mark.parametrize(
    ("file_name", "additional_contacts"),
    [
        ("clean.csv", []),
        ("spanish-spreadsheet.csv", []),
        ("team-app-export.csv", [("oneill2@example.com", "")]),
    ],
)
async def test_import_stores_the_family_members(admin_client, file_name, additional_contacts):
    await import_roster(admin_client, read_fixture(file_name))

    members = (await admin_client.get_roster())["members"]
    families = [member for member in members if member["role"] == "family"]
    assert set(pick_values(families, "email", "phone")) == {
        ("nunez@example.com", "07700 900101"),
        ("oneill@example.com", "07700 900102"),
        *additional_contacts,
    }


@pytest.mark.parametrize("file_name", [*COMPLETE_FILE_NAMES, "team-app-export.csv"])
async def test_second_import_changes_nothing(admin_client, file_name):
    await import_roster(admin_client, read_fixture("clean.csv"))
    expected_roster = await admin_client.get_roster()

    result = await import_roster(admin_client, read_fixture(file_name))

    assert result["unchangedPlayerCount"] == 4
    assert await admin_client.get_roster() == expected_roster


async def test_team_app_export_gives_the_default_level(admin_client):
    preview = await preview_roster(admin_client, read_fixture("team-app-export.csv"))

    assert pick_values(preview["players"], "name", "birthYear", "level") == [
        ("Tomás Núñez", 2015, 3),
        ("Inés Núñez", 2015, 3),
        ("Rory O'Neill", 2014, 3),
        ("Amara Okoye", 2015, 3),
    ]


async def test_team_app_export_reports_the_non_player_row(admin_client):
    preview = await preview_roster(admin_client, read_fixture("team-app-export.csv"))

    assert preview["skippedRows"] == [
        {"rowNumber": 6, "name": "Sam Hughes", "reason": "non_player"}
    ]


async def test_team_app_export_stores_no_health_record(admin_client):
    await import_roster(admin_client, read_fixture("team-app-export.csv"))

    assert (await admin_client.get_roster())["healthRecords"] == []
