"""The provider identities that are linked to users."""

import base64
import hmac

from cryptography.fernet import Fernet
from msgspec import Struct
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from waypost.accounts.models import User
from waypost.auth.models import SocialIdentity
from waypost.extensions import db
from waypost.runtime import get_runtime


class VerifiedIdentity(Struct, frozen=True):
    """What a valid ID token says about its user."""

    provider: str
    subject: str
    email: str | None
    is_email_authoritative: bool
    encrypted_refresh_token: str | None


def find_linked_user(identity: VerifiedIdentity) -> User | None:
    return db.session.scalar(
        select(User)
        .join(SocialIdentity)
        .where(SocialIdentity.provider == identity.provider)
        .where(SocialIdentity.subject == identity.subject)
    )


def link_identity(user: User, identity: VerifiedIdentity) -> None:
    """Link `identity` in the caller's transaction. An existing link gets the new refresh token."""
    statement = insert(SocialIdentity).values(
        provider=identity.provider,
        subject=identity.subject,
        user_id=user.id,
        encrypted_refresh_token=identity.encrypted_refresh_token,
    )
    latest_token = func.coalesce(
        statement.excluded.encrypted_refresh_token, SocialIdentity.encrypted_refresh_token
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[SocialIdentity.provider, SocialIdentity.subject],
            set_={"encrypted_refresh_token": latest_token},
        )
    )


def encrypt_refresh_token(refresh_token: str) -> str:
    return _create_cipher().encrypt(refresh_token.encode()).decode()


def decrypt_refresh_token(encrypted_refresh_token: str) -> str:
    return _create_cipher().decrypt(encrypted_refresh_token).decode()


def _create_cipher() -> Fernet:
    key = hmac.digest(get_runtime().settings.secret_key.encode(), b"refresh-token", "sha256")
    return Fernet(base64.urlsafe_b64encode(key))
