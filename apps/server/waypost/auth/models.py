from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waypost.accounts.models import User
from waypost.extensions import Model


class SignInCode(Model):
    """The latest code sent to an email address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class UserSession(Model):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SocialIdentity(Model):
    """A Google or Apple account that signs in to a user."""

    __tablename__ = "social_identities"

    provider: Mapped[str] = mapped_column(primary_key=True)
    # The `sub` claim, which is stable when the provider account's email changes.
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Stored only to revoke it when the user is deleted.
    encrypted_refresh_token: Mapped[str | None]
