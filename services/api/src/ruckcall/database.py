from alembic import command
from alembic.config import Config
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str) -> str:
    url = make_url(database_url).set(drivername="postgresql")
    # SQLAlchemy leaves the spaces in a password unescaped, and libpq rejects them.
    return url.render_as_string(hide_password=False).replace(" ", "%20")


class Database:
    """One worker's connection pool, with a session factory per isolation level."""

    def __init__(self, database_url: str) -> None:
        self.engine = create_async_engine(
            parse_database_url(database_url),
            pool_size=POOL_SIZE,
            max_overflow=0,
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "options": "-c timezone=UTC -c jit=off",
            },
        )
        self.write_sessions = async_sessionmaker(self.engine, expire_on_commit=False)
        self.read_sessions = async_sessionmaker(
            self.engine.execution_options(isolation_level="REPEATABLE READ"), expire_on_commit=False
        )


def migrate_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "ruckcall:migrations")
    command.upgrade(config, "head")
