from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import islice

from ruckcall.errors import ContentTooLargeError, ErrorCode
from ruckcall.roster_import.limits import MAX_ROW_COUNT, SAMPLE_ROW_COUNT


@dataclass(frozen=True)
class TableRow:
    """A non-blank row. `number` starts at 1 and counts blank rows, as a spreadsheet does."""

    number: int
    cells: list[str]

    @property
    def filled_cell_count(self) -> int:
        return len(self.cells) - self.cells.count("")

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    sheet_names: list[str] = field(default_factory=list)
    sheet_index: int | None = None


def collect_rows(
    rows: Iterable[TableRow], max_row_count: int = MAX_ROW_COUNT + SAMPLE_ROW_COUNT
) -> list[TableRow]:
    """Stop reading and raise after `max_row_count` rows. The default allows for title rows."""
    collected_rows = list(islice(rows, max_row_count + 1))
    if len(collected_rows) > max_row_count:
        detail = f"the roster has more than {MAX_ROW_COUNT} rows"
        raise ContentTooLargeError(ErrorCode.ROSTER_TOO_MANY_ROWS, detail)
    return collected_rows
