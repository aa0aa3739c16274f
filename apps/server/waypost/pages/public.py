from flask import Response, abort

from waypost.redirects.snapshot import Snapshot


def render_public_page(snapshot: Snapshot) -> Response:
    """Render the page of `snapshot` for a visitor who has passed its gates."""
    abort(404)
