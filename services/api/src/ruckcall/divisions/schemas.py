from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, with_config
from typing_extensions import TypedDict

from ruckcall.localization.language import Language
from ruckcall.schemas import (
    SCHEMA_CONFIG,
    EmailAddress,
    Label,
    Name,
    Schema,
    require_unique_labels,
)

MAX_POSITION_COUNT = 30


def require_known_time_zone(time_zone: str) -> str:
    if time_zone not in available_timezones():
        raise ValueError(f"{time_zone!r} is not an IANA time zone, such as Europe/London")
    return time_zone


class NewDivision(Schema):
    name: Name
    time_zone: Annotated[str, AfterValidator(require_known_time_zone)]
    language: Language
    admin_email: EmailAddress


class Division(Schema):
    id: UUID
    name: str
    time_zone: str
    min_players_per_team: int
    suggestions_enabled: bool
    uses_positions: bool
    positions: list[str]


class PositionEntry(Schema):
    name: Label
    previous_name: Label | None = Field(default=None, description="Set to rename a position.")


def require_unique_positions(entries: list[PositionEntry]) -> list[PositionEntry]:
    require_unique_labels([entry.name for entry in entries])
    return entries


@with_config(SCHEMA_CONFIG)
class DivisionChanges(TypedDict, total=False):
    name: Name
    min_players_per_team: Annotated[int, Field(ge=1, le=30)]
    suggestions_enabled: bool
    uses_positions: bool
    positions: Annotated[
        list[PositionEntry],
        Field(max_length=MAX_POSITION_COUNT),
        AfterValidator(require_unique_positions),
    ]
