"""The signed cookie that records which gates of one link or page a visitor has passed."""

import hashlib
from dataclasses import asdict, dataclass
from datetime import timedelta

from flask import Response, request
from itsdangerous import BadData, URLSafeSerializer

from waypost.redirects.snapshot import Snapshot
from waypost.redirects.visitor import Visitor, parse_visitor
from waypost.runtime import get_current_time, get_runtime

GRANT_LIFETIME = timedelta(hours=24)


@dataclass
class Grant:
    expires_at: float
    # The referrer from before the gate; the request after a gate names the gate as its referrer.
    referrer_host: str | None = None
    has_password_access: bool = False
    has_accepted_warning: bool = False


def create_grant(referrer_host: str | None) -> Grant:
    return Grant((get_current_time() + GRANT_LIFETIME).timestamp(), referrer_host)


def read_grant(snapshot: Snapshot) -> Grant | None:
    try:
        cookie = request.cookies[_get_cookie_name(snapshot)]
        grant = Grant(**_create_serializer(snapshot).loads(cookie))
    except (KeyError, BadData):
        return None
    return grant if grant.expires_at > get_current_time().timestamp() else None


def write_grant(response: Response, snapshot: Snapshot, grant: Grant) -> None:
    response.set_cookie(
        _get_cookie_name(snapshot),
        _create_serializer(snapshot).dumps(asdict(grant)),
        max_age=GRANT_LIFETIME,
        secure=get_runtime().settings.uses_https,
        httponly=True,
        samesite="Lax",
    )


def get_request_visitor(snapshot: Snapshot) -> Visitor:
    """Return the current request's visitor, with the gates of `snapshot` that they have passed."""
    settings = get_runtime().settings
    visitor = parse_visitor(request.environ, settings.geo_header)
    if snapshot.has_gate and (grant := read_grant(snapshot)):
        visitor.has_password_access = grant.has_password_access
        visitor.has_accepted_warning = grant.has_accepted_warning
        if visitor.referrer_host == settings.public_hostname:
            visitor.referrer_host = grant.referrer_host
    return visitor


def _get_cookie_name(snapshot: Snapshot) -> str:
    return f"access-{snapshot.id}"


def _create_serializer(snapshot: Snapshot) -> URLSafeSerializer:
    # The salt binds the cookie to one target and one password, so a change invalidates it.
    return URLSafeSerializer(
        get_runtime().settings.secret_key,
        salt=f"grant:{snapshot.id}:{snapshot.password_hash}",
        signer_kwargs={"digest_method": hashlib.sha256},
    )
