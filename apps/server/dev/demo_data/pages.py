from typing import Any
from uuid import UUID

from dev.demo_data.artwork import draw_landscape, draw_monogram
from dev.demo_data.visits import seed_visits
from waypost.media.storage import store_image
from waypost.pages.editing import create_page
from waypost.pages.schemas import PageCreate

Fields = dict[str, Any]


def seed_pages(owner_id: UUID) -> None:
    _seed_page(owner_id, _define_business_card(), view_count=214, tap_counts=[61, 38, 45])
    _seed_page(owner_id, _define_cafe(owner_id), view_count=927, tap_counts=[486, 171, 94, 52])
    _seed_page(owner_id, _define_band(owner_id), view_count=3180, tap_counts=[1204, 688, 257, 312])


def _seed_page(owner_id: UUID, fields: Fields, view_count: int, tap_counts: list[int]) -> None:
    """`tap_counts` has one entry per link button and social block, in order."""
    body = PageCreate.model_validate(fields)
    page = create_page(owner_id, body)
    seed_visits(page.id, view_count)
    tappable_blocks = [block for block in body.blocks if block.get_destination_urls()]
    for block, tap_count in zip(tappable_blocks, tap_counts, strict=True):
        seed_visits(page.id, tap_count, block.get_destination_urls(), str(block.id))


def _define_band(owner_id: UUID) -> Fields:
    avatar = draw_monogram("NL", "#e9a178", "#ad4630")
    return {
        "slug": "lanterns",
        "title": "Night Lanterns",
        "seo_title": "Night Lanterns: new album and tour dates",
        "avatar_path": store_image(owner_id, avatar, "avatar").path,
        "theme": {
            "bg": "#f8f0e5",
            "text": "#2b2018",
            "button": "#2b2018",
            "font": "playfair-display",
        },
        "blocks": [
            _build_block("text", text="Folk duo. New album out now."),
            _build_button("Listen to Low Tide", "https://music.example.org/low-tide"),
            _build_button("Tour dates", "https://tickets.example.net/night-lanterns"),
            _build_button("Join the mailing list", "https://news.example.org/lanterns"),
            _build_block(
                "video_embed", url="https://youtu.be/LowTideLive", title="Live at the Harbour"
            ),
            _build_social_icons(
                spotify="https://music.example.org/night-lanterns",
                instagram="https://photos.example.com/nightlanterns",
                bandcamp="https://records.example.com/nightlanterns",
                email="hello@lanterns.example.org",
            ),
        ],
    }


def _define_cafe(owner_id: UUID) -> Fields:
    picture = store_image(owner_id, draw_landscape(), "block")
    return {
        "slug": "fern-cafe",
        "title": "Fern Café",
        "seo_description": "Coffee, sourdough and a sunny garden on Mill Lane.",
        "theme": {
            "bg": "#14301f",
            "text": "#f3eedb",
            "button": "#e4d49c",
            "font": "fraunces",
            "button_shape": "pill",
        },
        "blocks": [
            _build_block("text", text="Coffee, sourdough and a sunny garden on Mill Lane."),
            _build_block("image", path=picture.path, alt="Sunrise over the hills behind the café"),
            _build_button("See the menu", "https://cafe.example.com/menu.pdf"),
            _build_button("Book a table", "https://cafe.example.com/book"),
            _build_button("Order beans", "https://cafe.example.com/shop"),
            _build_block("heading", text="Opening hours"),
            _build_block("text", text="Monday to Friday, 7:30 to 16:00\nWeekends, 9:00 to 15:00"),
            _build_block("divider"),
            _build_social_icons(
                instagram="https://photos.example.com/ferncafe",
                whatsapp="https://chat.example.com/ferncafe",
            ),
        ],
    }


def _define_business_card() -> Fields:
    return {
        "slug": "mara",
        "title": "Mara Okafor",
        "theme": {
            "bg": "#eeece6",
            "text": "#1c1b18",
            "button": "#1c1b18",
            "font": "instrument-serif",
            "button_shape": "square",
            "button_style": "outline",
        },
        "blocks": [
            _build_block("text", text="Architect. Small houses, long lives."),
            _build_button("Selected work", "https://okafor.example.org/work"),
            _build_button("Book a first call", "https://okafor.example.org/call"),
            _build_block(
                "contact",
                name="Mara Okafor",
                job_title="Principal",
                organization="Okafor Studio",
                phone="+44 20 7946 0142",
                email="mara@okafor.example.org",
                website="https://okafor.example.org",
            ),
            _build_social_icons(
                linkedin="https://work.example.com/maraokafor",
                pinterest="https://boards.example.com/okaforstudio",
            ),
        ],
    }


def _build_block(block_type: str, **data: object) -> Fields:
    return {"type": block_type, "data": data}


def _build_button(label: str, url: str) -> Fields:
    return _build_block("link_button", label=label, url=url)


def _build_social_icons(**urls_by_network: str) -> Fields:
    profiles = [{"network": network, "url": url} for network, url in urls_by_network.items()]
    return _build_block("social_icons", profiles=profiles)
