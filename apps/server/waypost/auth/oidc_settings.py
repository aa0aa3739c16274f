"""The operator's Google and Apple credentials, read from the environment."""

from typing import Self

from joserfc.errors import JoseError
from joserfc.jwk import ECKey
from pydantic import ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings


class OidcSettings(BaseSettings, env_ignore_empty=True):
    """A provider is enabled when all of its variables are set."""

    google_client_id: str = ""
    google_client_secret: str = ""
    # The Services ID.
    apple_client_id: str = ""
    apple_team_id: str = ""
    apple_key_id: str = ""
    # The contents of the .p8 file. A literal \n may replace each line break.
    apple_private_key: str = ""

    @field_validator("apple_private_key")
    @classmethod
    def normalize_private_key(cls, text: str) -> str:
        pem = text.replace("\\n", "\n")
        try:
            if pem:
                ECKey.import_key(pem)
        except (ValueError, JoseError):
            raise ValueError("APPLE_PRIVATE_KEY must be a PEM-encoded EC private key") from None
        return pem

    @model_validator(mode="after")
    def reject_partial_credentials(self) -> Self:
        for prefix in ("google_", "apple_"):
            values = {name: value for name, value in self if name.startswith(prefix)}
            missing_names = [name.upper() for name, value in values.items() if not value]
            if missing_names and any(values.values()):
                raise ValueError(f"{', '.join(missing_names)} must also be set")
        return self


def load_oidc_settings() -> OidcSettings:
    """Read the settings, or exit with a line that names the missing or invalid variables."""
    try:
        return OidcSettings()
    except ValidationError as error:
        raise SystemExit(f"Invalid settings\n{error.errors()[0]['ctx']['error']}") from None
