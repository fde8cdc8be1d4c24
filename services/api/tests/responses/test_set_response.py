import pytest

from tests.support.mutations import build_set_response
from tests.support.times import build_past_time


async def get_response(client, training_session):
    [response] = (await client.get_training_session(training_session.id))["responses"]
    return response


async def test_staff_read_the_answer_and_note(
    family_client, coach_client, training_session, linked_player
):
    await family_client.apply_mutation(
        build_set_response(training_session, linked_player, answer="no", note=" Sore ankle ")
    )

    response = await get_response(coach_client, training_session)
    assert (response["answer"], response["note"]) == ("no", "Sore ankle")


async def test_blank_note_is_stored_as_null(coach_client, training_session, player):
    await coach_client.apply_mutation(build_set_response(training_session, player, note="  "))

    assert (await get_response(coach_client, training_session))["note"] is None


async def test_other_parent_sees_who_answered(division, family_client, training_session):
    other_parent = await division.create_client("family")
    child = await division.create_player(parents=[family_client.member, other_parent.member])

    await family_client.apply_mutation(build_set_response(training_session, child))

    response = await get_response(other_parent, training_session)
    assert response["byMemberId"] == str(family_client.member.id)


async def test_earlier_answer_does_not_overwrite_a_later_one(
    family_client, coach_client, training_session, linked_player
):
    await coach_client.apply_mutation(
        build_set_response(training_session, linked_player, answer="no", at=build_past_time(9))
    )

    await family_client.apply_mutation(
        build_set_response(training_session, linked_player, answer="yes", at=build_past_time(8))
    )

    assert (await get_response(coach_client, training_session))["answer"] == "no"


@pytest.mark.parametrize(
    ("role", "started_at", "at", "expected_code"),
    [
        ("family", None, build_past_time(9, 59), None),
        ("family", None, build_past_time(10), "responses_closed"),
        ("family", build_past_time(9, 50), build_past_time(9, 49), None),
        ("family", build_past_time(9, 50), build_past_time(9, 55), "responses_closed"),
        ("family", build_past_time(10, 10), build_past_time(10, 5), "responses_closed"),
        ("coach", build_past_time(9, 50), build_past_time(10, 30), None),
    ],
)
async def test_family_deadline_is_the_earlier_of_the_planned_and_actual_start(
    division, role, started_at, at, expected_code
):
    client = await division.create_client(role)
    child = await division.create_player(parents=[client.member])
    training_session = await division.create_training_session(
        starts_at=build_past_time(10), started_at=started_at
    )

    result = await client.send_mutation(build_set_response(training_session, child, at=at))

    assert result["code"] == expected_code
