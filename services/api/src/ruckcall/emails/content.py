from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple


class Link(NamedTuple):
    label: str
    url: str


class SessionSummary(NamedTuple):
    date: str
    location: str
    is_cancelled: bool


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    """The translated text of an email, which both of its parts render."""

    subject: str
    heading: str
    introduction: str
    sessions: Sequence[SessionSummary] = ()
    unlisted_sessions_note: str | None = None
    action: Link | None = None
    footnote: str | None = None
    unsubscribe: Link | None = None
