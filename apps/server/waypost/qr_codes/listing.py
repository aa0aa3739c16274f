"""Finding an owner's QR codes."""

from uuid import UUID

from sqlalchemy import func, select

from waypost.errors import NotFoundError
from waypost.extensions import db
from waypost.links.models import Link
from waypost.pagination import ResultPage, SortOrder, paginate
from waypost.qr_codes.models import QrCode
from waypost.qr_codes.schemas import QrCodeListQuery

SEARCHED_PAYLOAD_KEYS = (
    "url",
    "text",
    "first_name",
    "last_name",
    "organization",
    "ssid",
    "title",
    "email",
    "phone",
)


def get_owned_qr_code(owner_id: UUID, qr_code_id: UUID, for_update: bool = False) -> QrCode:
    """Load a code, or raise a 404. `for_update` serialises concurrent changes to it."""
    statement = select(QrCode).where(QrCode.id == qr_code_id, QrCode.owner_id == owner_id)
    qr_code = db.session.scalar(statement.with_for_update() if for_update else statement)
    if qr_code is None:
        raise NotFoundError("QrCode", qr_code_id)
    return qr_code


def search_qr_codes(owner_id: UUID, query: QrCodeListQuery) -> ResultPage[QrCode]:
    statement = select(QrCode).outerjoin(QrCode.link).where(QrCode.owner_id == owner_id)
    payload_texts = (QrCode.payload[key].astext for key in SEARCHED_PAYLOAD_KEYS)
    search_text = func.concat_ws(" ", QrCode.name, Link.destination_url, *payload_texts)
    for term in query.search.split():
        statement = statement.where(search_text.icontains(term, autoescape=True))
    if query.link_id:
        statement = statement.where(QrCode.link_id == query.link_id)
    return paginate(statement, SortOrder(QrCode.created_at, QrCode.id), query)
