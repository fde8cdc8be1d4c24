"""The roles and the service function of each mutation kind."""

from collections.abc import Awaitable, Callable, Set
from typing import NamedTuple

from ruckcall.attendance import service as attendance
from ruckcall.medical_contacts import service as medical_contacts
from ruckcall.members.roles import ADMIN_ROLES, ALL_ROLES, MANAGER_ROLES, STAFF_ROLES, Role
from ruckcall.players import service as players
from ruckcall.responses import service as responses
from ruckcall.teams import service as teams
from ruckcall.tours import documents, receipts
from ruckcall.tours import service as tours
from ruckcall.training_sessions import blocks
from ruckcall.training_sessions import service as sessions


class MutationHandler(NamedTuple):
    allowed_roles: Set[Role]
    apply_mutation: Callable[..., Awaitable[None]]


HANDLER_BY_KIND = {
    "create_training_sessions": MutationHandler(MANAGER_ROLES, sessions.create_training_sessions),
    "update_training_sessions": MutationHandler(MANAGER_ROLES, sessions.update_training_sessions),
    "cancel_training_sessions": MutationHandler(MANAGER_ROLES, sessions.cancel_training_sessions),
    "end_training_session": MutationHandler(MANAGER_ROLES, sessions.end_training_session),
    "advance_block": MutationHandler(MANAGER_ROLES, blocks.advance_block),
    "set_response": MutationHandler(ALL_ROLES, responses.set_response),
    "set_attendance": MutationHandler(STAFF_ROLES, attendance.set_attendance),
    "replace_teams": MutationHandler(MANAGER_ROLES, teams.replace_teams),
    "move_players": MutationHandler(STAFF_ROLES, teams.move_players),
    "merge_teams": MutationHandler(MANAGER_ROLES, teams.merge_teams),
    "publish_teams": MutationHandler(MANAGER_ROLES, teams.publish_teams),
    "assign_coach": MutationHandler(MANAGER_ROLES, teams.assign_coach),
    "assign_duty": MutationHandler(MANAGER_ROLES, teams.assign_duty),
    "create_player": MutationHandler(ADMIN_ROLES, players.create_player),
    "create_trial_player": MutationHandler(STAFF_ROLES, players.create_trial_player),
    "update_player": MutationHandler(ADMIN_ROLES, players.update_player),
    "delete_player": MutationHandler(ADMIN_ROLES, players.delete_player),
    "update_health_record": MutationHandler(ADMIN_ROLES, players.update_health_record),
    "create_medical_contact": MutationHandler(ADMIN_ROLES, medical_contacts.create_contact),
    "update_medical_contact": MutationHandler(ADMIN_ROLES, medical_contacts.update_contact),
    "delete_medical_contact": MutationHandler(ADMIN_ROLES, medical_contacts.delete_contact),
    "set_tour_response": MutationHandler(ALL_ROLES, tours.set_tour_response),
    "create_receipt": MutationHandler(ALL_ROLES, receipts.create_receipt),
    "withdraw_receipt": MutationHandler(ALL_ROLES, receipts.withdraw_receipt),
    "record_cash_payment": MutationHandler(MANAGER_ROLES, receipts.record_cash_payment),
    "set_travel_document": MutationHandler(ALL_ROLES, documents.set_travel_document),
}
