"""The allowed roles and a valid payload of every mutation kind."""

from tests.contract.examples import ADMINS, MANAGERS, MEMBERS, STAFF, Example
from tests.contract.references import Reference

NEW_ID = {"id": Reference.NEW_ID}
SESSION = {"sessionId": Reference.SESSION}
PLAYER = {"playerId": Reference.PLAYER}
TOUR = {"tourId": Reference.TOUR}
CONTACT = {"contactId": Reference.MEDICAL_CONTACT}
FILE = {"fileKey": Reference.FILE}
COACH = {"coachId": Reference.INVITED_COACH}
AT = {"at": "2025-10-04T10:00:00Z"}

SESSION_FIELDS = {
    "startsAt": "2037-10-24T10:00:00Z",
    "location": "Gym",
    "blocks": [NEW_ID | {"title": "Warm-up", "minutes": 15}],
}
PLAYER_FIELDS = {"name": "Ada", "birthYear": 2015, "level": 3, "position": None}
HEALTH_FIELDS = {
    "coverage": "NHS",
    "coverageNumber": "40-1234",
    "bloodType": "O+",
    "allergies": "Peanuts",
    "medications": "Inhaler",
}
CONTACT_FIELDS = {"name": "Marcus Obi", "role": "Physio", "phone": "07700 900264"}
TEAM_PLAN = NEW_ID | COACH | {"name": "blue", "playerIds": [Reference.PLAYER]}
MOVE = PLAYER | {"fromTeamId": None, "toTeamId": Reference.BLUE_TEAM}
PAYMENT = NEW_ID | TOUR | PLAYER | {"amount": "120.50"}

EXAMPLE_BY_KIND = {
    "create_training_sessions": Example(MANAGERS, {"sessions": [NEW_ID | SESSION_FIELDS]}),
    "update_training_sessions": Example(
        MANAGERS, {"updates": [SESSION | {"changes": SESSION_FIELDS}]}
    ),
    "cancel_training_sessions": Example(
        MANAGERS, {"sessionIds": [Reference.SESSION], "reason": "Rain"}
    ),
    "end_training_session": Example(MANAGERS, SESSION | AT),
    "advance_block": Example(MANAGERS, SESSION | AT | {"fromBlockId": Reference.RUNNING_BLOCK}),
    "set_response": Example(MEMBERS, SESSION | PLAYER | AT | {"answer": "no", "note": "Away"}),
    "set_attendance": Example(
        STAFF, SESSION | PLAYER | AT | {"state": "arrived", "clientId": Reference.NEW_ID}
    ),
    "replace_teams": Example(MANAGERS, SESSION | {"teams": [TEAM_PLAN], "expectedAssignments": []}),
    "move_players": Example(STAFF, SESSION | {"moves": [MOVE]}),
    "merge_teams": Example(
        MANAGERS,
        SESSION | {"sourceTeamId": Reference.RED_TEAM, "targetTeamId": Reference.BLUE_TEAM},
    ),
    "publish_teams": Example(MANAGERS, SESSION | {"teamIds": [Reference.BLUE_TEAM]}),
    "assign_coach": Example(MANAGERS, SESSION | COACH | {"teamId": Reference.BLUE_TEAM}),
    "assign_duty": Example(
        MANAGERS, SESSION | {"duty": "referee", "memberId": Reference.INVITED_COACH}
    ),
    "create_player": Example(ADMINS, {"player": NEW_ID | PLAYER_FIELDS}),
    "create_trial_player": Example(STAFF, NEW_ID | {"name": "Sam"}),
    "update_player": Example(ADMINS, PLAYER | {"changes": PLAYER_FIELDS | {"active": True}}),
    "delete_player": Example(ADMINS, PLAYER),
    "update_health_record": Example(ADMINS, PLAYER | {"changes": HEALTH_FIELDS}),
    "create_medical_contact": Example(ADMINS, {"contact": NEW_ID | CONTACT_FIELDS}),
    "update_medical_contact": Example(ADMINS, CONTACT | {"changes": CONTACT_FIELDS}),
    "delete_medical_contact": Example(ADMINS, CONTACT),
    "set_tour_response": Example(MEMBERS, TOUR | PLAYER | AT | {"answer": "yes"}),
    "create_receipt": Example(MEMBERS, PAYMENT | FILE),
    "withdraw_receipt": Example(MEMBERS, TOUR | {"receiptId": Reference.RECEIPT}),
    "record_cash_payment": Example(MANAGERS, PAYMENT),
    "set_travel_document": Example(
        MEMBERS, NEW_ID | TOUR | PLAYER | FILE | {"documentKind": "Passport"}
    ),
}
