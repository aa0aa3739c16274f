from uuid import uuid4

import pytest

from tests.media.support import upload_image
from tests.pages.support import build_block, build_button, create_page


def test_a_page_needs_only_a_title(owner):
    page = create_page(owner, slug=None)

    assert (len(page["slug"]), page["status"], page["view_count"]) == (6, "active", 0)
    assert page["blocks"] == []


def test_every_block_type_is_stored_in_order(owner):
    blocks = [
        build_block("heading", text="Tour"),
        build_block("text", text="Folk duo"),
        build_button(),
        build_block("image", path=upload_image(owner)["path"]),
        build_block("social_icons", profiles=[{"network": "email", "url": "hi@example.org"}]),
        build_block("divider"),
        build_block("video_embed", url="https://vimeo.com/123"),
        build_block("contact", name="Ada"),
    ]
    page = create_page(owner, blocks=blocks)

    stored_blocks = owner.get(f"/api/pages/{page['id']}").json["blocks"]

    assert [block["type"] for block in stored_blocks] == [block["type"] for block in blocks]


def test_reordering_keeps_block_ids(owner):
    page = create_page(owner, blocks=[build_button("A"), build_button("B"), build_button("C")])
    first, _, third = page["blocks"]

    owner.patch(f"/api/pages/{page['id']}", json={"blocks": [third, first]})

    assert owner.get(f"/api/pages/{page['id']}").json["blocks"] == [third, first]


def test_patch_keeps_absent_fields_and_clears_null_ones(owner):
    page = create_page(owner, seo_title="Folk", theme={"bg": "#000000"}, blocks=[build_button()])

    updated = owner.patch(f"/api/pages/{page['id']}", json={"seo_title": None}).json

    assert updated == {**page, "seo_title": None, "updated_at": updated["updated_at"]}


def test_a_refused_save_changes_nothing(owner):
    owner.create_link(slug="taken")
    page = create_page(owner, blocks=[build_button()])

    response = owner.patch(f"/api/pages/{page['id']}", json={"slug": "Taken", "blocks": []})

    assert response.status_code == 409
    assert owner.get(f"/api/pages/{page['id']}").json == page


def test_a_block_id_from_another_page_leaves_that_page_unchanged(owner, other_owner):
    page = create_page(owner, blocks=[build_button("Mine")])

    create_page(other_owner, slug="copy", blocks=[build_button("X", id=page["blocks"][0]["id"])])

    assert owner.get(f"/api/pages/{page['id']}").json == page


@pytest.mark.parametrize(
    ("block", "expected_field"),
    [
        (build_button(url="javascript:alert(1)"), "blocks.1.data.url"),
        (build_button(label=" "), "blocks.1.data.label"),
        (build_block("text", text="a\x00b"), "blocks.1.data.text"),
        (build_block("video_embed", url="https://example.org/watch"), "blocks.1.data.url"),
        (build_block("contact", name="Ada", phone="call me"), "blocks.1.data.phone"),
        (build_block("contact", name="Ada", email="ada@"), "blocks.1.data.email"),
        (build_block("image", path="../secret"), "blocks.1.data.path"),
        (
            build_block("social_icons", profiles=[{"network": "x", "url": "mailto:a@b.org"}]),
            "blocks.1.data.profiles.0.url",
        ),
        (
            build_button(start_at="2027-03-02T00:00:00Z", end_at="2027-03-01T00:00:00Z"),
            "blocks.1.end_at",
        ),
        (build_block("marquee"), "blocks.1"),
        ("divider", "blocks.1"),
    ],
)
def test_an_invalid_block_is_reported_on_its_field(owner, block, expected_field):
    response = owner.post("/api/pages", json={"title": "A", "blocks": [build_button(), block]})

    assert (response.status_code, list(response.json["field_errors"])) == (422, [expected_field])


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"theme": {"bg": "red;}body{display:none"}}, "theme.bg"),
        ({"theme": {"text": "#000000\n"}}, "theme.text"),
        ({"theme": {"font": "</style>"}}, "theme.font"),
        ({"blocks": [build_button()] * 101}, "blocks"),
        ({"blocks": [build_button(id=str(uuid4()))] * 2}, "blocks"),
        ({"title": None}, "title"),
    ],
)
def test_an_invalid_page_field_is_reported(owner, fields, expected_field):
    response = owner.post("/api/pages", json={"title": "A", **fields})

    assert (response.status_code, list(response.json["field_errors"])) == (422, [expected_field])


@pytest.mark.parametrize("field", ["avatar_path", "seo_image_path"])
def test_another_owners_upload_cannot_be_attached(owner, other_owner, field):
    page = create_page(owner)

    body = {field: upload_image(other_owner)["path"]}
    response = owner.patch(f"/api/pages/{page['id']}", json=body)

    assert list(response.json["field_errors"]) == [field]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("GET", "/taps"), ("POST", "/preview")],
)
def test_another_owners_page_is_not_found(owner, other_owner, method, suffix):
    page = create_page(owner)

    response = other_owner.open(f"/api/pages/{page['id']}{suffix}", method=method, json={})

    assert response.status_code == 404


def test_deleting_a_page_frees_its_slug(owner):
    page = create_page(owner, blocks=[build_button()])

    owner.delete(f"/api/pages/{page['id']}")

    assert owner.create_link(slug=page["slug"])["slug"] == page["slug"]


@pytest.mark.parametrize(
    ("query", "expected_slugs"),
    [
        ("", ["cafe", "band"]),
        ("search=LANTERN", ["band"]),
        ("search=%25", []),
        ("status=disabled", ["cafe"]),
    ],
)
def test_the_list_filters_the_owners_pages(owner, other_owner, clock, query, expected_slugs):
    create_page(other_owner, slug="other")
    create_page(owner)
    clock.advance(minutes=1)
    create_page(owner, slug="cafe", title="Corner Café", enabled=False)

    items = owner.get(f"/api/pages?{query}").json["items"]

    assert [item["slug"] for item in items] == expected_slugs


@pytest.mark.parametrize("start_at", ["1970-01-01T00:00:00+05:00", "2999-12-31T23:00:00-05:00"])
def test_a_time_that_is_out_of_range_only_in_utc_is_a_field_error(owner, start_at):
    body = {"title": "Band", "blocks": [{"type": "divider", "start_at": start_at}]}

    response = owner.post("/api/pages", json=body)

    assert list(response.json["field_errors"]) == ["blocks.0.start_at"]
