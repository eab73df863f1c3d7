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
from sallang.images.containers import is_video_container
from sallang.images.processing import MEBIBYTE, ProcessedImage
from sallang.images.reservations import reserve_storage_key
from sallang.images.service import store_photo_files, write_image_files
from sallang.media.models import Media, MediaKind, MediaStatus, VideoJob
from sallang.media.schemas import MediaItem, MediaUpload
from sallang.media.tags import insert_upload
from sallang.media.tasks import ORIGINAL_FILE_NAME, process_video
from sallang.media.video_inspection import inspect_video


def build_template(storage_key: str, image: ProcessedImage, **columns: object) -> Media:
    return Media(
        storage_key=storage_key,
        thumbhash=image.thumbhash,
        width=image.width,
        height=image.height,
        created_at=get_current_time(),
        **columns,
    )


def store_gallery_photo(stream: IO[bytes]) -> Media:
    storage_key, image = store_photo_files(stream)
    return build_template(storage_key, image, kind=MediaKind.PHOTO, status=MediaStatus.READY)


def write_video_files(stream: IO[bytes], poster: ProcessedImage, directory: Path) -> None:
    write_image_files(directory, poster)
    stream.seek(0)
    with (directory / ORIGINAL_FILE_NAME).open("wb") as original:
        shutil.copyfileobj(stream, original, MEBIBYTE)
    flush_directory(directory)


def store_video(stream: IO[bytes]) -> Media:
    executor = get_adapters().image_executor
    video = executor.submit(inspect_video, stream).result()
    storage_key = reserve_storage_key()
    with open_file_directory(storage_key) as directory:
        executor.submit(write_video_files, stream, video.poster, directory).result()
    return build_template(
        storage_key,
        video.poster,
        kind=MediaKind.VIDEO,
        status=MediaStatus.PROCESSING,
        duration_sec=video.duration_sec,
    )


def enqueue_conversion(storage_key: str) -> None:
    db.session.add(VideoJob(storage_key=storage_key, lease_expires_at=get_current_time()))
    enqueue_after_commit(process_video, storage_key)


def store_upload(uploader_id: UUID, upload: MediaUpload) -> list[MediaItem]:
    """Store the file, tag it with `upload.dog_ids`, and return one item per dog."""
    stream = upload.file.stream
    store_file = store_video if is_video_container(stream) else store_gallery_photo
    template = store_file(stream)
    template.uploader_id = uploader_id
    template.batch_id = upload.batch_id
    items = insert_upload(template, upload.dog_ids)
    if template.kind == MediaKind.VIDEO:
        enqueue_conversion(template.storage_key)
    return items
