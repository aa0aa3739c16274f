"""The redirect decision: a pure function of the snapshot, the visitor and the time."""

from collections.abc import Sequence
from datetime import datetime
from typing import Literal

from msgspec import Struct

from waypost.links.status import get_link_status
from waypost.redirects.snapshot import RotationSnapshot, RuleSnapshot, Snapshot
from waypost.redirects.visitor import Visitor

RedirectReason = Literal["rule", "rotation", "destination", "fallback"]
NoticeKind = Literal["not_found", "scheduled", "expired", "password", "warning", "withheld"]


class Redirect(Struct, frozen=True):
    location: str
    # The stored URL: `location` without the visitor's forwarded query.
    destination_url: str
    reason: RedirectReason
    # The position of the rule or rotation entry that was chosen.
    index: int | None = None


class Notice(Struct, frozen=True):
    kind: NoticeKind


class ShowPage(Struct, frozen=True):
    pass


Outcome = Redirect | Notice | ShowPage


def decide_outcome(
    snapshot: Snapshot, visitor: Visitor, now: datetime, click_count: int, random_fraction: float
) -> Outcome:
    """Apply status, password gate, warning, rules, rotation and destination, in that order.

    `random_fraction` is in [0, 1) and selects the rotation entry.
    """
    if not snapshot.enabled:
        return Notice("not_found")
    status = get_link_status(snapshot, click_count, now)
    if status == "scheduled":
        return Notice("scheduled")
    if status == "expired" and snapshot.fallback_url is None:
        return Notice("expired")

    if snapshot.password_hash is not None and not visitor.has_password_access:
        return Notice("password")
    if snapshot.sensitive and not visitor.has_accepted_warning:
        return Notice("warning")

    # A browser reuses a successful prefetch for the click, which would then go uncounted.
    if visitor.is_prefetch:
        return Notice("withheld")
    if snapshot.destination_url is None:
        return ShowPage()
    query = visitor.query if snapshot.forward_query else ""
    if status == "expired" and snapshot.fallback_url is not None:
        return _create_redirect(snapshot.fallback_url, query, "fallback")
    if snapshot.click_limit is not None and not visitor.is_countable:
        return Notice("withheld")

    for index, rule in enumerate(snapshot.rules):
        if _matches_rule(rule, visitor):
            return _create_redirect(rule.url, query, "rule", index)
    if snapshot.rotation:
        index = _choose_rotation_index(snapshot.rotation, random_fraction)
        return _create_redirect(snapshot.rotation[index].url, query, "rotation", index)
    return _create_redirect(snapshot.destination_url, query, "destination")


def _matches_rule(rule: RuleSnapshot, visitor: Visitor) -> bool:
    match rule.kind:
        case "country":
            return rule.value == visitor.country
        case "device":
            return rule.value == visitor.device
        case "language":
            return rule.value == visitor.language
        case _:
            return visitor.os is not None and rule.value == visitor.os.lower()


def _choose_rotation_index(entries: Sequence[RotationSnapshot], random_fraction: float) -> int:
    remaining_weight = random_fraction * sum(entry.weight for entry in entries)
    for index, entry in enumerate(entries):
        remaining_weight -= entry.weight
        if remaining_weight < 0:
            return index
    return len(entries) - 1


def _create_redirect(
    url: str, query: str, reason: RedirectReason, index: int | None = None
) -> Redirect:
    return Redirect(_append_query(url, query) if query else url, url, reason, index)


def _append_query(url: str, query: str) -> str:
    base_url, fragment_separator, fragment = url.partition("#")
    path, _, existing_query = base_url.partition("?")
    combined_query = f"{existing_query}&{query}" if existing_query else query
    return f"{path}?{combined_query}{fragment_separator}{fragment}"
