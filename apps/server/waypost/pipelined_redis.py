"""The Redis client of the redirect path."""

import threading
from collections.abc import Sequence
from queue import SimpleQueue
from typing import Any, NamedTuple

from redis import ConnectionPool, ResponseError

Command = tuple[str | bytes | int, ...]


class Request(NamedTuple):
    command: Command
    reply_queue: SimpleQueue[Any]


class PipelinedRedis:
    """Sends the commands of concurrent requests together, on one redis-py connection.

    With `Redis`, each command pays for a pool checkout and its own system calls, which cost more
    than the rest of a redirect. The sender is a thread, so an instance does not survive a fork.
    """

    def __init__(self, pool: ConnectionPool) -> None:
        self._connection = pool.connection_class(**pool.connection_kwargs)
        self._requests: SimpleQueue[Request | None] = SimpleQueue()
        threading.Thread(target=self._send_until_closed, daemon=True).start()

    def execute_command(self, *command: str | bytes | int) -> Any:
        """Wait for the reply. Raises `RedisError` on failure; the next call reconnects."""
        request = Request(command, SimpleQueue())
        self._requests.put(request)
        reply = request.reply_queue.get()
        if isinstance(reply, Exception):
            raise reply
        return reply

    def close(self) -> None:
        """Call once no command is in progress."""
        self._requests.put(None)

    def _send_until_closed(self) -> None:
        while first_request := self._requests.get():
            waiting_requests = [self._requests.get() for _ in range(self._requests.qsize())]
            batch = [first_request, *filter(None, waiting_requests)]
            replies = self._send_commands([request.command for request in batch])
            for request, reply in zip(batch, replies, strict=True):
                request.reply_queue.put(reply)
        self._connection.disconnect()

    def _send_commands(self, commands: Sequence[Command]) -> list[Any]:
        """Return a reply or an exception per command."""
        try:
            self._connection.send_packed_command(self._connection.pack_commands(commands))
            return [self._read_reply() for _ in commands]
        except Exception as error:
            # Unread replies would otherwise be given to the next batch.
            self._connection.disconnect()
            return [error] * len(commands)

    def _read_reply(self) -> Any:
        try:
            return self._connection.read_response()
        except ResponseError as error:
            return error
