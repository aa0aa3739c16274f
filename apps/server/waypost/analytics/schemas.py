import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field

from waypost.analytics.periods import TIME_ZONE_NAMES
from waypost.schemas import ResponseSchema, create_field_error
from waypost.slugs.models import TargetType


def _check_time_zone_name(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise create_field_error("Choose a time zone, like Europe/Berlin")
    return name


class TimeZoneQuery(BaseModel):
    tz: Annotated[str, AfterValidator(_check_time_zone_name)] = "UTC"


class AnalyticsQuery(TimeZoneQuery):
    target: UUID | None = None
    range: Annotated[Literal[7, 30, 90], BeforeValidator(int)] = 7


class DailyCount(ResponseSchema):
    date: datetime.date
    visit_count: int


class VisitTrend(ResponseSchema):
    total_count: int
    previous_total_count: int = Field(description="The total of as many days before the range.")
    daily_counts: list[DailyCount]


class RankingRow(ResponseSchema):
    value: str | None = Field(description="Null for unknown or direct, and for the remainder.")
    visit_count: int
    is_remainder: bool = Field(
        default=False, description="True on the row that sums the values not listed."
    )


class AnalyticsTarget(ResponseSchema):
    slug: str
    target_type: TargetType


class AnalyticsResponse(VisitTrend):
    target: AnalyticsTarget | None = Field(description="Null for the whole account.")
    referrers: list[RankingRow] = Field(description='QR scans have the value "(qr)".')
    countries: list[RankingRow]
    operating_systems: list[RankingRow]
    browsers: list[RankingRow]
    languages: list[RankingRow]
    devices: list[RankingRow]
    destinations: list[RankingRow] = Field(description="Page views have the value null.")
    blocks: list[RankingRow] = Field(
        description="Taps on a page's blocks, by label; null for deleted blocks. They count in no "
        "other figure."
    )
