from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.seed import names
from dev.api.seed.members import MemberFactory
from dev.api.seed.rows import insert_rows
from ruckcall.clock import get_current_time
from ruckcall.medical_contacts.models import MedicalContactModel
from ruckcall.members.models import FamilyLinkModel, MemberModel
from ruckcall.members.roles import STAFF_ROLES, Role
from ruckcall.models import Model
from ruckcall.players.models import BloodType, HealthRecordModel, PlayerModel

MEDICAL_CONTACTS = [
    ("Dr Helen Park", "Club doctor", "07700 900118"),
    ("Marcus Obi", "Physio", "07700 900264"),
]


@dataclass(frozen=True, kw_only=True)
class SeededRoster:
    division_id: UUID
    staff: list[MemberModel]
    players: list[PlayerModel]
    parent_id_by_player_id: dict[UUID, UUID]


def build_parents(*, factory: MemberFactory, player_index: int) -> list[MemberModel]:
    """Return the member who shares the player's surname, or else one or two new parents."""
    surname = names.get_player_name(player_index).split()[-1]
    if surname in factory.member_by_surname:
        return [factory.member_by_surname[surname]]
    parent_count = 2 if player_index % 3 == 0 else 1
    first_names = Random(player_index).sample(names.PARENT_FIRST_NAMES, parent_count)
    return [factory.add_member(f"{name} {surname}", Role.FAMILY) for name in first_names]


def build_health_record(*, player_id: UUID, name: str, admin_id: UUID) -> HealthRecordModel:
    random = Random(name)
    allergies, medications = names.HEALTH_NOTES_BY_NAME.get(name, ("", ""))
    return HealthRecordModel(
        player_id=player_id,
        coverage=random.choice(["NHS", "Club plan"]),
        coverage_number=f"40-{random.randrange(10_000):04}",
        blood_type=random.choice(list(BloodType)),
        allergies=allergies,
        medications=medications,
        updated_by=admin_id,
        updated_at=get_current_time() - timedelta(days=random.randint(3, 90)),
    )


async def seed_roster(
    *, db: AsyncSession, factory: MemberFactory, player_count: int
) -> SeededRoster:
    random = Random(player_count)
    now = get_current_time()
    division_id = factory.division.id
    admin_id = factory.member_by_role[Role.ADMIN].id
    roster = SeededRoster(
        division_id=division_id,
        staff=[member for member in factory.members if member.role in STAFF_ROLES],
        players=[],
        parent_id_by_player_id={},
    )
    rows: list[Model] = [
        MedicalContactModel(division_id=division_id, name=name, role=role, phone=phone)
        for name, role, phone in MEDICAL_CONTACTS
    ]
    for index in range(player_count):
        name = names.get_player_name(index)
        player = PlayerModel(
            id=uuid4(),
            division_id=division_id,
            name=name + factory.name_suffix,
            birth_year=now.year - random.choice([11, 12]),
            level=random.choices([1, 2, 3, 4, 5], weights=[1, 3, 5, 3, 1])[0],
            position=names.POSITIONS[index % len(names.POSITIONS)],
            created_at=now - timedelta(days=6 * 365),
        )
        parents = build_parents(factory=factory, player_index=index)
        roster.players.append(player)
        roster.parent_id_by_player_id[player.id] = parents[0].id
        rows += [FamilyLinkModel(member_id=parent.id, player_id=player.id) for parent in parents]
        rows.append(build_health_record(player_id=player.id, name=name, admin_id=admin_id))
    await insert_rows(db, [*factory.users, *factory.members, *roster.players, *rows])
    return roster
