"""Reads training session aggregates, filtered by the caller's role."""

import unicodedata
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.attendance.models import AttendanceModel
from ruckcall.attendance.schemas import Attendance
from ruckcall.auth.caller import Caller
from ruckcall.clock import get_current_time
from ruckcall.members.family_links import select_linked_player_ids
from ruckcall.players.models import PlayerModel
from ruckcall.queries import get_in_division, select_json_array, select_schema_columns
from ruckcall.responses.models import ResponseModel
from ruckcall.responses.schemas import SessionResponse
from ruckcall.teams.models import BibColor, TeamModel, TeamPlayerModel
from ruckcall.teams.schemas import Team, TeamPlayer
from ruckcall.training_sessions.models import BlockModel, SessionStatus, TrainingSessionModel
from ruckcall.training_sessions.schemas import Block, TrainingSession, TrainingSessionPage

PAGE_SIZE = 10

BLOCKS = (
    select_schema_columns(BlockModel, Block)
    .where(BlockModel.session_id == TrainingSessionModel.id)
    .order_by(BlockModel.order)
)
RESPONSES = (
    select_schema_columns(ResponseModel, SessionResponse)
    .where(ResponseModel.session_id == TrainingSessionModel.id)
    .order_by(ResponseModel.player_id)
)
TEAM_PLAYERS = (
    select_schema_columns(TeamPlayerModel, TeamPlayer)
    .where(TeamPlayerModel.team_id == TeamModel.id)
    .order_by(TeamPlayerModel.player_id)
)
TEAMS = (
    select_schema_columns(TeamModel, Team)
    .add_columns(select_json_array(TEAM_PLAYERS).label("players"))
    .where(TeamModel.session_id == TrainingSessionModel.id)
    .order_by(TeamModel.order)
)
ATTENDANCE = (
    select_schema_columns(AttendanceModel, Attendance)
    .where(AttendanceModel.session_id == TrainingSessionModel.id)
    .order_by(AttendanceModel.player_id)
)
SESSIONS_QUERY = (
    select_schema_columns(TrainingSessionModel, TrainingSession)
    .add_columns(
        select_json_array(BLOCKS).label("blocks"),
        select_json_array(RESPONSES).label("responses"),
        select_json_array(TEAMS).label("teams"),
        select_json_array(ATTENDANCE).label("attendance"),
    )
    .where(
        TrainingSessionModel.id == any_(bindparam("session_ids")),
        TrainingSessionModel.division_id == bindparam("division_id"),
    )
    .order_by(TrainingSessionModel.starts_at, TrainingSessionModel.id)
)


async def read_training_sessions(
    *, db: AsyncSession, caller: Caller, session_ids: Sequence[UUID]
) -> list[TrainingSession]:
    """Return the sessions of the caller's division among `session_ids`, earliest first."""
    if not session_ids:
        return []
    parameters = {"session_ids": list(session_ids), "division_id": caller.division_id}
    rows = await db.execute(SESSIONS_QUERY, parameters)
    sessions = [TrainingSession.model_validate(row) for row in rows]
    if not caller.is_staff:
        await restrict_to_family(db=db, caller=caller, sessions=sessions)
    return sessions


async def restrict_to_family(
    *, db: AsyncSession, caller: Caller, sessions: list[TrainingSession]
) -> None:
    """Keep the rows of the caller's children, and only the names on published teams."""
    child_ids = set(await db.scalars(select_linked_player_ids(caller.member_id)))
    name_rows = await db.execute(
        select(PlayerModel.id, PlayerModel.name).where(
            PlayerModel.division_id == caller.division_id, PlayerModel.active
        )
    )
    name_by_id = {row.id: row.name for row in name_rows}
    for session in sessions:
        session.responses = [row for row in session.responses if row.player_id in child_ids]
        session.attendance = [row for row in session.attendance if row.player_id in child_ids]
        session.teams = session.teams if session.teams_published else []
        # The stored order can be that of the level bands.
        session.teams.sort(key=lambda team: list(BibColor).index(team.name))
        session.teams_updated_by_member_id = None
        session.teams_updated_at = None
        for team in session.teams:
            player_ids = [row.player_id for row in team.players if row.player_id in name_by_id]
            player_ids.sort(key=lambda player_id: build_sort_key(name_by_id[player_id]))
            team.players = [
                TeamPlayer(player_id=player_id, name=name_by_id[player_id])
                for player_id in player_ids
            ]


def build_sort_key(name: str) -> str:
    """Return `name` without case and accents, so that Álvaro sorts before Ben."""
    characters = unicodedata.normalize("NFD", name.casefold())
    return "".join(character for character in characters if not unicodedata.combining(character))


async def list_past_sessions(
    *, db: AsyncSession, caller: Caller, cursor: UUID | None
) -> TrainingSessionPage:
    """Return the page of past sessions, latest first, that follows the session `cursor`."""
    query = (
        select(TrainingSessionModel.id)
        .where(
            TrainingSessionModel.division_id == caller.division_id,
            TrainingSessionModel.starts_at < get_current_time(),
            TrainingSessionModel.status != SessionStatus.LIVE,
        )
        .order_by(TrainingSessionModel.starts_at.desc(), TrainingSessionModel.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        last_session = await get_in_division(db, TrainingSessionModel, cursor, caller.division_id)
        query = query.where(
            tuple_(TrainingSessionModel.starts_at, TrainingSessionModel.id)
            < (last_session.starts_at, last_session.id)
        )
    session_ids = (await db.scalars(query)).all()
    page_ids = session_ids[:PAGE_SIZE]
    sessions = await read_training_sessions(db=db, caller=caller, session_ids=page_ids)
    return TrainingSessionPage(
        training_sessions=sessions[::-1],
        next_cursor=page_ids[-1] if len(session_ids) > PAGE_SIZE else None,
    )
