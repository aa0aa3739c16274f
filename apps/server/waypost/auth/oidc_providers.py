from dataclasses import dataclass


@dataclass(frozen=True)
class OidcProvider:
    name: str


def load_oidc_providers() -> dict[str, OidcProvider]:
    return {}
