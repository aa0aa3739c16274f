"""The OpenID Connect calls to a provider, through Authlib."""

from typing import Any

from authlib.integrations.flask_client import FlaskIntegration, FlaskOAuth2App
from authlib.integrations.requests_client import OAuth2Session

from waypost.auth.oidc_providers import Claims, OidcProvider
from waypost.runtime import get_runtime

CALLBACK_PATH = "/app/auth/callback"
PROVIDER_TIMEOUT_SECONDS = 5
CLIENT_AUTHENTICATION_METHOD = "client_secret_post"


def create_authorization_url(
    provider: OidcProvider, state: str, nonce: str, code_verifier: str
) -> str:
    parameters = _get_pkce_parameters(provider, code_verifier)
    authorization = _create_client(provider).create_authorization_url(
        _get_callback_url(), state=state, nonce=nonce, **parameters
    )
    return str(authorization["url"])


def fetch_claims(
    provider: OidcProvider, code: str, nonce: str, code_verifier: str
) -> tuple[Claims, str | None]:
    """Exchange `code`, and return the ID token's claims and the refresh token.

    Authlib checks the token's signature, issuer, audience, expiry and nonce.
    """
    client = _create_client(provider)
    parameters = _get_pkce_parameters(provider, code_verifier)
    token = client.fetch_access_token(_get_callback_url(), code=code, **parameters)
    claims = client.parse_id_token(
        token, nonce, claims_options={"iss": {"values": list(provider.issuers)}}
    )
    if claims is None:
        raise ValueError(f"The token response of {provider.name} has no id_token")
    return claims, token.get("refresh_token")


def revoke_refresh_token(provider: OidcProvider, refresh_token: str) -> None:
    with OAuth2Session(
        provider.client_id,
        provider.get_client_secret(),
        revocation_endpoint_auth_method=CLIENT_AUTHENTICATION_METHOD,
        default_timeout=PROVIDER_TIMEOUT_SECONDS,
    ) as session:
        url = str(provider.revocation_url)
        session.revoke_token(url, refresh_token, "refresh_token").raise_for_status()


def _create_client(provider: OidcProvider) -> FlaskOAuth2App:
    # One client per call, because Apple's client secret expires.
    return FlaskOAuth2App(
        FlaskIntegration(provider.name),
        client_id=provider.client_id,
        client_secret=provider.get_client_secret(),
        authorize_url=provider.authorization_url,
        authorize_params=dict(provider.authorization_parameters),
        access_token_url=provider.token_url,
        jwks_uri=provider.jwks_url,
        client_kwargs={
            "scope": "openid email",
            "code_challenge_method": "S256" if provider.supports_pkce else None,
            "token_endpoint_auth_method": CLIENT_AUTHENTICATION_METHOD,
            "default_timeout": PROVIDER_TIMEOUT_SECONDS,
        },
    )


def _get_pkce_parameters(provider: OidcProvider, code_verifier: str) -> dict[str, Any]:
    return {"code_verifier": code_verifier} if provider.supports_pkce else {}


def _get_callback_url() -> str:
    return get_runtime().settings.public_url + CALLBACK_PATH
