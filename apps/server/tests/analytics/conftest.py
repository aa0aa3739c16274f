from uuid import uuid4

import pytest

from waypost.analytics import rollups
from waypost.visits.events import VisitEvent
from waypost.visits.storage import insert_visits


@pytest.fixture
def small_chunks(monkeypatch):
    """Make a handful of visits enough to be rolled up."""
    monkeypatch.setattr(rollups, "TARGET_CHUNK_SIZE", 3)
    monkeypatch.setattr(rollups, "ACCOUNT_CHUNK_SIZE", 5)


@pytest.fixture
def store_visits(runtime, clock):
    """Store one batch: a visit to `target` for each dictionary of `VisitEvent` fields."""

    def store_batch(target, *visits):
        defaults = {"target_id": target["id"], "at": clock.now, "device": "phone"}
        events = [VisitEvent(event_id=uuid4().hex, **{**defaults, **visit}) for visit in visits]
        with runtime.engine.begin() as connection:
            insert_visits(connection, events)
        return events

    return store_batch


@pytest.fixture
def page(owner):
    button = {"type": "link_button", "data": {"label": "Tour", "url": "https://example.org/"}}
    return owner.post("/api/pages", json={"title": "Band", "blocks": [button]}).json
