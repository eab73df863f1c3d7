"""Stores uploads, and attaches them to the rows that show them."""

from collections.abc import Collection
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import bindparam, update

from sallang.core.adapters import get_adapters
from sallang.core.database import db
from sallang.core.errors import InvalidInputError
from sallang.core.storage import (
    FileVariant,
    delete_file_directory,
    flush_directory,
    open_file_directory,
)
from sallang.core.transactions import run_after_rollback, transaction
from sallang.images.models import StoredFile
from sallang.images.processing import ProcessedImage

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


def add_stored_file(
    uploader_id: UUID, image: ProcessedImage, *, is_gallery_file: bool = False
) -> StoredFile:
    stored_file = StoredFile(
        key=uuid4().hex,
        uploader_id=uploader_id,
        is_gallery_file=is_gallery_file,
        width=image.width,
        height=image.height,
        thumbhash=image.thumbhash,
    )
    db.session.add(stored_file)
    db.session.flush()
    return stored_file


def write_image_files(storage_key: str, image: ProcessedImage) -> None:
    run_after_rollback(partial(delete_file_directory, storage_key))
    with open_file_directory(storage_key) as directory:
        (directory / FileVariant.DISPLAY).write_bytes(image.display)
        (directory / FileVariant.THUMBNAIL).write_bytes(image.thumbnail)


def store_image(
    uploader_id: UUID, image: ProcessedImage, *, is_gallery_file: bool = False
) -> StoredFile:
    """Commit the row before writing the files, so that the cleanup finds them after a crash."""
    with transaction():
        stored_file = add_stored_file(uploader_id, image, is_gallery_file=is_gallery_file)
    write_image_files(stored_file.key, image)
    with open_file_directory(stored_file.key) as directory:
        get_adapters().image_executor.submit(flush_directory, directory).result()
    return stored_file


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
