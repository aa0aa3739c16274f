"""CSV output in which no text becomes a formula when a spreadsheet opens it."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence

from flask import Response, stream_with_context

Row = Sequence[str | int | None]

# Excel reads a file as UTF-8 only if it starts with this mark.
BYTE_ORDER_MARK = "\ufeff"
CHUNK_SIZE = 64_000

# Text that already starts with apostrophes is escaped too, which makes the escaping reversible.
_FORMULA_PATTERN = re.compile(r"'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])")


def escape_cell(text: str) -> str:
    return f"'{text}" if _FORMULA_PATTERN.match(text) else text


def unescape_cell(text: str) -> str:
    """The inverse of `escape_cell`."""
    return text[1:] if text.startswith("'") and _FORMULA_PATTERN.match(text) else text


def generate_csv(rows: Iterable[Row]) -> Iterator[str]:
    """Yield the file in chunks, consuming `rows` lazily. None becomes an empty cell."""
    buffer = io.StringIO()
    buffer.write(BYTE_ORDER_MARK)
    # Quoting all text keeps it in one cell where the spreadsheet also splits on semicolons.
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    for row in rows:
        writer.writerow([escape_cell(cell) if isinstance(cell, str) else cell for cell in row])
        if buffer.tell() >= CHUNK_SIZE:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def create_csv_response(file_name: str, rows: Iterable[Row]) -> Response:
    """Stream `rows`, the first of which is the header, as a download."""
    response = Response(stream_with_context(generate_csv(rows)), mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response
