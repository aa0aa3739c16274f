"""A report as the rows of one table, which a spreadsheet can filter by its first column."""

from collections.abc import Iterator

from waypost.analytics.dimensions import QR_SCAN_REFERRER
from waypost.analytics.schemas import AnalyticsResponse, RankingRow
from waypost.spreadsheets import Row

EXPORT_RANKING_SIZE = 10_000


def generate_export_rows(report: AnalyticsResponse) -> Iterator[Row]:
    yield "Breakdown", "Value", "Count"
    for day in report.daily_counts:
        yield "Day", day.date.isoformat(), day.visit_count
    for breakdown, null_label, ranking in [
        ("Referrer", "Direct", report.referrers),
        ("Country", "Unknown", report.countries),
        ("Operating system", "Unknown", report.operating_systems),
        ("Browser", "Unknown", report.browsers),
        ("Language", "Unknown", report.languages),
        ("Device", "Unknown", report.devices),
        ("Destination", "Page views", report.destinations),
        ("Block taps", "Deleted blocks", report.blocks),
    ]:
        for row in ranking:
            yield breakdown, _get_row_label(row, null_label), row.visit_count


def _get_row_label(row: RankingRow, null_label: str) -> str:
    if row.is_remainder:
        return "Other"
    if row.value == QR_SCAN_REFERRER:
        return "QR scans"
    return row.value or null_label
