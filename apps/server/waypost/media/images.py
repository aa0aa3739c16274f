"""Decoding an upload and re-encoding it for its purpose."""

from contextlib import suppress
from io import BytesIO
from typing import NamedTuple

from PIL import ExifTags, Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from waypost.errors import ApiError, InvalidFieldsError
from waypost.media.schemas import ImagePurpose

MAX_IMAGE_BYTES = 5_000_000
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF", "AVIF")
ENCODER_QUALITY = 82

register_heif_opener()


class OutputProfile(NamedTuple):
    max_size: tuple[int, int]
    format: str
    # True crops to the aspect ratio of `max_size`; False keeps the whole image.
    is_cropped: bool = False


OUTPUT_PROFILES: dict[ImagePurpose, OutputProfile] = {
    "block": OutputProfile((1120, 2240), "webp"),
    "avatar": OutputProfile((416, 416), "webp", is_cropped=True),
    # Some link preview crawlers do not read WebP.
    "share": OutputProfile((1200, 630), "jpeg", is_cropped=True),
    "logo": OutputProfile((512, 512), "png"),
}


class EncodedImage(NamedTuple):
    content: bytes
    format: str
    width: int
    height: int


class ImageTooLargeError(ApiError):
    def __init__(self, user_message: str) -> None:
        message = f"Image exceeds {MAX_IMAGE_BYTES} bytes or {MAX_PIXEL_COUNT} pixels"
        super().__init__(413, "too_large", message, {"file": [user_message]})


def convert_image(content: bytes, purpose: ImagePurpose) -> EncodedImage:
    """Return the image upright, in sRGB, without metadata, and no larger than `purpose` needs."""
    if len(content) >= MAX_IMAGE_BYTES:
        raise ImageTooLargeError("Choose an image under 5 MB")
    profile = OUTPUT_PROFILES[purpose]
    try:
        image = _convert_to_srgb(_resize_image(_decode_image(content, profile), profile))
    except Image.DecompressionBombError:
        raise ImageTooLargeError("Choose an image of at most 50 megapixels") from None
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        # Pillow's decoders report a malformed file with any of these.
        raise InvalidFieldsError(
            {"file": ["Choose a JPEG, PNG, HEIC, WebP or GIF image"]}
        ) from None

    if profile.format == "jpeg" and image.mode == "RGBA":
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image).convert("RGB")
    # The copy is detached from the source file, whose decoder can restore the metadata.
    image = image.copy()
    image.info.clear()
    output = BytesIO()
    image.save(output, profile.format, quality=ENCODER_QUALITY)
    return EncodedImage(output.getvalue(), profile.format, image.width, image.height)


def _decode_image(content: bytes, profile: OutputProfile) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
    # A JPEG decodes at a fraction of its size. The box is square, as the image may yet be rotated.
    image.draft(None, (profile.max_size[0], profile.max_size[0]))
    _apply_orientation(image)
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    if image.mode not in ("RGB", "RGBA"):
        # A greyscale or CMYK profile does not describe the converted pixels.
        image.info.pop("icc_profile", None)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def _apply_orientation(image: Image.Image) -> None:
    # `exif_transpose` re-encodes the other tags, and raises on one whose value has the wrong type.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def _resize_image(image: Image.Image, profile: OutputProfile) -> Image.Image:
    if not profile.is_cropped:
        image.thumbnail(profile.max_size, Image.Resampling.LANCZOS)
        return image
    max_width, max_height = profile.max_size
    scale = min(1, image.width / max_width, image.height / max_height)
    size = (max(1, round(max_width * scale)), max(1, round(max_height * scale)))
    return ImageOps.fit(image, size, Image.Resampling.LANCZOS)


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Phone photos are Display P3, and would look dull if the profile were only removed."""
    if icc_profile := image.info.get("icc_profile"):
        # An unreadable profile leaves the pixels as they are.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(image, BytesIO(icc_profile), srgb_profile, inPlace=True)
    return image
