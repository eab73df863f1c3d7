from uuid import UUID

from sqlalchemy import CompoundSelect, bindparam, delete, select, union_all

from sallang.bookings.ownership import release_dog_bookings
from sallang.core.database import db
from sallang.dogs.models import Dog
from sallang.images.tasks import enqueue_file_cleanup
from sallang.media.models import Media
from sallang.posts.models import Post, PostImage

SELECT_DOG_FILE_KEYS: CompoundSelect[str | None] = union_all(
    select(Dog.photo_key).where(Dog.id == bindparam("dog_id")),
    select(Media.storage_key).where(Media.dog_id == bindparam("dog_id")),
    select(PostImage.image_key).join(Post).where(Post.dog_id == bindparam("dog_id")),
)
DELETE_DOG = delete(Dog).where(Dog.id == bindparam("dog_id"))


def delete_dog_rows(dog_id: UUID) -> None:
    """Delete the dog and, after the commit, the files that only its rows referred to."""
    enqueue_file_cleanup(db.session.scalars(SELECT_DOG_FILE_KEYS, {"dog_id": dog_id}))
    db.session.connection().execute(DELETE_DOG, {"dog_id": dog_id})


def delete_dog(dog_id: UUID, actor_id: UUID) -> None:
    """Cancel the dog's open bookings and delete it with its diary, care records and media.

    Raises `dog_checked_in` while it is in care. The caller has checked access and has not locked
    the dog, because bookings are locked first.
    """
    release_dog_bookings(dog_id, actor_id)
    delete_dog_rows(dog_id)
