"""An in-memory network for the real outbound client. It opens no socket.

It replaces only the resolver and the TCP backend, so the guard and every tool run their own code.
`dev.fake_sites` defines what the hosts answer.
"""

import asyncio
import random
import ssl
from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from typing import Any

import dns.message
import dns.rrset
import httpcore
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding
from dns.rdataclass import IN
from dns.resolver import NXDOMAIN, Answer

from dev import fake_sites
from waypost.dependencies import Clock
from waypost.tools.addresses import is_public_address
from waypost.tools.network_client import NetworkClient
from waypost.tools.web_addresses import get_registrable_domain
from waypost.tools.whois import WHOIS_PORT

# OpenSSL's X509_V_ERR_* codes, by the host's first label.
VERIFICATION_ERROR_CODES = {"expired": 10, "self-signed": 18}


def create_fake_network_client(clock: Clock = lambda: datetime.now(UTC)) -> NetworkClient:
    return NetworkClient(
        resolve=_resolve_name,
        backend=FakeBackend(clock),
        is_address_allowed=is_public_address,
        ssl_context=ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT),
    )


async def _resolve_name(name: str, record_type: str) -> Answer:
    records = fake_sites.get_dns_records(name.removesuffix("."))
    if records is None:
        raise NXDOMAIN
    response = dns.message.make_response(dns.message.make_query(name, record_type))
    if record_type in records:
        response.answer.append(
            dns.rrset.from_text_list(name, 300, IN, record_type, records[record_type])
        )
    message = dns.message.from_wire(response.to_wire())
    assert isinstance(message, dns.message.QueryMessage)
    return Answer(message.question[0].name, message.question[0].rdtype, IN, message)


@dataclass(frozen=True)
class FakeBackend(httpcore.AsyncNetworkBackend):
    clock: Clock

    async def connect_tcp(
        self, host: str, port: int, *_args: Any, **_kwargs: Any
    ) -> httpcore.AsyncNetworkStream:
        if host == fake_sites.UNREACHABLE_ADDRESS:
            raise httpcore.ConnectError(f"Connection to {host} refused")
        await asyncio.sleep(random.uniform(0.008, 0.016))
        if port == WHOIS_PORT:
            return FakeStream(fake_sites.answer_whois_query, self.clock)
        return FakeStream(lambda request: fake_sites.answer_http(request, self.clock()), self.clock)


@dataclass(frozen=True)
class FakeTlsConnection:
    """The part of `ssl.SSLObject` that the tools read."""

    certificate: x509.Certificate

    def getpeercert(self, binary_form: bool) -> bytes:
        return self.certificate.public_bytes(Encoding.DER)

    def version(self) -> str:
        return "TLSv1.3"

    def cipher(self) -> tuple[str, str, int]:
        return "TLS_AES_256_GCM_SHA384", "TLSv1.3", 256


@dataclass
class FakeStream(httpcore.AsyncNetworkStream):
    """Answers what was written to it in one chunk, and then ends."""

    answer_request: Callable[[str], bytes]
    clock: Clock
    tls_connection: FakeTlsConnection | None = None
    request: bytes = b""

    async def write(self, buffer: bytes, timeout: float | None = None) -> None:
        self.request += buffer

    async def read(self, max_bytes: int, timeout: float | None = None) -> bytes:
        request, self.request = self.request, b""
        return self.answer_request(request.decode()) if request else b""

    async def aclose(self) -> None:
        self.request = b""

    async def start_tls(
        self,
        ssl_context: ssl.SSLContext,
        server_hostname: str | None = None,
        timeout: float | None = None,
    ) -> httpcore.AsyncNetworkStream:
        host = server_hostname or ""
        error_code = VERIFICATION_ERROR_CODES.get(host.partition(".")[0])
        if error_code and ssl_context.verify_mode == ssl.CERT_REQUIRED:
            error = ssl.SSLCertVerificationError()
            error.verify_code = error_code
            raise httpcore.ConnectError from error
        certificate = _create_certificate(host, self.clock())
        return replace(self, tls_connection=FakeTlsConnection(certificate))

    def get_extra_info(self, info: str) -> Any:
        return self.tls_connection if info == "ssl_object" else None


def _create_certificate(host: str, now: datetime) -> x509.Certificate:
    domain = get_registrable_domain(host)
    expires_at = now + timedelta(days=-12 if host.startswith("expired.") else 64, hours=6)
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, domain[:64])])
    issuer = x509.Name([x509.NameAttribute(x509.NameOID.ORGANIZATION_NAME, "Example CA")])
    names = x509.SubjectAlternativeName([x509.DNSName(domain), x509.DNSName(f"*.{domain}")])
    key = Ed25519PrivateKey.generate()
    return (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(subject if host.startswith("self-signed.") else issuer)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(expires_at - timedelta(days=90))
        .not_valid_after(expires_at)
        .add_extension(names, critical=False)
        .sign(key, algorithm=None)
    )
