"""Revisions order a division's writes and tell phones what to sync."""

from collections.abc import AsyncIterator, Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.clock import get_current_time
from ruckcall.divisions.models import DivisionModel
from ruckcall.events.schemas import REVISION_CHANNEL, RevisionNotification
from ruckcall.queries import ScopedModelT, get_in_division
from ruckcall.tours.models import TourModel
from ruckcall.training_sessions.models import TrainingSessionModel

MAX_DIVISIONS_PER_JOB_RUN = 100
NOTIFY_QUERY = select(func.pg_notify(REVISION_CHANNEL, bindparam("payload")))


@dataclass(frozen=True, kw_only=True)
class WriteContext:
    """A transaction that holds the division's row lock."""

    db: AsyncSession
    division_id: UUID
    revision: int
    now: datetime

    async def get_entity(self, model: type[ScopedModelT], entity_id: UUID) -> ScopedModelT:
        return await get_in_division(self.db, model, entity_id, self.division_id)

    async def get_division(self) -> DivisionModel:
        return await self.db.get_one(DivisionModel, self.division_id)


async def begin_write(*, db: AsyncSession, division_id: UUID) -> WriteContext:
    """Increment the division's revision, which serializes its writers until commit."""
    result = await db.execute(
        update(DivisionModel)
        .where(DivisionModel.id == division_id)
        .values(revision=DivisionModel.revision + 1)
        .returning(DivisionModel.revision)
    )
    return WriteContext(
        db=db, division_id=division_id, revision=result.scalar_one(), now=get_current_time()
    )


async def claim_divisions(
    *, db: AsyncSession, division_ids: Select[UUID]
) -> AsyncIterator[WriteContext]:
    """Begin a write in each of `division_ids` that no other transaction has locked."""
    claimed_ids = await db.scalars(
        select(DivisionModel.id)
        .where(DivisionModel.id.in_(division_ids))
        .limit(MAX_DIVISIONS_PER_JOB_RUN)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for division_id in claimed_ids.all():
        yield await begin_write(db=db, division_id=division_id)


async def stamp_aggregates(
    *,
    context: WriteContext,
    roster: bool = False,
    sessions: Collection[TrainingSessionModel] = (),
    tours: Collection[TourModel] = (),
) -> None:
    """Give the aggregates the context's revision, and notify every worker at commit."""
    revisions = {session.revision for session in sessions} | {tour.revision for tour in tours}
    if revisions == {context.revision} and not roster:
        # An earlier write of this transaction has stamped them and sent the notification.
        return
    if roster:
        division = await context.get_division()
        division.roster_revision = context.revision
    for session in sessions:
        session.revision = context.revision
    for tour in tours:
        tour.revision = context.revision
    notification = RevisionNotification(
        division_id=context.division_id, revision=context.revision, affects_access=roster
    )
    await context.db.execute(NOTIFY_QUERY, {"payload": notification.model_dump_json()})
