from fastapi import APIRouter
from sqlalchemy import select

from ruckcall.account.router import router as account_router
from ruckcall.auth.router import router as auth_router
from ruckcall.divisions.router import router as divisions_router
from ruckcall.errors import ErrorResponse
from ruckcall.events.router import router as events_router
from ruckcall.files.router import router as files_router
from ruckcall.history.router import router as history_router
from ruckcall.members.router import router as members_router
from ruckcall.notifications.router import router as notifications_router
from ruckcall.outbox.router import router as outbox_router
from ruckcall.players.router import router as players_router
from ruckcall.resources import DatabaseSession
from ruckcall.roster_import.router import router as roster_import_router
from ruckcall.sync.router import router as sync_router
from ruckcall.tours.router import router as tours_router
from ruckcall.training_sessions.router import router as training_sessions_router

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse}},
    generate_unique_id_function=lambda route: route.name,
)

for domain_router in (
    sync_router,
    outbox_router,
    events_router,
    training_sessions_router,
    auth_router,
    account_router,
    divisions_router,
    members_router,
    players_router,
    roster_import_router,
    history_router,
    tours_router,
    files_router,
    notifications_router,
):
    api_router.include_router(domain_router)


@api_router.get("/healthz")
async def check_database(db: DatabaseSession) -> dict[str, str]:
    await db.execute(select(1))
    return {"status": "ok"}
