from uuid import uuid4

import pytest

from ruckcall.tours import service
from tests.support.identifiers import list_ids
from tests.support.times import build_past_time


def build_new_tour(**overrides):
    return {
        "id": str(uuid4()),
        "name": "Mendoza",
        "departDate": "2037-05-01",
        "targetAmount": "9000.50",
        "currency": "ARS",
        "documentKinds": ["Passport"],
    } | overrides


def build_set_tour_response(tour, player, answer, hour=10):
    return {
        "kind": "set_tour_response",
        "tourId": tour.id,
        "playerId": player.id,
        "answer": answer,
        "at": build_past_time(hour),
    }


async def test_family_sees_a_created_tour(admin_client, family_client):
    new_tour = build_new_tour()

    await admin_client.post("/tours", json=new_tour)

    assert await family_client.get_tour(new_tour["id"]) == new_tour | {
        "raisedAmount": "0.00",
        "travelerCount": 0,
        "responses": [],
        "receipts": [],
        "documents": [],
    }


async def test_retried_creation_updates_the_same_tour(admin_client):
    new_tour = build_new_tour()
    await admin_client.post("/tours", json=new_tour)

    await admin_client.post("/tours", json=new_tour | {"name": "Salta"})

    assert [tour["name"] for tour in (await admin_client.get_changes())["tours"]] == ["Salta"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"currency": "ZZZ"},
        {"documentKinds": ["Passport", "passport"]},
        {"targetAmount": "0"},
        {"targetAmount": "-5"},
        {"targetAmount": "5.001"},
        {"targetAmount": "5.000"},
        {"targetAmount": "5,000"},
        {"targetAmount": "5E+3"},
        {"targetAmount": "NaN"},
        {"targetAmount": "1" * 13},
        {"targetAmount": "1." + "0" * 20_000},
        {"targetAmount": 0.1},
    ],
)
async def test_invalid_tour_returns_422(admin_client, overrides):
    response = await admin_client.post("/tours", json=build_new_tour(**overrides))

    assert response.status_code == 422


@pytest.mark.usefixtures("tour")
async def test_tour_count_is_limited(admin_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_TOUR_COUNT", 1)

    response = await admin_client.post("/tours", json=build_new_tour())

    assert response.json()["code"] == "limit_reached"


async def test_currency_can_change_before_the_first_receipt(admin_client, tour):
    await admin_client.patch(f"/tours/{tour.id}", json={"currency": "EUR"})

    assert (await admin_client.get_tour(tour.id))["currency"] == "EUR"


async def test_receipt_locks_the_currency(admin_client, division, tour, player):
    await division.create_receipt(tour, player, admin_client.member)

    response = await admin_client.patch(f"/tours/{tour.id}", json={"currency": "EUR"})

    assert response.json()["code"] == "currency_locked"


async def test_deleting_a_tour_deletes_only_its_files(
    admin_client, division, tour, player, upload_directory
):
    await division.create_receipt(tour, player, admin_client.member)
    await division.create_document(tour, player, admin_client.member)
    other_tour = await division.create_tour()
    retained = await division.create_receipt(other_tour, player, admin_client.member)

    await admin_client.delete(f"/tours/{tour.id}")

    assert [path.name for path in upload_directory.iterdir()] == [retained.file_key]


async def test_traveler_count_includes_only_active_players_who_answered_yes(
    coach_client, family_client, division, tour, player, linked_player
):
    inactive_player = await division.create_player(active=False)
    for traveler, answer in [(player, "yes"), (inactive_player, "yes"), (linked_player, "no")]:
        await coach_client.apply_mutation(build_set_tour_response(tour, traveler, answer))

    assert (await family_client.get_tour(tour.id))["travelerCount"] == 1


async def test_family_sees_only_the_answers_of_its_children(
    coach_client, family_client, tour, player, linked_player
):
    for traveler in [player, linked_player]:
        await coach_client.apply_mutation(build_set_tour_response(tour, traveler, "yes"))

    aggregate = await family_client.get_tour(tour.id)

    assert list_ids(aggregate["responses"], "playerId") == [linked_player.id]


async def test_earlier_answer_does_not_overwrite_a_later_one(coach_client, tour, player):
    await coach_client.apply_mutation(build_set_tour_response(tour, player, "no", hour=11))

    await coach_client.apply_mutation(build_set_tour_response(tour, player, "yes", hour=10))

    [response] = (await coach_client.get_tour(tour.id))["responses"]
    assert response["answer"] == "no"
