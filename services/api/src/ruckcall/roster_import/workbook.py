"""Reads XLSX files."""

import io
import re
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime
from itertools import islice
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import ARC_WORKBOOK, MAX_ROW

from ruckcall.errors import (
    ApiError,
    ContentTooLargeError,
    ErrorCode,
    InvalidInputError,
    UnsupportedMediaTypeError,
)
from ruckcall.roster_import.columns import count_detected_fields
from ruckcall.roster_import.limits import (
    MAX_COLUMN_COUNT,
    MAX_COMPRESSION_RATIO,
    MAX_ROSTER_BYTES,
    MAX_SHEET_COUNT,
    MAX_UNCOMPRESSED_BYTES,
    SAMPLE_ROW_COUNT,
)
from ruckcall.roster_import.normalization import clean_cell
from ruckcall.roster_import.table import Table, TableRow, collect_rows


def require_size_limit(expanded_size: int, max_size: int) -> None:
    if expanded_size > max_size:
        detail = f"the workbook expands to at least {expanded_size} bytes; the limit is {max_size}"
        raise ContentTooLargeError(ErrorCode.ROSTER_WORKBOOK_TOO_LARGE, detail)


def validate_archive(content: bytes) -> None:
    """Check the declared sizes, which suffices because ZipFile never reads past them."""
    with ZipFile(io.BytesIO(content)) as archive:
        require_size_limit(
            sum(entry.file_size for entry in archive.infolist()),
            min(MAX_UNCOMPRESSED_BYTES, len(content) * MAX_COMPRESSION_RATIO),
        )
        if ARC_WORKBOOK not in archive.namelist():
            detail = f"file is a ZIP archive without {ARC_WORKBOOK}"
            raise UnsupportedMediaTypeError(ErrorCode.ROSTER_UNSUPPORTED_FORMAT, detail)


def format_cell(cell: ReadOnlyCell) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    if cell.data_type == "n" and value == int(value):
        # A format such as 00000 holds the leading zeros of a coverage or phone number.
        is_zero_padded = re.fullmatch("0+", cell.number_format)
        return str(int(value)).zfill(len(cell.number_format) if is_zero_padded else 0)
    return clean_cell(unescape(str(value)))


def iterate_rows(sheet: Worksheet) -> Iterator[TableRow]:
    # Some exporters declare wrong dimensions, which would hide rows.
    sheet.reset_dimensions()
    text_size = 0
    for row_number, row in enumerate(sheet.iter_rows(max_row=MAX_ROW), start=1):
        cells = []
        # Bounds the sheet's size as CSV, since many cells can refer to one long shared string.
        text_size += len(row)
        for cell in row[:MAX_COLUMN_COUNT]:
            text_size += len(str(cell.value or ""))
            require_size_limit(text_size, MAX_ROSTER_BYTES)
            cells.append(format_cell(cell))
        if any(cells):
            yield TableRow(row_number, cells + [""] * (MAX_COLUMN_COUNT - len(cells)))


def score_sheet(sheet: Worksheet) -> tuple[int, bool]:
    rows = list(islice(iterate_rows(sheet), SAMPLE_ROW_COUNT))
    return count_detected_fields(rows), sheet is sheet.parent.active


def read_sheet(content: bytes, sheet_index: int | None) -> Table:
    workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        visible_sheets = (sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible")
        sheets = list(islice(visible_sheets, MAX_SHEET_COUNT))
        if sheet_index is None:
            sheet_index = sheets.index(max(sheets, key=score_sheet))
        elif sheet_index >= len(sheets):
            detail = f"sheetIndex is {sheet_index}; the workbook has {len(sheets)} sheets"
            raise InvalidInputError(ErrorCode.INVALID_REQUEST, detail)
        return Table(
            rows=collect_rows(iterate_rows(sheets[sheet_index])),
            sheet_names=[sheet.title for sheet in sheets],
            sheet_index=sheet_index,
        )


def read_workbook(content: bytes, sheet_index: int | None) -> Table:
    """Read the visible sheet at `sheet_index`, or else the one with the most detected fields."""
    try:
        validate_archive(content)
        return read_sheet(content, sheet_index)
    except ApiError:
        raise
    except Exception as error:
        # For a damaged file, openpyxl and zipfile raise types that share no narrower base class.
        detail = f"invalid workbook: {type(error).__name__}"
        raise InvalidInputError(ErrorCode.ROSTER_MALFORMED, detail) from error
