"""The public routes of short links and pages."""

from apiflask import APIBlueprint
from flask import Response, abort, request

from waypost.pages.public import render_public_page
from waypost.rate_limits import RateLimit, RateLimitError, get_client_address
from waypost.redirects.decision import Notice, Redirect
from waypost.redirects.grants import create_grant, get_request_visitor, read_grant, write_grant
from waypost.redirects.middleware import SNAPSHOT_ENVIRON_KEY
from waypost.redirects.passwords import verify_password
from waypost.redirects.resolution import find_snapshot, resolve_visit
from waypost.redirects.responses import VerbatimRedirect
from waypost.redirects.snapshot import Snapshot
from waypost.redirects.visitor import escape_query, parse_referrer_host
from waypost.runtime import get_runtime
from waypost.slugs.rules import parse_slug_path
from waypost.visitor_pages import render_notice
from waypost.visits.events import generate_event_id

blueprint = APIBlueprint("redirects", __name__, enable_openapi=False)

GATE_FAILURES = RateLimit("gate_failures", max_count=10, window_seconds=60)


@blueprint.get("/<path_segment>/", strict_slashes=False)
def open_target(path_segment: str) -> Response:
    _, snapshot = _find_requested_target(path_segment)
    visitor = get_request_visitor(snapshot)
    outcome = resolve_visit(get_runtime(), snapshot, visitor, generate_event_id())
    if isinstance(outcome, Redirect):
        return VerbatimRedirect(outcome.location)
    if isinstance(outcome, Notice):
        response = render_notice(outcome.kind, referrer_host=visitor.referrer_host)
        if outcome.kind == "withheld" and visitor.is_prefetch:
            # A browser discards a prefetch that fails, and sends the real request on the click.
            response.status_code = 503
        return response
    return render_public_page(snapshot)


@blueprint.post("/<path_segment>/", strict_slashes=False)
def submit_gate(path_segment: str) -> Response:
    """Record a passed gate in the grant cookie, then send the visitor back to the short URL."""
    slug, snapshot = _find_requested_target(path_segment)
    referrer_host = parse_referrer_host(f"https://{request.form.get('referrer_host', '')}")
    grant = read_grant(snapshot) or create_grant(referrer_host)

    if snapshot.password_hash is not None and "password" in request.form:
        if rejection := _check_password(snapshot.id, snapshot.password_hash, referrer_host):
            return rejection
        grant = create_grant(referrer_host)
        grant.has_password_access = True
    elif "accept_warning" in request.form:
        grant.has_accepted_warning = True

    query = escape_query(request.environ.get("QUERY_STRING", ""))
    response = VerbatimRedirect(f"/{slug}?{query}" if query else f"/{slug}", status=303)
    write_grant(response, snapshot, grant)
    return response


def _find_requested_target(path_segment: str) -> tuple[str, Snapshot]:
    slug = parse_slug_path(f"/{path_segment}")
    if slug is None:
        abort(404)
    if SNAPSHOT_ENVIRON_KEY in request.environ:
        snapshot = request.environ[SNAPSHOT_ENVIRON_KEY]
    else:
        snapshot = find_snapshot(get_runtime(), slug)
    if snapshot is None or not snapshot.enabled:
        abort(404)
    return slug, snapshot


def _check_password(
    target_id: str, password_hash: str, referrer_host: str | None
) -> Response | None:
    """Return the gate with an error, or None if the submitted password is correct."""
    subject = f"{get_client_address()}:{target_id}"
    try:
        # Counted before the verification, so that concurrent attempts cannot exceed the limit.
        GATE_FAILURES.consume(subject)
    except RateLimitError as error:
        message = "Too many tries. Wait a minute, then try again."
        response = render_notice("password", referrer_host=referrer_host, error=message)
        response.status_code = 429
        response.headers.update(error.headers)
        return response
    if verify_password(password_hash, request.form["password"]):
        GATE_FAILURES.refund(subject)
        return None
    message = "That password isn’t right. Try again."
    response = render_notice("password", referrer_host=referrer_host, error=message)
    response.status_code = 403
    return response
