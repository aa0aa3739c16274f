"""The properties by which visits are ranked."""

from collections.abc import Collection
from typing import Any, Literal, get_args

from sqlalchemy import ColumnElement, FromClause, Text, case, cast, func
from sqlalchemy.dialects.postgresql import array

Dimension = Literal[
    "referrer", "country", "os", "browser", "language", "device", "destination", "link", "block"
]
DIMENSIONS: tuple[Dimension, ...] = get_args(Dimension)

# Stands for NULL, which a primary key cannot hold.
UNKNOWN_VALUE = ""
# The referrer of every QR scan. No host name has parentheses.
QR_SCAN_REFERRER = "(qr)"


def unpivot_dimensions(visits: FromClause, dimensions: Collection[Dimension]) -> FromClause:
    """Return a `(dimension, value)` row per visit and dimension; NULL where it does not apply."""
    values = [_build_value(visits, dimension) for dimension in dimensions]
    return (
        func.unnest(array(dimensions), array(values))
        .table_valued("dimension", "value")
        .render_derived("dimensions")
    )


def _build_value(visits: FromClause, dimension: Dimension) -> ColumnElement[Any]:
    """A tap on a block counts in the "block" dimension only."""
    columns = visits.c
    if dimension == "block":
        return cast(columns.block_id, Text)
    if dimension == "link":
        return case((columns.target_type == "link", cast(columns.target_id, Text)))
    value = {
        "referrer": case((columns.is_qr_scan, QR_SCAN_REFERRER), else_=columns.referrer_host),
        "country": columns.country,
        "os": columns.os,
        "browser": columns.browser,
        "language": columns.language,
        "device": columns.device,
        "destination": columns.destination_url,
    }[dimension]
    return case((columns.block_id.is_(None), func.coalesce(value, UNKNOWN_VALUE)))
