"""Classification of User-Agent headers."""

from functools import lru_cache
from typing import Literal, NamedTuple

from ua_parser import Domain, Parser, load_lazy_builtins
from ua_parser.regex import Resolver

from waypost.redirects.bots import is_bot

MAX_USER_AGENT_LENGTH = 512

Device = Literal["phone", "tablet", "desktop"]

_parser = Parser(Resolver(load_lazy_builtins()))
_OS_NAMES = {"Mac OS X": "macOS", "Chrome OS": "ChromeOS"}
_BROWSER_NAMES = {
    "Chrome Mobile": "Chrome",
    "Chrome Mobile iOS": "Chrome",
    "Chrome Mobile WebView": "Android WebView",
    "Edge Mobile": "Edge",
    "Firefox Mobile": "Firefox",
    "Firefox iOS": "Firefox",
    "Mobile Safari": "Safari",
    "Mobile Safari UI/WKWebView": "iOS WebView",
    "Opera Mobile": "Opera",
}


class UserAgent(NamedTuple):
    is_bot: bool
    device: Device
    os: str | None
    browser: str | None


@lru_cache(maxsize=20_000)
def classify_user_agent(header: str) -> UserAgent:
    """`header` must be truncated to `MAX_USER_AGENT_LENGTH`, which bounds the cache's memory."""
    result = _parser(header, Domain.OS | Domain.USER_AGENT)
    os_name = result.os.family if result.os else None
    browser_name = result.user_agent.family if result.user_agent else None
    return UserAgent(
        # The list misses some preview fetchers; no person's client lacks both an OS and a browser.
        is_bot=(os_name is None and browser_name is None) or is_bot(header),
        device=_classify_device(header),
        os=os_name and _OS_NAMES.get(os_name, os_name),
        browser=browser_name and _BROWSER_NAMES.get(browser_name, browser_name),
    )


def _classify_device(header: str) -> Device:
    if "iPad" in header or "Tablet;" in header:
        return "tablet"
    if "Mobi" in header or "iPhone" in header:
        return "phone"
    # Android browsers omit the "Mobile" token on tablets.
    return "tablet" if "Android" in header else "desktop"
