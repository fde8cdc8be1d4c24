import asyncio
from datetime import timedelta
from html import escape

import pytest
from sqlalchemy import select

from ruckcall.emails.jobs import deliver_queued_emails, get_retry_delay, lease_next_email
from ruckcall.emails.mailer import RecipientRefusedError
from ruckcall.emails.models import QueuedEmailModel
from tests.support.accounts import post_invitation, post_magic_token, post_sign_in_link
from tests.support.mailbox import find_link, get_magic_token


@pytest.fixture(autouse=True)
async def queue_invitation(admin_client):
    await post_invitation(admin_client, "kate@example.com")


async def fail_deliveries(resources, error):
    resources.mailer.error = error
    await deliver_queued_emails(resources)
    resources.mailer.error = None


async def receive_recipients(mailbox):
    return [email.recipient for email in await mailbox.receive_emails()]


async def test_html_part_has_the_brand_and_the_link_of_the_text_part(mailbox):
    [email] = await mailbox.receive_emails()

    assert ">Ruckcall<" in email.html
    assert f'href="{escape(str(find_link(email, "/auth/link")))}"' in email.html


async def test_delivered_email_is_not_sent_again(mailbox, time_machine):
    await mailbox.receive_emails()

    time_machine.move_to(timedelta(hours=1))

    assert await receive_recipients(mailbox) == []


async def test_smtp_outage_fails_no_request(admin_client, resources):
    resources.mailer.error = ConnectionRefusedError()

    assert (await post_invitation(admin_client, "huw@example.com")).status_code == 200


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(4, 0), (6, 1)])
async def test_failed_email_is_retried_after_the_delay(
    resources, mailbox, time_machine, elapsed_seconds, expected_count
):
    time_machine.move_to(timedelta(seconds=1), tick=False)
    await fail_deliveries(resources, ConnectionRefusedError())

    time_machine.shift(elapsed_seconds)

    assert len(await mailbox.receive_emails()) == expected_count


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 5), (2, 10), (8, 640), (9, 900), (5000, 900)]
)
def test_retry_delay_doubles_up_to_15_minutes(attempt_count, expected_seconds):
    assert get_retry_delay(attempt_count) == timedelta(seconds=expected_seconds)


async def test_invitation_is_valid_after_an_outage_longer_than_its_lifetime(
    app, resources, mailbox, time_machine
):
    await fail_deliveries(resources, TimeoutError())
    time_machine.move_to(timedelta(days=8))

    [email] = await mailbox.receive_emails()

    assert (await post_magic_token(app, get_magic_token(email))).status_code == 200


async def test_failed_email_does_not_block_later_ones(admin_client, resources, mailbox):
    await fail_deliveries(resources, TimeoutError())

    await post_invitation(admin_client, "huw@example.com")

    assert "huw@example.com" in await receive_recipients(mailbox)


async def test_refused_recipient_is_not_retried(resources, mailbox, time_machine):
    await fail_deliveries(resources, RecipientRefusedError())

    time_machine.move_to(timedelta(days=1))

    assert await receive_recipients(mailbox) == []


async def test_only_a_refused_invitation_stays_in_the_queue(app, admin_client, resources):
    await post_sign_in_link(app, admin_client.member.email)

    await fail_deliveries(resources, RecipientRefusedError())

    async with resources.database.read_sessions() as db:
        assert (await db.scalars(select(QueuedEmailModel.kind))).all() == ["invitation"]


async def test_sign_in_link_is_sent_before_older_emails(app, admin_client, mailbox):
    await post_sign_in_link(app, admin_client.member.email)

    assert await receive_recipients(mailbox) == [admin_client.member.email, "kate@example.com"]


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(9, 0), (11, 1)])
async def test_email_of_a_crashed_worker_is_sent_when_its_lease_expires(
    resources, mailbox, time_machine, elapsed_minutes, expected_count
):
    async with resources.database.write_sessions.begin() as db:
        await lease_next_email(db=db)

    time_machine.move_to(timedelta(minutes=elapsed_minutes))

    assert len(await mailbox.receive_emails()) == expected_count


async def test_two_workers_send_each_email_once(admin_client, resources):
    addresses = [f"parent{index:02}@example.com" for index in range(20)]
    await post_invitation(admin_client, *addresses)

    await asyncio.gather(deliver_queued_emails(resources), deliver_queued_emails(resources))

    recipients = sorted(email.recipient for email in resources.mailer.emails)
    assert recipients == ["kate@example.com", *addresses]
