"""Searching, filtering and sorting an owner's links."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import contains_eager

from waypost.extensions import db
from waypost.links.models import Link
from waypost.links.schemas import LinkListQuery, LinkSort, TagUsage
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
        statement = statement.where(Link.search_text.icontains(term, autoescape=True))
    if query.status:
        statement = statement.where(_build_status_expression(get_current_time()) == query.status)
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


def _build_status_expression(now: datetime) -> ColumnElement[str]:
    """The SQL form of `get_link_status`."""
    return case(
        (Link.start_at > now, "scheduled"),
        ((Link.end_at < now) | (SlugRecord.visit_count >= Link.click_limit), "expired"),
        (Link.enabled, "active"),
        else_="disabled",
    )
