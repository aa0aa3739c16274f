"""The safe URL checker. It reports what it checked, and never that a URL is safe."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import timedelta

from waypost.runtime import get_current_time
from waypost.tools.addresses import parse_ip_address
from waypost.tools.http_requests import HttpResponse
from waypost.tools.lookups.certificates import describe_verification_error
from waypost.tools.lookups.pages import trace_redirects
from waypost.tools.network_client import NetworkSession, await_optional
from waypost.tools.network_errors import NetworkError
from waypost.tools.registrations import fetch_registration
from waypost.tools.reports import (
    create_report,
    create_section,
    create_summary,
    format_count,
    format_date,
)
from waypost.tools.schemas import Tone, ToolReport
from waypost.tools.web_addresses import WebAddress, convert_host_to_unicode, get_registrable_domain

NEW_DOMAIN_AGE = timedelta(days=90)
REGISTRATION_TIMEOUT_SECONDS = 4
CONFUSABLE_SCRIPTS = frozenset({"LATIN", "CYRILLIC", "GREEK", "ARMENIAN"})
# Cyrillic and Greek letters that are drawn like Latin ones.
LATIN_HOMOGLYPHS = frozenset("асԁеһіјӏорԛѕԝхуαικνορυ")
EMBEDDED_DOMAIN_PATTERN = re.compile(r"\w\.(com|net|org|gov|co\.uk)[.-]")
NOTE = (
    "Only the points above were checked. The page wasn’t scanned for malware or compared with "
    "lists of scam sites, so this is no guarantee."
)


@dataclass(frozen=True)
class Finding:
    label: str
    text: str
    is_warning: bool = False


async def check_url_safety(session: NetworkSession, address: WebAddress) -> ToolReport:
    """Look for warning signs in a URL's TLS, redirects, host name and domain age."""
    responses, error = await trace_redirects(session, address)
    final_address = responses[-1].address
    findings = [
        _check_connection(responses),
        _check_redirects(responses, error),
        _check_host_names([address, *(response.address for response in responses)]),
        await _check_domain_age(session, final_address.host),
    ]
    warning_rows = [(item.label, item.text) for item in findings if item.is_warning]
    other_rows = [(item.label, item.text) for item in findings if not item.is_warning]
    if warning_rows:
        tone: Tone = "warning" if len(warning_rows) == 1 else "danger"
        title = format_count(len(warning_rows), "warning sign")
        summary = create_summary(tone, title, "Take care before you open this link")
    else:
        summary = create_summary("neutral", "No warning signs found", "In the checks below")
    return create_report(
        summary,
        create_section("Warning signs", warning_rows),
        create_section("Checked", [("Leads to", final_address.url), *other_rows]),
        note=NOTE,
    )


def describe_deceptive_host(address: WebAddress) -> str | None:
    """Return how the host of `address` can be mistaken for another one, or None."""
    host = address.host
    if address.has_credentials:
        return f"Text before an @ hides the real site, {host}"
    if parse_ip_address(host):
        return "An IP address instead of a name"
    unicode_host = convert_host_to_unicode(host)
    if _imitates_latin_letters(unicode_host):
        return f"{unicode_host} uses look-alike letters. It is really {host}"
    domain = get_registrable_domain(host)
    if EMBEDDED_DOMAIN_PATTERN.search(host.removesuffix(domain)):
        return f"Starts like another site’s name, but belongs to {domain}"
    return None


def _imitates_latin_letters(unicode_host: str) -> bool:
    labels = unicode_host.split(".")
    for label in labels:
        letters = {character for character in label if character.isalpha()}
        scripts = {unicodedata.name(letter, "").partition(" ")[0] for letter in letters}
        if len(scripts & CONFUSABLE_SCRIPTS) > 1:
            return True
        if letters and letters <= LATIN_HOMOGLYPHS and labels[-1].isascii():
            return True
    return False


def _check_connection(responses: list[HttpResponse]) -> Finding:
    for response in responses:
        if response.certificate_error:
            problem = describe_verification_error(response.certificate_error)
            return Finding("Connection", problem, is_warning=True)
    if responses[-1].address.scheme != "https":
        return Finding("Connection", "Not encrypted", is_warning=True)
    return Finding("Connection", "Encrypted, valid certificate")


def _check_redirects(responses: list[HttpResponse], error: NetworkError | None) -> Finding:
    if error:
        return Finding("Redirects", error.user_message, is_warning=True)
    if unopened_url := responses[-1].redirect_url:
        return Finding("Redirects", f"Leaves the web for {unopened_url}", is_warning=True)
    if len(responses) == 1:
        return Finding("Redirects", "None")
    domains = dict.fromkeys(get_registrable_domain(hop.address.host) for hop in responses)
    # One change of domain is what every short link does.
    text = f"{len(responses) - 1}, through {', '.join(domains)}"
    return Finding("Redirects", text, is_warning=len(domains) > 3)


def _check_host_names(addresses: list[WebAddress]) -> Finding:
    problem = next(filter(None, map(describe_deceptive_host, addresses)), None)
    return Finding("Name", problem or "No look-alike tricks found", is_warning=bool(problem))


async def _check_domain_age(session: NetworkSession, host: str) -> Finding:
    if parse_ip_address(host):
        return Finding("Domain age", "No domain")
    registration = await await_optional(
        fetch_registration(session, get_registrable_domain(host)), REGISTRATION_TIMEOUT_SECONDS
    )
    if registration is None or registration.created_at is None:
        return Finding("Domain age", "Couldn’t be checked")
    is_new = get_current_time() - registration.created_at < NEW_DOMAIN_AGE
    prefix = "New: registered" if is_new else "Registered"
    return Finding("Domain age", f"{prefix} {format_date(registration.created_at)}", is_new)
