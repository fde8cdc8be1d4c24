import asyncio

import pytest

APPROVAL = {"status": "approved"}
REJECTION = {"status": "rejected", "reason": "The amount is not readable."}
REOPENING = {"status": "pending"}


@pytest.fixture
async def receipt(division, tour, linked_player, family_client):
    return await division.create_receipt(tour, linked_player, family_client.member, amount=5000)


async def review_receipt(client, receipt, review):
    return await client.post(f"/receipts/{receipt.id}/review", json=review)


@pytest.mark.parametrize(
    ("reviews", "expected_amount", "expected_reason"),
    [
        ([APPROVAL], "5000.00", None),
        ([REJECTION], "0.00", REJECTION["reason"]),
        ([APPROVAL, REOPENING], "0.00", None),
        ([REJECTION, REOPENING, APPROVAL], "5000.00", None),
    ],
)
async def test_uploader_sees_the_result_of_the_reviews(
    head_coach_client, family_client, receipt, reviews, expected_amount, expected_reason
):
    for review in reviews:
        await review_receipt(head_coach_client, receipt, review)

    aggregate = await family_client.get_tour(receipt.tour_id)
    assert aggregate["raisedAmount"] == expected_amount
    assert aggregate["receipts"][0]["reason"] == expected_reason


async def test_two_concurrent_approvals_count_once(admin_client, head_coach_client, receipt):
    responses = await asyncio.gather(
        review_receipt(admin_client, receipt, APPROVAL),
        review_receipt(head_coach_client, receipt, APPROVAL),
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert (await admin_client.get_tour(receipt.tour_id))["raisedAmount"] == "5000.00"


async def test_one_of_two_opposite_reviews_conflicts(admin_client, head_coach_client, receipt):
    responses = await asyncio.gather(
        review_receipt(admin_client, receipt, REJECTION),
        review_receipt(head_coach_client, receipt, APPROVAL),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(
    "review",
    [{"status": "rejected"}, REJECTION | {"reason": " "}, APPROVAL | {"reason": "Thanks"}],
)
async def test_reason_is_required_for_a_rejection_only(admin_client, receipt, review):
    assert (await review_receipt(admin_client, receipt, review)).status_code == 422
