"""Reads tour aggregates, filtered by the caller's role."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.caller import Caller
from ruckcall.members.family_links import select_linked_player_ids
from ruckcall.players.models import PlayerModel
from ruckcall.queries import select_json_array, select_schema_columns
from ruckcall.responses.models import Answer
from ruckcall.tours.models import (
    ReceiptModel,
    ReceiptStatus,
    TourModel,
    TourResponseModel,
    TravelDocumentModel,
)
from ruckcall.tours.schemas import Tour, TourResponse, TravelDocument

RAISED_AMOUNT = select(func.coalesce(func.sum(ReceiptModel.amount), 0)).where(
    ReceiptModel.tour_id == TourModel.id, ReceiptModel.status == ReceiptStatus.APPROVED
)
TRAVELER_COUNT = (
    select(func.count())
    .select_from(TourResponseModel)
    .join(PlayerModel)
    .where(
        TourResponseModel.tour_id == TourModel.id,
        TourResponseModel.answer == Answer.YES,
        PlayerModel.active,
    )
)
RESPONSES = (
    select_schema_columns(TourResponseModel, TourResponse)
    .where(TourResponseModel.tour_id == TourModel.id)
    .order_by(TourResponseModel.player_id)
)
RECEIPTS = (
    select(
        ReceiptModel.id,
        ReceiptModel.player_id,
        # A JSON number would be parsed as a float.
        ReceiptModel.amount.cast(Text).label("amount"),
        ReceiptModel.file_key,
        ReceiptModel.status,
        ReceiptModel.reason,
        ReceiptModel.uploaded_by,
        ReceiptModel.created_at,
    )
    .where(ReceiptModel.tour_id == TourModel.id)
    .correlate(TourModel)
    .order_by(ReceiptModel.created_at, ReceiptModel.id)
)
DOCUMENTS = (
    select_schema_columns(TravelDocumentModel, TravelDocument)
    .where(TravelDocumentModel.tour_id == TourModel.id)
    .order_by(TravelDocumentModel.id)
)
TOURS_QUERY = (
    select_schema_columns(TourModel, Tour)
    .add_columns(
        RAISED_AMOUNT.scalar_subquery().label("raised_amount"),
        TRAVELER_COUNT.scalar_subquery().label("traveler_count"),
        select_json_array(RESPONSES).label("responses"),
        select_json_array(RECEIPTS).label("receipts"),
        select_json_array(DOCUMENTS).label("documents"),
    )
    .where(
        TourModel.id == any_(bindparam("tour_ids")),
        TourModel.division_id == bindparam("division_id"),
    )
    .order_by(TourModel.depart_date, TourModel.id)
)


async def read_tours(*, db: AsyncSession, caller: Caller, tour_ids: Sequence[UUID]) -> list[Tour]:
    if not tour_ids:
        return []
    parameters = {"tour_ids": list(tour_ids), "division_id": caller.division_id}
    tours = [Tour.model_validate(row) for row in await db.execute(TOURS_QUERY, parameters)]
    if not caller.is_staff:
        await restrict_to_family(db=db, caller=caller, tours=tours)
    return tours


async def restrict_to_family(*, db: AsyncSession, caller: Caller, tours: list[Tour]) -> None:
    """Keep the caller's own uploads, and their children's answers, documents and cash payments."""
    child_ids = set(await db.scalars(select_linked_player_ids(caller.member_id)))
    for tour in tours:
        tour.responses = [row for row in tour.responses if row.player_id in child_ids]
        tour.receipts = [
            receipt
            for receipt in tour.receipts
            if receipt.player_id in child_ids
            and (receipt.uploaded_by == caller.member_id or receipt.file_key is None)
        ]
        tour.documents = [row for row in tour.documents if row.player_id in child_ids]
        for document in tour.documents:
            if document.uploaded_by != caller.member_id:
                document.file_key = None
