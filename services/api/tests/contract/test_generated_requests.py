"""The examples of one test share its database, so each runs on the previous ones' writes."""

import json

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.contract.mutation_examples import EXAMPLE_BY_KIND
from tests.contract.references import Reference, ReferenceResolver
from tests.contract.route_examples import (
    EXAMPLE_BY_ROUTE,
    OUTBOX_ITEM,
    TEMPLATE_BY_PUBLIC_ROUTE,
    send_request,
)
from tests.contract.strategies import vary_json, vary_request

# Shrinking is off, since it assumes that examples are independent.
BOUNDED_SETTINGS = settings(
    max_examples=15,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

TEMPLATE_BY_ROUTE = TEMPLATE_BY_PUBLIC_ROUTE | {
    route: example.template for route, example in EXAMPLE_BY_ROUTE.items()
}
PAYLOAD_BY_KIND = {
    kind: {"kind": kind, **example.template} for kind, example in EXAMPLE_BY_KIND.items()
}


@pytest.fixture
async def resolver(admin_resolver):
    # A receipt cannot be created after an example has deleted its tour or its player.
    await admin_resolver.get_id(Reference.RECEIPT)
    return admin_resolver


async def send_template(resolver, route, template):
    request = dict(await resolver.resolve_template(template))
    if "json" in request:
        # The client's own encoder refuses NaN and lone surrogates.
        request["content"] = json.dumps(request.pop("json"))
        request["headers"] = {"Content-Type": "application/json"}
    return await send_request(resolver.client, route, **request)


async def send_payloads(resolver, payloads):
    items = [OUTBOX_ITEM | {"payload": payload} for payload in payloads]
    return await send_template(resolver, "POST /outbox", {"json": {"items": items}})


@pytest.mark.parametrize("route", TEMPLATE_BY_ROUTE)
@BOUNDED_SETTINGS
@given(data=st.data())
async def test_varied_request_causes_no_server_error(resolver, route, data):
    template = data.draw(vary_request(TEMPLATE_BY_ROUTE[route]))

    response = await send_template(resolver, route, template)

    assert response.status_code < 500


@pytest.mark.parametrize("kind", PAYLOAD_BY_KIND)
@settings(BOUNDED_SETTINGS, max_examples=5)
@given(data=st.data())
async def test_varied_mutations_do_not_fail_their_batch(resolver, kind, data):
    payloads = data.draw(st.lists(vary_json(PAYLOAD_BY_KIND[kind]), min_size=10, max_size=10))

    response = await send_payloads(resolver, payloads)

    assert response.status_code == 200


@settings(BOUNDED_SETTINGS, max_examples=8)
@given(payloads=st.permutations(list(PAYLOAD_BY_KIND.values())))
async def test_mutations_in_any_order_do_not_fail_their_batch(division, payloads):
    resolver = ReferenceResolver(division, await division.create_client("admin"))

    response = await send_payloads(resolver, payloads)

    assert response.status_code == 200
