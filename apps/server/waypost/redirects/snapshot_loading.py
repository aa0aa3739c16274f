"""Reading snapshots from PostgreSQL."""

from typing import Any

import msgspec
from sqlalchemy import Connection, Select, Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from waypost.accounts.models import User
from waypost.links.models import Link, TargetRule
from waypost.pages.models import Page
from waypost.redirects.snapshot import Snapshot
from waypost.slugs.models import SlugRecord, Target


def _select_target(model: type[Target]) -> Select[*tuple[Any, ...]]:
    return (
        select(
            cast(model.id, Text).label("id"),
            model.updated_at,
            model.enabled,
            model.password_hash,
            model.sensitive,
        )
        .join_from(SlugRecord, model, model.id == SlugRecord.target_id)
        .join(User, User.id == SlugRecord.owner_id)
        .where(
            SlugRecord.slug == bindparam("slug"),
            SlugRecord.blocked_at.is_(None),
            User.suspended_at.is_(None),
        )
    )


_RULES = (
    select(
        func.coalesce(
            func.jsonb_agg(
                aggregate_order_by(
                    func.jsonb_build_object(
                        "kind", TargetRule.kind, "value", TargetRule.value, "url", TargetRule.url
                    ),
                    TargetRule.position,
                )
            ),
            func.jsonb_build_array(),
        )
    )
    .where(TargetRule.link_id == Link.id)
    .scalar_subquery()
)
_SELECT_LINK = _select_target(Link).add_columns(
    Link.destination_url,
    Link.start_at,
    Link.end_at,
    Link.click_limit,
    Link.fallback_url,
    Link.forward_query,
    Link.rotation,
    _RULES.label("rules"),
)
_SELECT_PAGE = _select_target(Page)


def load_snapshot(connection: Connection, slug: str) -> Snapshot | None:
    for statement in (_SELECT_LINK, _SELECT_PAGE):
        if row := connection.execute(statement, {"slug": slug}).mappings().first():
            return msgspec.convert(dict(row), Snapshot)
    return None
