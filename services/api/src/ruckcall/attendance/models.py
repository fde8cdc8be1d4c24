from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.models import Model, PlayerReference, SessionReference


class AttendanceState(StrEnum):
    UNMARKED = auto()
    ARRIVED = auto()
    ABSENT = auto()


class AttendanceModel(Model):
    __tablename__ = "attendance"

    session_id: Mapped[SessionReference] = mapped_column(primary_key=True)
    player_id: Mapped[PlayerReference] = mapped_column(primary_key=True)
    state: Mapped[AttendanceState]
    at: Mapped[datetime]
    client_id: Mapped[UUID]
