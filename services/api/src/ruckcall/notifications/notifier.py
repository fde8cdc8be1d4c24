from typing import Literal, NamedTuple, Protocol
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.database import Database

logger = structlog.get_logger()

SessionEventKind = Literal["created", "moved", "cancelled"]


class SessionEvent(NamedTuple):
    kind: SessionEventKind
    division_id: UUID
    # Earliest first.
    session_ids: list[UUID]


class Notifier(Protocol):
    """Tells families about sessions. `db` is a new transaction, begun after the save committed."""

    async def notify_session_created(
        self, *, db: AsyncSession, division_id: UUID, session_id: UUID
    ) -> None:
        """For a series, this is called once, with its first session."""

    async def notify_sessions_moved(
        self, *, db: AsyncSession, division_id: UUID, session_ids: list[UUID]
    ) -> None: ...

    async def notify_sessions_cancelled(
        self, *, db: AsyncSession, division_id: UUID, session_ids: list[UUID]
    ) -> None: ...


async def dispatch_session_event(
    *, database: Database, notifier: Notifier, event: SessionEvent
) -> None:
    """Call `notifier`. Its failure is logged and never propagates."""
    kind, division_id, session_ids = event
    try:
        async with database.write_sessions.begin() as db:
            if kind == "created":
                await notifier.notify_session_created(
                    db=db, division_id=division_id, session_id=session_ids[0]
                )
            elif kind == "moved":
                await notifier.notify_sessions_moved(
                    db=db, division_id=division_id, session_ids=session_ids
                )
            else:
                await notifier.notify_sessions_cancelled(
                    db=db, division_id=division_id, session_ids=session_ids
                )
    except Exception:
        logger.exception("notifier_failed", kind=kind, session_id=str(session_ids[0]))
