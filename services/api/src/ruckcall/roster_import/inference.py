"""Infers fields from cell values, for a table without recognized headers."""

import re
from collections import Counter
from contextlib import suppress

from ruckcall.roster_import.schemas import ImportField
from ruckcall.roster_import.table import TableRow
from ruckcall.roster_import.values import PARSER_BY_FIELD, parse_emails

# A level is not inferred, because row numbers and shirt numbers look the same.
INFERRED_FIELDS = (ImportField.BIRTH_YEAR, ImportField.BLOOD_TYPE)
PHONE_PATTERN = re.compile(r"\+?[\d ()-]{9,20}")


def infer_cell_field(text: str) -> ImportField | None:
    """Return the field that `text` has the form of. Any other text with a letter is NAME."""
    for field in INFERRED_FIELDS:
        parse_value, _problem_code = PARSER_BY_FIELD[field]
        with suppress(ValueError):
            parse_value(text)
            return field
    with suppress(ValueError):
        if "@" in text and parse_emails(text):
            return ImportField.EMAIL_1
    if PHONE_PATTERN.fullmatch(text):
        return ImportField.PHONE_1
    return ImportField.NAME if any(map(str.isalpha, text)) else None


def has_typed_value(row: TableRow) -> bool:
    """Return whether a cell holds a date, blood type, email address or phone number."""
    return any(infer_cell_field(cell) not in (None, ImportField.NAME) for cell in row.cells if cell)


def infer_column_field(values: list[str]) -> ImportField | None:
    counts = Counter(map(infer_cell_field, values))
    return counts.most_common(1)[0][0] if counts else None


def infer_fields(rows: list[TableRow]) -> list[ImportField | None]:
    """Return a field per column. The first text column is the name, or the first name."""
    column_count = max((len(row.cells) for row in rows), default=0)
    columns = [
        [cell for row in rows if (cell := row.get_cell(index))] for index in range(column_count)
    ]
    fields = [infer_column_field(values) for values in columns]
    if ImportField.NAME in fields:
        index = fields.index(ImportField.NAME)
        single_word_count = sum(" " not in value for value in columns[index])
        is_followed_by_text = fields[index + 1 : index + 2] == [ImportField.NAME]
        if is_followed_by_text and single_word_count * 2 > len(columns[index]):
            fields = [None if field == ImportField.NAME else field for field in fields]
            fields[index : index + 2] = [ImportField.FIRST_NAME, ImportField.LAST_NAME]
    return fields
