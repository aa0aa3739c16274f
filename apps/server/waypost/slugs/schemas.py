"""The fields that the link and page schemas share."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from waypost.schemas import RequestSchema, ResponseSchema, constrain_text


class TargetFields(RequestSchema):
    password: Annotated[str, constrain_text(128, min_length=4, strip=False)] | None = None
    sensitive: bool = False
    enabled: bool = True


class TargetResponse(ResponseSchema):
    id: UUID
    slug: str
    short_url: str
    has_password: bool
    sensitive: bool
    enabled: bool
    created_at: datetime
    updated_at: datetime
