"""Test doubles and clients."""

from contextlib import ExitStack, contextmanager
from datetime import UTC, datetime, timedelta

from flask.testing import FlaskClient

from waypost.config import Settings

PUBLIC_URL = "https://way.example"
DESKTOP_USER_AGENT = (
    "Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) "
    "Chrome/140.0.0.0 Safari/537.36"
)


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 3, 10, 12, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)

    def get_latest_code(self):
        return self.messages[-1].subject[:6]


class ApiClient(FlaskClient):
    """A test client that sends a bearer token."""

    def __init__(self, app, token, user_id=None):
        super().__init__(app, app.response_class)
        self.token = token
        self.user_id = user_id
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def create_link(self, **fields):
        body = {"destination_url": "https://example.org/", **fields}
        response = self.post("/api/links", json=body)
        assert response.status_code == 201, response.json
        return response.json


def create_visitor(app):
    """Return a client with a real browser's user agent and its own cookies."""
    client = app.test_client()
    client.environ_base["HTTP_USER_AGENT"] = DESKTOP_USER_AGENT
    return client


def create_settings(database_url, redis_url, media_directory):
    return Settings(
        database_url=database_url,
        redis_url=redis_url,
        public_url=PUBLIC_URL,
        secret_key="test-secret-key-of-at-least-32-bytes",
        smtp_url="smtp://127.0.0.1:1",
        mail_sender="Waypost <hello@way.example>",
        media_directory=media_directory,
        geo_header="CF-IPCountry",
        trusted_proxy_count=0,
    )


@contextmanager
def occupy_all_slots(limit):
    """Stand in for as many running requests as the `ConcurrencyLimit` allows."""
    with ExitStack() as stack:
        for _ in range(limit.max_count):
            stack.enter_context(limit.acquire_slot())
        yield
