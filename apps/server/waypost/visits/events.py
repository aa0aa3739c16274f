"""A visit on its way to PostgreSQL."""

import random
import time
from datetime import datetime

from msgspec import Struct

from waypost.redirects.visitor import Visitor


class VisitEvent(Struct):
    # The idempotency key, as the 32 hexadecimal digits of a UUID.
    event_id: str
    target_id: str
    at: datetime
    device: str
    country: str | None = None
    os: str | None = None
    browser: str | None = None
    language: str | None = None
    referrer_host: str | None = None
    destination_url: str | None = None
    is_qr_scan: bool = False
    block_id: str | None = None


def generate_event_id() -> str:
    # The time prefix keeps inserts at the end of the index.
    return f"{time.time_ns() // 1_000_000:012x}{random.getrandbits(80):020x}"


def create_visit_event(
    target_id: str,
    visitor: Visitor,
    at: datetime,
    destination_url: str | None = None,
    block_id: str | None = None,
    event_id: str | None = None,
) -> VisitEvent:
    return VisitEvent(
        event_id=event_id or generate_event_id(),
        target_id=target_id,
        at=at,
        device=visitor.device,
        country=visitor.country,
        os=visitor.os,
        browser=visitor.browser,
        language=visitor.language,
        referrer_host=visitor.referrer_host,
        destination_url=destination_url,
        is_qr_scan=visitor.is_qr_scan,
        block_id=block_id,
    )
