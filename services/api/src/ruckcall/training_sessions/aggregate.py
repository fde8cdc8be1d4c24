"""Reads training session aggregates, filtered by the caller's role."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.attendance.models import AttendanceModel
from ruckcall.attendance.schemas import Attendance
from ruckcall.auth.caller import Caller
from ruckcall.clock import get_current_time
from ruckcall.localization.accents import remove_accents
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
NAMED_TEAM_PLAYERS = (
    select(TeamPlayerModel.player_id, PlayerModel.name)
    .join(PlayerModel)
    .where(TeamPlayerModel.team_id == TeamModel.id, PlayerModel.active)
    .correlate(TeamModel)
)
TEAMS = (
    select_schema_columns(TeamModel, Team)
    .where(TeamModel.session_id == TrainingSessionModel.id)
    .order_by(TeamModel.order)
)
ATTENDANCE = (
    select_schema_columns(AttendanceModel, Attendance)
    .where(AttendanceModel.session_id == TrainingSessionModel.id)
    .order_by(AttendanceModel.player_id)
)
SESSIONS = (
    select_schema_columns(TrainingSessionModel, TrainingSession)
    .add_columns(select_json_array(BLOCKS).label("blocks"))
    .where(
        TrainingSessionModel.id == any_(bindparam("session_ids")),
        TrainingSessionModel.division_id == bindparam("division_id"),
    )
    .order_by(TrainingSessionModel.starts_at, TrainingSessionModel.id)
)

STAFF_TEAMS = TEAMS.add_columns(select_json_array(TEAM_PLAYERS).label("players"))
STAFF_QUERY = SESSIONS.add_columns(
    select_json_array(RESPONSES).label("responses"),
    select_json_array(STAFF_TEAMS).label("teams"),
    select_json_array(ATTENDANCE).label("attendance"),
)

# A family reads the rows of its children, and only the names on published teams.
CHILD_IDS = select_linked_player_ids(bindparam("member_id"))
FAMILY_RESPONSES = RESPONSES.where(ResponseModel.player_id.in_(CHILD_IDS))
FAMILY_TEAMS = TEAMS.where(TrainingSessionModel.teams_published).add_columns(
    select_json_array(NAMED_TEAM_PLAYERS).label("players")
)
FAMILY_ATTENDANCE = ATTENDANCE.where(AttendanceModel.player_id.in_(CHILD_IDS))
FAMILY_QUERY = SESSIONS.add_columns(
    select_json_array(FAMILY_RESPONSES).label("responses"),
    select_json_array(FAMILY_TEAMS).label("teams"),
    select_json_array(FAMILY_ATTENDANCE).label("attendance"),
)


async def read_training_sessions(
    *, db: AsyncSession, caller: Caller, session_ids: Sequence[UUID]
) -> list[TrainingSession]:
    """Return the sessions of the caller's division among `session_ids`, earliest first."""
    if not session_ids:
        return []
    parameters = {"session_ids": list(session_ids), "division_id": caller.division_id}
    if caller.is_staff:
        rows = await db.execute(STAFF_QUERY, parameters)
        return [TrainingSession.model_validate(row) for row in rows]
    rows = await db.execute(FAMILY_QUERY, {**parameters, "member_id": caller.member_id})
    return [build_family_session(row) for row in rows]


def build_family_session(row: object) -> TrainingSession:
    session = TrainingSession.model_validate(row)
    session.teams_updated_by_member_id = None
    session.teams_updated_at = None
    # The stored order can be that of the level bands.
    session.teams.sort(key=lambda team: list(BibColor).index(team.name))
    for team in session.teams:
        team.players.sort(key=lambda player: (build_sort_key(player.name or ""), player.player_id))
    return session


def build_sort_key(name: str) -> str:
    """Return `name` without case and accents, so that Álvaro sorts before Ben."""
    return remove_accents(name).casefold()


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
