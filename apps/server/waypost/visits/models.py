from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from waypost.extensions import Model
from waypost.slugs.models import TargetType


class Visit(Model):
    """A click on a link, a view of a page, or (with `block_id`) a tap on a page's block."""

    __tablename__ = "visits"
    __table_args__ = (Index(None, "target_id", "at"), Index(None, "owner_id", "at"))

    id: Mapped[int] = mapped_column(BigInteger, Identity())
    event_id: Mapped[UUID] = mapped_column(primary_key=True)
    target_id: Mapped[UUID] = mapped_column(ForeignKey("slugs.target_id", ondelete="CASCADE"))
    target_type: Mapped[TargetType] = mapped_column(Text)
    owner_id: Mapped[UUID]
    at: Mapped[datetime]
    country: Mapped[str | None]
    os: Mapped[str | None]
    browser: Mapped[str | None]
    device: Mapped[str]
    language: Mapped[str | None]
    referrer_host: Mapped[str | None]
    destination_url: Mapped[str | None]
    is_qr_scan: Mapped[bool]
    block_id: Mapped[UUID | None]
