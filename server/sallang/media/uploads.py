"""Accepts a teacher's photo or video."""

import shutil
from pathlib import Path
from typing import IO
from uuid import UUID

from sallang.core.adapters import get_adapters
from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.storage import flush_directory, open_file_directory
from sallang.core.tasks import enqueue_after_commit
from sallang.core.transactions import transaction
from sallang.images.containers import is_video_container
from sallang.images.processing import MEBIBYTE, ProcessedImage, process_photo
from sallang.images.service import store_image
from sallang.media.models import Media, MediaKind, MediaStatus, VideoJob
from sallang.media.schemas import MediaUpload
from sallang.media.tags import add_tags, get_checked_in_booking_ids
from sallang.media.tasks import ORIGINAL_FILE_NAME, process_video
from sallang.media.video_inspection import inspect_video


def store_gallery_image(uploader_id: UUID, image: ProcessedImage) -> str:
    stored_file = store_image(uploader_id, image, is_gallery_file=True)
    stored_file.was_attached = True
    return stored_file.key


def store_photo(uploader_id: UUID, stream: IO[bytes]) -> Media:
    image = get_adapters().image_executor.submit(process_photo, stream).result()
    storage_key = store_gallery_image(uploader_id, image)
    return Media(storage_key=storage_key, kind=MediaKind.PHOTO, status=MediaStatus.READY)


def write_original(stream: IO[bytes], directory: Path) -> None:
    stream.seek(0)
    with (directory / ORIGINAL_FILE_NAME).open("wb") as original:
        shutil.copyfileobj(stream, original, MEBIBYTE)
    flush_directory(directory)


def store_video(uploader_id: UUID, stream: IO[bytes]) -> Media:
    executor = get_adapters().image_executor
    video = executor.submit(inspect_video, stream).result()
    storage_key = store_gallery_image(uploader_id, video.poster)
    with open_file_directory(storage_key) as directory:
        executor.submit(write_original, stream, directory).result()
    db.session.add(VideoJob(storage_key=storage_key, lease_expires_at=get_current_time()))
    enqueue_after_commit(process_video, storage_key)
    return Media(
        storage_key=storage_key,
        kind=MediaKind.VIDEO,
        status=MediaStatus.PROCESSING,
        duration_sec=video.duration_sec,
    )


def store_upload(uploader_id: UUID, upload: MediaUpload) -> str:
    """Store the file, tag it with `upload.dog_ids`, and return its storage key."""
    # Refuse before decoding, then release the connection. `add_tags` checks again.
    with transaction():
        get_checked_in_booking_ids(upload.dog_ids)
    stream = upload.file.stream
    store_file = store_video if is_video_container(stream) else store_photo
    template = store_file(uploader_id, stream)
    template.uploader_id = uploader_id
    template.batch_id = upload.batch_id
    template.created_at = get_current_time()
    add_tags(template, upload.dog_ids)
    return template.storage_key
