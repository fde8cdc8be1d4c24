from collections.abc import Collection
from uuid import UUID

from sqlalchemy import BindParameter, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.caller import Caller
from ruckcall.errors import ForbiddenError
from ruckcall.members.models import FamilyLinkModel
from ruckcall.players.models import PlayerModel
from ruckcall.queries import build_bulk_insert, get_in_division


def select_linked_player_ids(member_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    return select(FamilyLinkModel.player_id).where(FamilyLinkModel.member_id == member_id)


def select_active_linked_players(member_id: UUID) -> Select[PlayerModel]:
    return (
        select(PlayerModel)
        .where(PlayerModel.id.in_(select_linked_player_ids(member_id)), PlayerModel.active)
        .order_by(PlayerModel.name)
    )


async def add_family_links(*, db: AsyncSession, links: Collection[tuple[UUID, UUID]]) -> None:
    """Insert the `(member_id, player_id)` pairs that do not exist yet."""
    if rows := [{"member_id": member_id, "player_id": player_id} for member_id, player_id in links]:
        await db.execute(build_bulk_insert(FamilyLinkModel, rows).on_conflict_do_nothing())


async def require_player_access(*, db: AsyncSession, caller: Caller, player_id: UUID) -> None:
    """Allow staff to act for any player of the division, and a family for its linked players."""
    await get_in_division(db, PlayerModel, player_id, caller.division_id)
    if not caller.is_staff and await db.get(FamilyLinkModel, (caller.member_id, player_id)) is None:
        raise ForbiddenError(f"member {caller.member_id} is not linked to player {player_id}")
