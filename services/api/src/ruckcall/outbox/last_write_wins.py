from collections.abc import Mapping

from sqlalchemy.dialects.postgresql import insert

from ruckcall.attendance.models import AttendanceModel
from ruckcall.outbox.context import MutationContext
from ruckcall.responses.models import ResponseModel
from ruckcall.tours.models import TourResponseModel


async def upsert_unless_superseded(
    *,
    context: MutationContext,
    model: type[AttendanceModel | ResponseModel | TourResponseModel],
    values: Mapping[str, object],
) -> None:
    """Write the row unless the stored `at` is after `context.occurred_at`. A tie overwrites."""
    row = {**values, "at": context.occurred_at}
    await context.db.execute(
        insert(model)
        .values(row)
        .on_conflict_do_update(
            index_elements=model.__table__.primary_key,
            set_=row,
            where=model.at <= context.occurred_at,
        )
    )
