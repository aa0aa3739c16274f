"""The Redis Stream that carries visits from the web processes to the consumers."""

import msgspec
from redis import RedisError

from waypost.runtime import Runtime
from waypost.visits.events import VisitEvent
from waypost.visits.storage import insert_visits

STREAM_KEY = "visits"
EVENT_FIELD = b"event"


def record_visit(runtime: Runtime, event: VisitEvent) -> None:
    """Append `event` to the stream, or store it directly when Redis is unavailable."""
    try:
        runtime.pipelined_redis.execute_command(
            "XADD", STREAM_KEY, "*", EVENT_FIELD, msgspec.json.encode(event)
        )
    except RedisError:
        # The append may have succeeded before the error; `event_id` makes the repeat harmless.
        with runtime.engine.begin() as connection:
            insert_visits(connection, [event])
