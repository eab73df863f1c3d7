from uuid import UUID

from sqlalchemy import CompoundSelect, bindparam, delete, func, select, union_all

from sallang.bookings.ownership import release_dog_bookings
from sallang.core.database import fetch_rows
from sallang.dogs.models import Dog
from sallang.images.tasks import enqueue_file_cleanup
from sallang.media.models import Media
from sallang.posts.models import Post, PostImage

SELECT_DOG_FILE_KEYS: CompoundSelect[str | None] = union_all(
    select(Media.storage_key).where(Media.dog_id == bindparam("dog_id")),
    select(PostImage.image_key).join(Post).where(Post.dog_id == bindparam("dog_id")),
)
# RETURNING is evaluated before the foreign keys cascade.
DELETE_DOG = (
    delete(Dog)
    .where(Dog.id == bindparam("dog_id"))
    .returning(Dog.photo_key, func.array(SELECT_DOG_FILE_KEYS.scalar_subquery()))
)


def delete_dog_rows(dog_id: UUID) -> None:
    """Delete the dog and, after the commit, the files that only its rows referred to."""
    for photo_key, file_keys in fetch_rows(DELETE_DOG, {"dog_id": dog_id}):
        enqueue_file_cleanup([photo_key, *file_keys])


def delete_dog(dog_id: UUID, actor_id: UUID) -> None:
    """Cancel the dog's open bookings and delete it with its diary, care records and media.

    Raises `dog_checked_in` while it is in care. The caller has checked access and has not locked
    the dog, because bookings are locked first.
    """
    release_dog_bookings(dog_id, actor_id)
    delete_dog_rows(dog_id)
