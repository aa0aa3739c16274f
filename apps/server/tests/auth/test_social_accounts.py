"""Which account a provider's identity signs in to."""

import pytest
from sqlalchemy import func, select

from tests.auth.social_client import RELAY_EMAIL, THIRD_PARTY_EMAIL, WORKSPACE_EMAIL
from tests.support import ApiClient
from waypost.accounts.models import User
from waypost.auth.models import SocialIdentity


@pytest.fixture
def confirm_email(guest, mailer):
    def verify_latest_code(email, confirmation_token):
        code = mailer.get_latest_code()
        body = {"email": email, "code": code, "confirmation_token": confirmation_token}
        return guest.post("/api/auth/verify", json=body)

    return verify_latest_code


@pytest.mark.parametrize(
    ("provider", "email"), [("google", WORKSPACE_EMAIL), ("apple", RELAY_EMAIL)]
)
def test_first_sign_in_gives_a_working_token(app, social, provider, email):
    token = social.sign_in(provider, email).json["session"]["token"]
    assert ApiClient(app, token).post("/api/auth/refresh").json["user"]["email"] == email


def test_authoritative_email_joins_the_existing_account(social, sign_in):
    user_id = sign_in(WORKSPACE_EMAIL).user_id
    assert social.sign_in("google", WORKSPACE_EMAIL).json["session"]["user"]["id"] == str(user_id)


@pytest.mark.parametrize("new_email", ["renamed@team.example", None])
def test_linked_identity_keeps_its_account_when_its_email_changes(social, oidc_server, new_email):
    user = social.sign_in("google", WORKSPACE_EMAIL).json["session"]["user"]
    oidc_server.claim_overrides = {"email": new_email}
    assert social.sign_in("google", WORKSPACE_EMAIL).json["session"]["user"] == user


def test_new_identity_without_an_email_is_refused(social, oidc_server):
    oidc_server.claim_overrides = {"email": None}
    assert social.sign_in("apple", RELAY_EMAIL).json["code"] == "social_sign_in_failed"


def test_other_email_gets_a_code_instead_of_the_existing_account(social, sign_in, mailer):
    sign_in(THIRD_PARTY_EMAIL)
    assert social.sign_in("google", THIRD_PARTY_EMAIL).json["session"] is None
    assert mailer.messages[-1].recipients == [THIRD_PARTY_EMAIL]


def test_unconfirmed_email_creates_no_account(social, runtime):
    social.sign_in("google", THIRD_PARTY_EMAIL)
    with runtime.engine.connect() as connection:
        assert connection.scalar(select(func.count(User.id))) == 0


def test_confirmed_identity_needs_no_second_code(social, confirm_email):
    confirmation = social.sign_in("google", THIRD_PARTY_EMAIL).json["email_confirmation"]
    user = confirm_email(**confirmation).json["user"]
    assert social.sign_in("google", THIRD_PARTY_EMAIL).json["session"]["user"] == user


def test_plain_email_sign_in_does_not_confirm_the_identity(social, confirm_email):
    social.sign_in("google", THIRD_PARTY_EMAIL)
    assert confirm_email(THIRD_PARTY_EMAIL, None).status_code == 200
    assert social.sign_in("google", THIRD_PARTY_EMAIL).json["session"] is None


def test_code_for_another_email_does_not_confirm_the_identity(social, guest, confirm_email):
    confirmation = social.sign_in("google", THIRD_PARTY_EMAIL).json["email_confirmation"]
    guest.post("/api/auth/code", json={"email": "other@example.org"})
    assert confirm_email("other@example.org", confirmation["confirmation_token"]).status_code == 200
    assert social.sign_in("google", THIRD_PARTY_EMAIL).json["session"] is None


def test_suspended_account_is_refused(app, social):
    social.sign_in("google", WORKSPACE_EMAIL)
    app.test_cli_runner().invoke(args=["accounts", "suspend", WORKSPACE_EMAIL])
    assert social.sign_in("google", WORKSPACE_EMAIL).json["code"] == "account_suspended"


def test_refresh_token_is_stored_encrypted(social, runtime, oidc_server):
    social.sign_in("apple", RELAY_EMAIL)
    (refresh_token,) = oidc_server.active_refresh_tokens
    with runtime.engine.connect() as connection:
        assert refresh_token not in connection.scalar(
            select(SocialIdentity.encrypted_refresh_token)
        )


def test_account_deletion_revokes_the_apple_token(app, social, oidc_server):
    token = social.sign_in("apple", RELAY_EMAIL).json["session"]["token"]
    assert len(oidc_server.active_refresh_tokens) == 1
    ApiClient(app, token).delete("/api/account")
    assert oidc_server.active_refresh_tokens == set()
