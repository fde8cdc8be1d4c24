from uuid import UUID

from ruckcall.responses.models import Answer
from ruckcall.schemas import Schema


class ReminderResult(Schema):
    recipient_count: int


class AnswerForm(Schema):
    player_id: UUID
    answer: Answer
