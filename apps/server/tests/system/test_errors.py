import pytest

from dev.temporary_services import find_free_port


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        (b"{not json", 400),
        (b"[]", 422),
        (b'{"destination_url": "https://example.org", "title": "a\\u0000b"}', 422),
        (b'{"destination_url": "https://example.org", "title": "\\ud800"}', 422),
        (b"[" * 100_000, 400),
        (b" " * 1_000_001, 413),
    ],
    ids=["syntax", "array", "null character", "lone surrogate", "deep nesting", "too large"],
)
def test_bad_body_gets_the_error_shape(owner, body, expected_status):
    response = owner.post("/api/links", data=body, content_type="application/json")
    assert response.status_code == expected_status
    assert set(response.json) == {"code", "message", "field_errors"}


def test_unknown_api_route_gets_the_error_shape(guest):
    assert guest.get("/api/missing").json["code"] == "not_found"


def test_health_is_ok_when_both_services_answer(guest):
    assert guest.get("/api/health").status_code == 200


@pytest.mark.parametrize(
    ("setting", "scheme"), [("redis_url", "redis"), ("database_url", "postgresql")]
)
def test_health_is_unavailable_when_a_service_is_down(app_factory, setting, scheme):
    app = app_factory(**{setting: f"{scheme}://127.0.0.1:{find_free_port()}/0"})
    assert app.test_client().get("/api/health").status_code == 503
