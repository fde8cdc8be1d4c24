"""Decides what an import writes. The preview and the import share one plan."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from ruckcall.divisions.schemas import MAX_POSITION_COUNT
from ruckcall.members.models import MemberStatus
from ruckcall.players.models import PlayerModel
from ruckcall.roster_import.normalization import build_match_key
from ruckcall.roster_import.parsing import ParsedRoster, SkippedRows
from ruckcall.roster_import.row_parser import Cell, RosterRow
from ruckcall.roster_import.schemas import (
    ImportFamilyLink,
    ImportField,
    ImportPlayerStatus,
    ImportProblemCode,
    ImportSkipReason,
)
from ruckcall.roster_import.stored_roster import DEFAULT_VALUES, FieldValues, StoredRoster
from ruckcall.roster_import.values import FieldValue


@dataclass(frozen=True, kw_only=True)
class PlannedPlayer:
    id: UUID
    name: str
    row: RosterRow
    status: ImportPlayerStatus
    # Every player and health field, as it is after the import.
    values: FieldValues
    # The fields that differ from the stored values or, for a new player, from the defaults.
    changed_fields: list[ImportField]

    def get_attributes(self, fields: tuple[ImportField, ...]) -> dict[str, FieldValue | None]:
        return {field.value: self.values[field] for field in fields}


class ImportPlan:
    def __init__(self, roster: ParsedRoster, stored: StoredRoster) -> None:
        self.players: list[PlannedPlayer] = []
        self.skipped = SkippedRows([*roster.skipped.rows], [*roster.skipped.problems])
        self.new_positions: list[str] = []
        # (email, player_id) pairs to insert.
        self.new_links: list[tuple[str, UUID]] = []
        self.links_to_confirm: list[ImportFamilyLink] = []
        # The roster's addresses that are linked to their player after the import.
        self.phone_by_email: dict[str, str] = {}
        self.deactivated_emails: set[str] = set()

        self._stored = stored
        self._position_by_key = {build_match_key(name): name for name in stored.positions}
        self._row_by_player_key: dict[tuple[str, FieldValue | None], RosterRow] = {}
        self._confirmed_links = {
            (link.email, link.player_id) for link in roster.options.confirmed_links
        }
        for row in roster.rows:
            self._add_row(row)

    def list_players(self, status: ImportPlayerStatus) -> list[PlannedPlayer]:
        return [player for player in self.players if player.status == status]

    def _add_row(self, row: RosterRow) -> None:
        name_key, birth_year = build_match_key(row.name), row.values.get(ImportField.BIRTH_YEAR)
        matches = self._stored.find_players(name_key, birth_year)
        player_key = (name_key, matches[0].birth_year if matches else birth_year)
        if len(matches) > 1:
            self._reject_row(row, row.name_cell, ImportProblemCode.MULTIPLE_MATCHES)
        elif first_row := self._row_by_player_key.get(player_key):
            if (row.values, row.phone_by_email) == (first_row.values, first_row.phone_by_email):
                self.skipped.skip_row(row.name_cell, ImportSkipReason.DUPLICATE_ROW)
            else:
                self._reject_row(row, row.name_cell, ImportProblemCode.DUPLICATE_PLAYER)
        elif self._exceeds_position_limit(row):
            position_cell = row.cells_by_field[ImportField.POSITION][0]
            self._reject_row(row, position_cell, ImportProblemCode.TOO_MANY_POSITIONS)
        else:
            self._row_by_player_key[player_key] = row
            self._add_player(row, matches[0] if matches else None)

    def _reject_row(self, row: RosterRow, cell: Cell, code: ImportProblemCode) -> None:
        self.skipped.reject_row(row.name_cell, cell.build_problem(code))

    def _exceeds_position_limit(self, row: RosterRow) -> bool:
        position = row.values.get(ImportField.POSITION)
        return (
            len(self._stored.positions) + len(self.new_positions) >= MAX_POSITION_COUNT
            and isinstance(position, str)
            and build_match_key(position) not in self._position_by_key
        )

    def _get_or_add_position(self, text: str) -> str:
        key = build_match_key(text)
        if key not in self._position_by_key:
            self._position_by_key[key] = text.capitalize()
            self.new_positions.append(self._position_by_key[key])
        return self._position_by_key[key]

    def _add_player(self, row: RosterRow, match: PlayerModel | None) -> None:
        old_values = self._stored.get_values(match) if match else DEFAULT_VALUES
        values = old_values | row.values
        if isinstance(position := row.values.get(ImportField.POSITION), str):
            values[ImportField.POSITION] = self._get_or_add_position(position)
        changed_fields = [field for field in values if values[field] != old_values[field]]
        status = ImportPlayerStatus.CHANGED if changed_fields else ImportPlayerStatus.UNCHANGED
        player = PlannedPlayer(
            id=match.id if match else uuid4(),
            name=match.name if match else row.name,
            row=row,
            status=status if match else ImportPlayerStatus.NEW,
            values=values,
            changed_fields=changed_fields,
        )
        self.players.append(player)
        for email, phone in row.phone_by_email.items():
            self._add_contact(player, email, phone)

    def _add_contact(self, player: PlannedPlayer, email: str, phone: str) -> None:
        if self._stored.member_status_by_email.get(email) == MemberStatus.DEACTIVATED:
            self.deactivated_emails.add(email)
            return
        link = (email, player.id)
        is_new_link = link not in self._stored.links
        if is_new_link and player.status != ImportPlayerStatus.NEW:
            is_confirmed = link in self._confirmed_links
            self.links_to_confirm.append(
                ImportFamilyLink(
                    row_number=player.row.number,
                    player_id=player.id,
                    player_name=player.name,
                    email=email,
                    is_confirmed=is_confirmed,
                )
            )
            if not is_confirmed:
                return
        if is_new_link:
            self.new_links.append(link)
        self.phone_by_email[email] = self.phone_by_email.get(email) or phone
