import os
from pathlib import Path
from unittest.mock import DEFAULT, Mock

import pytest
import time_machine

from ruckcall.files.jobs import delete_unreferenced_files
from tests.support.api_client import PNG_CONTENT
from tests.support.mutations import build_create_receipt
from tests.support.times import build_relative_time


@pytest.fixture
def fail_first_deletion(resources, monkeypatch):
    storage = resources.file_storage
    delete_file = Mock(wraps=storage.delete_file, side_effect=[PermissionError, DEFAULT])
    monkeypatch.setattr(storage, "delete_file", delete_file)


async def run_job(resources, elapsed_days):
    with time_machine.travel(build_relative_time(days=elapsed_days)):
        await delete_unreferenced_files(resources)


@pytest.mark.parametrize(("elapsed_days", "is_retained"), [(89, True), (91, False)])
async def test_unreferenced_file_is_deleted_after_90_days(
    resources, family_client, upload_directory, elapsed_days, is_retained
):
    file_key = await family_client.upload_file()

    await run_job(resources, elapsed_days)

    assert (upload_directory / file_key).exists() == is_retained


async def test_attached_file_is_retained(resources, coach_client, tour, player, upload_directory):
    file_key = await coach_client.upload_file()
    await coach_client.apply_mutation(build_create_receipt(tour, player, file_key))

    await run_job(resources, elapsed_days=1000)

    assert (upload_directory / file_key).exists()


@pytest.mark.usefixtures("fail_first_deletion")
async def test_failed_deletion_blocks_no_other_file(resources, family_client, upload_directory):
    await family_client.upload_file()
    await family_client.upload_file()

    await run_job(resources, elapsed_days=91)

    assert len(list(upload_directory.iterdir())) == 1


@pytest.mark.usefixtures("fail_first_deletion")
async def test_failed_deletion_is_retried(resources, family_client, upload_directory):
    await family_client.upload_file()
    await run_job(resources, elapsed_days=91)
    [path] = upload_directory.iterdir()

    await run_job(resources, elapsed_days=91)

    assert not path.exists()


async def test_file_of_a_request_that_failed_after_the_write_is_deleted(
    resources, family_client, upload_directory, monkeypatch
):
    # The second call syncs the directory, after the file has its final name.
    monkeypatch.setattr(os, "fsync", Mock(side_effect=[None, OSError]))
    await family_client.post("/files", files={"file": PNG_CONTENT})
    [path] = upload_directory.iterdir()

    await run_job(resources, elapsed_days=91)

    assert not path.exists()


async def test_partial_file_of_a_crashed_write_is_deleted(
    resources, family_client, upload_directory, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", Mock(side_effect=OSError))
        # A crashed process runs no cleanup.
        patch.setattr(Path, "unlink", Mock())
        await family_client.post("/files", files={"file": PNG_CONTENT})
    [path] = upload_directory.iterdir()

    await run_job(resources, elapsed_days=91)

    assert not path.exists()
