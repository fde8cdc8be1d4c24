from uuid import uuid4

import pytest

from ruckcall.files.jobs import delete_unreferenced_files
from ruckcall.players import service
from tests.support.mutations import build_set_attendance, build_set_response


def build_create_player(**overrides):
    defaults = {"id": str(uuid4()), "name": "Ada", "birthYear": 2015, "level": 4, "position": None}
    return {"kind": "create_player", "player": defaults | overrides}


def build_update_player(player, **changes):
    return {"kind": "update_player", "playerId": player.id, "changes": changes}


async def list_players(client):
    return (await client.get_roster())["players"]


async def test_coach_sees_a_created_player(admin_client, coach_client):
    await admin_client.patch("/division", json={"positions": [{"name": "Prop"}]})
    mutation = build_create_player(position="Prop")

    await admin_client.apply_mutation(mutation)

    assert await list_players(coach_client) == [mutation["player"] | {"active": True}]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"level": 0}, "invalid_request"),
        ({"level": 6}, "invalid_request"),
        ({"name": "  "}, "invalid_request"),
        ({"name": "Ada\x00"}, "invalid_request"),
        ({"birthYear": 15}, "invalid_request"),
        ({"position": "Goalkeeper"}, "unknown_position"),
    ],
)
async def test_create_and_update_reject_an_invalid_field(
    admin_client, player, overrides, expected_code
):
    create_result = await admin_client.send_mutation(build_create_player(**overrides))
    update_result = await admin_client.send_mutation(build_update_player(player, **overrides))

    assert create_result["code"] == update_result["code"] == expected_code


@pytest.mark.usefixtures("player")
async def test_player_count_is_limited(admin_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_PLAYER_COUNT", 1)

    assert (await admin_client.send_mutation(build_create_player()))["code"] == "limit_reached"


async def test_trial_player_has_level_3_and_no_birth_year(coach_client):
    await coach_client.apply_mutation({"kind": "create_trial_player", "id": uuid4(), "name": "Sam"})

    [player] = await list_players(coach_client)
    assert (player["name"], player["level"], player["birthYear"]) == ("Sam", 3, None)


@pytest.mark.parametrize("changes", [{"level": 5}, {"active": False}, {"birthYear": 2014}])
async def test_update_changes_only_the_given_fields(admin_client, player, changes):
    [original] = await list_players(admin_client)

    await admin_client.apply_mutation(build_update_player(player, **changes))

    assert await list_players(admin_client) == [original | changes]


async def test_update_ignores_fields_outside_the_schema(admin_client, player, other_division):
    original_players = await list_players(admin_client)

    await admin_client.apply_mutation(
        build_update_player(player, id=uuid4(), divisionId=other_division.id)
    )

    assert await list_players(admin_client) == original_players


async def test_delete_removes_all_of_the_players_data(
    admin_client, division, resources, upload_directory, linked_player, training_session, tour
):
    await division.create_health_record(linked_player, admin_client.member)
    await division.create_team(training_session, "blue", [linked_player])
    await division.create_receipt(tour, linked_player, admin_client.member)
    await division.create_document(tour, linked_player, admin_client.member)
    await admin_client.apply_mutation(build_set_response(training_session, linked_player))
    await admin_client.apply_mutation(build_set_attendance(training_session, linked_player))

    await admin_client.apply_mutation({"kind": "delete_player", "playerId": linked_player.id})
    await delete_unreferenced_files(resources)

    assert str(linked_player.id) not in str(await admin_client.get_changes())
    assert list(upload_directory.iterdir()) == []
