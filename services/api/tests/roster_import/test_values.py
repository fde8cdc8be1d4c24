import pytest

from ruckcall.roster_import.birth_years import parse_birth_year
from ruckcall.roster_import.names import parse_name
from ruckcall.roster_import.values import parse_blood_type, parse_emails, parse_level


@pytest.mark.parametrize(
    "text",
    [
        "2015",
        "2015.0",
        "2.015",
        "2015-03-24",
        "2015-03-24T00:00:00Z",
        "24/03/2015",
        "3/24/2015 12:00:00 AM",
        "24.03.2015",
        "02/11/15",
        "24-Mar-15",
        "March 24th, 2015",
        "24-dic-15",
        "martes, 24 de marzo de 2015",
        "20150324",
        "24032015",
        "42087",
    ],
)
def test_parse_birth_year_accepts_years_dates_and_serials(text):
    assert parse_birth_year(text) == 2015


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("NÚÑEZ, Tomás", "Tomás Núñez"),
        ("rory o\u2019neill", "Rory O'Neill"),
        ("JUAN DE LA CRUZ", "Juan de la Cruz"),
        ("JJ McKay", "JJ McKay"),
        ("Sam Reid, Jr.", "Sam Reid Jr."),
        ("Reid, Sam, III", "Sam Reid III"),
        ("李明", "李明"),
    ],
)
def test_parse_name_normalizes_order_and_case(text, expected_name):
    assert parse_name(text) == expected_name


@pytest.mark.parametrize("text", ["4", "4.0", "4,00", "4/5", "Nivel 4"])
def test_parse_level_accepts_common_formats(text):
    assert parse_level(text) == 4


@pytest.mark.parametrize(
    ("text", "expected_blood_type"),
    [
        ("0+", "O+"),
        ("o rh positivo", "O+"),
        ("A +ve", "A+"),
        ("A-positive", "A+"),
        ("B (-)", "B-"),
        ("AB\u2212", "AB-"),
        ("ab neg.", "AB-"),
    ],
)
def test_parse_blood_type_accepts_common_spellings(text, expected_blood_type):
    assert parse_blood_type(text) == expected_blood_type


@pytest.mark.parametrize(
    "text",
    [
        "A@Example.com; b@example.com",
        "a@example.com, b@example.com,",
        "a@example.com / b@example.com",
        "a@example.com y b@example.com",
        "Ana Paz <a@example.com> mailto:b@example.com",
    ],
)
def test_parse_emails_splits_a_cell_into_addresses(text):
    assert parse_emails(text) == ["a@example.com", "b@example.com"]
