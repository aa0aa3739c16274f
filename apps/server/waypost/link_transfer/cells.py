"""Conversions between a cell's text and a link's values.

A parser raises `ValueError` with a text for the user, which completes "<column>: ".
"""

import json
import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from typing import Any, Literal

from dateutil import parser as date_parser

DateOrder = Literal["day_first", "month_first"]

SCHEMELESS_URL_PATTERN = re.compile(r"(?:[\w-]++\.)++[^\W\d_][\w-]++(?::\d+)?(?:[/?#]\S*)?")
SHORT_DOMAIN_PATTERN = re.compile(r"^(?:https?://[^/]*|[^/.]+\.[^/]+(?=/))", re.IGNORECASE)
TAG_SEPARATOR_PATTERN = re.compile(r"[,;|\n]")
COUNT_PATTERN = re.compile(r"(\d{1,15}|\d{1,3}(?:[,.'’\s]\d{3}){1,4})(?:[.,]00?)?")
NUMERIC_DATE_PATTERN = re.compile(r"(\d\d?)([/.-])(\d\d?)\2\d\d")
SCIENTIFIC_NUMBER_PATTERN = re.compile(r"\d(?:[.,]\d{1,14})?E\+?(?:0?\d|1[0-4])", re.IGNORECASE)
NUMBER_PATTERN = re.compile(r"\d+(?:[.,]\d+)?")
# A spreadsheet writes a date cell without a date format as the days since this moment.
SERIAL_DATE_EPOCH = datetime(1899, 12, 30, tzinfo=UTC)
MAX_DATE_LENGTH = 60
FLAG_VALUES = {"true": True, "yes": True, "1": True, "false": False, "no": False, "0": False}


def looks_like_url(text: str) -> bool:
    has_scheme = text.lower().startswith(("http://", "https://"))
    return has_scheme or SCHEMELESS_URL_PATTERN.fullmatch(text) is not None


def parse_url(text: str) -> str:
    return f"https://{text}" if SCHEMELESS_URL_PATTERN.fullmatch(text) else text


def strip_short_domain(text: str) -> str:
    """Return `spring` for `spring`, `/spring/` and `go.example/spring`."""
    return SHORT_DOMAIN_PATTERN.sub("", text).strip("/")


def parse_slug(text: str) -> str:
    slug = strip_short_domain(text)
    if not slug:
        raise ValueError("There is nothing after the domain")
    return slug


def parse_tags(text: str) -> Any:
    if text.startswith("["):
        with suppress(ValueError):
            return parse_json(text)
    return [tag.strip() for tag in TAG_SEPARATOR_PATTERN.split(text) if tag.strip()]


def format_tags(tags: list[str]) -> str:
    """Use JSON only where a plain list would not be read back as the same tags."""
    text = ", ".join(tags)
    return text if parse_tags(text) == tags else format_json(tags)


def parse_json(text: str) -> Any:
    try:
        return json.loads(text)
    except (ValueError, RecursionError):
        raise ValueError("This isn’t as Waypost exported it") from None


def format_json(items: list[Any]) -> str:
    return json.dumps(items, ensure_ascii=False) if items else ""


def parse_flag(text: str) -> bool:
    if text.lower() not in FLAG_VALUES:
        raise ValueError("Use yes or no")
    return FLAG_VALUES[text.lower()]


def format_flag(value: bool) -> str:
    return "yes" if value else "no"


def parse_count(text: str) -> int:
    """A count is whole, so a separator before three digits is a thousands separator."""
    if SCIENTIFIC_NUMBER_PATTERN.fullmatch(text):
        return round(float(text.replace(",", ".")))
    match = COUNT_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("Use a whole number")
    return int(re.sub(r"\D", "", match[1]))


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that a file's dates show, as 20/05/2026 does, unless they show both."""
    orders = {_get_evident_date_order(text) for text in texts} - {None}
    return orders.pop() if len(orders) == 1 else None


def parse_date(text: str, file_order: DateOrder | None) -> datetime:
    """Read a date with an optional time. Without an offset, the time is in UTC."""
    try:
        value = datetime.fromisoformat(text.removesuffix(" UTC"))
    except ValueError:
        value = _parse_local_date(text, file_order)
    if not 1970 <= value.year <= 2999:
        raise ValueError("Write the date like 2026-03-31")
    return value.astimezone(UTC) if value.tzinfo else value.replace(tzinfo=UTC)


def _parse_local_date(text: str, file_order: DateOrder | None) -> datetime:
    match = NUMERIC_DATE_PATTERN.match(text)
    order = _get_evident_date_order(text) or file_order
    if match and order is None and int(match[1]) != int(match[3]):
        raise ValueError("The day and month could be either way round. Write it like 2026-03-31")
    if len(text) <= MAX_DATE_LENGTH:
        with suppress(ValueError, ArithmeticError):
            if NUMBER_PATTERN.fullmatch(text):
                return SERIAL_DATE_EPOCH + timedelta(days=float(text.replace(",", ".")))
            return date_parser.parse(
                text,
                # A missing year becomes year 1, which the caller rejects.
                default=datetime(1, 1, 1, tzinfo=UTC),
                dayfirst=match is not None and order == "day_first",
                tzinfos=_get_utc_offset,
            )
    raise ValueError("Write the date like 2026-03-31")


def _get_evident_date_order(text: str) -> DateOrder | None:
    match = NUMERIC_DATE_PATTERN.match(text)
    if match is None:
        return None
    if int(match[3]) > 12:
        return "month_first"
    return "day_first" if int(match[1]) > 12 or match[2] == "." else None


def _get_utc_offset(zone_name: str | None, offset_seconds: int | None) -> int:
    if zone_name and offset_seconds is None:
        raise ValueError(f"Time zone abbreviation {zone_name!r} is ambiguous")
    return offset_seconds or 0
