"""Finds a table's header row and assigns a field to each column."""

from ruckcall.roster_import.contact_columns import assign_contact_fields
from ruckcall.roster_import.headers import recognize_headers
from ruckcall.roster_import.inference import has_typed_value, infer_fields
from ruckcall.roster_import.limits import SAMPLE_ROW_COUNT
from ruckcall.roster_import.schemas import (
    MULTILINE_FIELDS,
    NAME_FIELDS,
    ImportColumn,
    ImportColumnMapping,
    ImportField,
)
from ruckcall.roster_import.table import TableRow

NO_HEADER = TableRow(number=0, cells=[])
MAX_EXCERPT_LENGTH = 120
REPEATABLE_FIELDS = (ImportField.BIRTH_YEAR, ImportField.NON_PLAYER, *MULTILINE_FIELDS)
CONTACT_FIELDS = (ImportField.EMAIL_1, ImportField.PHONE_1)


def score_header_row(row: TableRow) -> int:
    """Return the number of recognized fields, or 0 for a data row that mentions an "allergy"."""
    fields = {field for field in recognize_headers(row.cells) if field}
    has_name_field = not fields.isdisjoint(NAME_FIELDS)
    if len(fields) > 1:
        is_header = has_name_field or not has_typed_value(row)
    else:
        is_header = has_name_field and not has_typed_value(row)
    return len(fields) if is_header else 0


def detect_header_row(rows: list[TableRow]) -> TableRow:
    sample_rows = rows[:SAMPLE_ROW_COUNT]
    best_row = max(sample_rows, key=score_header_row, default=NO_HEADER)
    if score_header_row(best_row):
        return best_row
    # A header in another language is a full row of plain text above the first typed value.
    previous_row = NO_HEADER
    for row in sample_rows:
        if has_typed_value(row):
            is_full = previous_row.filled_cell_count >= max(row.filled_cell_count, 2)
            return previous_row if is_full else NO_HEADER
        if row.filled_cell_count > previous_row.filled_cell_count:
            previous_row = row
    return NO_HEADER


def find_header_row(rows: list[TableRow], row_number: int | None) -> TableRow:
    if row_number is None:
        return detect_header_row(rows)
    return next((row for row in rows if row.number == row_number), TableRow(row_number, []))


def detect_fields(header_row: TableRow, data_rows: list[TableRow]) -> dict[int, ImportField]:
    """Return the fields by column index. Only REPEATABLE_FIELDS get more than one column."""
    fields = recognize_headers(header_row.cells)
    if not any(fields):
        fields = infer_fields(data_rows[:SAMPLE_ROW_COUNT])
    email_headers, phone_headers = (
        {index: header_row.get_cell(index) for index, field in enumerate(fields) if field == kind}
        for kind in CONTACT_FIELDS
    )
    return assign_contact_fields(email_headers, phone_headers) | {
        index: field
        for index, field in enumerate(fields)
        if field and field not in CONTACT_FIELDS
        if field in REPEATABLE_FIELDS or index == fields.index(field)
    }


def count_detected_fields(rows: list[TableRow]) -> int:
    """Return the number of distinct fields, in which a name in two columns counts once."""
    header_row = detect_header_row(rows)
    fields = detect_fields(header_row, [row for row in rows if row.number > header_row.number])
    return len({ImportField.NAME if field in NAME_FIELDS else field for field in fields.values()})


def build_columns(
    header_row: TableRow, data_rows: list[TableRow], mapping: list[ImportColumnMapping]
) -> list[ImportColumn]:
    """Return the columns that have a header or a value, with `mapping` applied."""
    overrides = {entry.index: entry.field for entry in mapping}
    field_by_index = detect_fields(header_row, data_rows) | overrides
    columns = []
    for index in range(max(len(row.cells) for row in [header_row, *data_rows])):
        header = header_row.get_cell(index)
        sample_value = next((cell for row in data_rows if (cell := row.get_cell(index))), "")
        if header or sample_value:
            columns.append(
                ImportColumn(
                    index=index,
                    header=header[:MAX_EXCERPT_LENGTH],
                    sample_value=sample_value[:MAX_EXCERPT_LENGTH],
                    field=field_by_index.get(index),
                )
            )
    return columns
