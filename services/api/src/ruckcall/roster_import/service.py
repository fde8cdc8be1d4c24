"""Writes an import with a number of statements that does not depend on its row count."""

from uuid import UUID

from sqlalchemy import update

from ruckcall.divisions.revisions import WriteContext
from ruckcall.members.family_links import add_family_links
from ruckcall.members.invitations import get_or_create_members
from ruckcall.members.models import MemberModel, MemberStatus
from ruckcall.members.roles import Role
from ruckcall.players.models import HealthRecordModel, PlayerModel
from ruckcall.players.service import add_players
from ruckcall.queries import build_bulk_insert
from ruckcall.roster_import.parsing import ParsedRoster
from ruckcall.roster_import.plan import ImportPlan
from ruckcall.roster_import.schemas import (
    HEALTH_FIELDS,
    PLAYER_FIELDS,
    ImportPlayerStatus,
    ImportResult,
)
from ruckcall.roster_import.stored_roster import load_stored_roster


async def write_players(*, context: WriteContext, plan: ImportPlan) -> None:
    division = await context.get_division()
    division.positions = [*division.positions, *plan.new_positions]
    new_players = [
        {"id": player.id, "name": player.name, **player.get_attributes(PLAYER_FIELDS)}
        for player in plan.list_players(ImportPlayerStatus.NEW)
    ]
    await add_players(context=context, players=new_players)
    changed_rows = [
        {"id": player.id, **player.get_attributes(PLAYER_FIELDS)}
        for player in plan.list_players(ImportPlayerStatus.CHANGED)
    ]
    if changed_rows:
        await context.db.execute(update(PlayerModel), changed_rows)


async def write_health_records(*, context: WriteContext, plan: ImportPlan, member_id: UUID) -> None:
    audit_values = {"updated_by": member_id, "updated_at": context.now}
    rows = [
        {"player_id": player.id, **player.get_attributes(HEALTH_FIELDS), **audit_values}
        for player in plan.players
        if any(field in HEALTH_FIELDS for field in player.changed_fields)
    ]
    if rows:
        statement = build_bulk_insert(HealthRecordModel, rows)
        upsert = statement.on_conflict_do_update(
            index_elements=[HealthRecordModel.player_id], set_=dict(statement.excluded.items())
        )
        await context.db.execute(upsert)


async def write_families(*, context: WriteContext, plan: ImportPlan) -> list[MemberModel]:
    members = await get_or_create_members(
        context=context, phone_by_email=plan.phone_by_email, role=Role.FAMILY
    )
    for email, member in members.items():
        # An active member maintains their own phone number, and may have chosen to give none.
        if member.status == MemberStatus.INVITED and plan.phone_by_email[email]:
            member.phone = plan.phone_by_email[email]
    await add_family_links(
        db=context.db, links=[(members[email].id, player_id) for email, player_id in plan.new_links]
    )
    return list(members.values())


async def import_roster(
    *, context: WriteContext, member_id: UUID, roster: ParsedRoster
) -> ImportResult:
    """Import the rows that have no problems. `member_id` is the health records' author."""
    stored = await load_stored_roster(db=context.db, division_id=context.division_id)
    plan = ImportPlan(roster, stored)
    await write_players(context=context, plan=plan)
    await write_health_records(context=context, plan=plan, member_id=member_id)
    members = await write_families(context=context, plan=plan)
    return ImportResult(
        created_player_count=len(plan.list_players(ImportPlayerStatus.NEW)),
        changed_player_count=len(plan.list_players(ImportPlayerStatus.CHANGED)),
        unchanged_player_count=len(plan.list_players(ImportPlayerStatus.UNCHANGED)),
        skipped_row_count=len(plan.skipped.rows),
        created_member_count=len(plan.phone_by_email.keys() - stored.member_status_by_email.keys()),
        created_link_count=len(plan.new_links),
        unsent_member_ids=[
            member.id
            for member in members
            if member.status == MemberStatus.INVITED and member.invited_at is None
        ],
    )
