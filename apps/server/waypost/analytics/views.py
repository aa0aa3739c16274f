from apiflask import APIBlueprint, FileSchema
from flask import Response

from waypost.analytics.export import EXPORT_RANKING_SIZE, generate_export_rows
from waypost.analytics.report import build_report
from waypost.analytics.schemas import AnalyticsQuery, AnalyticsResponse
from waypost.auth.sessions import get_current_user_id, require_session
from waypost.spreadsheets import create_csv_response

blueprint = APIBlueprint("analytics", __name__, url_prefix="/api/analytics")


@blueprint.get("")
@require_session
@blueprint.input(AnalyticsQuery, location="query", arg_name="query")
@blueprint.output(AnalyticsResponse)
def get_analytics(query: AnalyticsQuery) -> AnalyticsResponse:
    """Report the visits of one link or page, or of the whole account without `target`."""
    return build_report(get_current_user_id(), query)


@blueprint.get("/export")
@require_session
@blueprint.input(AnalyticsQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_analytics(query: AnalyticsQuery) -> Response:
    """Export the same report as CSV, with longer rankings."""
    report = build_report(get_current_user_id(), query, EXPORT_RANKING_SIZE)
    return create_csv_response("analytics.csv", generate_export_rows(report))
