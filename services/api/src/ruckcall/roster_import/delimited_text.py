"""Reads CSV files and pasted cells."""

import csv
import io
from collections.abc import Iterator
from itertools import islice
from statistics import median_low

from ruckcall.errors import ErrorCode, InvalidInputError
from ruckcall.roster_import.columns import count_detected_fields
from ruckcall.roster_import.limits import MAX_COLUMN_COUNT, SAMPLE_ROW_COUNT
from ruckcall.roster_import.normalization import clean_cell
from ruckcall.roster_import.table import Table, TableRow, collect_rows

# The first wins a tie. The comma is last because it also occurs in "Surname, Name".
DELIMITERS = "\t;|,"


def iterate_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[TableRow]:
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    for row_number, raw_cells in enumerate(reader, start=1):
        if any(raw_cells):
            cells = [clean_cell(cell) for cell in raw_cells[:MAX_COLUMN_COUNT]]
            if any(cells):
                yield TableRow(row_number, cells)


def detect_delimiter(text: str, *, is_pasted: bool) -> str:
    """Return the delimiter that yields the most fields and then, in a file, the most columns."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = list(islice(iterate_rows(text, delimiter, strict=False), SAMPLE_ROW_COUNT))
        if not rows:
            raise InvalidInputError(ErrorCode.ROSTER_EMPTY, "every cell is blank")
        column_count = 0 if is_pasted else median_low(len(row.cells) for row in rows)
        return count_detected_fields(rows), column_count

    return max(DELIMITERS, key=score_delimiter)


def read_delimited_text(text: str, *, is_pasted: bool) -> Table:
    try:
        delimiter = detect_delimiter(text, is_pasted=is_pasted)
        # Without `strict`, an unclosed quote merges all the following rows into one cell.
        return Table(collect_rows(iterate_rows(text, delimiter, strict=True)))
    except csv.Error as error:
        raise InvalidInputError(ErrorCode.ROSTER_MALFORMED, f"invalid CSV: {error}") from error
