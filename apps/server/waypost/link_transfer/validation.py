"""Turns a sheet's rows into links, by the same rules as the link editor."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache, partial
from types import SimpleNamespace
from typing import Any

from pydantic import ValidationError

from waypost.link_transfer import cells
from waypost.link_transfer.reading import SheetRow
from waypost.link_transfer.schemas import ImportStatus
from waypost.links.editing import find_field_errors
from waypost.links.schemas import LinkCreate
from waypost.runtime import get_current_time

DATE_FIELDS = ("created_at", "start_at", "end_at")
MAX_QUOTED_LENGTH = 40
# By pydantic's error type. The links package words its own errors for users.
GENERIC_PROBLEMS = {
    "missing": "This is missing",
    "string_too_long": "This is too long",
    "too_long": "There are too many",
}

Parser = Callable[[str], Any]


@dataclass(slots=True)
class ImportItem:
    """One row on its way through an import. `fields` is empty for an invalid row."""

    row_number: int
    slug: str | None
    destination_url: str
    status: ImportStatus
    message: str | None
    fields: dict[str, Any]
    rules: Sequence[dict[str, Any]] = ()

    def skip(self, status: ImportStatus, message: str) -> None:
        self.status, self.message = status, message


class InvalidCellError(Exception):
    def __init__(self, field: str, problem: str) -> None:
        super().__init__(f"field {field!r} is invalid")
        self.field, self.problem = field, problem


def validate_rows(rows: list[SheetRow]) -> Iterator[ImportItem]:
    parsers, now = _create_parsers(rows), get_current_time()
    for row in rows:
        if "destination_url" not in row.values:
            yield _create_invalid_item(row, "This row has no destination URL.")
            continue
        if row.has_extra_cells:
            yield _create_invalid_item(row, "This row has more cells than the header.")
            continue
        try:
            yield _create_item(row, parsers, now)
        except InvalidCellError as error:
            yield _create_invalid_item(row, _describe_error(row, error))


def _create_parsers(rows: list[SheetRow]) -> dict[str, Parser]:
    dates = (row.values[field] for row in rows for field in DATE_FIELDS if field in row.values)
    parse_date = cache(partial(cells.parse_date, file_order=cells.infer_date_order(dates)))
    return {
        "slug": cells.parse_slug,
        "title": str,
        "tags": cells.parse_tags,
        **dict.fromkeys(["destination_url", "fallback_url"], cells.parse_url),
        **dict.fromkeys(DATE_FIELDS, parse_date),
        **dict.fromkeys(["clicks", "imported_clicks", "click_limit"], cells.parse_count),
        **dict.fromkeys(
            ["enabled", "forward_query", "sensitive", "has_password"], cells.parse_flag
        ),
        **dict.fromkeys(["rules", "rotation"], cells.parse_json),
    }


def _create_item(row: SheetRow, parsers: dict[str, Parser], now: datetime) -> ImportItem:
    values = {}
    for field, text in row.values.items():
        try:
            values[field] = parsers[field](text)
        except ValueError as error:
            raise InvalidCellError(field, str(error)) from None
    created_at = values.pop("created_at", now)
    click_count = values.pop("clicks", 0) + values.pop("imported_clicks", 0)
    had_password = values.pop("has_password", False)

    fields = _validate_link(values)
    fields.update(created_at=created_at, imported_click_count=click_count)
    notes = []
    if had_password:
        fields["enabled"] = False
        notes.append("Switched off, because passwords aren’t exported. Set one, then switch it on.")
    if fields["click_limit"] and click_count >= fields["click_limit"]:
        fields["enabled"] = False
        notes.append("Switched off, because it had reached its click limit.")
    elif fields["click_limit"] and click_count:
        notes.append("Its click limit counts from zero again.")
    if fields["slug"] and fields["slug"] != values["slug"]:
        notes.append(f"Saved in lower case. /{values['slug']} works too.")
    message = " ".join(notes) or None
    rules = fields.pop("rules") or ()
    return ImportItem(
        row.number, fields["slug"], fields["destination_url"], "created", message, fields, rules
    )


def _validate_link(values: dict[str, Any]) -> dict[str, Any]:
    try:
        body = LinkCreate.model_validate({"rules": [], "rotation": [], "tags": [], **values})
    except ValidationError as error:
        detail = error.errors()[0]
        problem = GENERIC_PROBLEMS.get(detail["type"], detail["msg"])
        raise InvalidCellError(str(detail["loc"][0]), problem) from None
    fields = body.model_dump(exclude={"password"})
    link = SimpleNamespace(**{**fields, "rules": body.rules or []})
    for path, problems in find_field_errors(link).items():
        raise InvalidCellError(path.partition(".")[0], problems[0])
    return fields


def _create_invalid_item(row: SheetRow, message: str) -> ImportItem:
    slug, url = row.values.get("slug"), row.values.get("destination_url", "")
    displayed_slug = cells.strip_short_domain(slug)[:MAX_QUOTED_LENGTH] if slug else None
    return ImportItem(row.number, displayed_slug, url, "invalid", message, {})


def _describe_error(row: SheetRow, error: InvalidCellError) -> str:
    label = error.field.replace("_", " ").capitalize().replace("url", "URL")
    text = row.values.get(error.field, "")
    quoted_text = f" “{text}”" if 0 < len(text) <= MAX_QUOTED_LENGTH else ""
    return f"{label}{quoted_text}: {error.problem}."
