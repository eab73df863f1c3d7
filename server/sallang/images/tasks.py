"""Deletes stored files that no row refers to."""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Text, any_, delete, exists, literal, or_, select

from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.storage import delete_file_directory
from sallang.core.tasks import define_task, enqueue_after_commit
from sallang.images.models import StoredFile
from sallang.images.reservations import delete_reservations_before

UNATTACHED_RETENTION = timedelta(hours=24)


def list_referencing_columns() -> list[ColumnElement[Any]]:
    return [
        foreign_key.parent
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == f"{StoredFile.__tablename__}.key"
    ]


@define_task(schedule=timedelta(hours=1))
def delete_unreferenced_files(keys: list[str] | None = None) -> None:
    """Check `keys`, or every file. The rows go last, so an interrupted run is repeated."""
    is_attachment_pending = ~or_(
        StoredFile.was_attached,
        StoredFile.uploader_id.is_(None),
        StoredFile.created_at < get_current_time() - UNATTACHED_RETENTION,
    )
    unreferenced_keys = (
        select(StoredFile.key)
        .where(~is_attachment_pending)
        .where(
            *(~exists().where(column == StoredFile.key) for column in list_referencing_columns())
        )
        .with_for_update(skip_locked=True)
    )
    if keys is not None:
        unreferenced_keys = unreferenced_keys.where(
            StoredFile.key == any_(literal(keys, ARRAY(Text)))
        )
    statement = delete(StoredFile).where(StoredFile.key.in_(unreferenced_keys))
    for key in db.session.scalars(statement.returning(StoredFile.key)):
        delete_file_directory(key)


@define_task(schedule=timedelta(hours=1))
def delete_unfinished_uploads() -> None:
    delete_reservations_before(get_current_time() - UNATTACHED_RETENTION)


def enqueue_file_cleanup(keys: Iterable[str | None]) -> None:
    """Call in the transaction that deletes or replaces references to `keys`."""
    if known_keys := [key for key in keys if key]:
        enqueue_after_commit(delete_unreferenced_files, known_keys)
