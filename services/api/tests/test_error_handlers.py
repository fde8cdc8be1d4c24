from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.api_client import get_error

CONNECTION_ERROR = OperationalError(None, None, ConnectionRefusedError())


async def test_unknown_path_returns_a_json_404(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_unsupported_method_returns_405_with_the_allowed_methods(anonymous_client):
    response = await anonymous_client.get("/auth/login")

    assert get_error(response) == (405, "invalid_request")
    assert response.headers["Allow"] == "POST"


async def test_validation_error_names_the_field_without_its_value(coach_client):
    response = await coach_client.post("/auth/password", json={"newPassword": "secret"})

    assert response.json() == {
        "code": "invalid_request",
        "detail": "body.newPassword: string_too_short",
    }


@pytest.mark.parametrize("body", ["{", '{"email": "sam@example.com", "password": "\\ud800"}'])
async def test_malformed_body_returns_422(anonymous_client, body):
    headers = {"Content-Type": "application/json"}

    response = await anonymous_client.post("/auth/login", content=body, headers=headers)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("error", "expected_status"), [(CONNECTION_ERROR, 503), (ValueError("Peanuts"), 500)]
)
async def test_unhandled_error_returns_json_without_its_message(
    anonymous_client, monkeypatch, error, expected_status
):
    monkeypatch.setattr(AsyncSession, "execute", Mock(side_effect=error))

    response = await anonymous_client.get("/healthz")

    assert response.status_code == expected_status
    assert response.json() == {"code": "server_error", "detail": "the request failed"}


async def test_unhandled_error_on_a_page_route_renders_a_page(anonymous_client, monkeypatch):
    monkeypatch.setattr(AsyncSession, "execute", Mock(side_effect=CONNECTION_ERROR))

    response = await anonymous_client.get("/answer?language=es&token=abc")

    assert response.status_code == 503
    assert "Algo salió mal" in response.text
