import asyncio

import pytest
from typer.testing import CliRunner

from ruckcall.cli import cli
from tests.support.accounts import build_signed_in_client, post_magic_token
from tests.support.databases import create_temporary_database
from tests.support.mailbox import get_magic_token

DIVISION_OPTIONS = {
    "--name": "M12",
    "--time-zone": "America/Argentina/Buenos_Aires",
    "--language": "es",
    "--admin-email": "ana@example.com",
}


def run_command(database_url, *arguments):
    return CliRunner().invoke(
        cli, arguments, env={"DATABASE_URL": database_url}, catch_exceptions=False
    )


async def run_create_division(database_url, options=DIVISION_OPTIONS):
    arguments = [f"{name}={value}" for name, value in options.items()]
    # The command starts an event loop of its own.
    return await asyncio.to_thread(run_command, database_url, "create-division", *arguments)


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


async def test_migrate_prepares_an_empty_database(empty_database_url):
    run_command(empty_database_url, "migrate")

    assert (await run_create_division(empty_database_url)).exit_code == 0


def test_migrate_succeeds_on_a_migrated_database(settings):
    result = run_command(settings.database_url, "migrate")

    assert (result.exit_code, result.output) == (0, "The database schema is up to date.\n")


async def test_create_division_before_migrate_says_to_migrate(empty_database_url):
    result = await run_create_division(empty_database_url)

    assert result.exit_code == 1
    assert "ruckcall migrate" in result.output


async def test_create_division_invites_the_admin_in_its_language(settings, mailbox):
    await run_create_division(settings.database_url)

    [email] = await mailbox.receive_emails()

    assert (email.recipient, email.subject) == ("ana@example.com", "Te invitaron a M12 en Ruckcall")


async def test_first_invitation_signs_in_the_admin_of_the_new_division(app, settings, mailbox):
    await run_create_division(settings.database_url)
    [email] = await mailbox.receive_emails()

    client = build_signed_in_client(app, await post_magic_token(app, get_magic_token(email)))

    roster = await client.get_roster()
    assert roster["division"]["timeZone"] == "America/Argentina/Buenos_Aires"
    assert [member["role"] for member in roster["members"]] == ["admin"]


@pytest.mark.parametrize(
    ("option", "value"), [("--name", " "), ("--time-zone", "London"), ("--admin-email", "ana")]
)
async def test_create_division_names_the_invalid_option(settings, option, value):
    result = await run_create_division(settings.database_url, DIVISION_OPTIONS | {option: value})

    assert result.exit_code == 1
    assert result.output.startswith(f"{option}: ")


@pytest.mark.parametrize(
    "database_url", [None, "hunter2", "postgresql://club:hunter2/ruckcall", "sqlite:///hunter2"]
)
def test_invalid_database_url_is_reported_without_its_value(database_url):
    result = run_command(database_url, "migrate")

    assert result.exit_code == 1
    assert result.output.startswith("DATABASE_URL: ")
    assert "hunter2" not in result.output


def test_unreachable_database_is_reported_without_its_password(tmp_path):
    result = run_command(f"postgresql://club:hunter2@/ruckcall?host={tmp_path}", "migrate")

    assert result.output.startswith("Cannot connect to DATABASE_URL")
    assert "hunter2" not in result.output
