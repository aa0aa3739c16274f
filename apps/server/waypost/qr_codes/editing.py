"""Creating and changing QR codes."""

from typing import Any
from uuid import UUID

from pydantic import ValidationError

from waypost.errors import InvalidFieldsError, NotFoundError
from waypost.extensions import db
from waypost.links.models import Link
from waypost.media.storage import require_owned_media
from waypost.qr_codes.models import QrCode, get_scan_url
from waypost.qr_codes.payloads import MAX_BYTE_COUNTS, PAYLOAD_SCHEMAS
from waypost.qr_codes.schemas import QrCodeCreate, QrCodeUpdate
from waypost.runtime import get_current_time
from waypost.slugs.targets import get_owned_target


def create_qr_code(owner_id: UUID, body: QrCodeCreate) -> QrCode:
    qr_code = QrCode(owner_id=owner_id, created_at=get_current_time())
    _apply_fields(qr_code, body.model_dump())
    db.session.add(qr_code)
    db.session.commit()
    return qr_code


def update_qr_code(qr_code: QrCode, body: QrCodeUpdate) -> QrCode:
    with db.session.no_autoflush:
        _apply_fields(qr_code, body.get_provided_fields())
    db.session.commit()
    return qr_code


def _apply_fields(qr_code: QrCode, fields: dict[str, Any]) -> None:
    previous_content = (qr_code.payload, qr_code.link_id)
    for name, value in fields.items():
        setattr(qr_code, name, value)
    qr_code.payload = _validate_payload(qr_code)
    # A change of design alone keeps the encoded URL, because printed copies hold it.
    if (qr_code.payload, qr_code.link_id) != previous_content:
        _attach_link(qr_code)
    if qr_code.logo_path:
        require_owned_media(qr_code.owner_id, {"logo_path": qr_code.logo_path})
        qr_code.ecc = "H"
    _check_capacity(qr_code)
    qr_code.updated_at = get_current_time()


def _validate_payload(qr_code: QrCode) -> dict[str, Any]:
    try:
        payload = PAYLOAD_SCHEMAS[qr_code.template].model_validate(qr_code.payload)
    except ValidationError as error:
        raise InvalidFieldsError(
            {
                ".".join(map(str, ("payload", *detail["loc"]))): [detail["msg"]]
                for detail in error.errors()
            }
        ) from None
    return payload.model_dump(mode="json")


def _attach_link(qr_code: QrCode) -> None:
    """Encode the scan URL of the link that `link_id` names, or detach the code if it is None."""
    qr_code.is_trackable = qr_code.link_id is not None
    if qr_code.link_id is None:
        qr_code.link = None
        return
    if qr_code.template != "url":
        raise InvalidFieldsError({"link_id": ["Only a web address can be trackable"]})
    try:
        link = get_owned_target(Link, qr_code.owner_id, qr_code.link_id, for_update=True)
    except NotFoundError:
        raise InvalidFieldsError({"link_id": ["That link no longer exists"]}) from None
    qr_code.link = link
    qr_code.payload = {"url": get_scan_url(link)}


def _check_capacity(qr_code: QrCode) -> None:
    """Refuse text that no code can hold. The app also counts the format's own characters."""
    byte_counts = {
        name: len(value.encode())
        for name, value in qr_code.payload.items()
        if isinstance(value, str)
    }
    if sum(byte_counts.values()) > MAX_BYTE_COUNTS[qr_code.ecc]:
        longest_name = max(byte_counts, key=byte_counts.__getitem__)
        raise InvalidFieldsError({f"payload.{longest_name}": ["This is too long for a QR code"]})
