from datetime import timedelta
from uuid import UUID

from ruckcall.divisions.revisions import WriteContext, stamp_aggregates
from ruckcall.emails.models import EmailKind
from ruckcall.emails.queue import enqueue_emails
from ruckcall.errors import ConflictError, ErrorCode
from ruckcall.notifications.recipients import build_unanswered_condition, select_recipient_ids
from ruckcall.responses.service import require_open_to_families
from ruckcall.training_sessions.models import TrainingSessionModel

MIN_REMINDER_INTERVAL = timedelta(minutes=10)


async def remind_families(*, context: WriteContext, session_id: UUID) -> int:
    """Queue a reminder for each member with an unanswered child. Return the recipient count."""
    session = await context.get_entity(TrainingSessionModel, session_id)
    require_open_to_families(session=session, at=context.now)
    if session.last_reminded_at and context.now - session.last_reminded_at < MIN_REMINDER_INTERVAL:
        detail = f"the last reminder was queued at {session.last_reminded_at.isoformat()}"
        raise ConflictError(ErrorCode.REMINDER_TOO_SOON, detail)
    recipient_query = select_recipient_ids(context.division_id).where(
        build_unanswered_condition(session.id)
    )
    member_ids = (await context.db.scalars(recipient_query)).all()
    await enqueue_emails(
        db=context.db,
        kind=EmailKind.SESSION_REMINDER,
        member_ids=member_ids,
        session_ids=[session.id],
    )
    session.last_reminded_at = context.now
    await stamp_aggregates(context=context, sessions=[session])
    return len(member_ids)
