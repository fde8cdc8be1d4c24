from datetime import datetime

from ruckcall.divisions.revisions import stamp_aggregates
from ruckcall.errors import ConflictError, ErrorCode
from ruckcall.members.family_links import require_player_access
from ruckcall.outbox.context import MutationContext
from ruckcall.outbox.last_write_wins import upsert_unless_superseded
from ruckcall.responses.models import ResponseModel
from ruckcall.responses.schemas import SetResponse
from ruckcall.training_sessions.access import get_editable_session, require_not_cancelled
from ruckcall.training_sessions.models import TrainingSessionModel


def require_open_to_families(*, session: TrainingSessionModel, at: datetime) -> None:
    """Raise unless `at` precedes the planned start and the time the session went live or ended."""
    require_not_cancelled(session)
    deadline = min(filter(None, [session.starts_at, session.started_at, session.ended_at]))
    if at >= deadline:
        detail = f"responses to session {session.id} closed at {deadline.isoformat()}"
        raise ConflictError(ErrorCode.RESPONSES_CLOSED, detail)


async def set_response(*, context: MutationContext, mutation: SetResponse) -> None:
    await require_player_access(db=context.db, caller=context.caller, player_id=mutation.player_id)
    session = await get_editable_session(context=context, session_id=mutation.session_id)
    if not context.caller.is_staff:
        require_open_to_families(session=session, at=context.occurred_at)
    await upsert_unless_superseded(
        context=context,
        model=ResponseModel,
        values={
            "session_id": session.id,
            "player_id": mutation.player_id,
            "answer": mutation.answer,
            "note": mutation.note or None,
            "by_member_id": context.caller.member_id,
        },
    )
    await stamp_aggregates(context=context, sessions=[session])
