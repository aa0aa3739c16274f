"""Pure functions: nothing here opens a socket."""

from ipaddress import ip_address

import pytest
from hypothesis import given
from hypothesis import strategies as st

from waypost.tools.addresses import is_public_address, is_public_name
from waypost.tools.lookups.url_safety import describe_deceptive_host
from waypost.tools.network_client import create_network_client
from waypost.tools.web_addresses import get_registrable_domain, parse_typed_address

NON_PUBLIC_NETWORKS = [
    *("0.0.0.0/8", "10.0.0.0/8", "100.64.0.0/10", "127.0.0.0/8", "168.63.129.16/32"),
    *("169.254.0.0/16", "172.16.0.0/12", "192.0.0.0/24", "192.0.2.0/24", "192.168.0.0/16"),
    *("198.18.0.0/15", "198.51.100.0/24", "203.0.113.0/24", "224.0.0.0/4", "240.0.0.0/4"),
    *("::/96", "::ffff:0:0/96", "64:ff9b::a00:0/104", "64:ff9b:1::/48", "2001::/32"),
    *("2001:db8::/32", "2002::/16", "fc00::/7", "fe80::/10", "fec0::/10", "ff00::/8"),
]


@pytest.mark.parametrize("network_text", NON_PUBLIC_NETWORKS)
@given(data=st.data())
def test_special_purpose_addresses_are_not_public(network_text, data):
    assert not is_public_address(data.draw(st.ip_addresses(network=network_text)))


@pytest.mark.parametrize(
    "text", ["93.184.215.14", "172.32.0.1", "100.128.0.1", "2606:2800::1", "64:ff9b::5db8:d70e"]
)
def test_routable_addresses_are_public(text):
    assert is_public_address(ip_address(text))


def test_production_client_allows_only_public_addresses():
    assert create_network_client().is_address_allowed is is_public_address


@pytest.mark.parametrize("host", ["localhost", "db", "a.localhost", "nas.local", "api.internal"])
def test_names_of_private_networks_are_not_public(host):
    assert not is_public_name(host)


@pytest.mark.parametrize(
    ("text", "expected_host", "expected_port"),
    [
        ("Example.ORG.", "example.org", 443),
        ("http://example.org/a?b#c", "example.org", 80),
        ("example.org:8443/a", "example.org", 8443),
        ("bücher.example", "xn--bcher-kva.example", 443),
        ("_dmarc.example.org", "_dmarc.example.org", 443),
        ("2606:2800::1", "2606:2800::1", 443),
        ("0x7f.1", "127.0.0.1", 443),
        ("http://2130706433", "127.0.0.1", 80),
    ],
)
def test_typed_address_is_normalized(text, expected_host, expected_port):
    address = parse_typed_address(text)
    assert (address.host, address.port) == (expected_host, expected_port)


@pytest.mark.parametrize(
    "text", ["two words", "a..example", "ftp://example.org", "file:///etc", "a.org:99999", "a" * 64]
)
def test_invalid_address_is_rejected(text):
    assert parse_typed_address(text) is None


def test_registrable_domain_respects_public_suffixes():
    assert get_registrable_domain("www.shop.example.co.uk") == "example.co.uk"


@pytest.mark.parametrize(
    ("text", "expected_phrase"),
    [
        ("exаmple.org", "look-alike letters"),
        ("аррӏе.com", "look-alike letters"),
        ("bank.com.example.org", "belongs to example.org"),
        ("https://bank.com@example.org", "hides the real site"),
        ("93.184.215.14", "An IP address"),
    ],
)
def test_deceptive_host_is_described(text, expected_phrase):
    assert expected_phrase in describe_deceptive_host(parse_typed_address(text))


@pytest.mark.parametrize("text", ["www.example.com.au", "bücher.de", "пример.рф", "日本語abc.jp"])
def test_ordinary_host_is_not_deceptive(text):
    assert describe_deceptive_host(parse_typed_address(text)) is None
