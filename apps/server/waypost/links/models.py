from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waypost.extensions import Model
from waypost.links.status import LinkStatus, get_link_status
from waypost.runtime import get_current_time
from waypost.slugs.models import Target, create_slug_foreign_key

RuleKind = Literal["country", "device", "language", "os"]

BROKEN_DESTINATION_FAILURE_COUNT = 2
# Holds for every link whose status can be other than "active".
RESTRICTED_LINK_CONDITION = text(
    "(start_at IS NOT NULL OR end_at IS NOT NULL OR click_limit IS NOT NULL OR NOT enabled)"
)


class TargetRule(Model):
    __tablename__ = "target_rules"
    __table_args__ = (
        CheckConstraint("kind IN ('country', 'device', 'language', 'os')", name="kind"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    link_id: Mapped[UUID] = mapped_column(ForeignKey("links.id", ondelete="CASCADE"), index=True)
    position: Mapped[int]
    kind: Mapped[RuleKind] = mapped_column(Text)
    value: Mapped[str]
    url: Mapped[str]


class Link(Target, Model):
    __tablename__ = "links"
    __table_args__ = (
        create_slug_foreign_key(),
        CheckConstraint("start_at < end_at", name="start_before_end"),
        CheckConstraint("click_limit >= 1", name="click_limit_positive"),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "owner_id", "slug", "id"),
        Index(
            "ix_links_restricted",
            "owner_id",
            "created_at",
            "id",
            postgresql_where=RESTRICTED_LINK_CONDITION,
        ),
        Index(None, "tags", postgresql_using="gin"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    title: Mapped[str | None]
    destination_url: Mapped[str]
    start_at: Mapped[datetime | None]
    end_at: Mapped[datetime | None]
    click_limit: Mapped[int | None]
    fallback_url: Mapped[str | None]
    forward_query: Mapped[bool] = mapped_column(default=False)
    rotation: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # Clicks counted by another service before an import. They are not visits.
    imported_click_count: Mapped[int] = mapped_column(BigInteger, default=0)
    # Consecutive failures of the daily destination check.
    destination_failure_count: Mapped[int] = mapped_column(default=0)
    search_text: Mapped[str] = mapped_column(
        Computed(
            "lower(' ' || slug || ' ' || coalesce(title, '') || ' ' || destination_url)",
            persisted=True,
        ),
        deferred=True,
    )

    rules: Mapped[list[TargetRule]] = relationship(
        order_by=TargetRule.position, cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def click_count(self) -> int:
        return self.slug_record.visit_count

    @property
    def status(self) -> LinkStatus:
        return get_link_status(self, self.click_count, get_current_time())

    @property
    def is_destination_broken(self) -> bool:
        return self.destination_failure_count >= BROKEN_DESTINATION_FAILURE_COUNT
