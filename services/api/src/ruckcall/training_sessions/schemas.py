from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, with_config
from typing_extensions import TypedDict

from ruckcall.attendance.schemas import Attendance
from ruckcall.responses.schemas import SessionResponse
from ruckcall.schemas import SCHEMA_CONFIG, Name, Reason, Schema, Timestamp, has_duplicates
from ruckcall.teams.schemas import Team
from ruckcall.training_sessions.models import SessionStatus

MAX_SERIES_LENGTH = 160
MAX_BLOCK_COUNT = 20


class Block(Schema):
    id: UUID
    order: int
    title: str
    minutes: int
    started_at: datetime | None
    ended_at: datetime | None


class TrainingSession(Schema):
    id: UUID
    series_id: UUID | None
    starts_at: datetime
    location: str
    status: SessionStatus
    cancellation_reason: str | None
    started_at: datetime | None
    ended_at: datetime | None
    referee_id: UUID | None
    timekeeper_id: UUID | None
    teams_published: bool
    teams_updated_by_member_id: UUID | None
    teams_updated_at: datetime | None
    last_reminded_at: datetime | None
    blocks: list[Block]
    responses: list[SessionResponse]
    teams: list[Team]
    attendance: list[Attendance]


class TrainingSessionPage(Schema):
    training_sessions: list[TrainingSession]
    next_cursor: UUID | None


class LiveState(Schema):
    revision: int
    server_time: datetime
    status: SessionStatus
    blocks: list[Block]
    current_block: Block | None
    next_block: Block | None


class BlockPlan(Schema):
    id: UUID
    title: Name
    minutes: int = Field(ge=1, le=240)


def require_unique_block_ids(blocks: list[BlockPlan]) -> list[BlockPlan]:
    if has_duplicates([block.id for block in blocks]):
        raise ValueError("block ids must be unique")
    return blocks


BlockPlans = Annotated[
    list[BlockPlan], Field(max_length=MAX_BLOCK_COUNT), AfterValidator(require_unique_block_ids)
]


class NewTrainingSession(Schema):
    id: UUID
    starts_at: Timestamp
    location: Name
    blocks: BlockPlans


@with_config(SCHEMA_CONFIG)
class TrainingSessionChanges(TypedDict, total=False):
    starts_at: Timestamp
    location: Name
    blocks: BlockPlans


class TrainingSessionUpdate(Schema):
    session_id: UUID
    changes: TrainingSessionChanges


class CreateTrainingSessions(Schema):
    kind: Literal["create_training_sessions"]
    sessions: list[NewTrainingSession] = Field(min_length=1, max_length=MAX_SERIES_LENGTH)


class UpdateTrainingSessions(Schema):
    kind: Literal["update_training_sessions"]
    updates: list[TrainingSessionUpdate] = Field(min_length=1, max_length=MAX_SERIES_LENGTH)


class CancelTrainingSessions(Schema):
    kind: Literal["cancel_training_sessions"]
    session_ids: list[UUID] = Field(min_length=1, max_length=MAX_SERIES_LENGTH)
    reason: Reason


class EndTrainingSession(Schema):
    kind: Literal["end_training_session"]
    session_id: UUID
    at: Timestamp


class AdvanceBlockRequest(Schema):
    from_block_id: UUID | None = Field(description="The running block. Null starts the session.")
    at: Timestamp | None = None


class AdvanceBlock(AdvanceBlockRequest):
    kind: Literal["advance_block"]
    session_id: UUID
    at: Timestamp


TrainingSessionMutation = (
    CreateTrainingSessions
    | UpdateTrainingSessions
    | CancelTrainingSessions
    | EndTrainingSession
    | AdvanceBlock
)
