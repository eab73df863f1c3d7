"""Staff corrections that can take up more capacity: changing a stay and undoing a check-out."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from sallang.bookings.models import (
    SESSION_OVERLAP_CONSTRAINT,
    STAY_OVERLAP_CONSTRAINT,
    Booking,
    BookingEventType,
)
from sallang.bookings.notifications import notify_members
from sallang.bookings.occupancy import (
    count_dogs_per_unit,
    load_occupancy,
    require_capacity,
    require_open_dates,
)
from sallang.bookings.periods import Period, get_earliest_start, resolve_period, validate_period
from sallang.bookings.queries import BookingWithDog
from sallang.bookings.rules import can_undo_check_out
from sallang.bookings.schemas import BookingPeriod, RescheduleEstimate, RescheduleRequest
from sallang.bookings.transitions import (
    adjust_estimate,
    apply_transition,
    create_overlap_error,
    lock_visible_booking,
    require_source_status,
    return_voucher,
)
from sallang.core.clock import get_current_time, to_venue_date
from sallang.core.database import fetch_rows, translate_constraint_violation
from sallang.core.errors import ConflictError, NotFoundError
from sallang.pricing.rules import calculate_estimate, list_charged_dates
from sallang.pricing.service import get_dog_price
from sallang.users.access import CurrentUser
from sallang.venue.models import ServiceCapacity
from sallang.venue.rules import ServiceSchedule

LOCK_BOOKING_CAPACITY = (
    select(ServiceCapacity.service)
    .join(Booking, Booking.service == ServiceCapacity.service)
    .where(Booking.id == bindparam("booking_id"))
    .with_for_update(of=ServiceCapacity, key_share=True)
)


def lock_capacity_and_booking(staff: CurrentUser, booking_id: UUID) -> BookingWithDog:
    fetch_rows(LOCK_BOOKING_CAPACITY, {"booking_id": booking_id})
    return lock_visible_booking(staff, booking_id)


@contextmanager
def translate_overlap(record: BookingWithDog, start_at: datetime) -> Iterator[None]:
    error = create_overlap_error(record, start_at)
    with (
        translate_constraint_violation(STAY_OVERLAP_CONSTRAINT, error),
        translate_constraint_violation(SESSION_OVERLAP_CONSTRAINT, error),
    ):
        yield


def can_keep_voucher(schedule: ServiceSchedule, current_period: Period, period: Period) -> bool:
    dates = set(list_charged_dates(schedule.service, *period))
    added_dates = dates.difference(list_charged_dates(schedule.service, *current_period))
    return all(schedule.get_override(day).accepts_vouchers for day in added_dates)


def plan_reschedule(
    record: BookingWithDog, request: BookingPeriod
) -> tuple[Period, RescheduleEstimate]:
    """Only the units that the booking does not hold yet must be open and have capacity."""
    booking, dog = record
    require_source_status(booking, BookingEventType.RESCHEDULED)
    if dog is None or dog.weight_kg is None:
        raise NotFoundError("dog", booking.dog_id)
    now = get_current_time()
    dates = [to_venue_date(request.start_at), to_venue_date(request.end_at or request.start_at)]
    occupancy = load_occupancy(booking.service, min(dates), max(dates), booking.id)
    schedule = occupancy.schedule
    current_period = Period(booking.start_at, booking.end_at)
    period = resolve_period(schedule, request.start_at, request.end_at)
    earliest_at = get_earliest_start(now, includes_past=True)
    validate_period(
        schedule, period, now=now, earliest_at=earliest_at, current_period=current_period
    )
    added_counts = count_dogs_per_unit(booking.service, [period])
    added_counts -= count_dogs_per_unit(booking.service, [current_period])
    require_open_dates(schedule, added_counts)

    price = get_dog_price(booking.service, dog.weight_kg, dog.breed)
    has_voucher = booking.voucher_id is not None
    keeps_voucher = has_voucher and can_keep_voucher(schedule, current_period, period)
    return period, RescheduleEstimate(
        estimate=calculate_estimate(price, schedule, *period, has_voucher=keeps_voucher),
        full_dates=occupancy.list_full_dates(added_counts),
        returns_voucher=has_voucher and not keeps_voucher,
    )


def reschedule_booking(record: BookingWithDog, actor_id: UUID, request: RescheduleRequest) -> None:
    booking = record.booking
    period, plan = plan_reschedule(record, request)
    if not request.override_capacity:
        require_capacity(plan.full_dates)
    if plan.returns_voucher:
        return_voucher(booking)
    with translate_overlap(record, period.start_at):
        if period.start_at != booking.start_at:
            booking.reminded_at = None
        booking.start_at, booking.end_at = period
        booking.calculated_estimate = plan.estimate.model_dump(mode="json")
        booking.estimate_krw = plan.estimate.estimate_krw
        booking.adjustment_reason = ""
        adjust_estimate(booking, request)
        apply_transition([record], BookingEventType.RESCHEDULED, actor_id, request.reason)
    notify_members([record], BookingEventType.RESCHEDULED)


def undo_check_out(record: BookingWithDog, actor_id: UUID, *, override_capacity: bool) -> None:
    """The owner keeps the bones, which may have been spent already."""
    booking = record.booking
    require_source_status(booking, BookingEventType.CHECK_OUT_UNDONE)
    if not can_undo_check_out(booking, get_current_time()):
        raise ConflictError(
            "undo_unavailable", f"the check-out of booking {booking.id} can no longer be undone"
        )
    if not override_capacity:
        period = Period(booking.start_at, booking.end_at)
        first_date, last_date = map(to_venue_date, period)
        occupancy = load_occupancy(booking.service, first_date, last_date)
        require_capacity(occupancy.list_full_dates(count_dogs_per_unit(booking.service, [period])))
    with translate_overlap(record, booking.start_at):
        apply_transition([record], BookingEventType.CHECK_OUT_UNDONE, actor_id)
        booking.checked_out_at = None
    notify_members([record], BookingEventType.CHECK_OUT_UNDONE)
