from uuid import UUID

from sqlalchemy import select

from ruckcall.divisions.revisions import WriteContext, stamp_aggregates
from ruckcall.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from ruckcall.files.service import attach_file
from ruckcall.members.family_links import require_player_access
from ruckcall.outbox.context import MutationContext
from ruckcall.queries import require_row_limit
from ruckcall.tours.attachments import delete_attachments
from ruckcall.tours.models import ReceiptModel, ReceiptStatus, TourModel
from ruckcall.tours.schemas import (
    CreateReceipt,
    NewPayment,
    ReceiptReview,
    RecordCashPayment,
    WithdrawReceipt,
)

MAX_RECEIPTS_PER_TRAVELER = 100


async def create_receipt(*, context: MutationContext, mutation: CreateReceipt) -> None:
    await add_receipt(
        context=context, payment=mutation, status=ReceiptStatus.PENDING, file_key=mutation.file_key
    )


async def record_cash_payment(*, context: MutationContext, mutation: RecordCashPayment) -> None:
    await add_receipt(
        context=context, payment=mutation, status=ReceiptStatus.APPROVED, file_key=None
    )


async def add_receipt(
    *, context: MutationContext, payment: NewPayment, status: ReceiptStatus, file_key: str | None
) -> None:
    tour = await context.get_entity(TourModel, payment.tour_id)
    await require_player_access(db=context.db, caller=context.caller, player_id=payment.player_id)
    if file_key is not None:
        await attach_file(context=context, file_key=file_key)
    context.db.add(
        ReceiptModel(
            id=payment.id,
            tour_id=tour.id,
            player_id=payment.player_id,
            amount=payment.amount,
            file_key=file_key,
            status=status,
            uploaded_by=context.caller.member_id,
            created_at=context.occurred_at,
        )
    )
    await require_row_limit(
        context.db,
        ReceiptModel,
        ReceiptModel.tour_id == tour.id,
        ReceiptModel.player_id == payment.player_id,
        max_row_count=MAX_RECEIPTS_PER_TRAVELER,
    )
    await stamp_aggregates(context=context, tours=[tour])


async def withdraw_receipt(*, context: MutationContext, mutation: WithdrawReceipt) -> None:
    tour, receipt = await get_receipt(context=context, receipt_id=mutation.receipt_id)
    if tour.id != mutation.tour_id:
        raise NotFoundError("receipt", receipt.id)
    if receipt.uploaded_by != context.caller.member_id:
        raise ForbiddenError(f"receipt {receipt.id} was uploaded by another member")
    require_pending(receipt)
    await delete_attachments(
        context=context, model=ReceiptModel, condition=ReceiptModel.id == receipt.id
    )
    await stamp_aggregates(context=context, tours=[tour])


async def review_receipt(*, context: WriteContext, receipt_id: UUID, review: ReceiptReview) -> None:
    """Set the status. Repeating a decision is a no-op; reversing one requires reopening it."""
    tour, receipt = await get_receipt(context=context, receipt_id=receipt_id)
    if review.status == receipt.status:
        return
    if review.status != ReceiptStatus.PENDING:
        require_pending(receipt)
    receipt.status = review.status
    receipt.reason = review.reason
    await stamp_aggregates(context=context, tours=[tour])


async def get_receipt(*, context: WriteContext, receipt_id: UUID) -> tuple[TourModel, ReceiptModel]:
    rows = await context.db.execute(
        select(TourModel, ReceiptModel)
        .join(ReceiptModel)
        .where(ReceiptModel.id == receipt_id, TourModel.division_id == context.division_id)
    )
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError("receipt", receipt_id)
    tour, receipt = row
    return tour, receipt


def require_pending(receipt: ReceiptModel) -> None:
    if receipt.status != ReceiptStatus.PENDING:
        detail = f"receipt {receipt.id} is already {receipt.status}"
        raise ConflictError(ErrorCode.RECEIPT_ALREADY_REVIEWED, detail)
