"""Bot detection with CrawlerDetect's maintained list."""

import re

import re2
from crawlerdetect import CrawlerDetect
from crawlerdetect.providers import crawlers, exclusions

_detector = CrawlerDetect()
_BROWSER_TOKENS = re.compile("|".join(exclusions.data), re.IGNORECASE)
# RE2 scans the list's 1,400 patterns in one pass, where `re` tries each in turn. It lacks
# negative lookahead; dropping those only widens the match, which `_detector` then confirms.
_POSSIBLE_BOT = re2.compile("(?i)" + re.sub(r"\(\?![^)]*\)", "", "|".join(crawlers.data)))


def is_bot(user_agent: str) -> bool:
    # Browsers stopped sending this token in 2013; fetchers that the list misses still send it.
    if "compatible;" in user_agent:
        return True
    remainder = _BROWSER_TOKENS.sub("", user_agent.strip())
    return _POSSIBLE_BOT.search(remainder) is not None and _detector.is_crawler(user_agent)
