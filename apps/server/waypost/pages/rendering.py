"""Renders page content as one HTML document, for visitors and previews alike."""

import gzip
import hashlib
import re
from base64 import b64encode
from dataclasses import dataclass
from urllib.parse import urlsplit

from flask import Response, render_template, request
from markupsafe import Markup
from sqlalchemy import select

from waypost.extensions import db
from waypost.media.models import MediaFile
from waypost.media.storage import MEDIA_URL_PREFIX, get_media_url
from waypost.pages.blocks import PageBlock, build_mailto_url
from waypost.pages.embeds import PLAYER_ORIGINS, parse_embed
from waypost.pages.fonts import FONT_SETS, list_font_faces
from waypost.pages.palette import SURFACE_OPACITY, derive_palette
from waypost.pages.schemas import PageContent

MAX_DESCRIPTION_LENGTH = 160
# The names that title case does not produce from a network's or provider's identifier.
BRAND_NAMES = {
    "tiktok": "TikTok",
    "youtube": "YouTube",
    "linkedin": "LinkedIn",
    "github": "GitHub",
    "soundcloud": "SoundCloud",
    "whatsapp": "WhatsApp",
}


@dataclass(frozen=True)
class RenderOptions:
    # The prefix of the blocks' routes: `<block_path>/<block id>`.
    block_path: str
    # None for a preview, which links straight to its destinations and may be framed.
    canonical_url: str | None = None
    is_indexable: bool = False


@dataclass(frozen=True)
class PageDocument:
    html: bytes
    compressed_html: bytes
    content_security_policy: str


def render_document(
    content: PageContent, visible_blocks: list[PageBlock], options: RenderOptions
) -> PageDocument:
    font_set = FONT_SETS[content.theme.font]
    font_faces = list_font_faces(font_set, content.model_dump_json())
    stylesheet = render_template(
        "pages/theme.css",
        theme=content.theme,
        palette=derive_palette(content.theme),
        surface_opacity=SURFACE_OPACITY,
        font_set=font_set,
        font_faces=font_faces,
    )
    player_stylesheet = render_template("pages/player.css")
    share_image_path = content.seo_image_path or content.avatar_path
    is_preview = options.canonical_url is None
    html = render_template(
        "pages/page.html",
        content=content,
        blocks=visible_blocks,
        options=options,
        is_preview=is_preview,
        description=content.seo_description or _summarize_text(visible_blocks),
        share_image_url=share_image_path and get_media_url(share_image_path),
        media_url_prefix=MEDIA_URL_PREFIX,
        images=_load_images(visible_blocks),
        font_filenames=sorted({face.filename for face in font_faces}),
        stylesheet=Markup(stylesheet),
        player_stylesheet=Markup(player_stylesheet),
        **_TEMPLATE_FUNCTIONS,
    ).encode()
    policy = _build_security_policy([stylesheet, player_stylesheet], may_be_framed=is_preview)
    return PageDocument(html, gzip.compress(html, compresslevel=6), policy)


def create_document_response(document: PageDocument, cache_control: str) -> Response:
    headers = {
        "Cache-Control": cache_control,
        "Content-Security-Policy": document.content_security_policy,
        # YouTube refuses to play without a referrer. The path, which may hold a token, is not sent.
        "Referrer-Policy": "strict-origin-when-cross-origin",
        "Vary": "Accept-Encoding",
        "X-Content-Type-Options": "nosniff",
    }
    body = document.html
    if request.accept_encodings["gzip"]:
        body, headers["Content-Encoding"] = document.compressed_html, "gzip"
    return Response(body, headers=headers, mimetype="text/html")


def _build_security_policy(stylesheets: list[str], may_be_framed: bool) -> str:
    digests = (b64encode(hashlib.sha256(css.encode()).digest()).decode() for css in stylesheets)
    directives = {
        "default-src": "'none'",
        "style-src": " ".join(f"'sha256-{digest}'" for digest in digests),
        "font-src": "'self'",
        "img-src": "'self'",
        "media-src": "https:",
        "frame-src": " ".join(PLAYER_ORIGINS),
        "base-uri": "'none'",
        "form-action": "'none'",
    }
    if not may_be_framed:
        directives["frame-ancestors"] = "'none'"
    return "; ".join(f"{name} {sources}" for name, sources in directives.items())


def _load_images(blocks: list[PageBlock]) -> dict[str, MediaFile]:
    paths = [block.data.path for block in blocks if block.type == "image"]
    statement = select(MediaFile).where(MediaFile.path.in_(paths))
    return {image.path: image for image in db.session.scalars(statement)} if paths else {}


def _summarize_text(blocks: list[PageBlock]) -> str:
    first_text = next((block.data.text for block in blocks if block.type == "text"), "")
    text = " ".join(first_text.split())
    return text if len(text) <= MAX_DESCRIPTION_LENGTH else f"{text[: MAX_DESCRIPTION_LENGTH - 1]}…"


def _get_initials(title: str) -> str:
    words = [word for word in title.split() if word[0].isalnum()]
    return "".join(word[0] for word in words[:2]).upper() or title[0]


def _get_brand_name(identifier: str) -> str:
    return BRAND_NAMES.get(identifier, identifier.replace("_", " ").title())


def _get_display_host(url: str) -> str:
    return urlsplit(url).netloc.removeprefix("www.")


def _build_phone_url(number: str) -> str:
    # "(0)" marks a trunk prefix, which is not dialled after a country code.
    dialled_number = number.replace("(0)", "") if number.startswith("+") else number
    return f"tel:{re.sub('[^+0-9]', '', dialled_number)}"


_TEMPLATE_FUNCTIONS = {
    "build_mailto_url": build_mailto_url,
    "build_phone_url": _build_phone_url,
    "get_brand_name": _get_brand_name,
    "get_display_host": _get_display_host,
    "get_initials": _get_initials,
    "parse_embed": parse_embed,
}
