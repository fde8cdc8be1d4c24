from uuid import uuid4

import pytest

from ruckcall.outbox.schemas import MAX_BATCH_SIZE
from tests.support.api_client import build_outbox_item
from tests.support.identifiers import list_ids
from tests.support.mutations import build_set_attendance, build_update_session
from tests.support.statement_counter import count_statements


async def test_rejected_item_does_not_block_the_others(coach_client, division, training_session):
    players = [await division.create_player() for _ in range(5)]
    marks = [build_set_attendance(training_session, player) for player in players]
    marks[1]["playerId"] = uuid4()

    results = await coach_client.send_items([build_outbox_item(mark) for mark in marks])

    assert [result["code"] for result in results] == [None, "not_found", None, None, None]
    assert results[1]["status"] == "rejected"
    assert len((await coach_client.get_training_session(training_session.id))["attendance"]) == 4


@pytest.mark.parametrize(
    "invalid_payload", [{"kind": "unknown_kind"}, {"kind": "set_attendance"}, None, []]
)
async def test_invalid_item_is_rejected_alone(
    coach_client, training_session, player, invalid_payload
):
    mark = build_set_attendance(training_session, player)

    results = await coach_client.send_items(
        [build_outbox_item(invalid_payload), build_outbox_item(mark)]
    )

    assert [result["code"] for result in results] == ["invalid_request", None]


async def test_rejected_item_rolls_back_its_partial_writes(
    head_coach_client, training_session, player
):
    update = build_update_session(training_session, location="School pitch")
    update["updates"].append({"sessionId": uuid4(), "changes": {}})
    mark = build_set_attendance(training_session, player)
    since = await head_coach_client.get_revision()

    await head_coach_client.send_items([build_outbox_item(update), build_outbox_item(mark)])

    [aggregate] = (await head_coach_client.get_changes(since))["trainingSessions"]
    assert (aggregate["location"], len(aggregate["attendance"])) == ("Main ground", 1)


async def test_item_can_use_an_id_that_an_earlier_item_created(
    coach_client, training_session, player
):
    creation = {"kind": "create_trial_player", "id": uuid4(), "name": "Sam"}
    mark = build_set_attendance(training_session, player, playerId=creation["id"])

    results = await coach_client.send_items([build_outbox_item(creation), build_outbox_item(mark)])

    assert [result["status"] for result in results] == ["applied", "applied"]


async def test_item_cannot_use_a_player_that_an_earlier_item_deleted(
    admin_client, training_session, player
):
    deletion = {"kind": "delete_player", "playerId": player.id}
    mark = build_set_attendance(training_session, player)

    results = await admin_client.send_items([build_outbox_item(deletion), build_outbox_item(mark)])

    assert [result["code"] for result in results] == [None, "not_found"]


async def test_each_further_mark_adds_only_a_savepoint_an_upsert_and_a_release(
    resources, coach_client, division, training_session
):
    players = [await division.create_player() for _ in range(3)]
    items = [
        build_outbox_item(build_set_attendance(training_session, player)) for player in players
    ]

    one_mark_count = await count_statements(resources, coach_client.send_items(items[:1]))
    two_mark_count = await count_statements(resources, coach_client.send_items(items[1:]))

    assert two_mark_count - one_mark_count == 3


async def test_existing_entity_id_is_rejected_as_a_duplicate(coach_client, other_division):
    other_player = await other_division.create_player()

    result = await coach_client.send_mutation(
        {"kind": "create_trial_player", "id": other_player.id, "name": "Sam"}
    )

    assert result["code"] == "duplicate_id"


async def test_sync_response_includes_the_batch(coach_client, training_session, player):
    since = await coach_client.get_revision()
    items = [build_outbox_item(build_set_attendance(training_session, player))]

    response = await coach_client.post("/outbox", json={"since": since, "items": items})

    changes = response.json()["syncResponse"]
    assert (changes["revision"], changes["roster"]) == (since + 1, None)
    assert list_ids(changes["trainingSessions"][0]["attendance"], "playerId") == [player.id]


@pytest.mark.parametrize(
    ("item_count", "expected_status"), [(MAX_BATCH_SIZE, 200), (MAX_BATCH_SIZE + 1, 422)]
)
async def test_batch_size_is_limited(coach_client, item_count, expected_status):
    items = [build_outbox_item({}) for _ in range(item_count)]

    response = await coach_client.post("/outbox", json={"items": items})

    assert response.status_code == expected_status
