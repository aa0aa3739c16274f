"""Moves visits from the Redis Stream to PostgreSQL in batches."""

import logging
import signal
import threading
import time
from typing import Any, cast

import click
import msgspec
from flask.cli import with_appcontext
from redis import RedisError, ResponseError
from sqlalchemy.exc import DataError, OperationalError

from waypost.realtime.events import publish_visit_counts
from waypost.runtime import Runtime, get_runtime
from waypost.visits.events import VisitEvent
from waypost.visits.storage import TargetCount, insert_visits
from waypost.visits.stream import EVENT_FIELD, STREAM_KEY

logger = logging.getLogger(__name__)

GROUP_NAME = "storage"
# Entries are claimed by idle time, so all processes share one name. Redis never expires a name.
CONSUMER_NAME = "consumer"
MAX_BATCH_SIZE = 5000
POLL_INTERVAL_SECONDS = 0.2
RETRY_DELAY_SECONDS = 1
# An entry that stays unacknowledged for this long is claimed from its crashed consumer.
CLAIM_IDLE_MILLISECONDS = 5000

Entry = tuple[bytes, dict[bytes, bytes]]

_decoder = msgspec.json.Decoder(VisitEvent)


class VisitConsumer:
    def __init__(
        self, runtime: Runtime, claim_idle_milliseconds: int = CLAIM_IDLE_MILLISECONDS
    ) -> None:
        self._runtime = runtime
        self._claim_idle_milliseconds = claim_idle_milliseconds

    def run_until(self, stop_event: threading.Event) -> None:
        while not stop_event.is_set():
            try:
                next_poll_at = time.monotonic() + POLL_INTERVAL_SECONDS
                if self.consume_batch() < MAX_BATCH_SIZE:
                    stop_event.wait(max(0, next_poll_at - time.monotonic()))
            except (RedisError, OperationalError) as error:
                logger.warning("Batch failed with %s; retrying", type(error).__name__)
                stop_event.wait(RETRY_DELAY_SECONDS)
            except Exception:
                # The batch stays pending, and newer entries are stored until it is claimed again.
                logger.exception("Batch failed unexpectedly; retrying")
                stop_event.wait(RETRY_DELAY_SECONDS)

    def consume_batch(self) -> int:
        """Store one batch, then remove it from the stream. Returns the number of entries."""
        entries = self._read_entries()
        if not entries:
            return 0
        target_counts = self._store_events(_decode_entries(entries))
        entry_ids = [entry_id for entry_id, _ in entries]
        # No MULTI, which Redis refuses at its memory limit. XAUTOCLAIM repairs a missed XACK.
        pipeline = self._runtime.redis.pipeline(transaction=False)
        pipeline.xdel(STREAM_KEY, *entry_ids)
        pipeline.xack(STREAM_KEY, GROUP_NAME, *entry_ids)
        pipeline.execute()
        publish_visit_counts(self._runtime, target_counts)
        return len(entries)

    def _read_entries(self) -> list[Entry]:
        redis = self._runtime.redis
        try:
            claimed: Any = redis.xautoclaim(
                STREAM_KEY,
                GROUP_NAME,
                CONSUMER_NAME,
                self._claim_idle_milliseconds,
                count=MAX_BATCH_SIZE,
            )
        except ResponseError as error:
            if "NOGROUP" not in str(error):
                raise
            redis.xgroup_create(STREAM_KEY, GROUP_NAME, id="0", mkstream=True)
            return self._read_entries()
        if claimed[1]:
            return cast(list[Entry], claimed[1])
        streams: Any = redis.xreadgroup(
            GROUP_NAME, CONSUMER_NAME, {STREAM_KEY: ">"}, MAX_BATCH_SIZE
        )
        return cast(list[Entry], streams[0][1]) if streams else []

    def _store_events(self, events: list[VisitEvent]) -> list[TargetCount]:
        """Bisect a batch that PostgreSQL rejects, so that only its invalid events are dropped."""
        try:
            with self._runtime.engine.begin() as connection:
                return insert_visits(connection, events)
        except DataError:
            if len(events) == 1:
                logger.error("Dropped invalid visit event_id=%r", events[0].event_id)
                return []
            middle = len(events) // 2
            return self._store_events(events[:middle]) + self._store_events(events[middle:])


def _decode_entries(entries: list[Entry]) -> list[VisitEvent]:
    events = []
    for entry_id, fields in entries:
        try:
            events.append(_decoder.decode(fields.get(EVENT_FIELD, b"")))
        except ValueError:
            logger.error("Dropped malformed stream entry_id=%s", entry_id.decode())
    return events


@click.command("consume-visits")
@with_appcontext
def consume_visits_command() -> None:
    """Store queued visits until SIGTERM or SIGINT."""
    stop_event = threading.Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: stop_event.set())
    VisitConsumer(get_runtime()).run_until(stop_event)
