from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.divisions.models import DivisionModel
from ruckcall.members.models import FamilyLinkModel, MemberModel, MemberStatus
from ruckcall.players.models import DEFAULT_LEVEL, BloodType, HealthRecordModel, PlayerModel
from ruckcall.roster_import.normalization import build_match_key
from ruckcall.roster_import.schemas import HEALTH_FIELDS, PLAYER_FIELDS, ImportField
from ruckcall.roster_import.values import FieldValue

FieldValues = dict[ImportField, FieldValue | None]

DEFAULT_VALUES: FieldValues = {
    **dict.fromkeys(PLAYER_FIELDS),
    **dict.fromkeys(HEALTH_FIELDS, ""),
    ImportField.LEVEL: DEFAULT_LEVEL,
    ImportField.BLOOD_TYPE: BloodType.UNKNOWN,
}


@dataclass(frozen=True, kw_only=True)
class StoredRoster:
    """The division's data that an import is compared with."""

    positions: list[str]
    players_by_name_key: dict[str, list[PlayerModel]]
    health_record_by_player_id: dict[UUID, HealthRecordModel]
    member_status_by_email: dict[str, MemberStatus]
    # (email, player_id) pairs.
    links: set[tuple[str, UUID]]

    def find_players(self, name_key: str, birth_year: FieldValue | None) -> list[PlayerModel]:
        """Return the exact matches, or else the name matches for which either year is unknown."""
        name_matches = self.players_by_name_key.get(name_key, [])
        return [player for player in name_matches if player.birth_year == birth_year] or [
            player for player in name_matches if None in (player.birth_year, birth_year)
        ]

    def get_values(self, player: PlayerModel) -> FieldValues:
        values = DEFAULT_VALUES | {field: getattr(player, field) for field in PLAYER_FIELDS}
        if record := self.health_record_by_player_id.get(player.id):
            values |= {field: getattr(record, field) for field in HEALTH_FIELDS}
        return values


async def load_stored_roster(*, db: AsyncSession, division_id: UUID) -> StoredRoster:
    division = await db.get_one(DivisionModel, division_id)
    players_by_name_key = defaultdict(list)
    for player in await db.scalars(select(PlayerModel).filter_by(division_id=division_id)):
        players_by_name_key[build_match_key(player.name)].append(player)
    health_records = await db.scalars(
        select(HealthRecordModel).join(PlayerModel).where(PlayerModel.division_id == division_id)
    )
    members = await db.execute(
        select(MemberModel.email, MemberModel.status).filter_by(division_id=division_id)
    )
    links = await db.execute(
        select(MemberModel.email, FamilyLinkModel.player_id)
        .join_from(MemberModel, FamilyLinkModel)
        .where(MemberModel.division_id == division_id)
    )
    return StoredRoster(
        positions=division.positions,
        players_by_name_key=players_by_name_key,
        health_record_by_player_id={record.player_id: record for record in health_records},
        member_status_by_email={email: status for email, status in members if email},
        links={(email, player_id) for email, player_id in links if email},
    )
