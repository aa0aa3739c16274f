"""Sign-in and gate limits hold across instances, and never fail open."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.faults.deployment import create_unique_email

PASSWORD = "correct"


@pytest.fixture
def submit_password(owner, guest):
    path = f"/{owner.create_link(password=PASSWORD)['slug']}"
    return lambda password, instance_index=0: guest.send_request(
        "POST", path, instance_index, data={"password": password}
    )


@pytest.fixture
def request_code(guest):
    body = {"email": create_unique_email()}
    return lambda instance_index=0: guest.send_request(
        "POST", "/api/auth/code", instance_index, json=body
    )


def send_concurrently(send_request, request_count):
    """Call `send_request` with alternating instance indexes."""
    with ThreadPoolExecutor(8) as executor:
        return list(executor.map(send_request, (index % 2 for index in range(request_count))))


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def restart_redis(deployment):
    deployment.redis.kill()
    deployment.start_stopped_services()


def test_instances_share_the_code_request_limit(request_code):
    assert count_status_codes(send_concurrently(request_code, 12)) == {204: 5, 429: 7}


def test_instances_share_the_gate_limit(submit_password):
    responses = send_concurrently(lambda index: submit_password("incorrect", index), 16)
    assert count_status_codes(responses) == {403: 10, 429: 6}


def test_code_request_is_refused_without_redis(deployment, request_code):
    deployment.redis.stop()
    assert request_code().status_code == 503


def test_gate_stays_closed_without_redis(deployment, submit_password):
    deployment.redis.stop()
    response = submit_password(PASSWORD)
    assert (response.status_code, response.cookies.get_dict()) == (503, {})


def test_code_allows_five_attempts_without_redis(deployment, guest):
    address = create_unique_email()
    guest.send_request("POST", "/api/auth/code", json={"email": address})
    incorrect_code = f"{(int(deployment.smtp.wait_for_code(address)) + 1) % 1_000_000:06d}"
    deployment.redis.stop()
    body = {"email": address, "code": incorrect_code}
    responses = send_concurrently(
        lambda index: guest.send_request("POST", "/api/auth/verify", index, json=body), 12
    )
    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"code_incorrect": 5, "code_expired": 7}


def test_code_request_limit_survives_a_redis_crash(deployment, request_code):
    send_concurrently(request_code, 5)
    restart_redis(deployment)
    assert request_code().status_code == 429


def test_gate_limit_survives_a_redis_crash(deployment, submit_password):
    send_concurrently(lambda index: submit_password("incorrect", index), 10)
    restart_redis(deployment)
    assert submit_password(PASSWORD).status_code == 429
