"""Runs the production entry under uvicorn, on a Unix socket."""

import json
import os
import re
import socket
import subprocess
import sys
import tempfile
from pathlib import Path
from uuid import uuid4

import httpx2
import pytest

from tests.support.accounts import post_invitation
from tests.support.smtp_server import run_smtp_server

TIMEOUT_SECONDS = 60
SMTP_PASSWORD = "smtp-password"


class UvicornProcess:
    def __init__(self, directory, environment, worker_count):
        socket_path = str(directory / "api.sock")
        # Requests wait in this socket's backlog until a worker is ready.
        with socket.create_server(socket_path, family=socket.AF_UNIX) as listener:
            options = [f"--fd={listener.fileno()}", f"--workers={worker_count}"]
            self.process = subprocess.Popen(
                [sys.executable, "-m", "uvicorn", "ruckcall.main:app", *options],
                env=os.environ | environment,
                pass_fds=[listener.fileno()],
                stdout=subprocess.PIPE,
                stderr=subprocess.PIPE,
                text=True,
            )
        self.client = httpx2.Client(
            transport=httpx2.HTTPTransport(uds=socket_path),
            base_url="http://localhost",
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )

    def wait_for_output(self):
        """Return stdout and stderr once the process has exited."""
        return self.process.communicate(timeout=TIMEOUT_SECONDS)

    def stop_process(self):
        self.client.close()
        self.process.terminate()
        return self.wait_for_output()


@pytest.fixture
def smtp_server(tmp_path):
    with run_smtp_server(tmp_path) as server:
        yield server


@pytest.fixture
def start_uvicorn(resources, smtp_server, upload_directory):
    environment = {
        "DATABASE_URL": resources.settings.database_url,
        "JWT_SECRET": resources.settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": "https://club.example.com",
        "UPLOAD_DIRECTORY": str(upload_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_FROM": "club@example.com",
        "SMTP_USERNAME": "club",
        "SMTP_PASSWORD": SMTP_PASSWORD,
        "SSL_CERT_FILE": str(smtp_server.certificate_path),
    }
    servers = []

    def start_server(worker_count, **overrides):
        servers.append(UvicornProcess(Path(directory), environment | overrides, worker_count))
        return servers[-1]

    # tmp_path can exceed the length limit of a socket path.
    with tempfile.TemporaryDirectory() as directory:
        yield start_server
        for server in servers:
            if server.process.poll() is None:
                server.stop_process()


@pytest.fixture
async def invited_addresses(admin_client):
    addresses = [f"admin{index:02}@example.com" for index in range(30)]
    await post_invitation(admin_client, *addresses, role="admin")
    return addresses


def build_health_items(allergies):
    player_id = str(uuid4())
    payloads = [
        {"kind": "create_trial_player", "id": player_id, "name": "Finn Doyle"},
        {
            "kind": "update_health_record",
            "playerId": player_id,
            "changes": {"allergies": allergies},
        },
    ]
    return [
        {"id": str(uuid4()), "createdAt": "2026-10-01T09:00:00Z", "payload": payload}
        for payload in payloads
    ]


@pytest.mark.parametrize("worker_count", [1, 2])
def test_invalid_settings_stop_the_server_with_a_message(start_uvicorn, worker_count):
    server = start_uvicorn(worker_count, SMTP_HOST="", JWT_SECRET="hunter2")

    stdout, stderr = server.wait_for_output()

    detail = json.loads(stdout.splitlines()[0])["detail"]
    assert re.findall(r"([A-Z_]+): ", detail) == ["JWT_SECRET", "SMTP_HOST"]
    for forbidden_text in ("hunter2", SMTP_PASSWORD, "Traceback"):
        assert forbidden_text not in stdout + stderr


def test_two_workers_send_each_queued_email_once(start_uvicorn, smtp_server, invited_addresses):
    server = start_uvicorn(worker_count=2)

    smtp_server.wait_for_messages(len(invited_addresses))
    server.stop_process()

    assert sorted(message["To"] for message in smtp_server.messages) == invited_addresses


@pytest.mark.usefixtures("invited_addresses")
def test_logs_of_two_workers_are_json_without_private_data(start_uvicorn, smtp_server):
    server = start_uvicorn(worker_count=2)
    client = server.client
    invitation = smtp_server.wait_for_messages(1)[0]
    [magic_token] = re.findall(r"token=(\S+)", invitation.get_body(["plain"]).get_content())

    client.get("/auth/link", params={"token": magic_token})
    bearer_token = client.post("/auth/magic", json={"token": magic_token}).json()["token"]
    client.headers["Authorization"] = f"Bearer {bearer_token}"
    client.post("/auth/password", json={"newPassword": "correct horse"})
    outbox_response = client.post("/outbox", json={"items": build_health_items("Peanuts")})
    client.get("/healthz")
    stdout, stderr = server.stop_process()

    records = [json.loads(line) for line in stdout.splitlines()]
    assert {record["route"]: record["status_code"] for record in records if "route" in record} == {
        "/auth/link": 200,
        "/auth/magic": 200,
        "/auth/password": 204,
        "/outbox": 200,
        "/healthz": 200,
    }
    assert "Peanuts" in outbox_response.text
    secrets = [magic_token, bearer_token, "correct horse", SMTP_PASSWORD]
    for private_value in [*secrets, "Peanuts", "Finn Doyle", invitation["To"]]:
        assert private_value not in stdout + stderr
