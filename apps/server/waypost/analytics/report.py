"""The analytics report of one target or a whole account."""

from uuid import UUID

from sqlalchemy import select

from waypost.analytics.counting import RankedValue, VisitCounter, open_visit_counter
from waypost.analytics.dimensions import Dimension
from waypost.analytics.periods import Period, create_period_ending_today
from waypost.analytics.schemas import (
    AnalyticsQuery,
    AnalyticsResponse,
    AnalyticsTarget,
    DailyCount,
    RankingRow,
    VisitTrend,
)
from waypost.analytics.scopes import Scope
from waypost.errors import NotFoundError
from waypost.extensions import db
from waypost.pages.models import Block
from waypost.runtime import get_current_time
from waypost.slugs.models import SlugRecord

# The values that a ranking lists before its remainder row.
RANKING_SIZE = 25
BLOCK_LABEL_FIELDS = ("label", "title", "alt", "name")

RANKING_DIMENSIONS: dict[str, Dimension] = {
    "referrers": "referrer",
    "countries": "country",
    "operating_systems": "os",
    "browsers": "browser",
    "languages": "language",
    "devices": "device",
    "destinations": "destination",
}


def build_report(
    owner_id: UUID, query: AnalyticsQuery, ranking_size: int = RANKING_SIZE
) -> AnalyticsResponse:
    target = _get_owned_slug(owner_id, query.target) if query.target else None
    scope = Scope.from_target(target.target_id) if target else Scope.from_account(owner_id)
    period = create_period_ending_today(get_current_time(), query.range, query.tz)
    with open_visit_counter(scope) as counter:
        trend = build_trend(counter, period)
        rankings = counter.rank_values(
            list(RANKING_DIMENSIONS.values()), period.start, period.end, ranking_size
        )
        is_page = target is not None and target.target_type == "page"
        blocks = _rank_blocks(counter, period, scope.id) if is_page else []
    return AnalyticsResponse(
        **dict(trend),
        **{
            field_name: _append_remainder(rankings[dimension], trend.total_count)
            for field_name, dimension in RANKING_DIMENSIONS.items()
        },
        target=AnalyticsTarget.model_validate(target) if target else None,
        blocks=blocks,
    )


def build_trend(counter: VisitCounter, period: Period) -> VisitTrend:
    day_indexes = [-period.day_count, *range(period.day_count + 1)]
    previous_count, *counts = counter.count_intervals(list(map(period.get_midnight, day_indexes)))
    return VisitTrend(
        total_count=sum(counts),
        previous_total_count=previous_count,
        daily_counts=[
            DailyCount(date=day, visit_count=count)
            for day, count in zip(period.days, counts, strict=True)
        ],
    )


def _get_owned_slug(owner_id: UUID, target_id: UUID) -> SlugRecord:
    record = db.session.scalar(select(SlugRecord).filter_by(owner_id=owner_id, target_id=target_id))
    if record is None:
        raise NotFoundError("Target", target_id)
    return record


def _rank_blocks(counter: VisitCounter, period: Period, page_id: UUID) -> list[RankingRow]:
    blocks = db.session.scalars(select(Block).filter_by(page_id=page_id))
    labels: dict[str | None, str] = {str(block.id): _get_block_label(block) for block in blocks}
    taps = counter.rank_values(["block"], period.start, period.end, limit=None)["block"]
    rows = [
        RankingRow(value=labels[key], visit_count=count) for key, count in taps if key in labels
    ]
    if deleted_count := sum(count for key, count in taps if key not in labels):
        rows.append(RankingRow(value=None, visit_count=deleted_count))
    return rows


def _get_block_label(block: Block) -> str:
    texts = filter(None, map(block.data.get, BLOCK_LABEL_FIELDS))
    return next(texts, block.type.replace("_", " ").capitalize())


def _append_remainder(values: list[RankedValue], total_count: int) -> list[RankingRow]:
    rows = [RankingRow(value=value, visit_count=count) for value, count in values]
    if remainder := total_count - sum(row.visit_count for row in rows):
        rows.append(RankingRow(value=None, visit_count=remainder, is_remainder=True))
    return rows
