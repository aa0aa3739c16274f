import datetime
from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, BeforeValidator

from waypost.schemas import ResponseSchema, create_field_error

_get_time_zone_names = cache(available_timezones)


def _check_time_zone_name(name: str) -> str:
    if name not in _get_time_zone_names():
        raise create_field_error("Choose a time zone, like Europe/Berlin")
    return name


class AnalyticsQuery(BaseModel):
    target: UUID | None = None
    range: Annotated[Literal[7, 30, 90], BeforeValidator(int)] = 7
    tz: Annotated[str, AfterValidator(_check_time_zone_name)] = "UTC"


class DailyCount(ResponseSchema):
    date: datetime.date
    visit_count: int


class AnalyticsResponse(ResponseSchema):
    total_count: int
    daily_counts: list[DailyCount]
