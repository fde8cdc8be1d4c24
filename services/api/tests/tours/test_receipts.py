from uuid import uuid4

import pytest

from ruckcall.tours import receipts
from tests.support.identifiers import list_ids
from tests.support.mutations import build_create_receipt


def build_withdraw_receipt(receipt):
    return {"kind": "withdraw_receipt", "tourId": receipt.tour_id, "receiptId": receipt.id}


async def test_new_receipt_is_pending_and_not_counted(family_client, tour, linked_player):
    file_key = await family_client.upload_file()

    await family_client.apply_mutation(
        build_create_receipt(tour, linked_player, file_key, amount="999999999999.99")
    )

    aggregate = await family_client.get_tour(tour.id)
    [receipt] = aggregate["receipts"]
    assert (receipt["status"], receipt["amount"]) == ("pending", "999999999999.99")
    assert aggregate["raisedAmount"] == "0.00"


async def test_member_cannot_attach_anothers_file(family_client, coach_client, tour, player):
    file_key = await family_client.upload_file()

    result = await coach_client.send_mutation(build_create_receipt(tour, player, file_key))

    assert result["code"] == "file_unavailable"


async def test_file_cannot_be_attached_twice(coach_client, division, tour, player):
    document = await division.create_document(tour, player, coach_client.member)

    result = await coach_client.send_mutation(build_create_receipt(tour, player, document.file_key))

    assert result["code"] == "file_unavailable"


async def test_receipt_count_per_traveler_is_limited(
    coach_client, division, tour, player, monkeypatch
):
    monkeypatch.setattr(receipts, "MAX_RECEIPTS_PER_TRAVELER", 1)
    await division.create_receipt(tour, player, coach_client.member)
    file_key = await coach_client.upload_file()

    result = await coach_client.send_mutation(build_create_receipt(tour, player, file_key))

    assert result["code"] == "limit_reached"


async def test_family_sees_the_total_and_only_its_own_uploads(family_client, division, tour):
    other_parent = await division.create_member("family")
    child = await division.create_player(parents=[family_client.member, other_parent])
    own_receipt = await division.create_receipt(
        tour, child, family_client.member, amount="0.10", status="approved"
    )
    await division.create_receipt(tour, child, other_parent, amount="0.20", status="approved")

    aggregate = await family_client.get_tour(tour.id)

    assert aggregate["raisedAmount"] == "0.30"
    assert list_ids(aggregate["receipts"]) == [own_receipt.id]


async def test_cash_payment_counts_and_shows_only_to_the_childs_family(
    head_coach_client, family_client, tour, linked_player, player
):
    for traveler in [linked_player, player]:
        payment = {"id": uuid4(), "tourId": tour.id, "playerId": traveler.id, "amount": "40"}
        await head_coach_client.apply_mutation({"kind": "record_cash_payment", **payment})

    aggregate = await family_client.get_tour(tour.id)

    assert aggregate["raisedAmount"] == "80.00"
    assert list_ids(aggregate["receipts"], "playerId") == [linked_player.id]


async def test_withdrawal_removes_the_receipt_and_its_file(
    family_client, division, tour, linked_player
):
    receipt = await division.create_receipt(tour, linked_player, family_client.member)

    await family_client.apply_mutation(build_withdraw_receipt(receipt))

    assert (await family_client.get_tour(tour.id))["receipts"] == []
    assert (await family_client.get(f"/files/{receipt.file_key}")).status_code == 404


@pytest.mark.parametrize("status", ["approved", "rejected"])
async def test_reviewed_receipt_cannot_be_withdrawn(coach_client, division, tour, player, status):
    receipt = await division.create_receipt(tour, player, coach_client.member, status=status)

    result = await coach_client.send_mutation(build_withdraw_receipt(receipt))

    assert result["code"] == "receipt_already_reviewed"


async def test_only_the_uploader_can_withdraw(family_client, division, tour, linked_player):
    other_parent = await division.create_member("family")
    receipt = await division.create_receipt(tour, linked_player, other_parent)

    result = await family_client.send_mutation(build_withdraw_receipt(receipt))

    assert result["code"] == "forbidden"
