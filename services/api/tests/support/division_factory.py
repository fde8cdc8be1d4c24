from datetime import timedelta
from uuid import uuid4

from ruckcall.auth.models import UserModel
from ruckcall.auth.passwords import hash_password
from ruckcall.auth.service import start_auth_session
from ruckcall.clock import get_current_time
from ruckcall.divisions.models import DivisionModel
from ruckcall.members.models import FamilyLinkModel, MemberModel
from ruckcall.players.models import PlayerModel
from ruckcall.training_sessions.models import TrainingSessionModel
from tests.support.api_client import ApiClient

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

    async def create_player(self, parents=(), **values):
        defaults = {"name": "Test Player", "birth_year": 2015}
        player = await self.insert_row(PlayerModel(division_id=self.id, **defaults | values))
        for parent in parents:
            await self.insert_row(FamilyLinkModel(member_id=parent.id, player_id=player.id))
        return player

    async def create_training_session(self, **values):
        defaults = {"starts_at": get_current_time() + timedelta(days=2), "location": "Main ground"}
        return await self.insert_row(TrainingSessionModel(division_id=self.id, **defaults | values))
