"""Announces stored visits to the realtime processes, through Redis."""

import logging
from collections.abc import Sequence

import msgspec
from redis import RedisError

from waypost.runtime import Runtime
from waypost.visits.storage import TargetCount

logger = logging.getLogger(__name__)

VISIT_COUNTS_CHANNEL = "visit_counts"

_decoder = msgspec.json.Decoder(list[TargetCount])


def publish_visit_counts(runtime: Runtime, target_counts: Sequence[TargetCount]) -> None:
    """Call after the commit that stored the visits. One message carries the whole batch."""
    try:
        runtime.redis.publish(VISIT_COUNTS_CHANNEL, msgspec.json.encode(target_counts))
    except RedisError as error:
        # The realtime processes make their clients refetch once Redis is back.
        logger.warning("Publishing visit counts failed with %s", type(error).__name__)


def decode_visit_counts(payload: bytes) -> list[TargetCount]:
    return _decoder.decode(payload)
