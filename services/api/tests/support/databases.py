from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import text

from dev.api.database import connect_to_server, create_database, drop_database
from dev.api.settings import build_database_url


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database with a random name, and drop it on exit."""
    database_name = f"ruckcall_test_{uuid4().hex[:8]}"
    database_url = build_database_url(database_name)
    create_database(database_url)
    try:
        with connect_to_server(database_url) as connection:
            # The database is disposable, so a commit need not wait for the disk.
            connection.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
        yield database_url
    finally:
        drop_database(database_url)
