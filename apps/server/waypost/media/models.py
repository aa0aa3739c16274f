from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from waypost.extensions import Model


class MediaFile(Model):
    """An uploaded image. `path` is its file name in the media directory."""

    __tablename__ = "media_files"

    path: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]


def create_media_path_column() -> MappedColumn[str | None]:
    """Return a column that references an upload, which keeps the clean-up from deleting it."""
    # Deferred, because deleting a user cascades to the uploads and their referrers in any order.
    return mapped_column(
        ForeignKey(MediaFile.path, deferrable=True, initially="DEFERRED"), index=True
    )
