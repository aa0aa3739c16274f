"""What differs between Google and Apple as OpenID Connect providers."""

import re
import time
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import partial
from typing import Any, Literal

from joserfc import jwt
from joserfc.jwk import ECKey

from waypost.auth.oidc_settings import OidcSettings, load_oidc_settings

ProviderName = Literal["apple", "google"]
Claims = Mapping[str, Any]

APP_REDIRECT_URL = "waypost://sign-in"
APPLE_ISSUER = "https://appleid.apple.com"
APPLE_EMAIL_SUFFIXES = ("@icloud.com", "@me.com", "@mac.com")
APPLE_CLIENT_SECRET_LIFETIME_SECONDS = 300


@dataclass(frozen=True)
class OidcProvider:
    name: ProviderName
    client_id: str
    get_client_secret: Callable[[], str]
    issuers: tuple[str, ...]
    authorization_url: str
    token_url: str
    jwks_url: str
    # When set, the refresh token is stored, and revoked when the account is deleted.
    revocation_url: str | None
    authorization_parameters: Mapping[str, str]
    supports_pkce: bool
    # True if the provider hosts the mailbox. An address elsewhere may have changed owner since
    # the provider verified it.
    is_email_authoritative: Callable[[Claims], bool]
    # The app URLs that may receive a sign-in code.
    redirect_url_pattern: str = re.escape(APP_REDIRECT_URL)


def load_oidc_providers() -> dict[str, OidcProvider]:
    return create_oidc_providers(load_oidc_settings())


def create_oidc_providers(settings: OidcSettings) -> dict[str, OidcProvider]:
    providers = {}
    if settings.apple_client_id:
        providers["apple"] = _create_apple_provider(settings)
    if settings.google_client_id:
        providers["google"] = _create_google_provider(settings)
    return providers


def _create_google_provider(settings: OidcSettings) -> OidcProvider:
    return OidcProvider(
        name="google",
        client_id=settings.google_client_id,
        get_client_secret=lambda: settings.google_client_secret,
        issuers=("https://accounts.google.com", "accounts.google.com"),
        authorization_url="https://accounts.google.com/o/oauth2/v2/auth",
        token_url="https://oauth2.googleapis.com/token",
        jwks_url="https://www.googleapis.com/oauth2/v3/certs",
        revocation_url=None,
        authorization_parameters={"prompt": "select_account"},
        supports_pkce=True,
        is_email_authoritative=is_google_authoritative,
    )


def _create_apple_provider(settings: OidcSettings) -> OidcProvider:
    return OidcProvider(
        name="apple",
        client_id=settings.apple_client_id,
        get_client_secret=partial(_create_apple_client_secret, settings),
        issuers=(APPLE_ISSUER,),
        authorization_url=f"{APPLE_ISSUER}/auth/authorize",
        token_url=f"{APPLE_ISSUER}/auth/token",
        jwks_url=f"{APPLE_ISSUER}/auth/keys",
        revocation_url=f"{APPLE_ISSUER}/auth/revoke",
        # Apple requires form_post with the email scope.
        authorization_parameters={"response_mode": "form_post"},
        supports_pkce=False,
        is_email_authoritative=is_apple_authoritative,
    )


def is_google_authoritative(claims: Claims) -> bool:
    is_workspace_account = _read_boolean(claims, "email_verified") and bool(claims.get("hd"))
    return is_workspace_account or str(claims["email"]).lower().endswith("@gmail.com")


def is_apple_authoritative(claims: Claims) -> bool:
    is_apple_domain = str(claims["email"]).lower().endswith(APPLE_EMAIL_SUFFIXES)
    is_relay_address = _read_boolean(claims, "is_private_email")
    return _read_boolean(claims, "email_verified") and (is_apple_domain or is_relay_address)


def _read_boolean(claims: Claims, name: str) -> bool:
    # Apple sends a boolean claim either as a boolean or as "true" or "false".
    return claims.get(name) in (True, "true")


def _create_apple_client_secret(settings: OidcSettings) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": issued_at,
        "exp": issued_at + APPLE_CLIENT_SECRET_LIFETIME_SECONDS,
    }
    header = {"alg": "ES256", "kid": settings.apple_key_id}
    return jwt.encode(header, claims, ECKey.import_key(settings.apple_private_key))
