from datetime import UTC, datetime, timedelta

from ruckcall.clock import get_current_time


def build_past_time(hour, minute=0):
    """Return a time of day on a fixed date in the past."""
    return datetime(2025, 10, 4, hour, minute, tzinfo=UTC)


def build_relative_time(**offset):
    """Return the current time plus `offset`, given as `timedelta` arguments."""
    return get_current_time() + timedelta(**offset)
