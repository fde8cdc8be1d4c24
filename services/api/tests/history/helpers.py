from datetime import UTC, datetime, timedelta
from uuid import uuid4

from ruckcall.attendance.models import AttendanceModel


def build_start_time(weeks_ago):
    """Return 10:00 UTC, `weeks_ago` weeks before the date that `set_current_time` fixes."""
    today = datetime.now(UTC).replace(hour=10, minute=0, second=0, microsecond=0)
    return today - timedelta(weeks=weeks_ago)


async def create_session(division, weeks_ago=0, *, arrived=(), absent=(), unmarked=(), **values):
    defaults = {"starts_at": build_start_time(weeks_ago), "status": "ended"}
    session = await division.create_training_session(**defaults | values)
    for state, players in {"arrived": arrived, "absent": absent, "unmarked": unmarked}.items():
        for player in players:
            await division.insert_row(
                AttendanceModel(
                    session_id=session.id,
                    player_id=player.id,
                    state=state,
                    at=session.starts_at,
                    client_id=uuid4(),
                )
            )
    return session
