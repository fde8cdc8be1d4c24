"""Converts an upload to roster rows, without the database."""

import re
from dataclasses import dataclass, field

from ruckcall.errors import ErrorCode, InvalidInputError
from ruckcall.roster_import.columns import MAX_EXCERPT_LENGTH, build_columns, find_header_row
from ruckcall.roster_import.delimited_text import read_delimited_text
from ruckcall.roster_import.file_formats import read_file
from ruckcall.roster_import.limits import MAX_ROW_COUNT
from ruckcall.roster_import.normalization import build_match_key
from ruckcall.roster_import.row_parser import Cell, RosterRow, RowParser
from ruckcall.roster_import.schemas import (
    ImportColumn,
    ImportField,
    ImportOptions,
    ImportProblem,
    ImportProblemCode,
    ImportSkippedRow,
    ImportSkipReason,
)
from ruckcall.roster_import.table import Table, TableRow, collect_rows

TOTAL_PATTERN = re.compile(r"(grand |sub)?total(e?s)?\b", re.IGNORECASE)
# Matches the key of a "Non-player" cell that says yes, or of a "Role" cell that names an adult.
NON_PLAYER_PATTERN = re.compile(
    "^(y|yes|true|1|x|s|si|verdadero)$|nonplayer|coach|manager|staff|admin|parent|guardian"
    "|volunteer|nojugador|entrenador|delegad|padre|madre|tutor"
)


@dataclass
class SkippedRows:
    rows: list[ImportSkippedRow] = field(default_factory=list)
    problems: list[ImportProblem] = field(default_factory=list)

    def skip_row(self, name_cell: Cell, reason: ImportSkipReason) -> None:
        name = name_cell.text[:MAX_EXCERPT_LENGTH]
        self.rows.append(
            ImportSkippedRow(row_number=name_cell.row_number, name=name, reason=reason)
        )

    def reject_row(self, name_cell: Cell, *problems: ImportProblem) -> None:
        self.skip_row(name_cell, ImportSkipReason.HAS_PROBLEMS)
        self.problems.extend(problems)


@dataclass(frozen=True, kw_only=True)
class ParsedRoster:
    options: ImportOptions
    table: Table
    header_row: TableRow
    columns: list[ImportColumn]
    rows: list[RosterRow] = field(default_factory=list)
    skipped: SkippedRows = field(default_factory=SkippedRows)


def find_skip_reason(parser: RowParser, name_header: str) -> ImportSkipReason | None:
    name = parser.name_cell.text
    if name and (name == name_header or TOTAL_PATTERN.match(name)):
        return ImportSkipReason.HEADER_OR_TOTAL
    for cell in parser.get_cells(ImportField.NON_PLAYER):
        if NON_PLAYER_PATTERN.search(build_match_key(cell.text)):
            return ImportSkipReason.NON_PLAYER
    return None


def find_extra_cell(row: TableRow, roster: ParsedRoster) -> Cell | None:
    """Return a cell past the header's last one, unless the options map or ignore its column.

    An unquoted delimiter causes this, and shifts the row's values into the wrong columns.
    """
    header_cell_count = len(roster.header_row.cells)
    mapped_indexes = {entry.index for entry in roster.options.mapping}
    for column in roster.columns:
        is_extra = 0 < header_cell_count <= column.index and column.index not in mapped_indexes
        if is_extra and (text := row.get_cell(column.index)):
            return Cell(row.number, column, text)
    return None


def add_data_rows(roster: ParsedRoster, data_rows: list[TableRow]) -> None:
    name_header = RowParser(roster.header_row, roster.columns).name_cell.text
    # Among rows of three or more cells, a single cell is usually a section title or a footnote.
    has_wide_rows = sum(row.filled_cell_count > 2 for row in data_rows) * 2 >= len(data_rows)
    skips_name_only_rows = has_wide_rows and not roster.options.include_name_only_rows
    for row in data_rows:
        parser = RowParser(row, roster.columns)
        if reason := find_skip_reason(parser, name_header):
            roster.skipped.skip_row(parser.name_cell, reason)
        elif skips_name_only_rows and parser.name_cell.text and row.filled_cell_count == 1:
            roster.skipped.skip_row(parser.name_cell, ImportSkipReason.NAME_ONLY)
        elif extra_cell := find_extra_cell(row, roster):
            problem = extra_cell.build_problem(ImportProblemCode.EXTRA_CELLS)
            roster.skipped.reject_row(parser.name_cell, problem)
        elif roster_row := parser.parse_row():
            roster.rows.append(roster_row)
        else:
            roster.skipped.reject_row(parser.name_cell, *parser.problems)


def parse_roster(source: bytes | str, options: ImportOptions) -> ParsedRoster:
    """Parse `source`, which is a file's content or pasted text."""
    if isinstance(source, bytes):
        table = read_file(source, options.sheet_index)
    else:
        table = read_delimited_text(source, is_pasted=True)
    header_row = find_header_row(table.rows, options.header_row_number)
    data_rows = collect_rows(
        (row for row in table.rows if row.number > header_row.number), MAX_ROW_COUNT
    )
    if not data_rows:
        raise InvalidInputError(ErrorCode.ROSTER_EMPTY, "the roster has no data rows")
    columns = build_columns(header_row, data_rows, options.mapping)
    roster = ParsedRoster(options=options, table=table, header_row=header_row, columns=columns)
    add_data_rows(roster, data_rows)
    return roster
