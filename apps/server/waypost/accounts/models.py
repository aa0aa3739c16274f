from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from waypost.extensions import Model


class User(Model):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email <> ''", name="email_not_empty"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # A suspended user cannot sign in, and their slugs are not found.
    suspended_at: Mapped[datetime | None]
    # Set from the deletion request until the purge removes the row.
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)
