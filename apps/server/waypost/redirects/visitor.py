"""What a request says about its visitor."""

import re
import string
from urllib.parse import quote
from wsgiref.types import WSGIEnvironment

from msgspec import Struct

from waypost.redirects.user_agents import MAX_USER_AGENT_LENGTH, Device, classify_user_agent

# The query parameter that a QR code adds to a short URL.
QR_MARKER = "qr=1"

_COUNTRY_PATTERN = re.compile(r"(?!XX)[A-Z]{2}")
_LANGUAGE_PATTERN = re.compile(r"\s*([A-Za-z]{2,3})(?![A-Za-z])")
_REFERRER_PATTERN = re.compile(
    r"[a-z-]+://(?:www\.)?([a-z0-9._-]{1,253})(?::\d+)?(?:[/?#]|$)", re.IGNORECASE | re.ASCII
)
_PREFETCH_HEADERS = ("HTTP_SEC_PURPOSE", "HTTP_PURPOSE", "HTTP_X_PURPOSE", "HTTP_X_MOZ")


class Visitor(Struct, kw_only=True):
    device: Device = "desktop"
    country: str | None = None
    os: str | None = None
    browser: str | None = None
    language: str | None = None
    referrer_host: str | None = None
    # The query string without `QR_MARKER`.
    query: str = ""
    is_qr_scan: bool = False
    is_prefetch: bool = False
    # False for bots, HEAD requests and prefetches.
    is_countable: bool = True
    has_password_access: bool = False
    has_accepted_warning: bool = False


def parse_visitor(environ: WSGIEnvironment, geo_header: str) -> Visitor:
    agent = classify_user_agent(environ.get("HTTP_USER_AGENT", "")[:MAX_USER_AGENT_LENGTH])
    country = environ.get("HTTP_" + geo_header.upper().replace("-", "_"), "").upper()
    language = _LANGUAGE_PATTERN.match(environ.get("HTTP_ACCEPT_LANGUAGE", ""))
    query, is_qr_scan = _parse_query(environ.get("QUERY_STRING", ""))
    is_prefetch = not environ.keys().isdisjoint(_PREFETCH_HEADERS)
    return Visitor(
        device=agent.device,
        country=country if _COUNTRY_PATTERN.fullmatch(country) else None,
        os=agent.os,
        browser=agent.browser,
        language=language[1].lower() if language else None,
        referrer_host=parse_referrer_host(environ.get("HTTP_REFERER", "")),
        query=query,
        is_qr_scan=is_qr_scan,
        is_prefetch=is_prefetch,
        is_countable=not (agent.is_bot or is_prefetch or environ["REQUEST_METHOD"] == "HEAD"),
    )


def parse_referrer_host(referrer_url: str) -> str | None:
    match = _REFERRER_PATTERN.match(referrer_url)
    return match[1].lower() if match else None


def escape_query(raw_query: str) -> str:
    """Percent-encode only the bytes of a WSGI query string that a header cannot carry."""
    return quote(raw_query, safe=string.punctuation.replace("#", ""), encoding="latin-1")


def _parse_query(raw_query: str) -> tuple[str, bool]:
    if not raw_query:
        return "", False
    parameters = escape_query(raw_query).split("&")
    return "&".join(item for item in parameters if item != QR_MARKER), QR_MARKER in parameters
