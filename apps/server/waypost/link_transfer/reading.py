"""Turns an uploaded CSV file into rows of text by field name."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from waypost.link_transfer.cells import looks_like_url
from waypost.link_transfer.columns import Columns, InvalidFileError, match_columns
from waypost.spreadsheets import unescape_cell

MAX_ROW_COUNT = 50_000
# A spreadsheet's size. Blank rows and cells count, because reading them takes time too.
MAX_SHEET_ROW_COUNT = 1_048_576
MAX_SHEET_COLUMN_COUNT = 16_384
DELIMITERS = ",;\t|"
# The header is looked for in this many rows, within this many characters.
SAMPLE_ROW_COUNT = 50
SAMPLE_LENGTH = 100_000
ENCODING_MESSAGE = "This file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”."
HEADER_MESSAGE = "No column of links was found. Put “Destination URL” above the one that has them."


@dataclass(frozen=True, slots=True)
class SheetRow:
    number: int
    # The cells that are not empty, by field name.
    values: dict[str, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Layout:
    delimiter: str
    first_row_number: int
    column_count: int
    columns: Columns


def read_rows(data: bytes) -> list[SheetRow]:
    try:
        text = data.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise InvalidFileError(ENCODING_MESSAGE) from None
    if "\0" in text:
        raise InvalidFileError(ENCODING_MESSAGE)
    if not text.strip():
        raise InvalidFileError("This file is empty.")

    samples = {delimiter: _read_sample(text, delimiter) for delimiter in DELIMITERS}
    layout = _find_header_layout(samples) or _find_url_list_layout(samples)
    rows = list(islice(_generate_rows(text, layout), MAX_ROW_COUNT + 1))
    if not rows:
        raise InvalidFileError("This file has a header but no links under it.")
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidFileError(f"This file has over {MAX_ROW_COUNT:,} links. Split it in parts.")
    return rows


def _split_rows(text: str, delimiter: str, is_strict: bool) -> Iterator[list[str]]:
    """Yield each row's trimmed cells, without the empty ones at its end."""
    lines = io.StringIO(text, newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    for row_number, row in enumerate(reader, start=1):
        if row_number > MAX_SHEET_ROW_COUNT or len(row) > MAX_SHEET_COLUMN_COUNT:
            raise InvalidFileError("This file has more rows or columns than a spreadsheet holds.")
        cells = [cell.strip() for cell in row]
        while cells and not cells[-1]:
            cells.pop()
        yield cells


def _read_sample(text: str, delimiter: str) -> list[list[str]]:
    rows = _split_rows(text[:SAMPLE_LENGTH], delimiter, is_strict=False)
    return list(islice(rows, SAMPLE_ROW_COUNT))


def _find_header_layout(samples: dict[str, list[list[str]]]) -> Layout | None:
    """Choose the delimiter and row that name the most fields. Rows above it are a title."""
    layouts = [
        Layout(delimiter, row_number + 1, len(cells), columns)
        for delimiter, rows in samples.items()
        for row_number, cells in enumerate(rows, start=1)
        if not any(map(looks_like_url, cells)) and (columns := match_columns(cells))
    ]
    return max(layouts, key=lambda layout: (len(layout.columns), layout.column_count), default=None)


def _find_url_list_layout(samples: dict[str, list[list[str]]]) -> Layout:
    """Accept a single column of URLs without a known header."""
    for rows in samples.values():
        filled_rows = [cells for cells in rows if cells]
        if sum(len(cells) > 1 for cells in filled_rows) > len(filled_rows) / 2:
            raise InvalidFileError(HEADER_MESSAGE)
    for row_number, cells in enumerate(samples[","], start=1):
        if cells and looks_like_url(cells[0]):
            return Layout(",", row_number, 1, {"destination_url": [0]})
    raise InvalidFileError(HEADER_MESSAGE)


def _generate_rows(text: str, layout: Layout) -> Iterator[SheetRow]:
    row_number = 0
    try:
        for row_number, cells in enumerate(_split_rows(text, layout.delimiter, is_strict=True), 1):
            if cells and row_number >= layout.first_row_number:
                yield _create_row(row_number, cells, layout)
    except csv.Error:
        raise InvalidFileError(
            f"Row {row_number + 1} can’t be read. Look for a stray quotation mark in it."
        ) from None


def _create_row(row_number: int, cells: list[str], layout: Layout) -> SheetRow:
    if layout.column_count == 1:
        # A typed list has no quotation marks around a URL that contains a comma.
        cells = [layout.delimiter.join(cells)]
    values = {
        field: unescape_cell(cells[index])
        for field, indexes in layout.columns.items()
        for index in reversed(indexes)
        if index < len(cells) and cells[index]
    }
    return SheetRow(row_number, values, has_extra_cells=len(cells) > layout.column_count)
