from unittest.mock import ANY, AsyncMock

import pytest

from ruckcall.training_sessions.models import TrainingSessionModel
from tests.support.api_client import build_outbox_item
from tests.support.mutations import (
    build_cancel_sessions,
    build_create_sessions,
    build_new_session,
    build_update_session,
)
from tests.support.times import build_relative_time


@pytest.fixture
def mock_notifier_method(resources, monkeypatch):
    def replace_method(method_name, side_effect=None):
        mock = AsyncMock(side_effect=side_effect)
        monkeypatch.setattr(resources.notifier, method_name, mock)
        return mock

    return replace_method


async def test_series_notifies_once_with_its_earliest_session(
    head_coach_client, division, resources
):
    later = build_new_session(startsAt=build_relative_time(days=9))
    earlier = build_new_session(startsAt=build_relative_time(days=2))

    await head_coach_client.apply_mutation(build_create_sessions(later, earlier))

    assert resources.notifier.calls == [(division.id, earlier["id"])]


async def test_notifier_runs_after_the_commit(head_coach_client, resources, mock_notifier_method):
    committed_locations = []

    async def read_committed_session(session_id, **_arguments):
        async with resources.database.read_sessions() as db:
            committed_locations.append((await db.get(TrainingSessionModel, session_id)).location)

    mock_notifier_method("notify_session_created", read_committed_session)

    await head_coach_client.apply_mutation(build_create_sessions(build_new_session(location="Gym")))

    assert committed_locations == ["Gym"]


async def test_notifier_failure_does_not_fail_the_save(head_coach_client, mock_notifier_method):
    notify = mock_notifier_method("notify_session_created", RuntimeError)
    new_session = build_new_session()

    await head_coach_client.apply_mutation(build_create_sessions(new_session))

    notify.assert_awaited_once()
    assert (await head_coach_client.get_changes())["trainingSessionIds"] == [str(new_session["id"])]


async def test_retry_does_not_notify_again(head_coach_client, resources):
    items = [build_outbox_item(build_create_sessions(build_new_session()))]

    await head_coach_client.send_items(items)
    await head_coach_client.send_items(items)

    assert len(resources.notifier.calls) == 1


async def test_rolled_back_creation_does_not_notify(
    head_coach_client, division, training_session, resources
):
    [existing_block] = await division.create_blocks(training_session, ["Warm-up"])
    blocks = [{"id": existing_block.id, "title": "Games", "minutes": 20}]

    result = await head_coach_client.send_mutation(
        build_create_sessions(build_new_session(blocks=blocks))
    )

    assert (result["code"], resources.notifier.calls) == ("duplicate_id", [])


@pytest.mark.parametrize(
    ("changes", "expected_call_count"),
    [
        ({"location": "Gym"}, 1),
        ({"startsAt": "2037-10-24T10:00:00Z"}, 1),
        ({"location": "Main ground"}, 0),
        ({"blocks": []}, 0),
    ],
)
async def test_update_notifies_only_a_new_time_or_location(
    head_coach_client, training_session, mock_notifier_method, changes, expected_call_count
):
    notify = mock_notifier_method("notify_sessions_moved")

    await head_coach_client.apply_mutation(build_update_session(training_session, **changes))

    assert notify.await_count == expected_call_count


async def test_cancellation_notifies_only_newly_cancelled_sessions(
    head_coach_client, division, training_session, mock_notifier_method
):
    notify = mock_notifier_method("notify_sessions_cancelled")
    cancelled_session = await division.create_training_session(status="cancelled")

    await head_coach_client.apply_mutation(
        build_cancel_sessions(cancelled_session, training_session)
    )

    notify.assert_awaited_once_with(
        db=ANY, division_id=division.id, session_ids=[training_session.id]
    )
