"""All-time tap counts per block and destination, kept in step with the inserted visits."""

from uuid import UUID

from sqlalchemy import CTE, BigInteger, ForeignKey, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Mapped, mapped_column

from waypost.extensions import Model, db
from waypost.pages.models import Block


class TapTotal(Model):
    # No foreign key to the block: a tap can be stored after its block is deleted.
    __tablename__ = "tap_totals"

    target_id: Mapped[UUID] = mapped_column(
        ForeignKey("slugs.target_id", ondelete="CASCADE"), primary_key=True
    )
    block_id: Mapped[UUID] = mapped_column(primary_key=True)
    destination_url: Mapped[str] = mapped_column(primary_key=True)
    tap_count: Mapped[int] = mapped_column(BigInteger)


def build_tap_total_statement(visits: CTE) -> Insert:
    """Return the statement that adds the taps among the new rows in `visits`."""
    key_columns = (visits.c.target_id, visits.c.block_id, visits.c.destination_url)
    statement = insert(TapTotal).from_select(
        ["target_id", "block_id", "destination_url", "tap_count"],
        select(*key_columns, func.count())
        .where(visits.c.block_id.is_not(None), visits.c.destination_url.is_not(None))
        .group_by(*key_columns),
    )
    return statement.on_conflict_do_update(
        index_elements=["target_id", "block_id", "destination_url"],
        set_={"tap_count": TapTotal.tap_count + statement.excluded.tap_count},
    )


def get_tap_totals(page_id: UUID) -> list[TapTotal]:
    """Return the totals of the blocks that the page has now."""
    statement = (
        select(TapTotal)
        .join(Block, (Block.page_id == TapTotal.target_id) & (Block.id == TapTotal.block_id))
        .where(TapTotal.target_id == page_id)
        .order_by(TapTotal.tap_count.desc())
    )
    return list(db.session.scalars(statement))
