"""Recognises the addresses that a video block can play.

A player's URL is built from a fixed origin and matched identifiers, never copied from the input.
"""

import re
from collections.abc import Callable
from typing import Literal, NamedTuple
from urllib.parse import parse_qsl, urlencode, urlsplit

EmbedProvider = Literal["youtube", "vimeo", "spotify", "soundcloud", "file"]
Parameters = dict[str, str]

YOUTUBE_ORIGIN = "https://www.youtube-nocookie.com"
VIMEO_ORIGIN = "https://player.vimeo.com"
SPOTIFY_ORIGIN = "https://open.spotify.com"
SOUNDCLOUD_ORIGIN = "https://w.soundcloud.com"
PLAYER_ORIGINS = (YOUTUBE_ORIGIN, VIMEO_ORIGIN, SPOTIFY_ORIGIN, SOUNDCLOUD_ORIGIN)
VIDEO_FILE_EXTENSIONS = (".mp4", ".m4v", ".mov", ".webm")

_TIME_PATTERN = re.compile(r"(?:(\d{1,3})h)?(?:(\d{1,4})m)?(?:(\d{1,6})s?)?", re.ASCII)


class Embed(NamedTuple):
    provider: EmbedProvider
    player_url: str
    # Set for YouTube and Vimeo.
    video_id: str | None = None
    unlisted_hash: str | None = None


def parse_embed(url: str) -> Embed | None:
    """Return the player for the normalised `url`, or None if it has no known player."""
    parts = urlsplit(url)
    hostname = (parts.hostname or "").removeprefix("www.").removeprefix("m.")
    if parse_provider_url := _PARSERS_BY_HOSTNAME.get(hostname):
        parameters = dict(parse_qsl(parts.fragment) + parse_qsl(parts.query))
        return parse_provider_url(parts.path.rstrip("/"), parameters)
    if parts.scheme == "https" and parts.path.lower().endswith(VIDEO_FILE_EXTENSIONS):
        return Embed("file", url)
    return None


def _parse_youtube_url(path: str, parameters: Parameters) -> Embed | None:
    video_path = f"/embed/{parameters.get('v', '')}" if path == "/watch" else path
    # "videoseries" has the length of a video id, but names a playlist.
    pattern = r"/(?:embed|shorts|live)/(?!videoseries)([\w-]{11})"
    match = re.fullmatch(pattern, video_path, re.ASCII)
    if match is None:
        return None
    query = {"autoplay": 1, "playsinline": 1}
    if start_seconds := _parse_seconds(parameters.get("t") or parameters.get("start", "")):
        query["start"] = start_seconds
    return Embed("youtube", f"{YOUTUBE_ORIGIN}/embed/{match[1]}?{urlencode(query)}", match[1])


def _parse_vimeo_url(path: str, parameters: Parameters) -> Embed | None:
    match = re.fullmatch(r"(?:/video|/channels/[\w-]+)?/(\d+)(?:/([0-9a-f]+))?", path, re.ASCII)
    if match is None:
        return None
    query = {"autoplay": "1", "dnt": "1"}
    if unlisted_hash := match[2] or parameters.get("h"):
        query["h"] = unlisted_hash
    start_seconds = _parse_seconds(parameters.get("t", ""))
    fragment = f"#t={start_seconds}s" if start_seconds else ""
    player_url = f"{VIMEO_ORIGIN}/video/{match[1]}?{urlencode(query)}{fragment}"
    return Embed("vimeo", player_url, match[1], unlisted_hash)


def _parse_spotify_url(path: str, _parameters: Parameters) -> Embed | None:
    pattern = r"(?:/intl-[\w-]+|/embed)?/((?:track|album|playlist|artist|show|episode)/\w{22})"
    match = re.fullmatch(pattern, path, re.ASCII)
    return Embed("spotify", f"{SPOTIFY_ORIGIN}/embed/{match[1]}") if match else None


def _parse_soundcloud_url(path: str, _parameters: Parameters) -> Embed | None:
    if not re.fullmatch(r"(?:/[\w-]+){1,4}", path, re.ASCII):
        return None
    query = urlencode({"url": f"https://soundcloud.com{path}", "auto_play": "true"})
    return Embed("soundcloud", f"{SOUNDCLOUD_ORIGIN}/player/?{query}")


def _parse_seconds(text: str) -> int:
    """Parse `90`, `90s` or `1m30s`. Any other `text` is 0."""
    match = _TIME_PATTERN.fullmatch(text)
    hours, minutes, seconds = map(int, match.groups("0")) if match else (0, 0, 0)
    return hours * 3600 + minutes * 60 + seconds


_PARSERS_BY_HOSTNAME: dict[str, Callable[[str, Parameters], Embed | None]] = {
    "youtube.com": _parse_youtube_url,
    "music.youtube.com": _parse_youtube_url,
    "youtube-nocookie.com": _parse_youtube_url,
    "youtu.be": lambda path, parameters: _parse_youtube_url(f"/embed{path}", parameters),
    "vimeo.com": _parse_vimeo_url,
    "player.vimeo.com": _parse_vimeo_url,
    "open.spotify.com": _parse_spotify_url,
    "soundcloud.com": _parse_soundcloud_url,
}
