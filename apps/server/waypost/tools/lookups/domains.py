"""The Whois lookup."""

from waypost.runtime import get_current_time
from waypost.tools.addresses import parse_ip_address
from waypost.tools.lookups.networks import look_up_ip
from waypost.tools.network_client import NetworkSession
from waypost.tools.registrations import Registration, fetch_registration
from waypost.tools.reports import (
    create_report,
    create_section,
    create_summary,
    format_date,
    format_expiry,
)
from waypost.tools.schemas import Tone, ToolReport, ToolSummary
from waypost.tools.web_addresses import WebAddress, get_registrable_domain


async def look_up_whois(session: NetworkSession, address: WebAddress) -> ToolReport:
    """Report the registration of a domain, or of an IP address."""
    if parse_ip_address(address.host):
        return await look_up_ip(session, address)
    session.check_host(address.host)
    domain = get_registrable_domain(address.host)
    registration = await fetch_registration(session, domain)
    if registration is None:
        return create_report(
            create_summary("neutral", "Not registered", f"The registry has no record of {domain}"),
            note="The name may still be reserved. A registrar can tell you if it’s for sale.",
        )
    rows = [
        ("Domain", domain),
        ("Registrar", registration.registrar),
        ("Owner", registration.registrant),
        ("Registered", format_date(registration.created_at)),
        ("Updated", format_date(registration.updated_at)),
        ("Expires", format_date(registration.expires_at)),
        ("Name servers", "\n".join(registration.name_servers)),
        ("Status", "\n".join(registration.statuses)),
    ]
    return create_report(
        _summarize_registration(domain, registration),
        create_section(None, rows),
        create_section("Full record", registration.whois_fields),
        note=f"From the registry’s {registration.source} service. Most hide personal details.",
    )


def _summarize_registration(domain: str, registration: Registration) -> ToolSummary:
    now, expires_at = get_current_time(), registration.expires_at
    if expires_at is None:
        return create_summary("success", "Registered", domain)
    tone: Tone = "success" if expires_at > now else "warning"
    return create_summary(tone, "Registered", format_expiry(expires_at, now))
