import pytest

from ruckcall.roster_import.schemas import ImportOptions
from ruckcall.schemas import AMOUNT_PATTERN
from tests.contract.references import list_nodes

FIXED_SIZE_FORMATS = {"uuid", "date", "date-time"}
# A string with `contentMediaType` is a file, which the body size limit bounds.
STRING_LIMIT_KEYWORDS = {"maxLength", "enum", "const", "contentMediaType"}
# The form parser bounds these fields, so their schemas declare no limit.
IMPORT_FORM_FIELDS = ["text", "options"]
IMPORT_FORM_BY_URL = {
    "/players/import/preview": "Body_preview_roster_import",
    "/players/import": "Body_import_roster",
}


def is_unbounded(schema):
    if schema.get("type") == "array":
        return "maxItems" not in schema
    if schema.get("type") != "string":
        return False
    return not (
        STRING_LIMIT_KEYWORDS & schema.keys()
        or schema.get("format") in FIXED_SIZE_FORMATS
        or schema.get("pattern") == AMOUNT_PATTERN
    )


def list_unbounded_paths(value, component_schemas, root_name):
    """Return the paths of the strings and arrays without a limit, following each `$ref`."""
    paths = []
    for path, node in list_nodes(value, (root_name,)):
        if path[-1] == "$ref":
            name = node.rpartition("/")[2]
            paths += list_unbounded_paths(component_schemas[name], component_schemas, name)
        elif isinstance(node, dict) and is_unbounded(node):
            paths.append(".".join(map(str, path)))
    return paths


@pytest.mark.parametrize("schema_type", ["string", "array"])
def test_referenced_field_without_a_limit_is_detected(schema_type):
    component_schemas = {"Body": {"properties": {"note": {"anyOf": [{"type": schema_type}]}}}}

    paths = list_unbounded_paths({"$ref": "#/components/schemas/Body"}, component_schemas, "/notes")

    assert paths == ["Body.properties.note.anyOf.0"]


def test_every_request_string_and_list_has_a_limit(openapi_document):
    component_schemas = openapi_document["components"]["schemas"]

    unbounded_paths = []
    for url, operations in openapi_document["paths"].items():
        for operation in operations.values():
            inputs = [operation.get("parameters"), operation.get("requestBody")]
            unbounded_paths += list_unbounded_paths(inputs, component_schemas, url)

    assert set(unbounded_paths) <= {
        f"{form_name}.properties.{field_name}"
        for form_name in IMPORT_FORM_BY_URL.values()
        for field_name in IMPORT_FORM_FIELDS
    }


def test_every_import_option_has_a_limit():
    schema = ImportOptions.model_json_schema()

    assert list_unbounded_paths(schema["properties"], schema["$defs"], "ImportOptions") == []


@pytest.mark.parametrize("field_name", IMPORT_FORM_FIELDS)
@pytest.mark.parametrize("url", IMPORT_FORM_BY_URL)
async def test_form_parser_refuses_a_field_over_1_megabyte(admin_client, url, field_name):
    response = await admin_client.post(url, files={field_name: (None, "a" * (1024 * 1024 + 1))})

    assert response.status_code == 400
