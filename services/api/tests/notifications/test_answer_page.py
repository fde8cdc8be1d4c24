import pytest
from pydantic import SecretStr

from tests.support.api_client import ApiClient
from tests.support.mailbox import find_link
from tests.support.mutations import build_advance_block
from tests.support.session_actions import answer_session, cancel_sessions, update_session


@pytest.fixture
def answer_url(reminder_email):
    return find_link(reminder_email, "/answer")


@pytest.fixture
def request_page(anonymous_client, answer_url, linked_player):
    """Return a function that opens the page with GET, or submits its form with POST."""

    async def send_request(method, player=linked_player, answer="no"):
        form = {"playerId": str(player.id), "answer": answer} if method == "POST" else None
        return await anonymous_client.request(method, answer_url, data=form)

    return send_request


async def list_responses(client, session):
    return (await client.get_training_session(session.id))["responses"]


async def test_page_shows_the_session_and_only_the_members_children(request_page, player):
    page = (await request_page("GET")).text

    assert "Sat 3 Oct · 10:00" in page
    assert "Finn Doyle" in page
    assert player.name not in page


async def test_page_uses_the_members_current_language(request_page, family_client):
    await family_client.patch("/account", json={"language": "es"})

    assert "Sin responder" in (await request_page("GET")).text


async def test_get_changes_nothing(anonymous_client, coach_client, answer_url, linked_player):
    revision = await coach_client.get_revision()
    url = answer_url.copy_merge_params({"playerId": str(linked_player.id), "answer": "yes"})

    (await anonymous_client.get(url)).raise_for_status()

    changes = await coach_client.get_changes()
    assert (changes["revision"], changes["trainingSessions"][0]["responses"]) == (revision, [])


@pytest.mark.parametrize("answer", ["yes", "no"])
async def test_post_records_the_answer_of_the_member(
    request_page, coach_client, family_client, training_session, answer
):
    await request_page("POST", answer=answer)

    [response] = await list_responses(coach_client, training_session)
    assert (response["answer"], response["byMemberId"]) == (answer, str(family_client.member.id))


async def test_post_shows_the_changed_answer(request_page):
    await request_page("POST", answer="yes")

    assert "Saved: not coming" in (await request_page("POST", answer="no")).text


async def test_post_keeps_the_note(request_page, family_client, training_session, linked_player):
    await answer_session(family_client, training_session, linked_player, note="Sore ankle")

    await request_page("POST", answer="no")

    [response] = await list_responses(family_client, training_session)
    assert (response["answer"], response["note"]) == ("no", "Sore ankle")


@pytest.mark.parametrize("role", ["family", "coach"])
async def test_post_for_an_unlinked_player_returns_403_for_any_role(
    request_page, admin_client, family_client, player, role
):
    await admin_client.patch(f"/members/{family_client.member.id}", json={"role": role})

    assert (await request_page("POST", player=player)).status_code == 403


async def test_refused_post_rolls_back_its_transaction(request_page, coach_client, player):
    revision = await coach_client.get_revision()

    await request_page("POST", player=player)

    assert await coach_client.get_revision() == revision


@pytest.mark.parametrize("method", ["GET", "POST"])
class TestLinkStopsWorking:
    async def test_at_the_start_time(self, request_page, method, training_session, time_machine):
        time_machine.move_to(training_session.starts_at)

        response = await request_page(method)

        assert response.status_code == 409
        assert "Answers are closed" in response.text

    async def test_when_the_session_goes_live(
        self, request_page, method, head_coach_client, training_session
    ):
        await head_coach_client.apply_mutation(build_advance_block(training_session))

        assert "Answers are closed" in (await request_page(method)).text

    async def test_on_cancellation(self, request_page, method, head_coach_client, training_session):
        await cancel_sessions(head_coach_client, training_session)

        assert "Training is cancelled" in (await request_page(method)).text

    async def test_on_revocation(self, request_page, method, admin_client, family_client):
        await admin_client.post(f"/members/{family_client.member.id}/revoke")

        response = await request_page(method)

        assert response.status_code == 404
        assert "This link no longer works" in response.text

    async def test_on_secret_rotation(self, request_page, method, settings, monkeypatch):
        monkeypatch.setattr(settings, "jwt_secret", SecretStr("r" * 32))

        assert (await request_page(method)).status_code == 404


async def test_answer_token_is_not_a_bearer_token(app, answer_url):
    client = ApiClient(app, token=answer_url.params["token"])

    assert (await client.get("/sync")).status_code == 401


async def test_unsubscribe_token_does_not_open_the_answer_page(anonymous_client, reminder_email):
    url = find_link(reminder_email, "/unsubscribe").copy_with(path="/answer")

    assert (await anonymous_client.get(url)).status_code == 404


async def test_markup_in_user_text_is_escaped(
    request_page, division, admin_client, family_client, training_session
):
    await admin_client.patch("/division", json={"name": "<i>U12"})
    await division.create_player(name='"><i>Orla', parents=[family_client.member])
    await update_session(admin_client, training_session, location="<i>Pitch")

    page = (await request_page("GET")).text

    assert "<i>" not in page
    assert "&amp;lt;" not in page
    for word in ("U12", "Orla", "Pitch"):
        assert f"&lt;i&gt;{word}" in page
