"""Sign-in through a provider, in the app's authentication browser.

1. `start_attempt`: the app sends a PKCE challenge, and opens the provider's URL.
2. `complete_attempt`: the provider calls back, and the browser returns a code to the app.
3. `exchange_code`: the app sends the code with its PKCE verifier, and gets a session.
4. `confirm_identity`: only when step 3 asked for an email code instead.
"""

import hmac
import logging
import re
import secrets
from collections.abc import Mapping
from datetime import timedelta

from authlib.common.errors import AuthlibBaseError
from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from msgspec import Struct
from requests import RequestException

from waypost.accounts.models import User
from waypost.accounts.users import get_or_create_user
from waypost.auth.identities import (
    VerifiedIdentity,
    encrypt_refresh_token,
    find_linked_user,
    link_identity,
)
from waypost.auth.oidc_client import create_authorization_url, fetch_claims
from waypost.auth.oidc_providers import APP_REDIRECT_URL
from waypost.auth.schemas import EmailConfirmation, SessionResponse, normalize_email
from waypost.auth.sessions import start_session
from waypost.auth.single_use_store import SingleUseStore
from waypost.errors import ApiError, InvalidFieldsError, NotFoundError
from waypost.runtime import get_runtime

logger = logging.getLogger(__name__)

# Google's and Apple's `error` values for a user who declines.
CANCELLATION_ERRORS = ("access_denied", "user_cancelled_authorize")


class Attempt(Struct, frozen=True):
    provider: str
    redirect_url: str
    app_code_challenge: str
    provider_code_verifier: str
    nonce: str


class CodeGrant(Struct, frozen=True):
    identity: VerifiedIdentity
    app_code_challenge: str


ATTEMPTS = SingleUseStore("sign_in_attempt", Attempt, timedelta(minutes=15))
CODE_GRANTS = SingleUseStore("sign_in_grant", CodeGrant, timedelta(minutes=2))
UNCONFIRMED_IDENTITIES = SingleUseStore("sign_in_identity", VerifiedIdentity, timedelta(minutes=30))


def start_attempt(provider_name: str, redirect_url: str, code_challenge: str) -> str:
    """Return the provider's authorization URL."""
    provider = get_runtime().dependencies.oidc_providers.get(provider_name)
    if provider is None:
        raise NotFoundError("Provider", provider_name)
    if not re.fullmatch(provider.redirect_url_pattern, redirect_url):
        raise InvalidFieldsError({"redirect_url": ["This app can’t sign in to this server."]})
    nonce, code_verifier = secrets.token_urlsafe(32), secrets.token_urlsafe(32)
    attempt = Attempt(provider_name, redirect_url, code_challenge, code_verifier, nonce)
    return create_authorization_url(provider, ATTEMPTS.add_value(attempt), nonce, code_verifier)


def complete_attempt(parameters: Mapping[str, str]) -> str:
    """Handle the provider's callback, and return the app's URL with a `code` or an `error`."""
    attempt = ATTEMPTS.pop_value(parameters.get("state", ""))
    if attempt is None:
        return add_params_to_uri(APP_REDIRECT_URL, {"error": "failed"})
    return add_params_to_uri(attempt.redirect_url, _get_redirect_parameters(attempt, parameters))


def exchange_code(code: str, code_verifier: str) -> SessionResponse | EmailConfirmation:
    grant = CODE_GRANTS.pop_value(code)
    code_challenge = create_s256_code_challenge(code_verifier)
    if grant is None or not hmac.compare_digest(grant.app_code_challenge, code_challenge):
        raise _create_code_error("code was rejected", "That sign-in has expired. Try again.")

    identity = grant.identity
    user = find_linked_user(identity)
    if user is None:
        if identity.email is None:
            user_message = "That account didn’t share an email address. Sign in by email instead."
            raise _create_code_error("The ID token has no email claim", user_message)
        if not identity.is_email_authoritative:
            token = UNCONFIRMED_IDENTITIES.add_value(identity)
            return EmailConfirmation(email=identity.email, confirmation_token=token)
        user = get_or_create_user(identity.email)
    link_identity(user, identity)
    return start_session(user)


def confirm_identity(user: User, confirmation_token: str) -> None:
    """Link the identity to `user`, who has just entered an email code.

    An expired token links nothing; the email code alone signs the user in.
    """
    identity = UNCONFIRMED_IDENTITIES.pop_value(confirmation_token)
    if identity and identity.email == user.email:
        link_identity(user, identity)


def _get_redirect_parameters(attempt: Attempt, parameters: Mapping[str, str]) -> dict[str, str]:
    if "code" not in parameters:
        is_cancelled = parameters.get("error") in CANCELLATION_ERRORS
        return {"error": "cancelled" if is_cancelled else "failed"}
    try:
        identity = _verify_identity(attempt, parameters["code"])
    except (AuthlibBaseError, RequestException, ValueError) as error:
        logger.warning("Sign-in with provider=%s failed: %s", attempt.provider, error)
        return {"error": "failed"}
    return {"code": CODE_GRANTS.add_value(CodeGrant(identity, attempt.app_code_challenge))}


def _verify_identity(attempt: Attempt, code: str) -> VerifiedIdentity:
    provider = get_runtime().dependencies.oidc_providers[attempt.provider]
    claims, refresh_token = fetch_claims(
        provider, code, attempt.nonce, attempt.provider_code_verifier
    )
    email = normalize_email(claims["email"]) if claims.get("email") else None
    return VerifiedIdentity(
        provider=provider.name,
        subject=claims["sub"],
        email=email,
        is_email_authoritative=email is not None and provider.is_email_authoritative(claims),
        encrypted_refresh_token=(
            encrypt_refresh_token(refresh_token)
            if refresh_token and provider.revocation_url
            else None
        ),
    )


def _create_code_error(message: str, user_message: str) -> ApiError:
    return ApiError(422, "social_sign_in_failed", message, {"code": [user_message]})
