"""Whether a slug is free in the namespace that links and pages share."""

from sqlalchemy import exists, select

from waypost.extensions import db
from waypost.slugs.models import SlugRecord


def is_slug_available(slug: str) -> bool:
    return not db.session.scalar(select(exists().where(SlugRecord.slug == slug)))
