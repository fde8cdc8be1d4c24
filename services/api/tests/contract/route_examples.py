"""The allowed roles and a well-formed request of every route.

A template holds the arguments of `ApiClient.request`, and the path parameters under `path`.
"""

from urllib.parse import quote

from tests.contract.examples import ADMINS, MANAGERS, MEMBERS, STAFF, Example
from tests.contract.references import Reference
from tests.support.api_client import PNG_CONTENT
from tests.support.division_factory import PASSWORD

SESSION_PATH = {"path": {"session_id": Reference.SESSION}}
MEMBER_PATH = {"path": {"member_id": Reference.INVITED_COACH}}
PLAYER_PATH = {"path": {"player_id": Reference.PLAYER}}
TOUR_PATH = {"path": {"tour_id": Reference.TOUR}}
ANSWER_QUERY = {"params": {"token": Reference.ANSWER_TOKEN}}
UNSUBSCRIBE_QUERY = {"params": {"token": Reference.UNSUBSCRIBE_TOKEN}}

EMAIL = "parent@example.com"
OUTBOX_ITEM = {"id": Reference.NEW_ID, "createdAt": "2025-10-04T10:00:00Z", "payload": {}}
ACCOUNT_FIELDS = {"displayName": "Jo", "phone": "", "language": "es", "sessionEmailsEnabled": False}
MEMBER_FIELDS = {"role": "family", "playerIds": [Reference.PLAYER]}
DIVISION_FIELDS = {
    "name": "U13",
    "minPlayersPerTeam": 7,
    "suggestionsEnabled": False,
    "usesPositions": True,
    "positions": [{"name": "Pack", "previousName": "Forward"}],
}
TOUR_FIELDS = {
    "name": "Mendoza",
    "departDate": "2037-05-01",
    "targetAmount": "9000",
    "currency": "GBP",
    "documentKinds": ["Passport"],
}
ROSTER_UPLOAD = {"files": {"file": b"Name,Birth year\nAda Birch,2015"}, "data": {"options": "{}"}}
PASTED_ROSTER = {"data": {"text": "Name\tBirth year\nAda Birch\t2015", "options": "{}"}}

TEMPLATE_BY_PUBLIC_ROUTE = {
    "GET /healthz": {},
    "POST /auth/login": {"json": {"email": EMAIL, "password": PASSWORD, "memberId": None}},
    "POST /auth/magic": {"json": {"token": "unknown"}},
    "POST /auth/sign-in-link": {"json": {"email": EMAIL, "memberId": None}},
    "GET /auth/link": {"params": {"token": "unknown", "language": "es"}},
    "GET /answer": ANSWER_QUERY,
    "POST /answer": ANSWER_QUERY | {"data": {"playerId": Reference.PLAYER, "answer": "yes"}},
    "GET /unsubscribe": UNSUBSCRIBE_QUERY,
    "POST /unsubscribe": UNSUBSCRIBE_QUERY,
}

EXAMPLE_BY_ROUTE = {
    "GET /sync": Example(MEMBERS, {"params": {"since": 1}}),
    "POST /outbox": Example(MEMBERS, {"json": {"since": 1, "items": [OUTBOX_ITEM]}}),
    "GET /events": Example(MEMBERS, {}),
    "GET /sessions": Example(MEMBERS, {"params": {"cursor": Reference.SESSION}}),
    "GET /sessions/{session_id}": Example(MEMBERS, SESSION_PATH),
    "GET /sessions/{session_id}/live": Example(MEMBERS, SESSION_PATH),
    "POST /sessions/{session_id}/blocks/advance": Example(
        MANAGERS, SESSION_PATH | {"json": {"fromBlockId": Reference.RUNNING_BLOCK, "at": None}}
    ),
    "POST /sessions/{session_id}/reminders": Example(MANAGERS, SESSION_PATH),
    "GET /account": Example(MEMBERS, {}),
    "PATCH /account": Example(MEMBERS, {"json": ACCOUNT_FIELDS}),
    "POST /auth/switch-division": Example(MEMBERS, {"json": {"memberId": Reference.OWN_MEMBER}}),
    "POST /auth/password": Example(
        MEMBERS, {"json": {"currentPassword": PASSWORD, "newPassword": PASSWORD}}
    ),
    "POST /auth/logout": Example(MEMBERS, {}),
    "POST /auth/deactivate": Example(MEMBERS, {"json": {"erasePersonalData": True}}),
    "PATCH /division": Example(ADMINS, {"json": DIVISION_FIELDS}),
    "GET /members": Example(ADMINS, {}),
    "POST /members": Example(ADMINS, {"json": {"emails": [EMAIL], **MEMBER_FIELDS}}),
    "POST /members/send-invitations": Example(
        ADMINS, {"json": {"memberIds": [Reference.INVITED_COACH]}}
    ),
    "PATCH /members/{member_id}": Example(ADMINS, MEMBER_PATH | {"json": MEMBER_FIELDS}),
    "POST /members/{member_id}/revoke": Example(ADMINS, MEMBER_PATH),
    "GET /players/{player_id}/health": Example(STAFF, PLAYER_PATH),
    "GET /players/{player_id}/attendance": Example(STAFF, PLAYER_PATH),
    "POST /players/import/preview": Example(ADMINS, ROSTER_UPLOAD),
    "POST /players/import": Example(ADMINS, PASTED_ROSTER),
    "GET /attendance/history": Example(STAFF, {}),
    "GET /attendance/export": Example(STAFF, {"params": {"language": "es"}}),
    "POST /tours": Example(ADMINS, {"json": {"id": Reference.TOUR, **TOUR_FIELDS}}),
    "PATCH /tours/{tour_id}": Example(ADMINS, TOUR_PATH | {"json": TOUR_FIELDS}),
    "DELETE /tours/{tour_id}": Example(ADMINS, TOUR_PATH),
    "POST /receipts/{receipt_id}/review": Example(
        MANAGERS,
        {"path": {"receipt_id": Reference.RECEIPT}, "json": {"status": "rejected", "reason": "No"}},
    ),
    "POST /files": Example(
        MEMBERS, {"files": {"file": PNG_CONTENT}, "data": {"uploadId": Reference.NEW_ID}}
    ),
    "GET /files/{file_key}": Example(MEMBERS, {"path": {"file_key": Reference.FILE}}),
}


async def send_request(client, route, path=None, **arguments):
    method, url_template = route.split()
    segments = {name: quote(str(value), safe="") for name, value in (path or {}).items()}
    return await client.request(method, url_template.format(**segments), **arguments)
