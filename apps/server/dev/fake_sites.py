"""What the hosts of the fake network answer.

Every name under example.com, .net, .org and .de exists. Some have a special role:

- expired.*, self-signed.*: an untrusted certificate
- unreachable.*: refuses connections; intranet.*: a private address; missing.*: not in DNS
- example.de: has Whois but no RDAP; example.net: registered 5 days ago
- the paths /old (2 redirects), /loop, /missing (404), /gone (410) and /error (500)
"""

import json
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from http import HTTPStatus
from io import BytesIO
from typing import Any
from urllib.parse import parse_qs, urlsplit

from PIL import Image, ImageDraw, ImageOps

from waypost.tools.web_addresses import get_registrable_domain

SITE_ADDRESS = "93.184.215.14"
UNREACHABLE_ADDRESS = "93.184.215.99"
EXAMPLE_DOMAINS = ("example.com", "example.net", "example.org", "example.de")
SERVICE_DOMAINS = ("iana.org", "archive.org", "ytimg.com", "vimeo.com", "vimeocdn.com")
ADDRESSES_BY_LABEL = {"unreachable": UNREACHABLE_ADDRESS, "intranet": "10.0.0.8"}
REDIRECTS = {"/old": (301, "/moved"), "/moved": (302, "/"), "/loop": (302, "/loop")}
ERROR_STATUS_CODES = {"/missing": 404, "/gone": 410, "/error": 500}
RDAP_BASE_URL = "https://rdap.example.net/"
RDAP_BOOTSTRAP_ENTRIES = {
    "/rdap/dns.json": ["com", "net", "org"],
    "/rdap/ipv4.json": ["93.0.0.0/8"],
    "/rdap/ipv6.json": ["2600::/12"],
}
# There is no sddefault, as for many older videos.
YOUTUBE_SIZES = {"maxresdefault": (1280, 720), "hqdefault": (480, 360), "mqdefault": (320, 180)}

HOME_PAGE = """<!doctype html><html lang="en"><head><meta charset="utf-8">
<title>Example Bakery | Fresh bread every morning</title>
<meta name="description" content="Sourdough, pastries and coffee, baked daily in the old town.">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:title" content="Example Bakery">
<meta property="og:image" content="https://example.org/cover.jpg">
<meta name="twitter:card" content="summary_large_image">
<link rel="canonical" href="https://example.org/">
</head><body><h1>Example Bakery</h1></body></html>"""
WHOIS_RECORD = """% Terms of use: for testing only.
Domain: example.de
Nserver: ns1.example.net
Nserver: ns2.example.net
Status: connect
Changed: 2024-08-10T05:24:12+02:00
"""


@dataclass(frozen=True)
class FakeResponse:
    status_code: int = 200
    body: bytes = b""
    content_type: str = "text/html; charset=utf-8"
    headers: dict[str, str] = field(default_factory=dict)


def get_dns_records(name: str) -> dict[str, list[str]] | None:
    """Return the records of `name` by type, or None if it does not exist."""
    if name == "14.215.184.93.in-addr.arpa":
        return {"PTR": ["edge-14.example.net."]}
    domain, first_label = get_registrable_domain(name), name.partition(".")[0]
    if domain not in EXAMPLE_DOMAINS + SERVICE_DOMAINS or first_label == "missing":
        return None
    if name != domain:
        return {"A": [ADDRESSES_BY_LABEL.get(first_label, SITE_ADDRESS)]}
    return {
        "A": [SITE_ADDRESS],
        "AAAA": ["2606:2800:21f:cb07::14"],
        "MX": [f"10 mail.{domain}.", f"20 backup.{domain}."],
        "NS": ["ns1.example.net.", "ns2.example.net."],
        "SOA": ["ns1.example.net. hostmaster.example.net. 2027010401 7200 3600 1209600 3600"],
        "TXT": ['"v=spf1 mx " "-all"'],
    }


def answer_whois_query(query: str) -> bytes:
    name = query.strip()
    if "." not in name:
        return b"domain: DE\nwhois: whois.example.de\n" if name == "de" else b"% No match\n"
    return WHOIS_RECORD.encode() if name == "example.de" else b"Status: free\n"


def answer_http(request: str, now: datetime) -> bytes:
    request_line, host_line, *_ = request.splitlines()
    url = urlsplit(f"//{host_line.removeprefix('Host: ')}{request_line.split()[1]}")
    requested_url = parse_qs(url.query).get("url", [""])[0]
    response = _route_request(url.hostname or "", url.path, requested_url, now)
    headers = {
        "Server": "nginx",
        "Date": f"{now:%a, %d %b %Y %H:%M:%S} GMT",
        "Content-Type": response.content_type,
        "Content-Length": str(len(response.body)),
        "Cache-Control": "max-age=600",
        "Strict-Transport-Security": "max-age=31536000",
        **response.headers,
    }
    status = HTTPStatus(response.status_code)
    lines = [f"HTTP/1.1 {status} {status.phrase}", *map(": ".join, headers.items()), "", ""]
    return "\r\n".join(lines).encode() + response.body


def _route_request(host: str, path: str, requested_url: str, now: datetime) -> FakeResponse:
    match host:
        case "data.iana.org":
            services = [[RDAP_BOOTSTRAP_ENTRIES.get(path, []), [RDAP_BASE_URL]]]
            return _create_json_response({"version": "1.0", "services": services})
        case "rdap.example.net":
            return _answer_rdap(path, now)
        case "archive.org":
            return _answer_availability(requested_url, now)
        case "vimeo.com":
            return _create_json_response({"thumbnail_url": "https://i.vimeocdn.com/video/1-d_1280"})
        case "i.vimeocdn.com":
            return FakeResponse(200, _draw_thumbnail(1280, 720), "image/jpeg")
        case "i.ytimg.com":
            size = YOUTUBE_SIZES.get(path.rpartition("/")[2].removesuffix(".jpg"))
            return FakeResponse(
                200 if size else 404, _draw_thumbnail(*size or (120, 90)), "image/jpeg"
            )
    if path in REDIRECTS:
        status_code, location = REDIRECTS[path]
        return FakeResponse(status_code, headers={"Location": location})
    return FakeResponse(ERROR_STATUS_CODES.get(path, 200), HOME_PAGE.encode())


def _answer_rdap(path: str, now: datetime) -> FakeResponse:
    if path.startswith("/ip/"):
        owner = _create_entity("registrant", "fn", "Example Hosting")
        owner["entities"] = [_create_entity("abuse", "email", "abuse@example.net")]
        address_range = {"startAddress": "93.184.215.0", "endAddress": "93.184.215.255"}
        network = {"name": "EXAMPLE-NET", "country": "NL", "entities": [owner], **address_range}
        return _create_json_response(network)
    domain = path.removeprefix("/domain/")
    if domain not in EXAMPLE_DOMAINS:
        return FakeResponse(404)
    age_days = 5 if domain == "example.net" else 4000
    day_offsets = {"registration": -age_days, "last changed": -3, "expiration": 215}
    return _create_json_response(
        {
            "ldhName": domain.upper(),
            "status": ["client transfer prohibited"],
            "entities": [_create_entity("registrar", "fn", "Example Registrar")],
            "nameservers": [{"ldhName": "NS1.EXAMPLE.NET"}, {"ldhName": "NS2.EXAMPLE.NET"}],
            "events": [
                {"eventAction": action, "eventDate": (now + timedelta(days=offset)).isoformat()}
                for action, offset in day_offsets.items()
            ],
        }
    )


def _answer_availability(requested_url: str, now: datetime) -> FakeResponse:
    timestamp = f"{now - timedelta(days=3):%Y%m%d%H%M%S}"
    snapshot = {
        "available": True,
        "status": "200",
        "timestamp": timestamp,
        "url": f"http://web.archive.org/web/{timestamp}/{requested_url}",
    }
    is_archived = not requested_url.endswith("/missing")
    return _create_json_response(
        {"archived_snapshots": {"closest": snapshot} if is_archived else {}}
    )


def _create_entity(role: str, property_name: str, value: str) -> dict[str, Any]:
    properties = [["version", {}, "text", "4.0"], [property_name, {}, "text", value]]
    return {"roles": [role], "vcardArray": ["vcard", properties]}


def _create_json_response(document: object) -> FakeResponse:
    return FakeResponse(200, json.dumps(document).encode(), "application/json")


def _draw_thumbnail(width: int, height: int) -> bytes:
    """Draw a sun over two mountains."""
    gradient = Image.linear_gradient("L").resize((width, height))
    image = ImageOps.colorize(gradient, "#3b5bdb", "#ffc9a3")
    draw = ImageDraw.Draw(image)
    draw.circle((width * 0.72, height * 0.38), height * 0.13, fill="#fff3d6")
    draw.polygon(
        [(width * 0.35, height), (width * 0.7, height * 0.6), (width * 1.1, height)], "#3d4a85"
    )
    draw.polygon(
        [(-width * 0.1, height), (width * 0.3, height * 0.42), (width * 0.7, height)], "#232b57"
    )
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
