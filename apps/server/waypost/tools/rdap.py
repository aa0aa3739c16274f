"""RDAP queries (RFC 9082, 9083), sent to the server that IANA's bootstrap files name (RFC 9224)."""

import time
from collections.abc import Iterator
from datetime import UTC, datetime
from ipaddress import ip_network
from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from waypost.tools.addresses import IpAddress
from waypost.tools.http_requests import fetch_resource, parse_document
from waypost.tools.network_client import NetworkSession

BOOTSTRAP_URL = "https://data.iana.org/rdap/{registry}.json"
BOOTSTRAP_TTL_SECONDS = 86_400


class RdapModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class Bootstrap(RdapModel):
    # Pairs of top-level domains or address ranges, and their servers' base URLs.
    services: list[tuple[list[str], list[str]]]


class Event(RdapModel):
    event_action: str
    event_date: datetime


class NameServer(RdapModel):
    ldh_name: str = ""


class Entity(RdapModel):
    roles: list[str] = []
    # jCard (RFC 7095): each property is [name, parameters, type, value].
    vcard_array: tuple[str, list[list[Any]]] = ("vcard", [])
    entities: list["Entity"] = []

    def iterate_entities(self) -> Iterator["Entity"]:
        """Yield the nested entities, each level before the next."""
        yield from self.entities
        for entity in self.entities:
            yield from entity.iterate_entities()


class RdapRecord(Entity):
    """The members of the domain and IP network object classes that the tools show."""

    name: str | None = None
    country: str | None = None
    start_address: str | None = None
    end_address: str | None = None
    status: list[str] = []
    events: list[Event] = []
    nameservers: list[NameServer] = []

    def get_event_date(self, action: str) -> datetime | None:
        dates = (event.event_date for event in self.events if event.event_action == action)
        date = next(dates, None)
        return date and date.replace(tzinfo=date.tzinfo or UTC)

    def get_contact_property(self, role: str, property_name: str) -> str | None:
        values = (
            vcard_property[-1]
            for entity in self.iterate_entities()
            if role in entity.roles
            for vcard_property in entity.vcard_array[1]
            if vcard_property[:1] == [property_name]
        )
        return next((value for value in values if value and isinstance(value, str)), None)


async def query_domain(session: NetworkSession, domain: str) -> RdapRecord | None:
    """Return None if the registry has no RDAP server. An unregistered domain is a 404."""
    top_level_domain = domain.rpartition(".")[2]
    for names, base_urls in (await _load_bootstrap(session, "dns")).services:
        if top_level_domain in names:
            return await _query_server(session, base_urls, f"domain/{domain}")
    return None


async def query_network(session: NetworkSession, address: IpAddress) -> RdapRecord | None:
    """Return None if no registry has the range of `address`."""
    for ranges, base_urls in (await _load_bootstrap(session, f"ipv{address.version}")).services:
        if any(address in ip_network(address_range) for address_range in ranges):
            return await _query_server(session, base_urls, f"ip/{address}")
    return None


async def _query_server(session: NetworkSession, base_urls: list[str], path: str) -> RdapRecord:
    base_url = next((url for url in base_urls if url.startswith("https:")), base_urls[0])
    body = await fetch_resource(session, base_url + path)
    return parse_document(RdapRecord, body, "The registry")


async def _load_bootstrap(session: NetworkSession, registry: str) -> Bootstrap:
    url = BOOTSTRAP_URL.format(registry=registry)
    body, expires_at = session.client.response_cache.get(url, (b"", 0.0))
    if time.monotonic() >= expires_at:
        body = await fetch_resource(session, url)
        expires_at = time.monotonic() + BOOTSTRAP_TTL_SECONDS
    bootstrap = parse_document(Bootstrap, body, "IANA")
    session.client.response_cache[url] = (body, expires_at)
    return bootstrap
