"""How a request's headers, query and time select the response."""

import pytest

from tests.redirects import user_agent_samples as samples

DEFAULT_URL = "https://example.org/"
PAST = "2027-01-01T00:00:00Z"
FUTURE = "2028-01-01T00:00:00Z"


def create_rules(kind, *values):
    return [{"kind": kind, "value": value, "url": DEFAULT_URL + value} for value in values]


@pytest.mark.parametrize(
    ("header", "expected"), [("DE", "DE"), ("de", "DE"), ("FR", ""), ("XX", ""), ("", "")]
)
def test_country_rule_reads_the_geo_header(owner, visitor, header, expected):
    owner.create_link(slug="spring", rules=create_rules("country", "DE", "XX"))
    response = visitor.get("/spring", headers={"CF-IPCountry": header})
    assert response.location == DEFAULT_URL + expected


@pytest.mark.parametrize(
    ("header", "expected"),
    [("de-AT,de;q=0.9,en;q=0.8", "de"), ("EN", "en"), ("fr,en;q=0.9", ""), ("*", ""), ("", "")],
)
def test_language_rule_reads_the_first_tag(owner, visitor, header, expected):
    owner.create_link(slug="spring", rules=create_rules("language", "en", "de"))
    response = visitor.get("/spring", headers={"Accept-Language": header})
    assert response.location == DEFAULT_URL + expected


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        (samples.IPHONE_SAFARI, "phone"),
        (samples.ANDROID_TABLET_CHROME, "tablet"),
        (samples.IPAD_SAFARI, "desktop"),
    ],
)
def test_device_rule_reads_the_user_agent(owner, visitor, header, expected):
    owner.create_link(slug="spring", rules=create_rules("device", "phone", "tablet", "desktop"))
    assert visitor.get("/spring", headers={"User-Agent": header}).location == DEFAULT_URL + expected


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        (samples.IPHONE_SAFARI, "ios"),
        (samples.IPAD_CHROME, "ios"),
        (samples.ANDROID_CHROME, "android"),
        (samples.IPAD_SAFARI, ""),
    ],
)
def test_os_rule_reads_the_user_agent(owner, visitor, header, expected):
    owner.create_link(slug="spring", rules=create_rules("os", "ios", "android"))
    assert visitor.get("/spring", headers={"User-Agent": header}).location == DEFAULT_URL + expected


@pytest.mark.parametrize(
    ("path", "query", "expected"),
    [
        ("", "f[0]=a&k=x%2Fy+z&flag", "?f[0]=a&k=x%2Fy+z&flag"),
        ("?a=1#top", "a=2", "?a=1&a=2#top"),
        ("#/route?x", "a=2", "?a=2#/route?x"),
        ("?a=1", "", "?a=1"),
        ("", "qr=1&a=2", "?a=2"),
    ],
)
def test_query_is_forwarded_verbatim(owner, visitor, path, query, expected):
    owner.create_link(slug="spring", destination_url=DEFAULT_URL + path, forward_query=True)
    locations = {visitor.get(f"/spring?{query}").location for _ in range(2)}
    assert locations == {DEFAULT_URL + expected}


def test_query_is_dropped_by_default(owner, visitor):
    owner.create_link(slug="spring")
    assert visitor.get("/spring?a=1").location == DEFAULT_URL


@pytest.mark.parametrize(
    ("fields", "status_code", "title"),
    [
        ({"start_at": FUTURE}, 403, "Not live yet"),
        ({"end_at": PAST}, 410, "This link has expired"),
        ({"enabled": False}, 404, "Link not found"),
        ({"enabled": False, "end_at": PAST, "fallback_url": DEFAULT_URL}, 404, "Link not found"),
    ],
)
def test_inactive_link_shows_its_page(owner, visitor, fields, status_code, title):
    owner.create_link(slug="spring", **fields)
    response = visitor.get("/spring")
    assert response.status_code == status_code
    assert f"<h1>{title}</h1>" in response.text


def test_cached_link_follows_its_schedule(owner, visitor, clock):
    owner.create_link(slug="spring", start_at="2027-03-11T00:00:00Z", end_at="2027-03-12T00:00:00Z")
    status_codes = []
    for _ in range(3):
        status_codes.append(visitor.get("/spring").status_code)
        clock.advance(days=1)
    assert status_codes == [403, 302, 410]
