import dataclasses
import threading

import pytest
from redis import Redis

from dev.temporary_services import find_free_port, wait_until
from waypost.realtime import broadcaster as broadcaster_module
from waypost.realtime.events import VISIT_COUNTS_CHANNEL, publish_visit_counts
from waypost.realtime.server import attach_socket_server


@pytest.fixture
def broadcaster(app, monkeypatch):
    monkeypatch.setattr(broadcaster_module, "INTERVAL_SECONDS", 0.2)
    return attach_socket_server(app)


@pytest.fixture
def connect(app, broadcaster):
    return lambda auth: app.extensions["socketio"].test_client(app, auth=auth)


@pytest.fixture
def relay_interval(broadcaster):
    with broadcaster.subscribe() as subscription:
        yield lambda: broadcaster.relay_interval(subscription)


@pytest.fixture
def click_link(visitor, consume_visits):
    def open_and_store(link):
        visitor.get(f"/{link['slug']}")
        consume_visits()

    return open_and_store


def read_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]


@pytest.mark.parametrize("auth", [None, {}, {"token": 1}, {"token": "invalid"}, "text"])
def test_a_socket_without_a_valid_token_is_refused(connect, auth):
    assert not connect(auth).is_connected()


def test_the_clicks_of_one_interval_arrive_as_one_total(connect, owner, relay_interval, click_link):
    socket, link = connect({"token": owner.token}), owner.create_link()
    for _ in range(3):
        click_link(link)
    relay_interval()
    assert read_events(socket) == [("visit_counts", {link["id"]: 3})]


def test_another_owner_receives_nothing(connect, owner, other_owner, relay_interval, click_link):
    socket = connect({"token": other_owner.token})
    click_link(owner.create_link())
    relay_interval()
    assert read_events(socket) == []


def test_too_many_changed_targets_ask_for_a_refetch(
    connect, owner, relay_interval, click_link, monkeypatch
):
    monkeypatch.setattr(broadcaster_module, "MAX_TARGETS_PER_EVENT", 1)
    socket = connect({"token": owner.token})
    click_link(owner.create_link())
    click_link(owner.create_link())
    relay_interval()
    assert read_events(socket) == [("refetch",)]


def test_signing_out_ends_only_that_sessions_socket(connect, sign_in, owner, relay_interval):
    second_device = sign_in("owner@example.org")
    sockets = [connect({"token": client.token}) for client in (owner, second_device)]
    owner.post("/api/auth/sign-out")
    relay_interval()
    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_an_expired_session_ends_its_socket(connect, owner, clock, relay_interval):
    socket = connect({"token": owner.token})
    clock.advance(days=91)
    relay_interval()
    assert not socket.is_connected()


@pytest.fixture
def relayed_socket(connect, owner, broadcaster, runtime):
    """A socket of a running broadcaster, which has received the initial refetch event."""
    stop_event = threading.Event()
    thread = threading.Thread(target=broadcaster.run_until, args=[stop_event])
    socket = connect({"token": owner.token})
    thread.start()
    try:
        wait_until(lambda: runtime.redis.pubsub_channels(VISIT_COUNTS_CHANNEL))
        wait_until(lambda: read_events(socket))
        yield socket
    finally:
        stop_event.set()
        thread.join()


def test_clients_refetch_after_a_lost_subscription(relayed_socket, runtime):
    runtime.redis.client_kill_filter(_type="pubsub")
    wait_until(lambda: relayed_socket.queue)
    assert read_events(relayed_socket) == [("refetch",)]


def test_clients_refetch_after_a_malformed_message(relayed_socket, runtime):
    runtime.redis.publish(VISIT_COUNTS_CHANNEL, b"not JSON")
    wait_until(lambda: relayed_socket.queue)
    assert read_events(relayed_socket) == [("refetch",)]


def test_publishing_without_redis_logs_instead_of_raising(runtime, caplog):
    stopped_redis = Redis("127.0.0.1", find_free_port(), retry=runtime.redis.get_retry())
    publish_visit_counts(dataclasses.replace(runtime, redis=stopped_redis), [])
    assert "Publishing visit counts failed" in caplog.text
