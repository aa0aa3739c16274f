from pydantic import Field

from waypost.analytics.schemas import VisitTrend
from waypost.links.schemas import LinkResponse
from waypost.schemas import ResponseSchema


class TopLink(ResponseSchema):
    link: LinkResponse
    visit_count: int = Field(description="Its clicks in the last 7 days.")


class HomeResponse(ResponseSchema):
    link_count: int
    page_count: int
    qr_code_count: int
    week: VisitTrend = Field(description="Clicks and page views in the last 7 days.")
    top_links: list[TopLink]
