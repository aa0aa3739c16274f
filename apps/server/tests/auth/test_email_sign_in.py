import pytest
from sqlalchemy import select

from tests.support import ApiClient
from waypost.auth.models import SignInCode
from waypost.auth.tasks import send_sign_in_code

EMAIL = "ada@example.org"


@pytest.fixture
def request_code(guest, mailer):
    def request_code_for(email=EMAIL):
        assert guest.post("/api/auth/code", json={"email": email}).status_code == 204
        return mailer.get_latest_code()

    return request_code_for


def verify_code(client, code, email=EMAIL):
    return client.post("/api/auth/verify", json={"email": email, "code": code})


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_gives_a_working_token(app, guest, request_code):
    token = verify_code(guest, request_code()).json["token"]
    assert ApiClient(app, token).get("/api/links").status_code == 200


def test_email_case_and_spaces_name_the_same_account(guest, request_code):
    first = verify_code(guest, request_code()).json["user"]
    second = verify_code(guest, request_code(" ADA@Example.org ")).json["user"]
    assert second == first


def test_code_is_stored_hashed(runtime, request_code):
    code = request_code()
    with runtime.engine.connect() as connection:
        assert code not in connection.scalar(select(SignInCode.code_hash))


def test_code_is_single_use(guest, request_code):
    code = request_code()
    verify_code(guest, code)
    assert verify_code(guest, code).json["code"] == "code_expired"


def test_code_expires_after_ten_minutes(guest, request_code, clock):
    code = request_code()
    clock.advance(minutes=10)
    assert verify_code(guest, code).json["code"] == "code_expired"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(guest, request_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(guest, get_incorrect_code(code))
    assert verify_code(guest, code).status_code == expected_status


@pytest.mark.parametrize(("retry_count", "expected_status"), [(0, 200), (1, 422)])
def test_new_request_resets_the_attempts_but_a_delivery_retry_does_not(
    guest, request_code, mailer, retry_count, expected_status
):
    incorrect_code = get_incorrect_code(request_code())
    for _ in range(5):
        verify_code(guest, incorrect_code)
    send_sign_in_code.apply([EMAIL], retries=retry_count)
    assert verify_code(guest, mailer.get_latest_code()).status_code == expected_status


def test_sixth_request_for_one_email_is_rate_limited(guest, request_code):
    for _ in range(5):
        request_code()
    response = guest.post("/api/auth/code", json={"email": EMAIL})
    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_requests_from_one_address_are_rate_limited(guest, request_code):
    for index in range(30):
        request_code(f"user{index}@example.org")
    assert guest.post("/api/auth/code", json={"email": EMAIL}).status_code == 429


@pytest.mark.parametrize("email", ["", "ada", "ada@", "ada@example.org\nBcc: x@example.org"])
def test_invalid_email_is_a_field_error(guest, email):
    response = guest.post("/api/auth/code", json={"email": email})
    assert response.json["field_errors"] == {"email": ["Enter a valid email address"]}
