import pytest
from sqlalchemy import event

from dev.api.seed.division import seed_division
from dev.api.seed.options import SeedOptions


@pytest.fixture
def statements(resources):
    """The SQL statements that the app has executed."""
    recorded_statements = []

    def record_statement(statement, **_arguments):
        recorded_statements.append(statement)

    engine = resources.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield recorded_statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize("role", ["coach", "family"])
async def test_full_sync_query_count_is_independent_of_division_size(
    resources, division, statements, role
):
    query_counts = []
    for player_count, session_count in [(6, 1), (30, 4)]:
        options = SeedOptions(
            player_count=player_count,
            past_session_count=session_count,
            upcoming_session_count=session_count,
        )
        async with resources.database.write_sessions.begin() as db:
            member_by_role = await seed_division(
                db=db,
                storage=resources.file_storage,
                options=options,
                email_domain=f"{player_count}.example.com",
            )
        client = await division.sign_in_member(member_by_role[role])
        statements.clear()
        await client.get_changes()
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


async def test_unchanged_sync_runs_two_queries(coach_client, training_session, tour, statements):
    since = await coach_client.get_revision()
    statements.clear()

    await coach_client.get_changes(since)

    assert len(statements) == 2
