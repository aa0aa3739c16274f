from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from waypost.auth.sessions import get_current_user_id, require_session
from waypost.extensions import db
from waypost.qr_codes.editing import create_qr_code, update_qr_code
from waypost.qr_codes.listing import get_owned_qr_code, search_qr_codes
from waypost.qr_codes.schemas import (
    QrCodeCreate,
    QrCodeList,
    QrCodeListQuery,
    QrCodeResponse,
    QrCodeUpdate,
)

blueprint = APIBlueprint("qr_codes", __name__, url_prefix="/api/qr")


@blueprint.get("")
@require_session
@blueprint.input(QrCodeListQuery, location="query", arg_name="query")
@blueprint.output(QrCodeList)
def list_qr_codes(query: QrCodeListQuery) -> QrCodeList:
    return QrCodeList.model_validate(search_qr_codes(get_current_user_id(), query))


@blueprint.post("")
@require_session
@blueprint.input(QrCodeCreate, arg_name="body")
@blueprint.output(QrCodeResponse, status_code=201)
def post_qr_code(body: QrCodeCreate) -> QrCodeResponse:
    """Create a QR code. With `link_id`, it encodes that link's scan URL."""
    return QrCodeResponse.model_validate(create_qr_code(get_current_user_id(), body))


@blueprint.get("/<uuid:qr_code_id>")
@require_session
@blueprint.output(QrCodeResponse)
def get_qr_code(qr_code_id: UUID) -> QrCodeResponse:
    return QrCodeResponse.model_validate(get_owned_qr_code(get_current_user_id(), qr_code_id))


@blueprint.patch("/<uuid:qr_code_id>")
@require_session
@blueprint.input(QrCodeUpdate, arg_name="body")
@blueprint.output(QrCodeResponse)
def patch_qr_code(qr_code_id: UUID, body: QrCodeUpdate) -> QrCodeResponse:
    """Change a QR code. An absent field is kept, and a null one is cleared."""
    qr_code = get_owned_qr_code(get_current_user_id(), qr_code_id, for_update=True)
    return QrCodeResponse.model_validate(update_qr_code(qr_code, body))


@blueprint.delete("/<uuid:qr_code_id>")
@require_session
@blueprint.output(EmptySchema, status_code=204)
def delete_qr_code(qr_code_id: UUID) -> str:
    """Delete a QR code. Its link, if it has one, is kept."""
    db.session.delete(get_owned_qr_code(get_current_user_id(), qr_code_id, for_update=True))
    db.session.commit()
    return ""
