"""Tags uploads with dogs, and notifies the dogs' members."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from sallang.bookings.models import Booking, BookingStatus, has_status
from sallang.core.database import db, fetch_rows
from sallang.core.errors import ConflictError, NotFoundError
from sallang.images.models import StoredFile
from sallang.images.tasks import enqueue_file_cleanup
from sallang.media.models import Media, MediaStatus
from sallang.notifications.recipients import DOG_MEMBERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType

# A dog that is groomed during a stay has two bookings. The stay starts first and sorts last.
SELECT_CHECKED_IN_BOOKINGS = (
    select(Booking.dog_id, Booking.id)
    .where(has_status(BookingStatus.CHECKED_IN))
    .where(Booking.dog_id.in_(bindparam("dog_ids", expanding=True)))
    .order_by(Booking.start_at.desc())
)


def get_checked_in_booking_ids(dog_ids: Collection[UUID]) -> dict[UUID, UUID]:
    """Map each dog's id to its booking's id, or refuse if any dog is not checked in."""
    rows = fetch_rows(SELECT_CHECKED_IN_BOOKINGS, {"dog_ids": list(dog_ids)})
    booking_ids = {row.dog_id: row.id for row in rows}
    if absent_ids := [str(dog_id) for dog_id in dog_ids if dog_id not in booking_ids]:
        raise ConflictError("dog_not_checked_in", "Dog not checked in", {"dogIds": absent_ids})
    return booking_ids


def notify_members(media_rows: Sequence[Media]) -> None:
    # A fixed order prevents a deadlock between concurrent uploads of one batch.
    for media in sorted(media_rows, key=lambda row: row.dog_id):
        if media.status == MediaStatus.READY:
            notify_users(
                DOG_MEMBERS,
                NotificationType.MEDIA_ADDED,
                dog_id=media.dog_id,
                deduplication_key=f"media:{media.batch_id or media.storage_key}:{media.dog_id}",
            )


def add_tags(template: Media, dog_ids: Collection[UUID]) -> None:
    """Insert a copy of `template` for each of `dog_ids`."""
    media_rows = [
        Media(
            dog_id=dog_id,
            booking_id=booking_id,
            uploader_id=template.uploader_id,
            kind=template.kind,
            status=template.status,
            storage_key=template.storage_key,
            batch_id=template.batch_id,
            duration_sec=template.duration_sec,
            created_at=template.created_at,
        )
        for dog_id, booking_id in get_checked_in_booking_ids(dog_ids).items()
    ]
    db.session.add_all(media_rows)
    db.session.flush()
    notify_members(media_rows)


def lock_upload(storage_key: str) -> Sequence[Media]:
    """Serialize changes to one upload's rows, and return them."""
    db.session.get(StoredFile, storage_key, with_for_update={"key_share": True})
    return db.session.scalars(select(Media).filter_by(storage_key=storage_key)).all()


def get_storage_key(media_id: UUID) -> str:
    storage_key = db.session.scalar(select(Media.storage_key).filter_by(id=media_id))
    if storage_key is None:
        raise NotFoundError("media", media_id)
    return storage_key


def replace_tags(storage_key: str, dog_ids: Collection[UUID]) -> None:
    """A dog that is already tagged keeps its row, also after its check-out."""
    media_rows = lock_upload(storage_key)
    if not media_rows:
        raise NotFoundError("upload", storage_key)
    if new_dog_ids := set(dog_ids) - {media.dog_id for media in media_rows}:
        add_tags(media_rows[0], new_dog_ids)
    db.session.execute(
        delete(Media).where(Media.storage_key == storage_key, Media.dog_id.not_in(dog_ids))
    )


def delete_upload(storage_key: str) -> None:
    replace_tags(storage_key, [])
    enqueue_file_cleanup([storage_key])
