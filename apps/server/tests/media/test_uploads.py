import re
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from tests.media.support import encode_image, post_image, upload_image
from tests.support import occupy_all_slots
from waypost.errors import ApiError
from waypost.media.images import convert_image
from waypost.media.views import CONCURRENT_UPLOADS


def download_image(client, response):
    return Image.open(BytesIO(client.get(response.json["url"]).data))


@pytest.mark.parametrize("purpose", ["block", "avatar", "share", "logo"])
def test_metadata_is_removed(owner, guest, purpose):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = encode_image(image_format="JPEG", exif=exif, comment="home", icc_profile=icc_profile)

    image = download_image(guest, post_image(owner, content, purpose))

    assert dict(image.getexif()) == {}
    assert image.info.keys().isdisjoint({"exif", "comment", "icc_profile", "xmp"})


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_a_rotated_photo_is_stored_upright(owner, guest, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image((128, 64), image_format, exif=exif.tobytes())

    assert download_image(guest, post_image(owner, content)).size == (64, 128)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("HEIF", "RGB"),
        ("PNG", "LA"),
        ("PNG", "I;16"),
        ("PNG", "1"),
        ("GIF", "P"),
        ("WEBP", "RGBA"),
        ("AVIF", "RGB"),
    ],
)
def test_the_bytes_decide_the_format(owner, image_format, mode):
    content = encode_image(image_format=image_format, mode=mode, color=0)

    assert post_image(owner, content, filename="photo.HEIC").status_code == 201


@pytest.mark.parametrize(
    ("purpose", "size", "expected_format", "expected_size"),
    [
        ("block", (2240, 1000), "WEBP", (1120, 500)),
        ("block", (100, 50), "WEBP", (100, 50)),
        ("avatar", (2000, 1000), "WEBP", (416, 416)),
        ("avatar", (1, 500), "WEBP", (1, 1)),
        ("share", (1600, 1600), "JPEG", (1200, 630)),
        ("logo", (1024, 512), "PNG", (512, 256)),
    ],
)
def test_an_image_is_resized_for_its_purpose(
    owner, guest, purpose, size, expected_format, expected_size
):
    image = download_image(guest, post_image(owner, encode_image(size), purpose))

    assert (image.format, image.size) == (expected_format, expected_size)


@pytest.mark.parametrize(
    ("purpose", "expected_pixel"), [("logo", (0, 0, 0, 0)), ("share", (255, 255, 255))]
)
def test_transparency_is_kept_or_becomes_white(owner, guest, purpose, expected_pixel):
    content = encode_image(mode="RGBA", color=(0, 0, 0, 0))

    image = download_image(guest, post_image(owner, content, purpose))

    assert image.getpixel((0, 0)) == expected_pixel


def test_the_stored_name_is_random(owner):
    paths = {upload_image(owner)["path"] for _ in range(2)}

    assert len(paths) == 2
    assert all(re.fullmatch(r"[0-9a-f]{32}\.webp", path) for path in paths)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image()[:60],
        encode_image(image_format="TIFF"),
    ],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_a_file_that_is_no_accepted_image_is_refused(owner, content):
    response = post_image(owner, content)

    assert (response.status_code, list(response.json["field_errors"])) == (422, ["file"])


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(4_999_999, 201), (5_000_000, 413), (6_000_000, 413)]
)
def test_an_image_must_be_under_5_mb(owner, byte_count, expected_status):
    assert post_image(owner, encode_image().ljust(byte_count)).status_code == expected_status


def test_an_image_over_50_megapixels_is_refused(owner):
    assert post_image(owner, encode_image((8000, 6300), mode="1", color=0)).status_code == 413


def test_a_request_without_a_file_is_refused(owner):
    assert owner.post("/api/media", data={"file": "text"}).status_code == 422


def test_a_guest_cannot_upload(guest):
    assert post_image(guest, encode_image()).status_code == 401


@pytest.mark.parametrize("path", ["absent.webp", "..", "a%00b"])
def test_an_unknown_file_is_not_found(guest, path):
    assert guest.get(f"/app/media/{path}").status_code == 404


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "GIF", "WEBP", "HEIF"])
@given(corruption=st.dictionaries(st.integers(0, 400), st.integers(0, 255), max_size=4))
def test_a_corrupt_file_is_converted_or_refused(image_format, corruption):
    content = bytearray(encode_image((16, 16), image_format))
    for offset, value in corruption.items():
        content[offset % len(content)] = value

    try:
        status_code = 201 if convert_image(bytes(content), "avatar").content else 500
    except ApiError as error:
        status_code = error.status_code

    assert status_code in (201, 413, 422)


def test_a_rotated_photo_with_a_mistyped_exif_tag_is_stored_upright(owner, guest):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Renumbers Make (0x010F), which holds text, as XResolution (0x011A), which must be a number.
    mistyped_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    response = post_image(owner, encode_image((128, 64), "JPEG", exif=mistyped_exif))

    assert download_image(guest, response).size == (64, 128)


def test_an_upload_past_the_concurrency_limit_is_refused(owner):
    with occupy_all_slots(CONCURRENT_UPLOADS):
        assert post_image(owner, encode_image()).status_code == 429
