import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.models import MagicTokenModel
from ruckcall.clock import get_current_time
from ruckcall.divisions.revisions import WriteContext, begin_write
from ruckcall.errors import ErrorCode, UnauthorizedError
from ruckcall.members.models import MemberModel

INVITATION_LIFETIME = timedelta(days=7)
SIGN_IN_LINK_LIFETIME = timedelta(minutes=30)
TOKEN_BYTE_COUNT = 32


def hash_magic_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_magic_token(*, db: AsyncSession, member_id: UUID, lifetime: timedelta) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    db.add(
        MagicTokenModel(
            token_hash=hash_magic_token(token),
            member_id=member_id,
            expires_at=get_current_time() + lifetime,
        )
    )
    return token


async def consume_magic_token(*, db: AsyncSession, token: str) -> tuple[WriteContext, MemberModel]:
    """Delete every token of the member that `token` belongs to, and lock their division."""
    error = UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "token is unknown, used or expired")
    member_query = (
        select(MemberModel)
        .join(MagicTokenModel)
        .where(
            MagicTokenModel.token_hash == hash_magic_token(token),
            MagicTokenModel.expires_at > get_current_time(),
        )
    )
    division_id = await db.scalar(member_query.with_only_columns(MemberModel.division_id))
    if division_id is None:
        raise error
    context = await begin_write(db=db, division_id=division_id)
    # A concurrent request can have used or revoked the token before the lock was granted.
    member = await db.scalar(member_query)
    if member is None:
        raise error
    await db.execute(delete(MagicTokenModel).where(MagicTokenModel.member_id == member.id))
    return context, member
