import pytest

from dev.api.seed.division import seed_division
from dev.api.seed.options import SeedOptions
from tests.support.statement_counter import count_statements


@pytest.mark.parametrize("role", ["coach", "family"])
async def test_full_sync_query_count_is_independent_of_division_size(resources, division, role):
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
        query_counts.append(await count_statements(resources, client.get_changes()))

    assert query_counts[0] == query_counts[1]


@pytest.mark.usefixtures("training_session", "tour")
async def test_unchanged_sync_runs_two_queries(resources, coach_client):
    since = await coach_client.get_revision()

    query_count = await count_statements(resources, coach_client.get_changes(since))

    assert query_count == 2
