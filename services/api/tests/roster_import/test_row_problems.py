import pytest

from tests.roster_import.helpers import build_csv, list_names, parse_source


def list_problems(roster):
    return [
        (problem.row_number, problem.column_index, problem.code, problem.value)
        for problem in roster.skipped.problems
    ]


@pytest.mark.parametrize(
    ("header", "value", "expected_code"),
    [
        ("Born", "11", "invalid_birth_year"),
        ("Born", "24 March", "invalid_birth_year"),
        ("Born", "31/02/2015", "invalid_birth_year"),
        ("Born", "2014/15", "invalid_birth_year"),
        ("Born", "2014-2015", "invalid_birth_year"),
        ("Born", "2014 2015", "invalid_birth_year"),
        ("Born", "1915", "invalid_birth_year"),
        ("Born", "2099", "invalid_birth_year"),
        ("Level", "6", "invalid_level"),
        ("Level", "3.5", "invalid_level"),
        ("Blood type", "AB", "invalid_blood_type"),
        ("Email", "paz.example.com", "invalid_email"),
        ("Email", "ana paz@example.com", "invalid_email"),
        ("Email", "a@example.com b@example.com c@example.com d@example.com", "too_many_emails"),
        ("Coverage number", "6,12346E+14", "rounded_number"),
        ("Coverage", "x" * 101, "too_long"),
    ],
)
def test_invalid_value_is_reported_and_only_its_row_is_skipped(header, value, expected_code):
    roster = parse_source(build_csv([["Name", header], [], ["Ana Paz", value], ["Bea Sol", ""]]))

    assert list_problems(roster) == [(3, 1, expected_code, value)]
    assert list_names(roster) == ["Bea Sol"]


@pytest.mark.parametrize(
    ("content", "expected_problem"),
    [
        (b"Name,Born\n,2015", (2, 0, "missing_name", "")),
        (b"First name,Last name\n,Paz", (2, 0, "missing_name", "Paz")),
        (b"Level,Born\n4,2015", (2, None, "missing_name", "")),
        (b"Name,Born\n#REF!,2015", (2, 0, "invalid_name", "#REF!")),
        (b"Name,Born\npaz@example.com,2015", (2, 0, "invalid_name", "paz@example.com")),
        (b"Name,DOB,Birth year\nAna Paz,1/2/2015,2014", (2, 2, "conflicting_values", "2014")),
        (b"Name,Allergies\nAna Paz,Nuts, eggs", (2, 2, "extra_cells", "eggs")),
    ],
)
def test_invalid_row_is_reported(content, expected_problem):
    assert list_problems(parse_source(content)) == [expected_problem]


def test_every_problem_of_a_row_is_reported():
    roster = parse_source(b"Name,Born,Level\nAna Paz,soon,9")

    assert [problem.column_header for problem in roster.skipped.problems] == ["Born", "Level"]


def test_allergy_columns_are_joined():
    [row] = parse_source(b"Name,Food allergies,Other allergies\nAna Paz,Nuts,Penicillin").rows

    assert row.values == {"allergies": "Nuts\nPenicillin"}


def test_name_only_row_among_full_rows_is_reported():
    roster = parse_source(b"Name,Born,Level\nAna Paz,2015,4\nBea Sol,,")

    assert [(row.name, row.reason) for row in roster.skipped.rows] == [("Bea Sol", "name_only")]


def test_name_only_row_is_included_on_request():
    content = b"Name,Born,Level\nAna Paz,2015,4\nBea Sol,,"

    roster = parse_source(content, include_name_only_rows=True)

    assert list_names(roster) == ["Ana Paz", "Bea Sol"]
