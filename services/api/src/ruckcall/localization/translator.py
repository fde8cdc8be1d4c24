import tomllib
from dataclasses import dataclass
from datetime import datetime
from importlib.resources import files
from typing import Literal
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from babel.lists import format_list

from ruckcall.localization.language import Language

MESSAGES_BY_LANGUAGE = {
    language: tomllib.loads(
        files("ruckcall.localization").joinpath(f"{language}.toml").read_text(encoding="utf-8")
    )
    for language in Language
}


@dataclass(frozen=True)
class Translator:
    language: Language

    def translate(self, key: str, **values: object) -> str:
        """Format the message `section.name`. `values["count"]` selects a plural form."""
        section, name = key.split(".")
        message: str | dict[str, str] = MESSAGES_BY_LANGUAGE[self.language][section][name]
        if isinstance(message, dict):
            message = message["one" if values["count"] == 1 else "other"]
        return message.format(**values)

    def format_datetime(
        self, value: datetime, time_zone: str, *, width: Literal["long", "short"] = "long"
    ) -> str:
        pattern = self.translate(f"formats.{width}_datetime")
        return format_datetime(value, pattern, tzinfo=ZoneInfo(time_zone), locale=self.language)

    def format_list(self, items: list[str]) -> str:
        return format_list(items, locale=self.language)
