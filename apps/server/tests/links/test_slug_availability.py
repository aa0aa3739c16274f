import pytest


def get_availability(client, slug):
    return client.get("/api/slugs/availability", query_string={"slug": slug})


def test_unused_slug_is_available(owner):
    assert get_availability(owner, "spring").json == {"is_available": True}


def test_slug_of_any_owner_is_unavailable_in_any_case(owner, other_owner):
    other_owner.create_link(slug="spring")
    assert get_availability(owner, "Spring").json == {"is_available": False}


@pytest.mark.parametrize("slug", ["", "ab", "admin", "a\x00b"])
def test_invalid_slug_is_a_field_error(owner, slug):
    assert list(get_availability(owner, slug).json["field_errors"]) == ["slug"]


def test_availability_requires_a_session(guest):
    assert get_availability(guest, "spring").status_code == 401
