"""Settings, read from environment variables of the same name in upper case."""

from contextlib import suppress
from email.utils import parseaddr
from typing import Annotated, Literal

from pydantic import AfterValidator, AnyHttpUrl, DirectoryPath, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def require_postgresql_url(database_url: str) -> str:
    # The parser's own errors can quote the password.
    with suppress(ArgumentError, ValueError):
        if make_url(database_url).get_backend_name() in {"postgres", "postgresql"}:
            return database_url
    raise ValueError("expected postgresql://user:password@host:port/database")


def require_sender_address(sender: str) -> str:
    _display_name, address = parseaddr(sender)
    if "@" not in address:
        raise ValueError("expected an email address, such as Ruckcall <ruckcall@example.com>")
    return sender


def format_settings_error(error: ValidationError) -> str:
    """Name each invalid environment variable and its problem, without its value."""
    return "; ".join(f"{str(entry['loc'][0]).upper()}: {entry['msg']}" for entry in error.errors())


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: Annotated[str, AfterValidator(require_postgresql_url)]


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    public_url: AnyHttpUrl

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_from: Annotated[str, AfterValidator(require_sender_address)]


class ProductionSettings(SmtpSettings, Settings):
    model_config = DatabaseSettings.model_config

    upload_directory: DirectoryPath
