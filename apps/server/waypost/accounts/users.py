"""User lookup and locking."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from waypost.accounts.models import User
from waypost.extensions import db
from waypost.runtime import get_current_time
from waypost.slugs.models import SlugRecord


def get_or_create_user(email: str) -> User:
    """Return the user with the normalised `email`. Concurrent calls create one row."""
    db.session.execute(
        insert(User).values(email=email, created_at=get_current_time()).on_conflict_do_nothing()
    )
    return db.session.scalars(select(User).where(User.email == email)).one()


def lock_user_slugs(user_id: UUID) -> Sequence[str]:
    """Return all of the user's slugs. None is added or renamed until the transaction ends."""
    slugs = select(SlugRecord.slug).where(SlugRecord.owner_id == user_id)
    # The slugs before the user, by target_id: the visit consumer's order, to prevent a deadlock.
    locked_slugs = slugs.order_by(SlugRecord.target_id).with_for_update().subquery()
    db.session.execute(select(func.count()).select_from(locked_slugs))
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update())
    return db.session.scalars(slugs).all()
