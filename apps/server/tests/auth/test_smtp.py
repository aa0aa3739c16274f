import email
import email.policy
import ssl
from dataclasses import replace

import pytest
import trustme
from aiosmtpd.controller import Controller
from flask_mail import Message
from pydantic import AnyUrl

from dev.temporary_services import find_free_port
from waypost.app import create_app
from waypost.auth.tasks import send_sign_in_code
from waypost.mail import SmtpMailer


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture
def smtp_server(authority):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    controller = Controller(Inbox(), "127.0.0.1", find_free_port(), tls_context=tls_context)
    controller.start()
    yield controller
    controller.stop()


def create_mailer(scheme, server, tls_context=None):
    return SmtpMailer(AnyUrl(f"{scheme}://127.0.0.1:{server.port}"), tls_context)


def test_code_delivered_by_smtp_signs_in(guest, runtime, dependencies, smtp_server):
    mailer = create_mailer("smtp", smtp_server)
    with create_app(runtime.settings, replace(dependencies, mailer=mailer)).app_context():
        send_sign_in_code.run("ada@example.org")
    code = smtp_server.handler.messages[0]["Subject"][:6]
    response = guest.post("/api/auth/verify", json={"email": "ada@example.org", "code": code})
    assert response.status_code == 200


def test_starttls_accepts_a_trusted_certificate(app, smtp_server, authority):
    tls_context = ssl.create_default_context()
    authority.configure_trust(tls_context)
    mailer = create_mailer("smtp+starttls", smtp_server, tls_context)
    with app.app_context():
        mailer.send_message(Message("Hello", ["ada@example.org"], "Text"))
    assert smtp_server.handler.messages[0]["Subject"] == "Hello"


def test_starttls_rejects_an_untrusted_certificate(app, smtp_server):
    mailer = create_mailer("smtp+starttls", smtp_server)
    with app.app_context(), pytest.raises(ssl.SSLCertVerificationError):
        mailer.send_message(Message("Hello", ["ada@example.org"], "Text"))
