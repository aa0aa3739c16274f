import json
import logging

import pytest

from waypost.config import Settings, load_settings
from waypost.request_logging import create_json_formatter


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "waypost")
    caplog.handler.setFormatter(create_json_formatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_log_line_carries_the_response_request_id(guest, read_log):
    response = guest.get("/api/config")
    assert read_log()[-1]["request_id"] == response.headers["X-Request-Id"]


def test_log_omits_tokens_passwords_and_queries(owner, read_log):
    owner.create_link(password="hunter22")
    owner.get("/api/links?search=private-term")
    log_text = json.dumps(read_log())
    assert [text for text in (owner.token, "hunter22", "private-term") if text in log_text] == []


@pytest.mark.parametrize("path", ["/api/config", "/api/missing", "/missing"])
@pytest.mark.parametrize(
    "header", ["X-Content-Type-Options", "Content-Security-Policy", "Strict-Transport-Security"]
)
def test_response_has_security_header(guest, path, header):
    assert header in guest.get(path).headers


def test_robots_file_excludes_the_api(guest):
    assert "Disallow: /api/" in guest.get("/robots.txt").text


def test_start_up_names_a_missing_setting(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        load_settings()
