"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal

from pydantic import AnyHttpUrl, DirectoryPath, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    public_url: AnyHttpUrl

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_from: str


class ProductionSettings(SmtpSettings, Settings):
    model_config = DatabaseSettings.model_config

    upload_directory: DirectoryPath
