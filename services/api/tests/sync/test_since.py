from uuid import uuid4

import pytest

from tests.support.identifiers import list_ids
from tests.support.mutations import build_set_attendance

pytestmark = pytest.mark.usefixtures("training_session", "tour")

ALL_AGGREGATE_KEYS = ["roster", "trainingSessions", "tours"]


def list_sent_keys(changes):
    return [key for key in ALL_AGGREGATE_KEYS if changes[key]]


async def test_absent_since_sends_everything(coach_client):
    assert list_sent_keys(await coach_client.get_changes()) == ALL_AGGREGATE_KEYS


async def test_current_since_sends_only_ids(coach_client, training_session, tour):
    changes = await coach_client.get_changes(since=await coach_client.get_revision())

    assert list_sent_keys(changes) == []
    assert changes["trainingSessionIds"] == [str(training_session.id)]
    assert changes["tourIds"] == [str(tour.id)]


async def test_since_above_the_revision_sends_everything(coach_client):
    changes = await coach_client.get_changes(since=await coach_client.get_revision() + 1)

    assert list_sent_keys(changes) == ALL_AGGREGATE_KEYS


async def test_roster_change_sends_everything(coach_client):
    since = await coach_client.get_revision()

    await coach_client.apply_mutation({"kind": "create_trial_player", "id": uuid4(), "name": "Sam"})

    assert list_sent_keys(await coach_client.get_changes(since)) == ALL_AGGREGATE_KEYS


async def test_mark_sends_only_its_session(coach_client, division, player):
    marked_session = await division.create_training_session()
    since = await coach_client.get_revision()

    await coach_client.apply_mutation(build_set_attendance(marked_session, player))

    changes = await coach_client.get_changes(since)
    assert list_sent_keys(changes) == ["trainingSessions"]
    assert list_ids(changes["trainingSessions"]) == [marked_session.id]


async def test_tour_change_sends_only_that_tour(admin_client, division):
    renamed_tour = await division.create_tour()
    since = await admin_client.get_revision()

    await admin_client.patch(f"/tours/{renamed_tour.id}", json={"name": "Bath Festival"})

    changes = await admin_client.get_changes(since)
    assert list_sent_keys(changes) == ["tours"]
    assert list_ids(changes["tours"]) == [renamed_tour.id]


async def test_deleted_tour_leaves_the_id_list(admin_client, tour):
    since = await admin_client.get_revision()

    await admin_client.delete(f"/tours/{tour.id}")

    changes = await admin_client.get_changes(since)
    assert (changes["revision"], changes["tourIds"]) == (since + 1, [])


@pytest.mark.parametrize("since", [-1, 2**53, "latest"])
async def test_invalid_since_returns_422(coach_client, since):
    response = await coach_client.get("/sync", params={"since": since})

    assert response.status_code == 422
