from datetime import timedelta

import pytest

from waypost.home import top_links as top_links_module

pytestmark = pytest.mark.usefixtures("small_chunks")


def test_a_new_account_has_zeros(owner, other_owner, store_visits):
    store_visits(other_owner.create_link(), {})
    home = owner.get("/api/home").json
    assert (home["link_count"], home["page_count"], home["qr_code_count"]) == (0, 0, 0)
    assert [day["visit_count"] for day in home["week"]["daily_counts"]] == [0] * 7
    assert home["top_links"] == []


def test_each_kind_of_record_is_counted(owner, page):
    owner.create_link()
    owner.create_link()
    owner.post("/api/qr", json={"name": "Note", "template": "text", "payload": {"text": "hi"}})
    home = owner.get("/api/home").json
    assert (home["link_count"], home["page_count"], home["qr_code_count"]) == (2, 1, 1)


def test_top_links_rank_this_weeks_clicks_on_links(owner, page, store_visits, clock):
    old, new = owner.create_link(slug="old"), owner.create_link(slug="new")
    store_visits(old, {}, *[{"at": clock.now - timedelta(days=7)}] * 5)
    store_visits(new, {}, {})
    store_visits(page, {}, {}, {})
    top_links = owner.get("/api/home").json["top_links"]
    assert [(top["link"]["slug"], top["visit_count"]) for top in top_links] == [
        ("new", 2),
        ("old", 1),
    ]


@pytest.fixture
def cached_ranking(monkeypatch):
    monkeypatch.setattr(top_links_module, "MIN_CACHED_VISIT_COUNT", 0)


@pytest.mark.usefixtures("cached_ranking")
def test_a_busy_account_reuses_its_ranking_but_not_its_total(owner, store_visits):
    link = owner.create_link()
    store_visits(link, {})
    owner.get("/api/home")
    store_visits(link, {})
    home = owner.get("/api/home").json
    assert (home["week"]["total_count"], home["top_links"][0]["visit_count"]) == (2, 1)


@pytest.mark.usefixtures("cached_ranking")
def test_a_deleted_link_leaves_the_weeks_figures(owner, store_visits):
    link = owner.create_link()
    store_visits(link, *[{}] * 6)
    owner.get("/api/home")
    owner.delete(f"/api/links/{link['id']}")
    home = owner.get("/api/home").json
    assert (home["week"]["total_count"], home["top_links"]) == (0, [])
