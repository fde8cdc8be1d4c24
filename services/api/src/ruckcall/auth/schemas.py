from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from ruckcall.schemas import EmailAddress, Schema, Token, constrain_line

EnteredPassword = Annotated[str, StringConstraints(max_length=1000)]


class LoginRequest(Schema):
    # A malformed address is refused like an unknown one, so this is not an EmailAddress.
    email: Annotated[str, constrain_line(max_length=254)]
    password: EnteredPassword
    member_id: UUID | None = Field(
        default=None, description="The membership to resume. Defaults to the one used last."
    )


class MagicRequest(Schema):
    token: Token


class SignInLinkRequest(Schema):
    email: EmailAddress
    member_id: UUID | None = None


class SwitchDivisionRequest(Schema):
    member_id: UUID


class SignInResponse(Schema):
    token: str
    member_id: UUID
    needs_welcome: bool = Field(description="Whether to ask for a name, phone and password.")
