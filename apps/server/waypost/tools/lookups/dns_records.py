"""The DNS lookup."""

import asyncio
from contextlib import suppress

from dns.rdata import Rdata
from dns.rdtypes.ANY.SOA import SOA
from dns.rdtypes.txtbase import TXTBase
from dns.rrset import RRset

from waypost.tools.addresses import IpAddress, parse_ip_address
from waypost.tools.network_client import NetworkSession, await_optional
from waypost.tools.network_errors import HostNotFoundError
from waypost.tools.reports import create_report, create_section, create_summary, format_count
from waypost.tools.schemas import Tone, ToolReport
from waypost.tools.web_addresses import WebAddress

OPTIONAL_QUERY_TIMEOUT_SECONDS = 3
RECORD_TYPES_BY_SECTION = {
    "Addresses": ["A", "AAAA", "CNAME"],
    "Mail": ["MX"],
    "Name servers": ["NS", "SOA"],
    "Text": ["TXT"],
    "Other": ["CAA", "SRV"],
}


async def look_up_dns(session: NetworkSession, address: WebAddress) -> ToolReport:
    """List a domain's DNS records, or the reverse DNS name of an IP address."""
    host = address.host
    # Refuses a non-public target. A name without addresses can still have other records.
    with suppress(HostNotFoundError):
        await session.resolve_host(host)
    if ip_address := parse_ip_address(host):
        return _create_reverse_report(host, await query_reverse_name(session, ip_address))

    record_types = [name for names in RECORD_TYPES_BY_SECTION.values() for name in names]
    try:
        answers = await asyncio.gather(*(session.query_dns(host, name) for name in record_types))
    except HostNotFoundError:
        return create_report(create_summary("warning", "No such domain", f"{host} isn’t in DNS"))
    values = dict(zip(record_types, map(format_records, answers), strict=True))
    record_count = sum(map(len, values.values()))
    sections = [
        create_section(title, [(name, value) for name in names for value in values[name]])
        for title, names in RECORD_TYPES_BY_SECTION.items()
    ]
    tone: Tone = "success" if record_count else "warning"
    return create_report(
        create_summary(tone, format_count(record_count, "record"), host), *sections
    )


async def query_optional_records(session: NetworkSession, name: str, record_type: str) -> list[str]:
    """Return the records as text, and an empty list if the query fails."""
    query = session.query_dns(name, record_type)
    return format_records(await await_optional(query, OPTIONAL_QUERY_TIMEOUT_SECONDS))


async def query_reverse_name(session: NetworkSession, address: IpAddress) -> str | None:
    return next(iter(await query_optional_records(session, address.reverse_pointer, "PTR")), None)


def format_records(records: RRset | None) -> list[str]:
    return [_format_record(record) for record in sorted(records or [])]


def _format_record(record: Rdata) -> str:
    if isinstance(record, TXTBase):
        return b"".join(record.strings).decode(errors="replace")
    if isinstance(record, SOA):
        return f"{record.mname.to_text(omit_final_dot=True)}, serial {record.serial}"
    text = record.to_text()
    # A lone dot is the root name, as in the null MX record "0 .".
    return text if text.endswith(" .") else text.removesuffix(".")


def _create_reverse_report(host: str, reverse_name: str | None) -> ToolReport:
    if reverse_name is None:
        return create_report(create_summary("warning", "No reverse name", host))
    summary = create_summary("success", "1 record", host)
    return create_report(summary, create_section("Reverse name", [("PTR", reverse_name)]))
