from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from ruckcall.auth.dependencies import ADMIN_ONLY, MANAGERS_ONLY, DivisionWrite
from ruckcall.files.jobs import delete_unreferenced_files
from ruckcall.resources import AppResources
from ruckcall.tours import receipts, service
from ruckcall.tours.schemas import NewTour, ReceiptReview, TourChanges

router = APIRouter(tags=["tours"])


@router.post("/tours", status_code=204, dependencies=[ADMIN_ONLY])
async def create_tour(new_tour: NewTour, context: DivisionWrite) -> None:
    await service.create_tour(context=context, new_tour=new_tour)


@router.patch("/tours/{tour_id}", status_code=204, dependencies=[ADMIN_ONLY])
async def update_tour(tour_id: UUID, changes: TourChanges, context: DivisionWrite) -> None:
    await service.update_tour(context=context, tour_id=tour_id, changes=changes)


@router.delete("/tours/{tour_id}", status_code=204, dependencies=[ADMIN_ONLY])
async def delete_tour(
    tour_id: UUID,
    context: DivisionWrite,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> None:
    await service.delete_tour(context=context, tour_id=tour_id)
    background_tasks.add_task(delete_unreferenced_files, resources)


@router.post("/receipts/{receipt_id}/review", status_code=204, dependencies=[MANAGERS_ONLY])
async def review_receipt(receipt_id: UUID, review: ReceiptReview, context: DivisionWrite) -> None:
    await receipts.review_receipt(context=context, receipt_id=receipt_id, review=review)
