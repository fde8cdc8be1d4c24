import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from ruckcall.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 20
# Folding would split the long URL in List-Unsubscribe into encoded words.
MESSAGE_POLICY = SMTP.clone(max_line_length=998)
# Other 5xx replies to RCPT, such as 530 and 554, report a configuration error that can be fixed.
INVALID_MAILBOX_STATUS_CODES = {501, 550, 551, 553}
# The email package decodes RFC 2047 encoded words in a header value, line breaks included.
ENCODED_WORD_PREFIX = "=?"


@dataclass(frozen=True, kw_only=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str
    unsubscribe_url: str | None


class RecipientRefusedError(Exception):
    """The recipient's address is undeliverable, so a retry cannot succeed."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Block until the email is accepted, or raise."""


class SmtpMailer:
    """Sends over TLS, verified against the system's certificate authorities."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send_email(self, email: Email) -> None:
        if ENCODED_WORD_PREFIX in email.recipient:
            raise RecipientRefusedError
        settings = self._settings
        with closing(self._open_connection()) as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username is not None:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            try:
                connection.send_message(build_message(email, sender=settings.smtp_from))
            except smtplib.SMTPNotSupportedError as error:
                # The address is not ASCII and the server lacks SMTPUTF8.
                raise RecipientRefusedError from error
            except smtplib.SMTPRecipientsRefused as error:
                [(status_code, _reply)] = error.recipients.values()
                if status_code in INVALID_MAILBOX_STATUS_CODES:
                    raise RecipientRefusedError from error
                raise
            # The email is accepted, so a failed QUIT must not cause a second delivery.
            with suppress(OSError):
                connection.quit()

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def build_message(email: Email, *, sender: str) -> EmailMessage:
    message = EmailMessage(policy=SMTP)
    message.set_content(email.text, cte="quoted-printable")
    message.add_alternative(email.html, subtype="html", cte="quoted-printable")
    message.policy = MESSAGE_POLICY
    message["From"] = sender
    message["To"] = email.recipient
    message["Subject"] = email.subject.replace(ENCODED_WORD_PREFIX, "= ?")
    message["Auto-Submitted"] = "auto-generated"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    if email.unsubscribe_url is not None:
        message["List-Unsubscribe"] = f"<{email.unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message
