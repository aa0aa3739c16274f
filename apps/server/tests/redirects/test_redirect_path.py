import pytest

from dev.temporary_services import find_free_port
from tests.support import ApiClient, create_visitor
from waypost.redirects.cache import fill_cache
from waypost.redirects.resolution import find_snapshot


@pytest.fixture
def app_without_redis(app_factory):
    return app_factory(redis_url=f"redis://127.0.0.1:{find_free_port()}")


@pytest.mark.parametrize(
    ("destination_url", "expected"),
    [
        ("https://example.org/a%20b?k=x%2Fy", "https://example.org/a%20b?k=x%2Fy"),
        ("https://example.org/?flag#top", "https://example.org/?flag#top"),
        ("https://example.org/?f[0]=a", "https://example.org/?f[0]=a"),
        ("https://bücher.example/ü", "https://xn--bcher-kva.example/%C3%BC"),
    ],
)
def test_location_is_the_same_uncached_and_cached(owner, visitor, destination_url, expected):
    owner.create_link(slug="spring", destination_url=destination_url)
    assert [visitor.get("/spring").location for _ in range(2)] == [expected, expected]


def test_redirect_is_an_uncacheable_302(owner, visitor):
    owner.create_link(slug="spring")
    response = visitor.get("/spring")
    assert (response.status_code, response.headers["Cache-Control"]) == (302, "no-store")


@pytest.mark.parametrize("path", ["/SPRING", "/spring/", "/spring."])
def test_slug_variants_resolve(owner, visitor, path):
    owner.create_link(slug="spring")
    assert visitor.get(path).status_code == 302


@pytest.mark.parametrize("path", ["/missing", "/", "/a/b/c", "/%00"])
def test_unknown_path_shows_the_not_found_page(visitor, path):
    response = visitor.get(path)
    assert response.status_code == 404
    assert "Link not found" in response.text


def test_edit_applies_to_the_next_visit(owner, visitor):
    link = owner.create_link(slug="spring")
    visitor.get("/spring")
    owner.patch(f"/api/links/{link['id']}", json={"destination_url": "https://example.org/new"})
    assert visitor.get("/spring").location == "https://example.org/new"


def test_edit_through_another_instance_applies_to_the_next_visit(owner, app_factory):
    visitor = create_visitor(app_factory(geo_header="X-Country"))
    link = owner.create_link(slug="spring")
    visitor.get("/spring")
    visitor.get("/spring")
    owner.patch(f"/api/links/{link['id']}", json={"destination_url": "https://example.org/new"})
    assert visitor.get("/spring").location == "https://example.org/new"


def test_visit_after_an_edit_is_counted_once(owner, visitor, consume_visits):
    link = owner.create_link(slug="spring")
    visitor.get("/spring")
    owner.patch(f"/api/links/{link['id']}", json={"destination_url": "https://example.org/new"})
    visitor.get("/spring")
    consume_visits()
    assert owner.get(f"/api/links/{link['id']}").json["click_count"] == 2


def test_database_outage_shows_the_error_page(app_factory):
    app = app_factory(database_url=f"postgresql://127.0.0.1:{find_free_port()}/waypost")
    response = create_visitor(app).get("/spring")
    assert response.status_code == 503
    assert "Something went wrong" in response.text


def test_delete_applies_to_the_next_visit(owner, visitor):
    link = owner.create_link(slug="spring")
    visitor.get("/spring")
    owner.delete(f"/api/links/{link['id']}")
    assert visitor.get("/spring").status_code == 404


def test_cache_fill_that_races_with_an_edit_is_discarded(owner, visitor, runtime):
    link = owner.create_link(slug="spring")

    def load_then_edit():
        stale_snapshot = find_snapshot(runtime, "spring")
        owner.patch(f"/api/links/{link['id']}", json={"destination_url": "https://new.example/"})
        return stale_snapshot

    fill_cache(runtime.pipelined_redis, "spring", load_then_edit)
    assert visitor.get("/spring").location == "https://new.example/"


def test_without_redis_a_redirect_stores_its_visit(owner, app_without_redis):
    link = owner.create_link(slug="spring")
    assert create_visitor(app_without_redis).get("/spring").status_code == 302
    assert owner.get(f"/api/links/{link['id']}").json["click_count"] == 1


def test_without_redis_an_edit_fails_and_changes_nothing(owner, app_without_redis):
    link = owner.create_link()
    client = ApiClient(app_without_redis, owner.token)
    assert client.patch(f"/api/links/{link['id']}", json={"title": "New"}).status_code == 503
    assert owner.get(f"/api/links/{link['id']}").json == link
