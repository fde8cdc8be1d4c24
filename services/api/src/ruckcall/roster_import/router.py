from asyncio import to_thread
from typing import Annotated

from fastapi import APIRouter, Depends, Form, UploadFile
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from ruckcall.auth.dependencies import ADMIN_ONLY, CurrentCaller, DivisionWrite
from ruckcall.errors import ErrorCode, InvalidInputError
from ruckcall.resources import DatabaseSession
from ruckcall.roster_import import service
from ruckcall.roster_import.limits import MAX_ROSTER_BYTES
from ruckcall.roster_import.parsing import ParsedRoster, parse_roster
from ruckcall.roster_import.preview import build_preview
from ruckcall.roster_import.schemas import ImportOptions, ImportPreview, ImportResult

router = APIRouter(tags=["roster import"], dependencies=[ADMIN_ONLY])


async def parse_upload(
    file: UploadFile | None = None,
    text: Annotated[str, Form(description="Pasted cells, in place of `file`.")] = "",
    options: Annotated[str, Form(description="ImportOptions as JSON.")] = "{}",
) -> ParsedRoster:
    if file and text:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "file and text are mutually exclusive")
    try:
        import_options = ImportOptions.model_validate_json(options)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    source = await file.read(MAX_ROSTER_BYTES + 1) if file else text
    return await to_thread(parse_roster, source, import_options)


UploadedRoster = Annotated[ParsedRoster, Depends(parse_upload)]


@router.post("/players/import/preview")
async def preview_roster_import(
    roster: UploadedRoster, db: DatabaseSession, caller: CurrentCaller
) -> ImportPreview:
    """Return what the same input would import. Writes nothing."""
    return await build_preview(db=db, division_id=caller.division_id, roster=roster)


# `roster` precedes `context`, so that parsing finishes before the division is locked.
@router.post("/players/import")
async def import_roster(
    roster: UploadedRoster, context: DivisionWrite, caller: CurrentCaller
) -> ImportResult:
    """Import the preview's `players` in one transaction. Sends no email."""
    return await service.import_roster(context=context, member_id=caller.member_id, roster=roster)
