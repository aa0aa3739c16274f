from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waypost.extensions import Model


class QuarterHourTotal(Model):
    """Visits per target and 15 minutes. Every time zone's midnight is on such a boundary."""

    __tablename__ = "quarter_hour_totals"

    target_id: Mapped[UUID] = mapped_column(
        ForeignKey("slugs.target_id", ondelete="CASCADE"), primary_key=True
    )
    start_at: Mapped[datetime] = mapped_column(primary_key=True)
    visit_count: Mapped[int]
