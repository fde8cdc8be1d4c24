from ruckcall.attendance.models import AttendanceModel
from ruckcall.attendance.schemas import SetAttendance
from ruckcall.divisions.revisions import stamp_aggregates
from ruckcall.outbox.context import MutationContext
from ruckcall.outbox.last_write_wins import upsert_unless_superseded
from ruckcall.players.models import PlayerModel
from ruckcall.training_sessions.access import get_editable_session


async def set_attendance(*, context: MutationContext, mutation: SetAttendance) -> None:
    session = await get_editable_session(context=context, session_id=mutation.session_id)
    player = await context.get_entity(PlayerModel, mutation.player_id)
    await upsert_unless_superseded(
        context=context,
        model=AttendanceModel,
        values={
            "session_id": session.id,
            "player_id": player.id,
            "state": mutation.state,
            "client_id": mutation.client_id,
        },
    )
    await stamp_aggregates(context=context, sessions=[session])
