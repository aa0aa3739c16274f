from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from waypost.media.schemas import MediaPath
from waypost.pages.blocks import Label, OptionalText, PageBlock
from waypost.pages.models import PageStatus
from waypost.pages.theme import PageTheme
from waypost.pagination import ListQuery
from waypost.schemas import (
    BlankAsNone,
    RequestSchema,
    ResponseSchema,
    constrain_text,
    create_field_error,
)
from waypost.slugs.rules import SlugText
from waypost.slugs.schemas import TargetFields, TargetResponse

MAX_BLOCK_COUNT = 100


class PageContent(RequestSchema):
    """Everything that the template renders."""

    title: Label
    theme: PageTheme = PageTheme()
    avatar_path: MediaPath | None = None
    seo_title: OptionalText = None
    seo_description: Annotated[Annotated[str, constrain_text(300)] | None, BlankAsNone] = None
    seo_image_path: MediaPath | None = None
    blocks: list[PageBlock] = Field(default=[], max_length=MAX_BLOCK_COUNT)

    @field_validator("blocks", mode="before")
    @classmethod
    def convert_null_to_empty(cls, blocks: object) -> object:
        return [] if blocks is None else blocks

    @field_validator("blocks")
    @classmethod
    def check_unique_ids(cls, blocks: list[PageBlock]) -> list[PageBlock]:
        if len({block.id for block in blocks}) < len(blocks):
            raise create_field_error("A block appears twice. Remove one of the two")
        return blocks

    def get_visible_blocks(self, now: datetime) -> list[PageBlock]:
        return [block for block in self.blocks if block.is_visible_at(now)]

    def get_media_paths_by_field(self) -> dict[str, str | None]:
        return {
            "avatar_path": self.avatar_path,
            "seo_image_path": self.seo_image_path,
            **{
                f"blocks.{index}.data.path": block.data.path
                for index, block in enumerate(self.blocks)
                if block.type == "image"
            },
        }


class PageCreate(PageContent, TargetFields):
    slug: Annotated[SlugText | None, BlankAsNone] = None


class PageUpdate(PageContent, TargetFields):
    # The defaults are never applied: they make the fields optional without allowing null.
    title: Label = ""
    slug: SlugText = ""


class PageListQuery(ListQuery):
    status: PageStatus | None = None


class PageSummary(TargetResponse):
    title: str
    theme: PageTheme
    avatar_path: str | None
    avatar_url: str | None
    status: PageStatus
    view_count: int


class PageResponse(PageSummary):
    seo_title: str | None
    seo_description: str | None
    seo_image_path: str | None
    blocks: list[PageBlock]


class PageList(ResponseSchema):
    items: list[PageSummary]
    next_cursor: str | None


class PageTapCount(ResponseSchema):
    block_id: UUID
    destination_url: str
    tap_count: int


class PageTapCountList(ResponseSchema):
    items: list[PageTapCount]


class PagePreviewResponse(ResponseSchema):
    url: str
