import pytest

from ruckcall.roster_import.headers import recognize_header
from tests.roster_import.helpers import list_names, parse_source


def list_fields(roster):
    return [column.field for column in roster.columns]


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("Child's full name", "name"),
        ("Nombre y apellido del jugador", "name"),
        ("firstName", "first_name"),
        ("Apellidos", "last_name"),
        ("D.O.B. (dd/mm/yyyy)", "birth_year"),
        ("Año de nacimiento", "birth_year"),
        ("F. Nac.", "birth_year"),
        ("Skill level (1-5)", "level"),
        ("Posición", "position"),
        ("Blood group", "blood_type"),
        ("Does your child have any allergies?", "allergies"),
        ("Medicamentos", "medications"),
        ("Obra social / prepaga", "coverage"),
        ("Policy #", "coverage_number"),
        ("N° de afiliado", "coverage_number"),
        ("Guardian e-mail", "email_1"),
        ("Celular", "phone_1"),
        ("Parent name", None),
        ("Nombre de la madre", None),
        ("Mailing address", None),
        ("Doctor's phone", None),
        ("School year", None),
        ("Player 12", None),
    ],
)
def test_header_maps_to_its_field(header, expected_field):
    assert recognize_header(header) == expected_field


def test_name_column_beside_a_last_name_column_is_the_first_name():
    roster = parse_source(b"Apellido;Nombre\nPaz;Ana")

    assert list_names(roster) == ["Ana Paz"]


def test_year_column_beside_a_birth_date_column_is_ignored():
    roster = parse_source(b"Name,Year,DOB\nAna Paz,6,24/03/2015")

    assert list_fields(roster) == ["name", None, "birth_year"]


def test_fields_are_inferred_from_values_without_a_header():
    roster = parse_source("3\tAna Paz\t24/03/2015\tO+\tpaz@example.com\t07700 900101")

    assert list_fields(roster) == [None, "name", "birth_year", "blood_type", "email_1", "phone_1"]


@pytest.mark.parametrize(
    ("headers", "expected_fields"),
    [
        ("Email,Phone,Email,Phone", ["email_1", "phone_1", "email_2", "phone_2"]),
        ("Email 2,Email 1,Phone 1", ["email_1", "email_2", "phone_2"]),
        ("Mother email,Father email,Father phone", ["email_1", "email_2", "phone_2"]),
        ("Mother email,Phone", ["email_1", "phone_1"]),
        ("Mother email,Father phone", ["email_1", None]),
        ("Email,Email,Email,Email", ["email_1", "email_2", "email_3", None]),
    ],
)
def test_phone_column_is_paired_with_the_same_persons_email(headers, expected_fields):
    roster = parse_source(f"Name,{headers}\nAna Paz".encode())

    assert list_fields(roster) == ["name", *expected_fields]


def test_mapping_overrides_only_the_listed_columns():
    mapping = [{"index": 1, "field": None}, {"index": 2, "field": "level"}]

    roster = parse_source(b"Name,Year,Grade\nAna Paz,6,4", mapping=mapping)

    assert list_fields(roster) == ["name", None, "level"]


@pytest.mark.parametrize(
    ("header_row_number", "expected_names"), [(0, ["Nom", "Ana Paz"]), (1, ["Ana Paz"])]
)
def test_header_row_number_overrides_detection(header_row_number, expected_names):
    roster = parse_source("Nom\nAna Paz", header_row_number=header_row_number)

    assert list_names(roster) == expected_names
