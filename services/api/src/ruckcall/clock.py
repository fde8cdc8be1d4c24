from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the UTC time truncated to milliseconds, the precision of the app's timestamps."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)
