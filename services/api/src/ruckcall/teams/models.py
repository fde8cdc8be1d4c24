from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.models import MemberReference, Model, PlayerReference, PrimaryKey, SessionReference


class BibColor(StrEnum):
    BLUE = auto()
    RED = auto()
    YELLOW = auto()
    GREEN = auto()
    ORANGE = auto()
    PURPLE = auto()
    BLACK = auto()
    WHITE = auto()


class TeamModel(Model):
    __tablename__ = "team"

    id: Mapped[PrimaryKey]
    session_id: Mapped[SessionReference] = mapped_column(index=True)
    order: Mapped[int]
    name: Mapped[BibColor]
    coach_id: Mapped[MemberReference | None]


class TeamPlayerModel(Model):
    """An assignment. The primary key allows a player one team per session."""

    __tablename__ = "team_player"

    session_id: Mapped[SessionReference] = mapped_column(primary_key=True)
    player_id: Mapped[PlayerReference] = mapped_column(primary_key=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("team.id", ondelete="CASCADE"), index=True)
    updated_by_member_id: Mapped[MemberReference]
    updated_at: Mapped[datetime]
