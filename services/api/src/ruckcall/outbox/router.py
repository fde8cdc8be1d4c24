from fastapi import APIRouter, BackgroundTasks

from ruckcall.auth.caller import load_caller
from ruckcall.auth.dependencies import CurrentClaims, DivisionWrite
from ruckcall.notifications.notifier import dispatch_session_event
from ruckcall.outbox.schemas import OutboxRequest, OutboxResponse
from ruckcall.outbox.service import apply_items
from ruckcall.resources import AppResources
from ruckcall.sync.service import build_sync_response

router = APIRouter(tags=["sync"])


@router.post("/outbox")
async def apply_outbox(
    body: OutboxRequest,
    context: DivisionWrite,
    claims: CurrentClaims,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> OutboxResponse:
    # Reloaded under the division lock: the response is filtered by the role at its revision.
    caller = await load_caller(db=context.db, claims=claims)
    results, session_events = await apply_items(context=context, caller=caller, items=body.items)
    for event in session_events:
        background_tasks.add_task(
            dispatch_session_event,
            database=resources.database,
            notifier=resources.notifier,
            event=event,
        )
    sync_response = await build_sync_response(db=context.db, caller=caller, since=body.since)
    return OutboxResponse(results=results, sync_response=sync_response)
