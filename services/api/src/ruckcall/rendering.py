"""Renders the Jinja templates of emails and web pages."""

from base64 import b64encode
from functools import cache
from importlib.resources import files

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from ruckcall.errors import ErrorCode
from ruckcall.localization.language import Language
from ruckcall.localization.translator import Translator

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src data:; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
    "X-Robots-Tag": "noindex",
}
MESSAGE_SECTION_BY_ERROR_CODE = {
    ErrorCode.SESSION_CANCELLED: "cancelled_page",
    ErrorCode.SESSION_ENDED: "closed_page",
    ErrorCode.RESPONSES_CLOSED: "closed_page",
    ErrorCode.RATE_LIMITED: "rate_limited_page",
    ErrorCode.SERVER_ERROR: "server_error_page",
}
DEFAULT_MESSAGE_SECTION = "invalid_link_page"


@cache
def build_font_url(file_name: str) -> str:
    """Return the font as a data URL, so that a page loads in one request."""
    font = files("ruckcall").joinpath(f"templates/fonts/{file_name}").read_bytes()
    return f"data:font/woff2;base64,{b64encode(font).decode()}"


environment = Environment(
    loader=PackageLoader("ruckcall"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters["font_url"] = build_font_url


def render_template(template_name: str, *, language: Language, **values: object) -> str:
    template = environment.get_template(template_name)
    return template.render(language=language, translate=Translator(language).translate, **values)


def render_page(
    template_name: str, *, language: Language, status_code: int = 200, **values: object
) -> HTMLResponse:
    html = render_template(f"pages/{template_name}", language=language, **values)
    return HTMLResponse(html, status_code=status_code, headers=PAGE_HEADERS)


def render_error_page(request: Request, *, status_code: int, code: ErrorCode) -> HTMLResponse:
    language_code = request.query_params.get("language")
    language = next((value for value in Language if value == language_code), Language.ENGLISH)
    section = MESSAGE_SECTION_BY_ERROR_CODE.get(code, DEFAULT_MESSAGE_SECTION)
    return render_page("message.html", language=language, status_code=status_code, section=section)
