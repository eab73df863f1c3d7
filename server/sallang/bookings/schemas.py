import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from sallang.bookings.models import BookingEventType, BookingStatus
from sallang.core.pagination import Page, PageQuery
from sallang.core.schemas import AmountKrw, CalendarDate, Instant, RequestSchema, ResponseSchema
from sallang.dogs.schemas import DogSummary
from sallang.pricing.rules import Estimate, PriceUnit
from sallang.rewards.schemas import VoucherResponse
from sallang.venue.models import Service

MAX_DOG_COUNT = 5
MAX_PERIOD_COUNT = 31

Note = Annotated[str, StringConstraints(max_length=500)]
Reason = Annotated[str, StringConstraints(max_length=200)]


class ScheduleQuery(RequestSchema):
    service: Service
    includes_past: bool = Field(
        default=False, description="Also offer times earlier today, which only staff can book."
    )
    excluded_booking_id: UUID | None = Field(
        default=None, description="A booking that is being moved, whose capacity counts as free."
    )


class SlotQuery(ScheduleQuery):
    date: CalendarDate


class Slot(ResponseSchema):
    """The shortest booking from `startAt`. Consecutive playroom slots can be booked as one."""

    start_at: dt.datetime
    end_at: dt.datetime
    remaining_count: int


class SlotList(ResponseSchema):
    """`endTimes` are the times at which a daycare or hotel stay can end on this date."""

    items: list[Slot]
    end_times: list[dt.datetime]


class AvailabilityQuery(ScheduleQuery):
    month: str = Field(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$", description="YYYY-MM")
    dog_count: int = Field(default=1, ge=1, le=MAX_DOG_COUNT)


class DayStatus(StrEnum):
    AVAILABLE = "available"
    LIMITED = "limited"
    FULL = "full"
    CLOSED = "closed"


class DayAvailability(ResponseSchema):
    date: dt.date
    status: DayStatus
    remaining_count: int


class MonthAvailability(ResponseSchema):
    """`items` holds the month's dates from today through `lastBookableDate`."""

    items: list[DayAvailability]
    capacity: int
    last_bookable_date: dt.date


class BookingPeriod(RequestSchema):
    """Grooming needs no `endAt`."""

    start_at: Instant
    end_at: Instant | None = None


class BookingRequest(BookingPeriod):
    """Books every dog for every period, or nothing. A voucher discounts one of the bookings."""

    dog_id: UUID
    service: Service
    voucher_id: UUID | None = None
    note: Note | None = None
    additional_dog_ids: list[UUID] = Field(default_factory=list, max_length=MAX_DOG_COUNT - 1)
    additional_periods: list[BookingPeriod] = Field(
        default_factory=list, max_length=MAX_PERIOD_COUNT - 1
    )

    @property
    def dog_ids(self) -> list[UUID]:
        return list(dict.fromkeys([self.dog_id, *self.additional_dog_ids]))

    @property
    def periods(self) -> list[BookingPeriod]:
        return sorted([self, *self.additional_periods], key=lambda period: period.start_at)


class CapacityOverride(RequestSchema):
    override_capacity: bool = False


class CustomerBookingRequest(BookingRequest, CapacityOverride):
    """The bookings are confirmed at once. `checkIn` also checks in those of the first period."""

    check_in: bool = False


class EstimateAdjustment(RequestSchema):
    """An `estimateKrw` that differs from the calculated estimate requires a `reason`."""

    estimate_krw: AmountKrw | None = None
    reason: Reason = ""


class RescheduleRequest(BookingPeriod, CapacityOverride, EstimateAdjustment):
    pass


class RejectionRequest(RequestSchema):
    reason: Reason = ""


class CancellationRequest(RequestSchema):
    """Only staff can withhold the voucher. They may omit `reason`, but not send it blank."""

    reason: Reason = ""
    return_voucher: bool = True


class DogEstimate(ResponseSchema):
    dog_id: UUID
    estimate: Estimate


class BookingEstimate(ResponseSchema):
    """The total of a request. `unitCount` is per dog, and the deadline is the first period's."""

    estimate_krw: int
    unit: PriceUnit
    unit_count: int
    dogs: list[DogEstimate]
    full_dates: list[dt.date]
    cancel_deadline_at: dt.datetime
    can_cancel: bool
    accepts_vouchers: bool
    available_voucher: VoucherResponse | None = Field(
        description="The voucher to offer: one for this service, or else one without a service."
    )


class RescheduleEstimate(ResponseSchema):
    estimate: Estimate
    full_dates: list[dt.date]
    returns_voucher: bool = Field(
        description="An added date accepts no vouchers, so the estimate omits the voucher."
    )


class BookingSummary(ResponseSchema):
    """`dog` is null after the dog was deleted."""

    id: UUID
    group_id: UUID | None
    dog: DogSummary | None
    service: Service
    start_at: dt.datetime
    end_at: dt.datetime
    status: BookingStatus
    unit_count: int
    estimate_krw: int


class BookingPage(Page[BookingSummary]):
    pass


class BookingListQuery(PageQuery):
    scope: Literal["upcoming", "past"] = "upcoming"


class BookingResponse(BookingSummary):
    """`estimateKrw` differs from `calculatedEstimate` if staff adjusted it."""

    dog_id: UUID | None
    user_id: UUID | None
    note: str
    voucher_id: UUID | None
    calculated_estimate: Estimate
    adjustment_reason: str
    is_owner: bool
    can_cancel: bool = Field(description="Whether the caller can cancel as the dog's owner.")
    cancel_deadline_at: dt.datetime
    can_undo_check_out: bool
    created_at: dt.datetime
    updated_at: dt.datetime


class BookingTimelineEntry(ResponseSchema):
    """`actorName` is null for an automatic change and for a deleted account."""

    type: BookingEventType
    actor_name: str | None
    reason: str
    created_at: dt.datetime


class BookingDetail(BookingResponse):
    """`groupBookings` holds every booking of the same request, or none for a single booking."""

    guardian_name: str | None
    timeline: list[BookingTimelineEntry]
    group_bookings: list[BookingSummary]


class BookingGroupResponse(ResponseSchema):
    """`items` holds the bookings that the action changed."""

    items: list[BookingResponse]
