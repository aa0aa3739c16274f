"""Limits on how often, and how many at once, a kind of request may run."""

import hashlib
import hmac
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from ipaddress import IPv6Address, ip_address, ip_network
from threading import BoundedSemaphore

from flask import request

from waypost.errors import ApiError
from waypost.runtime import get_runtime


class RateLimitError(ApiError):
    def __init__(self, name: str, retry_after_seconds: int) -> None:
        headers = {"Retry-After": str(retry_after_seconds)}
        super().__init__(429, "rate_limited", f"Rate limit {name} exceeded", headers=headers)


@dataclass(frozen=True)
class RateLimit:
    """A fixed window in Redis. A Redis outage raises, so a limit never fails open."""

    name: str
    max_count: int
    window_seconds: int

    def consume(self, subject: str) -> None:
        """Count one use by `subject`, and raise `RateLimitError` past `max_count`."""
        count, seconds_left = self._increment_count(subject, 1)
        if count > self.max_count:
            raise RateLimitError(self.name, max(seconds_left, 1))

    def refund(self, subject: str) -> None:
        """Undo one `consume`, for limits that count failures only."""
        self._increment_count(subject, -1)

    def _increment_count(self, subject: str, amount: int) -> tuple[int, int]:
        runtime = get_runtime()
        # The subject is an IP or email address, so only its keyed hash is stored.
        digest = hmac.new(runtime.settings.secret_key.encode(), subject.encode(), hashlib.sha256)
        key = f"rate:{self.name}:{digest.hexdigest()}"
        transaction = runtime.redis.pipeline()
        transaction.set(key, 0, nx=True, ex=self.window_seconds)
        transaction.incrby(key, amount)
        transaction.ttl(key)
        _, count, seconds_left = transaction.execute()
        return count, seconds_left


class ConcurrencyLimit:
    """Bounds the request threads of one process that slow work takes from the redirects."""

    def __init__(self, name: str, max_count: int) -> None:
        self.name = name
        self.max_count = max_count
        self._semaphore = BoundedSemaphore(max_count)

    @contextmanager
    def acquire_slot(self) -> Iterator[None]:
        """Raise `RateLimitError` if `max_count` slots are in use."""
        if not self._semaphore.acquire(blocking=False):
            raise RateLimitError(self.name, retry_after_seconds=1)
        try:
            yield
        finally:
            self._semaphore.release()


def get_client_address() -> str:
    """Return the client's IPv4 address, or the /64 prefix that one IPv6 subscriber controls."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((int(address), 64), strict=False))
    return str(address)
