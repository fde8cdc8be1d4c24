import pytest

from tests.contract.examples import MEMBERS, list_entity_parameters
from tests.contract.references import ReferenceResolver, replace_node
from tests.contract.route_examples import EXAMPLE_BY_ROUTE, TEMPLATE_BY_PUBLIC_ROUTE, send_request
from tests.support.api_client import get_error


def test_every_route_is_listed_as_authenticated_or_public(openapi_document):
    requires_token_by_route = {
        f"{method.upper()} {path}": "security" in operation
        for path, operations in openapi_document["paths"].items()
        for method, operation in operations.items()
    }

    assert requires_token_by_route == (
        dict.fromkeys(EXAMPLE_BY_ROUTE, True) | dict.fromkeys(TEMPLATE_BY_PUBLIC_ROUTE, False)
    )


@pytest.mark.parametrize("role", MEMBERS)
@pytest.mark.parametrize("route", EXAMPLE_BY_ROUTE)
async def test_route_allows_only_its_roles(division, route, role):
    allowed_roles, template = EXAMPLE_BY_ROUTE[route]
    client = await division.create_client(role)
    request = await ReferenceResolver(division, client).resolve_template(template)

    response = await send_request(client, route, **request)

    assert response.status_code in ([200, 204] if role in allowed_roles else [403])


@pytest.mark.parametrize("route", EXAMPLE_BY_ROUTE)
async def test_route_returns_401_without_a_token(anonymous_client, admin_resolver, route):
    request = await admin_resolver.resolve_template(EXAMPLE_BY_ROUTE[route].template)

    response = await send_request(anonymous_client, route, **request)

    assert response.status_code == 401


@pytest.mark.parametrize(("route", "path", "reference"), list_entity_parameters(EXAMPLE_BY_ROUTE))
async def test_route_returns_404_for_another_divisions_id(
    admin_client, admin_resolver, other_division_resolver, route, path, reference
):
    foreign_id = await other_division_resolver.get_id(reference)
    template = replace_node(EXAMPLE_BY_ROUTE[route].template, path, foreign_id)
    request = await admin_resolver.resolve_template(template)

    response = await send_request(admin_client, route, **request)

    assert get_error(response) == (404, "not_found")


async def test_answer_link_returns_404_for_another_divisions_player(
    anonymous_client, admin_resolver, other_division
):
    request = await admin_resolver.resolve_template(TEMPLATE_BY_PUBLIC_ROUTE["POST /answer"])
    request["data"]["playerId"] = str((await other_division.create_player()).id)

    response = await send_request(anonymous_client, "POST /answer", **request)

    assert response.status_code == 404
