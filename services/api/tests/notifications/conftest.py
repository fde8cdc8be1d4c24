from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    time_machine.move_to(datetime(2026, 10, 1, 9, 0, tzinfo=UTC))


@pytest.fixture
async def training_session(division):
    """Starts in 48 hours, on Saturday 3 October at 10:00 in London."""
    return await division.create_training_session(starts_at=datetime(2026, 10, 3, 9, 0, tzinfo=UTC))


@pytest.fixture
async def reminder_email(head_coach_client, training_session, linked_player, mailbox):
    await head_coach_client.post(f"/sessions/{training_session.id}/reminders")
    [email] = await mailbox.receive_emails()
    return email
