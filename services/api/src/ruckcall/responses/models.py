from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.models import MemberReference, Model, PlayerReference, SessionReference


class Answer(StrEnum):
    YES = auto()
    NO = auto()


class ResponseModel(Model):
    __tablename__ = "response"

    session_id: Mapped[SessionReference] = mapped_column(primary_key=True)
    player_id: Mapped[PlayerReference] = mapped_column(primary_key=True)
    answer: Mapped[Answer]
    note: Mapped[str | None]
    by_member_id: Mapped[MemberReference]
    at: Mapped[datetime]
