"""Builders of valid mutation payloads. Keyword arguments override their fields."""

from datetime import timedelta
from uuid import uuid4

from ruckcall.clock import get_current_time


def build_set_attendance(training_session, player, **overrides):
    return {
        "kind": "set_attendance",
        "sessionId": training_session.id,
        "playerId": player.id,
        "state": "arrived",
        "at": get_current_time(),
        "clientId": uuid4(),
    } | overrides


def build_set_response(training_session, player, **overrides):
    return {
        "kind": "set_response",
        "sessionId": training_session.id,
        "playerId": player.id,
        "answer": "yes",
        "at": get_current_time(),
    } | overrides


def build_new_session(**overrides):
    return {
        "id": uuid4(),
        "startsAt": get_current_time() + timedelta(days=2),
        "location": "Main ground",
        "blocks": [],
    } | overrides


def build_create_sessions(*sessions):
    return {"kind": "create_training_sessions", "sessions": sessions}


def build_update_session(training_session, **changes):
    return {
        "kind": "update_training_sessions",
        "updates": [{"sessionId": training_session.id, "changes": changes}],
    }


def build_cancel_sessions(*training_sessions, reason="Pitch waterlogged"):
    return {
        "kind": "cancel_training_sessions",
        "sessionIds": [training_session.id for training_session in training_sessions],
        "reason": reason,
    }


def build_end_session(training_session, **overrides):
    return {
        "kind": "end_training_session",
        "sessionId": training_session.id,
        "at": get_current_time(),
    } | overrides


def build_advance_block(training_session, from_block=None, **overrides):
    return {
        "kind": "advance_block",
        "sessionId": training_session.id,
        "fromBlockId": from_block and from_block.id,
        "at": get_current_time(),
    } | overrides


def build_create_receipt(tour, player, file_key, **overrides):
    return {
        "kind": "create_receipt",
        "id": uuid4(),
        "tourId": tour.id,
        "playerId": player.id,
        "amount": "100",
        "fileKey": file_key,
    } | overrides
