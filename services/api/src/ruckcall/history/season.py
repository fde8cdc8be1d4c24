"""Selects the sessions that attendance figures are computed from."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.attendance.models import AttendanceModel, AttendanceState
from ruckcall.clock import get_current_time
from ruckcall.divisions.models import DivisionModel
from ruckcall.players.models import PlayerModel
from ruckcall.training_sessions.models import OPEN_STATUSES, SessionStatus, TrainingSessionModel

MIN_SEASON_BREAK = timedelta(weeks=8)
MAX_SEASON_DURATION = relativedelta(months=12)


@dataclass(frozen=True, kw_only=True)
class SeasonSession:
    id: UUID
    starts_at: datetime
    local_date: date
    is_in_progress: bool
    arrived_player_ids: frozenset[UUID]
    absent_player_ids: frozenset[UUID]

    def has_arrival(self, player: PlayerModel) -> bool:
        return player.id in self.arrived_player_ids

    def has_mark(self, player: PlayerModel) -> bool:
        return self.has_arrival(player) or player.id in self.absent_player_ids

    def counts_for_player(self, player: PlayerModel) -> bool:
        return self.starts_at >= player.created_at or self.has_mark(player)


def slice_after_last_break(sessions: list[SeasonSession]) -> list[SeasonSession]:
    # Local dates keep a break of exactly 8 weeks from losing an hour to a clock change.
    for index in reversed(range(1, len(sessions))):
        if sessions[index].local_date - sessions[index - 1].local_date >= MIN_SEASON_BREAK:
            return sessions[index:]
    return sessions


async def list_season_sessions(*, db: AsyncSession, division_id: UUID) -> list[SeasonSession]:
    """Return the latest season's sessions that are not cancelled and have an arrival.

    The order is oldest first. A season remains the latest until the next one's first arrival.
    """
    time_zone = ZoneInfo((await db.get_one(DivisionModel, division_id)).time_zone)
    now = get_current_time()
    start_of_today = now.astimezone(time_zone).replace(hour=0, minute=0, second=0, microsecond=0)
    is_arrival = AttendanceModel.state == AttendanceState.ARRIVED
    player_ids = func.array_agg(AttendanceModel.player_id)
    rows = await db.execute(
        select(
            TrainingSessionModel,
            player_ids.filter(is_arrival),
            player_ids.filter(AttendanceModel.state == AttendanceState.ABSENT),
        )
        .join_from(TrainingSessionModel, AttendanceModel)
        .where(
            TrainingSessionModel.division_id == division_id,
            TrainingSessionModel.status != SessionStatus.CANCELLED,
            TrainingSessionModel.starts_at >= now - MAX_SEASON_DURATION,
        )
        .group_by(TrainingSessionModel.id)
        .having(func.bool_or(is_arrival))
        .order_by(TrainingSessionModel.starts_at, TrainingSessionModel.id)
    )
    sessions = [
        SeasonSession(
            id=session.id,
            starts_at=session.starts_at,
            local_date=session.starts_at.astimezone(time_zone).date(),
            is_in_progress=session.status in OPEN_STATUSES and session.starts_at >= start_of_today,
            arrived_player_ids=frozenset(arrived_ids),
            absent_player_ids=frozenset(absent_ids or ()),
        )
        for session, arrived_ids, absent_ids in rows
    ]
    return slice_after_last_break(sessions)
