"""Query helpers that the domain packages share."""

from collections.abc import Collection
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, bindparam, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.errors import ConflictError, ErrorCode, NotFoundError
from ruckcall.models import DivisionScopedModel, Model
from ruckcall.schemas import Schema

ScopedModelT = TypeVar("ScopedModelT", bound=DivisionScopedModel)


@cache
def build_entity_query(model: type[ScopedModelT]) -> Select[ScopedModelT]:
    return select(model).where(
        model.id == bindparam("entity_id"), model.division_id == bindparam("division_id")
    )


async def get_in_division(
    db: AsyncSession, model: type[ScopedModelT], entity_id: UUID, division_id: UUID
) -> ScopedModelT:
    """Return the entity, or raise NotFoundError when it is absent or in another division."""
    parameters = {"entity_id": entity_id, "division_id": division_id}
    entity: ScopedModelT | None = await db.scalar(build_entity_query(model), parameters)
    if entity is None:
        raise NotFoundError(model.__tablename__, entity_id)
    return entity


async def require_in_division(
    db: AsyncSession,
    model: type[DivisionScopedModel],
    entity_ids: Collection[UUID],
    division_id: UUID,
) -> None:
    found_ids = await db.scalars(
        select(model.id).where(model.id.in_(entity_ids), model.division_id == division_id)
    )
    if missing_ids := set(entity_ids).difference(found_ids):
        raise NotFoundError(model.__tablename__, min(missing_ids))


async def require_row_limit(
    db: AsyncSession, model: type[Model], *conditions: ColumnElement[bool], max_row_count: int
) -> None:
    """Raise when more than `max_row_count` rows match, counting those added to `db`."""
    result = await db.execute(select(func.count()).select_from(model).where(*conditions))
    if result.scalar_one() > max_row_count:
        detail = f"the limit of {max_row_count} {model.__tablename__} rows was exceeded"
        raise ConflictError(ErrorCode.LIMIT_REACHED, detail)


def select_schema_columns(model: type[Model], schema: type[Schema]) -> Select[*tuple[Any, ...]]:
    """Select the columns of `model` that `schema` has a field for."""
    columns = [column for column in model.__table__.columns if column.name in schema.model_fields]
    return select(*columns).correlate_except(model)


def select_json_array(rows: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Wrap `rows` as one JSON array, so that an aggregate loads in a single round trip."""
    json_array = func.json_agg(rows.subquery().table_valued())
    return select(func.coalesce(json_array, literal_column("'[]'::json"))).scalar_subquery()
