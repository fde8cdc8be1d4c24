from asyncio import to_thread

import structlog
from sqlalchemy import select

from ruckcall.clock import get_current_time
from ruckcall.files.models import StoredFileModel
from ruckcall.resources import Resources

logger = structlog.get_logger()


async def delete_unreferenced_files(resources: Resources) -> None:
    """Delete the expired files. A file that fails keeps its row, so the next run retries it."""
    async with resources.database.write_sessions.begin() as db:
        expired_files = await db.scalars(
            select(StoredFileModel)
            .where(StoredFileModel.expires_at <= get_current_time())
            .with_for_update(skip_locked=True)
        )
        for stored_file in expired_files.all():
            try:
                await to_thread(resources.file_storage.delete_file, stored_file.key)
            except OSError:
                logger.exception("file_deletion_failed", file_id=str(stored_file.id))
            else:
                await db.delete(stored_file)
