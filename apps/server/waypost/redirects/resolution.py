"""Applies the redirect decision to a request: finds the snapshot, decides, stores the visit."""

import random
from datetime import datetime

from waypost.realtime.events import publish_visit_counts
from waypost.redirects.cache import fill_cache, get_cached_snapshot
from waypost.redirects.decision import Outcome, Redirect, ShowPage, decide_outcome
from waypost.redirects.snapshot import Snapshot
from waypost.redirects.snapshot_loading import load_snapshot
from waypost.redirects.visitor import Visitor
from waypost.runtime import Runtime
from waypost.visits.events import VisitEvent, create_visit_event
from waypost.visits.storage import insert_visits, lock_visit_count
from waypost.visits.stream import record_visit


def find_snapshot(runtime: Runtime, slug: str) -> Snapshot | None:
    def load_from_database() -> Snapshot | None:
        with runtime.engine.connect() as connection:
            connection.execution_options(isolation_level="AUTOCOMMIT")
            return load_snapshot(connection, slug)

    return get_cached_snapshot(runtime.pipelined_redis, slug) or fill_cache(
        runtime.pipelined_redis, slug, load_from_database
    )


def resolve_visit(runtime: Runtime, snapshot: Snapshot, visitor: Visitor, event_id: str) -> Outcome:
    """Decide the outcome. A counted visit is durable when this returns."""
    now = runtime.dependencies.clock()
    if snapshot.click_limit is not None:
        return _resolve_limited_visit(
            runtime, snapshot, snapshot.click_limit, visitor, now, event_id
        )
    outcome = decide_outcome(snapshot, visitor, now, 0, random.random())
    if event := create_outcome_event(snapshot, visitor, outcome, now, event_id):
        record_visit(runtime, event)
    return outcome


def _resolve_limited_visit(
    runtime: Runtime,
    snapshot: Snapshot,
    click_limit: int,
    visitor: Visitor,
    now: datetime,
    event_id: str,
) -> Outcome:
    """Hold the counter's row lock from the read to the insert, which makes the limit exact."""
    with runtime.engine.begin() as connection:
        click_count = lock_visit_count(connection, snapshot.id, click_limit)
        outcome = decide_outcome(snapshot, visitor, now, click_count, random.random())
        event = create_outcome_event(snapshot, visitor, outcome, now, event_id)
        if event is None:
            return outcome
        target_counts = insert_visits(connection, [event])
    publish_visit_counts(runtime, target_counts)
    return outcome


def create_outcome_event(
    snapshot: Snapshot, visitor: Visitor, outcome: Outcome, now: datetime, event_id: str
) -> VisitEvent | None:
    if not visitor.is_countable:
        return None
    if isinstance(outcome, Redirect) and outcome.reason != "fallback":
        return create_visit_event(
            snapshot.id, visitor, now, outcome.destination_url, event_id=event_id
        )
    if isinstance(outcome, ShowPage):
        return create_visit_event(snapshot.id, visitor, now, event_id=event_id)
    return None
