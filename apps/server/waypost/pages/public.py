"""Serves saved pages from a bounded in-process cache."""

from dataclasses import dataclass
from datetime import datetime
from threading import Lock
from uuid import UUID

from cachetools import LRUCache
from flask import Response, abort, redirect
from sqlalchemy.orm import joinedload

from waypost.extensions import db
from waypost.pages.blocks import PageBlock
from waypost.pages.models import Page
from waypost.pages.rendering import (
    PageDocument,
    RenderOptions,
    create_document_response,
    render_document,
)
from waypost.pages.schemas import PageContent
from waypost.redirects.snapshot import Snapshot
from waypost.runtime import get_current_time

BLOCK_URL_PREFIX = "/app/blocks"
MAX_CACHE_BYTES = 32_000_000


@dataclass(frozen=True)
class PublishedPage:
    updated_at: datetime
    content: PageContent
    visible_blocks: list[PageBlock]
    document: PageDocument

    def is_current(self, snapshot: Snapshot, now: datetime) -> bool:
        """A save changes `updated_at`, and a block's schedule changes the visible blocks."""
        return (
            self.updated_at == snapshot.updated_at
            and self.visible_blocks == self.content.get_visible_blocks(now)
        )

    def estimate_size_bytes(self) -> int:
        document_size = len(self.document.html) + len(self.document.compressed_html)
        return document_size + len(self.content.model_dump_json())


_pages_by_id: LRUCache[str, PublishedPage] = LRUCache(
    MAX_CACHE_BYTES, getsizeof=PublishedPage.estimate_size_bytes
)
_cache_lock = Lock()


def render_public_page(snapshot: Snapshot) -> Response:
    """Render the page of `snapshot` for a visitor who has passed its gates."""
    # `no-cache` lets the back button reuse the page, so that a return from a tap is not a view.
    cache_control = "no-store" if snapshot.has_gate else "private, no-cache"
    return create_document_response(get_published_page(snapshot).document, cache_control)


def get_published_page(snapshot: Snapshot) -> PublishedPage:
    now = get_current_time()
    with _cache_lock:
        published_page = _pages_by_id.get(snapshot.id)
    if published_page is None or not published_page.is_current(snapshot, now):
        published_page = _load_published_page(snapshot, now)
        with _cache_lock:
            _pages_by_id[snapshot.id] = published_page
    return published_page


def _load_published_page(snapshot: Snapshot, now: datetime) -> PublishedPage:
    # One statement, so that the page and its blocks come from the same save.
    page = db.session.get(Page, UUID(snapshot.id), options=[joinedload(Page.blocks)])
    if page is None:
        abort(404)
    if (page.password_hash, page.sensitive) != (snapshot.password_hash, snapshot.sensitive):
        # A save changed the gates after `snapshot` was read, so the visitor has not passed them.
        abort(redirect(f"/{page.slug}"))
    content = PageContent.model_validate(page, from_attributes=True)
    visible_blocks = content.get_visible_blocks(now)
    options = RenderOptions(
        block_path=f"{BLOCK_URL_PREFIX}/{page.slug}",
        canonical_url=page.short_url,
        is_indexable=not (page.has_password or page.sensitive),
    )
    document = render_document(content, visible_blocks, options)
    return PublishedPage(page.updated_at, content, visible_blocks, document)
