import pytest

from tests.support.accounts import create_second_membership


@pytest.fixture
async def second_client(other_division, coach_client):
    """The user of `coach_client`, signed in as a family member of `other_division`."""
    member = await create_second_membership(other_division, coach_client.member, "family")
    return await other_division.sign_in_member(member)
