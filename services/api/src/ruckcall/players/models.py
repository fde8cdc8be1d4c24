from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.clock import get_current_time
from ruckcall.models import DivisionScopedModel, MemberReference, Model, PlayerReference

DEFAULT_LEVEL = 3


class BloodType(StrEnum):
    A_POSITIVE = "A+"
    A_NEGATIVE = "A-"
    B_POSITIVE = "B+"
    B_NEGATIVE = "B-"
    AB_POSITIVE = "AB+"
    AB_NEGATIVE = "AB-"
    O_POSITIVE = "O+"
    O_NEGATIVE = "O-"
    UNKNOWN = "unknown"


class PlayerModel(DivisionScopedModel):
    __tablename__ = "player"

    name: Mapped[str]
    # Null for a trial player, whose record the admin has yet to complete.
    birth_year: Mapped[int | None]
    level: Mapped[int] = mapped_column(default=DEFAULT_LEVEL)
    position: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class HealthRecordModel(Model):
    __tablename__ = "health_record"

    player_id: Mapped[PlayerReference] = mapped_column(primary_key=True, index=False)
    coverage: Mapped[str] = mapped_column(default="")
    coverage_number: Mapped[str] = mapped_column(default="")
    blood_type: Mapped[BloodType] = mapped_column(default=BloodType.UNKNOWN)
    allergies: Mapped[str] = mapped_column(default="")
    medications: Mapped[str] = mapped_column(default="")
    updated_by: Mapped[MemberReference]
    updated_at: Mapped[datetime]
