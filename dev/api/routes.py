"""Routes for end-to-end tests and benchmarks, which exist only in the dev entry."""

from uuid import UUID, uuid4

from fastapi import APIRouter

from dev.api.mailer import DirectoryMailer
from dev.api.seed.accounts import ACCOUNT_BY_ROLE
from dev.api.seed.division import seed_division
from dev.api.seed.options import SeedOptions
from ruckcall.auth.service import start_auth_session
from ruckcall.emails.mailer import Email
from ruckcall.members.roles import Role
from ruckcall.resources import AppResources, DatabaseSession
from ruckcall.schemas import Schema


class SeededAccount(Schema):
    email: str
    password: str
    member_id: UUID
    token: str


def build_dev_router(mailer: DirectoryMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/emails")
    def list_emails(recipient: str | None = None) -> list[Email]:
        return [email for email in mailer.list_emails() if recipient in (None, email.recipient)]

    @router.post("/divisions")
    async def create_seeded_division(
        options: SeedOptions, db: DatabaseSession, resources: AppResources
    ) -> dict[Role, SeededAccount]:
        """Seed a division whose members have unique addresses, and sign in one per role."""
        member_by_role = await seed_division(
            db=db,
            storage=resources.file_storage,
            options=options,
            email_domain=f"{uuid4().hex[:6]}.example.com",
        )
        return {
            role: SeededAccount(
                email=member.email,
                password=ACCOUNT_BY_ROLE[role].password,
                member_id=member.id,
                token=start_auth_session(db=db, settings=resources.settings, member=member).token,
            )
            for role, member in member_by_role.items()
        }

    return router
