"""Redis, PostgreSQL or SMTP is unavailable, and then returns."""

import signal

import pytest

from dev.temporary_services import wait_until
from tests.faults.deployment import TIMEOUT_SECONDS, create_unique_email
from tests.faults.invariants import assert_full_recovery
from tests.faults.load import NEW_DESTINATION_URL


def get_status_codes(load):
    return {attempt.status_code for attempt in load.attempts}


def test_redirects_continue_while_redis_is_stopped(deployment, load):
    deployment.redis.stop()
    load.wait_for_responses(302, count=60)
    deployment.redis.start()
    assert_full_recovery(deployment, load)
    assert get_status_codes(load) == {302, 410}


def test_queued_visits_survive_a_redis_crash(deployment, load):
    for consumer in deployment.consumers:
        consumer.stop()
    wait_until(lambda: deployment.get_queued_visit_count() >= 30, TIMEOUT_SECONDS)
    deployment.redis.kill()
    deployment.start_stopped_services()
    assert_full_recovery(deployment, load)
    assert get_status_codes(load) == {302, 410}


def test_edit_is_refused_while_the_cache_cannot_be_invalidated(deployment, owner, guest):
    link = owner.create_link()
    guest.send_request("GET", f"/{link['slug']}")
    deployment.redis.stop()
    path = f"/api/links/{link['id']}"
    response = owner.send_request("PATCH", path, json={"destination_url": NEW_DESTINATION_URL})
    assert response.status_code == 503
    assert owner.send_request("GET", path).json()["destination_url"] == link["destination_url"]


# SIGINT is PostgreSQL's clean shutdown. After SIGQUIT, it starts with crash recovery.
@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGQUIT], ids=["clean", "crash"])
def test_cached_links_are_served_while_postgres_restarts(deployment, load, stop_signal):
    deployment.postgres.process.send_signal(stop_signal)
    deployment.postgres.process.wait(TIMEOUT_SECONDS)
    load.wait_for_responses(302)
    deployment.postgres.start()
    assert_full_recovery(deployment, load)


def test_no_redirect_is_served_while_both_stores_are_down(deployment, load):
    deployment.redis.kill()
    deployment.postgres.stop()
    load.wait_for_responses(503)
    deployment.start_stopped_services()
    assert_full_recovery(deployment, load)


@pytest.mark.parametrize("service_name", ["redis", "postgres"])
def test_health_check_reports_an_outage(deployment, service_name):
    getattr(deployment, service_name).stop()
    assert deployment.get_health_statuses() == [503, 503]


def test_code_requested_during_an_smtp_outage_arrives_afterwards(deployment, load, guest):
    def count_failed_deliveries():
        return deployment.worker.log_path.read_text().count("ConnectionRefusedError")

    address, previous_count = create_unique_email(), count_failed_deliveries()
    deployment.smtp.stop()
    assert guest.send_request("POST", "/api/auth/code", json={"email": address}).status_code == 204
    wait_until(lambda: count_failed_deliveries() > previous_count, TIMEOUT_SECONDS)
    deployment.smtp.start()

    body = {"email": address, "code": deployment.smtp.wait_for_code(address)}
    assert guest.send_request("POST", "/api/auth/verify", json=body).status_code == 200
    assert_full_recovery(deployment, load)
