from collections.abc import Awaitable, Callable, Set
from typing import Annotated

from fastapi import Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ruckcall.auth.bearer_tokens import BearerClaims, decode_bearer_token, encode_bearer_token
from ruckcall.auth.caller import Caller, load_caller
from ruckcall.divisions.revisions import WriteContext, begin_write
from ruckcall.members.roles import ADMIN_ROLES, MANAGER_ROLES, STAFF_ROLES, Role
from ruckcall.resources import AppResources, DatabaseSession

RENEWED_TOKEN_HEADER = "X-Renewed-Token"

bearer_scheme = HTTPBearer(auto_error=False)


async def get_claims(
    resources: AppResources,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> BearerClaims:
    token = credentials.credentials if credentials else ""
    return decode_bearer_token(settings=resources.settings, token=token)


CurrentClaims = Annotated[BearerClaims, Depends(get_claims)]


async def get_caller(
    claims: CurrentClaims, db: DatabaseSession, resources: AppResources, response: Response
) -> Caller:
    caller = await load_caller(db=db, claims=claims)
    if claims.is_due_for_renewal:
        response.headers[RENEWED_TOKEN_HEADER] = encode_bearer_token(
            settings=resources.settings,
            member_id=claims.member_id,
            auth_session_id=claims.auth_session_id,
        )
    return caller


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def begin_division_write(db: DatabaseSession, caller: CurrentCaller) -> WriteContext:
    return await begin_write(db=db, division_id=caller.division_id)


DivisionWrite = Annotated[WriteContext, Depends(begin_division_write)]


def build_role_check(allowed_roles: Set[Role]) -> Callable[[Caller], Awaitable[None]]:
    async def check_role(caller: CurrentCaller) -> None:
        caller.require_role(allowed_roles)

    return check_role


ADMIN_ONLY = Depends(build_role_check(ADMIN_ROLES))
MANAGERS_ONLY = Depends(build_role_check(MANAGER_ROLES))
STAFF_ONLY = Depends(build_role_check(STAFF_ROLES))
MEMBERS_ONLY = Depends(get_caller)
