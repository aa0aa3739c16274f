"""The links with the most clicks in the week."""

from contextlib import suppress
from typing import cast
from uuid import UUID

import msgspec
from redis import RedisError
from sqlalchemy import select

from waypost.analytics.counting import RankedValue, VisitCounter
from waypost.analytics.periods import Period
from waypost.extensions import db
from waypost.home.schemas import TopLink
from waypost.links.models import Link
from waypost.links.schemas import LinkResponse
from waypost.runtime import get_runtime

TOP_LINK_COUNT = 5
# Ranking takes time in proportion to the links clicked, and a busy account's open app asks for it
# every second. From this many visits in the week, a ranking is reused for `CACHE_SECONDS`.
MIN_CACHED_VISIT_COUNT = 10_000
CACHE_SECONDS = 60


def list_top_links(
    owner_id: UUID, counter: VisitCounter, week: Period, week_visit_count: int
) -> list[TopLink]:
    if week_visit_count < MIN_CACHED_VISIT_COUNT:
        ranking = _rank_links(counter, week)
    else:
        ranking = _rank_links_with_cache(owner_id, counter, week)
    counts = {UUID(value): visit_count for value, visit_count in ranking}
    links = {link.id: link for link in db.session.scalars(select(Link).where(Link.id.in_(counts)))}
    return [
        TopLink(link=LinkResponse.model_validate(links[link_id]), visit_count=visit_count)
        for link_id, visit_count in counts.items()
        # A cached ranking may name a link that has since been deleted.
        if link_id in links
    ]


def _rank_links(counter: VisitCounter, week: Period) -> list[RankedValue]:
    return counter.rank_values(["link"], week.start, week.end, TOP_LINK_COUNT)["link"]


def _rank_links_with_cache(
    owner_id: UUID, counter: VisitCounter, week: Period
) -> list[RankedValue]:
    redis, key = get_runtime().redis, f"top_links:{owner_id}:{week.start.isoformat()}"
    with suppress(RedisError):
        if payload := cast(bytes | None, redis.get(key)):
            return msgspec.json.decode(payload, type=list[RankedValue])
    ranking = _rank_links(counter, week)
    with suppress(RedisError):
        redis.set(key, msgspec.json.encode(ranking), ex=CACHE_SECONDS)
    return ranking
