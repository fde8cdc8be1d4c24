import logging

import structlog
from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from dev.api.mailer import DirectoryMailer
from dev.api.notifier import RecordingNotifier
from dev.api.routes import build_dev_router
from dev.api.settings import build_settings, get_data_directory
from ruckcall.app import create_app
from ruckcall.auth.dependencies import RENEWED_TOKEN_HEADER
from ruckcall.files.storage import DirectoryFileStorage
from ruckcall.settings import Settings


def build_file_storage(settings: Settings) -> DirectoryFileStorage:
    upload_directory = get_data_directory(settings) / "uploads"
    upload_directory.mkdir(parents=True, exist_ok=True)
    return DirectoryFileStorage(upload_directory)


def create_dev_app() -> FastAPI:
    structlog.configure(
        # A line per request would scroll Metro's QR code away.
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
        processors=[
            structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
        ],
    )
    settings = build_settings()
    mailer = DirectoryMailer(get_data_directory(settings) / "emails")
    app = create_app(settings, mailer, RecordingNotifier(), build_file_storage(settings))
    app.include_router(build_dev_router(mailer))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[RENEWED_TOKEN_HEADER],
    )
    return app
