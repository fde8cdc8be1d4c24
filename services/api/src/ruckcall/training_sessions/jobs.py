from datetime import timedelta

from sqlalchemy import select

from ruckcall.clock import get_current_time
from ruckcall.divisions.revisions import claim_divisions
from ruckcall.resources import Resources
from ruckcall.training_sessions.models import OPEN_STATUSES, TrainingSessionModel
from ruckcall.training_sessions.service import close_session

MAX_SESSION_DURATION = timedelta(hours=24)


async def end_overdue_sessions(resources: Resources) -> None:
    overdue_sessions = select(TrainingSessionModel).where(
        TrainingSessionModel.status.in_(OPEN_STATUSES),
        TrainingSessionModel.starts_at <= get_current_time() - MAX_SESSION_DURATION,
    )
    division_ids = overdue_sessions.with_only_columns(TrainingSessionModel.division_id)
    async with resources.database.write_sessions.begin() as db:
        async for context in claim_divisions(db=db, division_ids=division_ids):
            sessions = await db.scalars(overdue_sessions.filter_by(division_id=context.division_id))
            for session in sessions.all():
                ended_at = session.starts_at + MAX_SESSION_DURATION
                await close_session(context=context, session=session, ended_at=ended_at)
