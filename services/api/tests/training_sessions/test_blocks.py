import asyncio
from uuid import uuid4

import pytest

from tests.support.mutations import build_advance_block, build_end_session
from tests.support.times import build_past_time


@pytest.fixture
async def blocks(division, training_session):
    return await division.create_blocks(training_session, ["Warm-up", "Rucks", "Games"])


@pytest.fixture
async def live_session(head_coach_client, training_session, blocks):
    await head_coach_client.apply_mutation(
        build_advance_block(training_session, at=build_past_time(10))
    )
    return training_session


async def get_live_state(client, training_session):
    response = await client.get(f"/sessions/{training_session.id}/live")
    return response.raise_for_status().json()


def get_block_titles(live_state):
    """Return the titles of the current block and the next one."""
    blocks = [live_state["currentBlock"], live_state["nextBlock"]]
    return tuple(block and block["title"] for block in blocks)


@pytest.mark.usefixtures("blocks")
async def test_planned_session_has_no_current_block(family_client, training_session):
    live_state = await get_live_state(family_client, training_session)

    assert get_block_titles(live_state) == (None, "Warm-up")


async def test_start_runs_the_first_block(family_client, live_session):
    live_state = await get_live_state(family_client, live_session)

    assert (live_state["status"], get_block_titles(live_state)) == ("live", ("Warm-up", "Rucks"))


async def test_session_without_blocks_can_start(head_coach_client, training_session):
    await head_coach_client.apply_mutation(build_advance_block(training_session))

    assert (await get_live_state(head_coach_client, training_session))["status"] == "live"


async def test_second_start_is_a_no_op(admin_client, live_session):
    original = await admin_client.get_training_session(live_session.id)

    await admin_client.apply_mutation(build_advance_block(live_session))

    assert await admin_client.get_training_session(live_session.id) == original


async def test_advance_route_shows_the_next_block_to_other_members(
    head_coach_client, coach_client, live_session, blocks
):
    response = await head_coach_client.post(
        f"/sessions/{live_session.id}/blocks/advance", json={"fromBlockId": blocks[0].id}
    )

    assert get_block_titles(response.json()) == ("Rucks", "Games")
    assert get_block_titles(await get_live_state(coach_client, live_session)) == ("Rucks", "Games")


async def test_taps_on_two_phones_advance_one_block(
    head_coach_client, admin_client, live_session, blocks
):
    mutation = build_advance_block(live_session, blocks[0])

    await asyncio.gather(
        head_coach_client.apply_mutation(mutation), admin_client.apply_mutation(mutation)
    )

    assert get_block_titles(await get_live_state(admin_client, live_session)) == ("Rucks", "Games")


@pytest.mark.parametrize(
    ("at", "expected_time"),
    [
        (build_past_time(10, 12), "2025-10-04T10:12:00Z"),
        (build_past_time(9, 58), "2025-10-04T10:00:00Z"),
    ],
    ids=["after the block's start", "from a slow clock"],
)
async def test_blocks_change_at_the_tap_time_but_not_before_the_start(
    head_coach_client, live_session, blocks, at, expected_time
):
    await head_coach_client.apply_mutation(build_advance_block(live_session, blocks[0], at=at))

    first, second, _ = (await get_live_state(head_coach_client, live_session))["blocks"]
    assert first["endedAt"] == second["startedAt"] == expected_time


async def test_session_stays_live_after_its_last_block(head_coach_client, live_session, blocks):
    for block in blocks:
        await head_coach_client.apply_mutation(build_advance_block(live_session, block))

    live_state = await get_live_state(head_coach_client, live_session)
    assert (live_state["status"], get_block_titles(live_state)) == ("live", (None, None))


async def test_advance_from_a_pending_block_is_rejected(head_coach_client, live_session, blocks):
    result = await head_coach_client.send_mutation(build_advance_block(live_session, blocks[2]))

    assert result["code"] == "block_not_started"


async def test_advance_from_an_unknown_block_is_rejected(head_coach_client, live_session):
    mutation = build_advance_block(live_session, fromBlockId=uuid4())

    assert (await head_coach_client.send_mutation(mutation))["code"] == "not_found"


async def test_late_start_does_not_reopen_an_ended_session(head_coach_client, training_session):
    await head_coach_client.apply_mutation(build_end_session(training_session))

    await head_coach_client.apply_mutation(
        build_advance_block(training_session, at=build_past_time(10))
    )

    assert (await get_live_state(head_coach_client, training_session))["status"] == "ended"
