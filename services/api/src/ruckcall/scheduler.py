"""Background jobs. Every worker runs them, so each claims its rows with SKIP LOCKED."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from ruckcall.auth.jobs import delete_expired_magic_tokens
from ruckcall.clock import get_current_time
from ruckcall.emails.jobs import deliver_queued_emails
from ruckcall.files.jobs import delete_unreferenced_files
from ruckcall.notifications.jobs import enqueue_due_reminders
from ruckcall.rate_limits.jobs import delete_expired_counters
from ruckcall.resources import Resources
from ruckcall.training_sessions.jobs import end_overdue_sessions

INTERVAL_SECONDS_BY_JOB = {
    deliver_queued_emails: 2,
    end_overdue_sessions: 60,
    enqueue_due_reminders: 60,
    delete_unreferenced_files: 60,
    delete_expired_counters: 3600,
    delete_expired_magic_tokens: 3600,
}


@asynccontextmanager
async def run_scheduler(resources: Resources) -> AsyncIterator[None]:
    """Run the jobs. On exit, cancel the running ones and wait for their cleanup."""
    running_tasks: set[asyncio.Future[None]] = set()

    async def run_job(job: Callable[[Resources], Awaitable[None]]) -> None:
        task = asyncio.ensure_future(job(resources))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        # APScheduler would log the cancellation at shutdown as a failed job.
        with suppress(asyncio.CancelledError):
            await task

    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            name=job.__name__,
            seconds=interval_seconds,
            next_run_time=get_current_time(),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        await asyncio.gather(*running_tasks, return_exceptions=True)
