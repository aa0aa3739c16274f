"""Short-lived signed URLs that show an owner's page without its gates and without counting."""

import secrets
from datetime import timedelta
from typing import cast
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import select

from waypost.extensions import db
from waypost.media.storage import require_owned_media
from waypost.pages.models import Page
from waypost.pages.schemas import PageContent
from waypost.runtime import get_current_time, get_runtime
from waypost.slugs.models import SlugRecord

PREVIEW_URL_PREFIX = "/app/previews"
PREVIEW_LIFETIME = timedelta(minutes=10)


def create_saved_preview_url(page: Page) -> str:
    return _create_signed_url("page", page.id)


def create_draft_preview_url(owner_id: UUID, content: PageContent) -> str:
    """Store `content` as the owner's one draft, which bounds the memory that drafts use."""
    require_owned_media(owner_id, content.get_media_paths_by_field())
    draft_json = content.model_dump_json()
    get_runtime().redis.set(_get_draft_key(owner_id), draft_json, ex=PREVIEW_LIFETIME)
    return _create_signed_url("draft", owner_id)


def load_preview_content(token: str) -> PageContent | None:
    """Return None if `token` is forged or expired, or if its content no longer exists."""
    try:
        kind, subject_id, expires_at, _nonce = _create_serializer().loads(token)
    except BadData:
        return None
    if expires_at <= get_current_time().timestamp():
        return None
    if kind == "draft":
        draft_json = cast(bytes | None, get_runtime().redis.get(_get_draft_key(subject_id)))
        return PageContent.model_validate_json(draft_json) if draft_json else None
    page = db.session.scalar(
        select(Page)
        .join(Page.slug_record)
        .where(Page.id == UUID(subject_id), SlugRecord.blocked_at.is_(None))
    )
    return PageContent.model_validate(page, from_attributes=True) if page else None


def _create_signed_url(kind: str, subject_id: UUID) -> str:
    expires_at = int((get_current_time() + PREVIEW_LIFETIME).timestamp())
    # The nonce makes each URL distinct, so that a web view reloads.
    token = _create_serializer().dumps([kind, str(subject_id), expires_at, secrets.token_hex(4)])
    return f"{get_runtime().settings.public_url}{PREVIEW_URL_PREFIX}/{token}"


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_runtime().settings.secret_key, salt="page_preview")


def _get_draft_key(owner_id: UUID) -> str:
    return f"page_draft:{owner_id}"
