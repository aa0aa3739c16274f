import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from apiflask import APIBlueprint

from waypost.auth.sessions import get_current_user_id, require_session
from waypost.errors import ApiError, InvalidFieldsError
from waypost.extensions import db
from waypost.rate_limits import ConcurrencyLimit, RateLimit, get_client_address
from waypost.runtime import get_runtime
from waypost.tools.lookups.archives import check_cache
from waypost.tools.lookups.certificates import look_up_certificate
from waypost.tools.lookups.dns_records import look_up_dns
from waypost.tools.lookups.domains import look_up_whois
from waypost.tools.lookups.networks import look_up_hosting, look_up_ip
from waypost.tools.lookups.pages import check_meta_tags, check_redirects, look_up_headers
from waypost.tools.lookups.ping import measure_ping
from waypost.tools.lookups.thumbnails import fetch_thumbnails
from waypost.tools.lookups.url_safety import check_url_safety
from waypost.tools.network_client import NetworkSession
from waypost.tools.network_errors import NetworkError, NonPublicTargetError
from waypost.tools.page_metadata import suggest_title
from waypost.tools.schemas import TitleSuggestion, TitleSuggestionRequest, ToolReport, ToolRequest
from waypost.tools.web_addresses import WebAddress, parse_typed_address

Result = TypeVar("Result")
Lookup = Callable[[NetworkSession, WebAddress], Awaitable[Result]]

TOOLS: dict[str, Lookup[ToolReport]] = {
    "dns": look_up_dns,
    "ip": look_up_ip,
    "ssl": look_up_certificate,
    "whois": look_up_whois,
    "headers": look_up_headers,
    "ping": measure_ping,
    "hosting": look_up_hosting,
    "redirects": check_redirects,
    "safe-url": check_url_safety,
    "meta": check_meta_tags,
    "cache": check_cache,
    "thumbnail": fetch_thumbnails,
}
TOOL_RATE_LIMIT = RateLimit("network_tools", max_count=30, window_seconds=60)
TITLE_RATE_LIMIT = RateLimit("title_suggestions", max_count=30, window_seconds=60)
NON_PUBLIC_MESSAGE = "This is or leads to a private address. Only public sites can be checked"

# A call can hold a request thread for 10 s.
CONCURRENT_CALLS = ConcurrencyLimit("concurrent_network_calls", max_count=6)

blueprint = APIBlueprint("tools", __name__, url_prefix="/api")


def _register_tool(name: str, lookup: Lookup[ToolReport]) -> None:
    @blueprint.post(f"/tools/{name}", endpoint=name)
    @blueprint.input(ToolRequest, arg_name="body")
    @blueprint.output(ToolReport)
    @blueprint.doc(summary=lookup.__doc__)
    def run_tool(body: ToolRequest) -> ToolReport:
        TOOL_RATE_LIMIT.consume(get_client_address())
        address = parse_typed_address(body.input)
        if address is None:
            raise InvalidFieldsError({"input": ["Enter a domain or link, like example.org"]})
        try:
            return _run_lookup(lookup, address)
        except NonPublicTargetError:
            raise InvalidFieldsError({"input": [NON_PUBLIC_MESSAGE]}) from None
        except NetworkError as error:
            field_errors = {"input": [error.user_message]}
            raise ApiError(424, "lookup_failed", str(error), field_errors) from None


for tool_name, tool_lookup in TOOLS.items():
    _register_tool(tool_name, tool_lookup)


@blueprint.post("/links/title-suggestion")
@require_session
@blueprint.input(TitleSuggestionRequest, arg_name="body")
@blueprint.output(TitleSuggestion)
def post_title_suggestion(body: TitleSuggestionRequest) -> TitleSuggestion:
    """Read a title from a destination's meta tags. It is null if the page cannot be read."""
    TITLE_RATE_LIMIT.consume(str(get_current_user_id()))
    # Returns the session lookup's connection to the pool, because the call can take 10 s.
    db.session.close()
    address = parse_typed_address(body.url)
    try:
        return TitleSuggestion(title=_run_lookup(suggest_title, address) if address else None)
    except (NetworkError, NonPublicTargetError):
        return TitleSuggestion(title=None)


def _run_lookup(lookup: Lookup[Result], address: WebAddress) -> Result:
    client = get_runtime().dependencies.network_client
    with CONCURRENT_CALLS.acquire_slot():
        return asyncio.run(client.call(lambda session: lookup(session, address)))
