import getpass
import os
import tempfile
from pathlib import Path

from ruckcall.database import parse_database_url
from ruckcall.settings import Settings

DEFAULT_DATABASE_URL = "postgresql:///ruckcall_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_database_url(database_name: str) -> str:
    """Return the address of another database on the server of DATABASE_URL."""
    url = parse_database_url(get_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


def build_settings() -> Settings:
    """Tests and benchmarks set DATABASE_NAME to get a database of their own."""
    database_name = os.environ.get("DATABASE_NAME")
    return Settings(
        database_url=build_database_url(database_name) if database_name else get_database_url(),
        jwt_secret="development-secret-that-protects-nothing",
        public_url=os.environ.get("PUBLIC_URL", "http://localhost:8000"),
    )


def get_data_directory(settings: Settings) -> Path:
    """Return the temporary directory for the database's uploads and emails."""
    database_name = parse_database_url(settings.database_url).database
    return Path(tempfile.gettempdir()) / f"{database_name}-{getpass.getuser()}"
