"""The web pages that session emails link to."""

from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.caller import Caller
from ruckcall.clock import get_current_time
from ruckcall.divisions.models import DivisionModel
from ruckcall.divisions.revisions import begin_write
from ruckcall.localization.translator import Translator
from ruckcall.members.family_links import select_active_linked_players
from ruckcall.members.roles import Role
from ruckcall.notifications.signed_links import SignedLink
from ruckcall.outbox.context import build_mutation_context
from ruckcall.queries import get_in_division
from ruckcall.rendering import render_page
from ruckcall.responses.models import Answer, ResponseModel
from ruckcall.responses.schemas import SetResponse
from ruckcall.responses.service import require_open_to_families, set_response
from ruckcall.training_sessions.models import TrainingSessionModel


async def render_answer_page(*, db: AsyncSession, link: SignedLink) -> HTMLResponse:
    member = link.member
    session = await get_in_division(db, TrainingSessionModel, link.session_id, member.division_id)
    require_open_to_families(session=session, at=get_current_time())
    division = await db.get_one(DivisionModel, member.division_id)
    children = (await db.scalars(select_active_linked_players(member.id))).all()
    responses = await db.execute(
        select(ResponseModel.player_id, ResponseModel.answer).where(
            ResponseModel.session_id == session.id,
            ResponseModel.player_id.in_([child.id for child in children]),
        )
    )
    return render_page(
        "answer.html",
        language=member.language,
        division_name=division.name,
        date=Translator(member.language).format_datetime(
            session.starts_at, division.time_zone, width="short"
        ),
        location=session.location,
        children=children,
        answer_by_player_id={row.player_id: row.answer for row in responses},
    )


async def record_answer(
    *, db: AsyncSession, link: SignedLink, player_id: UUID, answer: Answer
) -> None:
    """Answer with a family's permissions, whatever the member's role, and keep the note."""
    context = await begin_write(db=db, division_id=link.member.division_id)
    caller = Caller(member_id=link.member.id, division_id=context.division_id, role=Role.FAMILY)
    note = await db.scalar(
        select(ResponseModel.note).filter_by(session_id=link.session_id, player_id=player_id)
    )
    await set_response(
        context=build_mutation_context(context=context, caller=caller, occurred_at=context.now),
        mutation=SetResponse(
            kind="set_response",
            session_id=link.session_id,
            player_id=player_id,
            answer=answer,
            note=note,
            at=context.now,
        ),
    )


async def render_unsubscribe_page(*, db: AsyncSession, link: SignedLink) -> HTMLResponse:
    division = await db.get_one(DivisionModel, link.member.division_id)
    return render_page(
        "unsubscribe.html",
        language=link.member.language,
        division_name=division.name,
        is_subscribed=link.member.session_emails_enabled,
    )
