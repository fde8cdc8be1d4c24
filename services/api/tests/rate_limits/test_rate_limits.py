import asyncio
from dataclasses import replace
from datetime import timedelta

import httpx2
import pytest
from sqlalchemy import select

from ruckcall.openapi import build_openapi_document
from ruckcall.rate_limits import dependencies
from ruckcall.rate_limits.jobs import delete_expired_counters
from ruckcall.rate_limits.models import RateLimitCounterModel
from ruckcall.rate_limits.service import ADDRESS_LIMIT
from tests.support.accounts import post_login, post_sign_in_link
from tests.support.api_client import get_error
from tests.support.division_factory import PASSWORD

# A 429 from /healthz would take a healthy server out of service, so the proxy limits that route.
UNAUTHENTICATED_ROUTES = [
    (method, path)
    for path, operation_by_method in build_openapi_document()["paths"].items()
    for method, operation in operation_by_method.items()
    if "security" not in operation and path != "/healthz"
]


@pytest.fixture
def allow_one_request_per_address(monkeypatch):
    monkeypatch.setattr(dependencies, "ADDRESS_LIMIT", replace(ADDRESS_LIMIT, max_request_count=1))


async def post_login_from(app, address, email):
    transport = httpx2.ASGITransport(app, client=(address, 0))
    async with httpx2.AsyncClient(transport=transport, trust_env=False) as client:
        body = {"email": email, "password": PASSWORD}
        return await client.post("https://club.example.com/auth/login", json=body)


async def fail_logins(app, email, attempt_count):
    return await asyncio.gather(*(post_login(app, email, "wrong") for _ in range(attempt_count)))


async def list_counter_keys(resources):
    async with resources.database.read_sessions() as db:
        return (await db.scalars(select(RateLimitCounterModel.key))).all()


@pytest.mark.usefixtures("allow_one_request_per_address")
@pytest.mark.parametrize(("method", "path"), UNAUTHENTICATED_ROUTES)
async def test_unauthenticated_route_is_limited_by_address(anonymous_client, method, path):
    first_response = await anonymous_client.request(method, path)
    second_response = await anonymous_client.request(method, path)

    assert (first_response.status_code, second_response.status_code) == (422, 429)


@pytest.mark.usefixtures("allow_one_request_per_address")
async def test_limited_page_says_to_wait(anonymous_client):
    await anonymous_client.get("/auth/link?token=abc")

    assert "Wait a few minutes" in (await anonymous_client.get("/auth/link?token=abc")).text


@pytest.mark.usefixtures("allow_one_request_per_address")
@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_limit_applies_per_ipv4_address_and_ipv6_network(
    app, coach, first_address, second_address, expected_status
):
    await post_login_from(app, first_address, coach.email)

    response = await post_login_from(app, second_address, coach.email)

    assert response.status_code == expected_status


async def test_60_members_sign_in_concurrently_from_one_address(app, division):
    members = [await division.create_member("family") for _ in range(60)]

    responses = await asyncio.gather(*(post_login(app, member.email) for member in members))

    assert {response.status_code for response in responses} == {200}


async def test_login_is_limited_after_10_failures(app, coach):
    await fail_logins(app, coach.email, 10)

    assert get_error(await post_login(app, coach.email.upper())) == (429, "rate_limited")


async def test_concurrent_failures_are_all_counted(app):
    responses = await fail_logins(app, "unknown@example.com", 12)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


async def test_login_limit_ends_after_15_minutes(app, coach, time_machine):
    await fail_logins(app, coach.email, 11)

    time_machine.move_to(timedelta(minutes=16))

    assert (await post_login(app, coach.email)).status_code == 200


async def test_successful_login_resets_the_failure_count(app, coach):
    await fail_logins(app, coach.email, 9)
    await post_login(app, coach.email)
    await fail_logins(app, coach.email, 9)

    assert (await post_login(app, coach.email)).status_code == 200


async def test_failures_from_one_address_do_not_block_another(app, coach):
    await fail_logins(app, coach.email, 11)

    assert (await post_login_from(app, "192.0.2.1", coach.email)).status_code == 200


@pytest.mark.parametrize("email", ["sam@example.com", "unknown@example.com"])
async def test_sign_in_links_are_limited_to_5_per_email(app, division, email):
    await division.create_member("coach", email="sam@example.com")

    responses = [await post_sign_in_link(app, email) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_counter_keys_hold_no_email_or_ip_address(app, resources):
    await post_login_from(app, "192.0.2.1", "sam@example.com")

    keys = await list_counter_keys(resources)

    assert len(keys) == 2
    assert not any("sam@" in key or "192.0.2.1" in key for key in keys)


async def test_cleanup_deletes_only_expired_counters(app, resources, time_machine):
    await fail_logins(app, "sam@example.com", 1)
    time_machine.move_to(ADDRESS_LIMIT.window + timedelta(minutes=1))

    await delete_expired_counters(resources)

    assert [key.partition(":")[0] for key in await list_counter_keys(resources)] == ["login"]
