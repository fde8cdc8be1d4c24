from uuid import UUID

from fastapi import APIRouter

from ruckcall.auth.dependencies import MANAGERS_ONLY, CurrentCaller, DivisionWrite
from ruckcall.errors import NotFoundError
from ruckcall.outbox.context import build_mutation_context
from ruckcall.resources import DatabaseSession
from ruckcall.training_sessions import aggregate, blocks
from ruckcall.training_sessions.schemas import (
    AdvanceBlock,
    AdvanceBlockRequest,
    LiveState,
    TrainingSession,
    TrainingSessionPage,
)

router = APIRouter(tags=["sessions"])


@router.get("/sessions")
async def list_past_sessions(
    db: DatabaseSession, caller: CurrentCaller, cursor: UUID | None = None
) -> TrainingSessionPage:
    return await aggregate.list_past_sessions(db=db, caller=caller, cursor=cursor)


@router.get("/sessions/{session_id}")
async def get_training_session(
    session_id: UUID, db: DatabaseSession, caller: CurrentCaller
) -> TrainingSession:
    sessions = await aggregate.read_training_sessions(
        db=db, caller=caller, session_ids=[session_id]
    )
    if not sessions:
        raise NotFoundError("training_session", session_id)
    return sessions[0]


@router.get("/sessions/{session_id}/live")
async def get_live_state(session_id: UUID, db: DatabaseSession, caller: CurrentCaller) -> LiveState:
    return await blocks.get_live_state(db=db, division_id=caller.division_id, session_id=session_id)


@router.post("/sessions/{session_id}/blocks/advance", dependencies=[MANAGERS_ONLY])
async def advance_block(
    session_id: UUID, body: AdvanceBlockRequest, context: DivisionWrite, caller: CurrentCaller
) -> LiveState:
    mutation = AdvanceBlock(
        kind="advance_block",
        session_id=session_id,
        from_block_id=body.from_block_id,
        at=body.at or context.now,
    )
    await blocks.advance_block(
        context=build_mutation_context(context=context, caller=caller, occurred_at=mutation.at),
        mutation=mutation,
    )
    return await blocks.get_live_state(
        db=context.db, division_id=caller.division_id, session_id=session_id
    )
