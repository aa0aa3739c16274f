"""Outgoing email."""

import smtplib
import ssl
from typing import Protocol
from urllib.parse import unquote

from flask_mail import Connection, Mail, Message
from pydantic import AnyUrl

SMTP_TIMEOUT_SECONDS = 15
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


class Mailer(Protocol):
    def send_message(self, message: Message) -> None: ...


class SmtpMailer:
    def __init__(self, url: AnyUrl, tls_context: ssl.SSLContext | None = None) -> None:
        self._url = url
        self._tls_context = tls_context

    def send_message(self, message: Message) -> None:
        tls_context = self._tls_context or ssl.create_default_context()
        with _VerifiedConnection(self._url, tls_context) as connection:
            connection.send(message)


class _VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def __init__(self, url: AnyUrl, tls_context: ssl.SSLContext) -> None:
        super().__init__(Mail().init_mail({}))  # type: ignore[arg-type]
        self._url = url
        self._tls_context = tls_context

    def configure_host(self) -> smtplib.SMTP:
        url = self._url
        host, port = str(url.host), url.port or DEFAULT_PORTS[url.scheme]
        client: smtplib.SMTP
        if url.scheme == "smtps":
            client = smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        else:
            client = smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
        if url.scheme == "smtp+starttls":
            client.starttls(context=self._tls_context)
        if url.username:
            client.login(unquote(url.username), unquote(url.password or ""))
        return client
