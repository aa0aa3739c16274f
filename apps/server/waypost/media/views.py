from apiflask import APIBlueprint
from flask import Response, request, send_from_directory

from waypost.auth.sessions import get_current_user_id, require_session
from waypost.media.images import MAX_IMAGE_BYTES
from waypost.media.schemas import MediaResponse, MediaUpload, MediaUploadQuery
from waypost.media.storage import MEDIA_URL_PREFIX, get_media_directory, get_media_url, store_image
from waypost.rate_limits import ConcurrencyLimit, RateLimit

blueprint = APIBlueprint("media", __name__)

MULTIPART_OVERHEAD_BYTES = 10_000
MEDIA_MAX_AGE_SECONDS = 365 * 86_400
UPLOADS = RateLimit("uploads", max_count=200, window_seconds=3600)
# Decoding the largest image takes hundreds of megabytes.
CONCURRENT_UPLOADS = ConcurrencyLimit("concurrent_uploads", max_count=4)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/api/media")
@require_session
@blueprint.input(MediaUploadQuery, location="query", arg_name="query")
@blueprint.input(MediaUpload, location="files", arg_name="upload")
@blueprint.output(MediaResponse, status_code=201)
def post_media(query: MediaUploadQuery, upload: MediaUpload) -> MediaResponse:
    """Upload an image. It is re-encoded at the size that its purpose needs."""
    owner_id = get_current_user_id()
    UPLOADS.consume(str(owner_id))
    with CONCURRENT_UPLOADS.acquire_slot():
        stored = store_image(owner_id, upload.file.read(), query.purpose)
    return MediaResponse(
        path=stored.path, url=get_media_url(stored.path), width=stored.width, height=stored.height
    )


@blueprint.get(f"{MEDIA_URL_PREFIX}/<string(maxlength=64):path>")
@blueprint.doc(hide=True)
def get_media(path: str) -> Response:
    response = send_from_directory(get_media_directory(), path, max_age=MEDIA_MAX_AGE_SECONDS)
    response.cache_control.immutable = True
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
