import pytest

from tests.support.accounts import build_signed_in_client, get_account, post_login
from tests.support.api_client import get_error
from tests.support.division_factory import PASSWORD


@pytest.fixture(autouse=True)
async def coach(division):
    return await division.create_member("coach", email="sam@example.com")


@pytest.mark.parametrize("email", ["sam@example.com", "Sam@Example.COM", " sam@example.com "])
async def test_login_returns_a_token_for_the_member(app, email):
    client = build_signed_in_client(app, await post_login(app, email))

    assert (await get_account(client))["email"] == "sam@example.com"


@pytest.mark.parametrize(
    ("email", "password"),
    [
        ("sam@example.com", "wrong password"),
        ("sam@example.com", ""),
        ("sam@example.com", "ñ" * 37),
        ("sam@example.com", f"{PASSWORD}\0"),
        ("unknown@example.com", PASSWORD),
        ("not an address", PASSWORD),
    ],
)
async def test_login_returns_401_for_invalid_credentials(app, email, password):
    response = await post_login(app, email, password)

    assert get_error(response) == (401, "invalid_credentials")


async def test_login_response_does_not_reveal_whether_the_address_is_known(app):
    known_response = await post_login(app, "sam@example.com", "wrong password")
    unknown_response = await post_login(app, "unknown@example.com", "wrong password")

    assert known_response.json() == unknown_response.json()


@pytest.mark.parametrize("status", ["invited", "deactivated"])
async def test_login_requires_an_active_membership(app, division, status):
    member = await division.create_member("family", status=status)

    response = await post_login(app, member.email)

    assert get_error(response) == (401, "invalid_credentials")


async def test_logout_revokes_the_token(coach_client):
    await coach_client.post("/auth/logout")

    assert get_error(await coach_client.get("/account")) == (401, "token_revoked")


async def test_logout_keeps_other_devices_signed_in(division, coach_client):
    tablet_client = await division.sign_in_member(coach_client.member)

    await coach_client.post("/auth/logout")

    assert (await tablet_client.get("/account")).status_code == 200
