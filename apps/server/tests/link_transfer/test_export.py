import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

CAMPAIGN_FIELDS = {
    "slug": "-sale",
    "title": '=Spring; "sale", 茶',
    "tags": ["a,b", "[c]", "+d"],
    "start_at": "2027-04-01T08:00:00Z",
    "end_at": "2027-05-01T08:00:00Z",
    "click_limit": 500,
    "fallback_url": "https://example.org/over",
    "forward_query": True,
    "sensitive": True,
    "enabled": False,
    "rules": [
        {"kind": "language", "value": "de", "url": "https://example.de/"},
        {"kind": "country", "value": "FR", "url": "https://example.org/fr"},
    ],
    "rotation": [
        {"url": "https://example.org/a", "weight": 70},
        {"url": "https://example.org/b", "weight": 30},
    ],
}
printable_texts = st.text(st.characters(exclude_categories=["Cc", "Cs"]), max_size=20)


@pytest.fixture
def restore_link(owner, import_csv, list_links):
    """Export, delete the only link, and import. Return the restored link and its report row."""

    def export_and_import(link):
        contents = owner.get("/api/links/export").data
        owner.delete(f"/api/links/{link['id']}")
        (row,) = import_csv(contents)["rows"]
        (restored_link,) = list_links()
        return restored_link, row

    return export_and_import


def read_export(client):
    text = client.get("/api/links/export").data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


def test_import_of_an_export_restores_every_setting(owner, restore_link, clock):
    link = owner.create_link(**CAMPAIGN_FIELDS)
    clock.advance(days=1)
    restored_link, _ = restore_link(link)
    changed_names = {name for name in link if link[name] != restored_link[name]}
    assert changed_names == {"id", "updated_at"}


@given(title=printable_texts, tags=st.lists(printable_texts.filter(str.strip), max_size=3))
def test_any_title_and_tags_are_restored(owner, runtime, restore_link, title, tags):
    runtime.redis.flushdb()
    link = owner.create_link(title=title, tags=tags)
    restored_link, _ = restore_link(link)
    owner.delete(f"/api/links/{restored_link['id']}")
    assert (restored_link["title"], restored_link["tags"]) == (link["title"], link["tags"])


def test_link_with_a_password_comes_back_disabled(owner, restore_link):
    restored_link, row = restore_link(owner.create_link(password="open sesame"))
    assert (restored_link["enabled"], restored_link["has_password"]) == (False, False)
    assert "passwords aren’t exported" in row["message"]


def test_link_at_its_click_limit_comes_back_disabled(owner, visitor, restore_link):
    link = owner.create_link(slug="once", click_limit=1)
    visitor.get("/once")
    restored_link, _ = restore_link(link)
    assert restored_link["enabled"] is False


def test_recorded_clicks_come_back_as_earlier_clicks(owner, visitor, consume_visits, restore_link):
    link = owner.create_link(slug="tea")
    visitor.get("/tea")
    consume_visits()
    restored_link, _ = restore_link(link)
    assert (restored_link["imported_click_count"], restored_link["click_count"]) == (1, 0)


def test_export_holds_no_formula(owner):
    owner.create_link(**CAMPAIGN_FIELDS)
    (row,) = read_export(owner)
    assert not any(cell.startswith(("=", "+", "-", "@")) for cell in row.values())


def test_export_holds_only_the_owners_links(owner, other_owner):
    owner.create_link(slug="mine")
    other_owner.create_link(slug="theirs")
    assert [row["Short URL"] for row in read_export(owner)] == ["https://way.example/mine"]


def test_export_needs_a_session(guest):
    assert guest.get("/api/links/export").status_code == 401
