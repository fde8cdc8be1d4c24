import csv
import io
import json
from pathlib import Path

from openpyxl import Workbook

from ruckcall.roster_import.parsing import parse_roster
from ruckcall.roster_import.schemas import ImportOptions


def read_fixture(file_name):
    return (Path(__file__).parent / "fixtures" / file_name).read_bytes()


def build_csv(rows, encoding="utf-8", **format_options):
    output = io.StringIO()
    csv.writer(output, **format_options).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def serialize_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_source(source, **options):
    """Parse bytes as a file, and a string as pasted cells."""
    return parse_roster(source, ImportOptions(**options))


def list_names(roster):
    return [row.name for row in roster.rows]


async def post_roster(client, path, source, **options):
    content = source if isinstance(source, bytes) else source.encode()
    data = {"options": json.dumps(options, default=str)} if options else {}
    return await client.post(path, files={"file": content}, data=data)


async def preview_roster(client, source, **options):
    response = await post_roster(client, "/players/import/preview", source, **options)
    return response.raise_for_status().json()


async def import_roster(client, source, **options):
    response = await post_roster(client, "/players/import", source, **options)
    return response.raise_for_status().json()


def pick_values(items, *keys):
    return [tuple(item[key] for key in keys) for item in items]
