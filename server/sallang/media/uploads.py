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
from sallang.images.service import insert_stored_file, store_photo, write_image_files
from sallang.media.models import Media, MediaKind, MediaStatus, VideoJob
from sallang.media.schemas import MediaItem, MediaUpload
from sallang.media.tags import add_tags
from sallang.media.tasks import ORIGINAL_FILE_NAME, process_video
from sallang.media.video_inspection import inspect_video


def store_gallery_photo(uploader_id: UUID, stream: IO[bytes]) -> Media:
    stored_file = store_photo(uploader_id, stream, is_gallery_file=True)
    return Media(storage_key=stored_file.key, kind=MediaKind.PHOTO, status=MediaStatus.READY)


def write_video_files(stream: IO[bytes], poster: ProcessedImage, directory: Path) -> None:
    write_image_files(directory, poster)
    stream.seek(0)
    with (directory / ORIGINAL_FILE_NAME).open("wb") as original:
        shutil.copyfileobj(stream, original, MEBIBYTE)
    flush_directory(directory)


def store_video(uploader_id: UUID, stream: IO[bytes]) -> Media:
    executor = get_adapters().image_executor
    video = executor.submit(inspect_video, stream).result()
    storage_key = reserve_storage_key()
    with open_file_directory(storage_key) as directory:
        executor.submit(write_video_files, stream, video.poster, directory).result()
    insert_stored_file(storage_key, uploader_id, video.poster, is_gallery_file=True)
    db.session.add(VideoJob(storage_key=storage_key, lease_expires_at=get_current_time()))
    enqueue_after_commit(process_video, storage_key)
    return Media(
        storage_key=storage_key,
        kind=MediaKind.VIDEO,
        status=MediaStatus.PROCESSING,
        duration_sec=video.duration_sec,
    )


def store_upload(uploader_id: UUID, upload: MediaUpload) -> list[MediaItem]:
    """Store the file, tag it with `upload.dog_ids`, and return one item per dog."""
    stream = upload.file.stream
    store_file = store_video if is_video_container(stream) else store_gallery_photo
    template = store_file(uploader_id, stream)
    template.uploader_id = uploader_id
    template.batch_id = upload.batch_id
    template.created_at = get_current_time()
    return add_tags(template, upload.dog_ids)
