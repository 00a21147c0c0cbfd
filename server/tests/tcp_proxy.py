"""A loopback TCP proxy that simulates a restart of the server behind it."""

import asyncio
from contextlib import asynccontextmanager, closing, contextmanager, suppress

from dev.api_process import LOOPBACK_HOST

CHUNK_BYTES = 64 * 1024


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.target_address = (target_host, target_port)
        self.port = None
        self.is_available = True
        self.refused_connection_count = 0
        self.client_writers = []

    @asynccontextmanager
    async def accept_connections(self):
        with closing(await asyncio.start_server(self.serve_client, LOOPBACK_HOST, 0)) as server:
            self.port = server.sockets[0].getsockname()[1]
            yield self

    async def serve_client(self, client_reader, client_writer):
        if not self.is_available:
            self.refused_connection_count += 1
            client_writer.close()
            return
        self.client_writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self.target_address)
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )

    @contextmanager
    def simulate_outage(self):
        """Abort the open connections, and refuse new ones until the block ends."""
        self.is_available = False
        for client_writer in self.client_writers:
            client_writer.transport.abort()
        try:
            yield
        finally:
            self.is_available = True
