"""Converts videos. A job is leased, so one whose message or worker was lost is picked up again."""

import logging
from collections.abc import Callable
from datetime import timedelta
from functools import partial
from pathlib import Path
from uuid import uuid4

import av
from sqlalchemy import delete, select, update

from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.errors import InvalidInputError, ServiceUnavailableError
from sallang.core.storage import (
    FileVariant,
    get_file_directory,
    open_file_directory,
    rename_durably,
)
from sallang.core.tasks import VIDEO_QUEUE, define_task, enqueue_after_commit
from sallang.core.transactions import run_after_commit, transaction
from sallang.images.tasks import enqueue_file_cleanup
from sallang.media.models import MediaStatus, VideoJob
from sallang.media.tags import lock_upload, notify_members
from sallang.media.video_conversion import convert_video

logger = logging.getLogger(__name__)

ORIGINAL_FILE_NAME = "original"
LEASE_DURATION = timedelta(seconds=60)
LEASE_RENEWAL_INTERVAL = timedelta(seconds=15)
# Stops a file that crashes its worker from doing so forever.
MAX_ATTEMPT_COUNT = 5


def claim_job(storage_key: str) -> int | None:
    """Return the attempt's number, or `None` if the job is finished or leased to another worker."""
    now = get_current_time()
    with transaction():
        return db.session.scalar(
            update(VideoJob)
            .where(VideoJob.storage_key == storage_key, VideoJob.lease_expires_at <= now)
            .values(attempt_count=VideoJob.attempt_count + 1, lease_expires_at=now + LEASE_DURATION)
            .returning(VideoJob.attempt_count)
        )


def update_job(storage_key: str, **columns: object) -> None:
    with transaction():
        db.session.execute(update(VideoJob).filter_by(storage_key=storage_key).values(columns))


def create_lease_renewer(storage_key: str) -> Callable[[], None]:
    renewed_at = get_current_time()

    def renew_lease() -> None:
        nonlocal renewed_at
        if get_current_time() - renewed_at >= LEASE_RENEWAL_INTERVAL:
            renewed_at = get_current_time()
            update_job(storage_key, lease_expires_at=renewed_at + LEASE_DURATION)

    return renew_lease


def write_playable_video(storage_key: str) -> MediaStatus:
    with open_file_directory(storage_key) as directory:
        partial_path = directory / f"{uuid4().hex}.partial"
        try:
            convert_video(
                directory / ORIGINAL_FILE_NAME, partial_path, create_lease_renewer(storage_key)
            )
            rename_durably(partial_path, directory / FileVariant.VIDEO)
        except (av.FFmpegError, InvalidInputError, FileNotFoundError) as error:
            # Any other OSError is a fault of the disk, which `open_file_directory` reports.
            if isinstance(error, OSError) and not isinstance(error, FileNotFoundError):
                raise
            logger.exception("video %s cannot be converted", storage_key)
            return MediaStatus.FAILED
        finally:
            partial_path.unlink(missing_ok=True)
    return MediaStatus.READY


def delete_working_files(directory: Path) -> None:
    for path in [directory / ORIGINAL_FILE_NAME, *directory.glob("*.partial")]:
        path.unlink(missing_ok=True)


def finish_job(storage_key: str, status: MediaStatus) -> None:
    media_rows = lock_upload(storage_key)
    statement = delete(VideoJob).filter_by(storage_key=storage_key).returning(VideoJob.storage_key)
    if db.session.scalar(statement) is None:  # Another worker finished first.
        return
    for media in media_rows:
        media.status = status
    notify_members(media_rows)
    run_after_commit(partial(delete_working_files, get_file_directory(storage_key)))
    if not media_rows:
        enqueue_file_cleanup([storage_key])


@define_task(queue=VIDEO_QUEUE)
def process_video(storage_key: str) -> None:
    attempt_number = claim_job(storage_key)
    if attempt_number is None:
        return
    if attempt_number > MAX_ATTEMPT_COUNT:
        finish_job(storage_key, MediaStatus.FAILED)
        return
    try:
        finish_job(storage_key, write_playable_video(storage_key))
    except ServiceUnavailableError:
        # A full disk is not the file's fault. The job runs again when its lease expires.
        update_job(storage_key, attempt_count=attempt_number - 1)


@define_task(schedule=timedelta(seconds=30))
def enqueue_unleased_videos() -> None:
    statement = select(VideoJob.storage_key).where(VideoJob.lease_expires_at <= get_current_time())
    for storage_key in db.session.scalars(statement):
        enqueue_after_commit(process_video, storage_key)
