from fastapi import APIRouter

from ruckcall.auth.dependencies import ADMIN_ONLY, DivisionWrite
from ruckcall.divisions import service
from ruckcall.divisions.schemas import DivisionChanges

router = APIRouter(tags=["division"])


@router.patch("/division", status_code=204, dependencies=[ADMIN_ONLY])
async def update_division(changes: DivisionChanges, context: DivisionWrite) -> None:
    await service.update_division(context=context, changes=changes)
