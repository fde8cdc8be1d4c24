from sqlalchemy import delete, select

from ruckcall.clock import get_current_time
from ruckcall.rate_limits.models import RateLimitCounterModel as Counter
from ruckcall.resources import Resources


async def delete_expired_counters(resources: Resources) -> None:
    expired_keys = (
        select(Counter.key)
        .where(Counter.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    async with resources.database.write_sessions.begin() as db:
        await db.execute(delete(Counter).where(Counter.key.in_(expired_keys)))
