from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from ruckcall.auth.caller import Caller
from ruckcall.divisions.revisions import WriteContext
from ruckcall.errors import ApiError, ErrorCode
from ruckcall.models import DivisionScopedModel
from ruckcall.notifications.notifier import SessionEvent
from ruckcall.outbox.context import build_mutation_context
from ruckcall.outbox.handlers import HANDLER_BY_KIND
from ruckcall.outbox.models import OutboxResultModel, OutboxStatus
from ruckcall.outbox.schemas import OutboxItem, OutboxResult
from ruckcall.players.models import PlayerModel
from ruckcall.training_sessions.models import TrainingSessionModel

MODEL_BY_ID_FIELD: dict[str, type[DivisionScopedModel]] = {
    "session_id": TrainingSessionModel,
    "player_id": PlayerModel,
}


async def apply_items(
    *, context: WriteContext, caller: Caller, items: list[OutboxItem]
) -> tuple[list[OutboxResult], list[SessionEvent]]:
    """Apply `items` in order, once each. Return their results and the events to notify."""
    stored_results = await context.db.scalars(
        select(OutboxResultModel).where(
            OutboxResultModel.member_id == caller.member_id,
            OutboxResultModel.id.in_([item.id for item in items]),
        )
    )
    result_by_id = {result.id: result for result in stored_results}
    await preload_entities(context=context, items=items)
    session_events: list[SessionEvent] = []
    for item in items:
        if item.id in result_by_id:
            continue
        code, item_events = await apply_item(context=context, caller=caller, item=item)
        session_events += item_events
        result_by_id[item.id] = OutboxResultModel(
            member_id=caller.member_id, id=item.id, status=get_outbox_status(code), code=code
        )
    context.db.add_all(result_by_id.values())
    return [OutboxResult.model_validate(result_by_id[item.id]) for item in items], session_events


async def preload_entities(*, context: WriteContext, items: list[OutboxItem]) -> None:
    """Load the sessions and players that `items` name, so that `get_entity` needs no query."""
    for field_name, model in MODEL_BY_ID_FIELD.items():
        if entity_ids := {getattr(item.payload, field_name, None) for item in items} - {None}:
            entities = await context.db.scalars(
                select(model).where(
                    model.id.in_(entity_ids), model.division_id == context.division_id
                )
            )
            # The identity map holds only weak references.
            context.db.info[model] = entities.all()


async def apply_item(
    *, context: WriteContext, caller: Caller, item: OutboxItem
) -> tuple[ErrorCode | None, list[SessionEvent]]:
    """Apply `item` in a savepoint, so that its failure leaves the other items intact."""
    if item.payload is None:
        return ErrorCode.INVALID_REQUEST, []
    handler = HANDLER_BY_KIND[item.payload.kind]
    mutation_context = build_mutation_context(
        context=context, caller=caller, occurred_at=getattr(item.payload, "at", item.created_at)
    )
    try:
        caller.require_role(handler.allowed_roles)
        async with context.db.begin_nested():
            await handler.apply_mutation(context=mutation_context, mutation=item.payload)
    except ApiError as error:
        return error.code, []
    except IntegrityError:
        return ErrorCode.DUPLICATE_ID, []
    return None, mutation_context.session_events


def get_outbox_status(code: ErrorCode | None) -> OutboxStatus:
    if code is None:
        return OutboxStatus.APPLIED
    return OutboxStatus.CONFLICT if code == ErrorCode.TEAMS_CHANGED else OutboxStatus.REJECTED
