from uuid import UUID

from fastapi import APIRouter, Response

from ruckcall.auth.dependencies import STAFF_ONLY, CurrentCaller
from ruckcall.history import export, service
from ruckcall.history.schemas import AttendanceHistory, PlayerAttendance
from ruckcall.localization.language import Language
from ruckcall.resources import DatabaseSession

router = APIRouter(tags=["history"], dependencies=[STAFF_ONLY])


@router.get("/players/{player_id}/attendance")
async def get_player_attendance(
    player_id: UUID, db: DatabaseSession, caller: CurrentCaller
) -> PlayerAttendance:
    return await service.get_player_attendance(
        db=db, division_id=caller.division_id, player_id=player_id
    )


@router.get("/attendance/history")
async def get_attendance_history(db: DatabaseSession, caller: CurrentCaller) -> AttendanceHistory:
    return await service.get_attendance_history(db=db, division_id=caller.division_id)


@router.get(
    "/attendance/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_attendance(
    db: DatabaseSession, caller: CurrentCaller, language: Language = Language.ENGLISH
) -> Response:
    """Return UTF-8 with a byte order mark, which the saved file must keep for Excel."""
    export_format = export.FORMAT_BY_LANGUAGE[language]
    content = await export.export_attendance(
        db=db, division_id=caller.division_id, export_format=export_format
    )
    headers = {"Content-Disposition": f'attachment; filename="{export_format.file_name}"'}
    return Response(content, media_type="text/csv", headers=headers)
