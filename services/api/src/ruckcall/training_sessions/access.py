from uuid import UUID

from ruckcall.errors import ConflictError, ErrorCode
from ruckcall.members.roles import Role
from ruckcall.outbox.context import MutationContext
from ruckcall.training_sessions.models import SessionStatus, TrainingSessionModel


def require_not_cancelled(session: TrainingSessionModel) -> None:
    if session.status == SessionStatus.CANCELLED:
        raise ConflictError(ErrorCode.SESSION_CANCELLED, f"session {session.id} is cancelled")


def require_not_ended(*, context: MutationContext, session: TrainingSessionModel) -> None:
    """Raise when the session had ended at `context.occurred_at`. An admin is exempt."""
    if context.caller.role == Role.ADMIN or session.ended_at is None:
        return
    if context.occurred_at > session.ended_at:
        detail = f"session {session.id} ended at {session.ended_at.isoformat()}"
        raise ConflictError(ErrorCode.SESSION_ENDED, detail)


async def get_editable_session(
    *, context: MutationContext, session_id: UUID
) -> TrainingSessionModel:
    session = await context.get_entity(TrainingSessionModel, session_id)
    require_not_cancelled(session)
    require_not_ended(context=context, session=session)
    return session
