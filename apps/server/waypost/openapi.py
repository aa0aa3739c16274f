"""Adjustments to the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

from waypost.errors import ErrorResponse

SECURITY_SCHEMES = {"BearerAuth": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}}
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def process_document(document: Any) -> Any:
    document = _flatten_schema_names(document)
    schemas = document["components"]["schemas"]
    for name in ("HTTPError", "ValidationError"):
        schemas.pop(name, None)
    schemas["ErrorResponse"] = ErrorResponse.model_json_schema()
    for path_item in document["paths"].values():
        for operation in path_item.values():
            responses = operation["responses"].items()
            successes = {status: body for status, body in responses if int(status) < 400}
            operation["responses"] = {**successes, "default": ERROR_RESPONSE}
    return document


def _flatten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Rename `Parent.Child` to `Child`: APIFlask registers a nested model once per parent."""
    text = re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(document))
    flattened: dict[str, Any] = json.loads(text)
    schemas: dict[str, Any] = {}
    for qualified_name, schema in flattened["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        existing = schemas.setdefault(name, schema)
        if existing.get("properties", {}).keys() != schema.get("properties", {}).keys():
            raise ValueError(f"Two different schemas are named {name}")
    flattened["components"]["schemas"] = schemas
    return flattened
