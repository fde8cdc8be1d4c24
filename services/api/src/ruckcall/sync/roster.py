"""Reads the roster aggregate, filtered by the caller's role."""

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.caller import Caller
from ruckcall.divisions.models import DivisionModel
from ruckcall.divisions.schemas import Division
from ruckcall.medical_contacts.models import MedicalContactModel
from ruckcall.medical_contacts.schemas import MedicalContact
from ruckcall.members.models import FamilyLinkModel, MemberModel
from ruckcall.members.roles import STAFF_ROLES
from ruckcall.members.schemas import FamilyLink, Member
from ruckcall.players.models import HealthRecordModel, PlayerModel
from ruckcall.players.schemas import HealthRecord, Player
from ruckcall.queries import select_json_array, select_schema_columns
from ruckcall.sync.schemas import Roster

DIVISION_ID = bindparam("division_id", type_=DivisionModel.id.type)

MEMBERS = (
    select_schema_columns(MemberModel, Member)
    .where(MemberModel.division_id == DIVISION_ID)
    .order_by(MemberModel.id)
)
PLAYERS = (
    select_schema_columns(PlayerModel, Player)
    .where(PlayerModel.division_id == DIVISION_ID)
    .order_by(PlayerModel.id)
)
FAMILY_LINKS = (
    select_schema_columns(FamilyLinkModel, FamilyLink)
    .join(PlayerModel)
    .where(PlayerModel.division_id == DIVISION_ID)
    .order_by(FamilyLinkModel.player_id, FamilyLinkModel.member_id)
)
HEALTH_RECORDS = (
    select_schema_columns(HealthRecordModel, HealthRecord)
    .join(PlayerModel)
    .where(PlayerModel.division_id == DIVISION_ID)
    .order_by(HealthRecordModel.player_id)
)
MEDICAL_CONTACTS = (
    select_schema_columns(MedicalContactModel, MedicalContact)
    .where(MedicalContactModel.division_id == DIVISION_ID)
    .order_by(MedicalContactModel.id)
)
ROSTER_QUERY = (
    select_schema_columns(DivisionModel, Division)
    .add_columns(
        select_json_array(MEMBERS).label("members"),
        select_json_array(PLAYERS).label("players"),
        select_json_array(FAMILY_LINKS).label("family_links"),
        select_json_array(HEALTH_RECORDS).label("health_records"),
        select_json_array(MEDICAL_CONTACTS).label("medical_contacts"),
    )
    .where(DivisionModel.id == DIVISION_ID)
)


async def read_roster(*, db: AsyncSession, caller: Caller) -> Roster:
    row = (await db.execute(ROSTER_QUERY, {"division_id": caller.division_id})).mappings().one()
    roster = Roster.model_validate({**row, "division": row})
    if not caller.is_staff:
        restrict_to_family(roster=roster, caller=caller)
    return roster


def restrict_to_family(*, roster: Roster, caller: Caller) -> None:
    """Keep the caller's children, and the names of the staff and of those children's relatives."""
    own_links = [link for link in roster.family_links if link.member_id == caller.member_id]
    child_ids = {link.player_id for link in own_links}
    relative_ids = {link.member_id for link in roster.family_links if link.player_id in child_ids}

    roster.family_links = own_links
    roster.health_records = []
    roster.players = [
        player.model_copy(update={"level": None})
        for player in roster.players
        if player.id in child_ids
    ]
    roster.members = [
        member
        if member.id == caller.member_id
        else member.model_copy(update={"email": None, "phone": None})
        for member in roster.members
        if member.role in STAFF_ROLES or member.id in relative_ids or member.id == caller.member_id
    ]
