from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.models import DivisionScopedModel, MemberReference


class StoredFileModel(DivisionScopedModel):
    __tablename__ = "stored_file"
    __table_args__ = (UniqueConstraint("uploaded_by", "upload_id"),)

    key: Mapped[str] = mapped_column(unique=True)
    uploaded_by: Mapped[MemberReference]
    upload_id: Mapped[UUID]
    content_type: Mapped[str]
    # Null while a receipt or document references the file. Otherwise, when to delete it.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
