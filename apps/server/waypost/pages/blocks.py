"""The eight block types. The same schemas serve requests, responses and the template."""

import re
from datetime import datetime
from typing import Annotated, Literal, get_args
from urllib.parse import quote, unquote
from uuid import UUID, uuid4

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field, ValidationInfo, field_validator

from waypost.media.schemas import MediaPath
from waypost.pages.embeds import parse_embed
from waypost.schemas import (
    BlankAsNone,
    EndTimestamp,
    RequestSchema,
    Timestamp,
    constrain_text,
    create_field_error,
)
from waypost.urls import MAX_URL_LENGTH, WebUrl, normalize_web_url

SocialNetwork = Literal[
    "instagram",
    "tiktok",
    "youtube",
    "x",
    "threads",
    "bluesky",
    "mastodon",
    "facebook",
    "linkedin",
    "github",
    "spotify",
    "apple_music",
    "soundcloud",
    "bandcamp",
    "twitch",
    "discord",
    "pinterest",
    "snapchat",
    "whatsapp",
    "telegram",
    "substack",
    "patreon",
    "website",
    "email",
]


def _normalize_email(address: str) -> str:
    try:
        return validate_email(address, check_deliverability=False).normalized
    except EmailNotValidError:
        raise create_field_error("Enter an email address, like name@example.org") from None


def _check_phone(number: str) -> str:
    if not re.fullmatch(r"\+?[0-9 ()./-]+", number) or sum(map(str.isdigit, number)) < 3:
        raise create_field_error("Enter a phone number, like +44 20 7946 0000")
    return number


def _check_embed_url(url: str) -> str:
    if parse_embed(url) is None:
        raise create_field_error(
            "Use a YouTube, Vimeo, Spotify or SoundCloud link, or an https:// video file"
        )
    return url


def build_mailto_url(address: str) -> str:
    return f"mailto:{quote(address, safe='@+')}"


Label = Annotated[str, constrain_text(120, min_length=1)]
OptionalText = Annotated[Annotated[str, constrain_text(200)] | None, BlankAsNone]
OptionalUrl = Annotated[WebUrl | None, BlankAsNone]
Email = Annotated[str, constrain_text(254), AfterValidator(_normalize_email)]
Phone = Annotated[str, constrain_text(32), AfterValidator(_check_phone)]


class HeadingData(RequestSchema):
    text: Label


class TextData(RequestSchema):
    text: Annotated[str, constrain_text(2000, min_length=1)]


class LinkButtonData(RequestSchema):
    label: Label
    url: WebUrl


class ImageData(RequestSchema):
    path: MediaPath
    alt: OptionalText = None
    url: OptionalUrl = None


class SocialProfile(RequestSchema):
    network: SocialNetwork
    url: Annotated[str, constrain_text(MAX_URL_LENGTH)] = Field(
        description="A web address; for the `email` network, an address with or without `mailto:`."
    )

    @field_validator("url")
    @classmethod
    def normalize_url(cls, url: str, info: ValidationInfo) -> str:
        if info.data.get("network") != "email":
            return normalize_web_url(url)
        address = unquote(url.removeprefix("mailto:")) if url.startswith("mailto:") else url
        return build_mailto_url(_normalize_email(address))


class SocialIconsData(RequestSchema):
    profiles: list[SocialProfile] = Field(min_length=1, max_length=12)


class DividerData(RequestSchema):
    pass


class VideoEmbedData(RequestSchema):
    url: Annotated[WebUrl, AfterValidator(_check_embed_url)]
    title: OptionalText = None


class ContactData(RequestSchema):
    name: Label
    job_title: OptionalText = None
    organization: OptionalText = None
    phone: Annotated[Phone | None, BlankAsNone] = None
    email: Annotated[Email | None, BlankAsNone] = None
    website: OptionalUrl = None
    address: OptionalText = None


class BlockFields(RequestSchema, from_attributes=True):
    id: UUID = Field(default_factory=uuid4, description="Generated if absent; unique in its page.")
    hidden: bool = False
    start_at: Timestamp | None = None
    end_at: EndTimestamp | None = None

    def is_visible_at(self, now: datetime) -> bool:
        return not self.hidden and (self.start_at or now) <= now <= (self.end_at or now)

    def get_destination_urls(self) -> list[str]:
        """Return the URLs of the block's counted links, in display order."""
        return []


class HeadingBlock(BlockFields):
    type: Literal["heading"]
    data: HeadingData


class TextBlock(BlockFields):
    type: Literal["text"]
    data: TextData


class LinkButtonBlock(BlockFields):
    type: Literal["link_button"]
    data: LinkButtonData

    def get_destination_urls(self) -> list[str]:
        return [self.data.url]


class ImageBlock(BlockFields):
    type: Literal["image"]
    data: ImageData

    def get_destination_urls(self) -> list[str]:
        return [self.data.url] if self.data.url else []


class SocialIconsBlock(BlockFields):
    type: Literal["social_icons"]
    data: SocialIconsData

    def get_destination_urls(self) -> list[str]:
        return [profile.url for profile in self.data.profiles]


class DividerBlock(BlockFields):
    type: Literal["divider"]
    data: DividerData = DividerData()


class VideoEmbedBlock(BlockFields):
    type: Literal["video_embed"]
    data: VideoEmbedData


class ContactBlock(BlockFields):
    type: Literal["contact"]
    data: ContactData


AnyBlock = (
    HeadingBlock
    | TextBlock
    | LinkButtonBlock
    | ImageBlock
    | SocialIconsBlock
    | DividerBlock
    | VideoEmbedBlock
    | ContactBlock
)
BLOCK_SCHEMAS: dict[str, type[BlockFields]] = {
    get_args(schema.model_fields["type"].annotation)[0]: schema for schema in get_args(AnyBlock)
}


def _validate_as_own_type(value: object) -> object:
    """Report `blocks.2.data.url`; the union alone reports `blocks.2.link_button.data.url`."""
    schema = BLOCK_SCHEMAS.get(str(value.get("type"))) if isinstance(value, dict) else None
    return schema.model_validate(value) if schema else value


PageBlock = Annotated[AnyBlock, Field(discriminator="type"), BeforeValidator(_validate_as_own_type)]
