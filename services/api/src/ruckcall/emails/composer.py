from urllib.parse import urlencode

from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.auth.magic_tokens import (
    INVITATION_LIFETIME,
    SIGN_IN_LINK_LIFETIME,
    create_magic_token,
)
from ruckcall.divisions.models import DivisionModel
from ruckcall.emails.content import EmailContent, Link
from ruckcall.emails.mailer import Email
from ruckcall.emails.models import MAGIC_LINK_KINDS, EmailKind, QueuedEmailModel
from ruckcall.localization.translator import Translator
from ruckcall.members.models import MemberModel, MemberStatus
from ruckcall.notifications.session_emails import compose_session_content
from ruckcall.rendering import render_template
from ruckcall.settings import Settings


async def compose_email(
    *, db: AsyncSession, settings: Settings, queued_email: QueuedEmailModel
) -> Email | None:
    """Return the email in the recipient's language, or None when it no longer applies."""
    member = await db.get_one(MemberModel, queued_email.member_id)
    if member.email is None or member.status == MemberStatus.DEACTIVATED:
        return None
    compose_content = (
        compose_magic_link_content
        if queued_email.kind in MAGIC_LINK_KINDS
        else compose_session_content
    )
    content = await compose_content(
        db=db, settings=settings, member=member, queued_email=queued_email
    )
    if content is None:
        return None
    return Email(
        recipient=member.email,
        subject=content.subject,
        text=render_template("emails/email.txt", language=member.language, content=content),
        html=render_template("emails/email.html", language=member.language, content=content),
        unsubscribe_url=content.unsubscribe.url if content.unsubscribe else None,
    )


async def compose_magic_link_content(
    *, db: AsyncSession, settings: Settings, member: MemberModel, queued_email: QueuedEmailModel
) -> EmailContent | None:
    kind = queued_email.kind
    if kind == EmailKind.INVITATION and member.status != MemberStatus.INVITED:
        return None
    lifetime = INVITATION_LIFETIME if kind == EmailKind.INVITATION else SIGN_IN_LINK_LIFETIME
    token = create_magic_token(db=db, member_id=member.id, lifetime=lifetime)
    query = urlencode({"language": member.language, "token": token})
    division = await db.get_one(DivisionModel, member.division_id)
    translate = Translator(member.language).translate
    return EmailContent(
        subject=translate(f"{kind}.subject", division=division.name),
        heading=translate(f"{kind}.heading", division=division.name),
        introduction=translate(
            f"{kind}.introduction", division=division.name, role=translate(f"roles.{member.role}")
        ),
        action=Link(translate(f"{kind}.action"), settings.build_public_url(f"/auth/link?{query}")),
        footnote=translate(f"{kind}.footnote"),
    )
