from flask import Blueprint, Response, request, send_from_directory

from sallang.core.clock import get_current_time
from sallang.core.errors import ForbiddenError
from sallang.core.file_urls import is_signature_valid
from sallang.core.rate_limits import enforce_rate_limit
from sallang.core.storage import FileVariant, get_file_directory
from sallang.images.processing import MAX_PHOTO_BYTES, MULTIPART_OVERHEAD_BYTES
from sallang.images.schemas import ImageUpload, StoredImage, build_stored_image
from sallang.images.service import store_photo
from sallang.users.access import get_current_user, user_endpoint

MIME_TYPES: dict[str, str] = {
    FileVariant.DISPLAY: "image/jpeg",
    FileVariant.THUMBNAIL: "image/webp",
    FileVariant.VIDEO: "video/mp4",
}

blueprint = Blueprint("images", __name__)


@blueprint.post("/images")
@user_endpoint(status=201, max_body_bytes=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)
def upload_image(form: ImageUpload) -> StoredImage:
    """Store a profile, post, chat or shop image. Unless attached, it is deleted after a day."""
    user = get_current_user()
    enforce_rate_limit("upload_image", "120/hour", user.id)
    return build_stored_image(store_photo(user.id, form.file.stream))


@blueprint.get("/files/<storage_key>/<variant>")
def get_file(storage_key: str, variant: str) -> Response:
    """Serve a file by its signed URL, with support for Range requests."""
    expires_at = request.args.get("expires", 0, type=int)
    if not is_signature_valid(storage_key, variant, expires_at, request.args.get("signature", "")):
        raise ForbiddenError("invalid_signature", "signature does not match the URL")
    remaining_sec = expires_at - int(get_current_time().timestamp())
    if remaining_sec <= 0:
        raise ForbiddenError("url_expired", f"the URL expired at {expires_at}")
    directory = get_file_directory(storage_key)
    response = send_from_directory(directory, variant, mimetype=MIME_TYPES[variant])
    response.headers["Cache-Control"] = f"private, max-age={remaining_sec}, immutable"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
