from uuid import UUID

from sqlalchemy import exists, select, update

from ruckcall.divisions.revisions import WriteContext, stamp_aggregates
from ruckcall.errors import ConflictError, ErrorCode
from ruckcall.members.family_links import require_player_access
from ruckcall.outbox.context import MutationContext
from ruckcall.outbox.last_write_wins import upsert_unless_superseded
from ruckcall.queries import require_row_limit
from ruckcall.tours.attachments import delete_attachments
from ruckcall.tours.models import ReceiptModel, TourModel, TourResponseModel, TravelDocumentModel
from ruckcall.tours.schemas import NewTour, SetTourResponse, TourChanges

MAX_TOUR_COUNT = 50


async def create_tour(*, context: WriteContext, new_tour: NewTour) -> None:
    """Create the tour. A retry with the same id updates it."""
    if await context.db.get(TourModel, new_tour.id) is not None:
        changes = TourChanges(
            name=new_tour.name,
            depart_date=new_tour.depart_date,
            target_amount=new_tour.target_amount,
            currency=new_tour.currency,
            document_kinds=new_tour.document_kinds,
        )
        await update_tour(context=context, tour_id=new_tour.id, changes=changes)
        return
    tour = TourModel(division_id=context.division_id, **new_tour.model_dump())
    context.db.add(tour)
    await require_row_limit(
        context.db,
        TourModel,
        TourModel.division_id == context.division_id,
        max_row_count=MAX_TOUR_COUNT,
    )
    await stamp_aggregates(context=context, tours=[tour])


async def update_tour(*, context: WriteContext, tour_id: UUID, changes: TourChanges) -> None:
    tour = await context.get_entity(TourModel, tour_id)
    has_receipts = await context.db.scalar(select(exists().where(ReceiptModel.tour_id == tour.id)))
    if has_receipts and changes.get("currency", tour.currency) != tour.currency:
        detail = f"tour {tour.id} has receipts in {tour.currency}"
        raise ConflictError(ErrorCode.CURRENCY_LOCKED, detail)
    if "document_kinds" in changes:
        await update_documents(context=context, tour=tour, new_kinds=changes["document_kinds"])
    tour.apply_changes(changes)
    await stamp_aggregates(context=context, tours=[tour])


async def update_documents(*, context: WriteContext, tour: TourModel, new_kinds: list[str]) -> None:
    """Delete the documents whose kind `new_kinds` leaves out, and apply changes of case."""
    new_kind_by_key = {kind.casefold(): kind for kind in new_kinds}
    for old_kind in set(tour.document_kinds).difference(new_kinds):
        condition = (TravelDocumentModel.tour_id == tour.id) & (
            TravelDocumentModel.kind == old_kind
        )
        if new_kind := new_kind_by_key.get(old_kind.casefold()):
            await context.db.execute(
                update(TravelDocumentModel).where(condition).values(kind=new_kind)
            )
        else:
            await delete_attachments(
                context=context, model=TravelDocumentModel, condition=condition
            )


async def delete_tour(*, context: WriteContext, tour_id: UUID) -> None:
    tour = await context.get_entity(TourModel, tour_id)
    for model in (ReceiptModel, TravelDocumentModel):
        await delete_attachments(context=context, model=model, condition=model.tour_id == tour.id)
    await context.db.delete(tour)
    await stamp_aggregates(context=context)


async def set_tour_response(*, context: MutationContext, mutation: SetTourResponse) -> None:
    tour = await context.get_entity(TourModel, mutation.tour_id)
    await require_player_access(db=context.db, caller=context.caller, player_id=mutation.player_id)
    await upsert_unless_superseded(
        context=context,
        model=TourResponseModel,
        values={"tour_id": tour.id, "player_id": mutation.player_id, "answer": mutation.answer},
    )
    await stamp_aggregates(context=context, tours=[tour])
