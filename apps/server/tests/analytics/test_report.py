import csv
import io
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from waypost.analytics.report import RANKING_SIZE

pytestmark = pytest.mark.usefixtures("small_chunks")


def fetch_report(client, **query):
    return client.get("/api/analytics", query_string=query).json


def get_visited_days(report):
    return {day["date"]: day["visit_count"] for day in report["daily_counts"] if day["visit_count"]}


def get_counts(ranking):
    return [(row["value"], row["visit_count"]) for row in ranking]


@pytest.mark.parametrize("day_count", [7, 30, 90])
def test_a_range_has_a_point_per_day_and_ends_today(owner, day_count):
    days = fetch_report(owner, range=day_count)["daily_counts"]
    assert len(days) == day_count
    assert days[-1] == {"date": "2027-03-10", "visit_count": 0}


@pytest.mark.parametrize(
    ("zone_name", "instant", "expected_date"),
    [
        ("America/New_York", "2027-03-02T03:30Z", "2027-03-01"),
        ("Asia/Calcutta", "2027-03-02T18:29:59Z", "2027-03-02"),
        ("Asia/Calcutta", "2027-03-02T18:30Z", "2027-03-03"),
        ("Asia/Katmandu", "2027-03-02T18:14:59Z", "2027-03-02"),
        ("Asia/Katmandu", "2027-03-02T18:15Z", "2027-03-03"),
        ("Europe/Kiev", "2027-03-02T22:00Z", "2027-03-03"),
    ],
)
def test_a_visit_counts_on_its_local_day(owner, store_visits, zone_name, instant, expected_date):
    store_visits(owner.create_link(), *[{"at": datetime.fromisoformat(instant)}] * 5)
    assert get_visited_days(fetch_report(owner, range=30, tz=zone_name)) == {expected_date: 5}


@pytest.mark.parametrize(
    ("midnight", "hour_count"), [("2027-03-14T00:00-05:00", 23), ("2026-11-01T00:00-04:00", 25)]
)
def test_a_clock_change_is_one_day(owner, store_visits, clock, midnight, hour_count):
    start = datetime.fromisoformat(midnight).astimezone(UTC)
    clock.now = start + timedelta(days=2)
    visits = [{"at": start + timedelta(hours=hour)} for hour in range(-2, 30)]
    store_visits(owner.create_link(), *visits)
    assert get_visited_days(fetch_report(owner, tz="America/New_York"))[midnight[:10]] == hour_count


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("tz", "Mars/Olympus"), ("tz", "../zones"), ("tz", ""), ("range", 8), ("range", "week")],
)
def test_an_unknown_zone_or_range_is_a_field_error(owner, field_name, value):
    response = owner.get("/api/analytics", query_string={field_name: value})
    assert (response.status_code, list(response.json["field_errors"])) == (422, [field_name])


@pytest.mark.parametrize("path", ["/api/analytics", "/api/analytics/export"])
def test_another_owners_target_is_not_found(owner, other_owner, path):
    assert other_owner.get(f"{path}?target={owner.create_link()['id']}").status_code == 404


def test_the_previous_total_covers_as_many_days_before(owner, store_visits, clock):
    visits = [{"at": clock.now - timedelta(days=age)} for age in (6, 7, 13, 14)]
    store_visits(owner.create_link(), *visits)
    report = fetch_report(owner)
    assert (report["total_count"], report["previous_total_count"]) == (1, 2)


def test_a_long_tail_folds_into_one_remainder(owner, store_visits):
    visits = [{"referrer_host": f"{index}.example"} for index in range(RANKING_SIZE + 3)]
    store_visits(owner.create_link(), *visits)
    referrers = fetch_report(owner)["referrers"]
    assert referrers[RANKING_SIZE:] == [{"value": None, "visit_count": 3, "is_remainder": True}]


def test_qr_scans_are_apart_from_direct_clicks(owner, store_visits):
    store_visits(owner.create_link(), {"is_qr_scan": True}, {"is_qr_scan": True}, {})
    assert get_counts(fetch_report(owner)["referrers"]) == [("(qr)", 2), (None, 1)]


def test_taps_are_ranked_by_block_and_are_not_views(owner, page, store_visits):
    tap, deleted_block_tap = {"block_id": page["blocks"][0]["id"]}, {"block_id": uuid4().hex}
    store_visits(page, {}, tap, tap, deleted_block_tap)
    report = fetch_report(owner, target=page["id"])
    assert get_counts(report["blocks"]) == [("Tour", 2), (None, 1)]
    assert report["total_count"] == 1


def test_the_longest_destination_can_be_rolled_up(owner, store_visits):
    url = f"https://example.org/{''.join(uuid4().hex for _ in range(64))}"[:2048]
    store_visits(owner.create_link(), *[{"destination_url": url}] * 5)
    assert get_counts(fetch_report(owner)["destinations"]) == [(url, 5)]


def test_the_export_lists_days_and_rankings_without_formulas(owner, store_visits):
    store_visits(owner.create_link(), {"referrer_host": "-a.example"}, {"is_qr_scan": True})
    rows = list(csv.reader(io.StringIO(owner.get("/api/analytics/export").text)))
    assert ["Day", "2027-03-10", "2"] in rows
    assert ["Referrer", "QR scans", "1"] in rows
    assert ["Referrer", "'-a.example", "1"] in rows
