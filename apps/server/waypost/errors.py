"""The API's error shape, and the handlers that convert exceptions to it."""

import logging
from collections.abc import Mapping

from apiflask import APIFlask, HTTPError
from celery.exceptions import OperationalError as BrokerError
from flask import Response, jsonify, request
from pydantic import BaseModel
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from waypost.visitor_pages import render_notice

logger = logging.getLogger(__name__)

FieldErrors = dict[str, list[str]]


class ErrorResponse(BaseModel):
    code: str
    message: str
    field_errors: FieldErrors


class ApiError(Exception):
    """`message` is for developers. The texts in `field_errors` are shown to the user."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        field_errors: FieldErrors | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(code=code, message=message, field_errors=field_errors or {})
        self.headers = dict(headers or {})


class InvalidFieldsError(ApiError):
    def __init__(self, field_errors: FieldErrors) -> None:
        message = f"Invalid fields: {', '.join(field_errors)}"
        super().__init__(422, "validation_failed", message, field_errors)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, identifier: object) -> None:
        super().__init__(404, "not_found", f"{resource_name} {identifier} does not exist")


def render_error(error: ApiError) -> Response:
    """Answer with JSON under /api, and with a visitor page elsewhere."""
    if request.path.startswith("/api/"):
        response = jsonify(error.body.model_dump())
    else:
        response = render_notice("not_found" if error.status_code in (404, 405) else "error")
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, render_error)

    @app.errorhandler(HTTPError)
    def handle_schema_error(error: HTTPError) -> Response:
        if error.status_code != 422:
            return render_error(ApiError(error.status_code, "bad_request", str(error.message)))
        # APIFlask nests the field errors under their location, such as "json" or "query".
        (field_errors,) = error.detail.values()
        return render_error(InvalidFieldsError(field_errors))

    @app.errorhandler(HTTPException)
    def handle_http_exception(error: HTTPException) -> Response:
        status_code = error.code or 500
        code = "too_large" if status_code == 413 else error.name.lower().replace(" ", "_")
        headers = {name: value for name, value in error.get_headers() if name == "Allow"}
        return render_error(ApiError(status_code, code, str(error.description), headers=headers))

    @app.errorhandler(RecursionError)
    def handle_deep_nesting(_error: RecursionError) -> Response:
        return render_error(ApiError(400, "bad_request", "The request body is nested too deeply"))

    @app.errorhandler(RedisError)
    @app.errorhandler(BrokerError)
    @app.errorhandler(OperationalError)
    @app.errorhandler(PoolTimeoutError)
    def handle_service_outage(error: Exception) -> Response:
        logger.warning("Backing service unavailable: %s", type(error).__name__)
        return render_error(ApiError(503, "unavailable", "A backing service is unavailable"))
