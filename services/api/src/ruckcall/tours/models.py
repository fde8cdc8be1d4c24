from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.files.models import StoredFileModel
from ruckcall.models import DivisionScopedModel, MemberReference, Model, PlayerReference, PrimaryKey
from ruckcall.responses.models import Answer

TourReference = Annotated[UUID, mapped_column(ForeignKey("tour.id", ondelete="CASCADE"))]
FileReference = Annotated[str, mapped_column(ForeignKey(StoredFileModel.key), unique=True)]


class ReceiptStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class TourModel(DivisionScopedModel):
    __tablename__ = "tour"

    name: Mapped[str]
    depart_date: Mapped[date]
    target_amount: Mapped[Decimal]
    currency: Mapped[str]
    document_kinds: Mapped[list[str]]
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class TourResponseModel(Model):
    __tablename__ = "tour_response"

    tour_id: Mapped[TourReference] = mapped_column(primary_key=True)
    player_id: Mapped[PlayerReference] = mapped_column(primary_key=True)
    answer: Mapped[Answer]
    at: Mapped[datetime]


class ReceiptModel(Model):
    __tablename__ = "receipt"

    id: Mapped[PrimaryKey]
    tour_id: Mapped[TourReference] = mapped_column(index=True)
    player_id: Mapped[PlayerReference]
    amount: Mapped[Decimal]
    # Null for a cash payment.
    file_key: Mapped[FileReference | None]
    status: Mapped[ReceiptStatus]
    reason: Mapped[str | None]
    uploaded_by: Mapped[MemberReference]
    created_at: Mapped[datetime]


class TravelDocumentModel(Model):
    __tablename__ = "travel_document"
    __table_args__ = (UniqueConstraint("tour_id", "player_id", "kind"),)

    id: Mapped[PrimaryKey]
    tour_id: Mapped[TourReference]
    player_id: Mapped[PlayerReference]
    kind: Mapped[str]
    file_key: Mapped[FileReference]
    uploaded_by: Mapped[MemberReference]
    created_at: Mapped[datetime]
