"""The application's own processes crash or shut down under load."""

import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import psutil
import pytest

from dev.temporary_services import wait_until
from tests.faults.deployment import TIMEOUT_SECONDS, get_local_ports
from tests.faults.invariants import assert_full_recovery
from waypost.visits.consumer import GROUP_NAME
from waypost.visits.stream import STREAM_KEY


@contextmanager
def lock_link(deployment, link):
    """Block every transaction that stores a visit to `link`."""
    with deployment.connect_to_postgres() as connection:
        connection.execute("SELECT FROM slugs WHERE slug = %s FOR UPDATE", [link["slug"]])
        yield connection


@contextmanager
def block_batches(deployment, load):
    """Hold both consumers between reading a batch and committing it."""

    def is_blocked(consumer):
        return get_local_ports(consumer) & deployment.get_lock_waiter_ports()

    with lock_link(deployment, load.plain_link) as lock:
        wait_until(lambda: all(map(is_blocked, deployment.consumers)), TIMEOUT_SECONDS)
        yield lock


def get_visit_count(deployment, link):
    return deployment.fetch_rows("SELECT visit_count FROM slugs WHERE slug = %s", link["slug"])[0][
        0
    ]


def find_web_worker(instance):
    """Return the child process that is connected to PostgreSQL and Redis."""
    children = psutil.Process(instance.process.pid).children(recursive=True)
    return max(children, key=lambda child: len(child.net_connections()))


def test_killed_web_worker_is_replaced(deployment, load):
    worker = find_web_worker(deployment.web_instances[0])
    worker.kill()
    worker.wait(TIMEOUT_SECONDS)
    assert_full_recovery(deployment, load)


def test_batch_killed_before_its_commit_is_stored_by_the_other_consumer(deployment, load):
    with block_batches(deployment, load):
        deployment.consumers[0].kill()
    assert_full_recovery(deployment, load)


def test_batch_killed_between_commit_and_acknowledgement_is_not_stored_twice(deployment, load):
    with block_batches(deployment, load) as lock, deployment.connect_to_redis() as redis:
        previous_count = get_visit_count(deployment, load.plain_link)
        redis.client_pause(TIMEOUT_SECONDS * 1000, all=False)
        lock.rollback()
        wait_until(
            lambda: get_visit_count(deployment, load.plain_link) > previous_count, TIMEOUT_SECONDS
        )
        for consumer in deployment.consumers:
            consumer.kill()
        redis.client_unpause()
    deployment.start_stopped_services()
    assert_full_recovery(deployment, load)


def test_web_instance_answers_its_open_request_before_it_exits(deployment, owner, guest):
    link = owner.create_link(click_limit=1)
    instance = deployment.web_instances[0]
    with ThreadPoolExecutor() as executor, lock_link(deployment, link):
        response = executor.submit(guest.send_request, "GET", f"/{link['slug']}")
        wait_until(deployment.get_lock_waiter_ports, TIMEOUT_SECONDS)
        instance.process.send_signal(signal.SIGTERM)
        with pytest.raises(TimeoutError):
            response.result(timeout=1)
    assert response.result().status_code == 302
    assert instance.process.wait(TIMEOUT_SECONDS) == 0


def test_consumer_finishes_its_batch_before_it_exits(deployment, load):
    with block_batches(deployment, load):
        for consumer in deployment.consumers:
            consumer.process.send_signal(signal.SIGTERM)
    assert [consumer.process.wait(TIMEOUT_SECONDS) for consumer in deployment.consumers] == [0, 0]
    with deployment.connect_to_redis() as redis:
        assert redis.xpending(STREAM_KEY, GROUP_NAME)["pending"] == 0


def test_other_instance_and_consumer_serve_during_a_graceful_restart(deployment, load):
    assert (deployment.web_instances[0].stop(), deployment.consumers[0].stop()) == (0, 0)
    load.wait_for_responses(302)
    deployment.start_stopped_services()
    assert_full_recovery(deployment, load)
