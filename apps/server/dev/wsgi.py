"""The development entry point: the production application with local stand-ins injected."""

import os
from dataclasses import replace

from flask_cors import CORS

from dev import test_login
from dev.console_mailer import ConsoleMailer
from dev.environment import CONSOLE_SMTP_URL, apply_default_environment
from dev.fake_network import create_fake_network_client
from dev.fake_oidc import (
    allow_dev_redirect_urls,
    create_fake_oidc_providers,
    register_fake_oidc_routes,
)
from waypost.app import create_app
from waypost.config import load_settings
from waypost.dependencies import create_dependencies

apply_default_environment()
settings = load_settings()
dependencies = create_dependencies(settings)
uses_fake_oidc = not dependencies.oidc_providers

if os.environ["SMTP_URL"] == CONSOLE_SMTP_URL:
    dependencies = replace(dependencies, mailer=ConsoleMailer())
if os.environ.get("FAKE_NETWORK") == "1":
    dependencies = replace(dependencies, network_client=create_fake_network_client())
if uses_fake_oidc:
    dependencies = replace(dependencies, oidc_providers=create_fake_oidc_providers(settings))
else:
    providers = allow_dev_redirect_urls(dependencies.oidc_providers)
    dependencies = replace(dependencies, oidc_providers=providers)

app = create_app(settings, dependencies)
celery = app.extensions["celery"]
celery.conf.worker_redirect_stdouts = False

if uses_fake_oidc:
    register_fake_oidc_routes(app)
if os.environ.get("TEST_LOGIN") == "1":
    app.register_blueprint(test_login.blueprint)

# The browser preview runs on another origin than the API.
CORS(
    app,
    resources={
        # A view capture reads cached images, so media must always have the header.
        r"/app/media/*": {"origins": "*", "send_wildcard": True},
        r"/*": {"origins": [r"http://(localhost|127\.0\.0\.1):\d+$"]},
    },
    expose_headers=["Retry-After"],
)
