from sqlalchemy import text


async def wait_until_blocked_or_done(database, task):
    blocked_query = text(
        "SELECT 1 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    while not task.done():
        async with database.read_sessions() as db:
            if await db.scalar(blocked_query):
                return
