"""The dev entry: `python -m dev.api` creates, migrates and seeds the database, then serves."""

import asyncio
import shutil
from typing import Annotated

import typer
import uvicorn

from dev.api.app import build_file_storage
from dev.api.database import create_database, drop_database, report_database_errors
from dev.api.seed.club import seed_club
from dev.api.settings import build_settings, get_data_directory
from ruckcall.database import migrate_database


def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: int = 1,
    reload: Annotated[bool, typer.Option(help="Restart when a source file changes.")] = False,
    reset: Annotated[bool, typer.Option(help="Drop the database and seed it again.")] = False,
) -> None:
    settings = build_settings()
    with report_database_errors(settings.database_url):
        if reset:
            drop_database(settings.database_url)
            shutil.rmtree(get_data_directory(settings), ignore_errors=True)
        create_database(settings.database_url)
        migrate_database(settings.database_url)
    asyncio.run(seed_club(settings=settings, storage=build_file_storage(settings)))
    uvicorn.run(
        "dev.api.app:create_dev_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        reload=reload,
        reload_dirs=["services/api/src", "dev/api"] if reload else None,
        log_level="warning",
    )


if __name__ == "__main__":
    typer.run(run_server)
