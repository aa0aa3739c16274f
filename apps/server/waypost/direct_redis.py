"""A minimal Redis client for the redirect path."""

import threading
from typing import Any

from redis import ConnectionPool


class DirectRedis(threading.local):
    """Sends commands on one redis-py connection per thread.

    `Redis` checks a connection out of its pool and probes the socket for every command, which
    costs more than the rest of a redirect.
    """

    def __init__(self, pool: ConnectionPool) -> None:
        self._connection = pool.connection_class(**pool.connection_kwargs)

    def execute_command(self, *arguments: str | bytes | int) -> Any:
        """Raises `RedisError` on failure, and reconnects on the next call."""
        self._connection.send_command(*arguments)
        return self._connection.read_response()
