from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from waypost.accounts.models import User
from waypost.extensions import db
from waypost.media.storage import delete_media_files, get_owner_media_paths
from waypost.slugs.models import SlugRecord

# Short transactions, because the visit consumer waits for a slug's row lock.
PURGE_BATCH_SIZE = 500


@shared_task
def purge_deleted_users() -> None:
    """Remove the rows and files of deleted users. The next run resumes an interrupted one."""
    for user_id in db.session.scalars(select(User.id).where(User.deleted_at.is_not(None))).all():
        _delete_targets(user_id)
        delete_media_files(get_owner_media_paths(user_id))
        db.session.execute(delete(User).where(User.id == user_id))
        db.session.commit()


def _delete_targets(owner_id: UUID) -> None:
    """The foreign keys cascade, and the consumer discards queued visits whose target is gone."""
    batch = (
        select(SlugRecord.target_id)
        .where(SlugRecord.owner_id == owner_id)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while target_ids := db.session.scalars(batch).all():
        db.session.execute(delete(SlugRecord).where(SlugRecord.target_id.in_(target_ids)))
        db.session.commit()
