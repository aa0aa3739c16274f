"""Creating and changing pages."""

from typing import Any
from uuid import UUID

from waypost.extensions import db
from waypost.media.storage import require_owned_media
from waypost.pages.blocks import PageBlock
from waypost.pages.models import Block, Page
from waypost.pages.schemas import PageContent, PageCreate, PageUpdate
from waypost.slugs.targets import add_target, assign_fields, commit_target_update


def create_page(owner_id: UUID, body: PageCreate) -> Page:
    require_owned_media(owner_id, body.get_media_paths_by_field())
    page = Page(theme=body.theme.model_dump(), blocks=[])
    _apply_fields(page, body)
    add_target(page, "page", owner_id, body.slug)
    db.session.commit()
    return page


def update_page(page: Page, body: PageUpdate) -> Page:
    require_owned_media(page.owner_id, body.get_media_paths_by_field())
    with db.session.no_autoflush:
        _apply_fields(page, body)
    commit_target_update(page)
    return page


def _apply_fields(page: Page, body: PageContent) -> None:
    fields: dict[str, Any] = body.get_provided_fields()
    if "blocks" in fields:
        fields["blocks"] = _merge_blocks(page.blocks, body.blocks)
    assign_fields(page, fields)


def _merge_blocks(stored_rows: list[Block], blocks: list[PageBlock]) -> list[Block]:
    """Return one row per block, reusing the stored row of the same id."""
    rows_by_id = {row.id: row for row in stored_rows}
    rows = []
    for position, block in enumerate(blocks):
        row = rows_by_id.get(block.id) or Block(id=block.id)
        row.position = position
        row.type = block.type
        row.data = block.data.model_dump()
        row.image_path = block.data.path if block.type == "image" else None
        row.hidden, row.start_at, row.end_at = block.hidden, block.start_at, block.end_at
        rows.append(row)
    return rows
