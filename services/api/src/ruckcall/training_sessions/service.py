from datetime import datetime

from sqlalchemy import func, update

from ruckcall.divisions.revisions import WriteContext, stamp_aggregates
from ruckcall.notifications.notifier import SessionEvent, SessionEventKind
from ruckcall.outbox.context import MutationContext
from ruckcall.queries import require_row_limit
from ruckcall.training_sessions.access import (
    get_editable_session,
    require_not_cancelled,
    require_not_ended,
)
from ruckcall.training_sessions.blocks import replace_blocks
from ruckcall.training_sessions.models import BlockModel, SessionStatus, TrainingSessionModel
from ruckcall.training_sessions.schemas import (
    CancelTrainingSessions,
    CreateTrainingSessions,
    EndTrainingSession,
    UpdateTrainingSessions,
)

MAX_UPCOMING_SESSION_COUNT = 500


def record_session_event(
    *, context: MutationContext, kind: SessionEventKind, sessions: list[TrainingSessionModel]
) -> None:
    if sessions:
        ordered_sessions = sorted(sessions, key=lambda session: session.starts_at)
        context.session_events.append(
            SessionEvent(kind, context.division_id, [session.id for session in ordered_sessions])
        )


async def create_training_sessions(
    *, context: MutationContext, mutation: CreateTrainingSessions
) -> None:
    series_id = mutation.sessions[0].id if len(mutation.sessions) > 1 else None
    sessions = [
        TrainingSessionModel(
            id=new_session.id,
            division_id=context.division_id,
            series_id=series_id,
            starts_at=new_session.starts_at,
            location=new_session.location,
        )
        for new_session in mutation.sessions
    ]
    await stamp_aggregates(context=context, sessions=sessions)
    context.db.add_all(sessions)
    await require_row_limit(
        context.db,
        TrainingSessionModel,
        TrainingSessionModel.division_id == context.division_id,
        TrainingSessionModel.starts_at >= context.now,
        max_row_count=MAX_UPCOMING_SESSION_COUNT,
    )
    context.db.add_all(
        BlockModel(session_id=new_session.id, order=order, **plan.model_dump())
        for new_session in mutation.sessions
        for order, plan in enumerate(new_session.blocks)
    )
    record_session_event(context=context, kind="created", sessions=sessions)


async def update_training_sessions(
    *, context: MutationContext, mutation: UpdateTrainingSessions
) -> None:
    sessions = []
    moved_sessions = []
    for session_update in mutation.updates:
        changes = session_update.changes
        session = await get_editable_session(context=context, session_id=session_update.session_id)
        sessions.append(session)
        if "blocks" in changes:
            await replace_blocks(db=context.db, session_id=session.id, plans=changes["blocks"])
        starts_at = changes.get("starts_at", session.starts_at)
        location = changes.get("location", session.location)
        if (starts_at, location) != (session.starts_at, session.location):
            session.starts_at = starts_at
            session.location = location
            session.announced_at = context.now
            moved_sessions.append(session)
    await stamp_aggregates(context=context, sessions=sessions)
    record_session_event(context=context, kind="moved", sessions=moved_sessions)


async def cancel_training_sessions(
    *, context: MutationContext, mutation: CancelTrainingSessions
) -> None:
    """Cancel the sessions. One that is already cancelled keeps its reason."""
    sessions = []
    for session_id in mutation.session_ids:
        session = await context.get_entity(TrainingSessionModel, session_id)
        if session.status != SessionStatus.CANCELLED:
            require_not_ended(context=context, session=session)
            session.status = SessionStatus.CANCELLED
            session.cancellation_reason = mutation.reason
            sessions.append(session)
    await stamp_aggregates(context=context, sessions=sessions)
    record_session_event(context=context, kind="cancelled", sessions=sessions)


async def end_training_session(*, context: MutationContext, mutation: EndTrainingSession) -> None:
    session = await context.get_entity(TrainingSessionModel, mutation.session_id)
    require_not_cancelled(session)
    if session.status != SessionStatus.ENDED:
        await close_session(context=context, session=session, ended_at=context.occurred_at)


async def close_session(
    *, context: WriteContext, session: TrainingSessionModel, ended_at: datetime
) -> None:
    """End the session and its running block."""
    session.status = SessionStatus.ENDED
    session.ended_at = ended_at
    await context.db.execute(
        update(BlockModel)
        .where(
            BlockModel.session_id == session.id,
            BlockModel.started_at.is_not(None),
            BlockModel.ended_at.is_(None),
        )
        .values(ended_at=func.greatest(BlockModel.started_at, ended_at))
    )
    await stamp_aggregates(context=context, sessions=[session])
