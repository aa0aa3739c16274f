import pytest

from waypost.pages.embeds import parse_embed

YOUTUBE = "https://www.youtube-nocookie.com/embed/abcDEF_-123?autoplay=1&playsinline=1"
VIMEO = "https://player.vimeo.com/video/76979871?autoplay=1&dnt=1"
SPOTIFY_ID = "4aawyAB9vmqN3uQ7FjRGTy"


@pytest.mark.parametrize(
    ("url", "expected_player_url"),
    [
        ("https://www.youtube.com/watch?v=abcDEF_-123", YOUTUBE),
        ("https://m.youtube.com/watch?v=abcDEF_-123&t=1m30s", f"{YOUTUBE}&start=90"),
        ("https://youtu.be/abcDEF_-123?si=x&t=42", f"{YOUTUBE}&start=42"),
        ("https://youtu.be/abcDEF_-123?t=soon", YOUTUBE),
        ("https://youtube.com/shorts/abcDEF_-123/", YOUTUBE),
        ("https://vimeo.com/76979871", VIMEO),
        ("https://vimeo.com/76979871/8272103f6e", f"{VIMEO}&h=8272103f6e"),
        ("https://player.vimeo.com/video/76979871?h=82f#t=1m", f"{VIMEO}&h=82f#t=60s"),
        (
            f"https://open.spotify.com/intl-de/album/{SPOTIFY_ID}?si=1",
            f"https://open.spotify.com/embed/album/{SPOTIFY_ID}",
        ),
        (
            "https://soundcloud.com/duo/low-tide?si=1",
            "https://w.soundcloud.com/player/"
            "?url=https%3A%2F%2Fsoundcloud.com%2Fduo%2Flow-tide&auto_play=true",
        ),
        ("https://example.org/live.MP4?v=2", "https://example.org/live.MP4?v=2"),
    ],
)
def test_a_known_address_has_a_player(url, expected_player_url):
    assert parse_embed(url).player_url == expected_player_url


@pytest.mark.parametrize(
    "url",
    [
        "https://youtube.com.example.org/watch?v=abcDEF_-123",
        "https://example.org/youtu.be/abcDEF_-123",
        "https://www.youtube.com/watch?v=../../x/y/z",
        "https://www.youtube.com/@channel",
        "https://www.youtube.com/nightlights",
        "https://www.youtube.com/embed/videoseries?list=PL1",
        "https://vimeo.com/about",
        "https://open.spotify.com/user/someone",
        "https://soundcloud.com/",
        "http://example.org/live.mp4",
    ],
)
def test_any_other_address_has_no_player(url):
    assert parse_embed(url) is None
