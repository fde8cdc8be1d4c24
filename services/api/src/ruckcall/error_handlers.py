"""Converts exceptions to `{code, detail}` responses, or to a page on the routes that serve HTML."""

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, JSONResponse
from starlette.exceptions import HTTPException

from ruckcall.errors import ApiError, ErrorCode
from ruckcall.rendering import render_error_page

ERROR_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.CONTENT_TOO_LARGE}
MAX_REPORTED_VALIDATION_ERRORS = 10


def build_error_response(
    request: Request, status_code: int, code: ErrorCode, detail: str
) -> Response:
    if getattr(request.scope.get("route"), "response_class", None) is HTMLResponse:
        return render_error_page(request, status_code=status_code, code=code)
    return JSONResponse({"code": code, "detail": detail}, status_code=status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(request, error.status_code, error.code, error.detail)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = build_error_response(request, error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # The default handler echoes the input, which can hold a password.
        detail = "; ".join(
            f"{'.'.join(map(str, entry['loc']))}: {entry['type']}"
            for entry in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return build_error_response(request, 422, ErrorCode.INVALID_REQUEST, detail)
