from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from ruckcall.training_sessions import service
from tests.support.mutations import (
    build_advance_block,
    build_cancel_sessions,
    build_create_sessions,
    build_end_session,
    build_new_session,
    build_update_session,
)
from tests.support.times import build_past_time


def build_block_plan(title, **overrides):
    return {"id": uuid4(), "title": title, "minutes": 15} | overrides


async def list_sessions(client):
    return (await client.get_changes())["trainingSessions"]


async def test_create_stores_the_blocks_in_order(head_coach_client):
    blocks = [build_block_plan("Warm-up"), build_block_plan("Games")]

    await head_coach_client.apply_mutation(build_create_sessions(build_new_session(blocks=blocks)))

    [session] = await list_sessions(head_coach_client)
    assert (session["status"], session["seriesId"]) == ("planned", None)
    assert [block["title"] for block in session["blocks"]] == ["Warm-up", "Games"]


async def test_sessions_created_together_share_a_series_id(head_coach_client):
    first, second = build_new_session(), build_new_session()

    await head_coach_client.apply_mutation(build_create_sessions(first, second))

    sessions = await list_sessions(head_coach_client)
    assert [session["seriesId"] for session in sessions] == [str(first["id"])] * 2


async def test_series_keeps_its_local_time_across_a_clock_change(head_coach_client):
    await head_coach_client.apply_mutation(
        build_create_sessions(
            build_new_session(startsAt="2037-10-24T10:00:00+01:00"),
            build_new_session(startsAt="2037-10-31T10:00:00+00:00"),
        )
    )

    local_hours = [
        datetime.fromisoformat(session["startsAt"]).astimezone(ZoneInfo("Europe/London")).hour
        for session in await list_sessions(head_coach_client)
    ]
    assert local_hours == [10, 10]


@pytest.mark.parametrize(
    "overrides",
    [
        {"startsAt": "2037-10-24T10:00:00"},
        {"location": " "},
        {"blocks": [build_block_plan("Warm-up", minutes=0)]},
        {"blocks": [build_block_plan("Warm-up")] * 2},
    ],
    ids=["naive time", "blank location", "zero minutes", "repeated block id"],
)
async def test_create_rejects_an_invalid_session(head_coach_client, overrides):
    mutation = build_create_sessions(build_new_session(**overrides))

    assert (await head_coach_client.send_mutation(mutation))["code"] == "invalid_request"


async def test_series_over_the_upcoming_limit_creates_nothing(head_coach_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_UPCOMING_SESSION_COUNT", 1)

    result = await head_coach_client.send_mutation(
        build_create_sessions(build_new_session(), build_new_session())
    )

    assert result["code"] == "limit_reached"
    assert await list_sessions(head_coach_client) == []


async def test_update_changes_only_the_given_fields(head_coach_client, division, training_session):
    await division.create_blocks(training_session, ["Warm-up"])
    [original] = await list_sessions(head_coach_client)

    await head_coach_client.apply_mutation(build_update_session(training_session, location="Gym"))

    assert await list_sessions(head_coach_client) == [original | {"location": "Gym"}]


async def test_update_replaces_pending_blocks_and_keeps_the_running_one(
    head_coach_client, division, training_session
):
    warm_up, _ = await division.create_blocks(training_session, ["Warm-up", "Games"])
    await head_coach_client.apply_mutation(
        build_advance_block(training_session, at="2025-10-04T10:00:00Z")
    )
    plans = [build_block_plan("Stretch", id=warm_up.id), build_block_plan("Tackling")]

    await head_coach_client.apply_mutation(build_update_session(training_session, blocks=plans))

    [session] = await list_sessions(head_coach_client)
    assert [(block["title"], block["startedAt"]) for block in session["blocks"]] == [
        ("Stretch", "2025-10-04T10:00:00Z"),
        ("Tackling", None),
    ]


async def test_update_cannot_remove_a_started_block(head_coach_client, division, training_session):
    await division.create_blocks(training_session, ["Warm-up"])
    await head_coach_client.apply_mutation(build_advance_block(training_session))

    result = await head_coach_client.send_mutation(
        build_update_session(training_session, blocks=[])
    )

    assert result["code"] == "block_already_started"


async def test_cancelled_session_stays_listed_with_its_first_reason(
    head_coach_client, family_client, training_session
):
    for reason in ["Rain", "Snow"]:
        await head_coach_client.apply_mutation(
            build_cancel_sessions(training_session, reason=reason)
        )

    [session] = await list_sessions(family_client)
    assert (session["status"], session["cancellationReason"]) == ("cancelled", "Rain")


async def test_end_closes_only_the_running_block(head_coach_client, division, training_session):
    await division.create_blocks(training_session, ["Warm-up", "Games"])
    await head_coach_client.apply_mutation(
        build_advance_block(training_session, at=build_past_time(10))
    )

    await head_coach_client.apply_mutation(
        build_end_session(training_session, at="2025-10-04T10:20:00Z")
    )

    [session] = await list_sessions(head_coach_client)
    assert [block["endedAt"] for block in session["blocks"]] == ["2025-10-04T10:20:00Z", None]


async def test_second_end_keeps_the_first_end_time(head_coach_client, training_session):
    for at in ["2025-10-04T11:15:00Z", "2025-10-04T11:30:00Z"]:
        await head_coach_client.apply_mutation(build_end_session(training_session, at=at))

    [session] = await list_sessions(head_coach_client)
    assert (session["status"], session["endedAt"]) == ("ended", "2025-10-04T11:15:00Z")
