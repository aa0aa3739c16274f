"""What must hold after every fault."""

from collections import Counter

from tests.faults.load import CLICK_LIMIT, NEW_DESTINATION_URL


def assert_full_recovery(deployment, load):
    """Wait until every function works again, stop `load`, and check its record."""
    deployment.wait_until_healthy()
    deployment.sign_in()
    load.wait_for_full_service()
    load.stop()
    for slug in load.edited_slugs:
        load.visit_link(slug, instance_index=1)
    deployment.wait_until_visits_are_stored()

    visits = fetch_visits(deployment, load)
    assert [item for item in load.attempts if item.status_code not in (302, 410, 503, None)] == []
    assert_redirects_stored_once(load, visits)
    assert_click_limits_kept(load, visits)
    assert_no_stale_redirect(load)
    assert_totals_match(deployment, load, visits)


def fetch_visits(deployment, load):
    """Return the slug and the referrer host of each visit to the links of `load`."""
    query = """
        SELECT slug, referrer_host FROM visits JOIN slugs USING (target_id)
        WHERE slugs.owner_id = (SELECT owner_id FROM slugs WHERE slug = %s)
    """
    return deployment.fetch_rows(query, load.plain_link["slug"])


def assert_redirects_stored_once(load, visits):
    row_counts = Counter(referrer_host for _, referrer_host in visits)
    # A request that fails may have stored its visit first.
    allowed_row_counts = {302: [1], 410: [0], 503: [0, 1], None: [0, 1]}
    violations = [
        (attempt, row_counts[attempt.referrer_host])
        for attempt in load.attempts
        if row_counts[attempt.referrer_host] not in allowed_row_counts[attempt.status_code]
    ]
    assert violations == []


def assert_click_limits_kept(load, visits):
    row_counts = Counter(slug for slug, _ in visits)
    assert max(row_counts[link["slug"]] for link in load.limited_links) == CLICK_LIMIT


def assert_no_stale_redirect(load):
    locations = {item.location for item in load.attempts if item.was_edited and item.location}
    assert locations == {NEW_DESTINATION_URL}


def assert_totals_match(deployment, load, visits):
    """The links' counters and the analytics rollups agree with the rows."""
    row_counts = Counter(slug for slug, _ in visits)
    query = "SELECT slug, visit_count FROM slugs WHERE slug = ANY(%s)"
    assert dict(deployment.fetch_rows(query, list(row_counts))) == row_counts
    assert load.owner.send_request("GET", "/api/analytics").json()["total_count"] == len(visits)
