"""The routes that a page's visitors and its owner's previews use."""

from io import BytesIO
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, abort, send_file
from werkzeug.utils import secure_filename

from waypost.pages.blocks import PageBlock
from waypost.pages.previews import PREVIEW_URL_PREFIX, load_preview_content
from waypost.pages.public import BLOCK_URL_PREFIX, get_published_page
from waypost.pages.rendering import RenderOptions, create_document_response, render_document
from waypost.pages.vcard import build_vcard
from waypost.redirects.decision import Notice, decide_outcome
from waypost.redirects.grants import get_request_visitor
from waypost.redirects.resolution import find_snapshot
from waypost.redirects.responses import VerbatimRedirect
from waypost.redirects.snapshot import Snapshot
from waypost.redirects.visitor import Visitor
from waypost.runtime import get_current_time, get_runtime
from waypost.slugs.rules import parse_slug_path
from waypost.visits.events import create_visit_event
from waypost.visits.stream import record_visit

blueprint = APIBlueprint("page_visitors", __name__, enable_openapi=False)


@blueprint.get(f"{BLOCK_URL_PREFIX}/<path_segment>/<uuid:block_id>")
@blueprint.get(f"{BLOCK_URL_PREFIX}/<path_segment>/<uuid:block_id>/<int:link_index>")
def follow_tap(path_segment: str, block_id: UUID, link_index: int = 0) -> Response:
    """Count a tap, and redirect to the URL that the block stores."""
    snapshot, visitor = _require_page_access(path_segment)
    block = _find_block(get_published_page(snapshot).visible_blocks, block_id)
    urls = block.get_destination_urls()
    if link_index >= len(urls):
        abort(404)
    url = urls[link_index]
    if visitor.is_countable:
        event = create_visit_event(snapshot.id, visitor, get_current_time(), url, str(block_id))
        record_visit(get_runtime(), event)
    return VerbatimRedirect(url)


@blueprint.get(f"{BLOCK_URL_PREFIX}/<path_segment>/<uuid:block_id>/contact.vcf")
def download_contact(path_segment: str, block_id: UUID) -> Response:
    snapshot, _ = _require_page_access(path_segment)
    return _send_vcard(_find_block(get_published_page(snapshot).visible_blocks, block_id))


@blueprint.get(f"{PREVIEW_URL_PREFIX}/<token>")
def show_preview(token: str) -> Response:
    content = load_preview_content(token) or abort(404)
    options = RenderOptions(block_path=f"{PREVIEW_URL_PREFIX}/{token}")
    document = render_document(content, content.get_visible_blocks(get_current_time()), options)
    return create_document_response(document, "no-store")


@blueprint.get(f"{PREVIEW_URL_PREFIX}/<token>/<uuid:block_id>/contact.vcf")
def download_preview_contact(token: str, block_id: UUID) -> Response:
    content = load_preview_content(token) or abort(404)
    return _send_vcard(_find_block(content.get_visible_blocks(get_current_time()), block_id))


def _require_page_access(path_segment: str) -> tuple[Snapshot, Visitor]:
    """Abort with a 404, or with a redirect to the page if the visitor has a gate to pass."""
    slug = parse_slug_path(f"/{path_segment}")
    snapshot = find_snapshot(get_runtime(), slug) if slug else None
    if snapshot is None or snapshot.destination_url is not None or not snapshot.enabled:
        abort(404)
    visitor = get_request_visitor(snapshot)
    outcome = decide_outcome(
        snapshot, visitor, get_current_time(), click_count=0, random_fraction=0
    )
    if isinstance(outcome, Notice):
        abort(VerbatimRedirect(f"/{slug}"))
    return snapshot, visitor


def _find_block(blocks: list[PageBlock], block_id: UUID) -> PageBlock:
    return next((block for block in blocks if block.id == block_id), None) or abort(404)


def _send_vcard(block: PageBlock) -> Response:
    if block.type != "contact":
        abort(404)
    response = send_file(
        BytesIO(build_vcard(block.data).encode()),
        mimetype="text/vcard",
        as_attachment=True,
        download_name=f"{secure_filename(block.data.name) or 'contact'}.vcf",
    )
    response.headers["Cache-Control"] = "no-store"
    return response
