from ruckcall.auth.models import MagicTokenModel
from ruckcall.queries import build_expired_rows_delete
from ruckcall.resources import Resources


async def delete_expired_magic_tokens(resources: Resources) -> None:
    statement = build_expired_rows_delete(
        primary_key=MagicTokenModel.token_hash, expires_at=MagicTokenModel.expires_at
    )
    async with resources.database.write_sessions.begin() as db:
        await db.execute(statement)
