"""Health check and client configuration."""

from typing import Literal

from apiflask import APIBlueprint
from flask import Response, current_app
from sqlalchemy import select

from waypost.extensions import db
from waypost.runtime import get_runtime
from waypost.schemas import ResponseSchema

blueprint = APIBlueprint("system", __name__)


class Health(ResponseSchema):
    status: Literal["ok"]


class ClientConfig(ResponseSchema):
    short_domain: str
    public_url: str
    realtime_url: str
    sign_in_providers: list[str]


@blueprint.get("/api/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Answer 200 when PostgreSQL and Redis respond, else 503."""
    db.session.execute(select(1))
    get_runtime().redis.ping()
    return Health(status="ok")


@blueprint.get("/api/config")
@blueprint.output(ClientConfig)
def get_config() -> ClientConfig:
    runtime = get_runtime()
    settings = runtime.settings
    return ClientConfig(
        short_domain=settings.short_domain,
        public_url=settings.public_url,
        realtime_url=settings.realtime_url or settings.public_url,
        sign_in_providers=sorted(runtime.dependencies.oidc_providers),
    )


@blueprint.get("/robots.txt")
@blueprint.doc(hide=True)
def get_robots_file() -> Response:
    return current_app.send_static_file("robots.txt")
