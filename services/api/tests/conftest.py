import pytest
import structlog
from sqlalchemy import text

from dev.api.notifier import RecordingNotifier
from ruckcall.app import create_app
from ruckcall.auth import passwords
from ruckcall.database import migrate_database
from ruckcall.files.storage import DirectoryFileStorage
from ruckcall.members.roles import Role
from ruckcall.models import Model
from ruckcall.settings import Settings
from tests.support.api_client import ApiClient
from tests.support.databases import create_temporary_database
from tests.support.division_factory import DivisionFactory
from tests.support.mailbox import Mailbox, RecordingMailer


def pytest_configure():
    # The default renderer prints every frame's locals, which takes over 30 seconds per exception.
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    structlog.configure(processors=[renderer])


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        yield Settings(
            database_url=database_url, jwt_secret="s" * 32, public_url="https://club.example.com"
        )


@pytest.fixture(autouse=True)
def lower_hash_cost(monkeypatch):
    monkeypatch.setattr(passwords, "HASH_COST", 4)


@pytest.fixture(scope="session")
def upload_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("uploads")


@pytest.fixture(scope="session")
async def shared_app(settings, upload_directory):
    """One app for the whole run, so that its routes, statements and connections are built once."""
    storage = DirectoryFileStorage(upload_directory)
    app = create_app(settings, RecordingMailer(), RecordingNotifier(), storage)
    yield app
    await app.state.resources.database.engine.dispose()


@pytest.fixture
async def app(shared_app, upload_directory):
    """The app on an empty database. Transactions really commit, and no job runs by itself."""
    yield shared_app
    resources = shared_app.state.resources
    resources.mailer.emails = []
    resources.mailer.error = None
    resources.notifier.calls = []
    for path in upload_directory.iterdir():
        path.unlink()
    tables = reversed(Model.metadata.sorted_tables)
    async with resources.database.engine.begin() as connection:
        await connection.execute(text(";".join(f"DELETE FROM {table}" for table in tables)))


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def mailbox(resources):
    return Mailbox(resources)


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
async def division(app):
    return await DivisionFactory.create_division(app)


@pytest.fixture
async def other_division(app):
    return await DivisionFactory.create_division(app, name="U9")


@pytest.fixture
async def admin_client(division):
    return await division.create_client(Role.ADMIN)


@pytest.fixture
async def head_coach_client(division):
    return await division.create_client(Role.HEAD_COACH)


@pytest.fixture
async def coach_client(division):
    return await division.create_client(Role.COACH)


@pytest.fixture
async def family_client(division):
    return await division.create_client(Role.FAMILY)


@pytest.fixture
async def coach(division):
    return await division.create_member("coach")


@pytest.fixture
async def player(division):
    return await division.create_player(name="Eli Novak")


@pytest.fixture
async def linked_player(division, family_client):
    return await division.create_player(name="Finn Doyle", parents=[family_client.member])


@pytest.fixture
async def training_session(division):
    return await division.create_training_session()


@pytest.fixture
async def tour(division):
    return await division.create_tour()
