"""Records the storage keys whose files may exist before their `StoredFile` row is committed.

A reservation is an empty file named `<Unix time>-<key>`. It outlives its transaction only if the
process is killed or the outcome of the commit is unknown.
"""

from datetime import datetime
from functools import partial
from pathlib import Path
from uuid import uuid4

from sallang.core.adapters import get_settings
from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.storage import delete_file_directory, open_directory
from sallang.core.transactions import run_after_commit, run_after_rollback
from sallang.images.models import StoredFile


def get_reservation_directory() -> Path:
    return get_settings().media_directory.absolute() / "reservations"


def reserve_storage_key() -> str:
    """Return a new key, whose files are deleted unless the current transaction commits."""
    storage_key = uuid4().hex
    with open_directory(get_reservation_directory()) as directory:
        path = directory / f"{int(get_current_time().timestamp())}-{storage_key}"
        path.touch()
    run_after_commit(path.unlink)
    run_after_rollback(partial(delete_file_directory, storage_key))
    run_after_rollback(path.unlink)
    return storage_key


def delete_reservations_before(cutoff: datetime) -> None:
    """Also delete the files of each reserved key that has no row."""
    for path in get_reservation_directory().glob("[0-9]*-*"):
        reserved_at_sec, storage_key = path.name.split("-")
        if int(reserved_at_sec) >= cutoff.timestamp():
            continue
        if db.session.get(StoredFile, storage_key) is None:
            delete_file_directory(storage_key)
        path.unlink(missing_ok=True)
