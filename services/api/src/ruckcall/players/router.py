from uuid import UUID

from fastapi import APIRouter

from ruckcall.auth.dependencies import STAFF_ONLY, CurrentCaller
from ruckcall.players.schemas import HealthRecord
from ruckcall.players.service import find_health_record
from ruckcall.resources import DatabaseSession

router = APIRouter(tags=["players"])


@router.get("/players/{player_id}/health", dependencies=[STAFF_ONLY])
async def get_health_record(
    player_id: UUID, db: DatabaseSession, caller: CurrentCaller
) -> HealthRecord | None:
    """Return null when nothing has been recorded for the player."""
    return await find_health_record(db=db, division_id=caller.division_id, player_id=player_id)
