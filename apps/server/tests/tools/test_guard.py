"""The outbound client's address checks and limits, against loopback servers."""

import asyncio
import gzip
import itertools
import time
import tracemalloc

import pytest

from tests.tools.loopback_network import ALLOWED_ADDRESS, REFUSED_ADDRESS, create_http_response
from waypost.tools.http_requests import TooManyRedirectsError, fetch_page, fetch_resource
from waypost.tools.network_client import MAX_RESPONSE_BYTES
from waypost.tools.network_errors import (
    InvalidResponseError,
    NetworkTimeoutError,
    NonPublicTargetError,
    ResponseTooLargeError,
)
from waypost.tools.web_addresses import parse_web_address
from waypost.tools.whois import query_whois

SITE_HOST = "site.example"
SITE_URL = f"http://{SITE_HOST}/"


def run_operation(network, operation, **client_overrides):
    return asyncio.run(network.create_client(**client_overrides).call(operation))


def fetch_url(network, url=SITE_URL, **client_overrides):
    address = parse_web_address(url)
    return run_operation(
        network, lambda session: fetch_page(session, address, read_body=True), **client_overrides
    )


def drip_bytes(prefix):
    yield prefix
    while True:
        time.sleep(0.02)
        yield b"a"


@pytest.fixture
def private_host(network):
    network.serve("private.example", 80, lambda _: create_http_response(), REFUSED_ADDRESS)
    return "private.example"


def test_connection_goes_to_the_checked_address_and_names_the_host(network):
    network.serve(SITE_HOST, 80, lambda request: create_http_response(body=request.encode()))
    response = fetch_url(network)
    assert b"Host: site.example\r\n" in response.body
    assert network.backend.requested_endpoints == [(ALLOWED_ADDRESS, 80)]


def test_credentials_in_a_url_are_not_sent(network):
    network.serve(SITE_HOST, 80, lambda request: create_http_response(body=request.encode()))
    request_text = fetch_url(network, f"http://name:secret@{SITE_HOST}/").body.lower()
    assert b"secret" not in request_text
    assert b"authorization" not in request_text


@pytest.mark.usefixtures("private_host")
@pytest.mark.parametrize("host", ["private.example", REFUSED_ADDRESS, "0x7f.2", "localhost"])
def test_refused_host_is_never_contacted(network, host):
    with pytest.raises(NonPublicTargetError):
        fetch_url(network, f"http://{host}/")
    assert network.backend.requested_endpoints == []


def test_one_refused_address_refuses_the_host(network):
    network.zone[SITE_HOST] = {"A": [ALLOWED_ADDRESS], "AAAA": ["::1"]}
    with pytest.raises(NonPublicTargetError):
        fetch_url(network)


def test_redirect_to_a_refused_host_is_not_followed(network, private_host):
    redirect = create_http_response(302, Location=f"http://{private_host}/")
    network.serve(SITE_HOST, 80, lambda _: redirect)
    with pytest.raises(NonPublicTargetError):
        fetch_url(network)
    assert network.backend.requested_endpoints == [(ALLOWED_ADDRESS, 80)]


def test_changed_dns_answer_is_checked_at_the_next_hop(network):
    network.serve(SITE_HOST, 80, lambda _: create_http_response(302, Location="/next"))
    answers = iter([[ALLOWED_ADDRESS], [REFUSED_ADDRESS]])
    network.zone[SITE_HOST] = {"A": lambda: next(answers)}
    with pytest.raises(NonPublicTargetError):
        fetch_url(network)
    assert network.backend.requested_endpoints == [(ALLOWED_ADDRESS, 80)]


@pytest.mark.parametrize(
    "answer",
    [
        b"whois: private.example\n",
        b"whois: whois.iana.org\nRegistrar WHOIS Server: private.example",
    ],
    ids=["registry", "registrar"],
)
def test_whois_referral_to_a_refused_host_is_not_followed(network, private_host, answer):
    network.serve("whois.iana.org", 43, lambda _: answer)
    with pytest.raises(NonPublicTargetError):
        run_operation(network, lambda session: query_whois(session, SITE_HOST))
    assert set(network.backend.requested_endpoints) == {(ALLOWED_ADDRESS, 43)}


def test_at_most_10_redirects_are_followed(network):
    network.serve(SITE_HOST, 80, lambda _: create_http_response(302, Location="/"))
    with pytest.raises(TooManyRedirectsError):
        fetch_url(network)
    assert len(network.backend.requested_endpoints) == 11


@pytest.mark.parametrize(
    "prefix", [b"HTTP/1.1 200 OK\r\nX-Slow: ", b"HTTP/1.1 200 OK\r\n\r\n"], ids=["header", "body"]
)
def test_timeout_holds_against_a_slow_http_response(network, prefix):
    network.serve(SITE_HOST, 80, lambda _: drip_bytes(prefix))
    with pytest.raises(NetworkTimeoutError):
        fetch_url(network, timeout_seconds=0.3)


def test_timeout_holds_against_a_slow_tls_handshake(network):
    handshake_record_header = b"\x16\x03\x03\x3f\xff"
    network.serve(SITE_HOST, 443, lambda _: drip_bytes(handshake_record_header))
    with pytest.raises(NetworkTimeoutError):
        fetch_url(network, f"https://{SITE_HOST}/", timeout_seconds=0.3)


def test_timeout_holds_against_a_slow_whois_answer(network):
    network.serve("whois.iana.org", 43, lambda _: drip_bytes(b""))
    with pytest.raises(NetworkTimeoutError):
        run_operation(network, lambda session: query_whois(session, SITE_HOST), timeout_seconds=0.3)


def test_timeout_covers_all_hops_together(network):
    def redirect_slowly(_request):
        time.sleep(0.1)
        return create_http_response(302, Location="/")

    network.serve(SITE_HOST, 80, redirect_slowly)
    with pytest.raises(NetworkTimeoutError):
        fetch_url(network, timeout_seconds=0.3)


def test_endless_page_is_cut_at_the_byte_limit(network):
    chunks = itertools.chain([b"HTTP/1.1 200 OK\r\n\r\n"], itertools.repeat(b"a" * 65_536))
    network.serve(SITE_HOST, 80, lambda _: chunks)
    assert len(fetch_url(network).body) == MAX_RESPONSE_BYTES


def test_byte_limit_applies_during_decompression(network):
    response = create_http_response(body=gzip.compress(bytes(60_000_000)), Content_Encoding="gzip")
    network.serve(SITE_HOST, 80, lambda _: response)
    tracemalloc.start()
    body = fetch_url(network).body
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert len(body) == MAX_RESPONSE_BYTES
    assert peak_byte_count < 10 * MAX_RESPONSE_BYTES


def test_byte_limit_covers_all_responses_of_a_call(network):
    async def fetch_twice(session):
        await fetch_resource(session, SITE_URL)
        await fetch_resource(session, SITE_URL)

    network.serve(SITE_HOST, 80, lambda _: create_http_response(body=bytes(1_500_000)))
    with pytest.raises(ResponseTooLargeError):
        run_operation(network, fetch_twice)


def test_endless_whois_answer_is_refused(network):
    network.serve("whois.iana.org", 43, lambda _: itertools.repeat(b"a" * 65_536))
    with pytest.raises(ResponseTooLargeError):
        run_operation(network, lambda session: query_whois(session, SITE_HOST))


def test_service_with_an_untrusted_certificate_is_not_believed(network):
    certificate = network.authority.issue_cert("other.example")
    network.serve(SITE_HOST, 443, lambda _: create_http_response(), certificate=certificate)
    with pytest.raises(InvalidResponseError):
        run_operation(network, lambda session: fetch_resource(session, f"https://{SITE_HOST}/"))


@pytest.mark.parametrize(
    "answer",
    [
        b"",
        b"SSH-2.0-OpenSSH\r\n\r\n",
        b"HTTP/1.1 200 OK\r\nContent-Length: 9\r\n\r\nshort",
        create_http_response(body=b"plain", Content_Encoding="gzip"),
    ],
)
def test_malformed_response_is_a_network_error(network, answer):
    network.serve(SITE_HOST, 80, lambda _: answer)
    with pytest.raises(InvalidResponseError):
        fetch_url(network)
