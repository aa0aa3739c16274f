"""The lifecycle that links and pages share: claim a slug, change, delete."""

from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from waypost.analytics.rollups import subtract_target_from_account
from waypost.errors import ApiError, NotFoundError
from waypost.extensions import db
from waypost.redirects.cache import commit_with_invalidation
from waypost.redirects.passwords import hash_password
from waypost.runtime import get_current_time
from waypost.slugs.models import SlugRecord, Target, TargetType
from waypost.slugs.rules import generate_slug

TargetModel = TypeVar("TargetModel", bound=Target)


class SlugTakenError(ApiError):
    def __init__(self, slug: str) -> None:
        super().__init__(409, "slug_taken", f"slug {slug!r} is in use", {"slug": ["Slug taken"]})


def add_target(target: Target, target_type: TargetType, owner_id: UUID, slug: str | None) -> None:
    """Add a new `target` to the session under `slug`, or under a generated one if it is None."""
    record = None
    while record is None:
        record = db.session.scalar(
            insert(SlugRecord)
            .values(
                target_id=uuid4(),
                slug=slug or generate_slug(),
                target_type=target_type,
                owner_id=owner_id,
            )
            .on_conflict_do_nothing()
            .returning(SlugRecord)
        )
        if record is None and slug:
            raise SlugTakenError(slug)
    target.id, target.slug, target.owner_id = record.target_id, record.slug, owner_id
    target.created_at = target.updated_at = get_current_time()
    db.session.add(target)


def get_owned_target(
    model: type[TargetModel], owner_id: UUID, target_id: UUID, for_update: bool = False
) -> TargetModel:
    """Load a target, or raise a 404. `for_update` serialises concurrent changes to it."""
    if for_update:
        db.session.execute(
            select(SlugRecord.target_id)
            .where(SlugRecord.target_id == target_id, SlugRecord.owner_id == owner_id)
            .with_for_update()
        )
    target = db.session.scalar(
        select(model).where(model.id == target_id, model.owner_id == owner_id)
    )
    if target is None:
        raise NotFoundError(model.__name__, target_id)
    return target


def assign_fields(target: Target, fields: dict[str, Any]) -> None:
    """Copy `fields` to the attributes of the same names, hashing `password`."""
    for name, value in fields.items():
        if name == "password":
            target.password_hash = None if value is None else hash_password(value)
        else:
            setattr(target, name, value)


def commit_target_update(target: Target) -> None:
    """Commit the changes to `target`, so that no visitor gets the previous version afterwards."""
    record = target.slug_record
    previous_slug, new_slug = record.slug, target.slug
    record.slug = new_slug
    # Strictly increasing whatever the hosts' clocks say, because it keys the rendered-page cache.
    target.updated_at = max(get_current_time(), target.updated_at + timedelta(microseconds=1))
    try:
        db.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation) and new_slug != previous_slug:
            raise SlugTakenError(new_slug) from None
        raise
    commit_with_invalidation([previous_slug])


def delete_target(target: Target) -> None:
    subtract_target_from_account(db.session.connection(), target.owner_id, target.id)
    db.session.execute(delete(SlugRecord).where(SlugRecord.target_id == target.id))
    commit_with_invalidation([target.slug])
