from collections.abc import Mapping
from time import perf_counter

import structlog
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ruckcall.error_handlers import build_error_response
from ruckcall.errors import ErrorCode

logger = structlog.get_logger()

PRIVACY_HEADERS = [
    (b"cache-control", b"private, no-store"),
    (b"x-content-type-options", b"nosniff"),
    (b"referrer-policy", b"no-referrer"),
]


class PrivacyHeadersMiddleware:
    """Keeps responses out of HTTP caches, the phone's unencrypted one included."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], *PRIVACY_HEADERS]
            await send(message)

        await self.app(scope, receive, send_with_headers)


class PathBodyLimitMiddleware:
    """Applies `limit_by_path[path]`, or else `default_limit`, to the request body size in bytes."""

    def __init__(
        self, app: ASGIApp, *, default_limit: int, limit_by_path: Mapping[str, int]
    ) -> None:
        self.app = app
        self.default_limit = default_limit
        self.limit_by_path = limit_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        limit = self.limit_by_path.get(scope.get("path", ""), self.default_limit)
        await RequestBodyLimitMiddleware(self.app, limit)(scope, receive, send)


class RequestLogMiddleware:
    """Logs each request by its route template, and answers unhandled errors with JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            logger.exception("request_failed")
            if status_code is None:
                is_transient = isinstance(error, OperationalError | PoolTimeoutError | OSError)
                response = build_error_response(
                    Request(scope),
                    503 if is_transient else 500,
                    ErrorCode.SERVER_ERROR,
                    "the request failed",
                )
                await response(scope, receive, send_and_record_status)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status_code=status_code,
            duration_ms=round((perf_counter() - start_time) * 1000, 1),
        )
