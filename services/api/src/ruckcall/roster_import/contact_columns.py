"""Numbers the email columns and pairs each with the phone column of the same person."""

import re

from ruckcall.localization.accents import remove_accents
from ruckcall.roster_import.schemas import EMAIL_FIELDS, PHONE_FIELDS, ImportField

QUALIFIER_PATTERN = re.compile(r"\d|mother|father|mum|mom|dad|madre|padre|mama|papa")


def extract_qualifier(header: str) -> str:
    """Return "2" for "Email 2", "mother" for "Mother's phone" and "" for "Phone"."""
    match = QUALIFIER_PATTERN.search(remove_accents(header).lower())
    return match[0] if match else ""


def assign_contact_fields(
    email_headers: dict[int, str], phone_headers: dict[int, str]
) -> dict[int, ImportField]:
    """Return the fields by column index. A phone column without an email column gets none."""
    headers = email_headers | phone_headers
    qualifiers = {index: extract_qualifier(header) for index, header in headers.items()}
    field_by_index = dict(zip(email_headers, EMAIL_FIELDS, strict=False))
    # Pairs with equal qualifiers sort first. The others need one column without a qualifier.
    pairs = sorted(
        (qualifiers[email_index] != qualifiers[phone_index], phone_field, phone_index)
        for email_index, phone_field in zip(email_headers, PHONE_FIELDS, strict=False)
        for phone_index in phone_headers
        if len({qualifiers[email_index], qualifiers[phone_index]} - {""}) <= 1
    )
    for _is_inexact, phone_field, phone_index in pairs:
        if phone_field not in field_by_index.values():
            field_by_index.setdefault(phone_index, phone_field)
    return field_by_index
