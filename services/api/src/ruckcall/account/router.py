from fastapi import APIRouter, Depends

from ruckcall.account import service
from ruckcall.account.schemas import Account, AccountChanges, DeactivationRequest, PasswordChange
from ruckcall.auth.dependencies import MEMBERS_ONLY, CurrentClaims
from ruckcall.rate_limits.service import PASSWORD_CHANGE_LIMIT, enforce_rate_limit
from ruckcall.resources import AppResources, DatabaseSession

router = APIRouter(tags=["account"])


async def enforce_password_limit(resources: AppResources, claims: CurrentClaims) -> None:
    await enforce_rate_limit(
        database=resources.database,
        limit=PASSWORD_CHANGE_LIMIT,
        subject=str(claims.auth_session_id),
    )


@router.get("/account", dependencies=[MEMBERS_ONLY])
async def get_account(db: DatabaseSession, claims: CurrentClaims) -> Account:
    return await service.get_account(db=db, claims=claims)


@router.patch("/account", status_code=204, dependencies=[MEMBERS_ONLY])
async def update_account(
    changes: AccountChanges, db: DatabaseSession, claims: CurrentClaims
) -> None:
    await service.update_account(db=db, claims=claims, changes=changes)


@router.post(
    "/auth/password", status_code=204, dependencies=[Depends(enforce_password_limit), MEMBERS_ONLY]
)
async def change_password(
    change: PasswordChange, db: DatabaseSession, claims: CurrentClaims
) -> None:
    await service.change_password(db=db, claims=claims, change=change)


@router.post("/auth/deactivate", status_code=204, dependencies=[MEMBERS_ONLY])
async def deactivate_account(
    db: DatabaseSession, claims: CurrentClaims, body: DeactivationRequest | None = None
) -> None:
    await service.deactivate_account(
        db=db, claims=claims, erase_personal_data=body is not None and body.erase_personal_data
    )
