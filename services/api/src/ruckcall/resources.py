"""The objects that a worker shares between requests, and the dependencies that provide them."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.database import Database
from ruckcall.emails.mailer import Mailer
from ruckcall.events.broadcaster import RevisionBroadcaster
from ruckcall.files.storage import FileStorage
from ruckcall.notifications.notifier import Notifier
from ruckcall.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Resources:
    settings: Settings
    database: Database
    broadcaster: RevisionBroadcaster
    mailer: Mailer
    notifier: Notifier
    file_storage: FileStorage


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def begin_request_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    database = (await get_resources(request)).database
    session_factory = database.read_sessions if request.method == "GET" else database.write_sessions
    async with session_factory.begin() as db:
        yield db


# The function scope commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(begin_request_transaction, scope="function")]
