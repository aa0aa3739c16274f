from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from waypost.analytics.dimensions import Dimension
from waypost.extensions import Model

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


class RollupCursor(Model):
    """The progress of one scope's rollups. A scope is a target or a whole account.

    The rollups hold exactly the scope's visits with `at < rolled_up_until`. Later visits, and all
    visits of a scope without a cursor, are read from the raw rows.
    """

    __tablename__ = "rollup_cursors"
    __table_args__ = (CheckConstraint("scope_id = coalesce(target_id, owner_id)", name="scope"),)

    scope_id: Mapped[UUID] = mapped_column(primary_key=True)
    # One of the two is set, so that deleting the account or the target deletes its rollups.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    target_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("slugs.target_id", ondelete="CASCADE"), unique=True
    )
    rolled_up_until: Mapped[datetime] = mapped_column(server_default=text("'1970-01-01 00:00+00'"))
    # Visits stored since an account's cursor last advanced. A target has its own visit counter.
    pending_count: Mapped[int] = mapped_column(server_default="0")


class Rollup:
    scope_id: Mapped[UUID] = mapped_column(
        ForeignKey(RollupCursor.scope_id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    visit_count: Mapped[int] = mapped_column(BigInteger, sort_order=1)


class QuarterHourTotal(Rollup, Model):
    """Visits per 15 minutes. Every time zone's midnight is on such a boundary."""

    __tablename__ = "quarter_hour_totals"

    start_at: Mapped[datetime] = mapped_column(primary_key=True)


class DimensionTotal(Rollup, Model):
    """Visits per UTC day and value of a dimension."""

    __tablename__ = "dimension_totals"

    dimension: Mapped[Dimension] = mapped_column(Text, primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    # Bytewise comparison keeps the index cheap in a database with a linguistic collation.
    value: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
