"""Seeded, plausible visits."""

import random
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from waypost.extensions import db
from waypost.redirects.visitor import Visitor
from waypost.runtime import get_current_time
from waypost.visits.events import create_visit_event
from waypost.visits.storage import insert_visits

MEAN_AGE_DAYS = 30
REFERRERS = {"instagram.com": 38, None: 32, "news.example.org": 12, "t.co": 8, "google.com": 10}
LOCALES = {
    ("US", "en"): 34,
    ("DE", "de"): 21,
    ("GB", "en"): 15,
    ("FR", "fr"): 11,
    ("BR", "pt"): 8,
    ("JP", "ja"): 6,
    ("ES", "es"): 5,
}
CLIENTS = [
    (Visitor(device="phone", os="iOS", browser="Safari"), 34),
    (Visitor(device="phone", os="iOS", browser="Instagram"), 14),
    (Visitor(device="phone", os="Android", browser="Chrome"), 26),
    (Visitor(device="desktop", os="Windows", browser="Chrome"), 12),
    (Visitor(device="desktop", os="macOS", browser="Firefox"), 9),
    (Visitor(device="tablet", os="Android", browser="Chrome"), 5),
]


def seed_visits(
    target_id: UUID,
    visit_count: int,
    destination_urls: Sequence[str | None] = (None,),
    block_id: str | None = None,
) -> None:
    """Store `visit_count` visits, rising by about a quarter each week."""
    generator = random.Random(visit_count)
    now = get_current_time()
    clients, client_weights = zip(*CLIENTS, strict=True)
    events = []
    for _ in range(visit_count):
        (visitor,) = generator.choices(clients, client_weights)
        (locale,) = generator.choices(list(LOCALES), list(LOCALES.values()))
        (referrer_host,) = generator.choices(list(REFERRERS), list(REFERRERS.values()))
        visitor.country, visitor.language = locale
        visitor.referrer_host = referrer_host
        visitor.is_qr_scan = referrer_host is None and generator.random() < 0.4
        at = _choose_time(generator, now)
        url = generator.choice(destination_urls)
        events.append(create_visit_event(str(target_id), visitor, at, url, block_id))
    insert_visits(db.session.connection(), events)


def _choose_time(generator: random.Random, now: datetime) -> datetime:
    """Choose a day, then a time before the current time of day, so that today is not empty."""
    day_age = int(generator.expovariate(1 / MEAN_AGE_DAYS))
    time_since_midnight = now - now.replace(hour=0, minute=0, second=0, microsecond=0)
    return now - timedelta(days=day_age) - generator.random() * time_since_midnight
