from datetime import datetime
from typing import Any, Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waypost.extensions import Model
from waypost.links.models import Link
from waypost.media.models import create_media_path_column
from waypost.media.storage import get_media_url
from waypost.qr_codes.payloads import QrTemplate
from waypost.redirects.visitor import QR_MARKER

ErrorCorrectionLevel = Literal["L", "M", "Q", "H"]
QrFrame = Literal["none", "outline", "footer", "header"]
QrLinkState = Literal["connected", "renamed", "deleted"]


def get_scan_url(link: Link) -> str:
    """Return the short URL with the marker that counts a visit as a QR scan."""
    return f"{link.short_url}?{QR_MARKER}"


class QrCode(Model):
    __tablename__ = "qr_codes"
    __table_args__ = (
        CheckConstraint(f"ecc IN {get_args(ErrorCorrectionLevel)}", name="ecc"),
        CheckConstraint(f"frame IN {get_args(QrFrame)}", name="frame"),
        CheckConstraint("logo_path IS NULL OR ecc = 'H'", name="logo_requires_ecc_h"),
        CheckConstraint("link_id IS NULL OR template = 'url'", name="link_requires_url_template"),
        Index(None, "owner_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    template: Mapped[QrTemplate] = mapped_column(Text)
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    fg: Mapped[str]
    fg2: Mapped[str | None]
    gradient_angle: Mapped[int | None]
    bg: Mapped[str]
    logo_path: Mapped[str | None] = create_media_path_column()
    ecc: Mapped[ErrorCorrectionLevel] = mapped_column(Text)
    frame: Mapped[QrFrame] = mapped_column(Text)
    caption: Mapped[str]
    link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("links.id", ondelete="SET NULL"), index=True
    )
    # Whether `payload` holds a link's scan URL. It stays true after that link is deleted.
    is_trackable: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    link: Mapped[Link | None] = relationship(lazy="selectin")

    @property
    def logo_url(self) -> str | None:
        return get_media_url(self.logo_path) if self.logo_path else None

    @property
    def link_state(self) -> QrLinkState | None:
        """Whether the encoded URL still reaches the link. None for a code that is not trackable."""
        if not self.is_trackable:
            return None
        if self.link is None:
            return "deleted"
        return "connected" if self.payload["url"] == get_scan_url(self.link) else "renamed"
