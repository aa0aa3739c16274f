from io import BytesIO
from typing import Any
from uuid import UUID

from PIL import Image, ImageDraw
from sqlalchemy import select

from waypost.extensions import db
from waypost.links.models import Link
from waypost.media.storage import store_image
from waypost.qr_codes.editing import create_qr_code
from waypost.qr_codes.schemas import QrCodeCreate


def seed_qr_codes(owner_id: UUID) -> None:
    for fields in reversed(_get_qr_code_definitions(owner_id)):
        create_qr_code(owner_id, QrCodeCreate.model_validate(fields))


def _get_qr_code_definitions(owner_id: UUID) -> list[dict[str, Any]]:
    menu_link = db.session.scalars(
        select(Link).where(Link.owner_id == owner_id, Link.slug == "menu")
    ).one()
    wifi = {
        "name": "Guest Wi-Fi",
        "template": "wifi",
        "payload": {"ssid": "Harbour Café", "password": "flat-white"},
        "fg": "#5B2A86",
        "fg2": "#BE185D",
        "gradient_angle": 45,
        "logo_path": store_image(owner_id, _draw_cup_logo(), "logo").path,
        "frame": "footer",
        "caption": "Scan for Wi-Fi",
    }
    menu = {
        "name": "Table menu",
        "template": "url",
        "payload": {"url": menu_link.short_url},
        "link_id": menu_link.id,
        "fg": "#14532D",
        "fg2": "#3F7D20",
        "gradient_angle": 45,
        "frame": "outline",
        "caption": "See the menu",
    }
    contact = {
        "name": "Business card",
        "template": "vcard",
        "payload": {"first_name": "Mara", "last_name": "Lind", "email": "mara@example.org"},
    }
    event = {
        "name": "Launch poster",
        "template": "event",
        "payload": {
            "title": "Low Tide album launch",
            "start_at": "2027-07-01T18:00:00+02:00",
            "end_at": "2027-07-01T22:00:00+02:00",
        },
        "fg": "#9A3412",
        "fg2": "#BE123C",
        "gradient_angle": 45,
    }
    location = {
        "name": "Find us",
        "template": "location",
        "payload": {"latitude": 53.5436, "longitude": 9.9886},
        "fg": "#1E3A8A",
    }
    return [wifi, menu, contact, event, location]


def _draw_cup_logo() -> bytes:
    image = Image.new("RGB", (512, 512), "#5B2A86")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((300, 240, 410, 340), 46, outline="white", width=24)
    draw.rounded_rectangle((120, 210, 340, 400), 64, "white", corners=(False, False, True, True))
    for x in (155, 218, 281):
        draw.rounded_rectangle((x, 110, x + 24, 175), 12, "white")
    content = BytesIO()
    image.save(content, "png")
    return content.getvalue()
