"""Relays published visit counts to their owners' sockets."""

import logging
import threading
import time
from collections import defaultdict
from uuid import UUID

from flask_socketio import SocketIO
from redis import RedisError
from redis.client import PubSub
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from waypost.auth.models import UserSession
from waypost.realtime.events import VISIT_COUNTS_CHANNEL, decode_visit_counts
from waypost.runtime import Runtime

logger = logging.getLogger(__name__)

# Carries `{target_id: visit_count}`.
VISIT_COUNTS_EVENT = "visit_counts"
# Tells a client that it may have missed counts.
REFETCH_EVENT = "refetch"

# A socket gets at most one event per interval, however many visits arrive.
INTERVAL_SECONDS = 0.5
# Past this many changed targets, refetching the visible ones is less data than listing them.
MAX_TARGETS_PER_EVENT = 500

CountsByOwner = dict[UUID, dict[str, int]]


class Broadcaster:
    def __init__(self, runtime: Runtime, socketio: SocketIO) -> None:
        self._runtime = runtime
        self._socketio = socketio
        self._session_ids_by_socket: dict[str, UUID] = {}

    def add_socket(self, socket_id: str, session_id: UUID) -> None:
        self._session_ids_by_socket[socket_id] = session_id

    def remove_socket(self, socket_id: str) -> None:
        self._session_ids_by_socket.pop(socket_id, None)

    def run_until(self, stop_event: threading.Event) -> None:
        while not stop_event.is_set():
            try:
                with self.subscribe() as subscription:
                    self._socketio.emit(REFETCH_EVENT)
                    while not stop_event.is_set():
                        self.relay_interval(subscription)
            except (RedisError, SQLAlchemyError) as error:
                logger.warning("Relaying failed with %s; retrying", type(error).__name__)
                stop_event.wait(INTERVAL_SECONDS)
            except Exception:
                # The process would outlive this thread, and keep the sockets of revoked sessions.
                logger.exception("Relaying failed unexpectedly; retrying")
                stop_event.wait(INTERVAL_SECONDS)

    def subscribe(self) -> PubSub:
        subscription = self._runtime.redis.pubsub(ignore_subscribe_messages=True)
        subscription.subscribe(VISIT_COUNTS_CHANNEL)
        return subscription

    def relay_interval(self, subscription: PubSub) -> None:
        """Collect counts for one interval, then send them to the sockets that are still valid."""
        counts_by_owner = _collect_counts(subscription)
        sockets = self._session_ids_by_socket.copy()
        owner_ids = self._get_owners_of_valid_sessions(set(sockets.values())) if sockets else {}
        for socket_id, session_id in sockets.items():
            if session_id not in owner_ids:
                self._socketio.server.disconnect(socket_id)  # type: ignore[union-attr]
            elif counts := counts_by_owner.get(owner_ids[session_id]):
                if len(counts) > MAX_TARGETS_PER_EVENT:
                    self._socketio.emit(REFETCH_EVENT, to=socket_id)
                else:
                    self._socketio.emit(VISIT_COUNTS_EVENT, counts, to=socket_id)

    def _get_owners_of_valid_sessions(self, session_ids: set[UUID]) -> dict[UUID, UUID]:
        query = select(UserSession.id, UserSession.user_id).where(
            UserSession.id.in_(session_ids),
            UserSession.expires_at > self._runtime.dependencies.clock(),
        )
        with self._runtime.engine.connect() as connection:
            return {row.id: row.user_id for row in connection.execute(query)}


def _collect_counts(subscription: PubSub) -> CountsByOwner:
    counts_by_owner: CountsByOwner = defaultdict(dict)
    deadline = time.monotonic() + INTERVAL_SECONDS
    while (timeout := deadline - time.monotonic()) > 0:
        message = subscription.get_message(timeout=timeout)
        for target in decode_visit_counts(message["data"]) if message else []:
            counts, target_id = counts_by_owner[target.owner_id], str(target.target_id)
            # Several consumers may publish out of order.
            counts[target_id] = max(target.visit_count, counts.get(target_id, 0))
    return counts_by_owner
