"""Uploads: their files, their rows and who may attach them."""

import secrets
from collections.abc import Iterable, Mapping
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from waypost.errors import InvalidFieldsError
from waypost.extensions import db
from waypost.media.images import convert_image
from waypost.media.models import MediaFile
from waypost.media.schemas import ImagePurpose
from waypost.runtime import get_current_time, get_runtime

MEDIA_URL_PREFIX = "/app/media"


def store_image(owner_id: UUID, content: bytes, purpose: ImagePurpose) -> MediaFile:
    image = convert_image(content, purpose)
    media_file = MediaFile(
        path=f"{secrets.token_hex(16)}.{image.format}",
        owner_id=owner_id,
        width=image.width,
        height=image.height,
        created_at=get_current_time(),
    )
    # The row comes first, so that the clean-up also finds the file of an interrupted upload.
    db.session.add(media_file)
    db.session.commit()
    directory = get_media_directory()
    directory.mkdir(parents=True, exist_ok=True)
    (directory / media_file.path).write_bytes(image.content)
    return media_file


def require_owned_media(owner_id: UUID, paths_by_field: Mapping[str, str | None]) -> None:
    """Raise a 422 on each field whose path is not an upload of `owner_id`.

    Call it in the transaction that stores the paths: its row locks hold off the clean-up.
    """
    paths = {path for path in paths_by_field.values() if path is not None}
    if not paths:
        return
    owned_paths = set(
        db.session.scalars(
            select(MediaFile.path)
            .where(MediaFile.owner_id == owner_id, MediaFile.path.in_(paths))
            .with_for_update(read=True, key_share=True)
        )
    )
    if missing_paths := paths - owned_paths:
        fields = [field for field, path in paths_by_field.items() if path in missing_paths]
        raise InvalidFieldsError({field: ["Choose this image again"] for field in fields})


def get_owner_media_paths(owner_id: UUID) -> list[str]:
    return list(db.session.scalars(select(MediaFile.path).where(MediaFile.owner_id == owner_id)))


def delete_media_files(paths: Iterable[str]) -> None:
    """Delete files from the media directory. Call it after the deletion of their rows commits."""
    directory = get_media_directory()
    for path in paths:
        (directory / path).unlink(missing_ok=True)


def get_media_directory() -> Path:
    return get_runtime().settings.media_directory.absolute()


def get_media_url(path: str) -> str:
    return f"{get_runtime().settings.public_url}{MEDIA_URL_PREFIX}/{path}"
