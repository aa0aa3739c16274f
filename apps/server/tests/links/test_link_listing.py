from datetime import timedelta
from itertools import product
from typing import get_args

import pytest

from waypost.links.status import LinkStatus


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


@pytest.mark.parametrize(
    ("search", "is_match"),
    [
        ("re", True),
        ("Q3", True),
        ("ep", False),
        ("epo", True),
        ("北京", True),
        ("ÜBER", True),
        ("org/a_b", True),
        ("r_p", False),
        ("\\", False),
    ],
)
def test_search_matches_substrings_and_short_word_prefixes(owner, search, is_match):
    url = "https://example.org/a_b"
    owner.create_link(slug="report-q3", title="Über 在北京", destination_url=url)
    assert bool(list_slugs(owner, search=search)) == is_match


def test_invalid_cursor_is_a_field_error(owner):
    assert list(owner.get("/api/links?cursor=x").json["field_errors"]) == ["cursor"]


@pytest.mark.parametrize(
    ("sort", "expected"),
    [
        ("newest", ["bbb", "aaa", "ccc"]),
        ("oldest", ["ccc", "aaa", "bbb"]),
        ("clicks", ["aaa", "ccc", "bbb"]),
        ("slug", ["aaa", "bbb", "ccc"]),
    ],
)
def test_sort_orders_the_list(owner, visitor, clock, sort, expected):
    for slug, click_count in [("ccc", 1), ("aaa", 2), ("bbb", 0)]:
        owner.create_link(slug=slug, click_limit=10)
        clock.advance(minutes=1)
        for _ in range(click_count):
            visitor.get(f"/{slug}")
    assert list_slugs(owner, sort=sort) == expected


def test_status_filter_agrees_with_the_status_of_each_link(owner, visitor, clock):
    times = [None, *(clock() + timedelta(seconds=offset) for offset in (-1, 0, 1))]
    combinations = product(times, times, [None, 1, 2], [True, False])
    for start_at, end_at, click_limit, enabled in combinations:
        if start_at and end_at and start_at >= end_at:
            continue
        link = owner.create_link(click_limit=1)
        visitor.get(f"/{link['slug']}")
        fields = {
            "start_at": start_at and start_at.isoformat(),
            "end_at": end_at and end_at.isoformat(),
            "click_limit": click_limit,
            "enabled": enabled,
        }
        owner.patch(f"/api/links/{link['id']}", json=fields)

    links = owner.get("/api/links?limit=100").json["items"]
    for status in get_args(LinkStatus):
        expected = [link["slug"] for link in links if link["status"] == status]
        assert expected
        assert list_slugs(owner, status=status, limit=100) == expected


def test_tag_filter_matches_a_whole_tag(owner):
    owner.create_link(slug="spring", tags=["print", "sale"])
    owner.create_link(slug="other", tags=["sales"])
    assert list_slugs(owner, tag="sale") == ["spring"]


def test_tags_are_listed_by_use(owner):
    owner.create_link(tags=["print", "sale", "sale"])
    owner.create_link(tags=["sale"])
    assert owner.get("/api/tags").json["items"] == [
        {"name": "sale", "link_count": 2},
        {"name": "print", "link_count": 1},
    ]


def test_tags_of_other_owners_are_omitted(owner, other_owner):
    other_owner.create_link(tags=["sale"])
    assert owner.get("/api/tags").json["items"] == []
