import asyncio
import errno
import os
from unittest.mock import patch
from uuid import uuid4

import pytest

from ruckcall.files import service
from tests.support.api_client import PNG_CONTENT, get_error

TEN_MEGABYTES = 10 * 1024 * 1024


async def post_file_with_full_disk(client, **form_fields):
    with patch.object(os, "fsync", side_effect=OSError(errno.ENOSPC, "disk full")):
        return await client.post("/files", files={"file": PNG_CONTENT}, data=form_fields)


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (PNG_CONTENT, "image/png"),
        (b"\xff\xd8\xff\xe0" + bytes(20), "image/jpeg"),
        (b"%PDF-1.7\n", "application/pdf"),
    ],
    ids=["png", "jpeg", "pdf"],
)
async def test_content_decides_the_type(family_client, content, expected_type):
    upload = await family_client.post("/files", files={"file": ("a.html", content, "text/html")})

    download = await family_client.get(f"/files/{upload.json()['fileKey']}")

    assert (download.headers["content-type"], download.content) == (expected_type, content)


@pytest.mark.parametrize(
    "content", [b"", b"<html></html>", b"GIF89a" + bytes(20)], ids=["empty", "html", "gif"]
)
async def test_other_content_named_as_png_returns_415(family_client, upload_directory, content):
    response = await family_client.post("/files", files={"file": ("a.png", content, "image/png")})

    assert get_error(response) == (415, "unsupported_file_type")
    assert list(upload_directory.iterdir()) == []


@pytest.mark.parametrize(
    ("byte_count", "expected_status", "expected_sizes"),
    [
        (TEN_MEGABYTES, 200, [TEN_MEGABYTES]),
        (TEN_MEGABYTES + 1, 413, []),
        (2 * TEN_MEGABYTES, 413, []),
    ],
)
async def test_size_limit_is_exactly_10_megabytes(
    family_client, upload_directory, byte_count, expected_status, expected_sizes
):
    response = await family_client.post("/files", files={"file": PNG_CONTENT.ljust(byte_count)})

    assert response.status_code == expected_status
    assert [path.stat().st_size for path in upload_directory.iterdir()] == expected_sizes


async def test_concurrent_and_later_retries_store_one_file(family_client, upload_directory):
    upload_id = str(uuid4())

    file_keys = await asyncio.gather(
        family_client.upload_file(uploadId=upload_id), family_client.upload_file(uploadId=upload_id)
    )
    file_keys.append(await family_client.upload_file(uploadId=upload_id))

    assert file_keys == [path.name for path in upload_directory.iterdir()] * 3


async def test_upload_id_is_scoped_to_its_member(family_client, coach_client):
    upload_id = str(uuid4())

    family_key = await family_client.upload_file(uploadId=upload_id)
    coach_key = await coach_client.upload_file(uploadId=upload_id)

    assert family_key != coach_key


async def test_failed_write_stores_nothing(family_client, upload_directory):
    response = await post_file_with_full_disk(family_client)

    assert response.status_code == 503
    assert list(upload_directory.iterdir()) == []


async def test_failed_write_can_be_retried_with_its_upload_id(family_client):
    upload_id = str(uuid4())
    await post_file_with_full_disk(family_client, uploadId=upload_id)

    file_key = await family_client.upload_file(uploadId=upload_id)

    assert (await family_client.get(f"/files/{file_key}")).content == PNG_CONTENT


async def test_unattached_files_per_member_are_limited(
    family_client, division, tour, linked_player, monkeypatch
):
    monkeypatch.setattr(service, "MAX_UNREFERENCED_FILES_PER_MEMBER", 1)
    await division.create_receipt(tour, linked_player, family_client.member)
    await family_client.upload_file()

    response = await family_client.post("/files", files={"file": PNG_CONTENT})

    assert response.json()["code"] == "limit_reached"
