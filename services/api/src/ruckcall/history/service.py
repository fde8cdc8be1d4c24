from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.history.schemas import (
    AttendanceHistory,
    PlayerAttendance,
    PlayerSessionAttendance,
    SessionAttendanceSummary,
)
from ruckcall.history.season import SeasonSession, list_season_sessions
from ruckcall.players.models import PlayerModel
from ruckcall.queries import get_in_division

RECENT_SESSION_COUNT = 8
MISSED_SESSION_THRESHOLD = 3


async def list_players(*, db: AsyncSession, division_id: UUID) -> Sequence[PlayerModel]:
    players = await db.scalars(
        select(PlayerModel)
        .where(PlayerModel.division_id == division_id)
        .order_by(PlayerModel.name, PlayerModel.id)
    )
    return players.all()


async def get_player_attendance(
    *, db: AsyncSession, division_id: UUID, player_id: UUID
) -> PlayerAttendance:
    player = await get_in_division(db, PlayerModel, player_id, division_id)
    entries = [
        PlayerSessionAttendance(
            session_id=session.id, starts_at=session.starts_at, attended=session.has_arrival(player)
        )
        for session in await list_season_sessions(db=db, division_id=division_id)
        if session.counts_for_player(player)
    ]
    return PlayerAttendance(
        attended_count=sum(entry.attended for entry in entries),
        session_count=len(entries),
        recent_sessions=entries[-RECENT_SESSION_COUNT:],
    )


def has_missed_last_sessions(player: PlayerModel, sessions: list[SeasonSession]) -> bool:
    """A session in progress counts only once the player has arrived, since they still can."""
    arrivals = [
        session.has_arrival(player)
        for session in sessions
        if session.has_arrival(player)
        or (session.counts_for_player(player) and not session.is_in_progress)
    ]
    return arrivals[-MISSED_SESSION_THRESHOLD:].count(False) == MISSED_SESSION_THRESHOLD


def count_players(session: SeasonSession, players: Sequence[PlayerModel]) -> int:
    """An inactive player counts only with a mark, since the date they left is not stored."""
    return sum(
        session.counts_for_player(player) if player.active else session.has_mark(player)
        for player in players
    )


async def get_attendance_history(*, db: AsyncSession, division_id: UUID) -> AttendanceHistory:
    sessions = await list_season_sessions(db=db, division_id=division_id)
    players = await list_players(db=db, division_id=division_id)
    return AttendanceHistory(
        sessions=[
            SessionAttendanceSummary(
                id=session.id,
                starts_at=session.starts_at,
                arrived_count=len(session.arrived_player_ids),
                player_count=count_players(session, players),
            )
            for session in sessions
        ],
        missed_last_three_player_ids=[
            player.id
            for player in players
            if player.active and has_missed_last_sessions(player, sessions)
        ],
    )
