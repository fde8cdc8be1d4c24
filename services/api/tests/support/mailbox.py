import re

import httpx2

from ruckcall.emails.jobs import deliver_queued_emails


def find_link(email, path):
    """Return the URL in the email's text part whose path is `path`, or None."""
    urls = map(httpx2.URL, re.findall(r"https?://\S+", email.text))
    return next((url for url in urls if url.path == path), None)


def get_magic_token(email):
    return find_link(email, "/auth/link").params["token"]


class RecordingMailer:
    def __init__(self):
        self.emails = []
        # Raised instead of sending, when set.
        self.error = None

    def send_email(self, email):
        if self.error is not None:
            raise self.error
        self.emails.append(email)


class Mailbox:
    def __init__(self, resources):
        self._resources = resources

    async def receive_emails(self):
        """Run the delivery job and return the emails that it sent."""
        self._resources.mailer.emails = []
        await deliver_queued_emails(self._resources)
        return self._resources.mailer.emails
