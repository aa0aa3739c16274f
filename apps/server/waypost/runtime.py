"""The per-application objects, and accessors for code that runs in an application context."""

from dataclasses import dataclass
from datetime import datetime

from flask import current_app
from redis import Redis
from sqlalchemy import Engine

from waypost.config import Settings
from waypost.dependencies import Dependencies
from waypost.pipelined_redis import PipelinedRedis

EXTENSION_NAME = "waypost"


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    dependencies: Dependencies
    redis: Redis
    pipelined_redis: PipelinedRedis
    engine: Engine


def get_runtime() -> Runtime:
    runtime: Runtime = current_app.extensions[EXTENSION_NAME]
    return runtime


def get_current_time() -> datetime:
    return get_runtime().dependencies.clock()
