"""The application factory."""

import gc
from pathlib import Path

from apiflask import APIFlask
from flask_mail import Mail
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from werkzeug.middleware.proxy_fix import ProxyFix

from waypost import openapi
from waypost.accounts import views as account_views
from waypost.analytics import views as analytics_views
from waypost.auth import views as auth_views
from waypost.auth.sessions import TOKEN_LIFETIME
from waypost.config import Settings
from waypost.dependencies import Dependencies
from waypost.errors import register_error_handlers
from waypost.extensions import db, jwt, migrate
from waypost.home import views as home_views
from waypost.jobs import create_celery
from waypost.link_transfer import views as link_transfer_views
from waypost.links import views as link_views
from waypost.media import views as media_views
from waypost.pages import views as page_views
from waypost.pages import visitor_views as page_visitor_views
from waypost.pipelined_redis import PipelinedRedis
from waypost.qr_codes import views as qr_code_views
from waypost.redirects import views as redirect_views
from waypost.redirects.middleware import RedirectMiddleware
from waypost.request_logging import register_request_logging
from waypost.runtime import EXTENSION_NAME, Runtime
from waypost.security_headers import add_security_headers
from waypost.system import views as system_views
from waypost.tools import views as tool_views
from waypost.visits.consumer import consume_visits_command

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_JSON_BODY_BYTES = 1_000_000
CONNECTION_TIMEOUT_SECONDS = 3
# At Python 3.11's default of 700, a large import spends a quarter of its time in the collector.
GC_ALLOCATION_THRESHOLD = 10_000

BLUEPRINTS = [
    system_views.blueprint,
    auth_views.blueprint,
    account_views.blueprint,
    home_views.blueprint,
    link_views.blueprint,
    link_transfer_views.blueprint,
    page_views.blueprint,
    page_visitor_views.blueprint,
    qr_code_views.blueprint,
    media_views.blueprint,
    analytics_views.blueprint,
    tool_views.blueprint,
    redirect_views.blueprint,
]


def create_app(settings: Settings, dependencies: Dependencies) -> APIFlask:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    app = APIFlask(
        "waypost",
        title="Waypost API",
        version="0.1.0",
        spec_path="/api/openapi.json",
        docs_path=None,
        docs_oauth2_redirect_path=None,
        static_url_path="/app/static",
        json_errors=False,
    )
    _configure_app(app, settings)
    _register_extensions(app, settings)
    redis = _create_redis_client(settings)
    with app.app_context():
        runtime = Runtime(
            settings, dependencies, redis, PipelinedRedis(redis.connection_pool), db.engine
        )
    app.extensions[EXTENSION_NAME] = runtime

    register_request_logging(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    app.spec_processor(openapi.process_document)
    app.cli.add_command(consume_visits_command)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    app.wsgi_app = RedirectMiddleware(app, runtime)  # type: ignore[method-assign]
    return app


def _configure_app(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        SECRET_KEY=settings.secret_key,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SEND_FILE_MAX_AGE_DEFAULT=86_400,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "pool_size": 8,
            "max_overflow": 8,
            "pool_timeout": 10,
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": CONNECTION_TIMEOUT_SECONDS,
                "options": "-c timezone=UTC",
            },
        },
        JWT_ACCESS_TOKEN_EXPIRES=TOKEN_LIFETIME,
        MAIL_DEFAULT_SENDER=settings.mail_sender,
        OPENAPI_VERSION="3.1.0",
        SECURITY_SCHEMES=openapi.SECURITY_SCHEMES,
    )


def _register_extensions(app: APIFlask, settings: Settings) -> None:
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    Mail(app)
    app.extensions["celery"] = create_celery(app, settings)


def _create_redis_client(settings: Settings) -> Redis:
    # No retries: a redirect falls back to PostgreSQL, and an API call answers 503.
    return Redis.from_url(
        settings.redis_url,
        socket_timeout=CONNECTION_TIMEOUT_SECONDS,
        socket_connect_timeout=CONNECTION_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), 0),
        protocol=2,
    )
