from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from ruckcall.database import CONNECT_TIMEOUT_SECONDS, parse_database_url


@contextmanager
def report_database_errors(database_url: str) -> Iterator[None]:
    """Exit with one line that names the address, without its password."""
    try:
        yield
    except DBAPIError as error:
        address = parse_database_url(database_url).set(drivername="postgresql")
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot use PostgreSQL at {address} (DATABASE_URL): {reason}") from None


def connect_to_server(database_url: str) -> Connection:
    engine = create_engine(
        parse_database_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    return engine.connect()


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = str(parse_database_url(database_url).database)
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            identifier = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {identifier}"))


def drop_database(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with connect_to_server(database_url) as connection:
        identifier = connection.dialect.identifier_preparer.quote(name)
        # For a role that is not a superuser, WITH (FORCE) fails while autovacuum is connected.
        query = text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = :name AND usename = current_user"
        )
        connection.execute(query, {"name": name})
        connection.execute(text(f"DROP DATABASE IF EXISTS {identifier}"))
