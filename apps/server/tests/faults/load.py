"""Concurrent visitors and an editing owner, with a record of every redirect request."""

import itertools
import random
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import NamedTuple

import requests

from dev.temporary_services import wait_until
from tests.faults.deployment import TIMEOUT_SECONDS

VISITOR_COUNT = 6
VISIT_INTERVAL_SECONDS = 0.02
EDIT_INTERVAL_SECONDS = 0.2
CLICK_LIMIT = 3
NEW_DESTINATION_URL = "https://destination.example/new"


class Attempt(NamedTuple):
    # Unique per request, so it identifies the request's row in `visits`.
    referrer_host: str
    slug: str
    # Whether an edit of the link had returned before the request was sent.
    was_edited: bool
    # None if the connection failed.
    status_code: int | None
    location: str | None


class Load:
    """The owner keeps adding links, so each fault meets fresh click limits and cached edits."""

    def __init__(self, deployment, owner):
        self.owner = owner
        self.attempts = []
        self.plain_link = owner.create_link()
        self.limited_links = [owner.create_link(click_limit=CLICK_LIMIT)]
        self.editable_links = [owner.create_link()]
        self.edited_slugs = set()
        self._visitor = deployment.create_client()
        self._request_numbers = itertools.count()
        self._stop_event = threading.Event()
        self._executor = ThreadPoolExecutor(VISITOR_COUNT + 1)
        self._futures = [self._executor.submit(self._run_owner)]
        self._futures += [
            self._executor.submit(self._run_visitor, seed) for seed in range(VISITOR_COUNT)
        ]

    def stop(self):
        self._stop_event.set()
        self._executor.shutdown()
        for future in self._futures:
            future.result()

    def wait_for_responses(self, status_code, count=30):
        """Wait until `count` further visits have been answered with `status_code`."""
        start_index = len(self.attempts)

        def count_responses():
            return sum(item.status_code == status_code for item in self.attempts[start_index:])

        wait_until(lambda: count_responses() >= count, TIMEOUT_SECONDS)

    def wait_for_full_service(self):
        """Wait for a further edit, further redirects, and a link that reaches its limit."""
        edit_count = len(self.edited_slugs)
        wait_until(lambda: len(self.edited_slugs) > edit_count, TIMEOUT_SECONDS)
        self.wait_for_responses(302)
        self.wait_for_responses(410, count=1)

    def visit_link(self, slug, instance_index):
        referrer_host = f"request-{next(self._request_numbers)}.example"
        was_edited = slug in self.edited_slugs
        status_code = location = None
        with suppress(requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
            headers = {"Referer": f"https://{referrer_host}/"}
            response = self._visitor.send_request("GET", f"/{slug}", instance_index, headers)
            status_code, location = response.status_code, response.headers.get("Location")
        self.attempts.append(Attempt(referrer_host, slug, was_edited, status_code, location))

    def _run_visitor(self, seed):
        generator = random.Random(seed)
        while not self._stop_event.wait(VISIT_INTERVAL_SECONDS):
            links = [self.plain_link, self.limited_links[-1], *self.editable_links[-2:]]
            self.visit_link(generator.choice(links)["slug"], generator.randrange(2))

    def _run_owner(self):
        while not self._stop_event.wait(EDIT_INTERVAL_SECONDS):
            with suppress(requests.RequestException):
                self.limited_links.append(self.owner.create_link(click_limit=CLICK_LIMIT))
                self._edit_link(self.editable_links[-1])
                self.editable_links.append(self.owner.create_link())

    def _edit_link(self, link):
        body = {"destination_url": NEW_DESTINATION_URL}
        self.owner.send_request("PATCH", f"/api/links/{link['id']}", json=body).raise_for_status()
        self.edited_slugs.add(link["slug"])
