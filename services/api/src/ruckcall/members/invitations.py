from collections.abc import Collection, Mapping
from uuid import UUID, uuid4

from sqlalchemy import select

from ruckcall.auth.service import revoke_member_credentials
from ruckcall.divisions.revisions import WriteContext, stamp_aggregates
from ruckcall.emails.models import EmailKind
from ruckcall.emails.queue import enqueue_emails
from ruckcall.errors import ConflictError, ErrorCode, NotFoundError
from ruckcall.members.family_links import add_family_links
from ruckcall.members.models import MemberModel, MemberStatus
from ruckcall.members.roles import Role
from ruckcall.members.schemas import MAX_MEMBER_COUNT, InvitationRequest, InvitationResult
from ruckcall.players.models import PlayerModel
from ruckcall.queries import build_bulk_insert, require_in_division, require_row_limit


async def get_or_create_members(
    *, context: WriteContext, phone_by_email: Mapping[str, str], role: Role
) -> dict[str, MemberModel]:
    """Return a member per address. Only new members get the phone and `role`. Sends no email."""
    division = await context.get_division()
    memberships = (
        await context.db.scalars(
            select(MemberModel).where(MemberModel.email.in_(list(phone_by_email)))
        )
    ).all()
    members = {member.email: member for member in memberships if member.division_id == division.id}
    chosen_languages = {member.email: member.language for member in memberships if member.user_id}
    new_rows = [
        {
            "id": uuid4(),
            "division_id": division.id,
            "email": email,
            "phone": phone,
            "role": role,
            "language": chosen_languages.get(email, division.language),
        }
        for email, phone in phone_by_email.items()
        if email not in members
    ]
    if new_rows:
        statement = build_bulk_insert(MemberModel, new_rows).returning(MemberModel)
        members |= {member.email: member for member in await context.db.scalars(statement)}
    await require_row_limit(
        context.db,
        MemberModel,
        MemberModel.division_id == division.id,
        max_row_count=MAX_MEMBER_COUNT,
    )
    return {email: members[email] for email in phone_by_email}


async def invite_members(
    *, context: WriteContext, invitation: InvitationRequest
) -> InvitationResult:
    """Invite each address and link it to the players.

    An active member keeps their role, as does invited staff who are invited again as family.
    """
    await require_in_division(context.db, PlayerModel, invitation.player_ids, context.division_id)
    members = await get_or_create_members(
        context=context, phone_by_email=dict.fromkeys(invitation.emails, ""), role=invitation.role
    )
    invitees = {
        email: member for email, member in members.items() if member.status != MemberStatus.ACTIVE
    }
    for invitee in invitees.values():
        if invitation.role != Role.FAMILY or invitee.status == MemberStatus.DEACTIVATED:
            invitee.role = invitation.role
    await add_family_links(
        db=context.db,
        links=[
            (member.id, player_id)
            for member in members.values()
            for player_id in invitation.player_ids
        ],
    )
    await send_invitations(context=context, member_ids=[member.id for member in invitees.values()])
    return InvitationResult(
        invited_emails=list(invitees),
        already_active_emails=[email for email in members if email not in invitees],
    )


async def send_invitations(*, context: WriteContext, member_ids: Collection[UUID]) -> None:
    """Queue an invitation per member, and invalidate the links sent to them before."""
    await require_in_division(context.db, MemberModel, member_ids, context.division_id)
    members = await context.db.scalars(select(MemberModel).where(MemberModel.id.in_(member_ids)))
    for member in members:
        if member.status == MemberStatus.ACTIVE:
            raise ConflictError(ErrorCode.MEMBER_ALREADY_ACTIVE, f"member {member.id} is active")
        if member.email is None:
            raise NotFoundError("email address of member", member.id)
        member.status = MemberStatus.INVITED
        member.invited_at = context.now
    await revoke_member_credentials(db=context.db, member_ids=member_ids)
    await enqueue_emails(db=context.db, kind=EmailKind.INVITATION, member_ids=member_ids)
    await stamp_aggregates(context=context, roster=True)
