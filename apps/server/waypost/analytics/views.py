from apiflask import APIBlueprint

from waypost.analytics.report import build_report
from waypost.analytics.schemas import AnalyticsQuery, AnalyticsResponse
from waypost.auth.sessions import get_current_user_id, require_session

blueprint = APIBlueprint("analytics", __name__, url_prefix="/api/analytics")


@blueprint.get("")
@require_session
@blueprint.input(AnalyticsQuery, location="query", arg_name="query")
@blueprint.output(AnalyticsResponse)
def get_analytics(query: AnalyticsQuery) -> AnalyticsResponse:
    """Report the visits of one link or page, or of the whole account without `target`."""
    return build_report(get_current_user_id(), query)
