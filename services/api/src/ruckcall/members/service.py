from uuid import UUID

from sqlalchemy import case, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.models import MagicTokenModel
from ruckcall.auth.service import revoke_member_credentials
from ruckcall.clock import get_current_time
from ruckcall.divisions.revisions import WriteContext, stamp_aggregates
from ruckcall.emails.models import EmailKind, QueuedEmailModel
from ruckcall.errors import ConflictError, ErrorCode
from ruckcall.members.family_links import add_family_links
from ruckcall.members.models import FamilyLinkModel, MemberModel, MemberStatus
from ruckcall.members.roles import Role
from ruckcall.members.schemas import MemberChanges, MemberDetail, MemberState
from ruckcall.players.models import PlayerModel
from ruckcall.queries import require_in_division, select_schema_columns
from ruckcall.teams.models import TeamModel
from ruckcall.training_sessions.models import OPEN_STATUSES, TrainingSessionModel


async def list_members(*, db: AsyncSession, division_id: UUID) -> list[MemberDetail]:
    has_queued_invitation = exists().where(
        QueuedEmailModel.member_id == MemberModel.id, QueuedEmailModel.kind == EmailKind.INVITATION
    )
    has_valid_token = exists().where(
        MagicTokenModel.member_id == MemberModel.id, MagicTokenModel.expires_at > get_current_time()
    )
    state = case(
        (MemberModel.status == MemberStatus.ACTIVE, MemberState.ACTIVE.value),
        (MemberModel.status == MemberStatus.DEACTIVATED, MemberState.DEACTIVATED.value),
        (MemberModel.invited_at.is_(None), MemberState.UNSENT.value),
        (has_queued_invitation.where(QueuedEmailModel.has_failed), MemberState.UNDELIVERED.value),
        (has_queued_invitation | has_valid_token, MemberState.INVITED.value),
        else_=MemberState.EXPIRED.value,
    )
    player_ids = select(FamilyLinkModel.player_id).where(
        FamilyLinkModel.member_id == MemberModel.id
    )
    rows = await db.execute(
        select_schema_columns(MemberModel, MemberDetail)
        .add_columns(
            state.label("state"), func.array(player_ids.scalar_subquery()).label("player_ids")
        )
        .where(MemberModel.division_id == division_id)
        .order_by(MemberModel.email)
    )
    return [MemberDetail.model_validate(row) for row in rows]


async def update_member(*, context: WriteContext, member_id: UUID, changes: MemberChanges) -> None:
    member = await context.get_entity(MemberModel, member_id)
    if "role" in changes and changes["role"] != member.role:
        await require_other_admin(context=context, member=member, allow_last_member=False)
        member.role = changes["role"]
        if member.role == Role.FAMILY:
            await clear_staff_assignments(context=context, member_id=member.id)
    if "player_ids" in changes:
        player_ids = changes["player_ids"]
        await require_in_division(context.db, PlayerModel, player_ids, context.division_id)
        await context.db.execute(
            delete(FamilyLinkModel).where(FamilyLinkModel.member_id == member.id)
        )
        await add_family_links(
            db=context.db, links=[(member.id, player_id) for player_id in player_ids]
        )
    await stamp_aggregates(context=context, roster=True)


async def end_membership(*, context: WriteContext, member_id: UUID) -> None:
    member = await context.get_entity(MemberModel, member_id)
    await require_other_admin(context=context, member=member, allow_last_member=True)
    member.status = MemberStatus.DEACTIVATED
    await revoke_member_credentials(db=context.db, member_ids=[member.id])
    await clear_staff_assignments(context=context, member_id=member.id)
    await stamp_aggregates(context=context, roster=True)


async def list_other_active_roles(*, context: WriteContext, member: MemberModel) -> set[Role]:
    roles = await context.db.scalars(
        select(MemberModel.role)
        .distinct()
        .where(
            MemberModel.division_id == context.division_id,
            MemberModel.status == MemberStatus.ACTIVE,
            MemberModel.id != member.id,
        )
    )
    return set(roles)


async def require_other_admin(
    *, context: WriteContext, member: MemberModel, allow_last_member: bool
) -> None:
    """Raise when `member` is the division's only active admin.

    `allow_last_member` exempts an admin who is also its only active member.
    """
    if member.role != Role.ADMIN or member.status != MemberStatus.ACTIVE:
        return
    other_roles = await list_other_active_roles(context=context, member=member)
    if allow_last_member and not other_roles:
        return
    if Role.ADMIN not in other_roles:
        raise ConflictError(ErrorCode.LAST_ADMIN, f"member {member.id} is the only active admin")


async def clear_staff_assignments(*, context: WriteContext, member_id: UUID) -> None:
    """Remove the member as coach, referee and timekeeper of planned and live sessions."""
    open_session_ids = select(TrainingSessionModel.id).where(
        TrainingSessionModel.division_id == context.division_id,
        TrainingSessionModel.status.in_(OPEN_STATUSES),
    )
    await context.db.execute(
        update(TeamModel)
        .where(TeamModel.session_id.in_(open_session_ids), TeamModel.coach_id == member_id)
        .values(coach_id=None)
    )
    for duty_column in (TrainingSessionModel.referee_id, TrainingSessionModel.timekeeper_id):
        await context.db.execute(
            update(TrainingSessionModel)
            .where(TrainingSessionModel.id.in_(open_session_ids), duty_column == member_id)
            .values({duty_column: None})
        )
