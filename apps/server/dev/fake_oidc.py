"""A local OpenID Connect provider that imitates Google and Apple.

It asks for no password, so it signs in only to the fixed identities below, whose addresses are
under the reserved .example domain.
"""

import hashlib
import secrets
import time
from collections.abc import Mapping
from dataclasses import replace
from functools import cache
from typing import Any

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.hazmat.primitives.asymmetric import ec
from flask import Blueprint, Flask, Response, abort, jsonify, render_template_string, request
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import ECKey, KeySet, RSAKey

from waypost.auth.oidc_client import CALLBACK_PATH
from waypost.auth.oidc_providers import APPLE_ISSUER, OidcProvider, create_oidc_providers
from waypost.auth.oidc_settings import OidcSettings
from waypost.config import Settings
from waypost.runtime import get_runtime

URL_PREFIX = "/app/dev/oidc"
CANCELLATION_ERRORS = {"google": "access_denied", "apple": "user_cancelled_authorize"}
IDENTITIES: dict[str, list[dict[str, Any]]] = {
    "google": [
        {"sub": "1", "email": "ada@team.example", "email_verified": True, "hd": "team.example"},
        # Without `hd`, this identity needs an email code.
        {"sub": "2", "email": "grace@mail.example", "email_verified": True},
    ],
    "apple": [
        {
            "sub": "3",
            "email": "k7x2m9@relay.example",
            "email_verified": "true",
            "is_private_email": "true",
        }
    ],
}
DEV_REDIRECT_URL_PATTERNS = [
    # Expo Go, on a private network.
    r"exp://(10|127|172\.(1[6-9]|2\d|3[01])|192\.168)(\.\d+){2,3}:\d+/--/sign-in",
    # The browser preview.
    r"http://(localhost|127\.0\.0\.1):\d+/sign-in(\?[!-~]*)?",
]
ACCOUNT_CHOOSER = """<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake {{ name | title }} sign-in</title>
<h1>Fake {{ name | title }} sign-in</h1>
<form method="{{ method }}" action="{{ redirect_uri }}">
  <input type="hidden" name="state" value="{{ state }}">
  {% for email, code in codes_by_email.items() %}
  <p><button name="code" value="{{ code }}">{{ email }}</button>
  {% endfor %}
  <p><button name="error" value="{{ cancellation_error }}">Cancel</button>
</form>"""


class FakeOidcServer:
    """Serves both providers to the one client that `settings` describes."""

    def __init__(self, settings: Settings, base_url: str) -> None:
        self._base_url = base_url + URL_PREFIX
        self._callback_url = settings.public_url + CALLBACK_PATH
        self._credentials = _create_credentials(settings)
        self._authorizations: dict[str, tuple[dict[str, Any], dict[str, str]]] = {}
        self.active_refresh_tokens: set[str] = set()
        # Tests set these to get an invalid ID token, or another identity.
        self.claim_overrides: dict[str, Any] = {}
        self.signing_key: RSAKey | None = None

    def create_providers(self) -> dict[str, OidcProvider]:
        """Return the production providers, with their endpoints replaced."""
        return {
            name: replace(
                provider,
                issuers=(f"{self._base_url}/{name}",),
                authorization_url=f"{self._base_url}/{name}/authorize",
                token_url=f"{self._base_url}/{name}/token",
                jwks_url=f"{self._base_url}/keys",
                revocation_url=provider.revocation_url and f"{self._base_url}/{name}/revoke",
            )
            for name, provider in create_oidc_providers(self._credentials).items()
        }

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("fake_oidc", __name__, url_prefix=URL_PREFIX)
        blueprint.get("/keys")(self._get_keys)
        blueprint.get("/<any(apple,google):name>/authorize")(self._render_account_chooser)
        blueprint.post("/<any(apple,google):name>/token")(self._issue_tokens)
        blueprint.post("/<any(apple,google):name>/revoke")(self._revoke_token)
        return blueprint

    def _get_keys(self) -> Response:
        return jsonify(KeySet([_get_published_key()]).as_dict(private=False))

    def _render_account_chooser(self, name: str) -> str:
        parameters = request.args.to_dict()
        uses_form_post = parameters.get("response_mode") == "form_post"
        if parameters.get("redirect_uri") != self._callback_url:
            abort(400, f"redirect_uri must be {self._callback_url}")
        if name == "apple" and not uses_form_post:
            abort(400, "response_mode must be form_post")
        codes_by_email = {}
        for identity in IDENTITIES[name]:
            code = codes_by_email[identity["email"]] = secrets.token_urlsafe()
            self._authorizations[code] = (identity, parameters)
        return render_template_string(
            ACCOUNT_CHOOSER,
            name=name,
            method="post" if uses_form_post else "get",
            redirect_uri=self._callback_url,
            state=request.args["state"],
            codes_by_email=codes_by_email,
            cancellation_error=CANCELLATION_ERRORS[name],
        )

    def _issue_tokens(self, name: str) -> tuple[dict[str, Any], int]:
        if not self._is_client_authenticated(name):
            return {"error": "invalid_client"}, 400
        identity, parameters = self._authorizations.pop(request.form["code"], (None, {}))
        verifier = request.form.get("code_verifier")
        challenge = verifier and create_s256_code_challenge(verifier)
        if (
            identity is None
            or request.form["redirect_uri"] != self._callback_url
            or parameters.get("code_challenge") != challenge
        ):
            return {"error": "invalid_grant"}, 400

        issued_at = int(time.time())
        claims = {
            "iss": f"{self._base_url}/{name}",
            "aud": parameters["client_id"],
            "iat": issued_at,
            "exp": issued_at + 600,
            "nonce": parameters.get("nonce"),
            **identity,
            **self.claim_overrides,
        }
        header = {"alg": "RS256", "kid": "fake"}
        tokens = {
            "token_type": "Bearer",
            "access_token": secrets.token_urlsafe(),
            "id_token": jwt.encode(header, claims, self.signing_key or _get_published_key()),
        }
        if name == "apple":
            tokens["refresh_token"] = secrets.token_urlsafe()
            self.active_refresh_tokens.add(tokens["refresh_token"])
        return tokens, 200

    def _revoke_token(self, name: str) -> tuple[dict[str, Any], int]:
        if not self._is_client_authenticated(name):
            return {"error": "invalid_client"}, 400
        self.active_refresh_tokens.discard(request.form["token"])
        return {}, 200

    def _is_client_authenticated(self, name: str) -> bool:
        credentials, client_secret = self._credentials, request.form["client_secret"]
        if name == "google":
            return client_secret == credentials.google_client_secret
        try:
            token = jwt.decode(client_secret, ECKey.import_key(credentials.apple_private_key))
            jwt.JWTClaimsRegistry(
                iss={"essential": True, "value": credentials.apple_team_id},
                sub={"essential": True, "value": request.form["client_id"]},
                aud={"essential": True, "value": APPLE_ISSUER},
                exp={"essential": True},
            ).validate(token.claims)
        except JoseError:
            return False
        return token.header.get("kid") == credentials.apple_key_id


def create_fake_oidc_providers(settings: Settings) -> dict[str, OidcProvider]:
    return allow_dev_redirect_urls(FakeOidcServer(settings, settings.public_url).create_providers())


def register_fake_oidc_routes(app: Flask) -> None:
    with app.app_context():
        settings = get_runtime().settings
    app.register_blueprint(FakeOidcServer(settings, settings.public_url).create_blueprint())


def allow_dev_redirect_urls(providers: Mapping[str, OidcProvider]) -> dict[str, OidcProvider]:
    return {
        name: replace(
            provider,
            redirect_url_pattern="|".join(
                [provider.redirect_url_pattern, *DEV_REDIRECT_URL_PATTERNS]
            ),
        )
        for name, provider in providers.items()
    }


def _create_credentials(settings: Settings) -> OidcSettings:
    # Derived from the secret, so that the web and worker processes agree on them.
    seed = hashlib.sha256(f"fake-oidc:{settings.secret_key}".encode()).digest()
    private_key = ec.derive_private_key(int.from_bytes(seed[:16]), ec.SECP256R1())
    return OidcSettings(
        google_client_id="fake-google-client",
        google_client_secret=seed[16:].hex(),
        apple_client_id="example.waypost.sign-in",
        apple_team_id="FAKETEAMID",
        apple_key_id="FAKEKEYID1",
        apple_private_key=ECKey.import_key(private_key).as_pem(private=True).decode(),
    )


@cache
def _get_published_key() -> RSAKey:
    return RSAKey.generate_key(2048, {"kid": "fake"})
