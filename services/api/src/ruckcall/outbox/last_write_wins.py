from collections.abc import Mapping
from functools import cache

from sqlalchemy.dialects.postgresql import Insert, insert

from ruckcall.attendance.models import AttendanceModel
from ruckcall.outbox.context import MutationContext
from ruckcall.responses.models import ResponseModel
from ruckcall.tours.models import TourResponseModel

TimestampedModel = AttendanceModel | ResponseModel | TourResponseModel


@cache
def build_upsert_statement(model: type[TimestampedModel]) -> Insert:
    statement = insert(model)
    return statement.on_conflict_do_update(
        index_elements=model.__table__.primary_key,
        set_=dict(statement.excluded.items()),
        where=model.at <= statement.excluded.at,
    )


async def upsert_unless_superseded(
    *, context: MutationContext, model: type[TimestampedModel], values: Mapping[str, object]
) -> None:
    """Write the row unless the stored `at` is after `context.occurred_at`. A tie overwrites."""
    await context.db.execute(build_upsert_statement(model), {**values, "at": context.occurred_at})
