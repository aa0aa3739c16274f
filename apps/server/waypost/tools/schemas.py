from typing import Annotated, Literal

from waypost.schemas import RequestSchema, ResponseSchema, constrain_text
from waypost.urls import MAX_URL_LENGTH, WebUrl

Tone = Literal["success", "warning", "danger", "neutral"]


class ToolRequest(RequestSchema):
    input: Annotated[str, constrain_text(MAX_URL_LENGTH, min_length=1)]


class ToolSummary(ResponseSchema):
    tone: Tone
    title: str
    detail: str


class ToolRow(ResponseSchema):
    label: str
    value: str


class ToolSection(ResponseSchema):
    title: str | None
    rows: list[ToolRow]


class ToolImage(ResponseSchema):
    """`url` is the image's source. `data_url` holds its bytes, for showing and saving it."""

    label: str
    url: str
    data_url: str
    width: int
    height: int


class ToolReport(ResponseSchema):
    """The result of any network tool. `note` states what the result does not cover."""

    summary: ToolSummary
    sections: list[ToolSection]
    images: list[ToolImage]
    note: str | None


class TitleSuggestionRequest(RequestSchema):
    url: WebUrl


class TitleSuggestion(ResponseSchema):
    title: str | None
