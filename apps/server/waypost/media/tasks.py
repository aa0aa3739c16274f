from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, exists, select

from waypost.extensions import Model, db
from waypost.media.models import MediaFile
from waypost.media.storage import delete_media_files
from waypost.runtime import get_current_time

# An unsaved edit on a phone can reference an upload for this long.
UNUSED_MEDIA_RETENTION = timedelta(days=7)
DELETE_BATCH_SIZE = 1000


@shared_task
def delete_unused_media() -> None:
    """Delete the uploads past their retention that no foreign key references."""
    referencing_columns = [
        foreign_key.parent
        for table in Model.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is MediaFile.__table__
    ]
    unused_paths = (
        select(MediaFile.path)
        .where(MediaFile.created_at < get_current_time() - UNUSED_MEDIA_RETENTION)
        .where(*(~exists().where(column == MediaFile.path) for column in referencing_columns))
        .limit(DELETE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while paths := db.session.scalars(unused_paths).all():
        db.session.execute(delete(MediaFile).where(MediaFile.path.in_(paths)))
        db.session.commit()
        delete_media_files(paths)
