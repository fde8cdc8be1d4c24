import asyncio
import threading

from sqlalchemy import select

from ruckcall.emails.models import QueuedEmailModel
from ruckcall.scheduler import run_scheduler
from tests.support.accounts import post_invitation

TIMEOUT_SECONDS = 30


async def test_shutdown_records_the_email_in_flight_and_leaves_the_rest_due(
    admin_client, resources, monkeypatch, caplog
):
    send_started, shutdown_started = threading.Event(), threading.Event()

    def send_during_shutdown(_email):
        send_started.set()
        shutdown_started.wait(TIMEOUT_SECONDS)

    monkeypatch.setattr(resources.mailer, "send_email", send_during_shutdown)
    await post_invitation(admin_client, "huw@example.com", "kate@example.com")

    async with run_scheduler(resources):
        await asyncio.to_thread(send_started.wait, TIMEOUT_SECONDS)
        asyncio.get_running_loop().call_soon(shutdown_started.set)

    async with resources.database.read_sessions() as db:
        assert (await db.scalars(select(QueuedEmailModel.attempt_count))).all() == [0]
    assert "raised an exception" not in caplog.text
