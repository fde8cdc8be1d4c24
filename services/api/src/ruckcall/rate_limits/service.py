"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.clock import get_current_time
from ruckcall.database import Database
from ruckcall.errors import ErrorCode, RateLimitError
from ruckcall.rate_limits.models import RateLimitCounterModel as Counter


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta

    def build_key(self, subject: str) -> str:
        """Hash `subject`, so that the table holds no email or IP address."""
        return f"{self.name}:{hashlib.sha256(subject.encode()).hexdigest()}"


# Sized for every family of a club behind the clubhouse's one IP address.
ADDRESS_LIMIT = RateLimit(name="address", max_request_count=1000, window=timedelta(minutes=10))
LOGIN_LIMIT = RateLimit(name="login", max_request_count=10, window=timedelta(minutes=15))
PASSWORD_CHANGE_LIMIT = RateLimit(
    name="password", max_request_count=10, window=timedelta(minutes=15)
)
SIGN_IN_LINK_LIMIT = RateLimit(name="link", max_request_count=5, window=timedelta(minutes=15))


async def enforce_rate_limit(*, database: Database, limit: RateLimit, subject: str) -> None:
    """Count one request in a transaction of its own, so that a refused request counts too.

    Call it before the request's first query: holding two connections can exhaust the pool.
    """
    now = get_current_time()
    is_expired = Counter.expires_at <= now
    statement = (
        insert(Counter)
        .values(key=limit.build_key(subject), request_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[Counter.key],
            set_={
                "request_count": case((is_expired, 1), else_=Counter.request_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=Counter.expires_at),
            },
        )
        .returning(Counter.request_count)
    )
    async with database.write_sessions.begin() as db:
        request_count = (await db.execute(statement)).scalar_one()
    if request_count > limit.max_request_count:
        detail = f"more than {limit.max_request_count} requests in {limit.window}"
        raise RateLimitError(ErrorCode.RATE_LIMITED, detail)


async def reset_rate_limit(*, db: AsyncSession, limit: RateLimit, subject: str) -> None:
    await db.execute(delete(Counter).where(Counter.key == limit.build_key(subject)))
