import pytest
from pydantic import ValidationError

from ruckcall.settings import ProductionSettings, format_settings_error

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///ruckcall",
    "JWT_SECRET": "s" * 32,
    "PUBLIC_URL": "https://club.example.com",
    "SMTP_HOST": "smtp.example.com",
    "SMTP_FROM": "Ruckcall <club@example.com>",
    "UPLOAD_DIRECTORY": ".",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def get_error_message():
    with pytest.raises(ValidationError) as exception_info:
        ProductionSettings()
    return format_settings_error(exception_info.value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_required_variable_is_reported_as_missing(monkeypatch, name):
    monkeypatch.setenv(name, "")

    assert get_error_message() == f"{name}: Field required"


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "JWT_SECRET",
        "PUBLIC_URL",
        "SMTP_FROM",
        "SMTP_PORT",
        "SMTP_SECURITY",
        "UPLOAD_DIRECTORY",
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name):
    monkeypatch.setenv(name, "hunter2")

    message = get_error_message()

    assert message.startswith(f"{name}: ")
    assert "hunter2" not in message


@pytest.mark.parametrize("public_url", ["https://example.com/api", "https://example.com/api/"])
def test_public_url_joins_with_one_slash(monkeypatch, public_url):
    monkeypatch.setenv("PUBLIC_URL", public_url)

    assert ProductionSettings().build_public_url("/answer") == "https://example.com/api/answer"
