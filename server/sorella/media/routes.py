from flask import Blueprint, Response, request, send_file
from werkzeug.exceptions import RequestEntityTooLarge

from sorella.core import limits
from sorella.core.errors import NotFoundError
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.media.models import Photo, PhotoPurpose
from sorella.media.photos import is_expired, store_photo
from sorella.media.schemas import UploadForm, UploadResponse
from sorella.media.storage import PhotoVariant, get_photo_path
from sorella.media.urls import build_photo_url, is_valid_signature

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = Blueprint("media", __name__)


@blueprint.before_request
def allow_photo_sized_body() -> None:
    request.max_content_length = limits.MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/media")
@define_endpoint(Access.SIGNED_IN, status=201)
def upload_photo(form: UploadForm) -> UploadResponse:
    """Upload a JPEG or PNG.

    `GET` on the returned URL serves the photo once a listing refers to it, and appending
    `/thumbnail` gives its card-sized copy. Other photos are served only at the signed URLs
    found in responses.
    """
    content = form.file.read()
    if len(content) > limits.MAX_PHOTO_BYTES:
        raise RequestEntityTooLarge
    context = get_context()
    photo = store_photo(context, get_user().id, content)
    return UploadResponse(url=build_photo_url(context.settings, photo.id))


@blueprint.get("/media/<photo_id>", defaults={"variant": PhotoVariant.FULL})
@blueprint.get("/media/<photo_id>/thumbnail", defaults={"variant": PhotoVariant.THUMBNAIL})
def send_photo(photo_id: str, variant: PhotoVariant) -> Response:
    context = get_context()
    photo = context.session.get(Photo, photo_id)
    if photo is None or is_expired(context, photo):
        raise NotFoundError
    is_public = photo.purpose is PhotoPurpose.LISTING
    expires, signature = request.args.get("expires", ""), request.args.get("signature", "")
    if not is_public and not is_valid_signature(context, photo.id, expires, signature):
        raise NotFoundError
    response = send_file(get_photo_path(context.settings, photo.id, variant), "image/jpeg")
    response.headers["Cache-Control"] = (
        "public, max-age=31536000, immutable" if is_public else "no-store"
    )
    return response
