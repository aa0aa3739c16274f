import pytest

SETTINGS = {
    "title": "Sale",
    "destination_url": "https://example.org/sale",
    "start_at": "2027-01-01T00:00:00Z",
    "end_at": "2028-01-01T00:00:00Z",
    "click_limit": 5,
    "fallback_url": "https://example.org/over",
    "forward_query": True,
    "sensitive": True,
    "enabled": False,
    "tags": ["sale"],
    "rules": [{"kind": "os", "value": "ios", "url": "https://example.org/ios"}],
    "rotation": [{"url": f"https://example.org/{name}", "weight": 1} for name in "ab"],
}


def post_duplicate(client, link, **fields):
    return client.post(f"/api/links/{link['id']}/duplicate", json=fields)


def test_duplicate_has_the_settings_of_its_source(owner):
    duplicate = post_duplicate(owner, owner.create_link(**SETTINGS)).json
    assert {name: duplicate[name] for name in SETTINGS} == SETTINGS


def test_duplication_leaves_the_source_unchanged(owner):
    source = owner.create_link(**SETTINGS)
    post_duplicate(owner, source, title="Copy")
    assert owner.get(f"/api/links/{source['id']}").json == source


def test_duplicate_starts_without_clicks(owner, visitor):
    source = owner.create_link(slug="spring", click_limit=1)
    visitor.get("/spring")
    duplicate = post_duplicate(owner, source).json
    assert (duplicate["click_count"], duplicate["status"]) == (0, "active")


@pytest.mark.parametrize(("fields", "password"), [({}, "abcd"), ({"password": "wxyz"}, "wxyz")])
def test_duplicate_keeps_the_password_unless_replaced(owner, visitor, fields, password):
    post_duplicate(owner, owner.create_link(password="abcd"), slug="copy", **fields)
    assert visitor.get("/copy").status_code == 200
    visitor.post("/copy", data={"password": password})
    assert visitor.get("/copy").status_code == 302


def test_null_password_is_not_copied(owner):
    response = post_duplicate(owner, owner.create_link(password="abcd"), password=None)
    assert response.json["has_password"] is False


def test_slug_of_the_source_is_taken(owner):
    assert post_duplicate(owner, owner.create_link(slug="spring"), slug="spring").status_code == 409


def test_link_of_another_owner_cannot_be_duplicated(owner, other_owner):
    assert post_duplicate(other_owner, owner.create_link()).status_code == 404
