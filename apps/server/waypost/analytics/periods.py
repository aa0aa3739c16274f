"""Calendar days in the owner's time zone."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from importlib import resources
from zoneinfo import ZoneInfo

# Zones come from the tzdata package, because some systems leave out the older names that phones
# still report, such as Asia/Calcutta.
_TZDATA = resources.files("tzdata")
TIME_ZONE_NAMES = frozenset(_TZDATA.joinpath("zones").read_text().split())


@cache
def load_time_zone(name: str) -> ZoneInfo:
    with _TZDATA.joinpath(f"zoneinfo/{name}").open("rb") as file:
        return ZoneInfo.from_file(file, key=name)


@dataclass(frozen=True)
class Period:
    first_day: date
    day_count: int
    zone: ZoneInfo

    @property
    def days(self) -> list[date]:
        return [self.first_day + timedelta(days=index) for index in range(self.day_count)]

    @property
    def start(self) -> datetime:
        return self.get_midnight(0)

    @property
    def end(self) -> datetime:
        """Exclusive."""
        return self.get_midnight(self.day_count)

    def get_midnight(self, day_index: int) -> datetime:
        """Return the first instant of a day, in UTC. `day_index` may be outside the period."""
        day = self.first_day + timedelta(days=day_index)
        return datetime.combine(day, time(), self.zone).astimezone(UTC)


def create_period_ending_today(now: datetime, day_count: int, time_zone_name: str) -> Period:
    zone = load_time_zone(time_zone_name)
    return Period(now.astimezone(zone).date() - timedelta(days=day_count - 1), day_count, zone)
