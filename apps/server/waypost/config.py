"""Settings, read from the environment."""

from functools import cached_property
from pathlib import Path
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, AnyUrl, Field, UrlConstraints, ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import URL, make_url

Origin = Annotated[
    str,
    Field(pattern=r"^https?://[^/?#]+/?$"),
    AfterValidator(lambda url: url.rstrip("/").lower()),
]
SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class Settings(BaseSettings, env_ignore_empty=True):
    database_url: str
    redis_url: str
    public_url: Origin
    realtime_url: Origin | None = None
    secret_key: str = Field(min_length=32)
    smtp_url: SmtpUrl
    mail_sender: str
    media_directory: Path
    geo_header: str = "CF-IPCountry"
    trusted_proxy_count: int = Field(default=0, ge=0)

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @cached_property
    def short_domain(self) -> str:
        return urlsplit(self.public_url).netloc

    @cached_property
    def public_hostname(self) -> str | None:
        return urlsplit(self.public_url).hostname

    @property
    def uses_https(self) -> bool:
        return self.public_url.startswith("https:")


def load_settings() -> Settings:
    """Read the settings, or exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings", *lines])) from None
