import pytest

from tests.support.accounts import (
    build_signed_in_client,
    create_second_membership,
    get_account,
    post_login,
    post_magic_token,
    receive_invitation_token,
)
from tests.support.api_client import get_error


async def post_switch(client, member):
    return await client.post("/auth/switch-division", json={"memberId": member.id})


@pytest.fixture
async def second_membership(other_division, coach_client):
    return await create_second_membership(other_division, coach_client.member, "family")


@pytest.fixture
async def returning_user_client(app, other_division, admin_client, mailbox):
    """A member of U9, signed in by accepting an invitation to U12."""
    member = await other_division.create_member("coach", display_name="Sam Hughes", phone="555")
    token = await receive_invitation_token(admin_client, mailbox, member.email)
    return build_signed_in_client(app, await post_magic_token(app, token))


@pytest.mark.usefixtures("second_membership")
async def test_account_lists_each_membership_with_its_role(coach_client):
    memberships = (await get_account(coach_client))["memberships"]

    role_by_division = {entry["divisionName"]: entry["role"] for entry in memberships}
    assert role_by_division == {"U12": "coach", "U9": "family"}


async def test_switch_returns_a_token_for_the_other_division(app, coach_client, second_membership):
    client = build_signed_in_client(app, await post_switch(coach_client, second_membership))

    assert (await client.get_roster())["division"]["name"] == "U9"


async def test_switch_keeps_the_previous_token_valid(coach_client, second_membership):
    await post_switch(coach_client, second_membership)

    assert (await coach_client.get_roster())["division"]["name"] == "U12"


async def test_switch_to_another_users_membership_returns_404(coach_client, admin_client):
    assert get_error(await post_switch(coach_client, admin_client.member)) == (404, "not_found")


@pytest.mark.parametrize("status", ["invited", "deactivated"])
async def test_switch_to_an_inactive_membership_returns_404(other_division, coach_client, status):
    member = await create_second_membership(
        other_division, coach_client.member, "coach", status=status
    )

    assert get_error(await post_switch(coach_client, member)) == (404, "not_found")


async def test_login_resumes_the_membership_used_last(app, coach_client, second_membership):
    await post_login(app, coach_client.member.email, memberId=coach_client.member.id)
    await post_switch(coach_client, second_membership)

    response = await post_login(app, coach_client.member.email)

    assert response.json()["memberId"] == str(second_membership.id)


async def test_login_prefers_the_requested_membership(app, coach_client, second_membership):
    await post_switch(coach_client, second_membership)

    response = await post_login(app, coach_client.member.email, memberId=coach_client.member.id)

    assert response.json()["memberId"] == str(coach_client.member.id)


async def test_login_ignores_a_member_id_of_another_user(app, coach_client, admin_client):
    response = await post_login(app, coach_client.member.email, memberId=admin_client.member.id)

    assert response.json()["memberId"] == str(coach_client.member.id)


async def test_revocation_ends_only_one_membership(
    app, admin_client, coach_client, second_membership
):
    await admin_client.post(f"/members/{coach_client.member.id}/revoke")

    response = await post_login(app, coach_client.member.email, memberId=coach_client.member.id)

    assert response.json()["memberId"] == str(second_membership.id)


async def test_second_membership_starts_with_the_users_name_and_phone(returning_user_client):
    account = await get_account(returning_user_client)

    assert (account["displayName"], account["phone"]) == ("Sam Hughes", "555")


async def test_invitation_does_not_allow_resetting_an_existing_password(returning_user_client):
    response = await returning_user_client.post(
        "/auth/password", json={"newPassword": "new password"}
    )

    assert get_error(response) == (422, "wrong_password")
