"""JSON logs on standard output, with one line and one id per request that reaches Flask."""

import logging
import sys
import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def configure_json_logging() -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    # These libraries log outbound URLs, which hold users' input.
    for name in ("httpcore", "urllib3"):
        logging.getLogger(name).setLevel(logging.WARNING)


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(["method", "route", "status", "duration_ms"]),
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def register_request_logging(app: Flask) -> None:
    @app.before_request
    def start_request() -> None:
        g.request_id, g.started_at = uuid4().hex, time.perf_counter()
        structlog.contextvars.bind_contextvars(request_id=g.request_id)

    @app.after_request
    def log_request(response: Response) -> Response:
        response.headers["X-Request-Id"] = g.request_id
        # The route template is logged instead of the URL, which can hold a signed token.
        fields = {
            "method": request.method,
            "route": request.url_rule and request.url_rule.rule,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.started_at) * 1000, 1),
        }
        logger.info("request", extra=fields)
        return response

    @app.teardown_request
    def clear_request_id(_error: BaseException | None) -> None:
        structlog.contextvars.clear_contextvars()
