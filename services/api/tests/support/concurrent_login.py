import asyncio
from unittest.mock import patch

from sqlalchemy import text

from ruckcall.auth import service as auth_service
from ruckcall.auth.passwords import verify_password
from tests.support.accounts import build_signed_in_client, post_login


async def wait_until_blocked_or_done(database, task):
    blocked_query = text(
        "SELECT 1 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    while not task.done():
        async with database.read_sessions() as db:
            if await db.scalar(blocked_query):
                return


async def sign_in_during_request(app, email, send_request):
    """Return the client of a login that calls `send_request` while it verifies the password."""
    async with asyncio.TaskGroup() as task_group:

        async def verify_during_request(password, password_hash):
            request_task = task_group.create_task(send_request())
            await wait_until_blocked_or_done(app.state.resources.database, request_task)
            return await verify_password(password, password_hash)

        with patch.object(auth_service, "verify_password", verify_during_request):
            response = await post_login(app, email)
    return build_signed_in_client(app, response)
