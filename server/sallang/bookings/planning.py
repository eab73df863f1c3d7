"""Validates and prices a request for one or more dogs and periods, without writing anything."""

from dataclasses import dataclass
from datetime import date
from itertools import pairwise
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, exists, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from sallang.bookings.occupancy import count_dogs_per_unit, load_occupancy, require_open_dates
from sallang.bookings.periods import (
    Period,
    create_time_error,
    get_earliest_start,
    resolve_period,
    validate_period,
)
from sallang.bookings.schemas import BookingRequest
from sallang.core.clock import get_current_time, to_venue_date
from sallang.core.database import fetch_rows
from sallang.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.dogs.schemas import DOG_SUMMARY_COLUMNS, DogSummary, build_dog_summary
from sallang.pricing.models import BreedGroup, PriceRule
from sallang.pricing.rules import (
    DogPrice,
    Estimate,
    calculate_estimate,
    list_charged_dates,
)
from sallang.pricing.service import build_dog_price
from sallang.users.access import CurrentUser
from sallang.venue.models import ServiceCapacity
from sallang.venue.rules import ServiceSchedule

Owner = aliased(DogMember, name="owner")
IS_MEMBER = exists().where(DogMember.dog_id == Dog.id, DogMember.user_id == bindparam("user_id"))
# One row per dog and size class.
SELECT_DOG_PRICES = (
    select(
        *DOG_SUMMARY_COLUMNS,
        Owner.user_id.label("owner_id"),
        IS_MEMBER.label("is_member"),
        PriceRule.size_class,
        PriceRule.base_krw,
        PriceRule.breed_surcharge_krw,
        BreedGroup.breeds,
    )
    .join_from(Dog, Owner, and_(Owner.dog_id == Dog.id, Owner.role == DogMemberRole.OWNER))
    .join(PriceRule, PriceRule.service == bindparam("service"))
    .outerjoin(BreedGroup, BreedGroup.id == PriceRule.breed_group_id)
    .where(Dog.id == any_(bindparam("dog_ids", type_=ARRAY(Uuid))))
)
# Taking the capacity lock here saves the request one statement.
SELECT_DOG_PRICES_AND_LOCK_CAPACITY = SELECT_DOG_PRICES.join(
    ServiceCapacity, ServiceCapacity.service == PriceRule.service
).with_for_update(of=ServiceCapacity, key_share=True)


@dataclass(frozen=True)
class PricedDog:
    summary: DogSummary
    owner_id: UUID
    price: DogPrice


@dataclass(frozen=True)
class PlannedBooking:
    dog: DogSummary
    period: Period
    estimate: Estimate
    voucher_id: UUID | None


@dataclass(frozen=True)
class BookingPlan:
    """`bookings` is ordered by period, then by the request's order of dogs."""

    owner_id: UUID
    bookings: list[PlannedBooking]
    full_dates: list[date]
    accepts_vouchers: bool


def build_priced_dog(
    rows: list[Any], dog_id: UUID, user: CurrentUser, is_for_customer: bool
) -> PricedDog:
    dog_rows = [row for row in rows if row.dog_id == dog_id]
    if not dog_rows or not (dog_rows[0].is_member or user.is_staff):
        raise NotFoundError("dog", dog_id)
    owner_id = dog_rows[0].owner_id
    if owner_id != user.id and not is_for_customer:
        raise ForbiddenError("owner_only", f"user {user.id} is not the owner of dog {dog_id}")
    dog = build_dog_summary(dog_rows[0])
    if dog.is_virtual:
        raise InvalidInputError("virtual_dog_not_bookable", f"dog {dog_id} is virtual")
    rule = next(row for row in dog_rows if row.size_class == dog.size_class)
    return PricedDog(dog, owner_id, build_dog_price(rule, dog.breed))


def load_priced_dogs(
    user: CurrentUser, request: BookingRequest, *, is_for_customer: bool, lock: bool
) -> list[PricedDog]:
    statement = SELECT_DOG_PRICES_AND_LOCK_CAPACITY if lock else SELECT_DOG_PRICES
    parameters = {"dog_ids": request.dog_ids, "service": request.service, "user_id": user.id}
    rows = fetch_rows(statement, parameters)
    dogs = [build_priced_dog(rows, dog_id, user, is_for_customer) for dog_id in request.dog_ids]
    if len({dog.owner_id for dog in dogs}) > 1:
        raise InvalidInputError("owners_differ", "all dogs of a request must have the same owner")
    return dogs


def resolve_periods(
    schedule: ServiceSchedule, request: BookingRequest, is_for_customer: bool
) -> list[Period]:
    now = get_current_time()
    earliest_at = get_earliest_start(now, includes_past=is_for_customer)
    periods = [resolve_period(schedule, item.start_at, item.end_at) for item in request.periods]
    for period in periods:
        validate_period(schedule, period, now=now, earliest_at=earliest_at)
    for previous, following in pairwise(periods):
        if following.start_at < previous.end_at:
            rule = "at or after the end of the previous period"
            raise create_time_error("periods_overlap", "startAt", following.start_at, rule)
    return periods


def find_voucher_period(schedule: ServiceSchedule, periods: list[Period]) -> Period | None:
    """Return the first period on all of whose dates vouchers are accepted."""
    for period in periods:
        dates = list_charged_dates(schedule.service, *period)
        if all(schedule.get_override(day).accepts_vouchers for day in dates):
            return period
    return None


def plan_bookings(
    user: CurrentUser, request: BookingRequest, *, is_for_customer: bool, lock: bool
) -> BookingPlan:
    """`lock` holds the service's capacity until the commit, so that `full_dates` stays true."""
    dogs = load_priced_dogs(user, request, is_for_customer=is_for_customer, lock=lock)
    dates = [to_venue_date(item.start_at) for item in request.periods]
    dates += [to_venue_date(item.end_at) for item in request.periods if item.end_at]
    occupancy = load_occupancy(request.service, min(dates), max(dates))
    schedule = occupancy.schedule
    periods = resolve_periods(schedule, request, is_for_customer)
    added_counts = count_dogs_per_unit(request.service, periods * len(dogs))
    require_open_dates(schedule, added_counts)

    voucher_period = find_voucher_period(schedule, periods)
    if request.voucher_id and voucher_period is None:
        raise ConflictError("voucher_not_accepted", "no requested period accepts vouchers")
    # The voucher is worth one unit, so it goes to the dog with the highest price.
    voucher_dog = max(dogs, key=lambda dog: dog.price.base_krw)

    def plan_booking(dog: PricedDog, period: Period) -> PlannedBooking:
        is_voucher_booking = dog is voucher_dog and period is voucher_period
        voucher_id = request.voucher_id if is_voucher_booking else None
        estimate = calculate_estimate(dog.price, schedule, *period, has_voucher=bool(voucher_id))
        return PlannedBooking(dog.summary, period, estimate, voucher_id)

    return BookingPlan(
        owner_id=dogs[0].owner_id,
        bookings=[plan_booking(dog, period) for period in periods for dog in dogs],
        full_dates=occupancy.list_full_dates(added_counts),
        accepts_vouchers=voucher_period is not None,
    )
