from uuid import UUID

from fastapi import APIRouter

from ruckcall.auth.dependencies import ADMIN_ONLY, CurrentCaller, DivisionWrite
from ruckcall.members import invitations, service
from ruckcall.members.schemas import (
    InvitationRequest,
    InvitationResult,
    MemberChanges,
    MemberDetail,
    SendInvitationsRequest,
)
from ruckcall.resources import DatabaseSession

router = APIRouter(tags=["members"], dependencies=[ADMIN_ONLY])


@router.get("/members")
async def list_members(db: DatabaseSession, caller: CurrentCaller) -> list[MemberDetail]:
    return await service.list_members(db=db, division_id=caller.division_id)


@router.post("/members")
async def invite_members(invitation: InvitationRequest, context: DivisionWrite) -> InvitationResult:
    return await invitations.invite_members(context=context, invitation=invitation)


@router.post("/members/send-invitations", status_code=204)
async def send_invitations(body: SendInvitationsRequest, context: DivisionWrite) -> None:
    await invitations.send_invitations(context=context, member_ids=body.member_ids)


@router.patch("/members/{member_id}", status_code=204)
async def update_member(member_id: UUID, changes: MemberChanges, context: DivisionWrite) -> None:
    await service.update_member(context=context, member_id=member_id, changes=changes)


@router.post("/members/{member_id}/revoke", status_code=204)
async def revoke_member(member_id: UUID, context: DivisionWrite) -> None:
    await service.end_membership(context=context, member_id=member_id)
