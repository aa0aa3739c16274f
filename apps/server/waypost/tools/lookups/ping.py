"""Ping, measured as TCP connect time because ICMP needs privileges."""

import statistics
import time

from waypost.tools.network_client import NetworkSession, await_optional
from waypost.tools.reports import create_report, create_section, create_summary
from waypost.tools.schemas import Tone, ToolReport
from waypost.tools.web_addresses import WebAddress

ATTEMPT_COUNT = 4
ATTEMPT_TIMEOUT_SECONDS = 1.5


async def measure_ping(session: NetworkSession, address: WebAddress) -> ToolReport:
    """Measure the time to open a TCP connection to a host."""
    ip_address = str((await session.resolve_host(address.host))[0])
    attempts = [
        await _measure_connect_time(session, ip_address, address.port) for _ in range(ATTEMPT_COUNT)
    ]
    durations = [duration for duration in attempts if duration is not None]
    detail = f"{len(durations)} of {ATTEMPT_COUNT} connections answered"
    rows = [("Address", ip_address), ("Port", str(address.port))]
    if durations:
        tone: Tone = "success" if len(durations) == ATTEMPT_COUNT else "warning"
        average = _format_duration(statistics.mean(durations))
        summary = create_summary(tone, f"{average} on average", detail)
        rows.append(("Fastest", _format_duration(min(durations))))
        rows.append(("Slowest", _format_duration(max(durations))))
    else:
        summary = create_summary("danger", "No answer", detail)
    attempt_rows = [
        (f"Attempt {number}", "No answer" if duration is None else _format_duration(duration))
        for number, duration in enumerate(attempts, start=1)
    ]
    return create_report(
        summary,
        create_section(None, rows),
        create_section("Attempts", attempt_rows),
        note="This is the time to open a TCP connection from Waypost’s server, not an ICMP ping.",
    )


async def _measure_connect_time(session: NetworkSession, host: str, port: int) -> float | None:
    started_at = time.perf_counter()
    stream = await await_optional(session.connect(host, port), ATTEMPT_TIMEOUT_SECONDS)
    duration_seconds = time.perf_counter() - started_at
    if stream is None:
        return None
    await stream.aclose()
    return duration_seconds


def _format_duration(seconds: float) -> str:
    return f"{seconds * 1000:.1f} ms"
