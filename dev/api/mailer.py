import json
import os
import re
import time
from dataclasses import asdict
from pathlib import Path

from ruckcall.emails.mailer import Email


class DirectoryMailer:
    """Prints each email's first link, and stores the email where every worker can read it."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self._directory = directory

    def send_email(self, email: Email) -> None:
        partial_path = self._directory / f"{time.time_ns()}-{os.getpid()}.partial"
        partial_path.write_text(json.dumps(asdict(email)))
        partial_path.rename(partial_path.with_suffix(".json"))
        links = re.findall(r"https?://\S+", email.text)
        print(f"Email to {email.recipient}: {email.subject}", *links[:1], flush=True)

    def list_emails(self) -> list[Email]:
        paths = sorted(self._directory.glob("*.json"))
        return [Email(**json.loads(path.read_text())) for path in paths]
