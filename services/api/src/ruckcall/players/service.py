from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.divisions.revisions import WriteContext, stamp_aggregates
from ruckcall.errors import ErrorCode, InvalidInputError
from ruckcall.outbox.context import MutationContext
from ruckcall.players.models import HealthRecordModel, PlayerModel
from ruckcall.players.schemas import (
    MAX_PLAYER_COUNT,
    CreatePlayer,
    CreateTrialPlayer,
    DeletePlayer,
    HealthRecord,
    UpdateHealthRecord,
    UpdatePlayer,
)
from ruckcall.queries import build_bulk_insert, require_in_division, require_row_limit
from ruckcall.tours.attachments import delete_attachments
from ruckcall.tours.models import ReceiptModel, TravelDocumentModel


async def add_players(*, context: WriteContext, players: Sequence[Mapping[str, object]]) -> None:
    """Insert `players`, which are column values that include `id`."""
    if players:
        statement = build_bulk_insert(PlayerModel, players, division_id=context.division_id)
        await context.db.execute(statement)
    await require_row_limit(
        context.db,
        PlayerModel,
        PlayerModel.division_id == context.division_id,
        max_row_count=MAX_PLAYER_COUNT,
    )
    await stamp_aggregates(context=context, roster=True)


async def require_known_position(*, context: WriteContext, position: str | None) -> None:
    if position is not None and position not in (await context.get_division()).positions:
        raise InvalidInputError(
            ErrorCode.UNKNOWN_POSITION, f"position {position!r} is not in the division's list"
        )


async def create_player(*, context: MutationContext, mutation: CreatePlayer) -> None:
    await require_known_position(context=context, position=mutation.player.position)
    await add_players(context=context, players=[mutation.player.model_dump()])


async def create_trial_player(*, context: MutationContext, mutation: CreateTrialPlayer) -> None:
    await add_players(context=context, players=[{"id": mutation.id, "name": mutation.name}])


async def update_player(*, context: MutationContext, mutation: UpdatePlayer) -> None:
    player = await context.get_entity(PlayerModel, mutation.player_id)
    await require_known_position(context=context, position=mutation.changes.get("position"))
    player.apply_changes(mutation.changes)
    await stamp_aggregates(context=context, roster=True)


async def delete_player(*, context: MutationContext, mutation: DeletePlayer) -> None:
    """Delete the player with their health record, answers, marks, receipts and documents."""
    player = await context.get_entity(PlayerModel, mutation.player_id)
    for model in (ReceiptModel, TravelDocumentModel):
        await delete_attachments(
            context=context, model=model, condition=model.player_id == player.id
        )
    await context.db.delete(player)
    await stamp_aggregates(context=context, roster=True)


async def update_health_record(*, context: MutationContext, mutation: UpdateHealthRecord) -> None:
    player = await context.get_entity(PlayerModel, mutation.player_id)
    record = await context.db.get(HealthRecordModel, player.id) or HealthRecordModel(
        player_id=player.id
    )
    record.apply_changes(mutation.changes)
    record.updated_by = context.caller.member_id
    record.updated_at = context.occurred_at
    context.db.add(record)
    await stamp_aggregates(context=context, roster=True)


async def find_health_record(
    *, db: AsyncSession, division_id: UUID, player_id: UUID
) -> HealthRecord | None:
    await require_in_division(db, PlayerModel, [player_id], division_id)
    record = await db.get(HealthRecordModel, player_id)
    return HealthRecord.model_validate(record) if record else None
