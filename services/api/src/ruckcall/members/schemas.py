from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from ruckcall.members.models import MemberStatus
from ruckcall.members.roles import Role
from ruckcall.schemas import SCHEMA_CONFIG, EmailAddress, Restricted, Schema

MAX_MEMBER_COUNT = 6000

LinkedPlayerIds = Annotated[list[UUID], Field(max_length=20)]


class Member(Schema):
    id: UUID
    display_name: str
    role: Role
    status: MemberStatus
    email: Restricted[str] = None
    phone: Restricted[str] = None


class FamilyLink(Schema):
    member_id: UUID
    player_id: UUID


class MemberState(StrEnum):
    """MemberStatus, with `invited` split by the state of the invitation."""

    UNSENT = auto()
    INVITED = auto()
    UNDELIVERED = auto()
    EXPIRED = auto()
    ACTIVE = auto()
    DEACTIVATED = auto()


class MemberDetail(Schema):
    id: UUID
    display_name: str
    email: str | None
    phone: str
    role: Role
    state: MemberState
    invited_at: datetime | None
    player_ids: list[UUID]


class InvitationRequest(Schema):
    emails: list[EmailAddress] = Field(min_length=1, max_length=200)
    role: Role
    player_ids: LinkedPlayerIds = Field(default_factory=list)


class InvitationResult(Schema):
    invited_emails: list[str]
    already_active_emails: list[str]


class SendInvitationsRequest(Schema):
    member_ids: list[UUID] = Field(min_length=1, max_length=MAX_MEMBER_COUNT)


@with_config(SCHEMA_CONFIG)
class MemberChanges(TypedDict, total=False):
    role: Role
    player_ids: LinkedPlayerIds
