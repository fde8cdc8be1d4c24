from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form
from fastapi.responses import HTMLResponse

from ruckcall.auth.dependencies import MANAGERS_ONLY, DivisionWrite
from ruckcall.notifications import pages, reminders
from ruckcall.notifications.schemas import AnswerForm, ReminderResult
from ruckcall.notifications.signed_links import SignedLink, resolve_signed_link
from ruckcall.rate_limits.dependencies import ADDRESS_RATE_LIMIT
from ruckcall.resources import AppResources, DatabaseSession
from ruckcall.schemas import Token

router = APIRouter(tags=["notifications"])
# Mail scanners follow links, so a GET request changes nothing.
page_router = APIRouter(default_response_class=HTMLResponse, dependencies=[ADDRESS_RATE_LIMIT])


async def get_answer_link(token: Token, db: DatabaseSession, resources: AppResources) -> SignedLink:
    return await resolve_signed_link(
        db=db, settings=resources.settings, audience="answer", token=token
    )


async def get_unsubscribe_link(
    token: Token, db: DatabaseSession, resources: AppResources
) -> SignedLink:
    return await resolve_signed_link(
        db=db, settings=resources.settings, audience="unsubscribe", token=token
    )


AnswerLink = Annotated[SignedLink, Depends(get_answer_link)]
UnsubscribeLink = Annotated[SignedLink, Depends(get_unsubscribe_link)]


@router.post("/sessions/{session_id}/reminders", dependencies=[MANAGERS_ONLY])
async def remind_families(session_id: UUID, context: DivisionWrite) -> ReminderResult:
    recipient_count = await reminders.remind_families(context=context, session_id=session_id)
    return ReminderResult(recipient_count=recipient_count)


@page_router.get("/answer")
async def get_answer_page(link: AnswerLink, db: DatabaseSession) -> HTMLResponse:
    return await pages.render_answer_page(db=db, link=link)


@page_router.post("/answer")
async def submit_answer(
    form: Annotated[AnswerForm, Form()], link: AnswerLink, db: DatabaseSession
) -> HTMLResponse:
    await pages.record_answer(db=db, link=link, player_id=form.player_id, answer=form.answer)
    return await pages.render_answer_page(db=db, link=link)


@page_router.get("/unsubscribe")
async def get_unsubscribe_page(link: UnsubscribeLink, db: DatabaseSession) -> HTMLResponse:
    return await pages.render_unsubscribe_page(db=db, link=link)


@page_router.post("/unsubscribe")
async def unsubscribe_member(link: UnsubscribeLink, db: DatabaseSession) -> HTMLResponse:
    link.member.session_emails_enabled = False
    return await pages.render_unsubscribe_page(db=db, link=link)


router.include_router(page_router)
