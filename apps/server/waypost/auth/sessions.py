"""Sessions, their bearer tokens, and the decorator that requires one."""

from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from typing import Any, TypeVar, cast
from uuid import UUID

from apiflask import APIBlueprint
from flask import g, request
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete

from waypost.accounts.models import User
from waypost.auth.models import UserSession
from waypost.auth.schemas import SessionResponse, UserResponse
from waypost.errors import ApiError
from waypost.extensions import db
from waypost.runtime import get_current_time

TOKEN_LIFETIME = timedelta(days=90)

View = TypeVar("View", bound=Callable[..., Any])


def start_session(user: User) -> SessionResponse:
    if user.suspended_at:
        raise ApiError(403, "account_suspended", f"User {user.id} is suspended")
    session = UserSession(user=user)
    db.session.add(session)
    return renew_session(session)


def renew_session(session: UserSession) -> SessionResponse:
    """Extend `session` by `TOKEN_LIFETIME`, commit, and issue a token for it."""
    session.expires_at = get_current_time() + TOKEN_LIFETIME
    db.session.commit()
    token = create_access_token(str(session.user_id), additional_claims={"sid": str(session.id)})
    return SessionResponse(token=token, user=UserResponse.model_validate(session.user))


def end_session(session: UserSession) -> None:
    db.session.delete(session)
    db.session.commit()


def end_user_sessions(user_id: UUID) -> None:
    """Revoke every token of the user, in the caller's transaction."""
    db.session.execute(delete(UserSession).where(UserSession.user_id == user_id))


def find_session(token: str) -> UserSession | None:
    """Return the session of `token`, or None if the token is invalid, expired or revoked."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return None
    session = db.session.get(UserSession, UUID(claims["sid"]))
    # A sign-in that raced with a suspension leaves a session behind.
    if session is None or session.user.suspended_at:
        return None
    return session if session.expires_at > get_current_time() else None


def require_session(view: View) -> View:
    """Answer 401 unless the request has a valid bearer token. Place it above `input`."""

    @wraps(view)
    def call_authenticated_view(*args: Any, **kwargs: Any) -> Any:
        authorization = request.authorization
        has_token = authorization is not None and authorization.type == "bearer"
        g.session = find_session(authorization.token or "") if authorization and has_token else None
        if g.session is None:
            headers = {"WWW-Authenticate": "Bearer"}
            raise ApiError(401, "unauthorized", "Bearer token is missing or invalid", None, headers)
        return view(*args, **kwargs)

    return cast(View, _document_bearer_security(call_authenticated_view))


def get_current_session() -> UserSession:
    session: UserSession = g.session
    return session


def get_current_user_id() -> UUID:
    return get_current_session().user_id


# `doc` only annotates the view, so any blueprint can provide the decorator.
_document_bearer_security = APIBlueprint("security", __name__).doc(security="BearerAuth")
