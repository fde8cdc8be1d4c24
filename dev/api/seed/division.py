from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.seed import names
from dev.api.seed.members import MemberFactory
from dev.api.seed.options import SeedOptions
from dev.api.seed.roster import SeededRoster, seed_roster
from dev.api.seed.rows import insert_rows
from dev.api.seed.tours import seed_tour
from dev.api.seed.training_sessions import TIME_ZONE, seed_training_sessions
from ruckcall.clock import get_current_time
from ruckcall.divisions.models import DivisionModel
from ruckcall.files.storage import FileStorage
from ruckcall.localization.language import Language
from ruckcall.members.models import FamilyLinkModel, MemberModel
from ruckcall.members.roles import Role
from ruckcall.players.models import PlayerModel

SECOND_DIVISION_PLAYER_NAMES = ["Cian Doyle", "Ada Birch", "Milo Grey", "Nell Owusu", "Otis Vane"]


def build_division(name: str) -> DivisionModel:
    return DivisionModel(id=uuid4(), name=name, time_zone=TIME_ZONE, language=Language.ENGLISH)


async def seed_division(
    *, db: AsyncSession, storage: FileStorage, options: SeedOptions, email_domain: str
) -> dict[Role, MemberModel]:
    """Seed a division and return the members that have a dev login."""
    division = build_division(options.name)
    await insert_rows(db, [division])
    factory = MemberFactory(
        division=division,
        email_domain=email_domain,
        name_suffix=names.LONG_NAME_SUFFIX if options.has_long_names else "",
    )
    for name, role in [*names.STAFF, (names.FAMILY_ACCOUNT_NAME, Role.FAMILY)]:
        if not (options.is_empty and role in factory.member_by_role):
            factory.add_member(name, role)

    if options.is_empty:
        await insert_rows(db, [*factory.users, *factory.members])
        return factory.member_by_role

    division.uses_positions = True
    division.positions = names.POSITIONS
    roster = await seed_roster(db=db, factory=factory, player_count=options.player_count)
    await seed_training_sessions(db=db, roster=roster, options=options)
    if options.has_tours:
        await seed_tour(db=db, storage=storage, roster=roster)
    if options.has_second_division:
        await seed_second_division(db=db, member_by_role=factory.member_by_role)
    return factory.member_by_role


async def seed_second_division(
    *, db: AsyncSession, member_by_role: dict[Role, MemberModel]
) -> None:
    division = build_division("U9")
    admin, parent = (
        MemberModel(
            id=uuid4(),
            division_id=division.id,
            user_id=member.user_id,
            email=member.email,
            display_name=member.display_name,
            phone=member.phone,
            language=member.language,
            role=member.role,
            status=member.status,
            invited_at=member.invited_at,
        )
        for member in (member_by_role[Role.ADMIN], member_by_role[Role.FAMILY])
    )
    birth_year = get_current_time().year - 9
    players = [
        PlayerModel(id=uuid4(), division_id=division.id, name=name, birth_year=birth_year)
        for name in SECOND_DIVISION_PLAYER_NAMES
    ]
    family_link = FamilyLinkModel(member_id=parent.id, player_id=players[0].id)
    await insert_rows(db, [division, admin, parent, *players, family_link])
    roster = SeededRoster(
        division_id=division.id,
        staff=[admin],
        players=players,
        parent_id_by_player_id={player.id: admin.id for player in players},
    )
    options = SeedOptions(past_session_count=0, upcoming_session_count=2)
    await seed_training_sessions(db=db, roster=roster, options=options)
