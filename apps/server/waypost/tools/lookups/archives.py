"""The cache checker. Search engines have retired their caches, so it asks the Wayback Machine."""

from datetime import UTC, datetime
from typing import Annotated
from urllib.parse import urlencode

from pydantic import BaseModel, BeforeValidator

from waypost.tools.http_requests import fetch_resource, parse_document
from waypost.tools.network_client import NetworkSession
from waypost.tools.reports import create_report, create_section, create_summary, format_date
from waypost.tools.schemas import ToolReport
from waypost.tools.web_addresses import WebAddress

AVAILABILITY_URL = "https://archive.org/wayback/available"
NOTE = "Google and Bing have retired their caches, so this looks in the Wayback Machine."


def _parse_timestamp(value: object) -> datetime:
    return datetime.strptime(str(value), "%Y%m%d%H%M%S").replace(tzinfo=UTC)


class ArchivedSnapshot(BaseModel):
    url: str
    timestamp: Annotated[datetime, BeforeValidator(_parse_timestamp)]


class Availability(BaseModel):
    archived_snapshots: dict[str, ArchivedSnapshot]


async def check_cache(session: NetworkSession, address: WebAddress) -> ToolReport:
    """Find the latest Wayback Machine snapshot of a URL."""
    session.check_host(address.host)
    body = await fetch_resource(session, f"{AVAILABILITY_URL}?{urlencode({'url': address.url})}")
    snapshots = parse_document(Availability, body, "The Wayback Machine").archived_snapshots
    snapshot = snapshots.get("closest")
    if snapshot is None:
        summary = create_summary("warning", "No saved copy found", "One may still exist")
        rows = [("Page", address.url)]
    else:
        summary = create_summary(
            "success", "Saved copy found", f"From {format_date(snapshot.timestamp)}"
        )
        rows = [("Page", address.url), ("Saved copy", snapshot.url)]
    rows.append(("All copies", f"https://web.archive.org/web/*/{address.url}"))
    return create_report(summary, create_section(None, rows), note=NOTE)
