from datetime import datetime
from uuid import UUID

from pydantic import Field

from ruckcall.schemas import Schema


class PlayerSessionAttendance(Schema):
    session_id: UUID
    starts_at: datetime
    attended: bool


class PlayerAttendance(Schema):
    attended_count: int
    session_count: int
    recent_sessions: list[PlayerSessionAttendance] = Field(description="Oldest first.")


class SessionAttendanceSummary(Schema):
    id: UUID
    starts_at: datetime
    arrived_count: int
    player_count: int


class AttendanceHistory(Schema):
    sessions: list[SessionAttendanceSummary] = Field(description="Oldest first.")
    missed_last_three_player_ids: list[UUID]
