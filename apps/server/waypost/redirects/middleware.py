"""Answers the common redirect without building a Flask request context."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from sqlalchemy.exc import SQLAlchemyError

from waypost.redirects.cache import get_cached_snapshot
from waypost.redirects.decision import Redirect
from waypost.redirects.resolution import resolve_visit
from waypost.redirects.responses import get_redirect_headers
from waypost.redirects.visitor import parse_visitor
from waypost.runtime import Runtime
from waypost.slugs.rules import parse_slug_path


class CachedRedirectMiddleware:
    """Handles a GET of a cached link that has no gate or click limit.

    Every other request, and every outcome that needs a template, goes to the Flask view, which
    calls the same `resolve_visit`.
    """

    def __init__(self, app: WSGIApplication, runtime: Runtime) -> None:
        self._app = app
        self._runtime = runtime

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        location = self._resolve_location(environ)
        if location is None:
            return self._app(environ, start_response)
        start_response("302 Found", get_redirect_headers(location))
        return []

    def _resolve_location(self, environ: WSGIEnvironment) -> str | None:
        slug = parse_slug_path(environ["PATH_INFO"])
        if slug is None or environ["REQUEST_METHOD"] != "GET":
            return None
        runtime = self._runtime
        snapshot = get_cached_snapshot(runtime.direct_redis, slug)
        if (
            snapshot is None
            or snapshot.destination_url is None
            or snapshot.has_gate
            or snapshot.click_limit is not None
        ):
            return None
        visitor = parse_visitor(environ, runtime.settings.geo_header)
        try:
            outcome = resolve_visit(runtime, snapshot, visitor)
        except SQLAlchemyError:
            return None
        return outcome.location if isinstance(outcome, Redirect) else None
