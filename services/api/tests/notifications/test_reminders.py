import asyncio
from datetime import timedelta

import pytest

from ruckcall.notifications.jobs import enqueue_due_reminders
from tests.support.api_client import get_error
from tests.support.session_actions import (
    answer_session,
    cancel_sessions,
    create_sessions,
    update_session,
)

pytestmark = pytest.mark.usefixtures("linked_player")


async def post_reminder(client, session):
    return await client.post(f"/sessions/{session.id}/reminders")


@pytest.fixture
def count_reminders_at(resources, mailbox, time_machine):
    """Return a function that runs the jobs at a given time and counts the emails sent."""

    async def count_reminders(time):
        time_machine.move_to(time)
        await enqueue_due_reminders(resources)
        return len(await mailbox.receive_emails())

    return count_reminders


async def test_reminder_names_only_unanswered_children(
    division, head_coach_client, family_client, training_session, mailbox
):
    sibling = await division.create_player(name="Orla Doyle", parents=[family_client.member])
    await answer_session(family_client, training_session, sibling)

    await post_reminder(head_coach_client, training_session)

    [email] = await mailbox.receive_emails()
    assert "There is no answer yet for Finn Doyle." in email.text


async def test_recipient_count_excludes_families_that_answered(
    division, head_coach_client, coach_client, training_session
):
    answered_player = await division.create_player(parents=[coach_client.member])
    await answer_session(coach_client, training_session, answered_player)

    response = await post_reminder(head_coach_client, training_session)

    assert response.json() == {"recipientCount": 1}


async def test_answer_drops_a_queued_reminder(
    head_coach_client, family_client, training_session, linked_player, mailbox
):
    await post_reminder(head_coach_client, training_session)

    await answer_session(family_client, training_session, linked_player)

    assert await mailbox.receive_emails() == []


async def test_sync_includes_the_time_of_the_last_reminder(
    head_coach_client, training_session, time_machine
):
    time_machine.move_to("2026-10-01T09:30:00Z", tick=False)
    revision = await head_coach_client.get_revision()

    await post_reminder(head_coach_client, training_session)

    [session] = (await head_coach_client.get_changes(since=revision))["trainingSessions"]
    assert session["lastRemindedAt"] == "2026-10-01T09:30:00Z"


async def test_concurrent_manual_reminders_send_one_email(
    head_coach_client, admin_client, training_session, mailbox
):
    await asyncio.gather(
        post_reminder(head_coach_client, training_session),
        post_reminder(admin_client, training_session),
    )

    assert len(await mailbox.receive_emails()) == 1


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_code"), [(9, "reminder_too_soon"), (11, None)]
)
async def test_manual_reminders_are_at_least_10_minutes_apart(
    head_coach_client, training_session, time_machine, elapsed_minutes, expected_code
):
    await post_reminder(head_coach_client, training_session)
    time_machine.shift(timedelta(minutes=elapsed_minutes))

    response = await post_reminder(head_coach_client, training_session)

    assert response.json().get("code") == expected_code


async def test_manual_reminder_is_refused_after_the_start(
    head_coach_client, training_session, time_machine
):
    time_machine.move_to(training_session.starts_at)

    response = await post_reminder(head_coach_client, training_session)

    assert get_error(response) == (409, "responses_closed")


async def test_job_reminds_once_the_day_before(training_session, count_reminders_at):
    count_by_lead_hours = {
        hours: await count_reminders_at(training_session.starts_at - timedelta(hours=hours))
        for hours in (25, 23, 12, 1)
    }

    assert count_by_lead_hours == {25: 0, 23: 1, 12: 0, 1: 0}


async def test_job_skips_a_session_that_is_about_to_start(training_session, count_reminders_at):
    assert await count_reminders_at(training_session.starts_at - timedelta(minutes=20)) == 0


async def test_job_skips_a_cancelled_session(
    head_coach_client, training_session, mailbox, count_reminders_at
):
    await cancel_sessions(head_coach_client, training_session)
    await mailbox.receive_emails()

    assert await count_reminders_at(training_session.starts_at - timedelta(hours=23)) == 0


async def test_job_waits_3_hours_after_the_announcement(
    head_coach_client, mailbox, count_reminders_at
):
    await create_sessions(head_coach_client, "2026-10-01T18:00:00Z")
    await mailbox.receive_emails()

    assert await count_reminders_at("2026-10-01T11:55:00Z") == 0
    assert await count_reminders_at("2026-10-01T12:05:00Z") == 1


@pytest.mark.parametrize(("manual_lead_hours", "expected_count"), [(40, 1), (20, 0)])
async def test_manual_reminder_in_the_last_24_hours_replaces_the_automatic_one(
    head_coach_client,
    training_session,
    mailbox,
    time_machine,
    count_reminders_at,
    manual_lead_hours,
    expected_count,
):
    time_machine.move_to(training_session.starts_at - timedelta(hours=manual_lead_hours))
    await post_reminder(head_coach_client, training_session)
    await mailbox.receive_emails()

    reminder_count = await count_reminders_at(training_session.starts_at - timedelta(hours=10))

    assert reminder_count == expected_count


async def test_job_reminds_again_before_a_postponed_session(
    head_coach_client, training_session, mailbox, count_reminders_at
):
    await count_reminders_at("2026-10-02T10:00:00Z")
    await update_session(head_coach_client, training_session, startsAt="2026-10-10T09:00:00Z")
    await mailbox.receive_emails()

    assert await count_reminders_at("2026-10-09T10:00:00Z") == 1


async def test_two_workers_queue_one_reminder(resources, training_session, mailbox, time_machine):
    time_machine.move_to(training_session.starts_at - timedelta(hours=23))

    await asyncio.gather(enqueue_due_reminders(resources), enqueue_due_reminders(resources))

    assert len(await mailbox.receive_emails()) == 1
