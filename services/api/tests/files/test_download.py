import pytest


async def test_download_is_private_and_not_sniffed(family_client):
    response = await family_client.get(f"/files/{await family_client.upload_file()}")

    assert response.status_code == 200
    assert "private" in response.headers["cache-control"]
    assert response.headers["x-content-type-options"] == "nosniff"


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("admin", 200), ("head_coach", 200), ("coach", 200), ("family", 403)],
)
async def test_only_staff_read_another_members_file(division, family_client, role, expected_status):
    file_key = await family_client.upload_file()
    client = await division.create_client(role)

    assert (await client.get(f"/files/{file_key}")).status_code == expected_status


async def test_other_parent_cannot_read_the_childs_document(division, family_client, tour):
    other_parent = await division.create_client("family")
    child = await division.create_player(parents=[family_client.member, other_parent.member])
    document = await division.create_document(tour, child, family_client.member)

    assert (await other_parent.get(f"/files/{document.file_key}")).status_code == 403


async def test_file_without_a_row_returns_404(admin_client, upload_directory):
    (upload_directory / "unregistered").write_bytes(b"content")

    assert (await admin_client.get("/files/unregistered")).status_code == 404


async def test_row_without_a_file_returns_404(admin_client, upload_directory):
    file_key = await admin_client.upload_file()
    (upload_directory / file_key).unlink()

    assert (await admin_client.get(f"/files/{file_key}")).status_code == 404
