import asyncio
from unittest.mock import patch
from uuid import uuid4

from ruckcall.outbox import router
from tests.support.api_client import build_outbox_item
from tests.support.mutations import build_update_session


def build_player_item(name="Sam"):
    return build_outbox_item({"kind": "create_trial_player", "id": uuid4(), "name": name})


async def list_player_names(client):
    return sorted(player["name"] for player in (await client.get_roster())["players"])


async def post_items_with_server_error(client, items):
    """Send `items` in a request that fails after applying them."""
    with patch.object(router, "build_sync_response", side_effect=RuntimeError):
        return await client.post("/outbox", json={"items": items})


async def test_retry_after_a_lost_response_changes_nothing(head_coach_client, training_session):
    items = [build_outbox_item(build_update_session(training_session, location="Pitch 1"))]
    first_results = await head_coach_client.send_items(items)
    await head_coach_client.apply_mutation(
        build_update_session(training_session, location="Pitch 2")
    )

    retry_results = await head_coach_client.send_items(items)

    aggregate = await head_coach_client.get_training_session(training_session.id)
    assert retry_results == first_results
    assert aggregate["location"] == "Pitch 2"


async def test_retry_returns_the_stored_rejection(admin_client, family_client):
    items = [build_player_item()]
    await family_client.send_items(items)
    await admin_client.patch(f"/members/{family_client.member.id}", json={"role": "coach"})

    [result] = await family_client.send_items(items)

    assert result["code"] == "forbidden"


async def test_retry_applies_only_the_new_items(coach_client):
    sent_item = build_player_item("Ada")
    await coach_client.send_items([sent_item])
    duplicate_item = build_outbox_item(sent_item["payload"])

    results = await coach_client.send_items([sent_item, duplicate_item, build_player_item("Ben")])

    assert [result["code"] for result in results] == [None, "duplicate_id", None]
    assert await list_player_names(coach_client) == ["Ada", "Ben"]


async def test_item_repeated_within_a_batch_applies_once(coach_client):
    item = build_player_item()

    results = await coach_client.send_items([item, item])

    assert [result["status"] for result in results] == ["applied", "applied"]


async def test_concurrent_identical_batches_apply_once(coach_client):
    items = [build_player_item("Ada"), build_player_item("Ben")]

    batches = await asyncio.gather(coach_client.send_items(items), coach_client.send_items(items))

    assert [result["status"] for results in batches for result in results] == ["applied"] * 4
    assert await list_player_names(coach_client) == ["Ada", "Ben"]


async def test_item_id_is_scoped_to_its_member(coach_client, head_coach_client):
    first_item = build_player_item("Ada")
    await coach_client.send_items([first_item])

    await head_coach_client.send_items([build_player_item("Ben") | {"id": first_item["id"]}])

    assert await list_player_names(coach_client) == ["Ada", "Ben"]


async def test_failed_request_stores_no_effects(coach_client):
    response = await post_items_with_server_error(coach_client, [build_player_item()])

    assert response.status_code == 500
    assert await list_player_names(coach_client) == []


async def test_retry_applies_the_items_of_a_failed_request(coach_client):
    items = [build_player_item("Ada")]
    await post_items_with_server_error(coach_client, items)

    await coach_client.send_items(items)

    assert await list_player_names(coach_client) == ["Ada"]


async def test_concurrent_batches_get_distinct_revisions(coach_client):
    since = await coach_client.get_revision()

    responses = await asyncio.gather(
        *(coach_client.post("/outbox", json={"items": [build_player_item()]}) for _ in range(15))
    )

    revisions = sorted(response.json()["syncResponse"]["revision"] for response in responses)
    assert revisions == list(range(since + 1, since + 16))
