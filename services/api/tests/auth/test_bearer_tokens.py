from datetime import timedelta

import pytest
from pydantic import SecretStr

from tests.support.api_client import ApiClient, get_error


async def get_renewed_client(app, client):
    response = await client.get("/sync")
    return ApiClient(app, token=response.headers["X-Renewed-Token"])


async def test_token_is_valid_for_59_days(coach_client, time_machine):
    time_machine.move_to(timedelta(days=59))

    assert (await coach_client.get("/sync")).status_code == 200


async def test_token_expires_after_60_days(coach_client, time_machine):
    time_machine.move_to(timedelta(days=60, seconds=1))

    assert get_error(await coach_client.get("/sync")) == (401, "token_expired")


async def test_token_is_not_renewed_on_its_first_day(coach_client, time_machine):
    time_machine.move_to(timedelta(hours=23))

    assert "X-Renewed-Token" not in (await coach_client.get("/sync")).headers


async def test_renewed_token_outlives_the_original(app, coach_client, time_machine):
    time_machine.move_to(timedelta(days=40))
    renewed_client = await get_renewed_client(app, coach_client)

    time_machine.shift(timedelta(days=40))

    assert (await coach_client.get("/sync")).status_code == 401
    assert (await renewed_client.get("/sync")).status_code == 200


async def test_logout_with_a_renewed_token_revokes_the_original(app, coach_client, time_machine):
    time_machine.move_to(timedelta(days=2))
    renewed_client = await get_renewed_client(app, coach_client)

    await renewed_client.post("/auth/logout")

    assert get_error(await coach_client.get("/sync")) == (401, "token_revoked")


async def test_revocation_takes_precedence_over_expiry(coach_client, time_machine):
    await coach_client.post("/auth/logout")
    time_machine.move_to(timedelta(days=61))

    assert get_error(await coach_client.get("/sync")) == (401, "token_revoked")


async def test_deactivation_takes_precedence_over_revocation_and_expiry(
    admin_client, coach_client, time_machine
):
    await coach_client.post("/auth/logout")
    await admin_client.post(f"/members/{coach_client.member.id}/revoke")
    time_machine.move_to(timedelta(days=61))

    assert get_error(await coach_client.get("/sync")) == (401, "member_deactivated")


async def test_secret_rotation_reports_tokens_as_expired(coach_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "jwt_secret", SecretStr("r" * 32))

    assert get_error(await coach_client.get("/sync")) == (401, "token_expired")


@pytest.mark.parametrize("token", [None, "malformed", "a.b.c"])
async def test_missing_or_malformed_token_returns_401(app, token):
    response = await ApiClient(app, token=token).get("/sync")

    assert get_error(response) == (401, "token_expired")
