from ruckcall.divisions.revisions import stamp_aggregates
from ruckcall.errors import ErrorCode, InvalidInputError
from ruckcall.files.service import attach_file
from ruckcall.members.family_links import require_player_access
from ruckcall.outbox.context import MutationContext
from ruckcall.tours.attachments import delete_attachments
from ruckcall.tours.models import TourModel, TravelDocumentModel
from ruckcall.tours.schemas import SetTravelDocument


async def set_travel_document(*, context: MutationContext, mutation: SetTravelDocument) -> None:
    """Store the document, replacing the player's previous one of the same kind."""
    tour = await context.get_entity(TourModel, mutation.tour_id)
    await require_player_access(db=context.db, caller=context.caller, player_id=mutation.player_id)
    if mutation.document_kind not in tour.document_kinds:
        detail = f"tour {tour.id} does not require documentKind {mutation.document_kind!r}"
        raise InvalidInputError(ErrorCode.UNKNOWN_DOCUMENT_KIND, detail)
    await attach_file(context=context, file_key=mutation.file_key)
    await delete_attachments(
        context=context,
        model=TravelDocumentModel,
        condition=(TravelDocumentModel.tour_id == tour.id)
        & (TravelDocumentModel.player_id == mutation.player_id)
        & (TravelDocumentModel.kind == mutation.document_kind),
    )
    context.db.add(
        TravelDocumentModel(
            id=mutation.id,
            tour_id=tour.id,
            player_id=mutation.player_id,
            kind=mutation.document_kind,
            file_key=mutation.file_key,
            uploaded_by=context.caller.member_id,
            created_at=context.occurred_at,
        )
    )
    await stamp_aggregates(context=context, tours=[tour])
