import pytest

from tests.support.accounts import get_account
from tests.support.api_client import get_error


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "Sam Hughes"},
        {"phone": "+44 7700 900123"},
        {"language": "es"},
        {"sessionEmailsEnabled": False},
    ],
)
async def test_update_changes_only_the_given_field(coach_client, changes):
    previous_account = await get_account(coach_client)

    await coach_client.patch("/account", json=changes)

    assert await get_account(coach_client) == previous_account | changes


@pytest.mark.parametrize(
    "changes",
    [{"displayName": " "}, {"displayName": None}, {"displayName": "a\nb"}, {"language": "fr"}],
)
async def test_update_rejects_an_invalid_value(coach_client, changes):
    response = await coach_client.patch("/account", json=changes)

    assert get_error(response) == (422, "invalid_request")


async def test_update_ignores_role_and_email(coach_client):
    previous_account = await get_account(coach_client)

    await coach_client.patch("/account", json={"role": "admin", "email": "new@example.com"})

    assert await get_account(coach_client) == previous_account


async def test_name_change_reaches_other_members_at_their_next_sync(coach_client, admin_client):
    revision = await admin_client.get_revision()

    await coach_client.patch("/account", json={"displayName": "Sam Hughes"})

    members = (await admin_client.get_changes(since=revision))["roster"]["members"]
    assert "Sam Hughes" in [member["displayName"] for member in members]


async def test_name_applies_to_every_membership(coach_client, second_client):
    await coach_client.patch("/account", json={"displayName": "Sam Hughes"})

    assert (await get_account(second_client))["displayName"] == "Sam Hughes"


async def test_email_preference_applies_to_the_current_membership_only(coach_client, second_client):
    await coach_client.patch("/account", json={"sessionEmailsEnabled": False})

    assert (await get_account(second_client))["sessionEmailsEnabled"] is True
