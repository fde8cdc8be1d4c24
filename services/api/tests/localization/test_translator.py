from datetime import UTC, datetime
from string import Formatter

import pytest

from ruckcall.localization.language import Language
from ruckcall.localization.translator import MESSAGES_BY_LANGUAGE, Translator
from ruckcall.members.roles import Role


def extract_placeholders(entry):
    """Return `entry` with each message replaced by the set of its placeholder names."""
    if isinstance(entry, dict):
        return {key: extract_placeholders(value) for key, value in entry.items()}
    return {name for _, name, _, _ in Formatter().parse(entry) if name}


def test_catalogs_have_the_same_keys_plural_forms_and_placeholders():
    english, spanish = MESSAGES_BY_LANGUAGE["en"], MESSAGES_BY_LANGUAGE["es"]

    assert extract_placeholders(spanish) == extract_placeholders(english)


def test_catalog_names_every_role():
    assert set(MESSAGES_BY_LANGUAGE["en"]["roles"]) == set(Role)


@pytest.mark.parametrize(
    ("count", "expected"), [(1, "Nuevo entrenamiento"), (3, "3 entrenamientos nuevos")]
)
def test_count_selects_the_plural_form(count, expected):
    assert (
        Translator(Language.SPANISH).translate("session_created.heading", count=count) == expected
    )


def test_braces_in_a_value_are_not_interpolated():
    heading = Translator(Language.ENGLISH).translate("invitation.heading", division="{role}")

    assert heading == "Join {role}"


@pytest.mark.parametrize(
    ("language", "time_zone", "day", "expected"),
    [
        ("en", "Europe/London", 24, "Saturday 24 October, 02:30"),
        ("en", "Europe/London", 31, "Saturday 31 October, 01:30"),
        ("es", "America/Argentina/Buenos_Aires", 24, "viernes 23 de octubre, 22:30"),
    ],
)
def test_datetime_follows_the_language_and_time_zone(language, time_zone, day, expected):
    value = datetime(2026, 10, day, 1, 30, tzinfo=UTC)

    assert Translator(Language(language)).format_datetime(value, time_zone) == expected
