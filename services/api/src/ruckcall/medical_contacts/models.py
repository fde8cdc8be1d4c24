from sqlalchemy.orm import Mapped

from ruckcall.models import DivisionScopedModel


class MedicalContactModel(DivisionScopedModel):
    __tablename__ = "medical_contact"

    name: Mapped[str]
    role: Mapped[str]
    phone: Mapped[str]
