"""The tools that request a page: HTTP headers, redirect checker and meta tags."""

from waypost.tools.http_requests import HttpResponse, fetch_page, iterate_redirects, send_request
from waypost.tools.lookups.certificates import describe_verification_error
from waypost.tools.network_client import NetworkSession
from waypost.tools.network_errors import NetworkError
from waypost.tools.page_metadata import parse_page_metadata
from waypost.tools.reports import (
    create_report,
    create_section,
    create_summary,
    format_count,
    format_status,
    get_status_tone,
)
from waypost.tools.schemas import ToolReport, ToolSummary
from waypost.tools.web_addresses import WebAddress

SECURITY_HEADERS = [
    "Strict-Transport-Security",
    "Content-Security-Policy",
    "X-Content-Type-Options",
    "Referrer-Policy",
]


async def look_up_headers(session: NetworkSession, address: WebAddress) -> ToolReport:
    """List the response headers of a URL, without following a redirect."""
    response = await send_request(session, address)
    detail = f"Redirects to {response.redirect_url}" if response.redirect_url else address.url
    status_code = response.status_code
    security_rows = [
        (name, "Set" if response.get_header(name) else "Not set") for name in SECURITY_HEADERS
    ]
    return create_report(
        create_summary(get_status_tone(status_code), format_status(status_code), detail),
        create_section(None, response.headers),
        create_section("Security headers", security_rows),
        note=_describe_certificate_errors([response]),
    )


async def check_redirects(session: NetworkSession, address: WebAddress) -> ToolReport:
    """List every hop from a URL to its final destination."""
    responses, error = await trace_redirects(session, address)
    hop_rows = [(format_status(hop.status_code), hop.address.url) for hop in responses]
    return create_report(
        _summarize_redirects(responses, error),
        create_section(None, [*hop_rows, ("Not opened", responses[-1].redirect_url)]),
        note=_describe_certificate_errors(responses) or "Redirects made by scripts aren’t shown.",
    )


async def check_meta_tags(session: NetworkSession, address: WebAddress) -> ToolReport:
    """List a page's title and its search and social media tags."""
    response = await fetch_page(session, address, read_body=True)
    url = response.address.url
    if response.status_code >= 400:
        return create_report(create_summary("danger", format_status(response.status_code), url))
    metadata = parse_page_metadata(response)
    if metadata is None:
        return create_report(create_summary("warning", "Not a web page", f"{url} has no meta tags"))

    tags = metadata.tags
    essentials = {
        "title": metadata.title,
        "description": tags.get("description"),
        "preview image": tags.get("og:image") or tags.get("twitter:image"),
    }
    missing_names = [name for name, value in essentials.items() if not value]
    if missing_names:
        summary = create_summary("warning", "Tags missing", f"No {', no '.join(missing_names)}")
    else:
        summary = create_summary("success", "Ready to share", "Has a title, description and image")
    page_rows = [
        ("Title", metadata.title),
        ("Description", tags.get("description")),
        ("Address", url),
        ("Canonical", metadata.canonical_url),
        ("Language", metadata.language),
    ]
    open_graph_rows = [row for row in tags.items() if row[0].startswith("og:")]
    twitter_rows = [row for row in tags.items() if row[0].startswith("twitter:")]
    other_rows = [
        (name, content)
        for name, content in tags.items()
        if name != "description" and not name.startswith(("og:", "twitter:"))
    ]
    return create_report(
        summary,
        create_section(None, page_rows),
        create_section("Open Graph", open_graph_rows),
        create_section("X (Twitter)", twitter_rows),
        create_section("Other tags", other_rows),
        note=_describe_certificate_errors([response]),
    )


async def trace_redirects(
    session: NetworkSession, address: WebAddress
) -> tuple[list[HttpResponse], NetworkError | None]:
    """Return the hops that answered, and the error of a later hop. The first hop's is raised."""
    responses = []
    try:
        async for response in iterate_redirects(session, address):
            responses.append(response)
    except NetworkError as error:
        if not responses:
            raise
        return responses, error
    return responses, None


def _summarize_redirects(responses: list[HttpResponse], error: NetworkError | None) -> ToolSummary:
    if error:
        return create_summary("danger", "Never arrives", error.user_message)
    redirect_count = sum(1 for response in responses if response.redirect_url)
    title = format_count(redirect_count, "redirect") if redirect_count else "No redirects"
    last_response = responses[-1]
    if last_response.status_code >= 400:
        status = format_status(last_response.status_code)
        return create_summary("danger", title, f"Ends with {status}")
    final_url = last_response.redirect_url or last_response.address.url
    return create_summary("success", title, f"Ends at {final_url}")


def _describe_certificate_errors(responses: list[HttpResponse]) -> str | None:
    sentences = [
        f"{describe_verification_error(response.certificate_error)} on {response.address.host}."
        for response in responses
        if response.certificate_error
    ]
    return " ".join(dict.fromkeys(sentences)) or None
