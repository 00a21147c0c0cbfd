import asyncio
import socket

import pytest
import uvicorn

from dev.api_process import LOOPBACK_HOST


@pytest.fixture
async def server_port(app):
    """Serve `app`, with its lifespan, on a loopback socket in this process."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server((LOOPBACK_HOST, 0)) as listening_socket:
        task = asyncio.create_task(server.serve([listening_socket]))
        yield listening_socket.getsockname()[1]
        server.should_exit = True
        await task
