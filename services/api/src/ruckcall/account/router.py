from fastapi import APIRouter

from ruckcall.account import service
from ruckcall.account.schemas import Account, AccountChanges, DeactivationRequest, PasswordChange
from ruckcall.auth.dependencies import MEMBERS_ONLY, CurrentClaims
from ruckcall.resources import DatabaseSession

router = APIRouter(tags=["account"], dependencies=[MEMBERS_ONLY])


@router.get("/account")
async def get_account(db: DatabaseSession, claims: CurrentClaims) -> Account:
    return await service.get_account(db=db, claims=claims)


@router.patch("/account", status_code=204)
async def update_account(
    changes: AccountChanges, db: DatabaseSession, claims: CurrentClaims
) -> None:
    await service.update_account(db=db, claims=claims, changes=changes)


@router.post("/auth/password", status_code=204)
async def change_password(
    change: PasswordChange, db: DatabaseSession, claims: CurrentClaims
) -> None:
    await service.change_password(db=db, claims=claims, change=change)


@router.post("/auth/deactivate", status_code=204)
async def deactivate_account(
    db: DatabaseSession, claims: CurrentClaims, body: DeactivationRequest | None = None
) -> None:
    await service.deactivate_account(
        db=db, claims=claims, erase_personal_data=body is not None and body.erase_personal_data
    )
