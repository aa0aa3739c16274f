import pytest
from hypothesis import given
from hypothesis import strategies as st

from waypost.pages.palette import calculate_contrast, derive_palette
from waypost.pages.theme import PageTheme

colors = st.binary(min_size=3, max_size=3).map(lambda channels: f"#{channels.hex()}")
themes = st.builds(PageTheme, bg=colors, bg2=st.none() | colors, text=colors, button=colors)


@pytest.mark.parametrize(
    ("color", "expected_ratio"), [("#000000", 21), ("#767676", 4.54), ("#FFFFFF", 1)]
)
def test_contrast_with_white_matches_wcag(color, expected_ratio):
    assert calculate_contrast(color, "#ffffff") == pytest.approx(expected_ratio, abs=0.01)


@given(themes)
def test_a_button_label_is_readable_in_any_theme(theme):
    assert calculate_contrast(derive_palette(theme).button_label, theme.button) >= 4.5


@given(themes)
def test_text_is_faded_only_while_it_stays_readable(theme):
    muted_text = derive_palette(theme).muted_text

    assert muted_text == theme.text or calculate_contrast(muted_text, theme.bg) >= 4.5
