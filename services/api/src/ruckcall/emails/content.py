from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple


class Link(NamedTuple):
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    """The translated text of an email, which both of its parts render."""

    subject: str
    heading: str
    introduction: str
    details: Sequence[str] = ()
    action: Link | None = None
    footnote: str | None = None
    unsubscribe: Link | None = None
