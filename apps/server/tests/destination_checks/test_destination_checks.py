import pytest
from sqlalchemy import update

from waypost.destination_checks import tasks
from waypost.links.models import Link

MISSING_URL = "https://example.org/missing"


@pytest.fixture
def create_clicked_link(owner, visitor, consume_visits):
    def create_and_click(destination_url):
        link = owner.create_link(destination_url=destination_url)
        visitor.get(f"/{link['slug']}")
        consume_visits()
        return link

    return create_and_click


def run_checks(run_count):
    for _ in range(run_count):
        tasks.check_destinations.delay()


def is_marked_broken(owner, link):
    return owner.get(f"/api/links/{link['id']}").json["is_destination_broken"]


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        (MISSING_URL, True),
        ("https://example.org/gone", True),
        ("https://missing.example.org/", True),
        ("https://example.org/old", False),
        ("https://example.org/error", False),
        ("https://unreachable.example.org/", False),
        ("https://intranet.example.org/", False),
    ],
)
def test_two_checks_mark_only_a_missing_destination(owner, create_clicked_link, url, expected):
    link = create_clicked_link(url)
    run_checks(2)
    assert is_marked_broken(owner, link) is expected


def test_one_failure_does_not_mark_a_link(owner, create_clicked_link):
    link = create_clicked_link(MISSING_URL)
    run_checks(1)
    assert not is_marked_broken(owner, link)


def test_link_without_recent_clicks_is_not_checked(owner, create_clicked_link, clock):
    link = create_clicked_link(MISSING_URL)
    clock.advance(days=8)
    run_checks(2)
    assert not is_marked_broken(owner, link)


def test_repaired_destination_clears_the_mark(owner, runtime):
    link = owner.create_link()
    with runtime.engine.begin() as connection:
        connection.execute(update(Link).values(destination_failure_count=2))
    run_checks(1)
    assert not is_marked_broken(owner, link)


def test_every_batch_is_checked(owner, create_clicked_link, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_LINK_COUNT", 2)
    links = [create_clicked_link(MISSING_URL) for _ in range(5)]
    run_checks(2)
    assert all(is_marked_broken(owner, link) for link in links)
