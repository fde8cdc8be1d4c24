from sqlalchemy import ColumnElement, delete, update

from ruckcall.divisions.revisions import WriteContext
from ruckcall.files.models import StoredFileModel
from ruckcall.tours.models import ReceiptModel, TravelDocumentModel


async def delete_attachments(
    *,
    context: WriteContext,
    model: type[ReceiptModel | TravelDocumentModel],
    condition: ColumnElement[bool],
) -> None:
    """Delete the matching rows and expire their files, which the file job then removes."""
    file_keys = await context.db.scalars(delete(model).where(condition).returning(model.file_key))
    await context.db.execute(
        update(StoredFileModel)
        .where(StoredFileModel.key.in_(file_keys.all()))
        .values(expires_at=context.now)
    )
