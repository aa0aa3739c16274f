"""Walks every route of openapi.json as a guest and as another owner."""

import json
from pathlib import Path

import pytest

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
PUBLIC_PATH_PREFIXES = (
    "/api/health",
    "/api/config",
    "/api/auth/code",
    "/api/auth/verify",
    "/api/auth/social/",
    "/api/tools/",
)
PRIVATE_ROUTES = [
    (method.upper(), path)
    for path, operations in DOCUMENT["paths"].items()
    for method in operations
    if not path.startswith(PUBLIC_PATH_PREFIXES)
]
RECORD_ROUTES = [(method, path) for method, path in PRIVATE_ROUTES if "{" in path]
LIST_PATHS = [path for method, path in PRIVATE_ROUTES if method == "GET" and "{" not in path]
# The bodies that pass validation, for routes that have required fields.
REQUEST_BODIES = {"/api/links/{link_id}/duplicate": {"destination_url": "https://example.org"}}


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_guest_is_unauthorized(guest, record_ids, method, path):
    assert guest.open(path.format(**record_ids), method=method, json={}).status_code == 401


@pytest.mark.parametrize(("method", "path"), RECORD_ROUTES)
def test_record_of_another_owner_is_not_found(other_owner, record_ids, method, path):
    body = REQUEST_BODIES.get(path, {})
    assert other_owner.open(path.format(**record_ids), method=method, json=body).status_code == 404


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_shows_nothing_of_another_owner(other_owner, record_ids, path):
    text = other_owner.get(path).text
    assert [value for value in ["Private", *record_ids.values()] if value in text] == []


@pytest.mark.parametrize("path", ["/api/analytics", "/api/analytics/export"])
def test_analytics_of_another_owner_are_not_found(other_owner, record_ids, path):
    assert other_owner.get(path, query_string={"target": record_ids["link_id"]}).status_code == 404
