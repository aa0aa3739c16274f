from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from waypost.auth.sessions import get_current_user_id, require_session
from waypost.link_transfer.exporting import generate_link_rows
from waypost.link_transfer.importing import import_links
from waypost.link_transfer.schemas import LinkImportQuery, LinkImportReport, LinkImportUpload
from waypost.rate_limits import ConcurrencyLimit, RateLimit
from waypost.spreadsheets import create_csv_response

blueprint = APIBlueprint("link_transfer", __name__, url_prefix="/api/links")

# A file of 20 MB, and its multipart envelope.
MAX_IMPORT_BODY_BYTES = 20_000_000 + 10_000
TRANSFERS = RateLimit("link_transfers", max_count=60, window_seconds=600)
# The largest import takes seconds of the interpreter's time.
CONCURRENT_IMPORTS = ConcurrencyLimit("concurrent_imports", max_count=2)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_IMPORT_BODY_BYTES


@blueprint.post("/import")
@require_session
@blueprint.input(LinkImportQuery, location="query", arg_name="query")
@blueprint.input(LinkImportUpload, location="files", arg_name="upload")
@blueprint.output(LinkImportReport)
def post_link_import(query: LinkImportQuery, upload: LinkImportUpload) -> LinkImportReport:
    """Import links from a CSV file, and report what happened to each row."""
    owner_id = get_current_user_id()
    TRANSFERS.consume(str(owner_id))
    with CONCURRENT_IMPORTS.acquire_slot():
        return import_links(owner_id, upload.file.read(), query.dry_run)


@blueprint.get("/export")
@require_session
@blueprint.output(FileSchema(), content_type="text/csv")
def export_links() -> Response:
    """Export all the owner's links as CSV. Passwords are not exported."""
    owner_id = get_current_user_id()
    TRANSFERS.consume(str(owner_id))
    return create_csv_response("links.csv", generate_link_rows(owner_id))
