"""A domain's registration, from RDAP or else from Whois."""

import re
from dataclasses import dataclass, field
from datetime import UTC, datetime

from waypost.tools.network_client import NetworkSession, await_with_timeout
from waypost.tools.network_errors import HttpStatusError, InvalidResponseError, NetworkError
from waypost.tools.rdap import RdapRecord, query_domain
from waypost.tools.whois import WhoisFields, find_whois_values, parse_whois_fields, query_whois

# Leaves the rest of the call's time to Whois.
RDAP_TIMEOUT_SECONDS = 5
UNREGISTERED_PATTERN = re.compile(
    r"^[ \t%]{0,20}(no match|(domain )?not found|no (data|entries|object) found"
    r"|status:[ \t]*(free|available))",
    re.IGNORECASE | re.MULTILINE,
)
DATE_PATTERN = re.compile(r"(\d{4})[-/.](\d\d)[-/.](\d\d)")


@dataclass(frozen=True)
class Registration:
    source: str
    registrar: str | None
    registrant: str | None
    created_at: datetime | None
    updated_at: datetime | None
    expires_at: datetime | None
    name_servers: list[str]
    statuses: list[str]
    # Whois has no standard format, so every field is kept for the reader.
    whois_fields: WhoisFields = field(default_factory=list)


async def fetch_registration(session: NetworkSession, domain: str) -> Registration | None:
    """Return None if the registry reports that `domain` is not registered."""
    try:
        record = await await_with_timeout(query_domain(session, domain), RDAP_TIMEOUT_SECONDS)
    except NetworkError as error:
        if isinstance(error, HttpStatusError) and error.status_code == 404:
            return None
        record = None
    if record:
        return _convert_rdap_record(record)
    return parse_whois_answer(await query_whois(session, domain))


def parse_whois_answer(answer: str) -> Registration | None:
    if UNREGISTERED_PATTERN.search(answer):
        return None
    fields = parse_whois_fields(answer)
    # A refusal, such as a rate limit's, must not read as a registration.
    if not find_whois_values(fields, "domain", "domain name", "status", "registered on"):
        raise InvalidResponseError("The registry")
    name_servers = find_whois_values(fields, "name server", "nserver")
    statuses = find_whois_values(fields, "domain status", "status")
    return Registration(
        source="Whois",
        registrar=next(iter(find_whois_values(fields, "registrar", "registrar name")), None),
        registrant=next(iter(find_whois_values(fields, "registrant organization", "org")), None),
        created_at=_find_date(fields, "creation date", "created", "created on", "registered"),
        updated_at=_find_date(fields, "updated date", "changed", "last-update", "last updated"),
        expires_at=_find_date(fields, "registry expiry date", "expiry date", "expires on"),
        name_servers=list(dict.fromkeys(name.split()[0].lower() for name in name_servers)),
        statuses=list(dict.fromkeys(status.partition(" http")[0] for status in statuses)),
        whois_fields=fields,
    )


def _convert_rdap_record(record: RdapRecord) -> Registration:
    return Registration(
        source="RDAP",
        registrar=record.get_contact_property("registrar", "fn"),
        registrant=record.get_contact_property("registrant", "fn"),
        created_at=record.get_event_date("registration"),
        updated_at=record.get_event_date("last changed"),
        expires_at=record.get_event_date("expiration"),
        name_servers=[server.ldh_name.lower() for server in record.nameservers],
        statuses=record.status,
    )


def _find_date(fields: WhoisFields, *lowercase_names: str) -> datetime | None:
    match = DATE_PATTERN.search(" ".join(find_whois_values(fields, *lowercase_names)))
    try:
        return datetime(int(match[1]), int(match[2]), int(match[3]), tzinfo=UTC) if match else None
    except ValueError:
        return None
