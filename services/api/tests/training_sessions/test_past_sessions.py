import pytest

from ruckcall.training_sessions.aggregate import PAGE_SIZE
from tests.support.identifiers import list_ids
from tests.support.times import build_past_time


async def get_page(client, **params):
    return (await client.get("/sessions", params=params)).raise_for_status().json()


@pytest.mark.usefixtures("training_session")
async def test_page_lists_past_sessions_latest_first(division, coach_client):
    ended = await division.create_training_session(starts_at=build_past_time(9), status="ended")
    cancelled = await division.create_training_session(
        starts_at=build_past_time(10), status="cancelled"
    )
    await division.create_training_session(starts_at=build_past_time(11), status="live")

    page = await get_page(coach_client)

    assert list_ids(page["trainingSessions"]) == [cancelled.id, ended.id]


async def test_pages_cover_sessions_with_equal_start_times_once(division, coach_client):
    sessions = [
        await division.create_training_session(starts_at=build_past_time(10))
        for _ in range(2 * PAGE_SIZE)
    ]

    first_page = await get_page(coach_client)
    second_page = await get_page(coach_client, cursor=first_page["nextCursor"])

    listed_ids = list_ids(first_page["trainingSessions"] + second_page["trainingSessions"])
    assert sorted(listed_ids) == sorted(session.id for session in sessions)
    assert second_page["nextCursor"] is None
