from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import func, select

from waypost.analytics.models import DimensionTotal, QuarterHourTotal
from waypost.analytics.periods import load_time_zone
from waypost.visits.storage import insert_visits

pytestmark = pytest.mark.usefixtures("small_chunks")

ZONE_NAMES = [
    "UTC",
    "America/New_York",
    "America/Havana",
    "Asia/Kathmandu",
    "Asia/Calcutta",
    "Pacific/Chatham",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
]
RANKING_FIELDS = {
    "referrers": "referrer_host",
    "countries": "country",
    "operating_systems": "os",
    "browsers": "browser",
    "languages": "language",
    "devices": "device",
    "destinations": "destination_url",
}
# The clocks of New York and Havana change two days earlier.
NOW = datetime(2027, 3, 16, 3, 10, tzinfo=UTC)

visit_strategy = st.fixed_dictionaries(
    {
        "at": st.integers(-24, 9 * 24).flatmap(
            lambda hours: st.integers(0, 59).map(
                lambda minutes: NOW - timedelta(hours=hours, minutes=minutes)
            )
        ),
        "referrer_host": st.sampled_from([None, "a.example", "b.example"]),
        "country": st.sampled_from([None, "DE"]),
        "os": st.sampled_from([None, "iOS"]),
        "browser": st.sampled_from([None, "Safari"]),
        "language": st.sampled_from([None, "de"]),
        "device": st.sampled_from(["phone", "desktop"]),
        "destination_url": st.sampled_from(["https://a.example/", "https://b.example/"]),
        "block_id": st.sampled_from([None, None, None, uuid4().hex]),
    }
)
batch_strategy = st.tuples(st.integers(0, 2), st.lists(visit_strategy, min_size=1, max_size=6))
account_numbers = count()


def count_raw_visits(events, zone_name):
    zone = load_time_zone(zone_name)
    days = [NOW.astimezone(zone).date() - timedelta(days=age) for age in range(6, -1, -1)]
    visits = [e for e in events if e.block_id is None and e.at.astimezone(zone).date() in days]
    return {
        "days": Counter(visit.at.astimezone(zone).date().isoformat() for visit in visits),
        **{
            name: Counter(getattr(visit, field) for visit in visits)
            for name, field in RANKING_FIELDS.items()
        },
    }


def fetch_counts(client, **query):
    report = client.get("/api/analytics", query_string=query).json
    return {
        "days": Counter({day["date"]: day["visit_count"] for day in report["daily_counts"]}),
        **{
            name: Counter({row["value"]: row["visit_count"] for row in report[name]})
            for name in RANKING_FIELDS
        },
    }


def count_rows(runtime, model):
    with runtime.engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(model))


@given(batches=st.lists(batch_strategy, min_size=3, max_size=8), tz=st.sampled_from(ZONE_NAMES))
def test_reports_equal_a_plain_count_of_the_visits(sign_in, store_visits, clock, batches, tz):
    clock.now = NOW
    client = sign_in(f"owner{next(account_numbers)}@example.org")
    links = [client.create_link() for _ in range(3)]
    events = [event for index, visits in batches for event in store_visits(links[index], *visits)]
    first_link_events = [event for event in events if event.target_id == links[0]["id"]]
    other_events = [event for event in events if event.target_id != links[0]["id"]]

    assert fetch_counts(client, tz=tz) == count_raw_visits(events, tz)
    assert fetch_counts(client, tz=tz, target=links[0]["id"]) == count_raw_visits(
        first_link_events, tz
    )
    client.delete(f"/api/links/{links[0]['id']}")
    assert fetch_counts(client, tz=tz) == count_raw_visits(other_events, tz)


def test_visits_stay_raw_until_a_chunk_is_full(owner, store_visits, runtime):
    link = owner.create_link()
    store_visits(link, {}, {})
    assert count_rows(runtime, QuarterHourTotal) == 0
    store_visits(link, {})
    assert count_rows(runtime, QuarterHourTotal) == 1


def test_a_repeated_batch_is_counted_once(owner, store_visits, runtime):
    events = store_visits(owner.create_link(), *[{}] * 6)
    with runtime.engine.begin() as connection:
        insert_visits(connection, events)
    assert owner.get("/api/analytics").json["total_count"] == 6


def test_deleting_the_only_link_leaves_no_rollups(owner, store_visits, runtime):
    link = owner.create_link()
    store_visits(link, *[{}] * 6)
    owner.delete(f"/api/links/{link['id']}")
    assert count_rows(runtime, QuarterHourTotal) == count_rows(runtime, DimensionTotal) == 0


def test_concurrent_batches_of_one_account_are_all_counted(owner, store_visits, clock):
    def store_batches(link):
        for index in range(20):
            store_visits(link, *[{"at": clock.now + timedelta(seconds=index)}] * 2)

    with ThreadPoolExecutor() as executor:
        list(executor.map(store_batches, [owner.create_link() for _ in range(4)]))
    report = owner.get("/api/analytics").json
    assert report["total_count"] == report["devices"][0]["visit_count"] == 160
