"""Converts exceptions to `{code, detail}` responses."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from ruckcall.errors import ApiError, ErrorCode

ERROR_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.CONTENT_TOO_LARGE}
MAX_REPORTED_VALIDATION_ERRORS = 10


def build_error_response(status_code: int, code: ErrorCode, detail: str) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code=status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(error.status_code, code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The default handler echoes the input, which can hold a password.
        detail = "; ".join(
            f"{'.'.join(map(str, entry['loc']))}: {entry['type']}"
            for entry in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return build_error_response(422, ErrorCode.INVALID_REQUEST, detail)
