"""Which dogs may appear on Today's Friends."""

from uuid import UUID

from sqlalchemy import DateTime, and_, any_, bindparam, func, or_, select

from sallang.bookings.models import Booking, BookingStatus, has_status, is_checked_out_since
from sallang.core.clock import get_venue_date, to_venue_instant
from sallang.core.database import db, fetch_rows
from sallang.core.errors import ConflictError, InvalidInputError
from sallang.dogs.access import get_visible_dog
from sallang.dogs.models import Dog
from sallang.posts.feed import POST_DOG_COLUMNS, build_post_dog
from sallang.posts.schemas import PostDog
from sallang.users.access import CurrentUser

DAY_START = bindparam("day_start", type_=DateTime(timezone=True))
VISITING_DOG_IDS = select(Booking.dog_id).where(
    or_(
        has_status(BookingStatus.CHECKED_IN),
        and_(has_status(BookingStatus.COMPLETED), is_checked_out_since(DAY_START)),
    )
)
SELECT_VISIT = VISITING_DOG_IDS.where(Booking.dog_id == bindparam("dog_id")).limit(1)
SELECT_VISITOR_DOGS = (
    select(*POST_DOG_COLUMNS)
    .where(Dog.id == any_(func.array(VISITING_DOG_IDS.scalar_subquery())), Dog.allows_visitor_posts)
    .order_by(Dog.name, Dog.id)
)


def list_visitor_dogs() -> list[PostDog]:
    parameters = {"day_start": to_venue_instant(get_venue_date())}
    return [build_post_dog(row) for row in fetch_rows(SELECT_VISITOR_DOGS, parameters)]


def require_visitor_dog(dog: Dog) -> None:
    parameters = {"dog_id": dog.id, "day_start": to_venue_instant(get_venue_date())}
    if db.session.scalar(SELECT_VISIT, parameters) is None:
        raise ConflictError("dog_not_checked_in", f"dog {dog.id} was not checked in today")
    if not dog.allows_visitor_posts:
        raise ConflictError(
            "visitor_posts_not_allowed", f"allowsVisitorPosts of dog {dog.id} is false"
        )


def authorize_friends_post(user: CurrentUser, dog_id: UUID) -> bool:
    """Return True for a visitor post by staff, and False for a post of the user's own dog."""
    dog, member_role = get_visible_dog(user, dog_id, lock=True)
    if dog.is_virtual:
        raise InvalidInputError("post_dog_required", f"dog {dog_id} is virtual", field="dogId")
    if member_role is None:
        require_visitor_dog(dog)
    return member_role is None
