from asyncio import to_thread
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from ruckcall.auth.dependencies import CurrentCaller
from ruckcall.errors import NotFoundError
from ruckcall.files.schemas import FileKey, UploadResponse
from ruckcall.files.service import get_readable_file, register_upload, write_upload
from ruckcall.resources import AppResources, DatabaseSession

router = APIRouter(tags=["files"])


@router.post("/files")
async def upload_file(
    file: UploadFile,
    db: DatabaseSession,
    caller: CurrentCaller,
    resources: AppResources,
    upload_id: Annotated[UUID | None, Form(alias="uploadId")] = None,
) -> UploadResponse:
    file_key = await register_upload(
        db=db, caller=caller, upload=file, upload_id=upload_id or uuid4()
    )
    # The row commits before the write, so that a crash leaves no file that the job cannot find.
    await db.commit()
    await write_upload(storage=resources.file_storage, file_key=file_key, upload=file)
    return UploadResponse(file_key=file_key)


@router.get("/files/{file_key}", response_class=FileResponse)
async def download_file(
    file_key: FileKey, db: DatabaseSession, caller: CurrentCaller, resources: AppResources
) -> FileResponse:
    stored_file = await get_readable_file(db=db, caller=caller, file_key=file_key)
    path = resources.file_storage.get_path(stored_file.key)
    if not await to_thread(path.is_file):
        raise NotFoundError("file", file_key)
    return FileResponse(path, media_type=stored_file.content_type)
