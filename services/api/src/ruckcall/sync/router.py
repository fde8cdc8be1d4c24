from fastapi import APIRouter

from ruckcall.auth.dependencies import CurrentCaller
from ruckcall.resources import DatabaseSession
from ruckcall.schemas import Revision
from ruckcall.sync.schemas import SyncResponse
from ruckcall.sync.service import build_sync_response

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_changes(
    db: DatabaseSession, caller: CurrentCaller, since: Revision | None = None
) -> SyncResponse:
    return await build_sync_response(db=db, caller=caller, since=since)
