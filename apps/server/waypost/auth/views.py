from apiflask import APIBlueprint, EmptySchema
from flask import Response, request

from waypost.accounts.users import get_or_create_user
from waypost.auth.codes import redeem_code
from waypost.auth.oidc_client import CALLBACK_PATH
from waypost.auth.schemas import (
    CodeRequest,
    CodeVerification,
    SessionResponse,
    SocialAuthorization,
    SocialCodeExchange,
    SocialSignInRequest,
    SocialSignInResult,
)
from waypost.auth.sessions import (
    end_session,
    end_user_sessions,
    get_current_session,
    get_current_user_id,
    renew_session,
    require_session,
    start_session,
)
from waypost.auth.social_sign_in import (
    complete_attempt,
    confirm_identity,
    exchange_code,
    start_attempt,
)
from waypost.auth.tasks import send_sign_in_code
from waypost.extensions import db
from waypost.rate_limits import RateLimit, get_client_address
from waypost.redirects.responses import VerbatimRedirect

blueprint = APIBlueprint("auth", __name__)

CODES_PER_EMAIL = RateLimit("codes_per_email", max_count=5, window_seconds=900)
CODES_PER_ADDRESS = RateLimit("codes_per_address", max_count=30, window_seconds=900)
ATTEMPTS_PER_ADDRESS = RateLimit("social_attempts_per_address", max_count=60, window_seconds=900)


@blueprint.post("/api/auth/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def request_code(body: CodeRequest) -> str:
    """Email a sign-in code. The answer is the same whether or not the account exists."""
    _enqueue_code(body.email)
    return ""


@blueprint.post("/api/auth/verify")
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(SessionResponse)
def verify_code(body: CodeVerification) -> SessionResponse:
    """Exchange a sign-in code for a token, creating the account on first use."""
    redeem_code(body.email, body.code)
    user = get_or_create_user(body.email)
    if body.confirmation_token:
        confirm_identity(user, body.confirmation_token)
    return start_session(user)


@blueprint.post("/api/auth/social/start")
@blueprint.input(SocialSignInRequest, arg_name="body")
@blueprint.output(SocialAuthorization)
def start_social_sign_in(body: SocialSignInRequest) -> SocialAuthorization:
    """Return the URL to open. The browser returns to `redirect_url` with `code` or `error`."""
    ATTEMPTS_PER_ADDRESS.consume(get_client_address())
    url = start_attempt(body.provider, body.redirect_url, body.code_challenge)
    return SocialAuthorization(authorization_url=url)


@blueprint.route(CALLBACK_PATH, methods=["GET", "POST"])
@blueprint.doc(hide=True)
def handle_provider_callback() -> Response:
    return VerbatimRedirect(complete_attempt(request.values), status=303)


@blueprint.post("/api/auth/social/exchange")
@blueprint.input(SocialCodeExchange, arg_name="body")
@blueprint.output(SocialSignInResult)
def exchange_social_code(body: SocialCodeExchange) -> SocialSignInResult:
    """Start a session, or email a code if the provider is not authoritative for the address."""
    result = exchange_code(body.code, body.code_verifier)
    if isinstance(result, SessionResponse):
        return SocialSignInResult(session=result, email_confirmation=None)
    _enqueue_code(result.email)
    return SocialSignInResult(session=None, email_confirmation=result)


@blueprint.post("/api/auth/refresh")
@require_session
@blueprint.output(SessionResponse)
def refresh_token() -> SessionResponse:
    """Issue a token that lasts another 90 days."""
    return renew_session(get_current_session())


@blueprint.post("/api/auth/sign-out")
@require_session
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    """Revoke this device's tokens."""
    end_session(get_current_session())
    return ""


@blueprint.post("/api/auth/sign-out-everywhere")
@require_session
@blueprint.output(EmptySchema, status_code=204)
def sign_out_everywhere() -> str:
    """Revoke the tokens of every device, including this one."""
    end_user_sessions(get_current_user_id())
    db.session.commit()
    return ""


def _enqueue_code(email: str) -> None:
    CODES_PER_ADDRESS.consume(get_client_address())
    CODES_PER_EMAIL.consume(email)
    send_sign_in_code.delay(email)
