import pytest

from dev.api.seed.accounts import ACCOUNT_BY_ROLE, FIXED_MAGIC_TOKEN
from dev.api.seed.club import seed_club
from ruckcall.members.roles import Role
from tests.support.accounts import build_signed_in_client, get_account, post_login, post_magic_token


@pytest.fixture(autouse=True)
async def seed_database(resources):
    await seed_club(settings=resources.settings, storage=resources.file_storage)


@pytest.mark.parametrize("role", Role)
async def test_dev_account_signs_in_with_its_role(app, role):
    account = ACCOUNT_BY_ROLE[role]

    client = build_signed_in_client(app, await post_login(app, account.email, account.password))

    memberships = (await get_account(client))["memberships"]
    assert {membership["role"] for membership in memberships} == {role}


async def test_fixed_magic_token_accepts_an_invitation(app):
    response = await post_magic_token(app, FIXED_MAGIC_TOKEN)

    assert response.json()["needsWelcome"] is True
