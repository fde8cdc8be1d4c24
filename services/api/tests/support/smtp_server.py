"""A loopback SMTP server with TLS, which implements the commands that SmtpMailer sends."""

import email.policy
import ssl
import subprocess
from base64 import b64decode
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Condition, Thread

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1"
    " -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
)


class SmtpHandler(BaseRequestHandler):
    def handle(self):
        # A client that rejects the certificate aborts the handshake.
        with suppress(OSError):
            self.reader = self.request.makefile("rb")
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 ready")
            while line := self.reader.readline():
                self.handle_command(*line.decode().split())

    def finish(self):
        self.reader.close()
        self.request.close()

    def handle_command(self, verb, *arguments):
        match verb.upper():
            case "EHLO":
                extension = "250-STARTTLS\r\n" if self.server.security == "starttls" else ""
                self.send_reply(f"250-localhost\r\n{extension}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                self.server.credentials = b64decode(arguments[1]).decode().split("\0")[1:]
                self.send_reply("235 authenticated")
            case "RCPT":
                self.send_reply(self.server.recipient_reply)
            case "DATA":
                self.receive_message()
            case _:
                self.send_reply("250 ok")

    def receive_message(self):
        self.send_reply("354 continue")
        lines = []
        while (line := self.reader.readline()) not in (b".\r\n", b""):
            lines.append(line.removeprefix(b"."))
        message = email.message_from_bytes(b"".join(lines), policy=email.policy.default)
        with self.server.messages_changed:
            self.server.messages.append(message)
            self.server.messages_changed.notify_all()
        self.send_reply("250 queued")

    def start_tls(self):
        self.reader.close()
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())


class SmtpServer(ThreadingTCPServer):
    allow_reuse_address = True

    def __init__(self, directory):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
        self.certificate_path = directory / "certificate.pem"
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.tls_context.load_cert_chain(self.certificate_path, directory / "key.pem")
        self.port = self.server_address[1]
        # One of "starttls", "tls" and "none".
        self.security = "starttls"
        self.recipient_reply = "250 ok"
        self.credentials = None
        self.messages = []
        self.messages_changed = Condition()

    def wait_for_messages(self, count):
        with self.messages_changed:
            if not self.messages_changed.wait_for(lambda: len(self.messages) >= count, timeout=60):
                raise TimeoutError(f"received {len(self.messages)} of {count} messages")
        return self.messages


@contextmanager
def run_smtp_server(directory):
    with SmtpServer(directory) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
