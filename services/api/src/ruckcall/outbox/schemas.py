from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pydantic.json_schema import SkipJsonSchema
from typing_extensions import TypeAliasType

from ruckcall.attendance.schemas import SetAttendance
from ruckcall.errors import ErrorCode
from ruckcall.medical_contacts.schemas import MedicalContactMutation
from ruckcall.outbox.models import OutboxStatus
from ruckcall.players.schemas import PlayerMutation
from ruckcall.responses.schemas import SetResponse
from ruckcall.schemas import Revision, Schema, Timestamp
from ruckcall.sync.schemas import SyncResponse
from ruckcall.teams.schemas import TeamMutation
from ruckcall.tours.schemas import TourMutation
from ruckcall.training_sessions.schemas import TrainingSessionMutation

MAX_BATCH_SIZE = 50

Mutation = TypeAliasType(
    "Mutation",
    Annotated[
        TrainingSessionMutation
        | SetResponse
        | SetAttendance
        | TeamMutation
        | PlayerMutation
        | MedicalContactMutation
        | TourMutation,
        Field(discriminator="kind"),
    ],
)


def replace_invalid_with_none(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


class OutboxItem(Schema):
    id: UUID
    created_at: Timestamp
    # None represents an invalid payload, which is rejected without failing the batch.
    payload: Annotated[Mutation | SkipJsonSchema[None], WrapValidator(replace_invalid_with_none)]


class OutboxRequest(Schema):
    since: Revision | None = None
    items: list[OutboxItem] = Field(max_length=MAX_BATCH_SIZE)


class OutboxResult(Schema):
    id: UUID
    status: OutboxStatus
    code: ErrorCode | None


class OutboxResponse(Schema):
    results: list[OutboxResult]
    sync_response: SyncResponse
