"""The title and meta tags of an HTML page."""

import re
from dataclasses import dataclass
from email.message import Message

from selectolax.lexbor import LexborHTMLParser

from waypost.tools.http_requests import HttpResponse, fetch_page
from waypost.tools.network_client import NetworkSession
from waypost.tools.web_addresses import WebAddress

MAX_TITLE_LENGTH = 200
# HTML parsing is quadratic in nesting depth and attribute count, and the call's timeout cannot
# interrupt it. So the parser gets only the metadata elements, which this pattern finds in linear
# time, and only this many bytes of them.
MAX_PARSED_BYTES = 48_000
ELEMENT_PATTERN = re.compile(
    rb"""
      <!--.*?(?:-->|\Z)
    | <(?P<skipped_name>script|style|svg)\b.*?(?:</(?P=skipped_name)|\Z)
    | (?P<metadata>
          <title\b.*?(?:</title>|\Z)
        | <(?:html|meta|link(?=[^<>]{0,2100}canonical))\b(?:"[^"]*+"|[^>])*+>?
      )
    """,
    re.IGNORECASE | re.DOTALL | re.VERBOSE,
)


@dataclass(frozen=True)
class PageMetadata:
    title: str | None
    language: str | None
    canonical_url: str | None
    # By lowercase `name` or `property`. The first of several tags with one name counts.
    tags: dict[str, str]


def parse_page_metadata(response: HttpResponse) -> PageMetadata | None:
    """Return None if `response` is not an HTML page."""
    header = Message()
    header["Content-Type"] = response.get_header("Content-Type") or "text/html"
    if header.get_content_type() not in ("text/html", "application/xhtml+xml"):
        return None
    elements = (match["metadata"] or b"" for match in ELEMENT_PATTERN.finditer(response.body))
    markup = b"".join(elements)[:MAX_PARSED_BYTES]
    document = LexborHTMLParser(_decode_body(markup, header.get_content_charset()), encoding=True)

    tags: dict[str, str] = {}
    for element in document.css("meta[content]"):
        name = element.attributes.get("property") or element.attributes.get("name")
        content = _normalize_text(element.attributes["content"])
        if name and content:
            tags.setdefault(name.lower(), content)
    title = document.css_first("title")
    root = document.css_first("html[lang]")
    canonical_link = document.css_first("link[rel=canonical][href]")
    return PageMetadata(
        title=_normalize_text(title.text()) if title else None,
        language=root.attributes["lang"] if root else None,
        canonical_url=canonical_link.attributes["href"] if canonical_link else None,
        tags=tags,
    )


async def suggest_title(session: NetworkSession, address: WebAddress) -> str | None:
    response = await fetch_page(session, address, read_body=True)
    metadata = parse_page_metadata(response) if response.status_code == 200 else None
    title = metadata and (metadata.tags.get("og:title") or metadata.title)
    return title[:MAX_TITLE_LENGTH].rstrip() if title else None


def _decode_body(body: bytes, charset: str | None) -> str | bytes:
    """Without a usable `charset`, return the bytes, whose own declaration the parser reads."""
    try:
        return body.decode(charset, errors="replace") if charset else body
    except (LookupError, ValueError):
        return body


def _normalize_text(text: str | None) -> str | None:
    return " ".join((text or "").split()) or None
