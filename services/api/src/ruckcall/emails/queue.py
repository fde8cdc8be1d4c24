from collections.abc import Collection
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.clock import get_current_time
from ruckcall.emails.models import EmailKind, QueuedEmailModel


async def enqueue_emails(
    *,
    db: AsyncSession,
    kind: EmailKind,
    member_ids: Collection[UUID],
    session_ids: Collection[UUID] = (),
) -> None:
    if not member_ids:
        return
    values = {"kind": kind, "session_ids": list(session_ids), "next_attempt_at": get_current_time()}
    await db.execute(
        insert(QueuedEmailModel),
        [{**values, "member_id": member_id} for member_id in set(member_ids)],
    )
