from datetime import timedelta

from sqlalchemy import func, select

from ruckcall.clock import get_current_time
from ruckcall.divisions.revisions import claim_divisions
from ruckcall.notifications.reminders import remind_families
from ruckcall.resources import Resources
from ruckcall.training_sessions.models import SessionStatus
from ruckcall.training_sessions.models import TrainingSessionModel as SessionModel

MAX_REMINDER_LEAD_TIME = timedelta(hours=24)
MIN_REMINDER_LEAD_TIME = timedelta(minutes=30)
# The minimum interval between any email about a session and its automatic reminder.
RESPONSE_GRACE_PERIOD = timedelta(hours=3)


async def enqueue_due_reminders(resources: Resources) -> None:
    """Remind once in the 24 hours before a session. A manual reminder in that time counts."""
    now = get_current_time()
    last_email_at = func.greatest(SessionModel.announced_at, SessionModel.last_reminded_at)
    due_session_ids = select(SessionModel.id).where(
        SessionModel.status == SessionStatus.PLANNED,
        SessionModel.starts_at.between(now + MIN_REMINDER_LEAD_TIME, now + MAX_REMINDER_LEAD_TIME),
        SessionModel.last_reminded_at.is_(None)
        | (SessionModel.last_reminded_at < SessionModel.starts_at - MAX_REMINDER_LEAD_TIME),
        last_email_at <= now - RESPONSE_GRACE_PERIOD,
    )
    division_ids = due_session_ids.with_only_columns(SessionModel.division_id)
    async with resources.database.write_sessions.begin() as db:
        async for context in claim_divisions(db=db, division_ids=division_ids):
            session_ids = await db.scalars(
                due_session_ids.filter_by(division_id=context.division_id)
            )
            for session_id in session_ids.all():
                await remind_families(context=context, session_id=session_id)
