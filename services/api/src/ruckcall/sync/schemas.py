from datetime import datetime
from uuid import UUID

from ruckcall.divisions.schemas import Division
from ruckcall.medical_contacts.schemas import MedicalContact
from ruckcall.members.schemas import FamilyLink, Member
from ruckcall.players.schemas import HealthRecord, Player
from ruckcall.schemas import Schema
from ruckcall.tours.schemas import Tour
from ruckcall.training_sessions.schemas import TrainingSession


class Roster(Schema):
    division: Division
    members: list[Member]
    players: list[Player]
    family_links: list[FamilyLink]
    health_records: list[HealthRecord]
    medical_contacts: list[MedicalContact]


class SyncResponse(Schema):
    """The aggregates that changed. A response with a roster holds every aggregate."""

    revision: int
    server_time: datetime
    roster: Roster | None
    training_sessions: list[TrainingSession]
    training_session_ids: list[UUID]
    tours: list[Tour]
    tour_ids: list[UUID]
