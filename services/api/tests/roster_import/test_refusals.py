import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.roster_import.helpers import (
    build_csv,
    build_workbook,
    post_roster,
    preview_roster,
    serialize_workbook,
)
from tests.support.api_client import get_error


def build_archive(entry_name, content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(entry_name, content)
    return output.getvalue()


def build_rows(row_count, notes=""):
    return [["Name", "Notes"], *([f"Player {index}", notes] for index in range(row_count))]


REFUSAL_BY_NAME = {
    "empty": (b"", 422, "roster_empty"),
    "blank cells": (b";;;\n;;;\n", 422, "roster_empty"),
    "header only": (b"Name,Born\n", 422, "roster_empty"),
    "blank workbook": (serialize_workbook(build_workbook(U12=[])), 422, "roster_empty"),
    "unclosed quote": (b'Name,Allergies\nAna,"Nuts\nBea,Eggs', 422, "roster_malformed"),
    "truncated archive": (b"PK\x03\x04\x14\x00", 422, "roster_malformed"),
    "damaged workbook": (build_archive("xl/workbook.xml", "<"), 422, "roster_malformed"),
    "xls": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", 415, "roster_legacy_workbook"),
    "pdf": (b"%PDF-1.7\n1 0 obj", 415, "roster_unsupported_format"),
    "png": (b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", 415, "roster_unsupported_format"),
    "docx": (build_archive("word/document.xml", ""), 415, "roster_unsupported_format"),
    "over 2 MB": (b"x" * (2 * 1024 * 1024 + 1), 413, "roster_too_large"),
    "1,001 rows": (build_csv(build_rows(1001)), 413, "roster_too_many_rows"),
    "50,000 rows": (build_csv(build_rows(50_000)), 413, "roster_too_many_rows"),
    "high compression ratio": (
        build_archive("xl/workbook.xml", " " * 5_000_000),
        413,
        "roster_workbook_too_large",
    ),
    "repeated long string": (
        serialize_workbook(build_workbook(U12=build_rows(100, notes="x" * 30_000))),
        413,
        "roster_workbook_too_large",
    ),
}


@pytest.mark.parametrize("name", REFUSAL_BY_NAME)
async def test_unreadable_file_is_refused_with_its_own_code(admin_client, name):
    content, expected_status, expected_code = REFUSAL_BY_NAME[name]

    response = await post_roster(admin_client, "/players/import/preview", content)

    assert get_error(response) == (expected_status, expected_code)


async def test_file_at_both_limits_is_accepted(admin_client):
    content = build_csv(build_rows(1000, notes="x" * 2000)).ljust(2 * 1024 * 1024)

    preview = await preview_roster(admin_client, content)

    assert len(preview["players"]) == 1000


@pytest.mark.parametrize(
    "data",
    [{"options": "{"}, {"options": '{"mapping": [{"index": 0, "field": "x"}]}'}, {"text": "Bea"}],
)
async def test_invalid_form_field_returns_422(admin_client, data):
    response = await admin_client.post("/players/import", files={"file": b"Ana"}, data=data)

    assert get_error(response) == (422, "invalid_request")
