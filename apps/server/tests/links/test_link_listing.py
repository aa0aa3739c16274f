import pytest


def list_slugs(client, **query):
    return [link["slug"] for link in client.get("/api/links", query_string=query).json["items"]]


def test_list_omits_links_of_other_owners(owner, other_owner):
    other_owner.create_link()
    assert owner.get("/api/links").json == {"items": [], "next_cursor": None}


@pytest.mark.parametrize("sort", ["newest", "oldest", "clicks", "slug"])
def test_cursor_visits_every_link_once(owner, sort):
    expected = sorted(owner.create_link()["slug"] for _ in range(5))
    slugs, cursor = [], ""
    while cursor is not None:
        page = owner.get("/api/links", query_string={"limit": 2, "sort": sort, "cursor": cursor})
        slugs += [link["slug"] for link in page.json["items"]]
        cursor = page.json["next_cursor"]
    assert sorted(slugs) == expected


@pytest.mark.parametrize("search", ["SPRI", "big sale", "shop.example", "50%"])
def test_search_matches_slug_title_and_destination(owner, search):
    owner.create_link(slug="spring", title="Big 50% sale", destination_url="https://shop.example/")
    owner.create_link(slug="other", title="500")
    assert list_slugs(owner, search=search) == ["spring"]


def test_invalid_cursor_is_a_field_error(owner):
    assert list(owner.get("/api/links?cursor=x").json["field_errors"]) == ["cursor"]
