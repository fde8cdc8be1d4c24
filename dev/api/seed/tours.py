from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.api.seed.roster import SeededRoster
from dev.api.seed.rows import insert_rows
from ruckcall.clock import get_current_time
from ruckcall.files.models import StoredFileModel
from ruckcall.files.storage import FileStorage
from ruckcall.models import Model
from ruckcall.responses.models import Answer
from ruckcall.tours.models import (
    ReceiptModel,
    ReceiptStatus,
    TourModel,
    TourResponseModel,
    TravelDocumentModel,
)

SAMPLES_DIRECTORY = Path(__file__).parents[2] / "samples"
DOCUMENT_KINDS = ["Consent form", "Photo ID"]
RECEIPT_STATUS_BY_PLAYER_INDEX = {
    5: ReceiptStatus.REJECTED,
    8: ReceiptStatus.PENDING,
    9: ReceiptStatus.PENDING,
    10: ReceiptStatus.PENDING,
}


def store_sample_file(
    *, storage: FileStorage, file_name: str, division_id: UUID, member_id: UUID
) -> StoredFileModel:
    key = uuid4().hex
    with (SAMPLES_DIRECTORY / file_name).open("rb") as source:
        storage.write_file(key, source)
    return StoredFileModel(
        key=key,
        division_id=division_id,
        uploaded_by=member_id,
        upload_id=uuid4(),
        content_type="image/png",
    )


def build_traveler_rows(
    *, storage: FileStorage, roster: SeededRoster, tour: TourModel, player_index: int
) -> Iterator[Model]:
    player_id = roster.players[player_index].id
    parent_id = roster.parent_id_by_player_id[player_id]
    shared_values = {
        "tour_id": tour.id,
        "player_id": player_id,
        "uploaded_by": parent_id,
        "created_at": get_current_time() - timedelta(days=player_index % 8 + 1),
    }

    def store_file(file_name: str) -> StoredFileModel:
        return store_sample_file(
            storage=storage, file_name=file_name, division_id=tour.division_id, member_id=parent_id
        )

    status = RECEIPT_STATUS_BY_PLAYER_INDEX.get(player_index, ReceiptStatus.APPROVED)
    receipt_file = store_file("receipt.png")
    yield receipt_file
    yield ReceiptModel(
        **shared_values,
        amount=Decimal(120 + 60 * (player_index % 4)),
        file_key=receipt_file.key,
        status=status,
        reason="The amount is not readable." if status == ReceiptStatus.REJECTED else None,
    )
    for kind in DOCUMENT_KINDS[1:] if player_index % 7 == 0 else DOCUMENT_KINDS:
        document_file = store_file("document.png")
        yield document_file
        yield TravelDocumentModel(**shared_values, kind=kind, file_key=document_file.key)


async def seed_tour(*, db: AsyncSession, storage: FileStorage, roster: SeededRoster) -> None:
    now = get_current_time()
    tour = TourModel(
        id=uuid4(),
        division_id=roster.division_id,
        name="Cardiff Festival",
        depart_date=now.date() + timedelta(days=62),
        target_amount=Decimal(9000),
        currency="GBP",
        document_kinds=DOCUMENT_KINDS,
    )
    rows: list[Model] = [tour]
    traveler_count = len(roster.players) * 2 // 3
    answered_count = len(roster.players) * 5 // 6
    for index, player in enumerate(roster.players[:answered_count]):
        # The family account has yet to answer for its second child.
        if index == 1:
            continue
        answer = Answer.YES if index < traveler_count else Answer.NO
        rows.append(TourResponseModel(tour_id=tour.id, player_id=player.id, answer=answer, at=now))
        if answer == Answer.YES:
            rows += build_traveler_rows(
                storage=storage, roster=roster, tour=tour, player_index=index
            )
    await insert_rows(db, rows)
