import anyio
from fastapi import APIRouter
from sse_starlette import EventSourceResponse

from ruckcall.auth.dependencies import CurrentCaller, CurrentClaims
from ruckcall.events.service import stream_revisions
from ruckcall.resources import AppResources

router = APIRouter(tags=["sync"])

PING_INTERVAL_SECONDS = 15
SHUTDOWN_GRACE_SECONDS = 2


@router.get("/events", response_class=EventSourceResponse)
async def stream_events(
    resources: AppResources, claims: CurrentClaims, caller: CurrentCaller
) -> EventSourceResponse:
    """Send `{"revision": n}` on connection and after each change in the caller's division."""
    shutdown_event = anyio.Event()
    events = stream_revisions(
        resources=resources,
        claims=claims,
        caller=caller,
        shutdown_event=shutdown_event,
    )
    return EventSourceResponse(
        events,
        ping=PING_INTERVAL_SECONDS,
        shutdown_event=shutdown_event,
        shutdown_grace_period=SHUTDOWN_GRACE_SECONDS,
    )
