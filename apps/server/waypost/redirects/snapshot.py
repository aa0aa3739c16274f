"""The cacheable form of a link or page: everything that the redirect decision reads."""

from datetime import datetime

from msgspec import Struct


class RuleSnapshot(Struct, frozen=True):
    kind: str
    value: str
    url: str


class RotationSnapshot(Struct, frozen=True):
    url: str
    weight: int


class Snapshot(Struct, frozen=True, omit_defaults=True):
    id: str
    # Changes on every save.
    updated_at: datetime
    # None for a page.
    destination_url: str | None = None
    enabled: bool = True
    password_hash: str | None = None
    sensitive: bool = False
    start_at: datetime | None = None
    end_at: datetime | None = None
    click_limit: int | None = None
    fallback_url: str | None = None
    forward_query: bool = False
    rules: tuple[RuleSnapshot, ...] = ()
    rotation: tuple[RotationSnapshot, ...] = ()

    @property
    def has_gate(self) -> bool:
        return self.sensitive or self.password_hash is not None
