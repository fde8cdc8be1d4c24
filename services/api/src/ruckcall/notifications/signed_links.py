"""Links in session emails. Each audience grants one action, so no link works as a bearer token."""

from typing import Literal, NamedTuple
from urllib.parse import urlencode
from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.bearer_tokens import JWT_ALGORITHM
from ruckcall.errors import NotFoundError
from ruckcall.members.models import MemberModel, MemberStatus
from ruckcall.settings import Settings

# An audience is also the path of its page.
Audience = Literal["answer", "unsubscribe"]


class SignedLink(NamedTuple):
    member: MemberModel
    session_id: UUID


def build_signed_url(
    *, settings: Settings, audience: Audience, member: MemberModel, session_id: UUID
) -> str:
    payload = {"aud": audience, "sub": member.id.hex, "ses": session_id.hex}
    token = jwt.encode(payload, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)
    query = urlencode({"language": member.language, "token": token})
    return settings.build_public_url(f"/{audience}?{query}")


async def resolve_signed_link(
    *, db: AsyncSession, settings: Settings, audience: Audience, token: str
) -> SignedLink:
    """Raise NotFoundError when `token` is invalid or its membership has ended."""
    try:
        payload = jwt.decode(
            token, settings.jwt_secret.get_secret_value(), [JWT_ALGORITHM], audience=audience
        )
    except jwt.InvalidTokenError as error:
        raise NotFoundError("link with audience", audience) from error
    member = await db.get(MemberModel, UUID(payload["sub"]))
    if member is None or member.status == MemberStatus.DEACTIVATED:
        raise NotFoundError("link with audience", audience)
    return SignedLink(member, UUID(payload["ses"]))
