"""Whois on port 43 (RFC 3912), for the registries that have no RDAP server."""

import re
from contextlib import aclosing

import httpcore

from waypost.tools.network_client import NetworkSession, await_optional
from waypost.tools.network_errors import InvalidResponseError, NetworkError, ResponseTooLargeError
from waypost.tools.web_addresses import parse_typed_address

IANA_WHOIS_HOST = "whois.iana.org"
WHOIS_PORT = 43
REGISTRAR_TIMEOUT_SECONDS = 3
QUERY_FORMATS = {"whois.denic.de": "-T dn,ace {}", "whois.jprs.jp": "{}/e"}
# Matches "Name: value", and the "[Name] value" of JPRS.
FIELD_PATTERN = re.compile(r"(?:\[([^\]]{1,40})\]|(\w[\w ./-]{0,40}):(?!//))(.+)")

WhoisFields = list[tuple[str, str]]


async def query_whois(session: NetworkSession, domain: str) -> str:
    """Return the registry's answer for `domain`, followed by that of the registrar it refers to."""
    top_level_domain = domain.rpartition(".")[2]
    iana_answer = await _send_query(session, IANA_WHOIS_HOST, top_level_domain)
    registry_host = _find_referral(iana_answer, "whois")
    if registry_host is None:
        raise NetworkError(
            f"top_level_domain {top_level_domain!r} has no Whois server",
            f"No registry answers Whois lookups for .{top_level_domain} domains.",
        )
    registry_answer = await _send_query(session, registry_host, domain)
    registrar_host = _find_referral(registry_answer, "registrar whois server")
    if registrar_host in (None, registry_host):
        return registry_answer
    registrar_answer = await await_optional(
        _send_query(session, registrar_host, domain), REGISTRAR_TIMEOUT_SECONDS
    )
    return f"{registry_answer}\n{registrar_answer or ''}"


def parse_whois_fields(answer: str) -> WhoisFields:
    """Return the distinct name and value pairs, in order."""
    matches = (FIELD_PATTERN.fullmatch(line.strip()) for line in answer.splitlines())
    fields = (((match[1] or match[2]).rstrip(". "), match[3].strip()) for match in matches if match)
    return list(dict.fromkeys(fields))


def find_whois_values(fields: WhoisFields, *lowercase_names: str) -> list[str]:
    return [value for name, value in fields if name.lower() in lowercase_names]


def _find_referral(answer: str, field_name: str) -> str | None:
    values = find_whois_values(parse_whois_fields(answer), field_name)
    address = parse_typed_address(values[0]) if values else None
    return address.host if address else None


async def _send_query(session: NetworkSession, host: str, name: str) -> str:
    query = QUERY_FORMATS.get(host, "{}").format(name)
    answer = bytearray()
    async with aclosing(await session.connect(host, WHOIS_PORT)) as stream:
        try:
            await stream.write(f"{query}\r\n".encode())
            while chunk := await stream.read(65_536):
                answer += session.consume_bytes(chunk)
                if session.remaining_byte_count == 0:
                    raise ResponseTooLargeError(host)
        except (httpcore.NetworkError, httpcore.TimeoutException):
            raise InvalidResponseError(host) from None
    return answer.decode(errors="replace")
