from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.bearer_tokens import BearerClaims, encode_bearer_token
from ruckcall.auth.magic_tokens import SIGN_IN_LINK_LIFETIME, consume_magic_token
from ruckcall.auth.models import AuthSessionModel, MagicTokenModel, UserModel
from ruckcall.auth.passwords import verify_password
from ruckcall.auth.schemas import LoginRequest, SignInLinkRequest, SignInResponse
from ruckcall.clock import get_current_time
from ruckcall.divisions.revisions import WriteContext, stamp_aggregates
from ruckcall.emails.models import MAGIC_LINK_KINDS, EmailKind, QueuedEmailModel
from ruckcall.emails.queue import enqueue_emails
from ruckcall.errors import ErrorCode, NotFoundError, UnauthorizedError
from ruckcall.members.models import MemberModel, MemberStatus
from ruckcall.settings import Settings


def start_auth_session(
    *,
    db: AsyncSession,
    settings: Settings,
    member: MemberModel,
    needs_welcome: bool = False,
    password_reset_expires_at: datetime | None = None,
) -> SignInResponse:
    auth_session = AuthSessionModel(
        id=uuid4(), member_id=member.id, password_reset_expires_at=password_reset_expires_at
    )
    db.add(auth_session)
    member.last_signed_in_at = get_current_time()
    token = encode_bearer_token(
        settings=settings, member_id=member.id, auth_session_id=auth_session.id
    )
    return SignInResponse(token=token, member_id=member.id, needs_welcome=needs_welcome)


async def end_auth_session(*, db: AsyncSession, auth_session_id: UUID) -> None:
    await db.execute(delete(AuthSessionModel).where(AuthSessionModel.id == auth_session_id))


async def find_active_membership(
    *, db: AsyncSession, email: str, preferred_member_id: UUID | None
) -> MemberModel | None:
    """Return the preferred membership of `email`, or else the one that was used last."""
    return await db.scalar(
        select(MemberModel)
        .where(MemberModel.email == email.lower(), MemberModel.status == MemberStatus.ACTIVE)
        .order_by(
            (MemberModel.id == preferred_member_id).desc(),
            MemberModel.last_signed_in_at.desc().nulls_last(),
        )
        .limit(1)
    )


async def sign_in_with_password(
    *, db: AsyncSession, settings: Settings, login: LoginRequest
) -> SignInResponse:
    member = await find_active_membership(
        db=db, email=login.email, preferred_member_id=login.member_id
    )
    # The lock makes a concurrent password change wait, and then end this auth session too.
    password_hash = await db.scalar(
        select(UserModel.password_hash)
        .where(UserModel.email == login.email.lower())
        .with_for_update(read=True)
    )
    if not await verify_password(login.password, password_hash) or member is None:
        raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return start_auth_session(db=db, settings=settings, member=member)


async def sign_in_with_magic_token(
    *, db: AsyncSession, settings: Settings, token: str
) -> SignInResponse:
    context, member = await consume_magic_token(db=db, token=token)
    await db.execute(insert(UserModel).values(email=member.email).on_conflict_do_nothing())
    user = (await db.scalars(select(UserModel).where(UserModel.email == member.email))).one()
    if member.status == MemberStatus.INVITED:
        await activate_member(context=context, member=member, user=user)
        return start_auth_session(db=db, settings=settings, member=member, needs_welcome=True)
    return start_auth_session(
        db=db,
        settings=settings,
        member=member,
        needs_welcome=user.password_hash is None,
        password_reset_expires_at=context.now + SIGN_IN_LINK_LIFETIME,
    )


async def activate_member(*, context: WriteContext, member: MemberModel, user: UserModel) -> None:
    """Activate `member` with the name and phone that the user's other memberships share."""
    other_member = await find_active_membership(
        db=context.db, email=user.email, preferred_member_id=None
    )
    if other_member is not None:
        member.display_name = other_member.display_name or member.display_name
        member.phone = other_member.phone or member.phone
    member.user_id = user.id
    member.status = MemberStatus.ACTIVE
    await stamp_aggregates(context=context, roster=True)


async def request_sign_in_link(*, db: AsyncSession, link_request: SignInLinkRequest) -> None:
    member = await find_active_membership(
        db=db, email=link_request.email, preferred_member_id=link_request.member_id
    )
    if member is not None:
        await enqueue_emails(db=db, kind=EmailKind.SIGN_IN_LINK, member_ids=[member.id])


async def switch_division(
    *, db: AsyncSession, settings: Settings, claims: BearerClaims, member_id: UUID
) -> SignInResponse:
    """Start an auth session for another membership of the caller's user.

    The current auth session stays valid, so that a lost response does not sign the user out.
    """
    current_member = await db.get_one(MemberModel, claims.member_id)
    member = await db.scalar(
        select(MemberModel).where(
            MemberModel.id == member_id,
            MemberModel.user_id == current_member.user_id,
            MemberModel.status == MemberStatus.ACTIVE,
        )
    )
    if member is None:
        raise NotFoundError("member", member_id)
    return start_auth_session(db=db, settings=settings, member=member)


async def revoke_member_credentials(*, db: AsyncSession, member_ids: Collection[UUID]) -> None:
    """Delete the members' auth sessions and their links, sent or still queued."""
    await db.execute(
        delete(QueuedEmailModel).where(
            QueuedEmailModel.member_id.in_(member_ids), QueuedEmailModel.kind.in_(MAGIC_LINK_KINDS)
        )
    )
    await db.execute(delete(MagicTokenModel).where(MagicTokenModel.member_id.in_(member_ids)))
    await db.execute(delete(AuthSessionModel).where(AuthSessionModel.member_id.in_(member_ids)))
