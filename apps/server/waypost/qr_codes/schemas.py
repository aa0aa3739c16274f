from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import BeforeValidator, Field

from waypost.media.schemas import MediaPath
from waypost.pagination import ListQuery
from waypost.qr_codes.models import ErrorCorrectionLevel, QrFrame, QrLinkState
from waypost.qr_codes.payloads import QrPayload, QrTemplate
from waypost.schemas import HexColor, RequestSchema, ResponseSchema, constrain_text

QrName = Annotated[str, constrain_text(100, min_length=1)]
# Documented as `QrPayload`. It is validated in `editing`, where a PATCH knows the stored template.
PayloadObject = Annotated[
    dict[str, Any], BeforeValidator(lambda value: value, json_schema_input_type=QrPayload)
]


class QrCodeFields(RequestSchema):
    fg: HexColor = "#000000"
    fg2: HexColor | None = None
    gradient_angle: int | None = Field(default=None, ge=0, le=360)
    bg: HexColor = "#FFFFFF"
    logo_path: MediaPath | None = None
    ecc: ErrorCorrectionLevel = "M"
    frame: QrFrame = "none"
    caption: Annotated[str, constrain_text(30)] = ""
    link_id: UUID | None = None


class QrCodeCreate(QrCodeFields):
    name: QrName
    template: QrTemplate
    payload: PayloadObject


class QrCodeUpdate(QrCodeFields):
    # The defaults are never applied: they make the fields optional without allowing null.
    name: QrName = ""
    template: QrTemplate = "url"
    payload: PayloadObject = Field(default_factory=dict)


class QrCodeListQuery(ListQuery):
    link_id: UUID | None = None


class QrLinkResponse(ResponseSchema):
    short_url: str
    destination_url: str


class QrCodeResponse(ResponseSchema):
    id: UUID
    name: str
    template: QrTemplate
    payload: PayloadObject
    fg: str
    fg2: str | None
    gradient_angle: int | None
    bg: str
    logo_path: str | None
    logo_url: str | None
    ecc: ErrorCorrectionLevel
    frame: QrFrame
    caption: str
    link_id: UUID | None
    link: QrLinkResponse | None
    link_state: QrLinkState | None
    created_at: datetime
    updated_at: datetime


class QrCodeList(ResponseSchema):
    items: list[QrCodeResponse]
    next_cursor: str | None
