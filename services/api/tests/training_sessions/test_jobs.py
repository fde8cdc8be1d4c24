from datetime import datetime, timedelta

import pytest

from ruckcall.divisions.revisions import begin_write
from ruckcall.training_sessions.jobs import end_overdue_sessions
from tests.support.times import build_relative_time


@pytest.fixture
async def overdue_session(division):
    return await division.create_training_session(starts_at=build_relative_time(hours=-30))


@pytest.mark.parametrize(
    ("status", "elapsed_hours", "expected_status"),
    [
        ("planned", 25, "ended"),
        ("live", 25, "ended"),
        ("live", 23, "live"),
        ("cancelled", 25, "cancelled"),
    ],
)
async def test_job_ends_open_sessions_after_24_hours(
    resources, division, coach_client, status, elapsed_hours, expected_status
):
    session = await division.create_training_session(
        status=status, starts_at=build_relative_time(hours=-elapsed_hours)
    )

    await end_overdue_sessions(resources)

    assert (await coach_client.get_training_session(session.id))["status"] == expected_status


async def test_next_sync_holds_the_end_time(resources, coach_client, overdue_session):
    since = await coach_client.get_revision()

    await end_overdue_sessions(resources)

    [aggregate] = (await coach_client.get_changes(since))["trainingSessions"]
    duration = datetime.fromisoformat(aggregate["endedAt"]) - overdue_session.starts_at
    assert duration == timedelta(hours=24)


@pytest.mark.usefixtures("training_session")
async def test_idle_job_keeps_the_revision(resources, coach_client):
    revision = await coach_client.get_revision()

    await end_overdue_sessions(resources)

    assert await coach_client.get_revision() == revision


async def test_job_skips_a_locked_division(resources, division, coach_client, overdue_session):
    async with resources.database.write_sessions.begin() as db:
        await begin_write(db=db, division_id=division.id)

        await end_overdue_sessions(resources)

    assert (await coach_client.get_training_session(overdue_session.id))["status"] == "planned"
