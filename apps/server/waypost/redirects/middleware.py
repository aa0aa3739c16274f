"""Answers a link's redirect without building a Flask request context."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask
from sqlalchemy.exc import SQLAlchemyError

from waypost.redirects.decision import Redirect
from waypost.redirects.recent_links import RecentLinks
from waypost.redirects.resolution import find_snapshot, resolve_visit
from waypost.redirects.responses import get_redirect_headers
from waypost.redirects.visitor import parse_visitor
from waypost.runtime import Runtime
from waypost.slugs.rules import parse_slug_path
from waypost.visits.events import generate_event_id

# Where the middleware leaves its lookup's result for the view: a snapshot, or None.
SNAPSHOT_ENVIRON_KEY = "waypost.snapshot"


class RedirectMiddleware:
    """Handles a GET of a link that has no gate.

    Every other request, and every outcome that needs a template, goes to the Flask view.
    """

    def __init__(self, app: Flask, runtime: Runtime) -> None:
        self._app = app
        self._call_flask = app.wsgi_app
        self._runtime = runtime
        self._recent_links = RecentLinks(runtime)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        slug = parse_slug_path(environ["PATH_INFO"])
        if slug is None or environ["REQUEST_METHOD"] != "GET":
            return self._call_flask(environ, start_response)
        try:
            redirect = self._resolve_redirect(environ, slug)
        except SQLAlchemyError as error:
            with self._app.request_context(environ):
                response = self._app.make_response(self._app.handle_user_exception(error))
            return response(environ, start_response)
        if redirect is None:
            return self._call_flask(environ, start_response)
        start_response("302 Found", get_redirect_headers(redirect.location))
        return [b""]

    def _resolve_redirect(self, environ: WSGIEnvironment, slug: str) -> Redirect | None:
        """Returns None, having stored no visit, if the view must answer."""
        visitor = parse_visitor(environ, self._runtime.settings.geo_header)
        event_id = generate_event_id()
        if redirect := self._recent_links.resolve_redirect(slug, visitor, event_id):
            return redirect

        snapshot = environ[SNAPSHOT_ENVIRON_KEY] = find_snapshot(self._runtime, slug)
        if snapshot is None or snapshot.destination_url is None or snapshot.has_gate:
            return None
        self._recent_links.add_link(slug, snapshot)
        outcome = resolve_visit(self._runtime, snapshot, visitor, event_id)
        return outcome if isinstance(outcome, Redirect) else None
