"""HTTP GET over a `NetworkSession`. Each hop of a redirect chain opens a new guarded connection."""

import ssl
import zlib
from collections.abc import AsyncIterator
from contextlib import aclosing
from dataclasses import dataclass
from typing import TypeVar

import httpcore
from ada_url import join_url
from pydantic import BaseModel, ValidationError

from waypost.tools.network_client import MAX_REDIRECT_COUNT, NetworkSession
from waypost.tools.network_errors import (
    HttpStatusError,
    InvalidResponseError,
    NetworkError,
    ResponseTooLargeError,
)
from waypost.tools.web_addresses import WebAddress, parse_web_address

REDIRECT_STATUS_CODES = frozenset({301, 302, 303, 307, 308})
REQUEST_HEADERS = {
    "User-Agent": "Mozilla/5.0 (compatible; WaypostBot/1.0)",
    "Accept": "text/html, application/rdap+json, */*;q=0.8",
    "Accept-Encoding": "gzip",
    "Connection": "close",
}

Document = TypeVar("Document", bound=BaseModel)


@dataclass
class HttpResponse:
    address: WebAddress
    status_code: int
    headers: list[tuple[str, str]]
    certificate_error: ssl.SSLCertVerificationError | None
    body: bytes = b""

    def get_header(self, name: str) -> str | None:
        return next((value for key, value in self.headers if key.lower() == name.lower()), None)

    @property
    def redirect_url(self) -> str | None:
        """The absolute URL that this response redirects to. It can have any scheme."""
        location = self.get_header("Location")
        if self.status_code not in REDIRECT_STATUS_CODES or location is None:
            return None
        try:
            return join_url(self.address.url, location)
        except ValueError:
            return None


class TooManyRedirectsError(NetworkError):
    def __init__(self) -> None:
        super().__init__(
            f"max_redirect_count={MAX_REDIRECT_COUNT} exceeded",
            f"The address redirects more than {MAX_REDIRECT_COUNT} times.",
        )


async def send_request(
    session: NetworkSession, address: WebAddress, *, read_body: bool = False
) -> HttpResponse:
    """Send one GET. The body is cut at the byte limit, and a redirect's body is never read."""
    if address.scheme == "https":
        stream, certificate_error = await session.connect_tls(address.host, address.port)
    else:
        stream, certificate_error = await session.connect(address.host, address.port), None
    url = httpcore.URL(
        scheme=address.scheme, host=address.host, port=address.port, target=address.request_target
    )
    headers = {"Host": address.authority, **REQUEST_HEADERS}
    try:
        async with (
            httpcore.AsyncHTTP11Connection(url.origin, stream) as connection,
            connection.stream("GET", url, headers=list(headers.items())) as raw_response,
        ):
            response_headers = [
                (name.decode(), value.decode(errors="replace"))
                for name, value in raw_response.headers
            ]
            response = HttpResponse(
                address, raw_response.status, response_headers, certificate_error
            )
            if read_body and response.redirect_url is None:
                is_gzip = "gzip" in (response.get_header("Content-Encoding") or "").lower()
                response.body = await _read_body(session, raw_response, is_gzip)
            return response
    except (
        httpcore.NetworkError,
        httpcore.ProtocolError,
        httpcore.TimeoutException,
        ssl.SSLError,
        zlib.error,
    ):
        raise InvalidResponseError(address.host) from None


async def iterate_redirects(
    session: NetworkSession, address: WebAddress, *, read_body: bool = False
) -> AsyncIterator[HttpResponse]:
    """Yield the response of each hop. A redirect to another scheme, such as `mailto:`, is last."""
    while True:
        response = await send_request(session, address, read_body=read_body)
        yield response
        next_address = parse_web_address(response.redirect_url or "")
        if next_address is None:
            return
        if session.remaining_redirect_count == 0:
            raise TooManyRedirectsError
        session.remaining_redirect_count -= 1
        address = next_address


async def fetch_page(
    session: NetworkSession, address: WebAddress, *, read_body: bool = False
) -> HttpResponse:
    """Return the last response of a page under inspection, whatever its status and certificate."""
    responses = [hop async for hop in iterate_redirects(session, address, read_body=read_body)]
    return responses[-1]


async def fetch_resource(session: NetworkSession, url: str) -> bytes:
    """Return a service's answer, which must be complete, successful and from a trusted peer."""
    address = parse_web_address(url)
    if address is None:
        raise InvalidResponseError("The service")
    async for response in iterate_redirects(session, address, read_body=True):
        if response.certificate_error:
            raise InvalidResponseError(response.address.host)
    if response.status_code != 200:
        raise HttpStatusError(response.address.host, response.status_code)
    if session.remaining_byte_count == 0:
        raise ResponseTooLargeError(response.address.host)
    return response.body


def parse_document(model: type[Document], body: bytes, service_name: str) -> Document:
    try:
        return model.model_validate_json(body)
    except ValidationError:
        raise InvalidResponseError(service_name) from None


async def _read_body(session: NetworkSession, response: httpcore.Response, is_gzip: bool) -> bytes:
    body = bytearray()
    decompressor = zlib.decompressobj(wbits=zlib.MAX_WBITS | 16)
    async with aclosing(response.aiter_stream()) as chunks:  # type: ignore[type-var]
        async for chunk in chunks:
            if is_gzip:
                # `max_length` bounds the memory that a decompression bomb takes. 0 is unlimited.
                chunk = decompressor.decompress(chunk, session.remaining_byte_count + 1)
            body += session.consume_bytes(chunk)
            if session.remaining_byte_count == 0 or decompressor.eof:
                break
    return bytes(body)
