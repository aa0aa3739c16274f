"""Real DNS, HTTP, TLS and Whois servers on loopback, and a client that can reach only them."""

import socketserver
import ssl
import threading
from contextlib import ExitStack, suppress

import dns.asyncresolver
import dns.message
import dns.rcode
import dns.rdatatype
import dns.rrset
import httpcore
import trustme

from waypost.tools.network_client import NetworkClient

ALLOWED_ADDRESS = "127.0.0.1"
# Stands for a private address: the injected policy refuses it.
REFUSED_ADDRESS = "127.0.0.2"


def create_http_response(status=200, body=b"", **headers):
    lines = [f"{name.replace('_', '-')}: {value}" for name, value in headers.items()]
    head = "\r\n".join([f"HTTP/1.1 {status} X", f"Content-Length: {len(body)}", *lines])
    return f"{head}\r\n\r\n".encode() + body


class LoopbackBackend(httpcore.AnyIOBackend):
    """Connects only to the servers that the test started, whatever the guard lets through."""

    def __init__(self):
        self.server_ports = {}
        self.requested_endpoints = []

    async def connect_tcp(self, host, port, timeout=None):
        self.requested_endpoints.append((host, port))
        if (host, port) not in self.server_ports:
            raise httpcore.ConnectError(f"No test server for {host}:{port}")
        return await super().connect_tcp("127.0.0.1", self.server_ports[host, port], timeout)


class LoopbackNetwork(ExitStack):
    def __init__(self):
        super().__init__()
        self.backend = LoopbackBackend()
        self.authority = trustme.CA(organization_name="Test CA")
        # Record texts, or a function that returns them, by name and then by type.
        self.zone = {}
        self.resolver = dns.asyncresolver.Resolver(configure=False)
        self.resolver.port = self._start_server(socketserver.UDPServer, self._answer_dns)
        self.resolver.nameservers = ["127.0.0.1"]

    def create_client(self, **overrides):
        ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
        self.authority.configure_trust(ssl_context)
        return NetworkClient(
            resolve=self.resolver.resolve,
            backend=self.backend,
            is_address_allowed=lambda address: str(address) == ALLOWED_ADDRESS,
            ssl_context=ssl_context,
            **overrides,
        )

    def serve(self, host, port, respond, address=ALLOWED_ADDRESS, certificate=None):
        """`respond` maps a request's text to the answer's bytes, or to an iterator of chunks."""

        def handle_connection(connection, *_):
            with suppress(OSError), _accept_tls(connection, certificate) as stream:
                answer = respond(stream.recv(65_536).decode(errors="replace"))
                for chunk in [answer] if isinstance(answer, bytes) else answer:
                    stream.sendall(chunk)

        self.zone[host] = {"A": [address]}
        server_port = self._start_server(socketserver.ThreadingTCPServer, handle_connection)
        self.backend.server_ports[address, port] = server_port

    def _start_server(self, server_class, handler):
        server = self.enter_context(server_class(("127.0.0.1", 0), handler))
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        self.callback(server.shutdown)
        return server.server_address[1]

    def _answer_dns(self, request, client_address, _server):
        datagram, udp_socket = request
        response = dns.message.make_response(dns.message.from_wire(datagram))
        question = response.question[0]
        records_by_type = self.zone.get(question.name.to_text(omit_final_dot=True))
        if records_by_type is None:
            response.set_rcode(dns.rcode.NXDOMAIN)
        elif records := records_by_type.get(dns.rdatatype.to_text(question.rdtype)):
            texts = records() if callable(records) else records
            rrset = dns.rrset.from_text_list(question.name, 0, "IN", question.rdtype, texts)
            response.answer.append(rrset)
        udp_socket.sendto(response.to_wire(), client_address)


def _accept_tls(connection, certificate):
    if certificate is None:
        return connection
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate.configure_cert(context)
    return context.wrap_socket(connection, server_side=True)
