from ruckcall.divisions.revisions import stamp_aggregates
from ruckcall.medical_contacts.models import MedicalContactModel
from ruckcall.medical_contacts.schemas import (
    CreateMedicalContact,
    DeleteMedicalContact,
    UpdateMedicalContact,
)
from ruckcall.outbox.context import MutationContext
from ruckcall.queries import require_row_limit

MAX_CONTACT_COUNT = 50


async def create_contact(*, context: MutationContext, mutation: CreateMedicalContact) -> None:
    context.db.add(
        MedicalContactModel(division_id=context.division_id, **mutation.contact.model_dump())
    )
    await require_row_limit(
        context.db,
        MedicalContactModel,
        MedicalContactModel.division_id == context.division_id,
        max_row_count=MAX_CONTACT_COUNT,
    )
    await stamp_aggregates(context=context, roster=True)


async def update_contact(*, context: MutationContext, mutation: UpdateMedicalContact) -> None:
    contact = await context.get_entity(MedicalContactModel, mutation.contact_id)
    contact.apply_changes(mutation.changes)
    await stamp_aggregates(context=context, roster=True)


async def delete_contact(*, context: MutationContext, mutation: DeleteMedicalContact) -> None:
    await context.db.delete(await context.get_entity(MedicalContactModel, mutation.contact_id))
    await stamp_aggregates(context=context, roster=True)
