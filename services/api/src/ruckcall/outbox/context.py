from dataclasses import dataclass, field
from datetime import datetime

from ruckcall.auth.caller import Caller
from ruckcall.divisions.revisions import WriteContext
from ruckcall.notifications.notifier import SessionEvent


@dataclass(frozen=True, kw_only=True)
class MutationContext(WriteContext):
    caller: Caller
    # The time of the user's tap, which deadlines and last-write-wins compare.
    occurred_at: datetime
    # Passed to the Notifier after commit.
    session_events: list[SessionEvent] = field(default_factory=list)


def build_mutation_context(
    *, context: WriteContext, caller: Caller, occurred_at: datetime
) -> MutationContext:
    """Clamp `occurred_at` to the server's time, so that a fast clock wins no later conflict."""
    return MutationContext(
        db=context.db,
        division_id=context.division_id,
        revision=context.revision,
        now=context.now,
        caller=caller,
        occurred_at=min(occurred_at, context.now),
    )
