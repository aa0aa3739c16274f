"""Plays the app and its authentication browser against the fake provider."""

import secrets
import threading
from contextlib import contextmanager
from urllib.parse import parse_qsl, urlsplit

import requests
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Flask
from selectolax.lexbor import LexborHTMLParser
from werkzeug.serving import make_server

from dev.fake_oidc import FakeOidcServer

WORKSPACE_EMAIL = "ada@team.example"
THIRD_PARTY_EMAIL = "grace@mail.example"
RELAY_EMAIL = "k7x2m9@relay.example"


@contextmanager
def start_oidc_server(settings):
    app = Flask(__name__)
    http_server = make_server("127.0.0.1", 0, app)
    oidc_server = FakeOidcServer(settings, f"http://127.0.0.1:{http_server.port}")
    app.register_blueprint(oidc_server.create_blueprint())
    threading.Thread(target=http_server.serve_forever, args=[0.01], daemon=True).start()
    try:
        yield oidc_server
    finally:
        http_server.shutdown()


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


class SocialClient:
    def __init__(self, client):
        self._client = client
        self._code_verifier = secrets.token_urlsafe(32)

    def start_attempt(self, provider, redirect_url="waypost://sign-in"):
        body = {
            "provider": provider,
            "redirect_url": redirect_url,
            "code_challenge": create_s256_code_challenge(self._code_verifier),
        }
        return self._client.post("/api/auth/social/start", json=body)

    def get_callback(self, provider, button_label):
        """Return the method and the fields of the form that the provider's button submits."""
        url = self.start_attempt(provider).json["authorization_url"]
        form = LexborHTMLParser(requests.get(url, timeout=10).text).css_first("form")
        button = next(node for node in form.css("button") if node.text() == button_label)
        controls = [*form.css("input"), button]
        return form.attrs["method"], {node.attrs["name"]: node.attrs["value"] for node in controls}

    def send_callback(self, method, fields):
        """Return the URL with which the browser returns to the app."""
        location = "data" if method == "post" else "query_string"
        return self._client.open("/app/auth/callback", method=method, **{location: fields}).location

    def authorize(self, provider, button_label):
        return parse_query(self.send_callback(*self.get_callback(provider, button_label)))

    def exchange_code(self, code):
        body = {"code": code, "code_verifier": self._code_verifier}
        return self._client.post("/api/auth/social/exchange", json=body)

    def sign_in(self, provider, email):
        return self.exchange_code(self.authorize(provider, email)["code"])
