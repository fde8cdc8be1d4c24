import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from ruckcall.database import Database
from ruckcall.emails.mailer import Mailer
from ruckcall.error_handlers import register_error_handlers
from ruckcall.events.broadcaster import RevisionBroadcaster
from ruckcall.files.service import MAX_FILE_BYTES
from ruckcall.files.storage import FileStorage
from ruckcall.middleware import (
    PathBodyLimitMiddleware,
    PrivacyHeadersMiddleware,
    RequestLogMiddleware,
)
from ruckcall.notifications.notifier import Notifier
from ruckcall.resources import Resources
from ruckcall.routes import api_router
from ruckcall.scheduler import run_scheduler
from ruckcall.settings import Settings

MAX_JSON_BODY_BYTES = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
# The import routes check their own lower limit, so that its refusal has a specific error code.
UPLOAD_PATHS = ("/files", "/players/import", "/players/import/preview")
BODY_LIMIT_BY_PATH = dict.fromkeys(UPLOAD_PATHS, MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)


def create_app(
    settings: Settings, mailer: Mailer, notifier: Notifier, file_storage: FileStorage
) -> FastAPI:
    resources = Resources(
        settings=settings,
        database=Database(settings.database_url),
        broadcaster=RevisionBroadcaster(settings.database_url),
        mailer=mailer,
        notifier=notifier,
        file_storage=file_storage,
    )

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        # Exempts imported modules from the full garbage collections that a large sync triggers.
        gc.freeze()
        async with resources.broadcaster.run_listener(), run_scheduler(resources):
            yield
        await resources.database.engine.dispose()

    app = FastAPI(lifespan=run_lifespan, openapi_url=None)
    app.state.resources = resources
    app.include_router(api_router)
    register_error_handlers(app)
    app.add_middleware(
        GZipMiddleware,
        compresslevel=4,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf"),
    )
    app.add_middleware(
        PathBodyLimitMiddleware, default_limit=MAX_JSON_BODY_BYTES, limit_by_path=BODY_LIMIT_BY_PATH
    )
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(PrivacyHeadersMiddleware)
    return app
