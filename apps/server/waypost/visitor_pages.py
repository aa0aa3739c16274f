"""The one-card pages that a visitor sees instead of a redirect."""

from typing import NamedTuple

from flask import Response, render_template

# No form-action: browsers apply it to the redirect that follows a gate's form.
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
    "base-uri 'none'; frame-ancestors 'none'"
)


class NoticeContent(NamedTuple):
    status_code: int
    title: str
    text: str


NOTICES = {
    "password": NoticeContent(
        200, "Password needed", "Enter the password that came with this link to continue."
    ),
    "warning": NoticeContent(
        200,
        "Sensitive content",
        "This link may lead to content that isn’t suitable for everyone.",
    ),
    "withheld": NoticeContent(200, "Someone shared a link", "Open it in a browser to continue."),
    "scheduled": NoticeContent(
        403, "Not live yet", "This link is scheduled to open later. Come back soon."
    ),
    "expired": NoticeContent(
        410, "This link has expired", "Ask the person who shared it for a new one."
    ),
    "not_found": NoticeContent(
        404, "Link not found", "Check the address for typos. The link may also have been removed."
    ),
    "error": NoticeContent(
        500, "Something went wrong", "We couldn’t open this link just now. Try again in a moment."
    ),
}


def render_notice(
    kind: str, referrer_host: str | None = None, error: str | None = None
) -> Response:
    notice = NOTICES[kind]
    html = render_template(
        "visitor/notice.html", kind=kind, notice=notice, referrer_host=referrer_host, error=error
    )
    headers = {"Cache-Control": "no-store", "Content-Security-Policy": CONTENT_SECURITY_POLICY}
    return Response(html, notice.status_code, headers, mimetype="text/html")
