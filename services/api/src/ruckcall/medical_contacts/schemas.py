from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from ruckcall.schemas import SCHEMA_CONFIG, Name, PhoneNumber, Schema, ShortText

RequiredPhoneNumber = Annotated[PhoneNumber, Field(min_length=1)]


class MedicalContact(Schema):
    id: UUID
    name: Name
    role: ShortText
    phone: RequiredPhoneNumber


@with_config(SCHEMA_CONFIG)
class MedicalContactChanges(TypedDict, total=False):
    name: Name
    role: ShortText
    phone: RequiredPhoneNumber


class CreateMedicalContact(Schema):
    kind: Literal["create_medical_contact"]
    contact: MedicalContact


class UpdateMedicalContact(Schema):
    kind: Literal["update_medical_contact"]
    contact_id: UUID
    changes: MedicalContactChanges


class DeleteMedicalContact(Schema):
    kind: Literal["delete_medical_contact"]
    contact_id: UUID


MedicalContactMutation = CreateMedicalContact | UpdateMedicalContact | DeleteMedicalContact
