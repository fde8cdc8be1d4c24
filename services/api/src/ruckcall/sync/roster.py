"""Reads the roster aggregate, filtered by the caller's role."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.caller import Caller
from ruckcall.divisions.models import DivisionModel
from ruckcall.divisions.schemas import Division
from ruckcall.medical_contacts.models import MedicalContactModel
from ruckcall.medical_contacts.schemas import MedicalContact
from ruckcall.members.family_links import select_linked_player_ids
from ruckcall.members.models import FamilyLinkModel, MemberModel
from ruckcall.members.roles import STAFF_ROLES
from ruckcall.members.schemas import FamilyLink, Member
from ruckcall.players.models import HealthRecordModel, PlayerModel
from ruckcall.players.schemas import HealthRecord, Player
from ruckcall.queries import select_json_array, select_schema_columns
from ruckcall.sync.schemas import Roster

DIVISION_ID = bindparam("division_id", type_=DivisionModel.id.type)
MEMBER_ID = bindparam("member_id", type_=MemberModel.id.type)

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
DIVISION = (
    select_schema_columns(DivisionModel, Division)
    .add_columns(select_json_array(MEDICAL_CONTACTS).label("medical_contacts"))
    .where(DivisionModel.id == DIVISION_ID)
)

STAFF_QUERY = DIVISION.add_columns(
    select_json_array(MEMBERS).label("members"),
    select_json_array(PLAYERS).label("players"),
    select_json_array(FAMILY_LINKS).label("family_links"),
    select_json_array(HEALTH_RECORDS).label("health_records"),
)

# A family reads its children, the staff and those children's relatives, and no health record.
CHILD_IDS = select_linked_player_ids(MEMBER_ID)
RELATIVE_IDS = select(FamilyLinkModel.member_id).where(FamilyLinkModel.player_id.in_(CHILD_IDS))
FAMILY_MEMBERS = MEMBERS.where(
    MemberModel.role.in_(STAFF_ROLES)
    | MemberModel.id.in_(RELATIVE_IDS)
    | (MemberModel.id == MEMBER_ID)
)
CHILDREN = PLAYERS.where(PlayerModel.id.in_(CHILD_IDS))
OWN_LINKS = FAMILY_LINKS.where(FamilyLinkModel.member_id == MEMBER_ID)
FAMILY_QUERY = DIVISION.add_columns(
    select_json_array(FAMILY_MEMBERS).label("members"),
    select_json_array(CHILDREN).label("players"),
    select_json_array(OWN_LINKS).label("family_links"),
)


async def read_roster(*, db: AsyncSession, caller: Caller) -> Roster:
    parameters = {"division_id": caller.division_id, "member_id": caller.member_id}
    query = STAFF_QUERY if caller.is_staff else FAMILY_QUERY
    row = (await db.execute(query, parameters)).mappings().one()
    roster = Roster.model_validate({"health_records": [], **row, "division": row})
    if not caller.is_staff:
        remove_staff_fields(roster=roster, caller=caller)
    return roster


def remove_staff_fields(*, roster: Roster, caller: Caller) -> None:
    for player in roster.players:
        player.level = None
    for member in roster.members:
        if member.id != caller.member_id:
            member.email = member.phone = None
