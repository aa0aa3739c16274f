"""The video thumbnail downloader."""

import asyncio
from base64 import b64encode
from io import BytesIO
from urllib.parse import urlencode

from PIL import Image
from pydantic import BaseModel

from waypost.errors import InvalidFieldsError
from waypost.pages.embeds import Embed, parse_embed
from waypost.tools.http_requests import fetch_resource, parse_document
from waypost.tools.network_client import NetworkSession
from waypost.tools.network_errors import HttpStatusError, InvalidResponseError
from waypost.tools.reports import create_report, create_section, create_summary, format_count
from waypost.tools.schemas import ToolImage, ToolReport
from waypost.tools.web_addresses import WebAddress

YOUTUBE_THUMBNAIL_URL = "https://i.ytimg.com/vi/{video_id}/{size}.jpg"
YOUTUBE_LABELS_BY_SIZE = {
    "maxresdefault": "Largest",
    "sddefault": "Large",
    "hqdefault": "Medium",
    "mqdefault": "Small",
}
VIMEO_OEMBED_URL = "https://vimeo.com/api/oembed.json"
VIMEO_THUMBNAIL_WIDTH = 1280
UNAVAILABLE_STATUS_CODES = (403, 404)


class VimeoVideo(BaseModel):
    # Absent for a video with a password or with embedding limited to some domains.
    thumbnail_url: str | None = None


async def fetch_thumbnails(session: NetworkSession, address: WebAddress) -> ToolReport:
    """Download the thumbnails of a YouTube or Vimeo video."""
    embed = parse_embed(address.url)
    if embed and embed.provider == "youtube":
        provider_name, urls_by_label = "YouTube", _get_youtube_urls(embed)
    elif embed and embed.provider == "vimeo":
        provider_name, urls_by_label = "Vimeo", await _fetch_vimeo_urls(session, embed)
    else:
        raise InvalidFieldsError({"input": ["Paste the link of a YouTube or Vimeo video"]})

    results = await asyncio.gather(
        *(_fetch_image(session, label, url) for label, url in urls_by_label.items())
    )
    images = [image for image in results if image]
    if not images:
        detail = "The video may be private or deleted"
        return create_report(create_summary("warning", "No thumbnail found", detail))
    return create_report(
        create_summary("success", format_count(len(images), "thumbnail"), f"From {provider_name}"),
        create_section(None, [(f"{image.width} × {image.height}", image.url) for image in images]),
        images=images,
    )


def _get_youtube_urls(embed: Embed) -> dict[str, str]:
    return {
        label: YOUTUBE_THUMBNAIL_URL.format(video_id=embed.video_id, size=size)
        for size, label in YOUTUBE_LABELS_BY_SIZE.items()
    }


async def _fetch_vimeo_urls(session: NetworkSession, embed: Embed) -> dict[str, str]:
    video_url = "/".join(filter(None, ["https://vimeo.com", embed.video_id, embed.unlisted_hash]))
    query = urlencode({"url": video_url, "width": VIMEO_THUMBNAIL_WIDTH})
    body = await _fetch_if_available(session, f"{VIMEO_OEMBED_URL}?{query}")
    url = parse_document(VimeoVideo, body, "Vimeo").thumbnail_url if body else None
    return {"Largest": url} if url else {}


async def _fetch_image(session: NetworkSession, label: str, url: str) -> ToolImage | None:
    # YouTube answers a missing size with a valid JPEG, so only the status code tells.
    body = await _fetch_if_available(session, url)
    if body is None:
        return None
    try:
        image = Image.open(BytesIO(body), formats=["JPEG", "PNG", "WEBP"])
    except (OSError, Image.DecompressionBombError):
        raise InvalidResponseError("The video site") from None
    data_url = f"data:{image.get_format_mimetype()};base64,{b64encode(body).decode()}"
    return ToolImage(
        label=label, url=url, data_url=data_url, width=image.width, height=image.height
    )


async def _fetch_if_available(session: NetworkSession, url: str) -> bytes | None:
    try:
        return await fetch_resource(session, url)
    except HttpStatusError as error:
        if error.status_code in UNAVAILABLE_STATUS_CODES:
            return None
        raise
