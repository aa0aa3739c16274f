"""The CSV export, whose columns the importer reads back."""

from collections.abc import Callable, Iterator
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from waypost.extensions import db
from waypost.link_transfer.cells import format_flag, format_json, format_tags
from waypost.links.models import Link, TargetRule
from waypost.runtime import get_runtime
from waypost.slugs.models import SlugRecord
from waypost.spreadsheets import Row

BATCH_LINK_COUNT = 1000

# An expression, and the function that converts its value to a cell if the value is not null.
ExportColumn = tuple[SQLColumnExpression[Any], Callable[[Any], str | int]]


def generate_link_rows(owner_id: UUID) -> Iterator[Row]:
    """Yield the header, then the owner's links from the oldest, holding one batch in memory."""
    columns = _define_columns()
    expressions, formatters = zip(*columns.values(), strict=True)
    yield list(columns)
    records = db.session.execute(
        select(*expressions)
        .join_from(Link, SlugRecord)
        .where(Link.owner_id == owner_id)
        .order_by(Link.created_at, Link.id)
        .execution_options(yield_per=BATCH_LINK_COUNT)
    )
    for record in records:
        yield [
            None if value is None else format_value(value)
            for value, format_value in zip(record, formatters, strict=True)
        ]


def _define_columns() -> dict[str, ExportColumn]:
    rule = func.json_build_object(
        "kind", TargetRule.kind, "value", TargetRule.value, "url", TargetRule.url
    )
    rules = select(func.json_agg(aggregate_order_by(rule, TargetRule.position))).where(
        TargetRule.link_id == Link.id
    )
    return {
        "Slug": (Link.slug, str),
        "Short URL": (func.concat(get_runtime().settings.public_url, "/", Link.slug), str),
        "Destination URL": (Link.destination_url, str),
        "Title": (Link.title, str),
        "Tags": (Link.tags, format_tags),
        "Created at": (Link.created_at, datetime.isoformat),
        "Clicks": (SlugRecord.visit_count, int),
        "Imported clicks": (Link.imported_click_count, int),
        "Enabled": (Link.enabled, format_flag),
        "Start at": (Link.start_at, datetime.isoformat),
        "End at": (Link.end_at, datetime.isoformat),
        "Click limit": (Link.click_limit, int),
        "Fallback URL": (Link.fallback_url, str),
        "Forward query": (Link.forward_query, format_flag),
        "Sensitive": (Link.sensitive, format_flag),
        "Has password": (Link.password_hash.is_not(None), format_flag),
        "Rules": (rules.scalar_subquery(), format_json),
        "Rotation": (Link.rotation, format_json),
    }
