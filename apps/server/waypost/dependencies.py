"""The collaborators that an entry point injects into `create_app`."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime

from waypost.auth.oidc_providers import OidcProvider, load_oidc_providers
from waypost.config import Settings
from waypost.mail import Mailer, SmtpMailer
from waypost.tools.network_client import NetworkClient, create_network_client

Clock = Callable[[], datetime]


@dataclass(frozen=True)
class Dependencies:
    mailer: Mailer
    clock: Clock
    oidc_providers: Mapping[str, OidcProvider]
    network_client: NetworkClient


def create_dependencies(settings: Settings) -> Dependencies:
    """Build the production implementations."""
    return Dependencies(
        mailer=SmtpMailer(settings.smtp_url),
        clock=lambda: datetime.now(UTC),
        oidc_providers=load_oidc_providers(),
        network_client=create_network_client(),
    )
