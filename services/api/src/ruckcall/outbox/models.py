from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.errors import ErrorCode
from ruckcall.models import MemberReference, Model


class OutboxStatus(StrEnum):
    APPLIED = auto()
    CONFLICT = auto()
    REJECTED = auto()


class OutboxResultModel(Model):
    """The stored result of an outbox item, which a retry returns unchanged."""

    __tablename__ = "outbox_result"

    member_id: Mapped[MemberReference] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[OutboxStatus]
    code: Mapped[ErrorCode | None]
