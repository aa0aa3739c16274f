"""Schemathesis: generated requests get no 500, and every response matches openapi.json."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")


@pytest.fixture
def send_case(app, owner, runtime, record_ids):
    def call_and_validate(case):
        # Resets the rate limits, and points each path parameter at a record that exists.
        runtime.redis.flushdb()
        case.path_parameters = {name: record_ids[name] for name in case.path_parameters or {}}
        headers = {"Authorization": f"Bearer {owner.token}"}
        case.call_and_validate(app=app, headers=headers, checks=CHECKS)

    return call_and_validate


@schema.parametrize()
@settings(max_examples=20)
def test_operation_conforms_to_the_schema(case, send_case):
    send_case(case)
