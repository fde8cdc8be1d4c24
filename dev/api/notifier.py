from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.notifications.email_notifier import EmailNotifier


class RecordingNotifier(EmailNotifier):
    """Records each `notify_session_created` call, then queues the emails as production does."""

    def __init__(self) -> None:
        self.calls: list[tuple[UUID, UUID]] = []

    async def notify_session_created(
        self, *, db: AsyncSession, division_id: UUID, session_id: UUID
    ) -> None:
        self.calls.append((division_id, session_id))
        await super().notify_session_created(db=db, division_id=division_id, session_id=session_id)
