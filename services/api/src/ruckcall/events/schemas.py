from uuid import UUID

from pydantic import BaseModel

REVISION_CHANNEL = "division_revision"


class RevisionNotification(BaseModel):
    """The NOTIFY payload that workers exchange."""

    division_id: UUID
    revision: int
    # True when the change can have ended a membership.
    affects_access: bool
