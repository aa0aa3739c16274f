"""The tools against real DNS, TLS, HTTP and Whois servers on loopback."""

import gzip
from datetime import UTC, datetime, timedelta

import pytest
import trustme

from tests.tools.loopback_network import ALLOWED_ADDRESS, create_http_response

HOST = "site.example"


@pytest.fixture
def network_client(network):
    return network.create_client()


def serve_page(network, body, **headers):
    network.serve(HOST, 80, lambda _: create_http_response(body=body, **headers))


def serve_certificate(network, certificate):
    network.serve(HOST, 443, lambda _: create_http_response(), certificate=certificate)


def serve_whois(network, registry_answers):
    answers = iter([b"whois: whois.registry.example\n", *registry_answers])
    network.serve("whois.iana.org", 43, lambda _: next(answers))
    for host in ("whois.registry.example", "whois.registrar.example"):
        network.zone[host] = {"A": [ALLOWED_ADDRESS]}


def test_dns_lists_records_of_a_name_without_addresses(network, run_tool):
    network.zone[HOST] = {"MX": ["0 ."], "TXT": ['"v=spf1 " "-all"']}
    assert run_tool("dns", HOST)["rows"] == [("MX", "0 ."), ("TXT", "v=spf1 -all")]


def test_dns_reports_an_unknown_name(run_tool):
    assert run_tool("dns", HOST)["summary"]["title"] == "No such domain"


def test_ssl_describes_a_trusted_certificate(network, run_tool, clock):
    expires_at = clock.now + timedelta(days=9000)
    serve_certificate(network, network.authority.issue_cert(HOST, not_after=expires_at))
    report = run_tool("ssl", f"http://{HOST}/pasted/path")
    assert report["summary"]["detail"] == "Expires in 9,000 days"
    assert report["rows"][:4] == [
        ("Issued by", "Test CA"),
        ("Valid until", "30 Oct 2051"),
        ("Protocol", "TLS 1.3"),
        ("Names", HOST),
    ]


@pytest.mark.parametrize(
    ("issue_certificate", "expected_title"),
    [
        (
            lambda authority: authority.issue_cert(
                HOST, not_after=datetime(2020, 1, 1, tzinfo=UTC)
            ),
            "Expired certificate",
        ),
        (lambda authority: authority.issue_cert("other.example"), "Certificate for another name"),
        (lambda _: trustme.CA().issue_cert(HOST), "Untrusted certificate"),
    ],
)
def test_ssl_reports_a_bad_certificate(network, run_tool, issue_certificate, expected_title):
    serve_certificate(network, issue_certificate(network.authority))
    summary = run_tool("ssl", HOST)["summary"]
    assert (summary["tone"], summary["title"]) == ("danger", expected_title)


def test_ssl_reports_a_self_signed_certificate(network, run_tool):
    root = trustme.CA()
    serve_certificate(
        network, trustme.LeafCert(root.private_key_pem.bytes(), root.cert_pem.bytes(), [])
    )
    assert run_tool("ssl", HOST)["summary"]["title"] == "Self-signed certificate"


def test_ssl_fails_for_a_port_without_tls(network, post_tool):
    network.serve(HOST, 443, lambda _: create_http_response(400))
    assert post_tool("ssl", HOST).status_code == 424


def test_headers_keeps_repeated_headers(network, run_tool):
    network.serve(HOST, 80, lambda _: b"HTTP/1.1 200 OK\r\nVary: a\r\nVary: b\r\n\r\n")
    assert run_tool("headers", f"http://{HOST}")["rows"][:2] == [("Vary", "a"), ("Vary", "b")]


@pytest.mark.parametrize(
    ("location", "expected_title"),
    [("mailto:hello@example.org", "1 redirect"), ("http://unknown.example/", "Never arrives")],
)
def test_redirects_shows_a_hop_that_is_not_opened(network, run_tool, location, expected_title):
    network.serve(HOST, 80, lambda _: create_http_response(302, Location=location))
    report = run_tool("redirects", f"http://{HOST}")
    assert (report["summary"]["title"], report["values"]["Not opened"]) == (
        expected_title,
        location,
    )


@pytest.mark.parametrize(
    ("body", "headers"),
    [
        ("<title>Чай</title>".encode(), {}),
        ("<title>Чай</title>".encode("cp1251"), {"Content_Type": "text/html; charset=cp1251"}),
        ('<meta charset="koi8-r"><title>Чай</title>'.encode("koi8-r"), {}),
        ("<title>Чай</title>".encode(), {"Content_Type": "text/html; charset=unknown"}),
        (gzip.compress("<title>Чай</title>".encode()), {"Content_Encoding": "gzip"}),
        ("<svg><title>Icon</title></svg><title>\n &#1063;ай </title>".encode(), {}),
        ("<title>Чай</title>".encode() + b"<div>" * 500_000, {}),
        ("<title>Чай</title><meta".encode() + b"".join(b" a%d" % n for n in range(200_000)), {}),
        (b"<script>'<title>'" + b" " * 900_000 + "</script><title>Чай</title>".encode(), {}),
    ],
    ids=[
        "utf-8",
        "header",
        "meta",
        "unknown",
        "gzip",
        "entities",
        "nested",
        "attributes",
        "script",
    ],
)
def test_meta_reads_the_title(network, run_tool, body, headers):
    serve_page(network, body, **headers)
    assert run_tool("meta", f"http://{HOST}")["values"]["Title"] == "Чай"


def test_meta_names_the_missing_tags(network, run_tool):
    serve_page(network, b"<title>Tea</title><meta name=description content>")
    summary = run_tool("meta", f"http://{HOST}")["summary"]
    assert summary["detail"] == "No description, no preview image"


def test_meta_recognizes_other_content(network, run_tool):
    serve_page(network, b"%PDF", Content_Type="application/pdf")
    assert run_tool("meta", f"http://{HOST}")["summary"]["title"] == "Not a web page"


def test_suggested_title_fits_a_link_title(network, owner):
    serve_page(network, b"<title>" + b"a" * 300)
    response = owner.post("/api/links/title-suggestion", json={"url": f"http://{HOST}"})
    assert response.json == {"title": "a" * 200}


def test_whois_merges_the_answers_of_registry_and_registrar(network, run_tool):
    registry_answer = (
        b"   Domain Name: SITE.EXAMPLE\r\n"
        b"   Registrar WHOIS Server: whois.registrar.example\r\n"
        b"   Creation Date: 1995-08-14T04:00:00Z\r\n"
        b"   Domain Status: clientHold https://icann.org/epp#clientHold\r\n"
    )
    serve_whois(network, [registry_answer, b"Registrant Organization: Tea Ltd\r\n"])
    assert run_tool("whois", f"www.{HOST}")["rows"][:4] == [
        ("Domain", HOST),
        ("Owner", "Tea Ltd"),
        ("Registered", "14 Aug 1995"),
        ("Status", "clientHold"),
    ]


def test_whois_reports_an_unregistered_domain(network, run_tool):
    serve_whois(network, [b'No match for "SITE.EXAMPLE".'])
    assert run_tool("whois", HOST)["summary"]["title"] == "Not registered"


def test_whois_refusal_is_not_a_registration(network, post_tool):
    serve_whois(network, [b"Error: query rate exceeded"])
    assert post_tool("whois", HOST).status_code == 424


def test_ping_counts_the_answered_connections(network, run_tool):
    network.serve(HOST, 8443, lambda _: b"")
    assert run_tool("ping", f"{HOST}:8443")["summary"]["detail"] == "4 of 4 connections answered"


def test_ip_is_reported_without_the_registry(network, run_tool):
    network.zone[HOST] = {"A": [ALLOWED_ADDRESS]}
    report = run_tool("ip", HOST)
    assert report["summary"]["title"] == "Owner unknown"
    assert report["values"]["Address"] == ALLOWED_ADDRESS
