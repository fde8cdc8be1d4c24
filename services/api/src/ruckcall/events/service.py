import asyncio
import json
import random
from collections.abc import AsyncIterator
from contextlib import suppress
from time import monotonic

import anyio
from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sse_starlette import ServerSentEvent

from ruckcall.auth.bearer_tokens import BearerClaims
from ruckcall.auth.caller import Caller, load_caller
from ruckcall.database import Database
from ruckcall.divisions.models import DivisionModel
from ruckcall.errors import UnauthorizedError
from ruckcall.resources import Resources

# Bounds how long a stream outlives a sign-out or a password change.
REAUTHENTICATION_INTERVAL_SECONDS = 120
# Spreads the many family syncs that follow a change, so that staff do not queue behind them.
MAX_FAMILY_JITTER_SECONDS = 0.3


async def load_revision(*, database: Database, claims: BearerClaims) -> int:
    """Authenticate in a short transaction, so that no stream holds a pooled connection."""
    async with database.read_sessions.begin() as db:
        caller = await load_caller(db=db, claims=claims)
        result = await db.execute(
            select(DivisionModel.revision).where(DivisionModel.id == caller.division_id)
        )
        return result.scalar_one()


async def stream_revisions(
    *, resources: Resources, claims: BearerClaims, caller: Caller, shutdown_event: anyio.Event
) -> AsyncIterator[ServerSentEvent]:
    """Yield the current revision, then each new one, until access ends or the server stops."""
    with resources.broadcaster.subscribe(caller.division_id) as subscription:
        shutdown_task = asyncio.create_task(shutdown_event.wait())
        shutdown_task.add_done_callback(lambda _task: subscription.changed.set())
        reload_deadline = 0.0
        try:
            while not shutdown_event.is_set():
                subscription.changed.clear()
                if subscription.is_stale or monotonic() >= reload_deadline:
                    subscription.is_stale = False
                    reload_deadline = monotonic() + REAUTHENTICATION_INTERVAL_SECONDS
                    # Shielded, so that a disconnect cannot interrupt the connection's release.
                    revision = await asyncio.shield(
                        load_revision(database=resources.database, claims=claims)
                    )
                    subscription.revision = max(subscription.revision, revision)
                yield ServerSentEvent(json.dumps({"revision": subscription.revision}))
                with suppress(TimeoutError):
                    await asyncio.wait_for(
                        subscription.changed.wait(), reload_deadline - monotonic()
                    )
                if not caller.is_staff:
                    await asyncio.sleep(random.uniform(0, MAX_FAMILY_JITTER_SECONDS))
        except (UnauthorizedError, OperationalError):
            return
        finally:
            shutdown_task.cancel()
