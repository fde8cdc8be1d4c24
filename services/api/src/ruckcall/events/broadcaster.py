import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
import structlog

from ruckcall.database import CONNECT_TIMEOUT_SECONDS, build_libpq_url
from ruckcall.events.schemas import REVISION_CHANNEL, RevisionNotification

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1
TCP_KEEPALIVE_IDLE_SECONDS = 30


@dataclass(eq=False)
class Subscription:
    """One stream's latest state. Notifications coalesce, so a slow client buffers nothing."""

    revision: int = 0
    # True when the stream must reload the caller and the revision from the database.
    is_stale: bool = True
    changed: asyncio.Event = field(default_factory=asyncio.Event)


class RevisionBroadcaster:
    """Fans out a worker's single LISTEN connection to its event streams."""

    def __init__(self, database_url: str) -> None:
        self._connection_url = build_libpq_url(database_url)
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, division_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions[division_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[division_id].remove(subscription)

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error:
                logger.warning("listen_connection_lost")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=TCP_KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {REVISION_CHANNEL}")
            self._invalidate_subscriptions()
            async for message in connection.notifies():
                self._publish_revision(RevisionNotification.model_validate_json(message.payload))

    def _invalidate_subscriptions(self) -> None:
        """Make every stream reload, since notifications sent while disconnected are lost."""
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.is_stale = True
                subscription.changed.set()

    def _publish_revision(self, notification: RevisionNotification) -> None:
        for subscription in self._subscriptions.get(notification.division_id, ()):
            subscription.revision = max(subscription.revision, notification.revision)
            subscription.is_stale |= notification.affects_access
            subscription.changed.set()
