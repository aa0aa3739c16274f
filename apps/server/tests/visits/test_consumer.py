import threading

import msgspec
import pytest

from waypost.redirects.visitor import Visitor
from waypost.visits.consumer import GROUP_NAME, VisitConsumer
from waypost.visits.events import create_visit_event
from waypost.visits.stream import EVENT_FIELD, STREAM_KEY, record_visit


@pytest.fixture
def link(owner):
    return owner.create_link(slug="spring")


def get_click_count(client, link):
    return client.get(f"/api/links/{link['id']}").json["click_count"]


def test_visits_reach_the_analytics(owner, visitor, link, consume_visits):
    visitor.get("/spring")
    visitor.get("/spring")
    consume_visits()
    assert owner.get(f"/api/analytics?target={link['id']}").json["total_count"] == 2


def test_stored_visits_leave_the_stream(visitor, link, runtime, consume_visits):
    visitor.get("/spring")
    consume_visits()
    assert runtime.redis.xlen(STREAM_KEY) == 0


def test_repeated_event_is_stored_once(owner, link, runtime, clock, consume_visits):
    event = create_visit_event(link["id"], Visitor(), clock())
    for _ in range(2):
        record_visit(runtime, event)
        record_visit(runtime, event)
        consume_visits()
    assert get_click_count(owner, link) == 1


def test_entries_of_a_crashed_consumer_are_claimed(owner, visitor, link, runtime, consume_visits):
    consume_visits()
    visitor.get("/spring")
    runtime.redis.xreadgroup(GROUP_NAME, "crashed", {STREAM_KEY: ">"})
    VisitConsumer(runtime, claim_idle_milliseconds=0).consume_batch()
    assert get_click_count(owner, link) == 1


def test_visit_to_a_deleted_link_does_not_block_the_batch(owner, visitor, link, consume_visits):
    deleted_link = owner.create_link(slug="deleted")
    visitor.get("/deleted")
    visitor.get("/spring")
    owner.delete(f"/api/links/{deleted_link['id']}")
    consume_visits()
    assert get_click_count(owner, link) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"unknown": "1"},
        {EVENT_FIELD: b"\xff not json"},
        {
            EVENT_FIELD: msgspec.json.encode(
                {"event_id": "x", "target_id": "y", "at": "2027-01-01T00:00:00Z", "device": "z"}
            )
        },
    ],
)
def test_malformed_entry_does_not_block_the_batch(
    owner, visitor, link, runtime, consume_visits, fields
):
    runtime.redis.xadd(STREAM_KEY, fields)
    visitor.get("/spring")
    consume_visits()
    assert get_click_count(owner, link) == 1


def test_stream_drains_when_redis_is_out_of_memory(visitor, link, runtime, consume_visits):
    consume_visits()
    visitor.get("/spring")

    runtime.redis.config_set("maxmemory", 1)
    try:
        consume_visits()
    finally:
        runtime.redis.config_set("maxmemory", 0)

    assert runtime.redis.xlen(STREAM_KEY) == 0


def test_restarts_do_not_accumulate_consumer_names(visitor, link, runtime):
    for _ in range(3):
        visitor.get("/spring")
        VisitConsumer(runtime).consume_batch()

    assert len(runtime.redis.xinfo_consumers(STREAM_KEY, GROUP_NAME)) == 1


def test_unexpected_exception_does_not_stop_the_consumer(runtime, caplog):
    stop_event = threading.Event()

    class FailingConsumer(VisitConsumer):
        def consume_batch(self):
            stop_event.set()
            raise KeyError("unexpected")

    FailingConsumer(runtime).run_until(stop_event)

    assert "KeyError" in caplog.text
