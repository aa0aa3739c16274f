"""Builders and formatters for the report that every network tool returns."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from http.client import responses as status_phrases

from waypost.tools.schemas import Tone, ToolImage, ToolReport, ToolRow, ToolSection, ToolSummary

# Labels and values come from other people's servers, so their size is bounded.
MAX_ROW_COUNT = 100
MAX_LABEL_LENGTH = 100
MAX_TEXT_LENGTH = 2500

Row = tuple[str, str | None]


def create_summary(tone: Tone, title: str, detail: str) -> ToolSummary:
    return ToolSummary(tone=tone, title=_truncate_text(title), detail=_truncate_text(detail))


def create_section(title: str | None, rows: Iterable[Row]) -> ToolSection:
    """Build a section from the `rows` that have a value."""
    filled_rows = [
        ToolRow(label=_truncate_text(label, MAX_LABEL_LENGTH), value=_truncate_text(value))
        for label, value in rows
        if value
    ]
    return ToolSection(title=title, rows=filled_rows[:MAX_ROW_COUNT])


def create_report(
    summary: ToolSummary,
    *sections: ToolSection,
    images: Sequence[ToolImage] = (),
    note: str | None = None,
) -> ToolReport:
    """Build a report from the `sections` that have rows."""
    filled_sections = [section for section in sections if section.rows]
    return ToolReport(summary=summary, sections=filled_sections, images=list(images), note=note)


def format_date(value: datetime | None) -> str | None:
    return f"{value.day} {value:%b %Y}" if value else None


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_expiry(expires_at: datetime, now: datetime) -> str:
    day_count = abs(expires_at - now).days
    duration = format_count(day_count, "day") if day_count else "less than a day"
    return f"Expires in {duration}" if expires_at > now else f"Expired {duration} ago"


def format_status(status_code: int) -> str:
    return f"{status_code} {status_phrases.get(status_code, '')}".strip()


def get_status_tone(status_code: int) -> Tone:
    if status_code >= 400:
        return "danger"
    return "success" if status_code < 300 else "neutral"


def _truncate_text(text: str, max_length: int = MAX_TEXT_LENGTH) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"
