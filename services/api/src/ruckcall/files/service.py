import secrets
from asyncio import to_thread
from datetime import timedelta
from uuid import UUID

import filetype
from fastapi import UploadFile
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.caller import Caller
from ruckcall.clock import get_current_time
from ruckcall.errors import (
    ContentTooLargeError,
    ErrorCode,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
    UnsupportedMediaTypeError,
)
from ruckcall.files.models import StoredFileModel
from ruckcall.files.storage import FileStorage
from ruckcall.outbox.context import MutationContext
from ruckcall.queries import require_row_limit

MAX_FILE_BYTES = 10 * 1024 * 1024
ALLOWED_CONTENT_TYPES = ("image/jpeg", "image/png", "application/pdf")
SIGNATURE_BYTE_COUNT = 16
# Long enough for a phone that lost its signal between the upload and the receipt.
UNREFERENCED_FILE_LIFETIME = timedelta(days=90)
MAX_UNREFERENCED_FILES_PER_MEMBER = 200


async def detect_content_type(upload: UploadFile) -> str:
    content_type: str | None = filetype.guess_mime(await upload.read(SIGNATURE_BYTE_COUNT))
    await upload.seek(0)
    if content_type is None or content_type not in ALLOWED_CONTENT_TYPES:
        detail = f"file content must be one of {', '.join(ALLOWED_CONTENT_TYPES)}"
        raise UnsupportedMediaTypeError(ErrorCode.UNSUPPORTED_FILE_TYPE, detail)
    return content_type


async def register_upload(
    *, db: AsyncSession, caller: Caller, upload: UploadFile, upload_id: UUID
) -> str:
    """Insert the row of `upload` and return its key, which a repeated `upload_id` reuses."""
    if (upload.size or 0) > MAX_FILE_BYTES:
        detail = f"file has {upload.size} bytes; the limit is {MAX_FILE_BYTES}"
        raise ContentTooLargeError(ErrorCode.CONTENT_TOO_LARGE, detail)
    new_key = secrets.token_hex(16)
    expires_at = get_current_time() + UNREFERENCED_FILE_LIFETIME
    await db.execute(
        insert(StoredFileModel)
        .values(
            key=new_key,
            division_id=caller.division_id,
            uploaded_by=caller.member_id,
            upload_id=upload_id,
            content_type=await detect_content_type(upload),
            expires_at=expires_at,
        )
        .on_conflict_do_nothing(index_elements=["uploaded_by", "upload_id"])
    )
    keys = await db.scalars(
        select(StoredFileModel.key).filter_by(uploaded_by=caller.member_id, upload_id=upload_id)
    )
    key = keys.one()
    if key == new_key:
        await require_row_limit(
            db,
            StoredFileModel,
            StoredFileModel.uploaded_by == caller.member_id,
            StoredFileModel.expires_at.is_not(None),
            max_row_count=MAX_UNREFERENCED_FILES_PER_MEMBER,
        )
    return key


async def write_upload(*, storage: FileStorage, file_key: str, upload: UploadFile) -> None:
    """Write the content of `upload`, unless an earlier attempt has stored `file_key`."""
    if not await to_thread(storage.get_path(file_key).is_file):
        await to_thread(storage.write_file, file_key, upload.file)


async def get_readable_file(*, db: AsyncSession, caller: Caller, file_key: str) -> StoredFileModel:
    stored_file = await db.scalar(
        select(StoredFileModel).where(
            StoredFileModel.key == file_key,
            StoredFileModel.division_id == caller.division_id,
            StoredFileModel.expires_at.is_(None)
            | (StoredFileModel.expires_at > get_current_time()),
        )
    )
    if stored_file is None:
        raise NotFoundError("file", file_key)
    if not caller.is_staff and stored_file.uploaded_by != caller.member_id:
        raise ForbiddenError("the file was uploaded by another member")
    return stored_file


async def attach_file(*, context: MutationContext, file_key: str) -> None:
    """Retain a file that the caller uploaded and that nothing references yet."""
    attached_key = await context.db.scalar(
        update(StoredFileModel)
        .where(
            StoredFileModel.key == file_key,
            StoredFileModel.uploaded_by == context.caller.member_id,
            StoredFileModel.expires_at > context.now,
        )
        .values(expires_at=None)
        .returning(StoredFileModel.key)
    )
    if attached_key is None:
        detail = "fileKey is unknown, already attached or uploaded by another member"
        raise InvalidInputError(ErrorCode.FILE_UNAVAILABLE, detail)
