"""The daily check for destinations that no longer exist."""

import asyncio
from datetime import timedelta
from typing import Literal
from uuid import UUID

from celery import shared_task
from sqlalchemy import exists, or_, select, update

from waypost.extensions import db
from waypost.links.models import Link
from waypost.runtime import get_current_time, get_runtime
from waypost.tools.http_requests import fetch_page
from waypost.tools.network_client import NetworkClient
from waypost.tools.network_errors import HostNotFoundError, NetworkError, NonPublicTargetError
from waypost.tools.web_addresses import parse_web_address
from waypost.visits.models import Visit

RECENT_CLICK_PERIOD = timedelta(days=7)
# The URLs of a batch are requested concurrently, so a batch takes at most one call's timeout.
BATCH_LINK_COUNT = 50
MISSING_STATUS_CODES = (404, 410)

Outcome = Literal["found", "missing", "inconclusive"]


@shared_task
def check_destinations(after_link_id: str | None = None) -> None:
    """Check one batch, then queue the next, so that sign-in mail never waits for a whole run."""
    urls_by_link_id = _load_batch(UUID(after_link_id) if after_link_id else UUID(int=0))
    urls = list(set(urls_by_link_id.values()))
    client = get_runtime().dependencies.network_client
    outcomes = dict(zip(urls, asyncio.run(_check_urls(client, urls)), strict=True))
    for link_id, url in urls_by_link_id.items():
        _record_outcome(link_id, url, outcomes[url])
    if len(urls_by_link_id) == BATCH_LINK_COUNT:
        check_destinations.delay(str(max(urls_by_link_id)))


def _load_batch(after_link_id: UUID) -> dict[UUID, str]:
    """Select links clicked recently, and those with failures, so that a repair is noticed."""
    cutoff = get_current_time() - RECENT_CLICK_PERIOD
    has_recent_click = exists().where(Visit.target_id == Link.id, Visit.at >= cutoff)
    with db.engine.connect() as connection:
        rows = connection.execute(
            select(Link.id, Link.destination_url)
            .where(Link.id > after_link_id, Link.enabled)
            .where(or_(has_recent_click, Link.destination_failure_count > 0))
            .order_by(Link.id)
            .limit(BATCH_LINK_COUNT)
        )
        return {row.id: row.destination_url for row in rows}


def _record_outcome(link_id: UUID, url: str, outcome: Outcome) -> None:
    if outcome == "inconclusive":
        return
    failure_count = Link.destination_failure_count + 1 if outcome == "missing" else 0
    db.session.execute(
        update(Link)
        # A link whose destination was edited during the check is left alone.
        .where(Link.id == link_id, Link.destination_url == url)
        .where(Link.destination_failure_count != failure_count)
        .values(destination_failure_count=failure_count)
    )
    db.session.commit()


async def _check_urls(client: NetworkClient, urls: list[str]) -> list[Outcome]:
    return await asyncio.gather(*(_check_url(client, url) for url in urls))


async def _check_url(client: NetworkClient, url: str) -> Outcome:
    """A timeout, a server error or a block on bots does not show that a page is gone."""
    address = parse_web_address(url)
    if address is None:
        return "inconclusive"
    try:
        response = await client.call(lambda session: fetch_page(session, address))
    except HostNotFoundError:
        return "missing"
    except (NetworkError, NonPublicTargetError):
        return "inconclusive"
    if response.status_code in MISSING_STATUS_CODES:
        return "missing"
    return "found" if response.status_code < 400 else "inconclusive"
