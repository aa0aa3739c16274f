"""The routes on the in-memory network, which opens no socket."""

from base64 import b64decode
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from tests.support import occupy_all_slots
from waypost.tools.views import CONCURRENT_CALLS, TOOLS

YOUTUBE_URL = "https://youtu.be/aqz-KE-bpKQ"
HOST_TOOL_NAMES = [name for name in TOOLS if name != "thumbnail"]


@pytest.mark.parametrize(
    ("name", "text", "expected_tone", "expected_title"),
    [
        ("dns", "https://example.org/menu?day=1", "success", "8 records"),
        ("dns", "93.184.215.14", "success", "1 record"),
        ("ip", "93.184.215.14", "neutral", "Example Hosting"),
        ("ip", "2606:2800:21f:cb07::14", "neutral", "Example Hosting"),
        ("ssl", "example.org", "success", "Valid certificate"),
        ("ssl", "expired.example.org", "danger", "Expired certificate"),
        ("whois", "www.example.org", "success", "Registered"),
        ("whois", "example.de", "success", "Registered"),
        ("whois", "unregistered.org", "neutral", "Not registered"),
        ("whois", "93.184.215.14", "neutral", "Example Hosting"),
        ("headers", "example.org/old", "neutral", "301 Moved Permanently"),
        ("ping", "unreachable.example.org", "danger", "No answer"),
        ("hosting", "www.example.org", "neutral", "Example Hosting"),
        ("redirects", "example.org", "success", "No redirects"),
        ("redirects", "example.org/loop", "danger", "Never arrives"),
        ("safe-url", "example.org/old", "neutral", "No warning signs found"),
        ("safe-url", "self-signed.example.org", "warning", "1 warning sign"),
        ("safe-url", "http://bank.com.example.net", "danger", "3 warning signs"),
        ("meta", "example.org/old", "success", "Ready to share"),
        ("meta", "example.org/gone", "danger", "410 Gone"),
        ("cache", "example.org", "success", "Saved copy found"),
        ("cache", "example.org/missing", "warning", "No saved copy found"),
        ("thumbnail", "vimeo.com/76979871", "success", "1 thumbnail"),
    ],
)
def test_tool_summarizes_its_result(run_tool, name, text, expected_tone, expected_title):
    summary = run_tool(name, text)["summary"]
    assert (summary["tone"], summary["title"]) == (expected_tone, expected_title)


@pytest.mark.parametrize(
    ("name", "label", "expected_value"),
    [
        ("ip", "Reverse name", "edge-14.example.net"),
        ("ip", "Abuse contact", "abuse@example.net"),
        ("ip", "Registered in", "NL"),
        ("whois", "Registrar", "Example Registrar"),
        ("whois", "Expires", "11 Oct 2027"),
        ("hosting", "Web server", "nginx"),
        ("hosting", "Mail servers", "10 mail.example.org\n20 backup.example.org"),
        ("meta", "og:title", "Example Bakery"),
        ("cache", "Saved copy", "http://web.archive.org/web/20270307120000/https://example.org/"),
    ],
)
def test_tool_reports_a_value(run_tool, name, label, expected_value):
    assert run_tool(name, "example.org")["values"][label] == expected_value


def test_redirects_lists_every_hop(run_tool):
    assert run_tool("redirects", "example.org/old")["rows"] == [
        ("301 Moved Permanently", "https://example.org/old"),
        ("302 Found", "https://example.org/moved"),
        ("200 OK", "https://example.org/"),
    ]


def test_safe_url_never_says_safe(run_tool):
    assert "safe" not in str(run_tool("safe-url", "example.org")).lower()


def test_thumbnail_omits_a_size_that_is_a_404_with_an_image(run_tool):
    images = run_tool("thumbnail", YOUTUBE_URL)["images"]
    assert [image["width"] for image in images] == [1280, 480, 320]


def test_thumbnail_carries_its_image(run_tool):
    prefix, _, data = run_tool("thumbnail", YOUTUBE_URL)["images"][0]["data_url"].partition(",")
    assert prefix == "data:image/jpeg;base64"
    assert Image.open(BytesIO(b64decode(data))).size == (1280, 720)


def test_thumbnail_needs_a_video_link(post_tool):
    assert "YouTube" in post_tool("thumbnail", "example.org").json["field_errors"]["input"][0]


@pytest.mark.parametrize("name", HOST_TOOL_NAMES)
@pytest.mark.parametrize("text", ["10.0.0.8", "printer.local"])
def test_non_public_target_is_a_field_error(post_tool, name, text):
    response = post_tool(name, text)
    assert response.status_code == 422
    assert "private address" in response.json["field_errors"]["input"][0]


def test_dns_does_not_reveal_private_addresses(post_tool):
    assert post_tool("dns", "intranet.example.org").status_code == 422


def test_unreachable_site_is_an_error_with_its_reason(post_tool):
    response = post_tool("headers", "unreachable.example.org")
    assert (response.status_code, response.json["code"]) == (424, "lookup_failed")
    assert "isn’t accepting connections" in response.json["field_errors"]["input"][0]


def test_tools_share_a_limit_of_30_calls_a_minute(post_tool):
    assert {post_tool("dns", "example.org").status_code for _ in range(30)} == {200}
    assert post_tool("ping", "example.org").status_code == 429


@given(
    name=st.sampled_from(list(TOOLS)),
    text=st.text()
    | st.text().map("example.org/{}".format)
    | st.text().map("{}.example.org".format),
)
def test_no_input_is_a_server_error(post_tool, runtime, name, text):
    runtime.redis.flushdb()
    assert post_tool(name, text).status_code in (200, 422, 424)


@pytest.mark.parametrize(
    ("url", "expected_title"),
    [
        ("https://example.org/old", "Example Bakery"),
        ("https://example.org/missing", None),
        ("https://unreachable.example.org/", None),
        ("https://intranet.example.org/", None),
    ],
)
def test_title_is_suggested_only_from_a_readable_page(owner, url, expected_title):
    response = owner.post("/api/links/title-suggestion", json={"url": url})
    assert response.json == {"title": expected_title}


def test_title_suggestion_needs_a_session(guest):
    response = guest.post("/api/links/title-suggestion", json={"url": "https://example.org/"})
    assert response.status_code == 401


def test_call_past_the_concurrency_limit_is_refused(post_tool):
    with occupy_all_slots(CONCURRENT_CALLS):
        response = post_tool("dns", "example.org")
    assert (response.status_code, response.headers["Retry-After"]) == (429, "1")


def test_failed_calls_release_their_slots(post_tool):
    responses = [
        post_tool("headers", "missing.example.org") for _ in range(CONCURRENT_CALLS.max_count + 1)
    ]
    assert {response.status_code for response in responses} == {424}
