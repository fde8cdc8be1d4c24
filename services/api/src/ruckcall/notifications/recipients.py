from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select

from ruckcall.members.models import FamilyLinkModel, MemberModel, MemberStatus
from ruckcall.players.models import PlayerModel
from ruckcall.responses.models import ResponseModel


def select_recipient_ids(division_id: UUID) -> Select[UUID]:
    """Select the members who are linked to an active player and accept session emails.

    Invited members are included, since a parent can answer by email without the app.
    """
    was_invited = (MemberModel.status == MemberStatus.INVITED) & MemberModel.invited_at.is_not(None)
    return (
        select(MemberModel.id)
        .distinct()
        .join(FamilyLinkModel, FamilyLinkModel.member_id == MemberModel.id)
        .join(PlayerModel, PlayerModel.id == FamilyLinkModel.player_id)
        .where(
            MemberModel.division_id == division_id,
            (MemberModel.status == MemberStatus.ACTIVE) | was_invited,
            MemberModel.session_emails_enabled,
            PlayerModel.active,
        )
    )


def build_unanswered_condition(session_id: UUID) -> ColumnElement[bool]:
    """Return the condition that a row of PlayerModel has no response for the session."""
    return ~exists().where(
        ResponseModel.session_id == session_id, ResponseModel.player_id == PlayerModel.id
    )
