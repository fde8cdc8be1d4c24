from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.seed.accounts import FIXED_MAGIC_TOKEN
from dev.api.seed.division import seed_division
from dev.api.seed.options import SeedOptions
from dev.api.seed.rows import insert_rows
from ruckcall.auth.magic_tokens import INVITATION_LIFETIME, hash_magic_token
from ruckcall.auth.models import MagicTokenModel
from ruckcall.clock import get_current_time
from ruckcall.database import Database
from ruckcall.divisions.models import DivisionModel
from ruckcall.emails.models import EmailKind, QueuedEmailModel
from ruckcall.files.storage import FileStorage
from ruckcall.localization.language import Language
from ruckcall.members.models import MemberModel
from ruckcall.members.roles import Role
from ruckcall.settings import Settings


async def seed_club(*, settings: Settings, storage: FileStorage) -> None:
    """Seed the U12 and U9 divisions, unless the database already has a division."""
    database = Database(settings.database_url)
    async with database.write_sessions.begin() as db:
        if await db.scalar(select(DivisionModel.id).limit(1)) is None:
            member_by_role = await seed_division(
                db=db,
                storage=storage,
                options=SeedOptions(has_second_division=True),
                email_domain="example.com",
            )
            await seed_invitations(db=db, division_id=member_by_role[Role.ADMIN].division_id)
    await database.engine.dispose()


async def seed_invitations(*, db: AsyncSession, division_id: UUID) -> None:
    """Add a pending invitation with the fixed magic token, an expired and an undelivered one."""
    now = get_current_time()
    invited, expired, undelivered = (
        MemberModel(
            id=uuid4(),
            division_id=division_id,
            email=f"{mailbox}@example.com",
            language=Language.ENGLISH,
            role=Role.FAMILY,
            invited_at=now - timedelta(days=age_in_days),
        )
        for mailbox, age_in_days in [("kate.bell", 0), ("huw.evans", 12), ("m.laurent", 1)]
    )
    magic_token = MagicTokenModel(
        token_hash=hash_magic_token(FIXED_MAGIC_TOKEN),
        member_id=invited.id,
        expires_at=now + INVITATION_LIFETIME,
    )
    refused_email = QueuedEmailModel(
        member_id=undelivered.id, kind=EmailKind.INVITATION, session_ids=[], has_failed=True
    )
    await insert_rows(db, [invited, expired, undelivered, magic_token, refused_email])
