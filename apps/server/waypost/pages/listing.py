"""Searching and filtering an owner's pages."""

from uuid import UUID

from sqlalchemy import select

from waypost.pages.models import Page
from waypost.pages.schemas import PageListQuery
from waypost.pagination import ResultPage, SortOrder, paginate


def search_pages(owner_id: UUID, query: PageListQuery) -> ResultPage[Page]:
    statement = select(Page).where(Page.owner_id == owner_id)
    for term in query.search.split():
        statement = statement.where((Page.slug + " " + Page.title).icontains(term, autoescape=True))
    if query.status:
        statement = statement.where(Page.enabled == (query.status == "active"))
    return paginate(statement, SortOrder(Page.created_at, Page.id), query)
