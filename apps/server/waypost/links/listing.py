"""Searching, filtering and sorting an owner's links."""

import re
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import contains_eager

from waypost.extensions import db
from waypost.links.models import RESTRICTED_LINK_CONDITION, Link
from waypost.links.schemas import LinkListQuery, LinkSort, TagUsage
from waypost.links.status import LinkStatus
from waypost.pagination import ResultPage, SortOrder, paginate
from waypost.runtime import get_current_time
from waypost.slugs.models import SlugRecord

MAX_LISTED_TAG_COUNT = 200

SORT_ORDERS: dict[LinkSort, SortOrder] = {
    "newest": SortOrder(Link.created_at, Link.id),
    "oldest": SortOrder(Link.created_at, Link.id, is_descending=False),
    "clicks": SortOrder(SlugRecord.visit_count, SlugRecord.target_id),
    "slug": SortOrder(Link.slug, Link.id, is_descending=False),
}


def search_links(owner_id: UUID, query: LinkListQuery) -> ResultPage[Link]:
    statement = (
        select(Link)
        .join(Link.slug_record)
        .options(contains_eager(Link.slug_record))
        .where(Link.owner_id == owner_id)
    )
    if query.sort == "clicks":
        statement = statement.where(
            SlugRecord.owner_id == owner_id, SlugRecord.target_type == "link"
        )
    for term in query.search.split():
        statement = statement.where(_build_search_condition(term))
    if query.status:
        statement = statement.where(_build_status_condition(query.status, get_current_time()))
    if query.tag:
        statement = statement.where(Link.tags.contains([query.tag]))
    return paginate(statement, SORT_ORDERS[query.sort], query)


def list_tags(owner_id: UUID) -> list[TagUsage]:
    """Return the owner's `MAX_LISTED_TAG_COUNT` most used tags."""
    tags = select(func.unnest(Link.tags).label("name")).where(Link.owner_id == owner_id).subquery()
    rows = db.session.execute(
        select(tags.c.name, func.count().label("link_count"))
        .group_by(tags.c.name)
        .order_by(func.count().desc(), tags.c.name)
        .limit(MAX_LISTED_TAG_COUNT)
    )
    return [TagUsage.model_validate(row) for row in rows]


def _build_search_condition(term: str) -> ColumnElement[bool]:
    if re.fullmatch("[A-Za-z0-9]{1,2}", term):
        # The trigram index can find a term this short only at the start of a word.
        return Link.search_text.regexp_match(f"[ /._=-]{term.lower()}")
    return Link.search_text.contains(func.lower(_escape_like_pattern(term)), escape="/")


def _escape_like_pattern(term: str) -> str:
    return re.sub("([/%_])", r"/\1", term)


def _build_status_condition(status: LinkStatus, now: datetime) -> ColumnElement[bool]:
    """The SQL form of `get_link_status`. It avoids CASE, whose selectivity is not estimated."""
    has_started = or_(Link.start_at.is_(None), Link.start_at <= now)
    is_unexpired = and_(
        or_(Link.end_at.is_(None), Link.end_at >= now),
        or_(Link.click_limit.is_(None), SlugRecord.visit_count < Link.click_limit),
    )
    if status == "active":
        return and_(has_started, is_unexpired, Link.enabled)
    conditions = {
        "scheduled": ~has_started,
        "expired": has_started & ~is_unexpired,
        "disabled": has_started & is_unexpired & ~Link.enabled,
    }
    # The first condition is implied by the second, and lets PostgreSQL use the partial index.
    return and_(RESTRICTED_LINK_CONDITION, conditions[status])
