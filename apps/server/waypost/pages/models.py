from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Enum, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waypost.extensions import Model
from waypost.media.models import create_media_path_column
from waypost.media.storage import get_media_url
from waypost.pages.blocks import BLOCK_SCHEMAS
from waypost.slugs.models import Target, create_slug_foreign_key

PageStatus = Literal["active", "disabled"]


class Block(Model):
    __tablename__ = "blocks"

    # The client chooses `id`, so it is unique within one page only.
    page_id: Mapped[UUID] = mapped_column(
        ForeignKey("pages.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    type: Mapped[str] = mapped_column(
        Enum(*BLOCK_SCHEMAS, name="type", native_enum=False, create_constraint=True)
    )
    data: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Mirrors `data["path"]` of an image block, as a foreign key.
    image_path: Mapped[str | None] = create_media_path_column()
    hidden: Mapped[bool]
    start_at: Mapped[datetime | None]
    end_at: Mapped[datetime | None]


class Page(Target, Model):
    __tablename__ = "pages"
    __table_args__ = (create_slug_foreign_key(), Index(None, "owner_id", "created_at", "id"))

    title: Mapped[str]
    theme: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    avatar_path: Mapped[str | None] = create_media_path_column()
    seo_title: Mapped[str | None]
    seo_description: Mapped[str | None]
    seo_image_path: Mapped[str | None] = create_media_path_column()

    blocks: Mapped[list[Block]] = relationship(
        order_by=Block.position, cascade="all, delete-orphan"
    )

    @property
    def status(self) -> PageStatus:
        return "active" if self.enabled else "disabled"

    @property
    def view_count(self) -> int:
        return self.slug_record.visit_count

    @property
    def avatar_url(self) -> str | None:
        return get_media_url(self.avatar_path) if self.avatar_path else None
