from uuid import uuid4

from ruckcall.medical_contacts import service
from tests.support.identifiers import list_ids


def build_create_contact(**overrides):
    defaults = {"id": str(uuid4()), "name": "Marcus Obi", "role": "Physio", "phone": "07700 900264"}
    return {"kind": "create_medical_contact", "contact": defaults | overrides}


async def list_contacts(client):
    return (await client.get_roster())["medicalContacts"]


async def test_family_reads_a_created_contact(admin_client, family_client):
    mutation = build_create_contact()

    await admin_client.apply_mutation(mutation)

    assert await list_contacts(family_client) == [mutation["contact"]]


async def test_contact_requires_a_phone_number(admin_client):
    result = await admin_client.send_mutation(build_create_contact(phone=" "))

    assert result["code"] == "invalid_request"


async def test_contact_count_is_limited(admin_client, division, monkeypatch):
    monkeypatch.setattr(service, "MAX_CONTACT_COUNT", 1)
    await division.create_medical_contact()

    assert (await admin_client.send_mutation(build_create_contact()))["code"] == "limit_reached"


async def test_update_changes_only_the_given_fields(admin_client, division):
    contact = await division.create_medical_contact()
    [original] = await list_contacts(admin_client)

    await admin_client.apply_mutation(
        {"kind": "update_medical_contact", "contactId": contact.id, "changes": {"phone": "112"}}
    )

    assert await list_contacts(admin_client) == [original | {"phone": "112"}]


async def test_delete_removes_only_that_contact(admin_client, division):
    deleted = await division.create_medical_contact()
    retained = await division.create_medical_contact()

    await admin_client.apply_mutation({"kind": "delete_medical_contact", "contactId": deleted.id})

    assert list_ids(await list_contacts(admin_client)) == [retained.id]
