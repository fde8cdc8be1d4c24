import pytest

from tests.support.identifiers import list_ids
from tests.support.mutations import build_set_attendance, build_set_response
from tests.support.times import build_relative_time


async def read_all_responses(client, training_session):
    """Return the concatenated bodies of every route that serves aggregates."""
    responses = [
        await client.get("/sync"),
        await client.post("/outbox", json={"items": []}),
        await client.get("/sessions"),
        await client.get(f"/sessions/{training_session.id}"),
        await client.get(f"/sessions/{training_session.id}/live"),
    ]
    return "".join(response.raise_for_status().text for response in responses)


async def test_staff_only_data_is_in_no_response_to_a_family(
    division, admin_client, family_client, tour
):
    other_parent = await division.create_member("family", phone="07700 900001")
    other_family = await division.create_member("family", phone="07700 900002")
    coach = await division.create_member("coach", phone="07700 900003")
    child = await division.create_player(parents=[family_client.member, other_parent])
    other_child = await division.create_player(name="Eli Novak", parents=[other_family])
    await division.create_health_record(child, admin_client.member, allergies="Peanuts")
    session = await division.create_training_session(starts_at=build_relative_time(hours=-1))
    draft_team = await division.create_team(session, "blue", [child, other_child])
    await admin_client.apply_mutation(build_set_response(session, other_child, note="Sore ankle"))
    await admin_client.apply_mutation(build_set_attendance(session, other_child))
    attachments = [
        await division.create_receipt(tour, child, other_parent),
        await division.create_document(tour, child, other_parent),
        await division.create_receipt(tour, other_child, other_family),
        await division.create_document(tour, other_child, other_family),
    ]
    restricted_values = [
        *[member.email for member in (other_parent, other_family, coach)],
        *[member.phone for member in (other_parent, other_family, coach)],
        *[attachment.file_key for attachment in attachments],
        *[str(entity.id) for entity in (draft_team, other_child, other_family)],
        *['"level"', "Peanuts", "bloodType", "Eli Novak", "Sore ankle"],
    ]

    staff_text = await read_all_responses(admin_client, session)
    family_text = await read_all_responses(family_client, session)

    assert [value for value in restricted_values if value not in staff_text] == []
    assert [value for value in restricted_values if value in family_text] == []


@pytest.mark.usefixtures("player")
async def test_family_roster_holds_only_its_children(family_client, linked_player):
    roster = await family_client.get_roster()

    assert list_ids(roster["players"]) == [linked_player.id]


async def test_family_roster_names_the_staff_and_the_other_parent(division, family_client):
    coach = await division.create_member("coach")
    other_parent = await division.create_member("family")
    await division.create_member("family")
    await division.create_player(parents=[family_client.member, other_parent])

    roster = await family_client.get_roster()

    assert set(list_ids(roster["members"])) == {family_client.member.id, coach.id, other_parent.id}


async def test_published_team_lists_only_ids_and_names_alphabetically(division, family_client):
    players = [await division.create_player(name=name) for name in ["Álvaro", "ben", "Cai", "Zoe"]]
    inactive_player = await division.create_player(active=False)
    session = await division.create_training_session(teams_published=True)
    await division.create_team(session, "blue", [inactive_player, *reversed(players)])

    [team] = (await family_client.get_training_session(session.id))["teams"]

    assert team["players"] == [
        {"playerId": str(player.id), "name": player.name} for player in players
    ]


async def test_team_order_reveals_no_level_band_to_a_family(division, family_client):
    session = await division.create_training_session(teams_published=True)
    for order, name in enumerate(["yellow", "blue", "red"]):
        await division.create_team(session, name, order=order)

    teams = (await family_client.get_training_session(session.id))["teams"]

    assert [team["name"] for team in teams] == ["blue", "red", "yellow"]


async def test_demoted_coach_loses_staff_data_at_the_next_sync(
    division, admin_client, coach_client, player, training_session
):
    await division.create_health_record(player, admin_client.member)
    await division.create_team(training_session, "blue", [player])
    since = await coach_client.get_revision()

    await admin_client.patch(f"/members/{coach_client.member.id}", json={"role": "family"})

    changes = await coach_client.get_changes(since)
    assert changes["roster"]["healthRecords"] == changes["roster"]["players"] == []
    assert [session["teams"] for session in changes["trainingSessions"]] == [[]]


@pytest.mark.parametrize(
    ("build_mutation", "key"),
    [(build_set_response, "responses"), (build_set_attendance, "attendance")],
)
async def test_family_reads_only_the_session_rows_of_its_children(
    coach_client, family_client, training_session, linked_player, player, build_mutation, key
):
    await coach_client.apply_mutation(build_mutation(training_session, linked_player))
    await coach_client.apply_mutation(build_mutation(training_session, player))

    aggregate = await family_client.get_training_session(training_session.id)

    assert list_ids(aggregate[key], "playerId") == [linked_player.id]
