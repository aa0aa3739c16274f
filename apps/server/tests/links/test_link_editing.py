import re
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import ANY

import pytest
from sqlalchemy import select

from waypost.links.models import Link


def post_link(client, **fields):
    return client.post("/api/links", json={"destination_url": "https://example.org/", **fields})


def test_created_link_has_a_short_url(owner):
    assert owner.create_link(slug="Spring")["short_url"] == "https://way.example/spring"


def test_absent_slug_is_generated(owner):
    assert re.fullmatch("[a-z0-9]{6}", owner.create_link()["slug"])


@pytest.mark.parametrize("slug", ["ab", "a" * 41, "a b c", "café", "a_b", "API", "admin", "app"])
def test_invalid_slug_is_a_field_error(owner, slug):
    assert list(post_link(owner, slug=slug).json["field_errors"]) == ["slug"]


def test_slug_is_unique_across_owners_and_case(owner, other_owner):
    owner.create_link(slug="spring")
    response = post_link(other_owner, slug="Spring")
    assert (response.status_code, response.json["code"]) == (409, "slug_taken")


def test_concurrent_requests_for_one_slug_create_one_link(owner, other_owner):
    with ThreadPoolExecutor() as pool:
        responses = pool.map(lambda client: post_link(client, slug="race"), [owner, other_owner])
    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    "url",
    [
        "https://a..example/",
        "https://example.org:99999/",
        "javascript:alert(1)",
        "https://user:secret@example.org/",
        "https://way.example/SPRING/",
        "https://example.org/" + "a" * 2048,
        "example",
    ],
)
def test_invalid_destination_is_a_field_error(owner, url):
    response = post_link(owner, slug="spring", destination_url=url)
    assert (response.status_code, list(response.json["field_errors"])) == (422, ["destination_url"])


def test_patch_keeps_absent_fields(owner):
    link = owner.create_link(title="Sale", tags=["a"], sensitive=True)
    response = owner.patch(f"/api/links/{link['id']}", json={})
    assert response.json == {**link, "updated_at": ANY}


def test_patch_clears_null_fields(owner):
    link = owner.create_link(title="Sale")
    assert owner.patch(f"/api/links/{link['id']}", json={"title": None}).json["title"] is None


def test_rename_to_a_taken_slug_changes_nothing(owner):
    owner.create_link(slug="taken")
    link = owner.create_link(slug="mine")
    response = owner.patch(f"/api/links/{link['id']}", json={"slug": "taken", "title": "New"})
    assert response.status_code == 409
    assert owner.get(f"/api/links/{link['id']}").json == link


def test_rename_frees_the_previous_slug(owner):
    link = owner.create_link(slug="before")
    owner.patch(f"/api/links/{link['id']}", json={"slug": "after"})
    assert post_link(owner, slug="before").status_code == 201


def test_delete_frees_the_slug(owner):
    link = owner.create_link(slug="spring")
    owner.delete(f"/api/links/{link['id']}")
    assert post_link(owner, slug="spring").status_code == 201


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_link_of_another_owner_is_not_found(owner, other_owner, method):
    link = owner.create_link()
    assert other_owner.open(f"/api/links/{link['id']}", method=method, json={}).status_code == 404


RULE = {"kind": "country", "value": "DE", "url": "https://example.de/"}
ENTRY = {"url": "https://example.org/a", "weight": 50}


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"password": "abc"}, "password"),
        ({"click_limit": 0}, "click_limit"),
        ({"start_at": "2027-05-01T00:00:00"}, "start_at"),
        ({"start_at": "2027-05-01T00:00:00Z", "end_at": "2027-05-01T00:00:00Z"}, "end_at"),
        ({"fallback_url": "https://way.example/spring"}, "fallback_url"),
        ({"rotation": [ENTRY]}, "rotation"),
        ({"rotation": [ENTRY] * 11}, "rotation"),
        ({"rotation": [ENTRY, {**ENTRY, "weight": 0}]}, "rotation.1.weight"),
        ({"rotation": [{**ENTRY, "weight": 101}, ENTRY]}, "rotation.0.weight"),
        ({"rules": [RULE] * 51}, "rules"),
        ({"rules": [{**RULE, "value": "Germany"}]}, "rules.0.value"),
        ({"rules": [{**RULE, "kind": "os", "value": "windows"}]}, "rules.0.value"),
        ({"rules": [RULE, {**RULE, "url": "https://way.example/spring"}]}, "rules.1.url"),
        ({"tags": [str(index) for index in range(21)]}, "tags"),
        ({"tags": [" "]}, "tags.0"),
    ],
)
def test_invalid_option_is_a_field_error(owner, fields, expected_path):
    assert list(post_link(owner, slug="spring", **fields).json["field_errors"]) == [expected_path]


def test_patch_checks_the_end_against_the_stored_start(owner):
    link = owner.create_link(start_at="2027-05-01T00:00:00Z")
    response = owner.patch(f"/api/links/{link['id']}", json={"end_at": "2027-04-01T00:00:00Z"})
    assert list(response.json["field_errors"]) == ["end_at"]


def test_patch_stores_the_new_order_of_rules(owner):
    rules = [RULE, {**RULE, "value": "FR"}]
    link = owner.create_link(rules=rules)
    owner.patch(f"/api/links/{link['id']}", json={"rules": rules[::-1]})
    assert owner.get(f"/api/links/{link['id']}").json["rules"] == rules[::-1]


@pytest.mark.parametrize("name", ["rules", "rotation", "tags"])
def test_patch_empties_a_null_list(owner, name):
    link = owner.create_link(rules=[RULE], rotation=[ENTRY, ENTRY], tags=["sale"])
    assert owner.patch(f"/api/links/{link['id']}", json={name: None}).json[name] == []


def test_password_is_stored_only_as_an_argon2_hash(owner, runtime):
    response = post_link(owner, password="open sesame")
    with runtime.engine.connect() as connection:
        password_hash = connection.scalar(select(Link.password_hash))
    assert password_hash.startswith("$argon2id$")
    assert "sesame" not in response.text
    assert "argon2" not in response.text
