"""Builders of valid mutation payloads. Keyword arguments override their fields."""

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
