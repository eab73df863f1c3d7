"""Reads bookings, and builds their responses."""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, exists, func, not_, or_, select
from sqlalchemy.orm import aliased

from sallang.bookings.models import (
    OPEN_STATUSES,
    Booking,
    BookingEvent,
    BookingEventType,
    BookingStatus,
    has_status,
)
from sallang.bookings.rules import (
    can_undo_check_out,
    get_cancel_deadline,
    is_within_cancel_deadline,
)
from sallang.bookings.schemas import (
    BookingDetail,
    BookingListQuery,
    BookingPage,
    BookingResponse,
    BookingSummary,
    BookingTimelineEntry,
)
from sallang.core.clock import get_current_time
from sallang.core.database import db, fetch_rows, inline_constant
from sallang.core.errors import NotFoundError
from sallang.core.pagination import Paginator
from sallang.dogs.models import Dog, DogMember
from sallang.dogs.schemas import DOG_SUMMARY_COLUMNS, DogSummary, build_dog_summary
from sallang.pricing.rules import count_units
from sallang.users.access import CurrentUser
from sallang.users.models import User

HOME_BOOKING_COUNT = 3


class BookingWithDog(NamedTuple):
    booking: Booking
    dog: DogSummary | None


# Pass each row to `build_booking_summary`.
SELECT_BOOKING_SUMMARIES = select(
    Booking.id,
    Booking.group_id,
    Booking.service,
    Booking.start_at,
    Booking.end_at,
    Booking.status,
    Booking.estimate_krw,
    *DOG_SUMMARY_COLUMNS,
).outerjoin_from(Booking, Dog)

SELECT_MEMBER_DOG_IDS = select(DogMember.dog_id).where(DogMember.user_id == bindparam("user_id"))
# An array, unlike IN (subquery), lets PostgreSQL use an index for both sides of the OR.
IS_OF_USER = or_(
    Booking.dog_id == any_(func.array(SELECT_MEMBER_DOG_IDS.scalar_subquery())),
    Booking.user_id == bindparam("user_id"),
)
IS_UPCOMING = or_(
    has_status(BookingStatus.CHECKED_IN),
    and_(has_status(*OPEN_STATUSES), Booking.end_at > bindparam("now")),
)
# IS TRUE keeps PostgreSQL from also scanning the status index, which has every open booking.
SELECT_UPCOMING = SELECT_BOOKING_SUMMARIES.where(IS_OF_USER, IS_UPCOMING.is_(True))
SELECT_HOME_BOOKINGS = SELECT_UPCOMING.order_by(Booking.start_at, Booking.id).limit(
    inline_constant(HOME_BOOKING_COUNT)
)
PAGINATORS = {
    "upcoming": Paginator(SELECT_UPCOMING, Booking.start_at, Booking.id, is_descending=False),
    "past": Paginator(
        SELECT_BOOKING_SUMMARIES.where(IS_OF_USER, not_(IS_UPCOMING)), Booking.start_at, Booking.id
    ),
}

SELECT_BOOKINGS_WITH_DOG = select(Booking, *DOG_SUMMARY_COLUMNS).outerjoin_from(Booking, Dog)
IS_MEMBER = exists().where(
    DogMember.dog_id == Booking.dog_id, DogMember.user_id == bindparam("user_id")
)
SELECT_WITH_MEMBERSHIP = SELECT_BOOKINGS_WITH_DOG.add_columns(
    IS_MEMBER.correlate(Booking).label("is_member")
)

Guardian = aliased(User, name="guardian")
Booker = aliased(User, name="booker")
SELECT_DETAIL = (
    SELECT_WITH_MEMBERSHIP.add_columns(
        Guardian.display_name.label("guardian_name"), Booker.display_name.label("booker_name")
    )
    .outerjoin(Guardian, Guardian.id == Booking.user_id)
    .outerjoin(Booker, Booker.id == Booking.booked_by_id)
    .where(Booking.id == bindparam("booking_id"))
)
SELECT_TIMELINE = (
    select(
        BookingEvent.type,
        BookingEvent.reason,
        BookingEvent.created_at,
        User.display_name.label("actor_name"),
    )
    .outerjoin_from(BookingEvent, User)
    .where(BookingEvent.booking_id == bindparam("booking_id"))
    .order_by(BookingEvent.id)
)
SELECT_GROUP = SELECT_BOOKING_SUMMARIES.where(Booking.group_id == bindparam("group_id")).order_by(
    Booking.start_at, Dog.name, Booking.id
)


def build_optional_dog(row: Any) -> DogSummary | None:
    return build_dog_summary(row) if row.dog_id else None


def build_booking_with_dog(row: Any) -> BookingWithDog:
    return BookingWithDog(row.Booking, build_optional_dog(row))


def get_summary_fields(booking: Any, dog: DogSummary | None) -> dict[str, Any]:
    return {
        "id": booking.id,
        "group_id": booking.group_id,
        "dog": dog,
        "service": booking.service,
        "start_at": booking.start_at,
        "end_at": booking.end_at,
        "status": booking.status,
        "unit_count": count_units(booking.service, booking.start_at, booking.end_at),
        "estimate_krw": booking.estimate_krw,
    }


def build_booking_summary(row: Any) -> BookingSummary:
    return BookingSummary(**get_summary_fields(row, build_optional_dog(row)))


def build_booking_response(record: BookingWithDog, viewer: CurrentUser) -> BookingResponse:
    booking, dog = record
    now = get_current_time()
    is_owner = booking.user_id == viewer.id
    is_open = booking.status in OPEN_STATUSES
    return BookingResponse(
        **get_summary_fields(booking, dog),
        dog_id=booking.dog_id,
        user_id=booking.user_id,
        note=booking.note,
        voucher_id=booking.voucher_id,
        calculated_estimate=booking.calculated_estimate,
        adjustment_reason=booking.adjustment_reason,
        is_owner=is_owner,
        can_cancel=is_owner and is_open and is_within_cancel_deadline(booking.start_at, now),
        cancel_deadline_at=get_cancel_deadline(booking.start_at),
        can_undo_check_out=viewer.is_staff and can_undo_check_out(booking, now),
        created_at=booking.created_at,
        updated_at=booking.updated_at,
    )


def filter_visible_rows(rows: Sequence[Any], viewer: CurrentUser, resource_id: UUID) -> list[Any]:
    """Take rows of `SELECT_WITH_MEMBERSHIP`, and raise if the viewer may see none of them."""
    visible_rows = [
        row for row in rows if viewer.is_staff or row.is_member or row.Booking.user_id == viewer.id
    ]
    if not visible_rows:
        raise NotFoundError("booking", resource_id)
    return visible_rows


def list_group_bookings(group_id: UUID) -> list[BookingSummary]:
    rows = fetch_rows(SELECT_GROUP, {"group_id": group_id})
    return [build_booking_summary(row) for row in rows]


def get_booking_detail(viewer: CurrentUser, booking_id: UUID) -> BookingDetail:
    parameters = {"booking_id": booking_id, "user_id": viewer.id}
    rows = db.session.execute(SELECT_DETAIL, parameters).all()
    (row,) = filter_visible_rows(rows, viewer, booking_id)
    booking: Booking = row.Booking
    request_entry = BookingTimelineEntry(
        type=BookingEventType.REQUESTED,
        actor_name=row.booker_name or row.guardian_name,
        reason="",
        created_at=booking.created_at,
    )
    events = fetch_rows(SELECT_TIMELINE, {"booking_id": booking_id})
    # A family member may belong to only some of the group's dogs.
    is_group_visible = viewer.is_staff or booking.user_id == viewer.id
    group_id = booking.group_id if is_group_visible else None
    return BookingDetail(
        **dict(build_booking_response(build_booking_with_dog(row), viewer)),
        guardian_name=row.guardian_name,
        timeline=[request_entry, *map(BookingTimelineEntry.model_validate, events)],
        group_bookings=list_group_bookings(group_id) if group_id else [],
    )


def list_user_bookings(user_id: UUID, query: BookingListQuery) -> BookingPage:
    rows, next_cursor = PAGINATORS[query.scope].fetch_page(
        query, user_id=user_id, now=get_current_time()
    )
    return BookingPage(items=[build_booking_summary(row) for row in rows], next_cursor=next_cursor)


def list_upcoming_bookings(user_id: UUID) -> list[BookingSummary]:
    """Return the next few bookings of the user's dogs, including those in care now."""
    rows = fetch_rows(SELECT_HOME_BOOKINGS, {"user_id": user_id, "now": get_current_time()})
    return [build_booking_summary(row) for row in rows]
