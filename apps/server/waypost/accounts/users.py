"""User lookup."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from waypost.accounts.models import User
from waypost.extensions import db
from waypost.runtime import get_current_time


def get_or_create_user(email: str) -> User:
    """Return the user with the normalised `email`. Concurrent calls create one row."""
    db.session.execute(
        insert(User).values(email=email, created_at=get_current_time()).on_conflict_do_nothing()
    )
    return db.session.scalars(select(User).where(User.email == email)).one()
