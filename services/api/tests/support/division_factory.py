from datetime import timedelta
from decimal import Decimal
from io import BytesIO
from uuid import uuid4

from httpx2 import URL

from ruckcall.auth.models import UserModel
from ruckcall.auth.passwords import hash_password
from ruckcall.auth.service import start_auth_session
from ruckcall.clock import get_current_time
from ruckcall.divisions.models import DivisionModel
from ruckcall.files.models import StoredFileModel
from ruckcall.medical_contacts.models import MedicalContactModel
from ruckcall.members.models import FamilyLinkModel, MemberModel
from ruckcall.notifications.signed_links import build_signed_url
from ruckcall.players.models import HealthRecordModel, PlayerModel
from ruckcall.teams.models import BibColor, TeamModel, TeamPlayerModel
from ruckcall.tours.models import ReceiptModel, TourModel, TravelDocumentModel
from ruckcall.training_sessions.models import BlockModel, TrainingSessionModel
from tests.support.api_client import PNG_CONTENT, ApiClient

PASSWORD = "correct horse"


class DivisionFactory:
    """Commits the rows of one division. Keyword arguments override the column defaults."""

    def __init__(self, app):
        self.id = uuid4()
        self._app = app
        self._resources = app.state.resources

    @classmethod
    async def create_division(cls, app, **values):
        factory = cls(app)
        defaults = {"name": "U12", "time_zone": "Europe/London", "language": "en"}
        await factory.insert_row(DivisionModel(id=factory.id, **defaults | values))
        return factory

    async def insert_row(self, row):
        async with self._resources.database.write_sessions.begin() as db:
            db.add(row)
        return row

    async def create_member(self, role, **values):
        """Create an active member. Pass `user_id` and `email` for a user's second membership."""
        defaults = {
            "email": f"{role}-{uuid4().hex[:8]}@example.com",
            "display_name": f"Test {role}",
            "language": "en",
            "status": "active",
            "invited_at": get_current_time(),
        }
        member = MemberModel(division_id=self.id, role=role, **defaults | values)
        if "user_id" not in values:
            user = UserModel(email=member.email, password_hash=await hash_password(PASSWORD))
            member.user_id = (await self.insert_row(user)).id
        return await self.insert_row(member)

    async def sign_in_member(self, member):
        async with self._resources.database.write_sessions.begin() as db:
            sign_in = start_auth_session(db=db, settings=self._resources.settings, member=member)
        return ApiClient(self._app, member, sign_in.token)

    async def create_client(self, role, **values):
        return await self.sign_in_member(await self.create_member(role, **values))

    def build_link_token(self, audience, member, training_session):
        url = build_signed_url(
            settings=self._resources.settings,
            audience=audience,
            member=member,
            session_id=training_session.id,
        )
        return URL(url).params["token"]

    async def create_player(self, parents=(), **values):
        defaults = {"name": "Test Player", "birth_year": 2015}
        player = await self.insert_row(PlayerModel(division_id=self.id, **defaults | values))
        for parent in parents:
            await self.insert_row(FamilyLinkModel(member_id=parent.id, player_id=player.id))
        return player

    async def create_training_session(self, **values):
        defaults = {"starts_at": get_current_time() + timedelta(days=2), "location": "Main ground"}
        return await self.insert_row(TrainingSessionModel(division_id=self.id, **defaults | values))

    async def create_blocks(self, training_session, titles, **values):
        return [
            await self.insert_row(
                BlockModel(
                    session_id=training_session.id, order=order, title=title, minutes=10, **values
                )
            )
            for order, title in enumerate(titles)
        ]

    async def create_team(self, training_session, name, players=(), **values):
        defaults = {"order": list(BibColor).index(name)}
        team = await self.insert_row(
            TeamModel(session_id=training_session.id, name=name, **defaults | values)
        )
        author = await self.create_member("head_coach", user_id=None)
        for player in players:
            await self.insert_row(
                TeamPlayerModel(
                    session_id=training_session.id,
                    player_id=player.id,
                    team_id=team.id,
                    updated_by_member_id=author.id,
                    updated_at=get_current_time(),
                )
            )
        return team

    async def create_health_record(self, player, author, **values):
        return await self.insert_row(
            HealthRecordModel(
                player_id=player.id, updated_by=author.id, updated_at=get_current_time(), **values
            )
        )

    async def create_medical_contact(self, **values):
        defaults = {"name": "Dr Helen Park", "role": "Club doctor", "phone": "07700 900118"}
        return await self.insert_row(MedicalContactModel(division_id=self.id, **defaults | values))

    async def create_tour(self, **values):
        defaults = {
            "name": "Cardiff Festival",
            "depart_date": get_current_time().date() + timedelta(days=60),
            "target_amount": Decimal(9000),
            "currency": "GBP",
            "document_kinds": ["Passport"],
        }
        return await self.insert_row(TourModel(division_id=self.id, **defaults | values))

    async def create_receipt(self, tour, player, uploader, **values):
        defaults = {"amount": Decimal(100), "status": "pending"}
        attachment_values = await self._store_attachment(tour, player, uploader)
        return await self.insert_row(ReceiptModel(**attachment_values | defaults | values))

    async def create_document(self, tour, player, uploader, kind="Passport"):
        attachment_values = await self._store_attachment(tour, player, uploader)
        return await self.insert_row(TravelDocumentModel(kind=kind, **attachment_values))

    async def _store_attachment(self, tour, player, uploader):
        """Store a file, and return the column values that receipts and documents share."""
        stored_file = await self.insert_row(
            StoredFileModel(
                key=uuid4().hex,
                division_id=self.id,
                uploaded_by=uploader.id,
                upload_id=uuid4(),
                content_type="image/png",
            )
        )
        self._resources.file_storage.write_file(stored_file.key, BytesIO(PNG_CONTENT))
        return {
            "tour_id": tour.id,
            "player_id": player.id,
            "file_key": stored_file.key,
            "uploaded_by": uploader.id,
            "created_at": get_current_time(),
        }
