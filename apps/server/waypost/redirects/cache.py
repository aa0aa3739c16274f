"""The Redis cache of snapshots.

A writer replaces the snapshot with a tombstone before its commit and again after it. A reader
fills only an absent key, and only while its read is younger than a tombstone's lifetime. So a
read that raced with a write cannot put the previous version back.
"""

import logging
import time
from collections.abc import Callable, Sequence
from contextlib import suppress

import msgspec
from redis import RedisError

from waypost.extensions import db
from waypost.pipelined_redis import PipelinedRedis
from waypost.redirects.snapshot import Snapshot
from waypost.runtime import get_runtime

logger = logging.getLogger(__name__)

KEY_PREFIX = "snapshot:"
TOMBSTONE = b""
SNAPSHOT_TTL_SECONDS = 3600
TOMBSTONE_TTL_SECONDS = 10
MAX_FILL_DELAY_SECONDS = 2
TOMBSTONE_BATCH_SIZE = 1000

_SET_ALL_KEYS = "for _, key in ipairs(KEYS) do redis.call('SET', key, ARGV[1], 'EX', ARGV[2]) end"
_decoder = msgspec.json.Decoder(Snapshot)


def get_cached_snapshot(redis: PipelinedRedis, slug: str) -> Snapshot | None:
    """Return None on a miss, on a tombstone, and when Redis is unavailable."""
    try:
        value = redis.execute_command("GET", KEY_PREFIX + slug)
    except RedisError:
        return None
    return _decoder.decode(value) if value else None


def fill_cache(
    redis: PipelinedRedis, slug: str, load: Callable[[], Snapshot | None]
) -> Snapshot | None:
    """Call `load` and cache its result. Unknown slugs are not cached, which bounds the cache."""
    started_at = time.monotonic()
    snapshot = load()
    if snapshot and time.monotonic() - started_at < MAX_FILL_DELAY_SECONDS:
        with suppress(RedisError):
            value = msgspec.json.encode(snapshot)
            redis.execute_command("SET", KEY_PREFIX + slug, value, "NX", "EX", SNAPSHOT_TTL_SECONDS)
    return snapshot


def commit_with_invalidation(slugs: Sequence[str]) -> None:
    """Commit the session. Raises `RedisError` before the commit if Redis is unavailable."""
    db.session.flush()
    _write_tombstones(slugs)
    db.session.commit()
    try:
        _write_tombstones(slugs)
    except RedisError:
        logger.warning("Second tombstone write failed for slug_count=%d", len(slugs))


def _write_tombstones(slugs: Sequence[str]) -> None:
    redis = get_runtime().redis
    for start_index in range(0, len(slugs), TOMBSTONE_BATCH_SIZE):
        batch = slugs[start_index : start_index + TOMBSTONE_BATCH_SIZE]
        keys = [KEY_PREFIX + slug for slug in batch]
        redis.eval(_SET_ALL_KEYS, len(keys), *keys, TOMBSTONE, TOMBSTONE_TTL_SECONDS)
