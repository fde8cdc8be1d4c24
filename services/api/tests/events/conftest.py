import asyncio
import socket
from contextlib import AsyncExitStack
from tempfile import TemporaryDirectory

import httpx2
import pytest
import uvicorn

from ruckcall.app import create_app

READ_TIMEOUT_SECONDS = 10


@pytest.fixture
async def second_app(resources):
    """Another worker's app, which shares only the database with `app`."""
    second_app = create_app(
        resources.settings, resources.mailer, resources.notifier, resources.file_storage
    )
    async with second_app.state.resources.broadcaster.run_listener():
        yield second_app
    await second_app.state.resources.database.engine.dispose()


@pytest.fixture
async def socket_path(second_app):
    """Serves `second_app` on a Unix socket, since the in-process transport cannot stream."""
    server = uvicorn.Server(uvicorn.Config(second_app, lifespan="off", log_config=None))
    # `tmp_path` can exceed the maximum length of a socket path.
    with (
        TemporaryDirectory() as directory,
        socket.create_server(f"{directory}/api", family=socket.AF_UNIX) as server_socket,
    ):
        server_task = asyncio.create_task(server.serve([server_socket]))
        yield server_socket.getsockname()
        server.should_exit = True
        await server_task


@pytest.fixture
async def open_stream(socket_path):
    """Returns a function that opens a client's stream and iterates over its event data."""
    async with AsyncExitStack() as stack:
        http_client = await stack.enter_async_context(
            httpx2.AsyncClient(
                transport=httpx2.AsyncHTTPTransport(uds=socket_path),
                timeout=READ_TIMEOUT_SECONDS,
                trust_env=False,
            )
        )

        async def open_client_stream(client):
            response = await stack.enter_async_context(
                http_client.stream("GET", "http://localhost/events", headers=client.headers)
            )
            lines = response.raise_for_status().aiter_lines()
            return (line.removeprefix("data:") async for line in lines if line.startswith("data:"))

        yield open_client_stream
