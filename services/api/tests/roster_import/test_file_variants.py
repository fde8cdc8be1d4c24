import csv
from datetime import date

import pytest

from tests.roster_import.helpers import (
    build_csv,
    build_workbook,
    list_names,
    parse_source,
    read_fixture,
    serialize_workbook,
)

CLEAN_FILE = read_fixture("clean.csv")
ROWS = list(csv.reader(CLEAN_FILE.decode().splitlines()))
HEADER, *DATA_ROWS = ROWS

ROWS_BY_LAYOUT = {
    "title rows": [["Players"], ["Exported", "2026-09-01"], [], *ROWS],
    "separator hint": [["sep=,"], *ROWS],
    "blank rows": [[], HEADER, [""] * 11, *DATA_ROWS[:2], [" "], *DATA_ROWS[2:], []],
    "repeated header": [HEADER, *DATA_ROWS[:2], HEADER, *DATA_ROWS[2:]],
    "section title": [HEADER, ["Forwards"], *DATA_ROWS],
    "total row": [*ROWS, ["Total", "4"]],
    "reversed columns": [row[::-1] for row in ROWS],
    "blank first column": [["", *row] for row in ROWS],
    "padded cells": [[f" {cell}\u00a0\u200b" for cell in row] for row in ROWS],
    "upper-case headers": [[cell.upper() for cell in HEADER], *DATA_ROWS],
    "snake-case headers": [[cell.lower().replace(" ", "_") for cell in HEADER], *DATA_ROWS],
    "upper-case values": [[*map(str.upper, row[:5]), *row[5:]] for row in ROWS],
    "lower-case values": [[*map(str.lower, row[:5]), *row[5:]] for row in ROWS],
    "placeholders": [[cell or "N/A" for cell in row] for row in ROWS],
}


def list_parsed_values(source):
    roster = parse_source(source)
    assert roster.skipped.problems == []
    for row in roster.rows:
        # The division's position list decides the case, after parsing.
        row.values["position"] = row.values.get("position", "").lower()
    return [(row.name, row.values, row.phone_by_email) for row in roster.rows]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_delimiter_and_encoding_do_not_change_the_result(delimiter, encoding):
    content = build_csv(ROWS, encoding, delimiter=delimiter)

    assert list_parsed_values(content) == list_parsed_values(CLEAN_FILE)


@pytest.mark.parametrize("line_ending", ["\n", "\r\n", "\r"])
def test_line_ending_does_not_change_the_result(line_ending):
    content = build_csv(ROWS, lineterminator=line_ending)

    assert list_parsed_values(content) == list_parsed_values(CLEAN_FILE)


@pytest.mark.parametrize("layout", ROWS_BY_LAYOUT)
def test_csv_layout_does_not_change_the_result(layout):
    content = build_csv(ROWS_BY_LAYOUT[layout])

    assert list_parsed_values(content) == list_parsed_values(CLEAN_FILE)


@pytest.mark.parametrize("layout", ROWS_BY_LAYOUT)
def test_workbook_layout_does_not_change_the_result(layout):
    content = serialize_workbook(build_workbook(U12=ROWS_BY_LAYOUT[layout]))

    assert list_parsed_values(content) == list_parsed_values(CLEAN_FILE)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_short_file_of_accented_capitals_is_decoded(encoding):
    roster = parse_source("Nombre,Año,Nº\nINÉS NÚÑEZ,2015".encode(encoding))

    assert list_names(roster) == ["Inés Núñez"]


def test_workbook_dates_and_numbers_are_read():
    workbook = build_workbook(
        U12=[["Name", "DOB", "Level", "Policy number"], ["Ana", date(2015, 3, 24), 4.0, 6.1e14]]
    )

    [row] = parse_source(serialize_workbook(workbook)).rows

    assert row.values == {"birth_year": 2015, "level": 4, "coverage_number": "610000000000000"}


def test_workbook_number_format_supplies_leading_zeros():
    workbook = build_workbook(U12=[["Name", "Coverage number"], ["Ana Paz", 451]])
    workbook["U12"]["B2"].number_format = "00000"

    [row] = parse_source(serialize_workbook(workbook)).rows

    assert row.values == {"coverage_number": "00451"}


@pytest.mark.parametrize(("sheet_index", "expected_name"), [(None, "Ana Paz"), (2, "Bea Sol")])
def test_sheet_is_detected_unless_the_options_name_one(sheet_index, expected_name):
    workbook = build_workbook(
        Notes=[["Fill in one sheet per division"]],
        U12=[["Name", "Born"], ["Ana Paz", 2015]],
        U9=[["Name", "Born"], ["Bea Sol", 2018]],
    )

    roster = parse_source(serialize_workbook(workbook), sheet_index=sheet_index)

    assert list_names(roster) == [expected_name]


@pytest.mark.parametrize(
    "text",
    [
        "Ana Paz\nBea Sol",
        "Name\r\nAna Paz\r\nBea Sol\r\n",
        "Paz, Ana\nSol, Bea",
        "1. Ana Paz\n2) Bea Sol",
        "- Ana Paz\n• Bea Sol",
        "Ana\tPaz\nBea\tSol",
        "1\tAna Paz\t2015\n2\tBea Sol\t2014",
        "Ana Paz\t2015\tNut allergy\tNo medication\nBea Sol\t2014",
        "Ana Paz, 2015\nBea Sol, 2014",
        "Nom\tNaissance\nAna Paz\t2015\nBea Sol\t2014",
    ],
)
def test_pasted_cells_give_the_names(text):
    assert list_names(parse_source(text)) == ["Ana Paz", "Bea Sol"]
