"""The demo pages' pictures, as PNG files."""

import math
from io import BytesIO
from pathlib import Path

from flask import current_app
from PIL import Image, ImageDraw, ImageFont, ImageOps

HILL_COLORS = ("#c2b97f", "#86a06b", "#4f7d55", "#2a5639")


def draw_monogram(initials: str, top_color: str, bottom_color: str) -> bytes:
    image = _draw_gradient((832, 832), top_color, bottom_color)
    font_path = Path(current_app.root_path, "static/page-fonts/playfair-display-700-latin.woff2")
    font = ImageFont.truetype(font_path, 300)
    ImageDraw.Draw(image).text((416, 522), initials, "white", font, anchor="ms")
    return _encode_png(image)


def draw_landscape() -> bytes:
    width, height = 2240, 1260
    image = _draw_gradient((width, height), "#f9edcf", "#ee9f62")
    canvas = ImageDraw.Draw(image)
    canvas.circle((1500, 520), 210, "#fff9e8")
    for index, color in enumerate(HILL_COLORS):
        baseline = 660 + 140 * index
        ridge = [(x, baseline + 75 * math.sin(x / 340 + 2.2 * index)) for x in range(width + 1)]
        canvas.polygon([*ridge, (width, height), (0, height)], color)
    return _encode_png(image)


def _draw_gradient(size: tuple[int, int], top_color: str, bottom_color: str) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L").resize(size), top_color, bottom_color)


def _encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    return output.getvalue()
