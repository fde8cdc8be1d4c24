from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.roster_import.parsing import ParsedRoster
from ruckcall.roster_import.plan import ImportPlan, PlannedPlayer
from ruckcall.roster_import.schemas import (
    PLAYER_FIELDS,
    ImportPlayer,
    ImportPlayerStatus,
    ImportPreview,
)
from ruckcall.roster_import.stored_roster import load_stored_roster


def build_player_preview(player: PlannedPlayer) -> ImportPlayer:
    return ImportPlayer(
        row_number=player.row.number,
        name=player.name,
        status=player.status,
        changed_fields=[] if player.status == ImportPlayerStatus.NEW else player.changed_fields,
        family_emails=list(player.row.phone_by_email),
        **player.get_attributes(PLAYER_FIELDS),
    )


async def build_preview(
    *, db: AsyncSession, division_id: UUID, roster: ParsedRoster
) -> ImportPreview:
    plan = ImportPlan(roster, await load_stored_roster(db=db, division_id=division_id))
    return ImportPreview(
        options=roster.options,
        sheet_names=roster.table.sheet_names,
        sheet_index=roster.table.sheet_index,
        header_row_number=roster.header_row.number,
        columns=roster.columns,
        players=[build_player_preview(player) for player in plan.players],
        skipped_rows=sorted(plan.skipped.rows, key=lambda row: row.row_number),
        problems=sorted(plan.skipped.problems, key=lambda problem: problem.row_number),
        new_family_links=plan.links_to_confirm,
        new_positions=plan.new_positions,
        deactivated_emails=sorted(plan.deactivated_emails),
    )
