"""A minimal SMTP server on loopback, with configurable failures."""

import asyncio
import base64
import email
import email.policy
import ipaddress
import ssl
from contextlib import asynccontextmanager, suppress
from datetime import timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from dev.api_process import LOOPBACK_HOST
from pastwise.core.clock import get_current_time


def create_tls_context(pem_path):
    """Return a server context whose self-signed certificate and key are written to `pem_path`."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    address = x509.IPAddress(ipaddress.ip_address(LOOPBACK_HOST))
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=1))
        .not_valid_after(get_current_time() + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([address]), critical=False)
        .sign(key, hashes.SHA256())
    )
    key_pem = key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    pem_path.write_bytes(key_pem + certificate.public_bytes(serialization.Encoding.PEM))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(pem_path)
    return context


class SmtpServer:
    def __init__(self, security="none", tls_context=None):
        self.security = security
        self.tls_context = tls_context
        self.port = None
        self.is_unresponsive = False
        self.rejects_recipients = False
        self.messages = []
        self.credentials = []
        self.connections = asyncio.Queue()

    def apply_to_settings(self, settings):
        return settings.model_copy(
            update={
                "smtp_host": LOOPBACK_HOST,
                "smtp_port": self.port,
                "smtp_security": self.security,
            }
        )

    @asynccontextmanager
    async def accept_connections(self):
        tls_context = self.tls_context if self.security == "tls" else None
        server = await asyncio.start_server(self.serve_client, LOOPBACK_HOST, 0, ssl=tls_context)
        self.port = server.sockets[0].getsockname()[1]
        try:
            yield self
        finally:
            server.close()

    async def serve_client(self, reader, writer):
        self.connections.put_nowait(writer)
        with suppress(OSError):
            if not self.is_unresponsive:
                writer.write(b"220 ready\r\n")
            while line := await reader.readline():
                await self.handle_command(line.decode().strip(), reader, writer)
        writer.close()

    async def handle_command(self, line, reader, writer):
        command, _, argument = line.partition(" ")
        match command.upper():
            case "EHLO":
                starttls = b"250-STARTTLS\r\n" if self.security == "starttls" else b""
                writer.write(b"250-localhost\r\n" + starttls + b"250 AUTH PLAIN\r\n")
            case "STARTTLS":
                writer.write(b"220 ready\r\n")
                await writer.start_tls(self.tls_context)
            case "AUTH":
                _, username, password = base64.b64decode(argument.split()[1]).decode().split("\0")
                self.credentials.append((username, password))
                writer.write(b"235 authenticated\r\n")
            case "RCPT" if self.rejects_recipients:
                writer.write(f"450 {argument} is unavailable\r\n".encode())
            case "DATA":
                writer.write(b"354 continue\r\n")
                data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                self.messages.append(email.message_from_bytes(data, policy=email.policy.default))
                writer.write(b"250 queued\r\n")
            case "QUIT":
                writer.write(b"221 closing\r\n")
            case _:
                writer.write(b"250 ok\r\n")
