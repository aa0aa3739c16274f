"""Properties of the pure redirect decision."""

from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from msgspec.structs import replace

from waypost.redirects.decision import Notice, Redirect, decide_outcome
from waypost.redirects.snapshot import RotationSnapshot, RuleSnapshot, Snapshot
from waypost.redirects.visitor import Visitor

NOW = datetime(2027, 3, 10, tzinfo=UTC)
SECOND = timedelta(seconds=1)
PLAIN_LINK = Snapshot(id="id", updated_at=NOW, destination_url="https://example.org/")
RULES = [
    RuleSnapshot(kind, value, f"https://example.org/{value}")
    for kind, value in [("country", "DE"), ("device", "phone"), ("language", "fr"), ("os", "ios")]
]

times = st.sampled_from([None, NOW - SECOND, NOW, NOW + SECOND])
fractions = st.floats(0, 1, exclude_max=True)
rotations = st.lists(
    st.builds(RotationSnapshot, st.just("https://example.org/variant"), st.integers(1, 100)),
    min_size=2,
    max_size=10,
).map(tuple)
snapshots = st.builds(
    replace,
    st.just(PLAIN_LINK),
    password_hash=st.sampled_from([None, "hash"]),
    sensitive=st.booleans(),
    start_at=times,
    end_at=times,
    click_limit=st.sampled_from([None, 1, 2]),
    fallback_url=st.sampled_from([None, "https://example.org/over"]),
    rules=st.lists(st.sampled_from(RULES)).map(tuple),
    rotation=st.just(()) | rotations,
)
visitors = st.builds(
    Visitor,
    country=st.sampled_from([None, "DE", "US"]),
    device=st.sampled_from(["phone", "desktop"]),
    language=st.sampled_from([None, "fr", "en"]),
    os=st.sampled_from([None, "iOS", "Android"]),
    is_countable=st.booleans(),
    has_password_access=st.booleans(),
    has_accepted_warning=st.booleans(),
)
many_examples = settings(max_examples=300)


def decide_with_one_click(snapshot, visitor, fraction=0.0):
    return decide_outcome(snapshot, visitor, NOW, 1, fraction)


@many_examples
@given(snapshots, visitors)
def test_disabled_link_is_always_not_found(snapshot, visitor):
    assert decide_with_one_click(replace(snapshot, enabled=False), visitor) == Notice("not_found")


@many_examples
@given(snapshots, visitors)
def test_no_redirect_precedes_the_password(snapshot, visitor):
    snapshot = replace(snapshot, password_hash="hash")
    outcome = decide_with_one_click(snapshot, replace(visitor, has_password_access=False))
    assert outcome in (Notice("scheduled"), Notice("expired"), Notice("password"))


@many_examples
@given(snapshots, visitors)
def test_no_redirect_precedes_the_warning(snapshot, visitor):
    snapshot = replace(snapshot, sensitive=True)
    outcome = decide_with_one_click(snapshot, replace(visitor, has_accepted_warning=False))
    assert isinstance(outcome, Notice)


@many_examples
@given(snapshots, visitors)
def test_link_at_its_limit_leads_only_to_its_fallback(snapshot, visitor):
    outcome = decide_with_one_click(replace(snapshot, click_limit=1), visitor)
    assert isinstance(outcome, Notice) or outcome.location == snapshot.fallback_url


@many_examples
@given(snapshots, visitors)
def test_uncounted_visitor_never_gets_a_limited_destination(snapshot, visitor):
    snapshot = replace(snapshot, click_limit=2)
    outcome = decide_with_one_click(snapshot, replace(visitor, is_countable=False))
    assert isinstance(outcome, Notice) or outcome.location == snapshot.fallback_url


@given(st.permutations(RULES), rotations, fractions)
def test_first_matching_rule_precedes_later_rules_and_rotation(rules, rotation, fraction):
    other_rule = RuleSnapshot("country", "JP", "https://example.org/JP")
    snapshot = replace(PLAIN_LINK, rules=(other_rule, *rules), rotation=rotation)
    visitor = Visitor(country="DE", device="phone", language="fr", os="iOS")
    outcome = decide_with_one_click(snapshot, visitor, fraction)
    assert outcome == Redirect(rules[0].url, rules[0].url, "rule", 1)


@given(rotations)
def test_rotation_divides_evenly_spaced_fractions_by_weight(rotation):
    snapshot = replace(PLAIN_LINK, rotation=rotation)
    total_weight = sum(entry.weight for entry in rotation)
    counts = Counter(
        decide_with_one_click(snapshot, Visitor(), (step + 0.5) / total_weight).index
        for step in range(total_weight)
    )
    assert counts == {index: entry.weight for index, entry in enumerate(rotation)}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"start_at": NOW + SECOND}, Notice("scheduled")),
        (
            {"start_at": NOW},
            Redirect("https://example.org/", "https://example.org/", "destination"),
        ),
        ({"end_at": NOW}, Redirect("https://example.org/", "https://example.org/", "destination")),
        ({"end_at": NOW - SECOND}, Notice("expired")),
    ],
)
def test_start_and_end_are_inclusive(fields, expected):
    assert decide_with_one_click(replace(PLAIN_LINK, **fields), Visitor()) == expected
