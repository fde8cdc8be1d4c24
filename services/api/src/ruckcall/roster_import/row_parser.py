from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from ruckcall.roster_import.columns import MAX_EXCERPT_LENGTH
from ruckcall.roster_import.limits import MAX_FAMILY_CONTACT_COUNT
from ruckcall.roster_import.names import parse_name
from ruckcall.roster_import.schemas import (
    EMAIL_FIELDS,
    HEALTH_FIELDS,
    MULTILINE_FIELDS,
    NAME_FIELDS,
    PHONE_FIELDS,
    PLAYER_FIELDS,
    ImportColumn,
    ImportField,
    ImportProblem,
    ImportProblemCode,
)
from ruckcall.roster_import.table import TableRow
from ruckcall.roster_import.values import (
    PARSER_BY_FIELD,
    ROUNDED_NUMBER_PATTERN,
    TEXT_ADAPTER_BY_FIELD,
    FieldValue,
    is_placeholder,
    parse_emails,
)

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class Cell:
    row_number: int
    column: ImportColumn | None
    text: str

    def build_problem(self, code: ImportProblemCode) -> ImportProblem:
        return ImportProblem(
            row_number=self.row_number,
            column_index=self.column.index if self.column else None,
            column_header=self.column.header if self.column else "",
            code=code,
            value=self.text[:MAX_EXCERPT_LENGTH],
        )


@dataclass(frozen=True, kw_only=True)
class RosterRow:
    number: int
    name: str
    # An empty cell has no entry, so it never overwrites a stored value.
    values: dict[ImportField, FieldValue]
    phone_by_email: dict[str, str]
    name_cell: Cell
    cells_by_field: dict[ImportField, list[Cell]]


class RowParser:
    """Parses one data row and collects all of its problems."""

    def __init__(self, row: TableRow, columns: list[ImportColumn]) -> None:
        self.problems: list[ImportProblem] = []
        self._row_number = row.number
        self._cells_by_field: dict[ImportField, list[Cell]] = {}
        for column in columns:
            field, text = column.field, row.get_cell(column.index)
            if field and text and (field in NAME_FIELDS or not is_placeholder(text)):
                text = text if field in MULTILINE_FIELDS else text.replace("\n", " ")
                self._cells_by_field.setdefault(field, []).append(Cell(row.number, column, text))
        name_cells = self.get_cells(ImportField.NAME) or [
            *self.get_cells(ImportField.FIRST_NAME),
            *self.get_cells(ImportField.LAST_NAME),
        ]
        name_column = next((column for column in columns if column.field in NAME_FIELDS), None)
        self.name_cell = Cell(row.number, name_column, " ".join(cell.text for cell in name_cells))

    def get_cells(self, field: ImportField) -> list[Cell]:
        return self._cells_by_field.get(field, [])

    def parse_row(self) -> RosterRow | None:
        """Return None when the row has problems."""
        name = self._parse_name()
        values = {field: self._parse_field(field) for field in (*PLAYER_FIELDS, *HEALTH_FIELDS)}
        phone_by_email = self._parse_contacts()
        if name is None or self.problems:
            return None
        return RosterRow(
            number=self._row_number,
            name=name,
            values={field: value for field, value in values.items() if value is not None},
            phone_by_email=phone_by_email,
            name_cell=self.name_cell,
            cells_by_field=self._cells_by_field,
        )

    def _parse_cell(
        self, cell: Cell, parse_text: Callable[[str], ValueT], problem_code: ImportProblemCode
    ) -> ValueT | None:
        try:
            return parse_text(cell.text)
        except ValueError:
            self.problems.append(cell.build_problem(problem_code))
            return None

    def _parse_name(self) -> str | None:
        if not (self.get_cells(ImportField.NAME) or self.get_cells(ImportField.FIRST_NAME)):
            self.problems.append(self.name_cell.build_problem(ImportProblemCode.MISSING_NAME))
            return None
        if self._parse_value(ImportField.NAME, self.name_cell) is None:
            return None
        return self._parse_cell(self.name_cell, parse_name, ImportProblemCode.INVALID_NAME)

    def _parse_value(self, field: ImportField, cell: Cell) -> FieldValue | None:
        if field in PARSER_BY_FIELD:
            return self._parse_cell(cell, *PARSER_BY_FIELD[field])
        if ROUNDED_NUMBER_PATTERN.fullmatch(cell.text):
            self.problems.append(cell.build_problem(ImportProblemCode.ROUNDED_NUMBER))
            return None
        validate_text = TEXT_ADAPTER_BY_FIELD[field].validate_python
        return self._parse_cell(cell, validate_text, ImportProblemCode.TOO_LONG)

    def _parse_field(self, field: ImportField) -> FieldValue | None:
        """Join the columns of a multiline field. The columns of any other field must agree."""
        cells = self.get_cells(field)
        if not cells:
            return None
        if field in MULTILINE_FIELDS:
            text = "\n".join(dict.fromkeys(cell.text for cell in cells))
            cells = [Cell(self._row_number, cells[0].column, text)]
        values = [self._parse_value(field, cell) for cell in cells]
        if len(set(values) - {None}) > 1:
            self.problems.append(cells[-1].build_problem(ImportProblemCode.CONFLICTING_VALUES))
        return values[0]

    def _parse_contacts(self) -> dict[str, str]:
        """Pair each phone with the first address in the email column of the same number."""
        phone_by_email: dict[str, str] = {}
        for email_field, phone_field in zip(EMAIL_FIELDS, PHONE_FIELDS, strict=True):
            for cell in self.get_cells(email_field):
                emails = self._parse_cell(cell, parse_emails, ImportProblemCode.INVALID_EMAIL)
                for index, email in enumerate(emails or []):
                    phone = self._parse_field(phone_field) if index == 0 else None
                    phone_by_email.setdefault(email, str(phone or ""))
                if len(phone_by_email) > MAX_FAMILY_CONTACT_COUNT:
                    self.problems.append(cell.build_problem(ImportProblemCode.TOO_MANY_EMAILS))
        return phone_by_email
