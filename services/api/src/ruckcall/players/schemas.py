from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from ruckcall.players.models import BloodType
from ruckcall.schemas import SCHEMA_CONFIG, Label, LongText, Name, Restricted, Schema, ShortText

MAX_PLAYER_COUNT = 2000

BirthYear = Annotated[int, Field(ge=1950, le=2100)]
Level = Annotated[int, Field(ge=1, le=5)]


class Player(Schema):
    id: UUID
    name: str
    birth_year: int | None
    level: Restricted[int] = None
    position: str | None
    active: bool


class HealthRecord(Schema):
    player_id: UUID
    coverage: str
    coverage_number: str
    blood_type: BloodType
    allergies: str
    medications: str
    updated_by: UUID
    updated_at: datetime


class NewPlayer(Schema):
    id: UUID
    name: Name
    birth_year: BirthYear
    level: Level
    position: Label | None = None


@with_config(SCHEMA_CONFIG)
class PlayerChanges(TypedDict, total=False):
    name: Name
    birth_year: BirthYear
    level: Level
    position: Label | None
    active: bool


@with_config(SCHEMA_CONFIG)
class HealthRecordChanges(TypedDict, total=False):
    coverage: ShortText
    coverage_number: ShortText
    blood_type: BloodType
    allergies: LongText
    medications: LongText


class CreatePlayer(Schema):
    kind: Literal["create_player"]
    player: NewPlayer


class CreateTrialPlayer(Schema):
    kind: Literal["create_trial_player"]
    id: UUID
    name: Name


class UpdatePlayer(Schema):
    kind: Literal["update_player"]
    player_id: UUID
    changes: PlayerChanges


class DeletePlayer(Schema):
    kind: Literal["delete_player"]
    player_id: UUID


class UpdateHealthRecord(Schema):
    kind: Literal["update_health_record"]
    player_id: UUID
    changes: HealthRecordChanges


PlayerMutation = CreatePlayer | CreateTrialPlayer | UpdatePlayer | DeletePlayer | UpdateHealthRecord
