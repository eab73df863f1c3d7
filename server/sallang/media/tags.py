"""Tags uploads with dogs, and notifies the dogs' members."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Executable, Uuid, any_, bindparam, delete, func, insert, select, true
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on
from sqlalchemy.orm import aliased

from sallang.bookings.models import Booking, BookingStatus, has_status
from sallang.core.database import db, fetch_rows
from sallang.core.errors import ConflictError, NotFoundError
from sallang.images.models import StoredFile
from sallang.images.tasks import enqueue_file_cleanup
from sallang.media.models import Media, MediaStatus
from sallang.media.queries import build_media_item, select_items
from sallang.media.schemas import MediaItem
from sallang.notifications.recipients import DOG_MEMBERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType

# By column name, the values that all tags of one upload share.
SHARED_VALUES = {
    column.name: bindparam(f"new_{column.name}", type_=column.type)
    for column in Media.__table__.columns
    if column.name not in ("id", "dog_id", "booking_id")
}
# A dog that is groomed during a stay has two bookings, of which the stay starts first.
SELECT_NEW_TAGS = (
    select(func.gen_random_uuid(), Booking.dog_id, Booking.id, *SHARED_VALUES.values())
    .where(has_status(BookingStatus.CHECKED_IN))
    .where(Booking.dog_id == any_(bindparam("dog_ids", type_=ARRAY(Uuid))))
    .ext(distinct_on(Booking.dog_id))
    .order_by(Booking.dog_id, Booking.start_at)
)
NewTag = aliased(
    Media,
    insert(Media)
    .from_select(["id", "dog_id", "booking_id", *SHARED_VALUES], SELECT_NEW_TAGS)
    .returning(Media)
    .cte("new_tags"),
)
INSERT_TAGS = select_items(NewTag).add_columns(NewTag.batch_id)
FILE_COLUMN_NAMES = ("uploader_id", "thumbhash", "width", "height", "created_at")
INSERT_FILE_AND_TAGS = INSERT_TAGS.add_cte(
    insert(StoredFile)
    .values(key=SHARED_VALUES["storage_key"], is_gallery_file=true(), was_attached=true())
    .values({name: SHARED_VALUES[name] for name in FILE_COLUMN_NAMES})
    .cte("new_file")
)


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


def insert_tags(
    statement: Executable, template: Media, dog_ids: Collection[UUID]
) -> list[MediaItem]:
    """Insert a copy of `template` for each of `dog_ids`, or refuse if any is not checked in."""
    values = {parameter.key: getattr(template, name) for name, parameter in SHARED_VALUES.items()}
    media_rows = fetch_rows(statement, {**values, "dog_ids": list(dog_ids)})
    tagged_ids = {media.dog_id for media in media_rows}
    if absent_ids := [str(dog_id) for dog_id in dog_ids if dog_id not in tagged_ids]:
        raise ConflictError("dog_not_checked_in", "Dog not checked in", {"dogIds": absent_ids})
    notify_members(media_rows)
    return [build_media_item(row) for row in media_rows]


def insert_upload(template: Media, dog_ids: Collection[UUID]) -> list[MediaItem]:
    """Insert the `StoredFile` that `template` describes, and its tags."""
    return insert_tags(INSERT_FILE_AND_TAGS, template, dog_ids)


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
        insert_tags(INSERT_TAGS, media_rows[0], new_dog_ids)
    db.session.execute(
        delete(Media).where(Media.storage_key == storage_key, Media.dog_id.not_in(dog_ids))
    )


def delete_upload(storage_key: str) -> None:
    replace_tags(storage_key, [])
    enqueue_file_cleanup([storage_key])
