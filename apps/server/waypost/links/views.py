from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from waypost.auth.sessions import get_current_user_id, require_session
from waypost.links.availability import is_slug_available
from waypost.links.editing import create_link, duplicate_link, update_link
from waypost.links.listing import list_tags, search_links
from waypost.links.models import Link
from waypost.links.schemas import (
    LinkCreate,
    LinkDuplication,
    LinkList,
    LinkListQuery,
    LinkResponse,
    LinkUpdate,
    SimulatedVisitor,
    SimulationResult,
    SlugAvailability,
    SlugAvailabilityQuery,
    TagList,
)
from waypost.links.simulation import simulate_visit
from waypost.slugs.targets import delete_target, get_owned_target

blueprint = APIBlueprint("links", __name__, url_prefix="/api")


@blueprint.get("/links")
@require_session
@blueprint.input(LinkListQuery, location="query", arg_name="query")
@blueprint.output(LinkList)
def list_links(query: LinkListQuery) -> LinkList:
    return LinkList.model_validate(search_links(get_current_user_id(), query))


@blueprint.post("/links")
@require_session
@blueprint.input(LinkCreate, arg_name="body")
@blueprint.output(LinkResponse, status_code=201)
def post_link(body: LinkCreate) -> LinkResponse:
    """Create a link."""
    return LinkResponse.model_validate(create_link(get_current_user_id(), body))


@blueprint.get("/links/<uuid:link_id>")
@require_session
@blueprint.output(LinkResponse)
def get_link(link_id: UUID) -> LinkResponse:
    return LinkResponse.model_validate(get_owned_target(Link, get_current_user_id(), link_id))


@blueprint.patch("/links/<uuid:link_id>")
@require_session
@blueprint.input(LinkUpdate, arg_name="body")
@blueprint.output(LinkResponse)
def patch_link(link_id: UUID, body: LinkUpdate) -> LinkResponse:
    """Change a link. An absent field is kept, and a null one is cleared."""
    link = get_owned_target(Link, get_current_user_id(), link_id, for_update=True)
    return LinkResponse.model_validate(update_link(link, body))


@blueprint.delete("/links/<uuid:link_id>")
@require_session
@blueprint.output(EmptySchema, status_code=204)
def delete_link(link_id: UUID) -> str:
    """Delete a link with its rules and visits, and free its slug."""
    delete_target(get_owned_target(Link, get_current_user_id(), link_id, for_update=True))
    return ""


@blueprint.post("/links/<uuid:link_id>/duplicate")
@require_session
@blueprint.input(LinkDuplication, arg_name="body")
@blueprint.output(LinkResponse, status_code=201)
def post_link_duplicate(link_id: UUID, body: LinkDuplication) -> LinkResponse:
    """Create a link from another. An absent field is copied, the password included."""
    source = get_owned_target(Link, get_current_user_id(), link_id)
    return LinkResponse.model_validate(duplicate_link(source, body))


@blueprint.post("/links/<uuid:link_id>/simulation")
@require_session
@blueprint.input(SimulatedVisitor, arg_name="body")
@blueprint.output(SimulationResult)
def post_link_simulation(link_id: UUID, body: SimulatedVisitor) -> SimulationResult:
    """Tell where a visitor would land and why, without counting a visit."""
    return simulate_visit(get_owned_target(Link, get_current_user_id(), link_id), body)


@blueprint.get("/tags")
@require_session
@blueprint.output(TagList)
def get_tags() -> TagList:
    """List the tags of the owner's links, the most used first."""
    return TagList(items=list_tags(get_current_user_id()))


@blueprint.get("/slugs/availability")
@require_session
@blueprint.input(SlugAvailabilityQuery, location="query", arg_name="query")
@blueprint.output(SlugAvailability)
def get_slug_availability(query: SlugAvailabilityQuery) -> SlugAvailability:
    """Tell whether a new link or page could take a slug."""
    return SlugAvailability(is_available=is_slug_available(query.slug))
