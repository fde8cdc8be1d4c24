from datetime import UTC, datetime, timedelta

import pytest

from tests.support.division_factory import DivisionFactory
from tests.support.mailbox import find_link
from tests.support.session_actions import cancel_sessions, create_sessions, update_session

SATURDAY = datetime(2026, 10, 3, 9, 0, tzinfo=UTC)

pytestmark = pytest.mark.usefixtures("linked_player")


async def test_created_session_email_gives_the_local_time_and_location(head_coach_client, mailbox):
    await create_sessions(head_coach_client, SATURDAY, location="Pitch 2")

    [email] = await mailbox.receive_emails()

    assert email.subject == "U12 training: Saturday 3 October, 10:00"
    assert "Saturday 3 October, 10:00 · Pitch 2" in email.text


async def test_email_uses_the_recipients_language_and_the_divisions_time_zone(app, mailbox):
    division = await DivisionFactory.create_division(
        app, name="M12", time_zone="America/Argentina/Buenos_Aires"
    )
    parents = [await division.create_member("family", language=code) for code in ("en", "es")]
    await division.create_player(parents=parents)

    await create_sessions(await division.create_client("head_coach"), SATURDAY)

    assert {email.recipient: email.subject for email in await mailbox.receive_emails()} == {
        parents[0].email: "M12 training: Saturday 3 October, 06:00",
        parents[1].email: "Entrenamiento de M12: sábado 3 de octubre, 06:00",
    }


@pytest.mark.parametrize(
    "trigger_email",
    [
        lambda client, _session: create_sessions(client, SATURDAY),
        lambda client, _session: create_sessions(client, SATURDAY, SATURDAY + timedelta(weeks=1)),
        lambda client, session: update_session(client, session, location="Pitch 2"),
        cancel_sessions,
        lambda client, session: client.post(f"/sessions/{session.id}/reminders"),
    ],
    ids=["created", "series", "moved", "cancelled", "reminder"],
)
async def test_each_family_gets_one_email_that_names_only_its_children(
    division, head_coach_client, family_client, training_session, mailbox, trigger_email
):
    await division.create_player(name="Orla Doyle", parents=[family_client.member])
    await division.create_player(name="Eli Novak", parents=[await division.create_member("family")])

    await trigger_email(head_coach_client, training_session)

    emails = await mailbox.receive_emails()
    [email] = [email for email in emails if email.recipient == family_client.member.email]
    assert len(emails) == 2
    for part in (email.text, email.html):
        assert "Finn Doyle and Orla Doyle" in part
        assert "Eli Novak" not in part


async def test_series_email_lists_12_sessions_and_counts_the_rest(head_coach_client, mailbox):
    start_times = [SATURDAY + timedelta(weeks=index) for index in range(15)]

    await create_sessions(head_coach_client, *start_times)

    [email] = await mailbox.receive_emails()
    assert email.subject == "U12: 15 new training sessions"
    assert email.text.count("Main ground") == 12
    assert "and 3 more" in email.text


@pytest.mark.parametrize(
    ("changes", "expected_line"),
    [
        ({"location": "Pitch 2"}, "Saturday 3 October, 10:00 · Pitch 2"),
        ({"startsAt": "2026-10-04T13:30:00Z"}, "Sunday 4 October, 14:30 · Main ground"),
    ],
)
async def test_moved_session_email_gives_the_new_time_and_location(
    head_coach_client, training_session, mailbox, changes, expected_line
):
    await update_session(head_coach_client, training_session, **changes)

    [email] = await mailbox.receive_emails()

    assert "has moved" in email.subject
    assert expected_line in email.text


async def test_edit_that_keeps_the_time_and_location_sends_no_email(
    head_coach_client, training_session, mailbox
):
    await update_session(head_coach_client, training_session, location="Main ground", blocks=[])

    assert await mailbox.receive_emails() == []


async def test_cancellation_email_gives_the_reason_and_no_answer_link(
    head_coach_client, training_session, mailbox
):
    await cancel_sessions(head_coach_client, training_session, reason="Frozen pitch")

    [email] = await mailbox.receive_emails()

    assert "Reason: Frozen pitch" in email.text
    assert find_link(email, "/answer") is None


async def test_cancelling_several_sessions_sends_one_email(division, head_coach_client, mailbox):
    sessions = [await division.create_training_session() for _ in range(3)]

    await cancel_sessions(head_coach_client, *sessions)

    [email] = await mailbox.receive_emails()
    assert email.subject == "U12: 3 training sessions are cancelled"


async def test_cancellation_after_the_start_is_emailed(
    head_coach_client, training_session, mailbox, time_machine
):
    time_machine.move_to(training_session.starts_at + timedelta(minutes=10))

    await cancel_sessions(head_coach_client, training_session)

    assert len(await mailbox.receive_emails()) == 1


async def test_cancellation_supersedes_a_queued_email(head_coach_client, training_session, mailbox):
    await update_session(head_coach_client, training_session, location="Pitch 2")
    await cancel_sessions(head_coach_client, training_session)

    [email] = await mailbox.receive_emails()

    assert "is cancelled" in email.subject


async def test_queued_email_is_dropped_once_the_session_starts(
    head_coach_client, mailbox, time_machine
):
    await create_sessions(head_coach_client, SATURDAY)

    time_machine.move_to(SATURDAY)

    assert await mailbox.receive_emails() == []


async def test_markup_in_user_text_is_escaped_in_the_html_part_only(app, mailbox):
    division = await DivisionFactory.create_division(app, name="<i>U12")
    client = await division.create_client("head_coach")
    await division.create_player(name="<i>Finn", parents=[client.member])
    session = await division.create_training_session(location="<i>Pitch")

    await cancel_sessions(client, session, reason="<i>Rain")

    [email] = await mailbox.receive_emails()
    assert "<i>" not in email.html
    for word in ("U12", "Finn", "Pitch", "Rain"):
        assert f"&lt;i&gt;{word}" in email.html
        assert f"<i>{word}" in email.text
