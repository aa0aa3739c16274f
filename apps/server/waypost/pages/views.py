from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from waypost.auth.sessions import get_current_user_id, require_session
from waypost.pages.editing import create_page, update_page
from waypost.pages.listing import search_pages
from waypost.pages.models import Page
from waypost.pages.previews import create_draft_preview_url, create_saved_preview_url
from waypost.pages.schemas import (
    PageContent,
    PageCreate,
    PageList,
    PageListQuery,
    PagePreviewResponse,
    PageResponse,
    PageTapCountList,
    PageUpdate,
)
from waypost.pages.tap_totals import get_tap_totals
from waypost.slugs.targets import delete_target, get_owned_target

blueprint = APIBlueprint("pages", __name__, url_prefix="/api/pages")


@blueprint.get("")
@require_session
@blueprint.input(PageListQuery, location="query", arg_name="query")
@blueprint.output(PageList)
def list_pages(query: PageListQuery) -> PageList:
    return PageList.model_validate(search_pages(get_current_user_id(), query))


@blueprint.post("")
@require_session
@blueprint.input(PageCreate, arg_name="body")
@blueprint.output(PageResponse, status_code=201)
def post_page(body: PageCreate) -> PageResponse:
    """Create a page."""
    return PageResponse.model_validate(create_page(get_current_user_id(), body))


@blueprint.get("/<uuid:page_id>")
@require_session
@blueprint.output(PageResponse)
def get_page(page_id: UUID) -> PageResponse:
    return PageResponse.model_validate(get_owned_target(Page, get_current_user_id(), page_id))


@blueprint.patch("/<uuid:page_id>")
@require_session
@blueprint.input(PageUpdate, arg_name="body")
@blueprint.output(PageResponse)
def patch_page(page_id: UUID, body: PageUpdate) -> PageResponse:
    """Change a page. An absent field is kept; `theme` and `blocks` are replaced whole."""
    page = get_owned_target(Page, get_current_user_id(), page_id, for_update=True)
    return PageResponse.model_validate(update_page(page, body))


@blueprint.delete("/<uuid:page_id>")
@require_session
@blueprint.output(EmptySchema, status_code=204)
def delete_page(page_id: UUID) -> str:
    """Delete a page with its blocks and visits, and free its slug."""
    delete_target(get_owned_target(Page, get_current_user_id(), page_id, for_update=True))
    return ""


@blueprint.get("/<uuid:page_id>/taps")
@require_session
@blueprint.output(PageTapCountList)
def list_page_taps(page_id: UUID) -> PageTapCountList:
    """List the all-time taps per block and destination."""
    page = get_owned_target(Page, get_current_user_id(), page_id)
    return PageTapCountList.model_validate({"items": get_tap_totals(page.id)})


@blueprint.post("/<uuid:page_id>/preview")
@require_session
@blueprint.output(PagePreviewResponse)
def post_saved_preview(page_id: UUID) -> PagePreviewResponse:
    """Create a 10-minute URL that shows the saved page without gates and counts nothing."""
    page = get_owned_target(Page, get_current_user_id(), page_id)
    return PagePreviewResponse(url=create_saved_preview_url(page))


@blueprint.post("/preview")
@require_session
@blueprint.input(PageContent, arg_name="body")
@blueprint.output(PagePreviewResponse)
def post_draft_preview(body: PageContent) -> PagePreviewResponse:
    """Create a 10-minute URL that shows unsaved content."""
    return PagePreviewResponse(url=create_draft_preview_url(get_current_user_id(), body))
