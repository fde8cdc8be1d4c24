"""Query helpers that the domain packages share."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Delete,
    ScalarSelect,
    Select,
    delete,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from ruckcall.clock import get_current_time
from ruckcall.errors import ConflictError, ErrorCode, NotFoundError
from ruckcall.models import DivisionScopedModel, Model
from ruckcall.schemas import Schema

ScopedModelT = TypeVar("ScopedModelT", bound=DivisionScopedModel)


async def get_in_division(
    db: AsyncSession, model: type[ScopedModelT], entity_id: UUID, division_id: UUID
) -> ScopedModelT:
    """Return the entity, or raise NotFoundError when it is absent or in another division."""
    entity = await db.get(model, entity_id)
    if entity is None or entity.division_id != division_id:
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


def build_bulk_insert(
    model: type[Model], rows: Sequence[Mapping[str, object]], **shared_values: object
) -> Insert:
    """Bind one array per column, since the driver is slow with a parameter per value.

    `rows` must be non-empty, with the same keys and only scalar values. `shared_values` and the
    column defaults, which are evaluated once, apply to every row.
    """
    columns = model.__table__.columns
    arrays = [literal([row[name] for row in rows], ARRAY(columns[name].type)) for name in rows[0]]
    constants = [literal(value, columns[name].type) for name, value in shared_values.items()]
    return insert(model).from_select(
        [*rows[0], *shared_values], select(*map(func.unnest, arrays), *constants)
    )


def select_schema_columns(model: type[Model], schema: type[Schema]) -> Select[*tuple[Any, ...]]:
    """Select the columns of `model` that `schema` has a field for."""
    columns = [column for column in model.__table__.columns if column.name in schema.model_fields]
    return select(*columns).correlate_except(model)


def select_json_array(rows: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Wrap `rows` as one JSON array, so that an aggregate loads in a single round trip."""
    json_array = func.json_agg(rows.subquery().table_valued())
    return select(func.coalesce(json_array, literal_column("'[]'::json"))).scalar_subquery()


def build_expired_rows_delete(
    *, primary_key: InstrumentedAttribute[str], expires_at: InstrumentedAttribute[datetime]
) -> Delete:
    """Return a DELETE of the rows past `expires_at` that no other transaction has locked."""
    expired_keys = (
        select(primary_key)
        .where(expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    return delete(primary_key.class_).where(primary_key.in_(expired_keys))
