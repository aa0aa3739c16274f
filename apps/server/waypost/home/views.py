from apiflask import APIBlueprint

from waypost.analytics.schemas import TimeZoneQuery
from waypost.auth.sessions import get_current_user_id, require_session
from waypost.home.schemas import HomeResponse
from waypost.home.summary import build_summary

blueprint = APIBlueprint("home", __name__, url_prefix="/api/home")


@blueprint.get("")
@require_session
@blueprint.input(TimeZoneQuery, location="query", arg_name="query")
@blueprint.output(HomeResponse)
def get_home(query: TimeZoneQuery) -> HomeResponse:
    """Count the account's records, and report its last 7 days."""
    return build_summary(get_current_user_id(), query.tz)
