import codecs
import csv
from datetime import UTC, datetime

import pytest

from tests.history.helpers import build_start_time, create_session


async def export_rows(client, language="en", delimiter=","):
    response = await client.get("/attendance/export", params={"language": language})
    lines = response.raise_for_status().content.decode("utf-8-sig").splitlines()
    return list(csv.reader(lines, delimiter=delimiter))


async def test_export_lists_players_by_session(coach_client, division, player, teammate):
    await division.create_player(name="Zoe Lee", created_at=build_start_time(weeks_ago=2))
    await create_session(division, weeks_ago=3, arrived=[player, teammate])
    await create_session(division, weeks_ago=1, arrived=[teammate])

    assert await export_rows(coach_client) == [
        [
            "Player",
            "Birth year",
            "Attended",
            "Sessions",
            "Attendance %",
            "2026-05-30",
            "2026-06-13",
        ],
        ["Eli Novak", "2015", "1", "2", "50", "1", "0"],
        ["Inés Núñez", "2015", "2", "2", "100", "1", "1"],
        ["Zoe Lee", "2015", "0", "1", "0", "", "0"],
    ]


async def test_export_includes_an_inactive_player_only_with_a_mark(coach_client, division):
    marked_player = await division.create_player(name="Ana Paz", active=False)
    await division.create_player(name="Bea Sol", active=False)
    await create_session(division, weeks_ago=1, arrived=[marked_player])

    assert [row[0] for row in await export_rows(coach_client)] == ["Player", "Ana Paz"]


async def test_export_dates_are_in_the_divisions_time_zone(coach_client, division, player):
    starts_at = datetime(2026, 6, 12, 23, 30, tzinfo=UTC)
    await create_session(division, starts_at=starts_at, arrived=[player])

    header, _row = await export_rows(coach_client)

    assert header[-1] == "2026-06-13"


async def test_spanish_export_has_spanish_headers_and_semicolons(coach_client):
    [header] = await export_rows(coach_client, language="es", delimiter=";")

    assert header[:2] == ["Jugador", "Año de nacimiento"]


async def test_export_is_utf8_csv_with_a_byte_order_mark(coach_client):
    response = await coach_client.get("/attendance/export")

    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.content.startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize("name", ["=SUM(1,2)", "+Ana", "-Ana", "@Ana"])
async def test_name_with_a_formula_prefix_stays_text(coach_client, division, name):
    await division.create_player(name=name)

    _header, row = await export_rows(coach_client)

    assert row[0] == f"'{name}"
