"""Background jobs. Every worker runs them, so each claims its rows with SKIP LOCKED."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler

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
}


@asynccontextmanager
async def run_scheduler(resources: Resources) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            job, "interval", [resources], seconds=interval_seconds, next_run_time=get_current_time()
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
