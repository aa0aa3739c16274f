"""Builders for upload tests."""

from io import BytesIO

from PIL import Image


def encode_image(size=(64, 48), image_format="PNG", mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def post_image(owner, content, purpose="block", filename="photo"):
    return owner.post(f"/api/media?purpose={purpose}", data={"file": (BytesIO(content), filename)})


def upload_image(owner, purpose="block", size=(64, 48)):
    response = post_image(owner, encode_image(size), purpose)
    assert response.status_code == 201, response.json
    return response.json
