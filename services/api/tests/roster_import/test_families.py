from tests.roster_import.helpers import import_roster, pick_values, preview_roster
from tests.support.accounts import get_member

ANA_ROSTER = "Name,Email,Phone\nAna Paz,paz@example.com,07700 900101"
TWINS_ROSTER = "Name,Born,Email\nAna Paz,2015,paz@example.com\nBea Paz,2015,Paz@Example.com"


async def test_twins_sharing_an_email_are_linked_to_one_member(admin_client):
    result = await import_roster(admin_client, TWINS_ROSTER)

    assert (result["createdPlayerCount"], result["createdMemberCount"]) == (2, 1)
    assert len((await get_member(admin_client, "paz@example.com"))["playerIds"]) == 2


async def test_parent_of_twins_gets_one_invitation(admin_client, mailbox):
    result = await import_roster(admin_client, TWINS_ROSTER)

    await admin_client.post(
        "/members/send-invitations", json={"memberIds": result["unsentMemberIds"]}
    )

    assert [email.recipient for email in await mailbox.receive_emails()] == ["paz@example.com"]


async def test_import_sends_no_email(admin_client, mailbox):
    await import_roster(admin_client, ANA_ROSTER)

    assert await mailbox.receive_emails() == []
    assert (await get_member(admin_client, "paz@example.com"))["state"] == "unsent"


async def test_already_invited_member_is_not_listed_as_unsent(admin_client):
    await admin_client.post("/members", json={"emails": ["paz@example.com"], "role": "family"})

    result = await import_roster(admin_client, ANA_ROSTER)

    assert result["unsentMemberIds"] == []


async def test_active_member_is_linked_and_keeps_their_role_and_phone(admin_client, division):
    await division.create_member("coach", email="paz@example.com", phone="555")

    await import_roster(admin_client, ANA_ROSTER)

    member = await get_member(admin_client, "paz@example.com")
    assert (member["role"], member["phone"], len(member["playerIds"])) == ("coach", "555", 1)


async def test_deactivated_member_is_not_reactivated_or_linked(admin_client, division):
    await division.create_member("family", email="paz@example.com", status="deactivated")

    result = await import_roster(admin_client, ANA_ROSTER)

    member = await get_member(admin_client, "paz@example.com")
    assert (member["state"], member["playerIds"]) == ("deactivated", [])
    assert result["unsentMemberIds"] == []


async def test_preview_reports_a_deactivated_member(admin_client, division):
    await division.create_member("family", email="paz@example.com", status="deactivated")

    preview = await preview_roster(admin_client, ANA_ROSTER)

    assert preview["deactivatedEmails"] == ["paz@example.com"]


async def test_preview_asks_to_confirm_only_links_to_existing_players(admin_client, division):
    player = await division.create_player(name="Ana Paz")

    preview = await preview_roster(admin_client, f"{ANA_ROSTER}\nBea Sol,sol@example.com,")

    assert pick_values(preview["newFamilyLinks"], "playerId", "email", "isConfirmed") == [
        (str(player.id), "paz@example.com", False)
    ]


async def test_unconfirmed_link_creates_no_link_and_no_member(admin_client, division):
    await division.create_player(name="Ana Paz")

    await import_roster(admin_client, ANA_ROSTER)

    roster = await admin_client.get_roster()
    assert roster["familyLinks"] == []
    assert [member["role"] for member in roster["members"]] == ["admin"]


async def test_confirmed_link_is_created(admin_client, division):
    player = await division.create_player(name="Ana Paz")
    link = {"playerId": player.id, "email": "paz@example.com"}

    await import_roster(admin_client, ANA_ROSTER, confirmedLinks=[link])

    assert (await get_member(admin_client, "paz@example.com"))["playerIds"] == [str(player.id)]


async def test_confirmed_link_that_is_not_in_the_file_is_ignored(admin_client, player):
    link = {"playerId": player.id, "email": "paz@example.com"}

    await import_roster(admin_client, ANA_ROSTER, confirmedLinks=[link])

    assert str(player.id) not in (await get_member(admin_client, "paz@example.com"))["playerIds"]
