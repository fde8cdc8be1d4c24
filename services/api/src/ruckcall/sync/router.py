import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from ruckcall.auth.dependencies import CurrentCaller
from ruckcall.resources import DatabaseSession
from ruckcall.schemas import Revision
from ruckcall.sync.schemas import SyncResponse
from ruckcall.sync.service import build_sync_response


@asynccontextmanager
async def freeze_startup_objects(_app: FastAPI) -> AsyncIterator[None]:
    """Exempt imported modules from the full garbage collections that a large sync triggers."""
    gc.freeze()
    yield
    gc.unfreeze()


router = APIRouter(tags=["sync"], lifespan=freeze_startup_objects)


@router.get("/sync")
async def get_changes(
    db: DatabaseSession, caller: CurrentCaller, since: Revision | None = None
) -> SyncResponse:
    return await build_sync_response(db=db, caller=caller, since=since)
