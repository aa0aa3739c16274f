"""The status of a link."""

from datetime import datetime
from typing import Literal, Protocol

LinkStatus = Literal["active", "scheduled", "expired", "disabled"]


class Availability(Protocol):
    @property
    def enabled(self) -> bool: ...
    @property
    def start_at(self) -> datetime | None: ...
    @property
    def end_at(self) -> datetime | None: ...
    @property
    def click_limit(self) -> int | None: ...


def get_link_status(link: Availability, click_count: int, now: datetime) -> LinkStatus:
    if link.start_at is not None and now < link.start_at:
        return "scheduled"
    if link.end_at is not None and now > link.end_at:
        return "expired"
    if link.click_limit is not None and click_count >= link.click_limit:
        return "expired"
    return "active" if link.enabled else "disabled"
