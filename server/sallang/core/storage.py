"""Files on the server's disk. Each storage key names one directory."""

import logging
import os
import shutil
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, suppress
from enum import StrEnum
from pathlib import Path

from sallang.core.adapters import get_adapters, get_settings
from sallang.core.errors import ServiceUnavailableError
from sallang.core.transactions import run_before_commit

logger = logging.getLogger(__name__)


class FileVariant(StrEnum):
    """The files that are served. For a video, `DISPLAY` and `THUMBNAIL` hold its poster."""

    DISPLAY = "display.jpg"
    THUMBNAIL = "thumbnail.webp"
    VIDEO = "video.mp4"


def get_file_directory(storage_key: str) -> Path:
    return get_settings().media_directory.absolute() / storage_key[:2] / storage_key


@contextmanager
def translate_disk_error(directory: Path) -> Iterator[None]:
    """Report a full or read-only disk as 503."""
    try:
        yield
    except OSError as error:
        logger.error("cannot write to %s", directory, exc_info=error)
        raise ServiceUnavailableError(
            "storage_unavailable", "MEDIA_DIRECTORY is not writable"
        ) from error


@contextmanager
def open_directory(directory: Path) -> Iterator[Path]:
    """Create `directory` and yield it for writing."""
    with translate_disk_error(directory):
        directory.mkdir(parents=True, exist_ok=True)
        yield directory


def open_file_directory(storage_key: str) -> AbstractContextManager[Path]:
    return open_directory(get_file_directory(storage_key))


def flush_file(path: Path) -> None:
    """Make a file, or a directory's entries, durable."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def flush_directory(directory: Path) -> None:
    for path in directory.iterdir():
        flush_file(path)


def rename_durably(source_path: Path, target_path: Path) -> None:
    flush_file(source_path)
    source_path.replace(target_path)
    flush_file(target_path.parent)


def flush_before_commit(directory: Path) -> None:
    """Flush small files concurrently with the transaction's statements. The commit waits."""
    flush = get_adapters().flush_executor.submit(flush_directory, directory)

    def wait_for_flush() -> None:
        with translate_disk_error(directory):
            flush.result()

    run_before_commit(wait_for_flush)


def delete_file_directory(storage_key: str) -> None:
    with suppress(FileNotFoundError, NotADirectoryError):
        shutil.rmtree(get_file_directory(storage_key))
