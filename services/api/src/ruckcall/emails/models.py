from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.models import MemberReference, Model, PrimaryKey


class EmailKind(StrEnum):
    INVITATION = auto()
    SIGN_IN_LINK = auto()
    SESSION_CREATED = auto()
    SESSION_MOVED = auto()
    SESSION_CANCELLED = auto()
    SESSION_REMINDER = auto()


MAGIC_LINK_KINDS = (EmailKind.INVITATION, EmailKind.SIGN_IN_LINK)


class QueuedEmailModel(Model):
    """An unsent email. It is composed at delivery, so that no token is stored in plain text."""

    __tablename__ = "queued_email"

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberReference] = mapped_column(index=True)
    kind: Mapped[EmailKind]
    session_ids: Mapped[list[UUID]]
    attempt_count: Mapped[int] = mapped_column(default=0)
    has_failed: Mapped[bool] = mapped_column(default=False)
    # Null after the SMTP server permanently refused the recipient.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
