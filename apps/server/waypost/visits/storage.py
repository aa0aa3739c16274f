"""The one function that stores visits, with their counters and rollups."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

import msgspec
from sqlalchemy import (
    Connection,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert

from waypost.analytics.rollups import build_rollup_statements, roll_up_full_chunks
from waypost.slugs.models import SlugRecord
from waypost.visits.events import VisitEvent
from waypost.visits.models import Visit


class TargetCount(NamedTuple):
    owner_id: UUID
    target_id: UUID
    visit_count: int
    added_count: int


# The fixed order prevents deadlocks between consumers. The locks also keep the targets from
# being deleted before the insert.
_LOCK_TARGETS = (
    select(SlugRecord.visit_count)
    .where(SlugRecord.target_id == any_(cast(bindparam("target_ids"), ARRAY(Uuid))))
    .order_by(SlugRecord.target_id)
    .with_for_update(key_share=True)
)
_LOCK_BELOW_LIMIT = _LOCK_TARGETS.where(SlugRecord.visit_count < bindparam("click_limit"))

_EVENT_FIELDS = VisitEvent.__struct_fields__
_events = (
    func.json_to_recordset(cast(bindparam("events", type_=Text), JSON))
    .table_valued(*(column(name, Visit.__table__.c[name].type) for name in _EVENT_FIELDS))
    .render_derived("events", with_types=True)
)
# The join drops events whose target was deleted; the conflict clause drops repeated events.
_inserted = (
    insert(Visit)
    .from_select(
        [*_EVENT_FIELDS, "target_type", "owner_id"],
        select(_events, SlugRecord.target_type, SlugRecord.owner_id).join_from(
            _events, SlugRecord, SlugRecord.target_id == _events.c.target_id
        ),
    )
    .on_conflict_do_nothing(index_elements=[Visit.event_id])
    .returning(*Visit.__table__.c)
    .cte("inserted")
)
_increments = (
    select(_inserted.c.target_id, func.count().filter(_inserted.c.block_id.is_(None)).label("size"))
    .group_by(_inserted.c.target_id)
    .subquery()
)
_INSERT_VISITS = (
    update(SlugRecord)
    .where(SlugRecord.target_id == _increments.c.target_id)
    .values(visit_count=SlugRecord.visit_count + _increments.c.size)
    .returning(
        SlugRecord.owner_id, SlugRecord.target_id, SlugRecord.visit_count, _increments.c.size
    )
    .add_cte(*(statement.cte() for statement in build_rollup_statements(_inserted)))
)


def insert_visits(connection: Connection, events: Sequence[VisitEvent]) -> list[TargetCount]:
    """Store `events` in the caller's transaction, and return the changed targets' new totals."""
    connection.execute(_LOCK_TARGETS, {"target_ids": list({event.target_id for event in events})})
    rows = connection.execute(_INSERT_VISITS, {"events": msgspec.json.encode(events).decode()})
    target_counts = [TargetCount(*row) for row in rows]
    roll_up_full_chunks(connection, target_counts)
    return target_counts


def lock_visit_count(connection: Connection, target_id: str, click_limit: int) -> int:
    """Lock and return a count below `click_limit`. Otherwise return the limit, without a lock."""
    parameters = {"target_ids": [target_id], "click_limit": click_limit}
    visit_count = connection.scalar(_LOCK_BELOW_LIMIT, parameters)
    return click_limit if visit_count is None else visit_count
