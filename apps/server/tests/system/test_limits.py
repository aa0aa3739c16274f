"""Input past a limit is refused before it is read, and list queries do not grow with the page."""

import io

import pytest
from sqlalchemy import event

RULE = {"kind": "country", "value": "DE", "url": "https://example.org/"}


class UnreadableBody(io.BytesIO):
    def readinto(self, buffer):
        raise AssertionError("The request body was read")


@pytest.mark.parametrize(
    ("path", "content_type", "byte_count"),
    [
        ("/api/links", "application/json", 1_000_001),
        ("/api/tools/dns", "application/json", 1_000_001),
        ("/api/media", "multipart/form-data; boundary=x", 6_000_000),
        ("/api/links/import", "multipart/form-data; boundary=x", 22_000_000),
    ],
)
def test_oversized_body_is_refused_unread(owner, path, content_type, byte_count):
    environ = {"wsgi.input": UnreadableBody(), "CONTENT_LENGTH": str(byte_count)}
    response = owner.post(path, content_type=content_type, environ_overrides=environ)
    assert (response.status_code, response.json["code"]) == (413, "too_large")


@pytest.mark.parametrize(
    ("path", "field", "value"),
    [
        ("/api/links", "rules", [RULE] * 51),
        ("/api/links", "tags", [str(index) for index in range(21)]),
        ("/api/links", "rotation", [{"url": "https://example.org/", "weight": 1}] * 11),
        ("/api/pages", "blocks", [{"type": "divider", "data": {}}] * 101),
    ],
)
def test_list_past_its_limit_is_a_field_error(owner, path, field, value):
    assert field in owner.post(path, json={field: value}).json["field_errors"]


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/api/links", {"destination_url": "https://example.org/", "rules": [RULE]}),
        ("/api/pages", {"title": "Page", "blocks": [{"type": "divider", "data": {}}]}),
        ("/api/qr", {"name": "Code", "template": "text", "payload": {"text": "Text"}}),
    ],
)
def test_query_count_is_independent_of_the_page_size(owner, runtime, path, body):
    for _ in range(10):
        assert owner.post(path, json=body).status_code == 201
    statements = []
    event.listen(runtime.engine, "before_cursor_execute", lambda *args: statements.append(args[2]))

    def count_queries(limit):
        statements.clear()
        owner.get(path, query_string={"limit": limit})
        return len(statements)

    assert count_queries(10) == count_queries(1)


def test_object_with_thousands_of_fields_gets_one_error(guest):
    body = {str(index): 0 for index in range(10_000)}

    response = guest.post("/api/auth/code", json=body)

    assert (response.status_code, len(response.json["field_errors"])) == (422, 1)
