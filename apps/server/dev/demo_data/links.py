from datetime import timedelta
from typing import Any
from uuid import UUID

from dev.demo_data.visits import seed_visits
from waypost.links.editing import create_link
from waypost.links.models import BROKEN_DESTINATION_FAILURE_COUNT
from waypost.links.schemas import LinkCreate
from waypost.runtime import get_current_time


def seed_links(owner_id: UUID) -> None:
    for visit_count, fields in reversed(_get_link_definitions()):
        link = create_link(owner_id, LinkCreate.model_validate(fields))
        if link.slug == "news":
            link.imported_click_count = 1250
            link.destination_failure_count = BROKEN_DESTINATION_FAILURE_COUNT
        default_urls = [entry["url"] for entry in link.rotation] or [link.destination_url]
        seed_visits(link.id, visit_count, default_urls + [rule.url for rule in link.rules])


def _get_link_definitions() -> list[tuple[int, dict[str, Any]]]:
    spring = {
        "slug": "spring",
        "title": "Spring sale",
        "destination_url": "https://shop.example.org/spring-sale",
        "tags": ["sale"],
        "rules": [
            {"kind": "country", "value": "DE", "url": "https://example.de/fruehling"},
            {"kind": "device", "value": "phone", "url": "https://m.example.org/spring"},
        ],
        "rotation": [
            {"url": "https://shop.example.org/spring-a", "weight": 50},
            {"url": "https://shop.example.org/spring-b", "weight": 50},
        ],
    }
    menu = {
        "slug": "menu",
        "title": "Café menu",
        "destination_url": "https://cafe.example.com/menu.pdf",
        "tags": ["café", "print"],
    }
    tour = {
        "slug": "tour",
        "title": "Tour tickets",
        "destination_url": "https://tickets.example.net/tour",
        "start_at": get_current_time() + timedelta(days=21),
    }
    get_app = {
        "slug": "get-app",
        "title": "Get the app",
        "destination_url": "https://apps.example.com",
        "rules": [
            {"kind": "os", "value": "ios", "url": "https://apps.example.com/ios"},
            {"kind": "os", "value": "android", "url": "https://apps.example.com/android"},
        ],
    }
    early_bird = {
        "slug": "early-bird",
        "destination_url": "https://events.example.org/early",
        "click_limit": 500,
        "fallback_url": "https://events.example.org/tickets",
        "tags": ["sale"],
    }
    press = {
        "slug": "press",
        "destination_url": "https://docs.example.com/press-kit",
        "enabled": False,
        "password": "press-kit",
    }
    news = {"slug": "news", "destination_url": "https://news.example.org/january"}
    return [
        (4812, spring),
        (1306, menu),
        (0, tour),
        (982, get_app),
        (500, early_bird),
        (77, press),
        (64, news),
    ]
