"""Renders the Jinja templates of emails and web pages."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from ruckcall.errors import ApiError, ErrorCode
from ruckcall.localization.language import Language
from ruckcall.localization.translator import Translator

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "X-Robots-Tag": "noindex",
}
MESSAGE_SECTION_BY_ERROR_CODE = {
    ErrorCode.SESSION_CANCELLED: "cancelled_page",
    ErrorCode.SESSION_ENDED: "closed_page",
    ErrorCode.RESPONSES_CLOSED: "closed_page",
    ErrorCode.RATE_LIMITED: "rate_limited_page",
}
DEFAULT_MESSAGE_SECTION = "invalid_link_page"

environment = Environment(
    loader=PackageLoader("ruckcall"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, *, language: Language, **values: object) -> str:
    template = environment.get_template(template_name)
    return template.render(language=language, translate=Translator(language).translate, **values)


def render_page(
    template_name: str, *, language: Language, status_code: int = 200, **values: object
) -> HTMLResponse:
    html = render_template(f"pages/{template_name}", language=language, **values)
    return HTMLResponse(html, status_code=status_code, headers=PAGE_HEADERS)


def render_error_page(request: Request, *, status_code: int, section: str) -> HTMLResponse:
    language_code = request.query_params.get("language")
    language = next((value for value in Language if value == language_code), Language.ENGLISH)
    return render_page("message.html", language=language, status_code=status_code, section=section)


class PageRoute(APIRoute):
    """A route that a browser opens, so its errors render as a page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError:
                return render_error_page(request, status_code=422, section=DEFAULT_MESSAGE_SECTION)
            except ApiError as error:
                section = MESSAGE_SECTION_BY_ERROR_CODE.get(error.code, DEFAULT_MESSAGE_SECTION)
                return render_error_page(request, status_code=error.status_code, section=section)

        return handle_page_request
