from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CompoundSelect, Function, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.caller import Caller
from ruckcall.clock import get_current_time
from ruckcall.divisions.models import DivisionModel
from ruckcall.sync.roster import read_roster
from ruckcall.sync.schemas import SyncResponse
from ruckcall.tours.aggregate import read_tours
from ruckcall.tours.models import TourModel
from ruckcall.training_sessions.aggregate import read_training_sessions
from ruckcall.training_sessions.models import SessionStatus, TrainingSessionModel

CACHED_PAST_SESSION_COUNT = 4

NOW = bindparam("now", type_=TrainingSessionModel.starts_at.type)
SINCE = bindparam("since", type_=BigInteger)

SESSION_IDS = (
    select(TrainingSessionModel.id)
    .where(TrainingSessionModel.division_id == DivisionModel.id)
    .correlate(DivisionModel)
)
WINDOW_SESSION_IDS = SESSION_IDS.where(TrainingSessionModel.starts_at >= NOW).union(
    SESSION_IDS.where(TrainingSessionModel.status == SessionStatus.LIVE),
    SESSION_IDS.where(
        TrainingSessionModel.starts_at < NOW, TrainingSessionModel.status != SessionStatus.LIVE
    )
    .order_by(TrainingSessionModel.starts_at.desc(), TrainingSessionModel.id.desc())
    .limit(CACHED_PAST_SESSION_COUNT),
)
TOUR_IDS = select(TourModel.id).where(TourModel.division_id == DivisionModel.id)


def select_id_array(ids: Select[UUID] | CompoundSelect[UUID]) -> Function[Any]:
    return func.array(ids.scalar_subquery())


SYNC_STATE_QUERY = select(
    DivisionModel.revision,
    DivisionModel.roster_revision,
    select_id_array(WINDOW_SESSION_IDS).label("session_ids"),
    select_id_array(SESSION_IDS.where(TrainingSessionModel.revision > SINCE)).label(
        "changed_session_ids"
    ),
    select_id_array(TOUR_IDS).label("tour_ids"),
    select_id_array(TOUR_IDS.where(TourModel.revision > SINCE)).label("changed_tour_ids"),
).where(DivisionModel.id == bindparam("division_id"))


async def build_sync_response(
    *, db: AsyncSession, caller: Caller, since: int | None
) -> SyncResponse:
    now = get_current_time()
    parameters = {"division_id": caller.division_id, "since": since, "now": now}
    state = (await db.execute(SYNC_STATE_QUERY, parameters)).one()
    is_full = since is None or not state.roster_revision <= since <= state.revision
    session_ids = state.session_ids if is_full else state.changed_session_ids
    tour_ids = state.tour_ids if is_full else state.changed_tour_ids
    return SyncResponse(
        revision=state.revision,
        server_time=now,
        roster=await read_roster(db=db, caller=caller) if is_full else None,
        training_sessions=await read_training_sessions(
            db=db, caller=caller, session_ids=session_ids
        ),
        training_session_ids=sorted(state.session_ids),
        tours=await read_tours(db=db, caller=caller, tour_ids=tour_ids),
        tour_ids=sorted(state.tour_ids),
    )
