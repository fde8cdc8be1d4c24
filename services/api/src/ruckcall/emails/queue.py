from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.clock import get_current_time
from ruckcall.emails.models import EmailKind, QueuedEmailModel
from ruckcall.queries import build_bulk_insert


async def enqueue_emails(
    *,
    db: AsyncSession,
    kind: EmailKind,
    member_ids: Collection[UUID],
    session_ids: Collection[UUID] = (),
) -> None:
    if not member_ids:
        return
    statement = build_bulk_insert(
        QueuedEmailModel,
        [{"id": uuid4(), "member_id": member_id} for member_id in set(member_ids)],
        kind=kind,
        session_ids=list(session_ids),
        next_attempt_at=get_current_time(),
    )
    await db.execute(statement)
