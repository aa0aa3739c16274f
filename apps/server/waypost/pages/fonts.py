"""The self-hosted font files of each theme font."""

import re
from typing import NamedTuple

from waypost.pages.theme import PageFont

SANS_SERIF = "system-ui, sans-serif"
SERIF = "Georgia, serif"
MONOSPACE = "ui-monospace, monospace"

# The Latin Extended subset. The basic Latin file has no range, and serves every other character.
EXTENDED_UNICODE_RANGE = "U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1EFF"
_EXTENDED_CHARACTER_PATTERN = re.compile("[\u0100-\u024f\u1e00-\u1eff]")


class FontSet(NamedTuple):
    """`title`, `regular` and `bold` are file name prefixes in static/page-fonts."""

    title: str
    regular: str
    bold: str
    title_fallback: str = SANS_SERIF
    body_fallback: str = SANS_SERIF
    # Evens out the typefaces' apparent sizes.
    title_scale: float = 1


class FontFace(NamedTuple):
    family: str
    weight: int
    filename: str
    unicode_range: str | None


FONT_SETS: dict[PageFont, FontSet] = {
    "inter": FontSet("inter-600", "inter-400", "inter-600", title_scale=0.9),
    "playfair-display": FontSet("playfair-display-700", "inter-400", "inter-600", SERIF),
    "fraunces": FontSet("fraunces-600", "fraunces-400", "fraunces-600", SERIF, SERIF),
    "instrument-serif": FontSet(
        "instrument-serif-400", "inter-400", "inter-600", SERIF, title_scale=1.35
    ),
    "space-grotesk": FontSet("space-grotesk-600", "space-grotesk-400", "space-grotesk-600"),
    "bricolage-grotesque": FontSet(
        "bricolage-grotesque-700",
        "bricolage-grotesque-400",
        "bricolage-grotesque-700",
        title_scale=1.1,
    ),
    "nunito": FontSet("nunito-800", "nunito-500", "nunito-800"),
    "dm-mono": FontSet("dm-mono-500", "dm-mono-400", "dm-mono-500", MONOSPACE, MONOSPACE, 0.85),
}


def list_font_faces(font_set: FontSet, text: str) -> list[FontFace]:
    """Return the faces that `text` needs. Of two that cover a character, CSS uses the later."""
    subsets: dict[str, str | None] = {"latin": None}
    if _EXTENDED_CHARACTER_PATTERN.search(text):
        subsets["latin-ext"] = EXTENDED_UNICODE_RANGE
    roles = [
        ("Title", 600, font_set.title),
        ("Body", 400, font_set.regular),
        ("Body", 600, font_set.bold),
    ]
    return [
        FontFace(family, weight, f"page-fonts/{prefix}-{subset}.woff2", unicode_range)
        for family, weight, prefix in roles
        for subset, unicode_range in subsets.items()
    ]
