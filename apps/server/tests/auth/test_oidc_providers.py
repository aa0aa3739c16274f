import pytest
from joserfc.jwk import ECKey

from waypost.auth.oidc_providers import (
    is_apple_authoritative,
    is_google_authoritative,
    load_oidc_providers,
)
from waypost.auth.oidc_settings import OidcSettings

GOOGLE_VARIABLES = {"GOOGLE_CLIENT_ID": "id", "GOOGLE_CLIENT_SECRET": "secret"}
APPLE_VARIABLES = {
    "APPLE_CLIENT_ID": "id",
    "APPLE_TEAM_ID": "team",
    "APPLE_KEY_ID": "key",
    "APPLE_PRIVATE_KEY": ECKey.generate_key().as_pem(private=True).decode().replace("\n", "\\n"),
}


@pytest.fixture
def load_providers(monkeypatch):
    def load_with_variables(variables):
        for name in OidcSettings.model_fields:
            monkeypatch.setenv(name.upper(), variables.get(name.upper(), ""))
        return load_oidc_providers()

    return load_with_variables


@pytest.mark.parametrize(
    ("variables", "expected_names"),
    [({}, []), (GOOGLE_VARIABLES, ["google"]), (APPLE_VARIABLES, ["apple"])],
)
def test_provider_is_enabled_by_its_variables(load_providers, variables, expected_names):
    assert list(load_providers(variables)) == expected_names


@pytest.mark.parametrize(
    ("variables", "expected_name"),
    [
        ({"GOOGLE_CLIENT_ID": "id"}, "GOOGLE_CLIENT_SECRET"),
        (APPLE_VARIABLES | {"APPLE_TEAM_ID": ""}, "APPLE_TEAM_ID"),
        (APPLE_VARIABLES | {"APPLE_PRIVATE_KEY": "/path/to/key.p8"}, "APPLE_PRIVATE_KEY"),
    ],
)
def test_start_up_names_a_missing_or_invalid_variable(load_providers, variables, expected_name):
    with pytest.raises(SystemExit, match=expected_name):
        load_providers(variables)


@pytest.mark.parametrize(
    ("claims", "expected"),
    [
        ({"email": "ada@gmail.com", "email_verified": True}, True),
        ({"email": "ada@example.org", "email_verified": True, "hd": "example.org"}, True),
        ({"email": "ada@example.org", "email_verified": False, "hd": "example.org"}, False),
        ({"email": "ada@example.org", "email_verified": True}, False),
        ({"email": "ada@notgmail.com", "email_verified": True}, False),
    ],
)
def test_google_is_authoritative_for_gmail_and_workspace(claims, expected):
    assert is_google_authoritative(claims) == expected


@pytest.mark.parametrize(
    ("claims", "expected"),
    [
        ({"email": "ada@icloud.com", "email_verified": True}, True),
        ({"email": "ada@icloud.com", "email_verified": "true"}, True),
        ({"email": "ada@icloud.com", "email_verified": "false"}, False),
        ({"email": "a@relay.example", "email_verified": True, "is_private_email": "true"}, True),
        ({"email": "ada@example.org", "email_verified": True, "is_private_email": "false"}, False),
    ],
)
def test_apple_is_authoritative_for_its_mailboxes_and_relay(claims, expected):
    assert is_apple_authoritative(claims) == expected
