"""Account deletion. `waypost.accounts.tasks` then purges the rows, which can number millions."""

import logging

from celery.exceptions import OperationalError as BrokerError
from sqlalchemy import Text, cast, delete, func, update

from waypost.accounts.models import User
from waypost.accounts.tasks import purge_deleted_users
from waypost.accounts.users import lock_user_slugs
from waypost.auth.models import SignInCode, SocialIdentity
from waypost.auth.sessions import end_user_sessions
from waypost.auth.tasks import revoke_provider_token
from waypost.extensions import db
from waypost.redirects.cache import commit_with_invalidation
from waypost.runtime import get_current_time
from waypost.slugs.models import SlugRecord

logger = logging.getLogger(__name__)


def delete_user(user: User) -> None:
    """Free the email and slugs of `user`, revoke every token, and enqueue the purge."""
    slugs = lock_user_slugs(user.id)
    _delete_credentials(user)
    # Replacing the two unique names frees them at once. A slug's id could already be a slug.
    user.email = str(user.id)
    db.session.execute(
        update(SlugRecord)
        .where(SlugRecord.owner_id == user.id)
        .values(slug=cast(func.gen_random_uuid(), Text)),
        execution_options={"synchronize_session": False},
    )
    user.deleted_at = user.suspended_at = get_current_time()
    commit_with_invalidation(slugs)
    try:
        purge_deleted_users.delay()
    except BrokerError:
        logger.warning("The purge of user_id=%s is left to the scheduler", user.id)


def _delete_credentials(user: User) -> None:
    end_user_sessions(user.id)
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    identities = db.session.scalars(
        delete(SocialIdentity).where(SocialIdentity.user_id == user.id).returning(SocialIdentity)
    )
    # Before the commit, so that a broker outage cannot lose the only copy of a token.
    for identity in identities.all():
        if identity.encrypted_refresh_token:
            revoke_provider_token.delay(identity.provider, identity.encrypted_refresh_token)
