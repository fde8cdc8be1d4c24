from datetime import datetime
from typing import Literal
from uuid import UUID

from ruckcall.responses.models import Answer
from ruckcall.schemas import LongText, Schema, Timestamp


class SessionResponse(Schema):
    player_id: UUID
    answer: Answer
    note: str | None
    by_member_id: UUID
    at: datetime


class SetResponse(Schema):
    kind: Literal["set_response"]
    session_id: UUID
    player_id: UUID
    answer: Answer
    note: LongText | None = None
    at: Timestamp
