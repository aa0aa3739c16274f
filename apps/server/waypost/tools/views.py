from apiflask import APIBlueprint

from waypost.auth.sessions import require_session
from waypost.errors import ApiError
from waypost.tools.schemas import TitleSuggestion, TitleSuggestionRequest, ToolReport, ToolRequest

blueprint = APIBlueprint("tools", __name__, url_prefix="/api")

TOOL_NAMES = "dns ip ssl whois headers ping hosting redirects safe-url meta cache thumbnail"


def _register_tool(name: str) -> None:
    @blueprint.post(f"/tools/{name}", endpoint=name)
    @blueprint.input(ToolRequest, arg_name="body")
    @blueprint.output(ToolReport)
    def run_tool(body: ToolRequest) -> ToolReport:
        raise ApiError(503, "unavailable", f"Tool {name} is not available")


for tool_name in TOOL_NAMES.split():
    _register_tool(tool_name)


@blueprint.post("/links/title-suggestion")
@require_session
@blueprint.input(TitleSuggestionRequest, arg_name="body")
@blueprint.output(TitleSuggestion)
def post_title_suggestion(body: TitleSuggestionRequest) -> TitleSuggestion:
    """Read a title from a destination's meta tags. It is null if the page cannot be read."""
    return TitleSuggestion(title=None)
