"""Announces stored visits through Redis."""

from collections.abc import Sequence

import msgspec

from waypost.runtime import Runtime
from waypost.visits.storage import TargetCount

VISIT_COUNTS_CHANNEL = "visit_counts"


def publish_visit_counts(runtime: Runtime, target_counts: Sequence[TargetCount]) -> None:
    """Call after the commit that stored the visits."""
    runtime.redis.publish(VISIT_COUNTS_CHANNEL, msgspec.json.encode(target_counts))
