from datetime import datetime
from typing import Literal
from uuid import UUID

from ruckcall.attendance.models import AttendanceState
from ruckcall.schemas import Schema, Timestamp


class Attendance(Schema):
    player_id: UUID
    state: AttendanceState
    at: datetime


class SetAttendance(Schema):
    kind: Literal["set_attendance"]
    session_id: UUID
    player_id: UUID
    state: AttendanceState
    at: Timestamp
    client_id: UUID
