"""The account's figures at a glance."""

from uuid import UUID

from sqlalchemy import func, select

from waypost.analytics.counting import VisitCounter, open_visit_counter
from waypost.analytics.periods import Period, create_period_ending_today
from waypost.analytics.report import build_trend
from waypost.analytics.scopes import Scope
from waypost.extensions import db
from waypost.home.schemas import HomeResponse, TopLink
from waypost.links.models import Link
from waypost.links.schemas import LinkResponse
from waypost.pages.models import Page
from waypost.qr_codes.models import QrCode
from waypost.runtime import get_current_time

WEEK_DAY_COUNT = 7
TOP_LINK_COUNT = 5


def build_summary(owner_id: UUID, time_zone_name: str) -> HomeResponse:
    week = create_period_ending_today(get_current_time(), WEEK_DAY_COUNT, time_zone_name)
    with open_visit_counter(Scope.from_account(owner_id)) as counter:
        return HomeResponse(
            link_count=_count_records(Link, owner_id),
            page_count=_count_records(Page, owner_id),
            qr_code_count=_count_records(QrCode, owner_id),
            week=build_trend(counter, week),
            top_links=_list_top_links(counter, week),
        )


def _count_records(model: type[Link | Page | QrCode], owner_id: UUID) -> int:
    return db.session.scalars(select(func.count()).where(model.owner_id == owner_id)).one()


def _list_top_links(counter: VisitCounter, week: Period) -> list[TopLink]:
    ranking = counter.rank_values(["link"], week.start, week.end, TOP_LINK_COUNT)["link"]
    counts = {UUID(value): visit_count for value, visit_count in ranking}
    links = {link.id: link for link in db.session.scalars(select(Link).where(Link.id.in_(counts)))}
    return [
        TopLink(link=LinkResponse.model_validate(links[link_id]), visit_count=visit_count)
        for link_id, visit_count in counts.items()
    ]
