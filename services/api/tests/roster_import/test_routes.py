from ruckcall.members import invitations
from tests.roster_import.helpers import (
    build_csv,
    import_roster,
    pick_values,
    post_roster,
    preview_roster,
    read_fixture,
)
from tests.support.statement_counter import count_statements


def build_roster(row_count, version):
    """Return a roster whose empty cells vary by row, and whose values vary by `version`."""
    rows = [
        [
            f"Player {index}",
            2015 if index % 7 else "",
            version if index % 2 else "",
            f"Position {version}" if index % 3 else "",
            f"Allergen {version}" if index % 4 else "",
            f"family{index // 2}@example.com",
            f"07700 90010{version}" if index % 5 else "",
        ]
        for index in range(row_count)
    ]
    return build_csv([["Name", "Born", "Level", "Position", "Allergies", "Email", "Phone"], *rows])


async def count_import_statements(resources, division, row_count):
    """Return the statement counts of an import that creates and of one that updates."""
    client = await division.create_client("admin")
    return [
        await count_statements(resources, import_roster(client, build_roster(row_count, version)))
        for version in (1, 2)
    ]


async def test_60_and_600_rows_take_the_same_number_of_queries(resources, division, other_division):
    small_counts = await count_import_statements(resources, division, 60)
    large_counts = await count_import_statements(resources, other_division, 600)

    assert large_counts == small_counts
    assert 0 not in small_counts


async def test_preview_writes_nothing(admin_client):
    revision = await admin_client.get_revision()

    await preview_roster(admin_client, read_fixture("clean.csv"))

    changes = await admin_client.get_changes()
    assert (changes["revision"], changes["roster"]["players"]) == (revision, [])


async def test_preview_describes_each_column(admin_client):
    preview = await preview_roster(admin_client, "Name,Shirt\nAna Paz,\nBea Sol,9")

    assert preview["columns"] == [
        {"index": 0, "header": "Name", "sampleValue": "Ana Paz", "field": "name"},
        {"index": 1, "header": "Shirt", "sampleValue": "9", "field": None},
    ]


async def test_preview_accepts_pasted_text(admin_client):
    response = await admin_client.post(
        "/players/import/preview", files={"text": (None, "Tomás Núñez\t24/03/2015")}
    )

    assert pick_values(response.json()["players"], "name", "birthYear") == [("Tomás Núñez", 2015)]


async def test_import_applies_the_corrected_mapping(admin_client):
    mapping = [{"index": 1, "field": "level"}]

    await import_roster(admin_client, "Name,Grade\nAna Paz,5", mapping=mapping)

    assert (await admin_client.get_roster())["players"][0]["level"] == 5


async def test_import_counts_a_row_with_a_problem_as_skipped(admin_client):
    result = await import_roster(admin_client, "Name,Level\nAna Paz,9\nBea Sol,4")

    assert (result["createdPlayerCount"], result["skippedRowCount"]) == (1, 1)


async def test_incremental_sync_includes_an_imported_change(admin_client, coach_client, player):
    revision = await coach_client.get_revision()

    await import_roster(admin_client, f"Name,Level\n{player.name},5")

    changes = await coach_client.get_changes(since=revision)
    assert changes["roster"]["players"][0]["level"] == 5


async def test_failed_import_writes_nothing(admin_client, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_MEMBER_COUNT", 2)
    expected_roster = await admin_client.get_roster()

    response = await post_roster(admin_client, "/players/import", read_fixture("clean.csv"))

    assert response.json()["code"] == "limit_reached"
    assert await admin_client.get_roster() == expected_roster
