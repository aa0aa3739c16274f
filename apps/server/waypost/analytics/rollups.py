"""The statements that keep the rollups in step with inserted visits."""

from sqlalchemy import CTE, func, literal_column, select
from sqlalchemy.dialects.postgresql import Insert, insert

from waypost.analytics.models import QuarterHourTotal


def build_rollup_statements(visits: CTE) -> list[Insert]:
    """`visits` holds the new rows. The statements run as part of the one that inserts them."""
    start_at = func.date_bin(
        literal_column("interval '15 minutes'"), visits.c.at, literal_column("timestamptz 'epoch'")
    )
    totals = insert(QuarterHourTotal).from_select(
        ["target_id", "start_at", "visit_count"],
        select(visits.c.target_id, start_at, func.count())
        .where(visits.c.block_id.is_(None))
        .group_by(visits.c.target_id, start_at),
    )
    return [
        totals.on_conflict_do_update(
            index_elements=["target_id", "start_at"],
            set_={"visit_count": QuarterHourTotal.visit_count + totals.excluded.visit_count},
        )
    ]
