"""Stores uploads, and attaches them to the rows that show them."""

from collections.abc import Collection
from pathlib import Path
from typing import IO
from uuid import UUID

from sqlalchemy import bindparam, insert, update

from sallang.core.adapters import get_adapters
from sallang.core.database import db
from sallang.core.errors import InvalidInputError
from sallang.core.storage import FileVariant, flush_before_commit, open_file_directory
from sallang.images.models import StoredFile
from sallang.images.processing import ProcessedImage, process_photo
from sallang.images.reservations import reserve_storage_key

INSERT_STORED_FILE = insert(StoredFile)
MARK_IMAGES_ATTACHED = (
    update(StoredFile)
    .where(
        StoredFile.key.in_(bindparam("keys", expanding=True)),
        StoredFile.uploader_id == bindparam("user_id"),
        ~StoredFile.is_gallery_file,
    )
    .values(was_attached=True)
    .returning(StoredFile.key)
    .execution_options(synchronize_session=False)
)


def write_image_files(directory: Path, image: ProcessedImage) -> None:
    (directory / FileVariant.DISPLAY).write_bytes(image.display)
    (directory / FileVariant.THUMBNAIL).write_bytes(image.thumbnail)


def write_photo(stream: IO[bytes], directory: Path) -> ProcessedImage:
    image = process_photo(stream)
    write_image_files(directory, image)
    return image


def insert_stored_file(storage_key: str, uploader_id: UUID, image: ProcessedImage) -> StoredFile:
    """Return an object that is not in the session."""
    columns = {
        "key": storage_key,
        "uploader_id": uploader_id,
        "width": image.width,
        "height": image.height,
        "thumbhash": image.thumbhash,
    }
    db.session.connection().execute(INSERT_STORED_FILE, columns)
    return StoredFile(**columns)


def store_photo_files(stream: IO[bytes]) -> tuple[str, ProcessedImage]:
    """Return the new storage key and the image. The caller inserts the `StoredFile`."""
    storage_key = reserve_storage_key()
    with open_file_directory(storage_key) as directory:
        image = get_adapters().image_executor.submit(write_photo, stream, directory).result()
        flush_before_commit(directory)
    return storage_key, image


def store_photo(uploader_id: UUID, stream: IO[bytes]) -> StoredFile:
    storage_key, image = store_photo_files(stream)
    return insert_stored_file(storage_key, uploader_id, image)


def attach_images(
    user_id: UUID,
    keys: Collection[str | None],
    *,
    current_keys: Collection[str | None] = (),
    field: str | None = None,
) -> None:
    """Call before saving `keys` in a row. Each must be the user's upload or in `current_keys`."""
    new_keys = set(keys) - {None, *current_keys}
    if not new_keys:
        return
    parameters = {"keys": list(new_keys), "user_id": user_id}
    unknown_keys = new_keys - set(db.session.scalars(MARK_IMAGES_ATTACHED, parameters))
    if unknown_keys:
        raise InvalidInputError(
            "unknown_image", f"user {user_id} has no upload with key {unknown_keys}", field=field
        )
