from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from ruckcall.clock import get_current_time
from ruckcall.errors import ErrorCode, UnauthorizedError
from ruckcall.settings import Settings

TOKEN_LIFETIME = timedelta(days=60)
TOKEN_RENEWAL_AGE = timedelta(days=1)
JWT_ALGORITHM = "HS256"
AUDIENCE = "api"


@dataclass(frozen=True, kw_only=True)
class BearerClaims:
    member_id: UUID
    auth_session_id: UUID
    expires_at: datetime

    @property
    def is_due_for_renewal(self) -> bool:
        return self.expires_at - get_current_time() < TOKEN_LIFETIME - TOKEN_RENEWAL_AGE


def encode_bearer_token(*, settings: Settings, member_id: UUID, auth_session_id: UUID) -> str:
    payload = {
        "aud": AUDIENCE,
        "sub": str(member_id),
        "sid": str(auth_session_id),
        "exp": get_current_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(payload, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def decode_bearer_token(*, settings: Settings, token: str) -> BearerClaims:
    """Verify the signature. `load_caller` checks expiry, since deactivation takes precedence."""
    try:
        payload = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            [JWT_ALGORITHM],
            audience=AUDIENCE,
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        # Reported as expired, so that phones keep their outbox when JWT_SECRET is rotated.
        raise UnauthorizedError(
            ErrorCode.TOKEN_EXPIRED, "the bearer token is missing or invalid"
        ) from error
    return BearerClaims(
        member_id=UUID(payload["sub"]),
        auth_session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
