"""The account's figures at a glance."""

from uuid import UUID

from sqlalchemy import func, select

from waypost.analytics.counting import open_visit_counter
from waypost.analytics.periods import create_period_ending_today
from waypost.analytics.report import build_trend
from waypost.analytics.scopes import Scope
from waypost.extensions import db
from waypost.home.schemas import HomeResponse
from waypost.home.top_links import list_top_links
from waypost.links.models import Link
from waypost.pages.models import Page
from waypost.qr_codes.models import QrCode
from waypost.runtime import get_current_time

WEEK_DAY_COUNT = 7


def build_summary(owner_id: UUID, time_zone_name: str) -> HomeResponse:
    week = create_period_ending_today(get_current_time(), WEEK_DAY_COUNT, time_zone_name)
    with open_visit_counter(Scope.from_account(owner_id)) as counter:
        trend = build_trend(counter, week)
        return HomeResponse(
            link_count=_count_records(Link, owner_id),
            page_count=_count_records(Page, owner_id),
            qr_code_count=_count_records(QrCode, owner_id),
            week=trend,
            top_links=list_top_links(owner_id, counter, week, trend.total_count),
        )


def _count_records(model: type[Link | Page | QrCode], owner_id: UUID) -> int:
    return db.session.scalars(select(func.count()).where(model.owner_id == owner_id)).one()
