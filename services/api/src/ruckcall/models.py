"""The declarative base and the column types that the domain models share."""

import enum
from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Numeric, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(14, 2),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        enum.StrEnum: Enum(
            enum.Enum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }

    def apply_changes(self, changes: Mapping[str, object]) -> None:
        for attribute_name, value in changes.items():
            setattr(self, attribute_name, value)


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-2)]
MemberReference = Annotated[UUID, mapped_column(ForeignKey("member.id"))]
PlayerReference = Annotated[
    UUID, mapped_column(ForeignKey("player.id", ondelete="CASCADE"), index=True)
]
SessionReference = Annotated[UUID, mapped_column(ForeignKey("training_session.id"))]


class DivisionScopedModel(Model):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    division_id: Mapped[UUID] = mapped_column(ForeignKey("division.id"), index=True, sort_order=-1)
