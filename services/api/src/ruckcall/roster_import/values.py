"""Converts the text of one cell to the value that is stored."""

import re
from collections.abc import Callable

from pydantic import TypeAdapter

from ruckcall.players.models import BloodType
from ruckcall.roster_import.birth_years import parse_birth_year
from ruckcall.roster_import.limits import MAX_FAMILY_CONTACT_COUNT
from ruckcall.roster_import.normalization import build_match_key
from ruckcall.roster_import.schemas import PHONE_FIELDS, ImportField, ImportProblemCode
from ruckcall.schemas import EmailAddress, Label, LongText, Name, PhoneNumber, ShortText

FieldValue = str | int

PLACEHOLDER_PATTERN = re.compile(
    "|n|na|nan|null|nil|no|false|none|noneknown|unknown|tbc|tbd"
    "|sd|sindatos?|ningun[oa]|notiene|nosabe|desconocido"
)
LEVEL_PATTERN = re.compile(r"(?:level|nivel)? ?0?([1-5])(?:[.,]0+|/5)?", re.IGNORECASE)
BLOOD_TYPE_PATTERN = re.compile(
    r"(?P<group>AB|A|B|O)(RHD?)?"
    r"((?P<positive>\+(VE)?|-?POS(ITIV[EO])?)|[-\u2010-\u2014\u2212](VE)?|-?NEG(ATIV[EO])?)"
)
# A spreadsheet saves a long number as 5.49115E+12, which loses its last digits.
ROUNDED_NUMBER_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)
TEXT_ADAPTER_BY_FIELD: dict[ImportField, TypeAdapter[str]] = {
    ImportField.NAME: TypeAdapter(Name),
    ImportField.POSITION: TypeAdapter(Label),
    ImportField.ALLERGIES: TypeAdapter(LongText),
    ImportField.MEDICATIONS: TypeAdapter(LongText),
    ImportField.COVERAGE: TypeAdapter(ShortText),
    ImportField.COVERAGE_NUMBER: TypeAdapter(ShortText),
    **dict.fromkeys(PHONE_FIELDS, TypeAdapter(PhoneNumber)),
}


def is_placeholder(text: str) -> bool:
    """Return whether `text` represents an empty cell, as "-" and "N/A" do."""
    return PLACEHOLDER_PATTERN.fullmatch(build_match_key(text)) is not None


def parse_level(text: str) -> int:
    match = LEVEL_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("text is not an integer from 1 to 5")
    return int(match[1])


def parse_blood_type(text: str) -> BloodType:
    match = BLOOD_TYPE_PATTERN.fullmatch(re.sub(r"[\s().]", "", text).upper().replace("0", "O"))
    if match is None:
        raise ValueError("text is not a blood group with an Rh factor")
    return BloodType(match["group"] + ("+" if match["positive"] else "-"))


def parse_emails(text: str) -> list[str]:
    """Return the addresses in `text`. A space separates only after a complete address."""
    separated_text = re.sub(r"(@[^@\s]+) (?:(?:and|y|-) )?", r"\1;", text.lower())
    parts = (part.strip().removeprefix("mailto:") for part in re.split("[;,/]", separated_text))
    # Validation is slow, and one address over the limit is enough to reject the row.
    addresses = [part for part in dict.fromkeys(parts) if part][: MAX_FAMILY_CONTACT_COUNT + 1]
    return [EMAIL_ADAPTER.validate_python(address) for address in addresses]


# Each parser raises ValueError, which is reported with the code beside it.
PARSER_BY_FIELD: dict[ImportField, tuple[Callable[[str], FieldValue], ImportProblemCode]] = {
    ImportField.BIRTH_YEAR: (parse_birth_year, ImportProblemCode.INVALID_BIRTH_YEAR),
    ImportField.LEVEL: (parse_level, ImportProblemCode.INVALID_LEVEL),
    ImportField.BLOOD_TYPE: (parse_blood_type, ImportProblemCode.INVALID_BLOOD_TYPE),
}
