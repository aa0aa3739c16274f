"""Short-lived signed URLs that show an owner's page without its gates and without counting."""

import secrets
from datetime import timedelta
from typing import cast
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer

from waypost.accounts.models import User
from waypost.extensions import db
from waypost.media.storage import require_owned_media
from waypost.pages.models import Page
from waypost.pages.schemas import PageContent
from waypost.runtime import get_current_time, get_runtime

PREVIEW_URL_PREFIX = "/app/previews"
PREVIEW_LIFETIME = timedelta(minutes=10)
# Bounds the Redis memory that one owner uses. A few, because requests can overlap.
MAX_DRAFTS_PER_OWNER = 3


def create_saved_preview_url(page: Page) -> str:
    return _create_signed_url({"owner_id": str(page.owner_id), "page_id": str(page.id)})


def create_draft_preview_url(owner_id: UUID, content: PageContent) -> str:
    require_owned_media(owner_id, content.get_media_paths_by_field())
    draft_id = secrets.token_hex(8)
    key = _get_drafts_key(str(owner_id))
    transaction = get_runtime().redis.pipeline()
    transaction.lpush(key, draft_id + content.model_dump_json())
    transaction.ltrim(key, 0, MAX_DRAFTS_PER_OWNER - 1)
    transaction.expire(key, PREVIEW_LIFETIME)
    transaction.execute()
    return _create_signed_url({"owner_id": str(owner_id), "draft_id": draft_id})


def load_preview_content(token: str) -> PageContent | None:
    """Return None if `token` is forged or expired, or if its content is deleted or blocked."""
    try:
        subject, expires_at = _create_serializer().loads(token)
    except BadData:
        return None
    if expires_at <= get_current_time().timestamp():
        return None
    owner = db.session.get(User, UUID(subject["owner_id"]))
    if owner is None or owner.suspended_at:
        return None
    if "page_id" in subject:
        return _load_saved_content(subject["page_id"])
    return _load_draft(subject["owner_id"], subject["draft_id"])


def _load_saved_content(page_id: str) -> PageContent | None:
    page = db.session.get(Page, UUID(page_id))
    if page is None or page.slug_record.blocked_at:
        return None
    return PageContent.model_validate(page, from_attributes=True)


def _load_draft(owner_id: str, draft_id: str) -> PageContent | None:
    prefix = draft_id.encode()
    for entry in cast(list[bytes], get_runtime().redis.lrange(_get_drafts_key(owner_id), 0, -1)):
        if entry.startswith(prefix):
            return PageContent.model_validate_json(entry.removeprefix(prefix))
    return None


def _create_signed_url(subject: dict[str, str]) -> str:
    expires_at = int((get_current_time() + PREVIEW_LIFETIME).timestamp())
    token = _create_serializer().dumps([subject, expires_at])
    return f"{get_runtime().settings.public_url}{PREVIEW_URL_PREFIX}/{token}"


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_runtime().settings.secret_key, salt="page_preview")


def _get_drafts_key(owner_id: str) -> str:
    return f"page_drafts:{owner_id}"
