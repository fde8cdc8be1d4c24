import pytest


async def test_link_page_offers_the_deep_link_and_an_address_to_paste(anonymous_client):
    response = await anonymous_client.get("/auth/link?token=abc")

    assert 'href="ruckcall://magic?token=abc"' in response.text
    assert "<code>https://club.example.com/auth/link?token=abc</code>" in response.text


@pytest.mark.parametrize(
    ("language", "expected_text"), [("en", "Open Ruckcall"), ("es", "Abrir Ruckcall")]
)
async def test_link_page_uses_the_language_of_the_link(anonymous_client, language, expected_text):
    response = await anonymous_client.get(f"/auth/link?language={language}&token=abc")

    assert expected_text in response.text


async def test_link_page_encodes_markup_in_the_token(anonymous_client):
    response = await anonymous_client.get("/auth/link", params={"token": '"><script>'})

    assert "token=%22%3E%3Cscript%3E" in response.text
    assert "<script>" not in response.text


async def test_link_without_a_token_renders_an_error_page(anonymous_client):
    response = await anonymous_client.get("/auth/link?language=es")

    assert response.status_code == 422
    assert "Este enlace ya no funciona" in response.text


async def test_link_page_forbids_scripts_framing_and_indexing(anonymous_client):
    response = await anonymous_client.get("/auth/link?token=abc")

    assert "default-src 'none'" in response.headers["Content-Security-Policy"]
    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]
    assert response.headers["X-Robots-Tag"] == "noindex"
