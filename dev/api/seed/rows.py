from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from ruckcall.models import Model


async def insert_rows(db: AsyncSession, rows: Sequence[Model]) -> None:
    """Insert `rows` table by table, in foreign key order."""
    for table in Model.metadata.sorted_tables:
        db.add_all(row for row in rows if row.__table__ is table)
        await db.flush()
