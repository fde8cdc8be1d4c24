"""Writes the season's attendance as a CSV file for Excel."""

import csv
import io
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.history.season import SeasonSession, list_season_sessions
from ruckcall.history.service import list_players
from ruckcall.localization.language import Language
from ruckcall.players.models import PlayerModel

FORMULA_PREFIXES = ("=", "+", "-", "@")


@dataclass(frozen=True, kw_only=True)
class ExportFormat:
    file_name: str
    # Excel splits on the locale's list separator, a semicolon where the decimal mark is a comma.
    delimiter: str
    headers: tuple[str, ...]


FORMAT_BY_LANGUAGE = {
    Language.ENGLISH: ExportFormat(
        file_name="attendance.csv",
        delimiter=",",
        headers=("Player", "Birth year", "Attended", "Sessions", "Attendance %"),
    ),
    Language.SPANISH: ExportFormat(
        file_name="asistencia.csv",
        delimiter=";",
        headers=("Jugador", "Año de nacimiento", "Presentes", "Entrenamientos", "% de asistencia"),
    ),
}


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def build_player_row(player: PlayerModel, sessions: list[SeasonSession]) -> list[str | int | None]:
    """A session's cell is 1 for attended, 0 for missed, and empty when it does not count."""
    cells = [
        int(session.has_arrival(player)) if session.counts_for_player(player) else None
        for session in sessions
    ]
    attended_count = cells.count(1)
    session_count = attended_count + cells.count(0)
    percentage = round(100 * attended_count / session_count) if session_count else None
    name = escape_formula(player.name)
    return [name, player.birth_year, attended_count, session_count, percentage, *cells]


async def export_attendance(
    *, db: AsyncSession, division_id: UUID, export_format: ExportFormat
) -> bytes:
    sessions = await list_season_sessions(db=db, division_id=division_id)
    output = io.StringIO()
    # Quoting all text keeps a name in one cell in programs that split on several delimiters.
    writer = csv.writer(output, delimiter=export_format.delimiter, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow([*export_format.headers, *(session.local_date for session in sessions)])
    writer.writerows(
        build_player_row(player, sessions)
        for player in await list_players(db=db, division_id=division_id)
        if player.active or any(session.has_mark(player) for session in sessions)
    )
    # Excel reads a file as UTF-8 only when it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
