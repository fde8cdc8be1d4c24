from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    time_machine.move_to(datetime(2026, 6, 20, 10, 15, tzinfo=UTC))


@pytest.fixture
async def player(division):
    return await division.create_player(
        name="Eli Novak", created_at=datetime(2020, 1, 1, tzinfo=UTC)
    )


@pytest.fixture
async def teammate(division, player):
    return await division.create_player(name="Inés Núñez", created_at=player.created_at)
