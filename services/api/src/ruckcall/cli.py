"""The `ruckcall` command for operators. It reads DATABASE_URL."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from ruckcall.database import Database, migrate_database
from ruckcall.divisions.schemas import NewDivision
from ruckcall.divisions.service import create_division
from ruckcall.localization.language import Language
from ruckcall.settings import DatabaseSettings, format_settings_error

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_database_url() -> str:
    try:
        return DatabaseSettings().database_url
    except ValidationError as error:
        raise SystemExit(format_settings_error(error)) from error


def format_option_error(error: ValidationError) -> str:
    return "\n".join(
        f"--{str(entry['loc'][0]).replace('_', '-')}: {entry['msg']}" for entry in error.errors()
    )


@contextmanager
def report_operator_errors() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        raise SystemExit(format_option_error(error)) from error
    except OperationalError as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {error.orig}") from error
    except ProgrammingError as error:
        raise SystemExit(f"{error.orig}\nHas `ruckcall migrate` been run?") from error


@cli.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database schema."""
    with report_operator_errors():
        migrate_database(load_database_url())
    typer.echo("The database schema is up to date.")


async def commit_division(new_division: NewDivision) -> None:
    database = Database(load_database_url())
    try:
        async with database.write_sessions.begin() as db:
            await create_division(db=db, new_division=new_division)
    finally:
        await database.engine.dispose()


@cli.command("create-division")
def run_create_division(
    name: Annotated[str, typer.Option(help="The name that members see, such as U12.")],
    time_zone: Annotated[str, typer.Option(help="An IANA name, such as Europe/London.")],
    language: Annotated[Language, typer.Option(help="The language of new members' emails.")],
    admin_email: Annotated[str, typer.Option(help="The first administrator's address.")],
) -> None:
    """Create a division and queue the invitation of its first administrator."""
    with report_operator_errors():
        new_division = NewDivision(
            name=name, time_zone=time_zone, language=language, admin_email=admin_email
        )
        asyncio.run(commit_division(new_division))
    typer.echo(f"Created {name}. The running server emails an invitation to {admin_email}.")
