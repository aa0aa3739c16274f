import pytest

from tests.redirects import user_agent_samples as samples
from tests.support import DESKTOP_USER_AGENT
from waypost.redirects.user_agents import classify_user_agent


@pytest.mark.parametrize("name", samples.PHONE_BROWSERS)
def test_in_app_browser_is_a_person_on_a_phone(name):
    agent = classify_user_agent(samples.PHONE_BROWSERS[name])
    assert (agent.is_bot, agent.device) == (False, "phone")


@pytest.mark.parametrize("name", samples.PHONE_BROWSERS)
def test_in_app_browser_has_the_os_that_rules_match(name):
    header = samples.PHONE_BROWSERS[name]
    assert classify_user_agent(header).os == ("iOS" if "(iPhone" in header else "Android")


@pytest.mark.parametrize("name", samples.BOTS)
def test_preview_fetcher_is_a_bot(name):
    assert classify_user_agent(samples.BOTS[name]).is_bot


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        (samples.ANDROID_TABLET_CHROME, "tablet"),
        (samples.IPAD_CHROME, "tablet"),
        (samples.IPAD_SAFARI, "desktop"),
        (DESKTOP_USER_AGENT, "desktop"),
    ],
)
def test_larger_device_is_classified(header, expected):
    assert classify_user_agent(header).device == expected
