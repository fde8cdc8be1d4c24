from collections.abc import Set
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.bearer_tokens import BearerClaims
from ruckcall.auth.models import AuthSessionModel
from ruckcall.clock import get_current_time
from ruckcall.errors import ErrorCode, ForbiddenError, UnauthorizedError
from ruckcall.members.models import MemberModel, MemberStatus
from ruckcall.members.roles import STAFF_ROLES, Role


@dataclass(frozen=True, kw_only=True)
class Caller:
    """The authenticated member of a request."""

    member_id: UUID
    division_id: UUID
    role: Role

    @property
    def is_staff(self) -> bool:
        return self.role in STAFF_ROLES

    def require_role(self, allowed_roles: Set[Role]) -> None:
        if self.role not in allowed_roles:
            raise ForbiddenError(f"role {self.role} is not in {', '.join(sorted(allowed_roles))}")


CALLER_QUERY = select(
    MemberModel.division_id,
    MemberModel.role,
    exists().where(AuthSessionModel.id == bindparam("auth_session_id")).label("has_auth_session"),
).where(MemberModel.id == bindparam("member_id"), MemberModel.status == MemberStatus.ACTIVE)


async def load_caller(*, db: AsyncSession, claims: BearerClaims) -> Caller:
    parameters = {"member_id": claims.member_id, "auth_session_id": claims.auth_session_id}
    row = (await db.execute(CALLER_QUERY, parameters)).one_or_none()
    if row is None:
        raise UnauthorizedError(ErrorCode.MEMBER_DEACTIVATED, "the membership has ended")
    if not row.has_auth_session:
        raise UnauthorizedError(ErrorCode.TOKEN_REVOKED, "the bearer token was revoked")
    if claims.expires_at <= get_current_time():
        raise UnauthorizedError(ErrorCode.TOKEN_EXPIRED, "the bearer token has expired")
    return Caller(member_id=claims.member_id, division_id=row.division_id, role=row.role)
