"""The password gate and the sensitive-content warning."""

import pytest

from tests.redirects.user_agent_samples import BOTS
from tests.support import DESKTOP_USER_AGENT, create_visitor

SECRET_URL = "https://secret.example/"


@pytest.fixture
def protected_link(owner):
    return owner.create_link(slug="spring", destination_url=SECRET_URL, password="abcd")


def submit_password(client, password, path="/spring", **options):
    return client.post(path, data={"password": password}, **options)


@pytest.mark.parametrize("gate", [{"password": "abcd"}, {"sensitive": True}])
def test_no_response_reveals_a_gated_destination(owner, app, gate):
    owner.create_link(slug="spring", title="secret", destination_url=SECRET_URL, **gate)
    for method in ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE", "OPTIONS"]:
        for user_agent in [DESKTOP_USER_AGENT, BOTS["Googlebot"], BOTS["no header"]]:
            response = app.test_client().open(
                "/spring", method=method, headers={"User-Agent": user_agent}, follow_redirects=True
            )
            assert "secret" not in f"{response.headers}{response.text}"


def test_seeing_a_gate_is_not_a_click(protected_link, visitor, get_click_count):
    visitor.get("/spring")
    submit_password(visitor, "wrong")
    assert get_click_count(protected_link) == 0


def test_passing_a_gate_is_one_click(protected_link, visitor, get_click_count):
    visitor.get("/spring")
    assert visitor.get(submit_password(visitor, "abcd").location).location == SECRET_URL
    assert get_click_count(protected_link) == 1


@pytest.mark.parametrize("password", ["ABCD", "abcd ", "", "\x00", "é" * 5000])
def test_wrong_password_shows_an_error(protected_link, visitor, password):
    response = submit_password(visitor, password)
    assert response.status_code == 403
    assert "That password isn’t right" in response.text


@pytest.mark.parametrize(("minutes", "expected"), [(24 * 60 - 1, 302), (24 * 60, 200)])
def test_access_lasts_24_hours(protected_link, visitor, clock, minutes, expected):
    submit_password(visitor, "abcd")
    clock.advance(minutes=minutes)
    assert visitor.get("/spring").status_code == expected


def test_accepting_the_warning_does_not_extend_access(protected_link, visitor, clock):
    submit_password(visitor, "abcd")
    clock.advance(hours=23)
    visitor.post("/spring", data={"accept_warning": "1"})
    clock.advance(hours=2)
    assert visitor.get("/spring").status_code == 200


def test_access_is_for_one_visitor(protected_link, app, visitor):
    submit_password(visitor, "abcd")
    visitor.get("/spring")
    assert create_visitor(app).get("/spring").status_code == 200


def test_access_does_not_open_a_duplicate_with_the_same_hash(protected_link, owner, visitor):
    path = f"/api/links/{protected_link['id']}/duplicate"
    duplicate = owner.post(path, json={"slug": "copy"}).json
    submit_password(visitor, "abcd")
    cookie = visitor.get_cookie(f"access-{protected_link['id']}")
    visitor.set_cookie(f"access-{duplicate['id']}", cookie.value)
    assert visitor.get("/copy").status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected"), [({"title": "New"}, 302), ({"password": "wxyz"}, 200)]
)
def test_only_a_password_change_ends_access(protected_link, owner, visitor, fields, expected):
    submit_password(visitor, "abcd")
    owner.patch(f"/api/links/{protected_link['id']}", json=fields)
    assert visitor.get("/spring").status_code == expected


@pytest.mark.parametrize(("fields", "expected"), [({}, 200), ({"password": None}, 302)])
def test_edit_keeps_or_removes_the_password(protected_link, owner, visitor, fields, expected):
    owner.patch(f"/api/links/{protected_link['id']}", json=fields)
    assert visitor.get("/spring").status_code == expected


def test_malformed_cookie_shows_the_gate(protected_link, visitor):
    visitor.set_cookie(f"access-{protected_link['id']}", "not.signed")
    assert visitor.get("/spring").status_code == 200


def test_password_comes_before_the_warning(owner, visitor):
    owner.create_link(slug="spring", password="abcd", sensitive=True)
    assert "Password needed" in visitor.get("/spring").text
    submit_password(visitor, "abcd")
    assert "Sensitive content" in visitor.get("/spring").text
    visitor.post("/spring", data={"accept_warning": "1"})
    assert visitor.get("/spring").status_code == 302


def test_accepting_the_warning_does_not_pass_the_password(protected_link, visitor):
    visitor.post("/spring", data={"accept_warning": "1"})
    assert "Password needed" in visitor.get("/spring").text


def test_query_survives_the_gate(owner, visitor):
    owner.create_link(slug="spring", password="abcd", forward_query=True)
    next_path = submit_password(visitor, "abcd", "/spring?f[0]=a%2Fb").location
    assert visitor.get(next_path).location == "https://example.org/?f[0]=a%2Fb"


def test_ten_failures_block_the_address(protected_link, visitor):
    for _ in range(10):
        submit_password(visitor, "wrong")
    response = submit_password(visitor, "abcd")
    assert (response.status_code, "Retry-After" in response.headers) == (429, True)


def test_failures_do_not_block_another_address(protected_link, visitor):
    for _ in range(11):
        submit_password(visitor, "wrong")
    response = submit_password(visitor, "abcd", environ_base={"REMOTE_ADDR": "192.0.2.1"})
    assert response.status_code == 303


def test_correct_passwords_are_not_rate_limited(protected_link, visitor):
    assert {submit_password(visitor, "abcd").status_code for _ in range(11)} == {303}
