import smtplib
import ssl
from dataclasses import replace

import pytest

from ruckcall.emails.mailer import Email, RecipientRefusedError, SmtpMailer
from ruckcall.settings import SmtpSettings
from tests.support.smtp_server import run_smtp_server

EMAIL = Email(
    recipient="kate@example.com",
    subject="Se canceló el entrenamiento de División Juvenil Menores de 12: sábado 16 de enero",
    text="¿Va Iñaki?",
    html="<p>¿Va Iñaki?</p>",
    unsubscribe_url=None,
)


@pytest.fixture
def smtp_server(tmp_path, monkeypatch):
    with run_smtp_server(tmp_path) as server:
        monkeypatch.setenv("SSL_CERT_FILE", str(server.certificate_path))
        yield server


def send_email(smtp_server, email=EMAIL, **overrides):
    defaults = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_from": "Ruckcall <club@example.com>",
    }
    SmtpMailer(SmtpSettings(**defaults | overrides)).send_email(email)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_email_is_sent_over_verified_tls(smtp_server, security):
    smtp_server.security = security

    send_email(smtp_server, smtp_security=security)

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == ("Ruckcall <club@example.com>", "kate@example.com")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(smtp_server, monkeypatch, security):
    smtp_server.security = security
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        send_email(smtp_server, smtp_security=security)


def test_certificate_for_another_host_is_refused(smtp_server):
    with pytest.raises(ssl.SSLCertVerificationError, match="Hostname mismatch"):
        send_email(smtp_server, smtp_host="localhost")


def test_server_without_starttls_gets_no_credentials_or_email(smtp_server):
    smtp_server.security = "none"

    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_email(smtp_server, smtp_username="club", smtp_password="secret")

    assert (smtp_server.credentials, smtp_server.messages) == (None, [])


def test_mailer_authenticates_when_a_username_is_set(smtp_server):
    send_email(smtp_server, smtp_username="club", smtp_password="secret")

    assert smtp_server.credentials == ["club", "secret"]


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 no such user", RecipientRefusedError),
        ("450 try again later", smtplib.SMTPRecipientsRefused),
        ("530 authentication required", smtplib.SMTPRecipientsRefused),
        ("554 relay access denied", smtplib.SMTPRecipientsRefused),
    ],
)
def test_only_an_invalid_mailbox_is_a_permanent_failure(smtp_server, reply, expected_error):
    smtp_server.recipient_reply = reply

    with pytest.raises(expected_error):
        send_email(smtp_server)


@pytest.mark.parametrize("recipient", ["josé@example.com", "=?utf-8?q?kate?=@example.com"])
def test_address_that_cannot_be_sent_unchanged_is_a_permanent_failure(smtp_server, recipient):
    with pytest.raises(RecipientRefusedError):
        send_email(smtp_server, replace(EMAIL, recipient=recipient))


def test_subject_and_both_parts_keep_non_ascii_text(smtp_server):
    send_email(smtp_server)

    [message] = smtp_server.messages
    assert message["Subject"] == EMAIL.subject
    assert message.get_body(["plain"]).get_content().strip() == EMAIL.text
    assert message.get_body(["html"]).get_content().strip() == EMAIL.html


def test_encoded_word_in_the_subject_adds_no_header(smtp_server):
    send_email(
        smtp_server, replace(EMAIL, subject="=?utf-8?q?U12=0D=0AReply-To:_eve@example.com?=")
    )

    [message] = smtp_server.messages
    assert message["Reply-To"] is None


def test_long_unsubscribe_url_is_sent_unfolded(smtp_server):
    url = f"https://club.example.com/unsubscribe?token={'x' * 250}"

    send_email(smtp_server, replace(EMAIL, unsubscribe_url=url))

    raw_headers = dict(smtp_server.messages[0].raw_items())
    assert raw_headers["List-Unsubscribe"] == f"<{url}>"
    assert raw_headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"
