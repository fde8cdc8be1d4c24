"""The signed-in user's own account, which spans all of their memberships."""

from collections.abc import AsyncIterator

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.account.schemas import Account, AccountChanges, Membership, PasswordChange
from ruckcall.auth.bearer_tokens import BearerClaims
from ruckcall.auth.models import AuthSessionModel, MagicTokenModel, UserModel
from ruckcall.auth.passwords import hash_password, verify_password
from ruckcall.clock import get_current_time
from ruckcall.divisions.models import DivisionModel
from ruckcall.divisions.revisions import WriteContext, begin_write, stamp_aggregates
from ruckcall.errors import ErrorCode, InvalidInputError
from ruckcall.members.models import MemberModel, MemberStatus
from ruckcall.members.service import end_membership


async def get_user(*, db: AsyncSession, claims: BearerClaims) -> UserModel:
    users = await db.scalars(
        select(UserModel).join(MemberModel).where(MemberModel.id == claims.member_id)
    )
    return users.one()


async def lock_memberships(
    *, db: AsyncSession, user: UserModel
) -> AsyncIterator[tuple[WriteContext, MemberModel]]:
    """Begin a write per membership of any status, in division order to prevent deadlocks."""
    rows = await db.execute(
        select(MemberModel.id, MemberModel.division_id)
        .where(MemberModel.email == user.email)
        .order_by(MemberModel.division_id)
    )
    for member_id, division_id in rows.all():
        context = await begin_write(db=db, division_id=division_id)
        yield context, await context.get_entity(MemberModel, member_id)


async def is_current_password_required(
    *, db: AsyncSession, user: UserModel, claims: BearerClaims
) -> bool:
    auth_session = await db.get_one(AuthSessionModel, claims.auth_session_id)
    reset_expires_at = auth_session.password_reset_expires_at
    can_reset = reset_expires_at is not None and reset_expires_at > get_current_time()
    return user.password_hash is not None and not can_reset


async def get_account(*, db: AsyncSession, claims: BearerClaims) -> Account:
    user = await get_user(db=db, claims=claims)
    member = await db.get_one(MemberModel, claims.member_id)
    memberships = await db.execute(
        select(MemberModel.id, DivisionModel.name, MemberModel.role)
        .join(DivisionModel)
        .where(MemberModel.user_id == user.id, MemberModel.status == MemberStatus.ACTIVE)
        .order_by(DivisionModel.name)
    )
    return Account(
        email=user.email,
        display_name=member.display_name,
        phone=member.phone,
        language=member.language,
        session_emails_enabled=member.session_emails_enabled,
        has_password=user.password_hash is not None,
        requires_current_password=await is_current_password_required(
            db=db, user=user, claims=claims
        ),
        memberships=[
            Membership(member_id=member_id, division_name=division_name, role=role)
            for member_id, division_name, role in memberships
        ],
    )


async def update_account(
    *, db: AsyncSession, claims: BearerClaims, changes: AccountChanges
) -> None:
    """Update every active membership. `session_emails_enabled` applies to the current one only."""
    shared_changes = changes.copy()
    shared_changes.pop("session_emails_enabled", None)
    user = await get_user(db=db, claims=claims)
    async for context, member in lock_memberships(db=db, user=user):
        if member.status != MemberStatus.ACTIVE:
            continue
        member.apply_changes(changes if member.id == claims.member_id else shared_changes)
        if "display_name" in changes or "phone" in changes:
            await stamp_aggregates(context=context, roster=True)


async def change_password(
    *, db: AsyncSession, claims: BearerClaims, change: PasswordChange
) -> None:
    """Set the password, and end the user's other sign-ins and unused sign-in links."""
    user = await get_user(db=db, claims=claims)
    is_required = await is_current_password_required(db=db, user=user, claims=claims)
    if is_required and not await verify_password(change.current_password, user.password_hash):
        raise InvalidInputError(ErrorCode.WRONG_PASSWORD, "currentPassword is incorrect")
    user.password_hash = await hash_password(change.new_password)

    member_ids = select(MemberModel.id).where(
        MemberModel.user_id == user.id, MemberModel.status == MemberStatus.ACTIVE
    )
    await db.execute(delete(MagicTokenModel).where(MagicTokenModel.member_id.in_(member_ids)))
    await db.execute(
        delete(AuthSessionModel).where(
            AuthSessionModel.member_id.in_(member_ids),
            AuthSessionModel.id != claims.auth_session_id,
        )
    )
    auth_session = await db.get_one(AuthSessionModel, claims.auth_session_id)
    auth_session.password_reset_expires_at = None


async def deactivate_account(
    *, db: AsyncSession, claims: BearerClaims, erase_personal_data: bool
) -> None:
    user = await get_user(db=db, claims=claims)
    # A login locks the user before the member, so the reverse order would deadlock.
    await db.execute(select(UserModel.id).filter_by(id=user.id).with_for_update(key_share=True))
    async for context, member in lock_memberships(db=db, user=user):
        await end_membership(context=context, member_id=member.id)
        if erase_personal_data:
            member.apply_changes({"email": None, "display_name": "", "phone": ""})
    await db.delete(user)
