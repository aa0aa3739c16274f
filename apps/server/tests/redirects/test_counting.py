"""Which requests count as clicks, and the click limit."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from tests.redirects.user_agent_samples import BOTS, PHONE_BROWSERS
from tests.support import create_visitor

PREFETCH = pytest.param({"headers": {"Sec-Purpose": "prefetch"}}, id="prefetch")
UNCOUNTED_REQUESTS = [
    pytest.param({"headers": {"User-Agent": BOTS["WhatsApp"]}}, id="preview fetcher"),
    pytest.param({"method": "HEAD"}, id="HEAD"),
]


def test_visits_before_and_after_an_edit_are_counted(owner, visitor, get_click_count):
    link = owner.create_link(slug="spring")
    visitor.get("/spring")
    owner.patch(f"/api/links/{link['id']}", json={"destination_url": "https://example.org/new"})
    visitor.get("/spring")
    assert get_click_count(link) == 2


def test_in_app_browser_is_counted(owner, visitor, get_click_count):
    link = owner.create_link(slug="spring")
    visitor.get("/spring", headers={"User-Agent": PHONE_BROWSERS["Instagram on iOS"]})
    assert get_click_count(link) == 1


@pytest.mark.parametrize("options", UNCOUNTED_REQUESTS)
def test_uncounted_request_gets_an_uncacheable_redirect(owner, visitor, get_click_count, options):
    link = owner.create_link(slug="spring")
    responses = [visitor.open("/spring", **options) for _ in range(2)]
    assert {(item.status_code, item.headers["Cache-Control"]) for item in responses} == {
        (302, "no-store")
    }
    assert get_click_count(link) == 0


@pytest.mark.parametrize("options", [*UNCOUNTED_REQUESTS, PREFETCH])
def test_uncounted_request_leaves_the_only_click(owner, visitor, get_click_count, options):
    link = owner.create_link(slug="spring", click_limit=1)
    assert visitor.open("/spring", **options).location is None
    assert visitor.get("/spring").status_code == 302
    assert get_click_count(link) == 1


def test_prefetch_is_not_counted(owner, visitor, get_click_count):
    link = owner.create_link(slug="spring")
    visitor.get("/spring", headers={"Sec-Purpose": "prefetch"})
    assert get_click_count(link) == 0


@pytest.mark.parametrize("click_limit", [None, 1])
def test_prefetch_fails_so_that_it_is_not_reused(owner, visitor, click_limit):
    owner.create_link(slug="spring", click_limit=click_limit)
    assert visitor.get("/spring", headers={"Sec-Purpose": "prefetch"}).status_code == 503


def test_limit_added_later_includes_earlier_clicks(owner, visitor, consume_visits):
    link = owner.create_link(slug="spring")
    visitor.get("/spring")
    consume_visits()
    owner.patch(f"/api/links/{link['id']}", json={"click_limit": 2})
    assert [visitor.get("/spring").status_code for _ in range(2)] == [302, 410]


def test_raising_the_limit_reopens_the_link(owner, visitor):
    link = owner.create_link(slug="spring", click_limit=1)
    visitor.get("/spring")
    owner.patch(f"/api/links/{link['id']}", json={"click_limit": 2})
    assert visitor.get("/spring").status_code == 302


def test_redirect_to_the_fallback_is_not_a_click(owner, visitor, get_click_count):
    link = owner.create_link(slug="spring", click_limit=1, fallback_url="https://example.org/over")
    visitor.get("/spring")
    assert visitor.get("/spring").location == "https://example.org/over"
    assert get_click_count(link) == 1


def test_200_concurrent_visitors_get_exactly_50_redirects(app, owner, get_click_count):
    link = owner.create_link(slug="spring", click_limit=50)
    barrier = Barrier(200)

    def open_link(_):
        client = create_visitor(app)
        barrier.wait()
        return client.get("/spring").status_code

    with ThreadPoolExecutor(200) as pool:
        assert Counter(pool.map(open_link, range(200))) == {302: 50, 410: 150}
    assert get_click_count(link) == 50
