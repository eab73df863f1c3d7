"""Files on the server's disk and their signed URLs. Each storage key names one directory."""

import hashlib
import hmac
import logging
import os
import shutil
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, suppress
from enum import StrEnum
from functools import cache, lru_cache
from pathlib import Path

from itsdangerous import Signer
from itsdangerous.signer import SigningAlgorithm

from sallang.core.adapters import get_adapters, get_settings
from sallang.core.clock import get_current_time
from sallang.core.errors import ServiceUnavailableError
from sallang.core.transactions import run_before_commit

logger = logging.getLogger(__name__)

# A URL stays the same for one interval, so that caches work, and is valid for one more.
URL_INTERVAL_SEC = 3600
SIGNATURE_BYTES = 18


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
    executor = get_adapters().flush_executor
    flushes = [executor.submit(flush_file, path) for path in directory.iterdir()]

    def wait_for_flushes() -> None:
        with translate_disk_error(directory):
            for flush in flushes:
                flush.result()

    run_before_commit(wait_for_flushes)


def delete_file_directory(storage_key: str) -> None:
    with suppress(FileNotFoundError, NotADirectoryError):
        shutil.rmtree(get_file_directory(storage_key))


class Blake2Algorithm(SigningAlgorithm):
    """Keyed BLAKE2 is a MAC that costs a fifth of HMAC, and a gallery page signs 120 URLs."""

    def get_signature(self, key: bytes, value: bytes) -> bytes:
        return hashlib.blake2s(value, key=key, digest_size=SIGNATURE_BYTES).digest()


@cache
def get_signer(secret_key: str) -> Signer:
    """Derive the key here, since a `Signer` would otherwise derive it for every signature."""
    key = hmac.digest(secret_key.encode(), b"files", "sha256")
    return Signer(key, key_derivation="none", algorithm=Blake2Algorithm())


def build_file_path(storage_key: str, variant: str, expires_at: int) -> str:
    return f"/files/{storage_key}/{variant}?expires={expires_at}"


@lru_cache(maxsize=8192)
def build_signed_path(secret_key: str, storage_key: str, variant: str, expires_at: int) -> str:
    path = build_file_path(storage_key, variant, expires_at)
    return f"{path}&signature={get_signer(secret_key).get_signature(path).decode()}"


def build_file_url(storage_key: str, variant: FileVariant) -> str:
    settings = get_settings()
    expires_at = (int(get_current_time().timestamp()) // URL_INTERVAL_SEC + 2) * URL_INTERVAL_SEC
    secret_key = settings.secret_key.get_secret_value()
    return settings.public_url + build_signed_path(secret_key, storage_key, variant, expires_at)


def build_display_url(storage_key: str) -> str:
    return build_file_url(storage_key, FileVariant.DISPLAY)


def build_thumbnail_url(storage_key: str) -> str:
    return build_file_url(storage_key, FileVariant.THUMBNAIL)


def is_signature_valid(storage_key: str, variant: str, expires_at: int, signature: str) -> bool:
    signer = get_signer(get_settings().secret_key.get_secret_value())
    expected_signature = signer.get_signature(build_file_path(storage_key, variant, expires_at))
    return hmac.compare_digest(expected_signature, signature.encode())
