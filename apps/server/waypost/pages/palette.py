"""The colours that a page derives from its theme."""

import colorsys
from collections.abc import Iterable
from typing import NamedTuple

from waypost.pages.theme import PageTheme

MIN_TEXT_CONTRAST = 4.5
# The opacity of the text colour in a card's background.
SURFACE_OPACITY = 0.06
MUTED_TEXT_FRACTION = 0.25
MAX_POSTER_SATURATION = 0.62


class Palette(NamedTuple):
    button_label: str
    muted_text: str
    # The gradient behind a player's white caption, from its darkest colour to its lightest.
    poster_shade: str
    poster_midtone: str
    poster_highlight: str


def derive_palette(theme: PageTheme) -> Palette:
    colors = (theme.button, theme.bg2 or theme.bg, theme.bg, theme.text)
    accent = max(colors, key=_get_chroma)
    return Palette(
        button_label=_choose_button_label(theme),
        muted_text=_choose_muted_text(theme),
        poster_shade=_create_tone(min(colors, key=_calculate_luminance), lightness=0.11),
        poster_midtone=_create_tone(accent, lightness=0.42, hue_shift_degrees=-14),
        poster_highlight=_create_tone(accent, lightness=0.7),
    )


def calculate_contrast(first: str, second: str) -> float:
    """Return the WCAG 2 contrast ratio, from 1 to 21."""
    darker, lighter = sorted(map(_calculate_luminance, (first, second)))
    return (lighter + 0.05) / (darker + 0.05)


def _choose_button_label(theme: PageTheme) -> str:
    """Prefer a theme colour. One of black and white is readable on any button."""

    def get_button_contrast(color: str) -> float:
        return calculate_contrast(color, theme.button)

    theme_color = max(theme.bg, theme.text, key=get_button_contrast)
    if get_button_contrast(theme_color) >= MIN_TEXT_CONTRAST:
        return theme_color
    return max("#000000", "#ffffff", key=get_button_contrast)


def _choose_muted_text(theme: PageTheme) -> str:
    """Fade the text colour, unless that makes it unreadable on a card."""
    muted_text = _mix_colors(theme.text, theme.bg, MUTED_TEXT_FRACTION)
    surfaces = [_mix_colors(bg, theme.text, SURFACE_OPACITY) for bg in (theme.bg, theme.bg2) if bg]
    contrast = min(calculate_contrast(muted_text, surface) for surface in surfaces)
    return muted_text if contrast >= MIN_TEXT_CONTRAST else theme.text


def _mix_colors(base: str, addition: str, fraction: float) -> str:
    channel_pairs = zip(_parse_channels(base), _parse_channels(addition), strict=True)
    return _format_color(start + (end - start) * fraction for start, end in channel_pairs)


def _create_tone(color: str, lightness: float, hue_shift_degrees: int = 0) -> str:
    """Return `color` at another HSL `lightness`. A grey stays grey, and a tint becomes vivid."""
    hue, _, saturation = colorsys.rgb_to_hls(*_parse_channels(color))
    shifted_hue = (hue + hue_shift_degrees / 360) % 1
    tone_saturation = min(2 * saturation, MAX_POSTER_SATURATION)
    return _format_color(colorsys.hls_to_rgb(shifted_hue, lightness, tone_saturation))


def _calculate_luminance(color: str) -> float:
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else float(((channel + 0.055) / 1.055) ** 2.4)
        for channel in _parse_channels(color)
    )
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue


def _get_chroma(color: str) -> float:
    channels = _parse_channels(color)
    return max(channels) - min(channels)


def _parse_channels(color: str) -> list[float]:
    return [value / 255 for value in bytes.fromhex(color.removeprefix("#"))]


def _format_color(channels: Iterable[float]) -> str:
    return f"#{bytes(round(255 * channel) for channel in channels).hex()}"
