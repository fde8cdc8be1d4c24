"""Composes the emails about created, moved, cancelled and unanswered sessions."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.clock import get_current_time
from ruckcall.divisions.models import DivisionModel
from ruckcall.emails.content import EmailContent, Link, SessionSummary
from ruckcall.emails.models import EmailKind, QueuedEmailModel
from ruckcall.localization.translator import Translator
from ruckcall.members.family_links import select_active_linked_players
from ruckcall.members.models import MemberModel
from ruckcall.notifications.recipients import build_unanswered_condition
from ruckcall.notifications.signed_links import Audience, build_signed_url
from ruckcall.settings import Settings
from ruckcall.training_sessions.jobs import MAX_SESSION_DURATION
from ruckcall.training_sessions.models import SessionStatus, TrainingSessionModel

MAX_LISTED_SESSION_COUNT = 12


async def list_relevant_sessions(
    *, db: AsyncSession, queued_email: QueuedEmailModel
) -> Sequence[TrainingSessionModel]:
    """Return the email's sessions, without those that it no longer applies to."""
    now = get_current_time()
    is_cancellation = queued_email.kind == EmailKind.SESSION_CANCELLED
    status = SessionStatus.CANCELLED if is_cancellation else SessionStatus.PLANNED
    # A cancellation is also emailed after the session's start.
    earliest_start = now - MAX_SESSION_DURATION if is_cancellation else now
    sessions = await db.scalars(
        select(TrainingSessionModel)
        .where(
            TrainingSessionModel.id.in_(queued_email.session_ids),
            TrainingSessionModel.status == status,
            TrainingSessionModel.starts_at > earliest_start,
        )
        .order_by(TrainingSessionModel.starts_at)
    )
    return sessions.all()


async def list_child_names(*, db: AsyncSession, queued_email: QueuedEmailModel) -> list[str]:
    query = select_active_linked_players(queued_email.member_id)
    if queued_email.kind == EmailKind.SESSION_REMINDER:
        query = query.where(build_unanswered_condition(queued_email.session_ids[0]))
    return [player.name for player in await db.scalars(query)]


async def compose_session_content(
    *, db: AsyncSession, settings: Settings, member: MemberModel, queued_email: QueuedEmailModel
) -> EmailContent | None:
    sessions = await list_relevant_sessions(db=db, queued_email=queued_email)
    child_names = await list_child_names(db=db, queued_email=queued_email)
    if not (sessions and child_names and member.session_emails_enabled):
        return None

    kind = queued_email.kind
    division = await db.get_one(DivisionModel, member.division_id)
    translator = Translator(member.language)
    summaries = [
        SessionSummary(
            date=translator.format_datetime(session.starts_at, division.time_zone),
            location=session.location,
            is_cancelled=session.status == SessionStatus.CANCELLED,
        )
        for session in sessions[:MAX_LISTED_SESSION_COUNT]
    ]
    unlisted_count = len(sessions) - len(summaries)
    values = {
        "count": len(sessions),
        "division": division.name,
        "children": translator.format_list(child_names),
        "date": summaries[0].date,
        "reason": sessions[0].cancellation_reason,
    }

    def build_link(audience: Audience) -> Link:
        url = build_signed_url(
            settings=settings, audience=audience, member=member, session_id=sessions[0].id
        )
        return Link(translator.translate(f"session_email.{audience}", **values), url)

    return EmailContent(
        subject=translator.translate(f"{kind}.subject", **values),
        heading=translator.translate(f"{kind}.heading", **values),
        introduction=translator.translate(f"{kind}.introduction", **values),
        sessions=summaries,
        unlisted_sessions_note=(
            translator.translate("session_email.more", count=unlisted_count)
            if unlisted_count
            else None
        ),
        action=None if kind == EmailKind.SESSION_CANCELLED else build_link("answer"),
        unsubscribe=build_link("unsubscribe"),
    )
