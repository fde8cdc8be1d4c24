from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.divisions.models import DivisionModel
from ruckcall.divisions.revisions import WriteContext, begin_write, stamp_aggregates
from ruckcall.divisions.schemas import DivisionChanges, NewDivision, PositionEntry
from ruckcall.members.invitations import invite_members
from ruckcall.members.roles import Role
from ruckcall.members.schemas import InvitationRequest
from ruckcall.players.models import PlayerModel


async def create_division(*, db: AsyncSession, new_division: NewDivision) -> None:
    division = DivisionModel(
        name=new_division.name, time_zone=new_division.time_zone, language=new_division.language
    )
    db.add(division)
    await db.flush()
    await invite_members(
        context=await begin_write(db=db, division_id=division.id),
        invitation=InvitationRequest(emails=[new_division.admin_email], role=Role.ADMIN),
    )


async def update_division(*, context: WriteContext, changes: DivisionChanges) -> None:
    column_values = dict(changes)
    if "positions" in changes:
        await update_player_positions(context=context, entries=changes["positions"])
        column_values["positions"] = [entry.name for entry in changes["positions"]]
    division = await context.get_division()
    division.apply_changes(column_values)
    await stamp_aggregates(context=context, roster=True)


async def update_player_positions(*, context: WriteContext, entries: list[PositionEntry]) -> None:
    """Apply renames to the players, and clear each position that `entries` leaves out."""
    new_names = {entry.name.casefold(): entry.name for entry in entries} | {
        entry.previous_name.casefold(): entry.name for entry in entries if entry.previous_name
    }
    players = await context.db.scalars(
        select(PlayerModel).where(PlayerModel.division_id == context.division_id)
    )
    for player in players:
        if player.position is not None:
            player.position = new_names.get(player.position.casefold())
