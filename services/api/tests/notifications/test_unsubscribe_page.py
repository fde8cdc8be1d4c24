import pytest

from tests.support.accounts import get_account, post_sign_in_link
from tests.support.mailbox import find_link
from tests.support.session_actions import cancel_sessions


@pytest.fixture
def unsubscribe_url(reminder_email):
    return find_link(reminder_email, "/unsubscribe")


async def test_get_asks_and_changes_nothing(anonymous_client, family_client, unsubscribe_url):
    response = await anonymous_client.get(unsubscribe_url)

    assert "Turn off these emails" in response.text
    assert (await get_account(family_client))["sessionEmailsEnabled"] is True


async def test_post_stops_session_emails(
    anonymous_client, head_coach_client, training_session, mailbox, unsubscribe_url
):
    await anonymous_client.post(unsubscribe_url)

    await cancel_sessions(head_coach_client, training_session)

    assert await mailbox.receive_emails() == []


async def test_one_click_post_from_a_mail_client_unsubscribes(
    anonymous_client, family_client, reminder_email
):
    await anonymous_client.post(
        reminder_email.unsubscribe_url, data={"List-Unsubscribe": "One-Click"}
    )

    assert (await get_account(family_client))["sessionEmailsEnabled"] is False


async def test_link_works_after_the_session(anonymous_client, unsubscribe_url, time_machine):
    time_machine.move_to("2027-03-01T00:00:00Z")

    response = await anonymous_client.post(unsubscribe_url)

    assert "Training emails from U12 are off." in response.text


async def test_unsubscribed_member_still_gets_sign_in_links(
    app, anonymous_client, family_client, mailbox, unsubscribe_url
):
    await anonymous_client.post(unsubscribe_url)

    await post_sign_in_link(app, family_client.member.email)

    assert len(await mailbox.receive_emails()) == 1


async def test_link_stops_working_on_revocation(
    anonymous_client, admin_client, family_client, unsubscribe_url
):
    await admin_client.post(f"/members/{family_client.member.id}/revoke")

    assert (await anonymous_client.get(unsubscribe_url)).status_code == 404


async def test_answer_token_does_not_unsubscribe(anonymous_client, reminder_email):
    url = find_link(reminder_email, "/answer").copy_with(path="/unsubscribe")

    assert (await anonymous_client.post(url)).status_code == 404
