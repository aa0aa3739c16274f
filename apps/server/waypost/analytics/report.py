"""The analytics report of one target or a whole account."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import array

from waypost.analytics.models import QuarterHourTotal
from waypost.analytics.schemas import AnalyticsQuery, AnalyticsResponse, DailyCount
from waypost.errors import NotFoundError
from waypost.extensions import db
from waypost.runtime import get_current_time
from waypost.slugs.models import SlugRecord


def build_report(owner_id: UUID, query: AnalyticsQuery) -> AnalyticsResponse:
    target_ids = select(SlugRecord.target_id).where(SlugRecord.owner_id == owner_id)
    if query.target:
        target_ids = target_ids.where(SlugRecord.target_id == query.target)
        if db.session.scalar(target_ids) is None:
            raise NotFoundError("Target", query.target)

    zone = ZoneInfo(query.tz)
    first_day = get_current_time().astimezone(zone).date() - timedelta(days=query.range - 1)
    days = [first_day + timedelta(days=offset) for offset in range(query.range + 1)]
    midnights = [datetime.combine(day, time(), zone) for day in days]
    day_number = func.width_bucket(QuarterHourTotal.start_at, array(midnights)).label("day_number")
    rows = db.session.execute(
        select(day_number, func.sum(QuarterHourTotal.visit_count))
        .where(
            QuarterHourTotal.target_id.in_(target_ids),
            QuarterHourTotal.start_at >= midnights[0],
            QuarterHourTotal.start_at < midnights[-1],
        )
        .group_by(day_number)
    )
    counts = {number: count for number, count in rows}  # noqa: C416
    return AnalyticsResponse(
        total_count=sum(counts.values()),
        daily_counts=[
            DailyCount(date=day, visit_count=counts.get(number, 0))
            for number, day in enumerate(days[:-1], start=1)
        ],
    )
