from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Text,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from waypost.extensions import Model
from waypost.runtime import get_runtime
from waypost.slugs.rules import SLUG_PATTERN

TargetType = Literal["link", "page"]


class SlugRecord(Model):
    """The namespace that links and pages share. Deleting a row deletes its target and visits."""

    __tablename__ = "slugs"
    __table_args__ = (
        CheckConstraint(f"slug ~ '^{SLUG_PATTERN}$'", name="slug_format"),
        CheckConstraint("target_type IN ('link', 'page')", name="target_type"),
        UniqueConstraint("slug"),
        Index(None, "owner_id", "target_type", "visit_count", "target_id"),
    )

    target_id: Mapped[UUID] = mapped_column(primary_key=True)
    slug: Mapped[str]
    target_type: Mapped[TargetType] = mapped_column(Text)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Kept on this narrow row, because each update rewrites the row and its index entries.
    visit_count: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # Set by an operator. Visitors get the not-found page, whatever the owner's settings are.
    blocked_at: Mapped[datetime | None]


class Target:
    """The columns that links and pages share. `slug` mirrors the `SlugRecord`, for searching."""

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    owner_id: Mapped[UUID]
    slug: Mapped[str]
    password_hash: Mapped[str | None]
    sensitive: Mapped[bool] = mapped_column(default=False)
    enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    @declared_attr
    def slug_record(cls) -> Mapped[SlugRecord]:  # noqa: N805
        return relationship(SlugRecord, lazy="joined", innerjoin=True, viewonly=True)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def short_url(self) -> str:
        return f"{get_runtime().settings.public_url}/{self.slug}"


def create_slug_foreign_key() -> ForeignKeyConstraint:
    """Return the constraint that every `Target` table lists in `__table_args__`."""
    return ForeignKeyConstraint(["id"], [SlugRecord.target_id], ondelete="CASCADE")
