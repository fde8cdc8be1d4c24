from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.localization.language import Language
from ruckcall.members.roles import Role
from ruckcall.models import DivisionScopedModel, MemberReference, Model, PlayerReference


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    DEACTIVATED = auto()


class MemberModel(DivisionScopedModel):
    __tablename__ = "member"
    __table_args__ = (UniqueConstraint("email", "division_id"),)

    # Null until the invitation is accepted, and after the account is deactivated.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_account.id", ondelete="SET NULL"), index=True
    )
    # Null after the user erased their details.
    email: Mapped[str | None]
    display_name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    language: Mapped[Language]
    session_emails_enabled: Mapped[bool] = mapped_column(default=True)
    role: Mapped[Role]
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.INVITED)
    # Null for an imported member whose invitation has not been sent.
    invited_at: Mapped[datetime | None]
    last_signed_in_at: Mapped[datetime | None]


class FamilyLinkModel(Model):
    __tablename__ = "family_link"

    member_id: Mapped[MemberReference] = mapped_column(primary_key=True)
    player_id: Mapped[PlayerReference] = mapped_column(primary_key=True)
