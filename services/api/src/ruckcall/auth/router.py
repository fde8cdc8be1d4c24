from urllib.parse import urlencode

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from ruckcall.auth import service
from ruckcall.auth.dependencies import MEMBERS_ONLY, CurrentClaims
from ruckcall.auth.schemas import (
    LoginRequest,
    MagicRequest,
    SignInLinkRequest,
    SignInResponse,
    SwitchDivisionRequest,
)
from ruckcall.localization.language import Language
from ruckcall.rate_limits.dependencies import ADDRESS_RATE_LIMIT, ClientAddress
from ruckcall.rate_limits.service import (
    LOGIN_LIMIT,
    SIGN_IN_LINK_LIMIT,
    enforce_rate_limit,
    reset_rate_limit,
)
from ruckcall.rendering import render_page
from ruckcall.resources import AppResources, DatabaseSession
from ruckcall.schemas import Token

router = APIRouter(tags=["auth"])
page_router = APIRouter(default_response_class=HTMLResponse)


@router.post("/auth/login", dependencies=[ADDRESS_RATE_LIMIT])
async def sign_in_with_password(
    login: LoginRequest, db: DatabaseSession, resources: AppResources, address: ClientAddress
) -> SignInResponse:
    subject = f"{address} {login.email.lower()}"
    await enforce_rate_limit(database=resources.database, limit=LOGIN_LIMIT, subject=subject)
    response = await service.sign_in_with_password(db=db, settings=resources.settings, login=login)
    await reset_rate_limit(db=db, limit=LOGIN_LIMIT, subject=subject)
    return response


@router.post("/auth/magic", dependencies=[ADDRESS_RATE_LIMIT])
async def sign_in_with_magic_token(
    body: MagicRequest, db: DatabaseSession, resources: AppResources
) -> SignInResponse:
    return await service.sign_in_with_magic_token(
        db=db, settings=resources.settings, token=body.token
    )


@router.post("/auth/sign-in-link", status_code=204, dependencies=[ADDRESS_RATE_LIMIT])
async def request_sign_in_link(
    link_request: SignInLinkRequest, db: DatabaseSession, resources: AppResources
) -> None:
    """Answer the same for known and unknown addresses."""
    await enforce_rate_limit(
        database=resources.database, limit=SIGN_IN_LINK_LIMIT, subject=link_request.email
    )
    await service.request_sign_in_link(db=db, link_request=link_request)


@page_router.get("/auth/link", dependencies=[ADDRESS_RATE_LIMIT])
async def get_link_page(
    resources: AppResources, token: Token, language: Language = Language.ENGLISH
) -> HTMLResponse:
    """Render the page that opens the app. It neither checks nor consumes `token`."""
    query = urlencode({"token": token})
    return render_page(
        "link.html",
        language=language,
        app_url=f"ruckcall://magic?{query}",
        page_url=resources.settings.build_public_url(f"/auth/link?{query}"),
    )


@router.post("/auth/switch-division", dependencies=[MEMBERS_ONLY])
async def switch_division(
    body: SwitchDivisionRequest, db: DatabaseSession, resources: AppResources, claims: CurrentClaims
) -> SignInResponse:
    return await service.switch_division(
        db=db, settings=resources.settings, claims=claims, member_id=body.member_id
    )


@router.post("/auth/logout", status_code=204, dependencies=[MEMBERS_ONLY])
async def sign_out(db: DatabaseSession, claims: CurrentClaims) -> None:
    await service.end_auth_session(db=db, auth_session_id=claims.auth_session_id)


router.include_router(page_router)
