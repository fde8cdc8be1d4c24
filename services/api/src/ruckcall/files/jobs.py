from asyncio import to_thread

from sqlalchemy import select

from ruckcall.clock import get_current_time
from ruckcall.files.models import StoredFileModel
from ruckcall.resources import Resources


async def delete_unreferenced_files(resources: Resources) -> None:
    async with resources.database.write_sessions.begin() as db:
        expired_files = await db.scalars(
            select(StoredFileModel)
            .where(StoredFileModel.expires_at <= get_current_time())
            .with_for_update(skip_locked=True)
        )
        for stored_file in expired_files.all():
            await to_thread(resources.file_storage.delete_file, stored_file.key)
            await db.delete(stored_file)
