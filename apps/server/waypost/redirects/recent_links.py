"""Halves a redirect's round trips to Redis, by deciding on this process's copy of the snapshot.

The copy is never trusted: Redis appends the visit only if it still caches the same bytes, and
the decision is discarded otherwise.
"""

import random

import msgspec
from redis import RedisError

from waypost.redirects.cache import KEY_PREFIX
from waypost.redirects.decision import Redirect, decide_outcome
from waypost.redirects.resolution import create_outcome_event
from waypost.redirects.snapshot import Snapshot
from waypost.redirects.visitor import Visitor
from waypost.runtime import Runtime
from waypost.visits.stream import EVENT_FIELD, STREAM_KEY

MAX_LINK_COUNT = 30_000
MAX_SNAPSHOT_BYTES = 2000

_APPEND_IF_UNCHANGED = b"""
if redis.call('GET', KEYS[1]) ~= ARGV[1] then return false end
return redis.call('XADD', KEYS[2], '*', ARGV[2], ARGV[3])
"""


class RecentLinks:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._snapshots: dict[str, tuple[Snapshot, bytes]] = {}

    def add_link(self, slug: str, snapshot: Snapshot) -> None:
        value = msgspec.json.encode(snapshot)
        if snapshot.click_limit is None and len(value) <= MAX_SNAPSHOT_BYTES:
            if len(self._snapshots) >= MAX_LINK_COUNT:
                self._snapshots.clear()
            self._snapshots[slug] = (snapshot, value)

    def resolve_redirect(self, slug: str, visitor: Visitor, event_id: str) -> Redirect | None:
        """Return a redirect whose visit is in the stream, or None to take the general path."""
        entry = self._snapshots.get(slug)
        if entry is None:
            return None
        snapshot, value = entry
        now = self._runtime.dependencies.clock()
        outcome = decide_outcome(snapshot, visitor, now, 0, random.random())
        event = create_outcome_event(snapshot, visitor, outcome, now, event_id)
        if event is None or not isinstance(outcome, Redirect):
            return None
        try:
            keys = (KEY_PREFIX + slug, STREAM_KEY)
            arguments = (value, EVENT_FIELD, msgspec.json.encode(event))
            if self._runtime.pipelined_redis.execute_command(
                "EVAL", _APPEND_IF_UNCHANGED, len(keys), *keys, *arguments
            ):
                return outcome
        except RedisError:
            # The visit may have been appended. The general path reuses `event_id`.
            pass
        self._snapshots.pop(slug, None)
        return None
