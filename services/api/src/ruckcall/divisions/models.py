from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from ruckcall.localization.language import Language
from ruckcall.models import Model, PrimaryKey


class DivisionModel(Model):
    __tablename__ = "division"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]
    language: Mapped[Language]
    min_players_per_team: Mapped[int] = mapped_column(default=10)
    suggestions_enabled: Mapped[bool] = mapped_column(default=True)
    uses_positions: Mapped[bool] = mapped_column(default=False)
    positions: Mapped[list[str]] = mapped_column(default=list)
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    roster_revision: Mapped[int] = mapped_column(BigInteger, default=1)
