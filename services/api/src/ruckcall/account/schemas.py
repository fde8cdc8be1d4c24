from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints, with_config
from typing_extensions import TypedDict

from ruckcall.auth.passwords import MAX_PASSWORD_BYTES
from ruckcall.auth.schemas import EnteredPassword
from ruckcall.localization.language import Language
from ruckcall.members.roles import Role
from ruckcall.schemas import SCHEMA_CONFIG, Name, PhoneNumber, Schema


class Membership(Schema):
    member_id: UUID
    division_name: str
    role: Role


class Account(Schema):
    email: str
    display_name: str
    phone: str
    language: Language
    session_emails_enabled: bool
    has_password: bool
    requires_current_password: bool
    memberships: list[Membership]


@with_config(SCHEMA_CONFIG)
class AccountChanges(TypedDict, total=False):
    display_name: Name
    phone: PhoneNumber
    language: Language
    session_emails_enabled: bool


def require_hashable_length(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


class PasswordChange(Schema):
    current_password: EnteredPassword = ""
    new_password: Annotated[
        str,
        StringConstraints(min_length=8, max_length=MAX_PASSWORD_BYTES),
        AfterValidator(require_hashable_length),
    ]


class DeactivationRequest(Schema):
    erase_personal_data: bool = False
