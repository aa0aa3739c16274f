from typing import Annotated, Literal

from apiflask.fields import UploadFile
from pydantic import BaseModel

from waypost.schemas import ResponseSchema, constrain_text

ImagePurpose = Literal["block", "avatar", "share", "logo"]
MediaPath = Annotated[str, constrain_text(64, min_length=1)]


class MediaUpload(BaseModel):
    file: UploadFile


class MediaUploadQuery(BaseModel):
    purpose: ImagePurpose = "block"


class MediaResponse(ResponseSchema):
    path: str
    url: str
    width: int
    height: int
