import asyncio
from datetime import timedelta

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.clock import get_current_time
from ruckcall.emails.composer import compose_email
from ruckcall.emails.mailer import RecipientRefusedError
from ruckcall.emails.models import EmailKind, QueuedEmailModel
from ruckcall.resources import Resources

logger = structlog.get_logger()

# Longer than any SMTP exchange. If a worker crashes, another retries when the lease expires.
DELIVERY_LEASE = timedelta(minutes=10)
BASE_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 15 * 60


async def deliver_queued_emails(resources: Resources) -> None:
    while True:
        delivery = asyncio.create_task(deliver_next_email(resources))
        try:
            if not await asyncio.shield(delivery):
                return
        except asyncio.CancelledError:
            # An email that is sent at shutdown but not recorded would be sent again.
            await delivery
            raise


async def deliver_next_email(resources: Resources) -> bool:
    """Attempt one delivery and record its outcome. Return False when no email is due."""
    async with resources.database.write_sessions.begin() as db:
        queued_email = await lease_next_email(db=db)
    if queued_email is None:
        return False
    try:
        await send_queued_email(resources=resources, queued_email=queued_email)
    except Exception as error:
        logger.exception("email_delivery_failed", email_id=str(queued_email.id))
        async with resources.database.write_sessions.begin() as db:
            await record_failure(db=db, queued_email=queued_email, error=error)
    else:
        async with resources.database.write_sessions.begin() as db:
            await db.execute(delete(QueuedEmailModel).filter_by(id=queued_email.id))
    return True


async def lease_next_email(*, db: AsyncSession) -> QueuedEmailModel | None:
    """Claim one due email. Sign-in links go first, since their user is waiting."""
    now = get_current_time()
    queued_email = await db.scalar(
        select(QueuedEmailModel)
        .where(QueuedEmailModel.next_attempt_at <= now)
        .order_by(QueuedEmailModel.kind != EmailKind.SIGN_IN_LINK, QueuedEmailModel.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if queued_email is not None:
        queued_email.attempt_count += 1
        queued_email.next_attempt_at = now + DELIVERY_LEASE
    return queued_email


async def send_queued_email(*, resources: Resources, queued_email: QueuedEmailModel) -> None:
    """Send the email with no transaction open, unless it no longer applies."""
    async with resources.database.write_sessions.begin() as db:
        # The lock orders this against a resend, which deletes the row and its tokens.
        if await db.get(QueuedEmailModel, queued_email.id, with_for_update=True) is None:
            return
        email = await compose_email(db=db, settings=resources.settings, queued_email=queued_email)
    if email is not None:
        await asyncio.to_thread(resources.mailer.send_email, email)


async def record_failure(
    *, db: AsyncSession, queued_email: QueuedEmailModel, error: Exception
) -> None:
    statement = update(QueuedEmailModel).filter_by(id=queued_email.id).values(has_failed=True)
    if not isinstance(error, RecipientRefusedError):
        retry_at = get_current_time() + get_retry_delay(queued_email.attempt_count)
        await db.execute(statement.values(next_attempt_at=retry_at))
    elif queued_email.kind == EmailKind.INVITATION:
        # A refused invitation keeps its row, from which the member's state is `undelivered`.
        await db.execute(statement.values(next_attempt_at=None))
    else:
        await db.execute(delete(QueuedEmailModel).filter_by(id=queued_email.id))


def get_retry_delay(attempt_count: int) -> timedelta:
    delay_seconds = BASE_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
