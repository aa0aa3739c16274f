"""The checks between the app, the server and the provider."""

import re
from dataclasses import replace

import pytest
from joserfc.jwk import RSAKey

from dev.fake_oidc import allow_dev_redirect_urls
from dev.temporary_services import find_free_port
from tests.auth.social_client import RELAY_EMAIL, WORKSPACE_EMAIL, SocialClient, parse_query

FAILURE = {"error": "failed"}


def test_config_lists_the_configured_providers(guest, dependencies):
    del dependencies.oidc_providers["apple"]
    assert guest.get("/api/config").json["sign_in_providers"] == ["google"]


def test_unconfigured_provider_is_not_found(social, dependencies):
    del dependencies.oidc_providers["apple"]
    assert social.start_attempt("apple").status_code == 404


@pytest.mark.parametrize(
    "redirect_url",
    [
        "https://example.org/sign-in",
        "waypost://sign-in.example.org",
        "waypost://sign-in/other",
        "other://sign-in",
        "exp://192.168.1.5:8081/--/sign-in",
        "http://localhost:8081/sign-in",
    ],
)
def test_production_rejects_other_redirect_urls(social, redirect_url):
    assert "redirect_url" in social.start_attempt("google", redirect_url).json["field_errors"]


@pytest.mark.parametrize(
    ("redirect_url", "is_allowed"),
    [
        ("waypost://sign-in", True),
        ("exp://192.168.1.5:8081/--/sign-in", True),
        ("http://localhost:8081/sign-in?api=http://127.0.0.1:8000", True),
        ("exp://example.org:8081/--/sign-in", False),
        ("exp://101.0.0.1:8081/--/sign-in", False),
        ("http://localhost.example.org:8081/sign-in", False),
    ],
)
def test_development_also_allows_expo_go_and_the_preview(dependencies, redirect_url, is_allowed):
    provider = allow_dev_redirect_urls(dependencies.oidc_providers)["google"]
    assert bool(re.fullmatch(provider.redirect_url_pattern, redirect_url)) == is_allowed


def test_attempts_from_one_address_are_rate_limited(social):
    status_codes = [social.start_attempt("google").status_code for _ in range(61)]
    assert status_codes == [200] * 60 + [429]


def test_app_url_carries_only_a_code(social):
    url = social.send_callback(*social.get_callback("apple", RELAY_EMAIL))
    assert re.fullmatch(r"waypost://sign-in\?code=[\w-]{43}", url)


@pytest.mark.parametrize("provider", ["google", "apple"])
def test_declining_is_reported_as_cancelled(social, provider):
    assert social.authorize(provider, "Cancel") == {"error": "cancelled"}


@pytest.mark.parametrize(
    "changed_fields", [{"state": "unknown"}, {"state": ""}, {"code": "unknown"}, {"code": ""}]
)
def test_callback_with_an_unknown_value_fails(social, changed_fields):
    method, fields = social.get_callback("google", WORKSPACE_EMAIL)
    assert parse_query(social.send_callback(method, fields | changed_fields)) == FAILURE


def test_state_is_single_use(social):
    method, fields = social.get_callback("google", WORKSPACE_EMAIL)
    social.send_callback(method, {"state": fields["state"], "error": "access_denied"})
    assert parse_query(social.send_callback(method, fields)) == FAILURE


@pytest.mark.parametrize(
    "claims",
    [
        {"nonce": "other"},
        {"nonce": None},
        {"iss": "https://other.example"},
        {"aud": "other-client"},
        {"exp": 1_000_000_000},
        {"email": "not an address"},
    ],
)
def test_id_token_with_an_invalid_claim_fails(social, oidc_server, claims):
    oidc_server.claim_overrides = claims
    assert social.authorize("apple", RELAY_EMAIL) == FAILURE


def test_id_token_signed_with_another_key_fails(social, oidc_server):
    oidc_server.signing_key = RSAKey.generate_key(2048)
    assert social.authorize("google", WORKSPACE_EMAIL) == FAILURE


@pytest.mark.parametrize("endpoint", ["token_url", "jwks_url"])
def test_unreachable_provider_fails(social, dependencies, endpoint):
    providers = dependencies.oidc_providers
    closed_url = f"http://127.0.0.1:{find_free_port()}/"
    providers["google"] = replace(providers["google"], **{endpoint: closed_url})
    assert social.authorize("google", WORKSPACE_EMAIL) == FAILURE


def test_code_is_single_use(social):
    code = social.authorize("google", WORKSPACE_EMAIL)["code"]
    assert [social.exchange_code(code).status_code for _ in range(2)] == [200, 422]


def test_code_needs_the_verifier_of_the_app_that_started(social, guest):
    code = social.authorize("google", WORKSPACE_EMAIL)["code"]
    assert SocialClient(guest).exchange_code(code).json["code"] == "social_sign_in_failed"


def test_code_expires_within_two_minutes(social, runtime):
    social.authorize("google", WORKSPACE_EMAIL)
    (key,) = runtime.redis.keys("sign_in_grant:*")
    assert 0 < runtime.redis.ttl(key) <= 120
