"""The IP lookup and the hosting checker, which both ask who holds an address."""

import asyncio

from waypost.tools.addresses import IpAddress, parse_ip_address
from waypost.tools.http_requests import send_request
from waypost.tools.lookups.dns_records import query_optional_records, query_reverse_name
from waypost.tools.network_client import NetworkSession, await_optional
from waypost.tools.rdap import RdapRecord, query_network
from waypost.tools.reports import create_report, create_section, create_summary
from waypost.tools.schemas import ToolReport, ToolSection, ToolSummary
from waypost.tools.web_addresses import WebAddress, get_registrable_domain

OPTIONAL_STEP_TIMEOUT_SECONDS = 6
COUNTRY_NOTE = "The country is where the address block is registered, not where the server stands."


async def look_up_ip(session: NetworkSession, address: WebAddress) -> ToolReport:
    """Report who holds an IP address, or the address of a domain."""
    ip_address, *other_addresses = await session.resolve_host(address.host)
    network, reverse_name = await _query_address(session, ip_address)
    rows = [
        ("Address", str(ip_address)),
        ("Version", f"IPv{ip_address.version}"),
        ("Reverse name", reverse_name),
        ("Other addresses", "\n".join(map(str, other_addresses))),
    ]
    return create_report(
        _summarize_network(network, f"Holds {ip_address}"),
        create_section(None, rows),
        _describe_network(network),
        note=COUNTRY_NOTE if network and network.country else None,
    )


async def look_up_hosting(session: NetworkSession, address: WebAddress) -> ToolReport:
    """Report who provides a site's network, DNS and mail."""
    ip_address = (await session.resolve_host(address.host))[0]
    (network, reverse_name), response, domain_section = await asyncio.gather(
        _query_address(session, ip_address),
        await_optional(send_request(session, address), OPTIONAL_STEP_TIMEOUT_SECONDS),
        _describe_domain_services(session, address.host),
    )
    rows = [
        ("Address", str(ip_address)),
        ("Reverse name", reverse_name),
        ("Web server", response.get_header("Server") if response else None),
    ]
    return create_report(
        _summarize_network(network, f"Runs the network that serves {address.host}"),
        create_section(None, rows),
        _describe_network(network),
        domain_section,
        note=f"A site behind a CDN shows the CDN, not its own host. {COUNTRY_NOTE}",
    )


async def _query_address(
    session: NetworkSession, address: IpAddress
) -> tuple[RdapRecord | None, str | None]:
    return await asyncio.gather(
        await_optional(query_network(session, address), OPTIONAL_STEP_TIMEOUT_SECONDS),
        query_reverse_name(session, address),
    )


def _summarize_network(network: RdapRecord | None, detail: str) -> ToolSummary:
    owner = network and (network.get_contact_property("registrant", "fn") or network.name)
    if not owner:
        return create_summary("warning", "Owner unknown", "The address registry gave no answer")
    return create_summary("neutral", owner, detail)


def _describe_network(network: RdapRecord | None) -> ToolSection:
    if network is None:
        return create_section("Network", [])
    address_range = " – ".join(filter(None, [network.start_address, network.end_address]))
    rows = [
        ("Name", network.name),
        ("Range", address_range),
        ("Registered in", network.country),
        ("Abuse contact", network.get_contact_property("abuse", "email")),
    ]
    return create_section("Network", rows)


async def _describe_domain_services(session: NetworkSession, host: str) -> ToolSection:
    if parse_ip_address(host):
        return create_section("Domain", [])
    domain = get_registrable_domain(host)
    name_servers, mail_servers = await asyncio.gather(
        query_optional_records(session, domain, "NS"), query_optional_records(session, domain, "MX")
    )
    rows = [("Name servers", "\n".join(name_servers)), ("Mail servers", "\n".join(mail_servers))]
    return create_section("Domain", rows)
