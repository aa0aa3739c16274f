"""Validation and normalisation of web addresses, by the WHATWG URL rules."""

from typing import Annotated

from ada_url import URL
from pydantic import AfterValidator, Field

from waypost.schemas import create_field_error

MAX_URL_LENGTH = 2048


def normalize_web_url(text: str) -> str:
    """Return the ASCII serialisation of `text`, which is safe to send as a `Location` header."""
    try:
        url = URL(text)
    except ValueError:
        raise create_field_error("Enter a web address, like https://example.org") from None
    href = url.href
    if not href.startswith(("http:", "https:")):
        raise create_field_error("Use an address that starts with http:// or https://")
    if "@" in href and (url.username or url.password):
        raise create_field_error("Remove the user name and password from the address")
    if "" in url.hostname.removesuffix(".").split("."):
        raise create_field_error("Check the dots in the domain name")
    if len(href) > MAX_URL_LENGTH:
        raise create_field_error("Use an address of at most 2,048 characters")
    return href


WebUrl = Annotated[str, Field(max_length=MAX_URL_LENGTH), AfterValidator(normalize_web_url)]
