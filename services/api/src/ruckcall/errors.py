"""Expected failures. The app translates `code`; `detail` is for developers."""

from enum import StrEnum, auto

from ruckcall.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_CREDENTIALS = auto()
    TOKEN_EXPIRED = auto()
    TOKEN_REVOKED = auto()
    MEMBER_DEACTIVATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()
    DUPLICATE_ID = auto()
    LIMIT_REACHED = auto()
    WRONG_PASSWORD = auto()
    LAST_ADMIN = auto()
    MEMBER_ALREADY_ACTIVE = auto()
    MEMBER_NOT_STAFF = auto()
    UNKNOWN_POSITION = auto()
    SESSION_CANCELLED = auto()
    SESSION_ENDED = auto()
    RESPONSES_CLOSED = auto()
    BLOCK_NOT_STARTED = auto()
    BLOCK_ALREADY_STARTED = auto()
    TEAMS_CHANGED = auto()
    REMINDER_TOO_SOON = auto()
    CONTENT_TOO_LARGE = auto()
    UNSUPPORTED_FILE_TYPE = auto()
    FILE_UNAVAILABLE = auto()
    UNKNOWN_DOCUMENT_KIND = auto()
    RECEIPT_ALREADY_REVIEWED = auto()
    CURRENCY_LOCKED = auto()
    ROSTER_EMPTY = auto()
    ROSTER_TOO_LARGE = auto()
    ROSTER_TOO_MANY_ROWS = auto()
    ROSTER_WORKBOOK_TOO_LARGE = auto()
    ROSTER_LEGACY_WORKBOOK = auto()
    ROSTER_UNSUPPORTED_FORMAT = auto()
    ROSTER_MALFORMED = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    status_code: int

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.FORBIDDEN, detail)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, entity_name: str, entity_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{entity_name} {entity_id} was not found")


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaTypeError(ApiError):
    status_code = 415


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429
