"""Parsing of what users type into a network tool, and of the URLs that peers send."""

import re
from dataclasses import dataclass
from functools import cache

from ada_url import URL, idna_to_unicode
from publicsuffixlist import PublicSuffixList

from waypost.tools.addresses import parse_ip_address

DEFAULT_PORTS = {"http": 80, "https": 443}
HOST_NAME_PATTERN = re.compile(r"(?=.{1,253}$)[\w-]{1,63}(\.[\w-]{1,63})*", re.ASCII)
SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:/", re.IGNORECASE)


@dataclass(frozen=True)
class WebAddress:
    """An HTTP or HTTPS URL in ASCII. `url` omits any credentials, which are never sent."""

    url: str
    scheme: str
    host: str
    port: int
    authority: str
    request_target: str
    has_credentials: bool


def parse_web_address(text: str) -> WebAddress | None:
    """Parse an absolute URL by the WHATWG rules, which also decode hosts such as `0x7f.1`."""
    try:
        url = URL(text)
    except ValueError:
        return None
    scheme = url.protocol.removesuffix(":")
    host = url.hostname.strip("[]").removesuffix(".")
    is_valid_host = parse_ip_address(host) or HOST_NAME_PATTERN.fullmatch(host)
    if scheme not in DEFAULT_PORTS or not is_valid_host:
        return None
    request_target = url.pathname + url.search
    return WebAddress(
        url=f"{url.origin}{request_target}{url.hash}",
        scheme=scheme,
        host=host,
        port=int(url.port or DEFAULT_PORTS[scheme]),
        authority=url.host,
        request_target=request_target,
        has_credentials=bool(url.username or url.password),
    )


def parse_typed_address(text: str) -> WebAddress | None:
    """Accept a URL, a host with an optional port and path, or a bare IP address."""
    if ":" in text and parse_ip_address(text):
        text = f"[{text}]"
    return parse_web_address(text if SCHEME_PATTERN.match(text) else f"https://{text}")


def get_registrable_domain(host: str) -> str:
    """Return `example.co.uk` for `www.example.co.uk`. An IP address is returned unchanged."""
    if parse_ip_address(host):
        return host
    return _load_suffix_list().privatesuffix(host) or host


def convert_host_to_unicode(host: str) -> str:
    return idna_to_unicode(host)


@cache
def _load_suffix_list() -> PublicSuffixList:
    return PublicSuffixList(only_icann=True)
