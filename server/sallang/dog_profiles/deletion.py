from uuid import UUID

from sqlalchemy import delete

from sallang.bookings.ownership import release_dog_bookings
from sallang.core.database import db
from sallang.dogs.models import Dog
from sallang.images.tasks import enqueue_file_cleanup


def delete_dog(dog_id: UUID, actor_id: UUID) -> None:
    """Cancel the dog's open bookings and delete it with its diary, care records and media.

    Raises `dog_checked_in` while it is in care. The caller has checked access and has not locked
    the dog, because bookings are locked first.
    """
    release_dog_bookings(dog_id, actor_id)
    db.session.execute(delete(Dog).where(Dog.id == dog_id))
    enqueue_file_cleanup()
