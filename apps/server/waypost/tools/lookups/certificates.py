"""The SSL lookup."""

import ssl
from contextlib import aclosing
from datetime import timedelta

from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.x509.oid import NameOID

from waypost.runtime import get_current_time
from waypost.tools.network_client import NetworkSession
from waypost.tools.network_errors import InvalidResponseError
from waypost.tools.reports import (
    create_report,
    create_section,
    create_summary,
    format_date,
    format_expiry,
)
from waypost.tools.schemas import Tone, ToolReport, ToolSummary
from waypost.tools.web_addresses import DEFAULT_PORTS, WebAddress

RENEWAL_WARNING_PERIOD = timedelta(days=14)
# By OpenSSL's X509_V_ERR_* code.
VERIFICATION_PROBLEMS = {
    9: "Certificate not valid yet",
    10: "Expired certificate",
    18: "Self-signed certificate",
    62: "Certificate for another name",
    64: "Certificate for another name",
}


async def look_up_certificate(session: NetworkSession, address: WebAddress) -> ToolReport:
    """Describe a site's TLS certificate. An untrusted certificate is a result."""
    port = DEFAULT_PORTS["https"] if address.port == DEFAULT_PORTS["http"] else address.port
    stream, verification_error = await session.connect_tls(address.host, port)
    async with aclosing(stream):
        connection: ssl.SSLObject = stream.get_extra_info("ssl_object")
        certificate_bytes = connection.getpeercert(binary_form=True)
        protocol, cipher = connection.version(), connection.cipher()
    try:
        certificate = x509.load_der_x509_certificate(certificate_bytes or b"")
        rows = [
            ("Issued by", _get_display_name(certificate.issuer)),
            ("Valid until", format_date(certificate.not_valid_after_utc)),
            ("Protocol", protocol and protocol.replace("TLSv", "TLS ")),
            ("Names", "\n".join(_get_alternative_names(certificate))),
        ]
        detail_rows = [
            ("Issued to", _get_display_name(certificate.subject)),
            ("Valid from", format_date(certificate.not_valid_before_utc)),
            ("Cipher", cipher[0] if cipher else None),
            ("Serial number", f"{certificate.serial_number:X}"),
            ("SHA-256", certificate.fingerprint(SHA256()).hex(":").upper()),
        ]
    except (
        ValueError,
        x509.DuplicateExtension,
        x509.InvalidVersion,
        x509.UnsupportedGeneralNameType,
    ):
        raise InvalidResponseError(address.host) from None
    return create_report(
        _summarize_certificate(certificate, verification_error),
        create_section(None, rows),
        create_section("Details", detail_rows),
    )


def describe_verification_error(error: ssl.SSLCertVerificationError) -> str:
    return VERIFICATION_PROBLEMS.get(error.verify_code, "Untrusted certificate")


def _summarize_certificate(
    certificate: x509.Certificate, error: ssl.SSLCertVerificationError | None
) -> ToolSummary:
    now, expires_at = get_current_time(), certificate.not_valid_after_utc
    expiry = format_expiry(expires_at, now)
    if error:
        detail = expiry if expires_at < now else "Browsers may warn visitors about this site"
        return create_summary("danger", describe_verification_error(error), detail)
    tone: Tone = "warning" if expires_at - now < RENEWAL_WARNING_PERIOD else "success"
    return create_summary(tone, "Valid certificate", expiry)


def _get_display_name(name: x509.Name) -> str | None:
    attributes = [
        *name.get_attributes_for_oid(NameOID.ORGANIZATION_NAME),
        *name.get_attributes_for_oid(NameOID.COMMON_NAME),
    ]
    return str(attributes[0].value) if attributes else None


def _get_alternative_names(certificate: x509.Certificate) -> list[str]:
    try:
        extension = certificate.extensions.get_extension_for_class(x509.SubjectAlternativeName)
    except x509.ExtensionNotFound:
        return []
    addresses = extension.value.get_values_for_type(x509.IPAddress)
    return [*extension.value.get_values_for_type(x509.DNSName), *map(str, addresses)]
