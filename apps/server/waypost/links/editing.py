"""Creating and changing links."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, Protocol
from urllib.parse import urlsplit
from uuid import UUID

from waypost.errors import FieldErrors, InvalidFieldsError
from waypost.extensions import db
from waypost.links.models import Link, TargetRule
from waypost.links.schemas import LinkCreate, LinkDuplication, LinkResponse, LinkUpdate, Rule
from waypost.runtime import get_runtime
from waypost.slugs.rules import parse_slug_path
from waypost.slugs.targets import add_target, assign_fields, commit_target_update

DUPLICATED_FIELDS = set(LinkCreate.model_fields) - {"slug", "password"}


class LinkValues(Protocol):
    """What `find_field_errors` reads, so that an import need not construct a `Link` per row."""

    @property
    def slug(self) -> str | None: ...
    @property
    def destination_url(self) -> str: ...
    @property
    def fallback_url(self) -> str | None: ...
    @property
    def start_at(self) -> datetime | None: ...
    @property
    def end_at(self) -> datetime | None: ...
    @property
    def rules(self) -> Sequence[Rule | TargetRule]: ...
    @property
    def rotation(self) -> Sequence[dict[str, Any]]: ...


def create_link(owner_id: UUID, body: LinkCreate) -> Link:
    return _insert_link(Link(rotation=[]), owner_id, body.get_provided_fields())


def duplicate_link(source: Link, body: LinkDuplication) -> Link:
    """Create a link with the settings and password hash of `source`, overridden by `body`."""
    fields = LinkResponse.model_validate(source).model_dump(include=DUPLICATED_FIELDS)
    link = Link(password_hash=source.password_hash)
    return _insert_link(link, source.owner_id, fields | body.get_provided_fields())


def update_link(link: Link, body: LinkUpdate) -> Link:
    previous_destination_url = link.destination_url
    with db.session.no_autoflush:
        _apply_fields(link, body.get_provided_fields())
    if link.destination_url != previous_destination_url:
        link.destination_failure_count = 0
    commit_target_update(link)
    return link


def find_field_errors(link: LinkValues) -> FieldErrors:
    """Check the rules that span several fields."""
    field_errors = {
        path: ["This address leads back to the link itself"]
        for path, url in _get_urls_by_field_path(link).items()
        if url and link.slug and link.slug in url.lower() and _get_short_url_slug(url) == link.slug
    }
    if link.start_at and link.end_at and link.start_at >= link.end_at:
        field_errors["end_at"] = ["Choose an end that is after the start"]
    return field_errors


def _insert_link(link: Link, owner_id: UUID, fields: dict[str, Any]) -> Link:
    _apply_fields(link, fields)
    add_target(link, "link", owner_id, fields.get("slug"))
    db.session.commit()
    return link


def _apply_fields(link: Link, fields: dict[str, Any]) -> None:
    if "rules" in fields:
        rules = enumerate(fields["rules"] or [])
        fields["rules"] = [TargetRule(position=index, **rule) for index, rule in rules]
    assign_fields(link, fields)
    if field_errors := find_field_errors(link):
        raise InvalidFieldsError(field_errors)


def _get_urls_by_field_path(link: LinkValues) -> dict[str, str | None]:
    return {
        "destination_url": link.destination_url,
        "fallback_url": link.fallback_url,
        **{f"rules.{index}.url": rule.url for index, rule in enumerate(link.rules)},
        **{f"rotation.{index}.url": entry["url"] for index, entry in enumerate(link.rotation)},
    }


def _get_short_url_slug(url: str) -> str | None:
    parts = urlsplit(url)
    is_short_domain = parts.netloc == get_runtime().settings.short_domain
    return parse_slug_path(parts.path) if is_short_domain else None
