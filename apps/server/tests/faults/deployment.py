"""Two web instances, two visit consumers and a worker, with their backing services."""

import email
import email.policy
import secrets

import psutil
import psycopg
import requests
from aiosmtpd.controller import Controller
from redis import Redis

from dev.temporary_services import find_free_port, wait_until
from tests.support import DESKTOP_USER_AGENT
from waypost.visits.stream import STREAM_KEY

# Far above the usual durations, because only a failing test waits this long.
TIMEOUT_SECONDS = 120


class SmtpServer:
    def __init__(self, port):
        self._port = port
        self._controller = None
        self.codes_by_email = {}

    def start(self):
        if self._controller is None:
            self._controller = Controller(
                self, "127.0.0.1", self._port, ready_timeout=TIMEOUT_SECONDS
            )
            self._controller.start()

    def stop(self):
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    def wait_for_code(self, address):
        wait_until(lambda: address in self.codes_by_email, TIMEOUT_SECONDS)
        return self.codes_by_email.pop(address)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.SMTP)
        self.codes_by_email[envelope.rcpt_tos[0]] = message["Subject"][:6]
        return "250 OK"


class Client:
    """A browser or an app with its own rate limits. Each request opens a new connection."""

    def __init__(self, base_urls):
        self._base_urls = base_urls
        self.headers = {
            "User-Agent": DESKTOP_USER_AGENT,
            "X-Forwarded-For": f"2001:db8:{secrets.token_hex(2)}:{secrets.token_hex(2)}::1",
        }

    def send_request(self, method, path, instance_index=0, headers=None, **options):
        with requests.Session() as session:
            session.trust_env = False
            return session.request(
                method,
                self._base_urls[instance_index] + path,
                headers=self.headers | (headers or {}),
                allow_redirects=False,
                timeout=TIMEOUT_SECONDS,
                **options,
            )

    def create_link(self, **fields):
        body = {"destination_url": "https://destination.example/old", **fields}
        response = self.send_request("POST", "/api/links", json=body)
        response.raise_for_status()
        return response.json()


class Deployment:
    def __init__(self, cluster):
        cluster.settings["TRUSTED_PROXY_COUNT"] = "1"
        ports = [find_free_port(), find_free_port()]
        self._base_urls = [f"http://127.0.0.1:{port}" for port in ports]
        self._database_url = cluster.database_url
        self._redis_url = cluster.redis_url
        self.postgres, self.redis = cluster.postgres, cluster.redis
        self.smtp = SmtpServer(cluster.smtp_port)
        self.web_instances = [
            cluster.start_process("web", PORT=str(port), WEB_CONCURRENCY="1") for port in ports
        ]
        self.consumers = [cluster.start_process("visit_consumer") for _ in range(2)]
        self.worker = cluster.start_process("worker")

    def start_stopped_services(self):
        services = [self.postgres, self.redis, *self.web_instances, *self.consumers, self.worker]
        for service in services:
            if service.process.poll() is not None:
                service.start()
        self.smtp.start()
        for service in services:
            service.wait_until_ready()
        # A consumer has installed its signal handlers by the time it connects to Redis.
        wait_until(lambda: all(map(get_local_ports, self.consumers)), TIMEOUT_SECONDS)
        self.wait_until_healthy()

    def wait_until_healthy(self):
        wait_until(lambda: self.get_health_statuses() == [200, 200], TIMEOUT_SECONDS)

    def get_health_statuses(self):
        client = self.create_client()
        try:
            return [
                client.send_request("GET", "/api/health", index).status_code for index in (0, 1)
            ]
        except requests.ConnectionError:
            return []

    def create_client(self):
        return Client(self._base_urls)

    def sign_in(self):
        """Sign in to a new account, which needs the broker, the worker and SMTP."""
        client, address = self.create_client(), create_unique_email()
        client.send_request("POST", "/api/auth/code", json={"email": address}).raise_for_status()
        body = {"email": address, "code": self.smtp.wait_for_code(address)}
        response = client.send_request("POST", "/api/auth/verify", json=body)
        client.headers["Authorization"] = f"Bearer {response.json()['token']}"
        return client

    def connect_to_postgres(self):
        return psycopg.connect(self._database_url)

    def connect_to_redis(self):
        return Redis.from_url(self._redis_url, protocol=2)

    def fetch_rows(self, query, *parameters):
        with self.connect_to_postgres() as connection:
            return connection.execute(query, parameters).fetchall()

    def get_lock_waiter_ports(self):
        """Return the client ports of the PostgreSQL connections that are waiting for a lock."""
        query = "SELECT client_port FROM pg_stat_activity WHERE wait_event_type = 'Lock'"
        return {port for (port,) in self.fetch_rows(query)}

    def get_queued_visit_count(self):
        with self.connect_to_redis() as redis:
            return redis.xlen(STREAM_KEY)

    def wait_until_visits_are_stored(self):
        wait_until(lambda: self.get_queued_visit_count() == 0, TIMEOUT_SECONDS)


def get_local_ports(service):
    connections = psutil.Process(service.process.pid).net_connections()
    return {connection.laddr.port for connection in connections if connection.raddr}


def create_unique_email():
    return f"{secrets.token_hex(8)}@example.org"
