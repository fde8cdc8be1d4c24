from sqlalchemy import delete, select

from ruckcall.auth.models import MagicTokenModel
from ruckcall.clock import get_current_time
from ruckcall.resources import Resources


async def delete_expired_magic_tokens(resources: Resources) -> None:
    expired_hashes = (
        select(MagicTokenModel.token_hash)
        .where(MagicTokenModel.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    async with resources.database.write_sessions.begin() as db:
        await db.execute(
            delete(MagicTokenModel).where(MagicTokenModel.token_hash.in_(expired_hashes))
        )
