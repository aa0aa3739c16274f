from flask import Flask

from waypost.auth.oidc_providers import OidcProvider
from waypost.config import Settings


def create_fake_oidc_providers(settings: Settings) -> dict[str, OidcProvider]:
    return {}


def register_fake_oidc_routes(app: Flask) -> None:
    pass
