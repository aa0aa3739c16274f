import pytest

from tests.support import ApiClient


def test_sign_out_revokes_the_token(owner):
    owner.post("/api/auth/sign-out")
    assert owner.get("/api/links").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(owner, sign_in):
    sign_in("owner@example.org").post("/api/auth/sign-out")
    assert owner.get("/api/links").status_code == 200


def test_session_expires_after_ninety_days(owner, clock):
    clock.advance(days=90)
    assert owner.get("/api/links").status_code == 401


def test_refresh_extends_the_session(app, owner, clock):
    clock.advance(days=89)
    token = owner.post("/api/auth/refresh").json["token"]
    clock.advance(days=89)
    assert ApiClient(app, token).get("/api/links").status_code == 200


@pytest.mark.parametrize("token", ["", "garbage", "a.b.c"])
def test_malformed_token_is_unauthorized(app, token):
    assert ApiClient(app, token).get("/api/links").json["code"] == "unauthorized"


def test_sign_out_everywhere_revokes_the_tokens_of_every_device(owner, sign_in):
    devices = [owner, sign_in("owner@example.org")]
    owner.post("/api/auth/sign-out-everywhere")
    assert [device.get("/api/links").status_code for device in devices] == [401, 401]


def test_sign_out_everywhere_keeps_other_users_signed_in(owner, other_owner):
    owner.post("/api/auth/sign-out-everywhere")
    assert other_owner.get("/api/links").status_code == 200
