from apiflask import APIBlueprint, EmptySchema

from waypost.accounts.users import get_or_create_user
from waypost.auth.codes import redeem_code
from waypost.auth.schemas import CodeRequest, CodeVerification, SessionResponse
from waypost.auth.sessions import (
    end_session,
    get_current_session,
    renew_session,
    require_session,
    start_session,
)
from waypost.auth.tasks import send_sign_in_code
from waypost.rate_limits import RateLimit, get_client_address

blueprint = APIBlueprint("auth", __name__, url_prefix="/api/auth")

CODES_PER_EMAIL = RateLimit("codes_per_email", max_count=5, window_seconds=900)
CODES_PER_ADDRESS = RateLimit("codes_per_address", max_count=30, window_seconds=900)


@blueprint.post("/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def request_code(body: CodeRequest) -> str:
    """Email a sign-in code. The answer is the same whether or not the account exists."""
    CODES_PER_ADDRESS.consume(get_client_address())
    CODES_PER_EMAIL.consume(body.email)
    send_sign_in_code.delay(body.email)
    return ""


@blueprint.post("/verify")
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(SessionResponse)
def verify_code(body: CodeVerification) -> SessionResponse:
    """Exchange a sign-in code for a token, creating the account on first use."""
    redeem_code(body.email, body.code)
    return start_session(get_or_create_user(body.email))


@blueprint.post("/refresh")
@require_session
@blueprint.output(SessionResponse)
def refresh_token() -> SessionResponse:
    """Issue a token that lasts another 90 days."""
    return renew_session(get_current_session())


@blueprint.post("/sign-out")
@require_session
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    """Revoke this device's tokens."""
    end_session(get_current_session())
    return ""
