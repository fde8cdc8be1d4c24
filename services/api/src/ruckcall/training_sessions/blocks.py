from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.clock import get_current_time
from ruckcall.divisions.revisions import stamp_aggregates
from ruckcall.errors import ConflictError, ErrorCode, NotFoundError
from ruckcall.outbox.context import MutationContext
from ruckcall.queries import get_in_division
from ruckcall.training_sessions.access import get_editable_session
from ruckcall.training_sessions.models import BlockModel, SessionStatus, TrainingSessionModel
from ruckcall.training_sessions.schemas import AdvanceBlock, Block, BlockPlan, LiveState


async def list_blocks(*, db: AsyncSession, session_id: UUID) -> Sequence[BlockModel]:
    blocks = await db.scalars(
        select(BlockModel).where(BlockModel.session_id == session_id).order_by(BlockModel.order)
    )
    return blocks.all()


async def replace_blocks(*, db: AsyncSession, session_id: UUID, plans: list[BlockPlan]) -> None:
    """Make `plans` the session's blocks. A block that keeps its id keeps its timestamps."""
    unmatched_blocks = {
        block.id: block for block in await list_blocks(db=db, session_id=session_id)
    }
    for order, plan in enumerate(plans):
        block = unmatched_blocks.pop(plan.id, None) or BlockModel(session_id=session_id)
        block.apply_changes({"order": order, **plan.model_dump()})
        db.add(block)
    for block in unmatched_blocks.values():
        if block.started_at is not None:
            raise ConflictError(ErrorCode.BLOCK_ALREADY_STARTED, f"block {block.id} has started")
        await db.delete(block)


async def advance_block(*, context: MutationContext, mutation: AdvanceBlock) -> None:
    """End `from_block_id`, or start the session when it is None, then start the next block.

    Repeating a step is a no-op, so two phones that tap at once advance one block.
    """
    session = await get_editable_session(context=context, session_id=mutation.session_id)
    if session.status == SessionStatus.ENDED:
        return
    blocks = await list_blocks(db=context.db, session_id=session.id)

    if mutation.from_block_id is None:
        if session.status == SessionStatus.LIVE:
            return
        session.status = SessionStatus.LIVE
        session.started_at = advanced_at = context.occurred_at
    else:
        from_block = next((block for block in blocks if block.id == mutation.from_block_id), None)
        if from_block is None:
            raise NotFoundError("block", mutation.from_block_id)
        if from_block.started_at is None:
            raise ConflictError(ErrorCode.BLOCK_NOT_STARTED, f"block {from_block.id} is pending")
        if from_block.ended_at is not None:
            return
        # A phone with a slow clock can report a time before the block's start.
        from_block.ended_at = advanced_at = max(context.occurred_at, from_block.started_at)

    if next_block := next((block for block in blocks if block.started_at is None), None):
        next_block.started_at = advanced_at
    await stamp_aggregates(context=context, sessions=[session])


async def get_live_state(*, db: AsyncSession, division_id: UUID, session_id: UUID) -> LiveState:
    session = await get_in_division(db, TrainingSessionModel, session_id, division_id)
    blocks = [
        Block.model_validate(block) for block in await list_blocks(db=db, session_id=session.id)
    ]
    running_blocks = (block for block in blocks if block.started_at and not block.ended_at)
    return LiveState(
        revision=session.revision,
        server_time=get_current_time(),
        status=session.status,
        blocks=blocks,
        current_block=next(running_blocks, None) if session.status == SessionStatus.LIVE else None,
        next_block=next((block for block in blocks if block.started_at is None), None),
    )
