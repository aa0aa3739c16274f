"""An operator's actions against abuse. Each applies to visitors as soon as it returns."""

from waypost.accounts.models import User
from waypost.accounts.users import lock_user_slugs
from waypost.auth.sessions import end_user_sessions
from waypost.extensions import db
from waypost.redirects.cache import commit_with_invalidation
from waypost.runtime import get_current_time
from waypost.slugs.models import SlugRecord


def block_slug(record: SlugRecord) -> None:
    record.blocked_at = get_current_time()
    commit_with_invalidation([record.slug])


def unblock_slug(record: SlugRecord) -> None:
    record.blocked_at = None
    # No invalidation: a slug that is not found is never cached.
    db.session.commit()


def suspend_user(user: User) -> int:
    """End the user's sessions and disable their slugs. Returns the number of slugs."""
    slugs = lock_user_slugs(user.id)
    user.suspended_at = get_current_time()
    end_user_sessions(user.id)
    commit_with_invalidation(slugs)
    return len(slugs)


def restore_user(user: User) -> None:
    """Undo `suspend_user`. Slugs that were blocked individually stay blocked."""
    user.suspended_at = None
    db.session.commit()
