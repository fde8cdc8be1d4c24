import pytest

from tests.history.helpers import create_session
from tests.support.statement_counter import count_statements


@pytest.fixture(params=["/players/{}/attendance", "/attendance/history", "/attendance/export"])
def path(request, player):
    return request.param.format(player.id)


async def test_query_count_does_not_grow_with_the_season(resources, coach_client, division, path):
    initial_count = await count_statements(resources, coach_client.get(path))
    for weeks_ago in range(1, 6):
        await create_session(division, weeks_ago, arrived=[await division.create_player()])

    assert await count_statements(resources, coach_client.get(path)) == initial_count > 0
