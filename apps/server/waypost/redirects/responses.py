"""The redirect response."""

from wsgiref.types import WSGIEnvironment

from flask import Response
from werkzeug.datastructures import Headers


def get_redirect_headers(location: str) -> list[tuple[str, str]]:
    return [("Location", location), ("Cache-Control", "no-store"), ("Content-Length", "0")]


class VerbatimRedirect(Response):
    """Sends `location` byte for byte; Werkzeug's default re-encodes it."""

    def __init__(self, location: str, status: int = 302) -> None:
        super().__init__(status=status, headers=get_redirect_headers(location))

    def get_wsgi_headers(self, environ: WSGIEnvironment) -> Headers:
        return self.headers
