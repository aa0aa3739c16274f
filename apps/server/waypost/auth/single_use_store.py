"""Short-lived values in Redis, each readable once through a random token."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from typing import Generic, TypeVar, cast

import msgspec

from waypost.runtime import get_runtime

Value = TypeVar("Value", bound=msgspec.Struct)


@dataclass(frozen=True)
class SingleUseStore(Generic[Value]):
    name: str
    value_type: type[Value]
    lifetime: timedelta

    def add_value(self, value: Value) -> str:
        """Store `value`, and return the token that reads it."""
        token = secrets.token_urlsafe(32)
        get_runtime().redis.set(self._get_key(token), msgspec.json.encode(value), ex=self.lifetime)
        return token

    def pop_value(self, token: str) -> Value | None:
        """Return None if `token` is unknown, expired or already used."""
        data = cast(bytes | None, get_runtime().redis.getdel(self._get_key(token)))
        return None if data is None else msgspec.json.decode(data, type=self.value_type)

    def _get_key(self, token: str) -> str:
        return f"{self.name}:{hashlib.sha256(token.encode()).hexdigest()}"
