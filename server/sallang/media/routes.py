from uuid import UUID

from flask import Blueprint

from sallang.core.pagination import PageQuery
from sallang.dogs.access import get_visible_dog
from sallang.images.processing import MULTIPART_OVERHEAD_BYTES
from sallang.media import queries, tags, uploads
from sallang.media.schemas import (
    MediaPage,
    MediaTags,
    MediaTagUpdate,
    MediaUpload,
    UploadTargetPage,
)
from sallang.media.video_inspection import MAX_VIDEO_BYTES
from sallang.users.access import get_current_user, staff_endpoint, user_endpoint

blueprint = Blueprint("media", __name__)


@blueprint.post("/media")
@staff_endpoint(status=201, max_body_bytes=MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES)
def upload_media(form: MediaUpload) -> MediaPage:
    """Store a photo or a video, and return one item for each tagged dog."""
    return MediaPage(items=uploads.store_upload(get_current_user().id, form))


@blueprint.get("/dogs/<uuid:dog_id>/media")
@user_endpoint()
def list_dog_media(dog_id: UUID, query: PageQuery) -> MediaPage:
    get_visible_dog(get_current_user(), dog_id)
    return queries.fetch_media_page(queries.GALLERY_PAGINATOR, query, dog_id=dog_id)


@blueprint.get("/staff/media")
@staff_endpoint()
def list_staff_media(query: PageQuery) -> MediaPage:
    """List every upload once, newest first, including videos that failed."""
    return queries.fetch_media_page(queries.UPLOAD_PAGINATOR, query)


@blueprint.get("/staff/upload-targets")
@staff_endpoint()
def list_upload_targets() -> UploadTargetPage:
    return UploadTargetPage(items=queries.list_targets())


@blueprint.get("/media/<uuid:media_id>/dogs")
@staff_endpoint()
def get_media_tags(media_id: UUID) -> MediaTags:
    return queries.get_tags(tags.get_storage_key(media_id))


@blueprint.put("/media/<uuid:media_id>/dogs")
@staff_endpoint()
def set_media_tags(media_id: UUID, json: MediaTagUpdate) -> MediaTags:
    storage_key = tags.get_storage_key(media_id)
    tags.replace_tags(storage_key, json.dog_ids)
    return queries.get_tags(storage_key)


@blueprint.delete("/media/<uuid:media_id>")
@staff_endpoint()
def delete_media(media_id: UUID) -> None:
    """Delete the upload from the gallery of every tagged dog."""
    tags.delete_upload(tags.get_storage_key(media_id))
