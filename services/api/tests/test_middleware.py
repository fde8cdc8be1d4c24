import pytest


@pytest.mark.parametrize("path", ["/healthz", "/sync", "/auth/link?token=abc", "/unknown"])
async def test_response_has_the_privacy_headers(anonymous_client, path):
    response = await anonymous_client.get(path)

    assert response.headers["Cache-Control"] == "private, no-store"
    assert response.headers["Referrer-Policy"] == "no-referrer"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


async def test_body_over_1_mb_returns_413(anonymous_client):
    response = await anonymous_client.post("/auth/login", content=b" " * (1024 * 1024 + 1))

    assert response.status_code == 413


async def test_chunked_body_over_1_mb_returns_413(anonymous_client):
    async def generate_chunks():
        for _ in range(1025):
            yield b" " * 1024

    response = await anonymous_client.post("/auth/login", content=generate_chunks())

    assert response.status_code == 413
