from uuid import uuid4

import pytest

from tests.pages.support import build_block, build_button, create_page, parse_html

SOCIAL_ICONS = build_block(
    "social_icons",
    profiles=[
        {"network": "github", "url": "https://example.org/code"},
        {"network": "email", "url": "hi@example.org"},
    ],
)


def get_tap_path(page):
    return f"/app/blocks/{page['slug']}/{page['blocks'][0]['id']}"


def get_tap_counts(owner, page):
    items = owner.get(f"/api/pages/{page['id']}/taps").json["items"]
    return {item["destination_url"]: item["tap_count"] for item in items}


def test_each_link_on_the_page_redirects_to_its_stored_url(owner, visitor):
    create_page(owner, blocks=[build_button(url="https://example.org/a%20b?f[0]=x"), SOCIAL_ICONS])

    links = parse_html(visitor.get("/band")).css("main a")

    assert [visitor.get(link.attributes["href"]).headers["Location"] for link in links] == [
        "https://example.org/a%20b?f[0]=x",
        "https://example.org/code",
        "mailto:hi@example.org",
    ]


def test_a_query_cannot_change_the_destination(owner, visitor):
    page = create_page(owner, blocks=[build_button()])

    response = visitor.get(f"{get_tap_path(page)}?url=https://other.example")

    assert response.headers["Location"] == "https://example.org/listen"


def test_taps_are_counted_per_icon(owner, visitor, consume_visits):
    page = create_page(owner, blocks=[SOCIAL_ICONS])

    for suffix in ("", "/1", "/1"):
        visitor.get(get_tap_path(page) + suffix)
        consume_visits()

    assert get_tap_counts(owner, page) == {
        "https://example.org/code": 1,
        "mailto:hi@example.org": 2,
    }


def test_a_tap_is_not_a_view(owner, visitor, consume_visits):
    page = create_page(owner, blocks=[build_button()])

    visitor.get("/band")
    visitor.get(get_tap_path(page))
    consume_visits()

    assert owner.get(f"/api/pages/{page['id']}").json["view_count"] == 1


def test_a_deleted_blocks_taps_are_not_listed(owner, visitor, consume_visits):
    page = create_page(owner, blocks=[build_button(), SOCIAL_ICONS])
    for link in parse_html(visitor.get("/band")).css("main a"):
        visitor.get(link.attributes["href"])

    owner.patch(f"/api/pages/{page['id']}", json={"blocks": page["blocks"][:1]})
    consume_visits()

    assert get_tap_counts(owner, page) == {"https://example.org/listen": 1}


def test_a_bots_tap_is_not_counted(owner, visitor, consume_visits):
    page = create_page(owner, blocks=[build_button()])

    visitor.get(get_tap_path(page), headers={"User-Agent": "Googlebot/2.1"})
    visitor.get(get_tap_path(page))
    consume_visits()

    assert get_tap_counts(owner, page) == {"https://example.org/listen": 1}


def test_a_tap_to_the_longest_url_is_counted(owner, visitor, consume_visits):
    url = f"https://example.org/{''.join(uuid4().hex for _ in range(64))}"[:2048]
    page = create_page(owner, blocks=[build_button(url=url)])

    visitor.get(get_tap_path(page))
    consume_visits()

    assert get_tap_counts(owner, page) == {url: 1}


@pytest.mark.parametrize(
    ("gate", "form"),
    [({"password": "abcd"}, {"password": "abcd"}), ({"sensitive": True}, {"accept_warning": "1"})],
)
def test_a_tap_leads_to_the_gate_until_it_is_passed(owner, visitor, gate, form):
    page = create_page(owner, blocks=[build_button()], **gate)

    location_before = visitor.get(get_tap_path(page)).headers["Location"]
    visitor.post("/band", data=form)
    location_after = visitor.get(get_tap_path(page)).headers["Location"]

    assert (location_before, location_after) == ("/band", "https://example.org/listen")


@pytest.mark.parametrize(
    ("fields", "suffix"),
    [
        ({"blocks": [build_button()], "enabled": False}, ""),
        ({"blocks": [build_button(hidden=True)]}, ""),
        ({"blocks": [build_button(start_at="2028-01-01T00:00:00Z")]}, ""),
        ({"blocks": [build_block("divider")]}, ""),
        ({"blocks": [SOCIAL_ICONS]}, "/2"),
        ({"blocks": [build_button()]}, "/contact.vcf"),
    ],
)
def test_a_link_that_the_page_does_not_show_is_not_found(owner, visitor, fields, suffix):
    page = create_page(owner, **fields)

    assert visitor.get(get_tap_path(page) + suffix).status_code == 404


def test_a_block_of_another_page_is_not_found(owner, visitor):
    create_page(owner)
    gated_page = create_page(owner, slug="gated", password="abcd", blocks=[build_button()])

    assert visitor.get(get_tap_path({**gated_page, "slug": "band"})).status_code == 404
