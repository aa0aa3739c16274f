"""The guarded client that every outbound connection of the tools goes through.

A host name is resolved once, all its addresses are checked, and the socket is opened to a checked
address, never to the name. So a second DNS answer cannot change the target. The client is
asynchronous so that one `asyncio.timeout` bounds a whole call, however slowly a peer sends.
"""

import asyncio
import ssl
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from ipaddress import ip_address
from typing import TypeVar

import dns.asyncresolver
import httpcore
from dns.exception import DNSException
from dns.resolver import NXDOMAIN, Answer, NoAnswer
from dns.rrset import RRset

from waypost.tools.addresses import IpAddress, is_public_address, is_public_name, parse_ip_address
from waypost.tools.network_errors import (
    HostNotFoundError,
    NetworkError,
    NetworkTimeoutError,
    NonPublicTargetError,
)

CALL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 3
MAX_REDIRECT_COUNT = 10
MAX_RESPONSE_BYTES = 2_000_000
MAX_CONNECT_ATTEMPTS = 4

Result = TypeVar("Result")
Stream = httpcore.AsyncNetworkStream


@dataclass(frozen=True)
class NetworkClient:
    # Takes an absolute name and a record type, and raises dnspython's exceptions.
    resolve: Callable[[str, str], Awaitable[Answer]]
    backend: httpcore.AsyncNetworkBackend
    is_address_allowed: Callable[[IpAddress], bool]
    ssl_context: ssl.SSLContext
    timeout_seconds: float = CALL_TIMEOUT_SECONDS
    # Response bodies by URL, each with its expiry on the monotonic clock.
    response_cache: dict[str, tuple[bytes, float]] = field(default_factory=dict)

    async def call(self, operation: Callable[["NetworkSession"], Awaitable[Result]]) -> Result:
        """Run `operation` within one call's limits of time, redirects and bytes."""
        return await await_with_timeout(operation(NetworkSession(self)), self.timeout_seconds)


def create_network_client() -> NetworkClient:
    return NetworkClient(
        resolve=dns.asyncresolver.resolve,
        backend=httpcore.AnyIOBackend(),
        is_address_allowed=is_public_address,
        ssl_context=httpcore.default_ssl_context(),
    )


@dataclass
class NetworkSession:
    """The connections of one call, and what remains of its limits."""

    client: NetworkClient
    remaining_byte_count: int = MAX_RESPONSE_BYTES
    remaining_redirect_count: int = MAX_REDIRECT_COUNT

    async def query_dns(self, name: str, record_type: str) -> RRset | None:
        """Return None if `name` exists without such records."""
        try:
            return (await self.client.resolve(f"{name}.", record_type)).rrset
        except NoAnswer:
            return None
        except NXDOMAIN:
            raise HostNotFoundError(name) from None
        except DNSException as error:
            raise NetworkError(
                f"{record_type} query for name {name!r} failed: {type(error).__name__}",
                f"The name servers for {name} didn’t answer.",
            ) from None

    def check_host(self, host: str) -> None:
        """Refuse a name or IP address that is not public by itself, without resolving it."""
        address = parse_ip_address(host)
        if not (self.client.is_address_allowed(address) if address else is_public_name(host)):
            raise NonPublicTargetError(host)

    async def resolve_host(self, host: str) -> list[IpAddress]:
        """Return the addresses of `host`, IPv4 first. Refuse it if any of them is not allowed."""
        self.check_host(host)
        if literal_address := parse_ip_address(host):
            return [literal_address]
        addresses = await self._query_addresses(host)
        if not all(self.client.is_address_allowed(address) for address in addresses):
            raise NonPublicTargetError(host)
        return addresses

    async def connect(self, host: str, port: int) -> Stream:
        for address in (await self.resolve_host(host))[:MAX_CONNECT_ATTEMPTS]:
            try:
                return await self.client.backend.connect_tcp(
                    str(address), port, timeout=CONNECT_TIMEOUT_SECONDS
                )
            except (httpcore.ConnectError, httpcore.ConnectTimeout):
                continue
        raise NetworkError(
            f"Connection to host {host!r} on port {port} failed",
            f"{host} isn’t accepting connections.",
        )

    async def connect_tls(
        self, host: str, port: int
    ) -> tuple[Stream, ssl.SSLCertVerificationError | None]:
        """Return a TLS stream, and the verification error if the certificate is not trusted."""
        try:
            return await self._start_tls(host, port, self.client.ssl_context), None
        except ssl.SSLCertVerificationError as error:
            return await self._start_tls(host, port, _create_unverified_context()), error

    def consume_bytes(self, data: bytes) -> bytes:
        """Charge `data` to the byte limit, and return the part of it that fits."""
        accepted = data[: self.remaining_byte_count]
        self.remaining_byte_count -= len(accepted)
        return accepted

    async def _query_addresses(self, host: str) -> list[IpAddress]:
        # Some name servers fail AAAA queries, which must not hide the A records.
        ipv4_records, ipv6_records = await asyncio.gather(
            self.query_dns(host, "A"), await_optional(self.query_dns(host, "AAAA"), 2)
        )
        records = [*(ipv4_records or []), *(ipv6_records or [])]
        if not records:
            raise HostNotFoundError(host)
        return [ip_address(record.to_text()) for record in records]

    async def _start_tls(self, host: str, port: int, context: ssl.SSLContext) -> Stream:
        stream = await self.connect(host, port)
        try:
            return await stream.start_tls(context, server_hostname=host)
        except asyncio.CancelledError:
            await stream.aclose()
            raise
        except httpcore.ConnectError as error:
            if isinstance(error.__cause__, ssl.SSLCertVerificationError):
                raise error.__cause__ from None
            raise NetworkError(
                f"TLS handshake with host {host!r} on port {port} failed",
                f"{host} doesn’t offer a modern secure connection.",
            ) from None


async def await_with_timeout(operation: Awaitable[Result], timeout_seconds: float) -> Result:
    try:
        async with asyncio.timeout(timeout_seconds):
            return await operation
    except TimeoutError:
        raise NetworkTimeoutError(timeout_seconds) from None


async def await_optional(operation: Awaitable[Result], timeout_seconds: float) -> Result | None:
    """Return None if `operation`, whose result the caller can do without, fails or is slow."""
    try:
        return await await_with_timeout(operation, timeout_seconds)
    except NetworkError:
        return None


def _create_unverified_context() -> ssl.SSLContext:
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
    context.check_hostname = False
    context.verify_mode = ssl.CERT_NONE
    return context
