from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.emails.models import EmailKind
from ruckcall.emails.queue import enqueue_emails
from ruckcall.notifications.recipients import select_recipient_ids
from ruckcall.training_sessions.models import TrainingSessionModel


class EmailNotifier:
    """The production Notifier: it queues one email per family member."""

    async def notify_session_created(
        self, *, db: AsyncSession, division_id: UUID, session_id: UUID
    ) -> None:
        session = await db.get_one(TrainingSessionModel, session_id)
        session_ids: Collection[UUID] = [session_id]
        if session.series_id is not None:
            series_query = select(TrainingSessionModel.id).filter_by(
                division_id=division_id, series_id=session.series_id
            )
            session_ids = (await db.scalars(series_query)).all()
        await self._email_families(db, EmailKind.SESSION_CREATED, division_id, session_ids)

    async def notify_sessions_moved(
        self, *, db: AsyncSession, division_id: UUID, session_ids: list[UUID]
    ) -> None:
        await self._email_families(db, EmailKind.SESSION_MOVED, division_id, session_ids)

    async def notify_sessions_cancelled(
        self, *, db: AsyncSession, division_id: UUID, session_ids: list[UUID]
    ) -> None:
        await self._email_families(db, EmailKind.SESSION_CANCELLED, division_id, session_ids)

    async def _email_families(
        self, db: AsyncSession, kind: EmailKind, division_id: UUID, session_ids: Collection[UUID]
    ) -> None:
        member_ids = (await db.scalars(select_recipient_ids(division_id))).all()
        await enqueue_emails(db=db, kind=kind, member_ids=member_ids, session_ids=session_ids)
