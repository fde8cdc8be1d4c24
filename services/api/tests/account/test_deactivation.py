import pytest
from sqlalchemy import select

from ruckcall.models import Model
from tests.support.accounts import (
    build_signed_in_client,
    create_second_membership,
    get_account,
    get_member,
    post_login,
    post_magic_token,
    receive_invitation_token,
)
from tests.support.api_client import get_error
from tests.support.concurrent_login import sign_in_during_request
from tests.support.mutations import build_set_attendance


async def dump_database(database):
    async with database.read_sessions() as db:
        rows = [
            row for table in Model.metadata.sorted_tables for row in await db.execute(select(table))
        ]
    return repr([tuple(row) for row in rows])


async def test_deactivation_signs_the_user_out(coach_client):
    await coach_client.post("/auth/deactivate")

    assert get_error(await coach_client.get("/sync")) == (401, "member_deactivated")


async def test_deactivated_user_cannot_sign_in_again(app, coach_client):
    await coach_client.post("/auth/deactivate")

    assert (await post_login(app, coach_client.member.email)).status_code == 401


async def test_deactivation_ends_every_membership(coach_client, second_client):
    await coach_client.post("/auth/deactivate")

    assert get_error(await second_client.get("/sync")) == (401, "member_deactivated")


async def test_deactivation_invalidates_pending_invitations(
    app, other_division, admin_client, mailbox
):
    client = await other_division.create_client("coach")
    token = await receive_invitation_token(admin_client, mailbox, client.member.email)

    await client.post("/auth/deactivate")

    assert (await post_magic_token(app, token)).status_code == 401


async def test_contact_details_stay_with_the_division_by_default(division, admin_client):
    client = await division.create_client("family", display_name="Kate Bell", phone="555 0100")

    await client.post("/auth/deactivate")

    member = await get_member(admin_client, client.member.email)
    assert member["state"] == "deactivated"
    assert (member["displayName"], member["phone"]) == ("Kate Bell", "555 0100")


@pytest.mark.parametrize("personal_value", ["kate@example.com", "Kate Bell", "555 0100"])
async def test_erasure_removes_personal_data_from_every_table(
    resources, division, other_division, personal_value
):
    details = {"display_name": "Kate Bell", "phone": "555 0100"}
    client = await division.create_client("family", email="kate@example.com", **details)
    await create_second_membership(
        other_division, client.member, "coach", status="deactivated", **details
    )
    assert personal_value in await dump_database(resources.database)

    await client.post("/auth/deactivate", json={"erasePersonalData": True})

    assert personal_value not in await dump_database(resources.database)


async def test_erasure_keeps_the_divisions_records(
    admin_client, coach_client, training_session, player
):
    await coach_client.send_mutation(build_set_attendance(training_session, player))

    await coach_client.post("/auth/deactivate", json={"erasePersonalData": True})

    assert len((await admin_client.get_training_session(training_session.id))["attendance"]) == 1


async def test_last_admin_of_any_division_keeps_all_memberships(other_division, coach_client):
    await create_second_membership(other_division, coach_client.member, "admin")
    await other_division.create_member("family")

    response = await coach_client.post("/auth/deactivate")

    assert get_error(response) == (409, "last_admin")
    assert len((await get_account(coach_client))["memberships"]) == 2


@pytest.mark.parametrize("other_roles", [[], ["admin", "family"]])
async def test_admin_can_deactivate_when_no_member_is_left_without_an_admin(
    division, admin_client, other_roles
):
    for role in other_roles:
        await division.create_member(role)

    assert (await admin_client.post("/auth/deactivate")).status_code == 204


async def test_new_invitation_restores_neither_password_nor_tokens(
    app, admin_client, coach_client, mailbox
):
    await coach_client.post("/auth/deactivate")
    token = await receive_invitation_token(admin_client, mailbox, coach_client.member.email)

    new_client = build_signed_in_client(app, await post_magic_token(app, token))

    assert (await get_account(new_client))["hasPassword"] is False
    assert (await coach_client.get("/sync")).status_code == 401


async def test_deactivation_does_not_deadlock_with_a_concurrent_login(app, coach_client):
    client = await sign_in_during_request(
        app, coach_client.member.email, lambda: coach_client.post("/auth/deactivate")
    )

    assert get_error(await client.get("/account")) == (401, "member_deactivated")
