"""Keyset pagination: the cost of a page does not depend on its position in the list."""

from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from pydantic import BaseModel, Field, TypeAdapter
from pydantic_core import to_jsonable_python
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from waypost.errors import InvalidFieldsError
from waypost.extensions import db
from waypost.runtime import get_runtime
from waypost.schemas import constrain_text

Record = TypeVar("Record")


class ListQuery(BaseModel):
    search: Annotated[str, constrain_text(200)] = ""
    cursor: str = ""
    limit: int = Field(default=30, ge=1, le=100)


@dataclass(frozen=True)
class SortOrder:
    column: InstrumentedAttribute[Any]
    id_column: InstrumentedAttribute[UUID]
    is_descending: bool = True


@dataclass(frozen=True)
class ResultPage(Generic[Record]):
    items: list[Record]
    next_cursor: str | None


def paginate(statement: Select[Record], order: SortOrder, query: ListQuery) -> ResultPage[Record]:
    columns = (order.column, order.id_column)
    # The salt binds a cursor to its sort column, so the decoded value has that column's type.
    serializer = URLSafeSerializer(get_runtime().settings.secret_key, f"cursor:{order.column}")
    if query.cursor:
        key, boundary = tuple_(*columns), _decode_cursor(serializer, query.cursor, order)
        statement = statement.where(key < boundary if order.is_descending else key > boundary)

    rows = db.session.execute(
        statement.add_columns(*columns)
        .order_by(*(column.desc() if order.is_descending else column.asc() for column in columns))
        .limit(query.limit + 1)
    ).all()
    page_rows = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return ResultPage(
        items=[row[0] for row in page_rows],
        next_cursor=(
            serializer.dumps(to_jsonable_python(page_rows[-1][1:])) if has_next_page else None
        ),
    )


def _decode_cursor(serializer: URLSafeSerializer, cursor: str, order: SortOrder) -> Any:
    try:
        raw_value, raw_id = serializer.loads(cursor)
    except BadData:
        raise InvalidFieldsError({"cursor": ["Refresh the list"]}) from None
    value = TypeAdapter(order.column.type.python_type).validate_python(raw_value)
    return tuple_(literal(value, order.column.type), literal(UUID(raw_id)))
