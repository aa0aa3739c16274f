from typing import Literal

from apiflask.fields import UploadFile
from pydantic import BaseModel, Field

from waypost.schemas import ResponseSchema

ImportStatus = Literal["created", "duplicate", "slug_taken", "invalid"]


class LinkImportQuery(BaseModel):
    dry_run: bool = Field(default=False, description="Report the outcome without saving anything.")


class LinkImportUpload(BaseModel):
    file: UploadFile


class LinkImportRow(ResponseSchema):
    row_number: int = Field(description="The row's number in a spreadsheet.")
    slug: str | None = Field(description="Null in a dry run if the slug is to be generated.")
    destination_url: str = Field(description="For display: a long URL is truncated.")
    status: ImportStatus
    message: str | None


class LinkImportReport(ResponseSchema):
    created_count: int
    rows: list[LinkImportRow]
