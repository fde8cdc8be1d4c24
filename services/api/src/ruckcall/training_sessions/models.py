from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.clock import get_current_time
from ruckcall.models import (
    DivisionScopedModel,
    MemberReference,
    Model,
    PrimaryKey,
    SessionReference,
)


class SessionStatus(StrEnum):
    PLANNED = auto()
    LIVE = auto()
    ENDED = auto()
    CANCELLED = auto()


OPEN_STATUSES = (SessionStatus.PLANNED, SessionStatus.LIVE)


class TrainingSessionModel(DivisionScopedModel):
    __tablename__ = "training_session"
    __table_args__ = (
        Index(None, "division_id", "starts_at", "id"),
        Index(None, "division_id", "revision"),
        Index(None, "status", "division_id"),
    )

    # Shared by the sessions that one mutation created. Null for a single session.
    series_id: Mapped[UUID | None]
    starts_at: Mapped[datetime]
    location: Mapped[str]
    status: Mapped[SessionStatus] = mapped_column(default=SessionStatus.PLANNED)
    cancellation_reason: Mapped[str | None]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    referee_id: Mapped[MemberReference | None]
    timekeeper_id: Mapped[MemberReference | None]
    teams_published: Mapped[bool] = mapped_column(default=False)
    teams_updated_by_member_id: Mapped[MemberReference | None]
    teams_updated_at: Mapped[datetime | None]
    # When families were told the current time and location.
    announced_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_reminded_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class BlockModel(Model):
    __tablename__ = "block"

    id: Mapped[PrimaryKey]
    session_id: Mapped[SessionReference] = mapped_column(index=True)
    order: Mapped[int]
    title: Mapped[str]
    minutes: Mapped[int]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
