from ruckcall.queries import build_expired_rows_delete
from ruckcall.rate_limits.models import RateLimitCounterModel
from ruckcall.resources import Resources


async def delete_expired_counters(resources: Resources) -> None:
    statement = build_expired_rows_delete(
        primary_key=RateLimitCounterModel.key, expires_at=RateLimitCounterModel.expires_at
    )
    async with resources.database.write_sessions.begin() as db:
        await db.execute(statement)
