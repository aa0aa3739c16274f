"""Default response headers. A view that sets one of them keeps its own value."""

from flask import Response

from waypost.runtime import get_runtime

DEFAULT_HEADERS = {
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "strict-origin-when-cross-origin",
    "Cache-Control": "no-store",
}


def add_security_headers(response: Response) -> Response:
    for name, value in DEFAULT_HEADERS.items():
        response.headers.setdefault(name, value)
    if get_runtime().settings.uses_https:
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response
