import re
from datetime import datetime
from typing import Annotated, Literal

from pydantic import BaseModel, Field, ValidationInfo, field_validator

from waypost.links.models import RuleKind
from waypost.links.status import LinkStatus
from waypost.pagination import ListQuery
from waypost.redirects.decision import NoticeKind, RedirectReason
from waypost.redirects.user_agents import Device
from waypost.schemas import (
    BlankAsNone,
    RequestSchema,
    ResponseSchema,
    Timestamp,
    constrain_text,
    create_field_error,
)
from waypost.slugs.rules import SlugText
from waypost.slugs.schemas import TargetFields, TargetResponse
from waypost.urls import WebUrl

LinkSort = Literal["newest", "oldest", "clicks", "slug"]
Tag = Annotated[str, constrain_text(40, min_length=1)]

RULE_VALUE_PATTERNS: dict[RuleKind, str] = {
    "country": "[A-Z]{2}",
    "device": "phone|tablet|desktop",
    "language": "[a-z]{2,3}",
    "os": "ios|android",
}


class Rule(RequestSchema):
    kind: RuleKind
    value: str
    url: WebUrl

    @field_validator("value")
    @classmethod
    def normalize_value(cls, value: str, info: ValidationInfo) -> str:
        kind: RuleKind | None = info.data.get("kind")
        value = value.upper() if kind == "country" else value.lower()
        if kind and not re.fullmatch(RULE_VALUE_PATTERNS[kind], value):
            raise create_field_error("Choose a value from the list")
        return value


class RotationEntry(RequestSchema):
    url: WebUrl
    weight: int = Field(ge=1, le=100)


class LinkFields(TargetFields):
    title: Annotated[Annotated[str, constrain_text(200)] | None, BlankAsNone] = None
    start_at: Timestamp | None = None
    end_at: Timestamp | None = None
    click_limit: int | None = Field(default=None, ge=1, le=1_000_000_000)
    fallback_url: WebUrl | None = None
    forward_query: bool = False
    rules: list[Rule] | None = Field(default=None, max_length=50)
    rotation: list[RotationEntry] | None = Field(default=None, max_length=10)
    tags: list[Tag] | None = Field(default=None, max_length=20)

    @field_validator("rotation")
    @classmethod
    def check_rotation_length(cls, entries: list[RotationEntry] | None) -> list[RotationEntry]:
        if entries and len(entries) < 2:
            raise create_field_error("Add at least 2 destinations")
        return entries or []

    @field_validator("tags")
    @classmethod
    def remove_duplicate_tags(cls, tags: list[str] | None) -> list[str]:
        return list(dict.fromkeys(tags or []))


class LinkCreate(LinkFields):
    destination_url: WebUrl
    slug: Annotated[SlugText | None, BlankAsNone] = None


class LinkUpdate(LinkFields):
    # The defaults are never applied: they make the fields optional without allowing null.
    destination_url: WebUrl = ""
    slug: SlugText = ""


class LinkDuplication(LinkFields):
    destination_url: WebUrl = ""
    slug: Annotated[SlugText | None, BlankAsNone] = None


class LinkListQuery(ListQuery):
    status: LinkStatus | None = None
    tag: Tag | None = None
    sort: LinkSort = "newest"


class RuleResponse(ResponseSchema):
    kind: RuleKind
    value: str
    url: str


class RotationEntryResponse(ResponseSchema):
    url: str
    weight: int


class LinkResponse(TargetResponse):
    title: str | None
    destination_url: str
    start_at: datetime | None
    end_at: datetime | None
    click_limit: int | None
    fallback_url: str | None
    forward_query: bool
    rules: list[RuleResponse]
    rotation: list[RotationEntryResponse]
    tags: list[str]
    status: LinkStatus
    click_count: int
    imported_click_count: int
    is_destination_broken: bool


class LinkList(ResponseSchema):
    items: list[LinkResponse]
    next_cursor: str | None


class TagUsage(ResponseSchema):
    name: str
    link_count: int


class TagList(ResponseSchema):
    items: list[TagUsage]


class SimulatedVisitor(RequestSchema):
    country: Annotated[str, Field(pattern=f"^{RULE_VALUE_PATTERNS['country']}$")] | None = None
    language: Annotated[str, Field(pattern=f"^{RULE_VALUE_PATTERNS['language']}$")] | None = None
    device: Device = "desktop"
    os: Literal["ios", "android"] | None = None
    at: Timestamp | None = Field(default=None, description="Defaults to the current time.")


class SimulatedRedirect(ResponseSchema):
    destination_url: str
    reason: RedirectReason
    index: int | None = Field(description="The position of the rule or rotation entry.")


class SimulationResult(ResponseSchema):
    notices: list[NoticeKind] = Field(description="The pages that the visitor sees, in order.")
    redirect: SimulatedRedirect | None


class SlugAvailabilityQuery(BaseModel):
    slug: SlugText


class SlugAvailability(ResponseSchema):
    is_available: bool
