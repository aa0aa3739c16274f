from crawlerdetect import CrawlerDetect
from crawlerdetect.providers import crawlers
from hypothesis import given
from hypothesis import strategies as st

from tests.support import DESKTOP_USER_AGENT
from waypost.redirects.bots import is_bot

detector = CrawlerDetect()


@given(st.sampled_from(["", f"{DESKTOP_USER_AGENT} "]), st.sampled_from(crawlers.data))
def test_prefilter_agrees_with_the_full_list(prefix, pattern):
    user_agent = prefix + pattern.replace("\\", "").strip("^$")
    assert is_bot(user_agent) == detector.is_crawler(user_agent)
