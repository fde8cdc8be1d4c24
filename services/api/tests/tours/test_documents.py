from uuid import uuid4

import pytest

from ruckcall.files.jobs import delete_unreferenced_files


def build_set_document(tour, player, file_key, kind="Passport"):
    return {
        "kind": "set_travel_document",
        "id": uuid4(),
        "tourId": tour.id,
        "playerId": player.id,
        "documentKind": kind,
        "fileKey": file_key,
    }


async def list_documents(client, tour):
    return (await client.get_tour(tour.id))["documents"]


async def test_new_document_replaces_the_previous_one_and_its_file(
    family_client, division, tour, linked_player, resources, upload_directory
):
    await division.create_document(tour, linked_player, family_client.member)
    file_key = await family_client.upload_file()

    await family_client.apply_mutation(build_set_document(tour, linked_player, file_key))
    await delete_unreferenced_files(resources)

    [document] = await list_documents(family_client, tour)
    assert document["fileKey"] == file_key
    assert [path.name for path in upload_directory.iterdir()] == [file_key]


async def test_document_kind_must_be_one_that_the_tour_requires(coach_client, tour, player):
    file_key = await coach_client.upload_file()

    result = await coach_client.send_mutation(build_set_document(tour, player, file_key, "Visa"))

    assert result["code"] == "unknown_document_kind"


async def test_other_parent_sees_the_document_without_its_file_key(family_client, division, tour):
    uploader = await division.create_member("family")
    child = await division.create_player(parents=[family_client.member, uploader])
    await division.create_document(tour, child, uploader, kind="Passport")

    [document] = await list_documents(family_client, tour)

    assert document["kind"] == "Passport"
    assert "fileKey" not in document


@pytest.mark.parametrize(
    ("document_kinds", "expected_kinds"),
    [
        (["Photo id", "Visa", "Consent form"], ["Photo id", "Visa"]),
        (["Photo ID", "Visa"], ["Photo ID", "Visa"]),
        (["Visa"], ["Visa"]),
    ],
    ids=["add", "change case", "remove"],
)
async def test_documents_follow_the_tours_document_kinds(
    admin_client, division, player, document_kinds, expected_kinds
):
    tour = await division.create_tour(document_kinds=["Photo id", "Visa"])
    for kind in tour.document_kinds:
        await division.create_document(tour, player, admin_client.member, kind)

    await admin_client.patch(f"/tours/{tour.id}", json={"documentKinds": document_kinds})

    documents = await list_documents(admin_client, tour)
    assert sorted(document["kind"] for document in documents) == expected_kinds
