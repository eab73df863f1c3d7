import datetime as dt
from uuid import UUID

from sallang.bookings.schemas import BookingSummary
from sallang.care_records.schemas import VaccinationFlag
from sallang.core.pagination import Page
from sallang.core.schemas import CalendarDate, ClockTime, RequestSchema, ResponseSchema
from sallang.venue.models import Service


class BoardQuery(RequestSchema):
    date: CalendarDate | None = None


class BoardBooking(BookingSummary):
    """`vaccinationFlags` is filled in only for a request, and `has*` only for a checked-in dog.

    `nextDoseTime`, `hasMedia` and `hasCareLog` refer to today.
    """

    user_id: UUID | None
    note: str
    vaccination_flags: list[VaccinationFlag]
    next_dose_time: ClockTime | None
    has_allergies: bool
    has_media: bool
    has_care_log: bool


class PendingRequest(ResponseSchema):
    """The unanswered bookings of one request. `id` is their `groupId`, or the one booking's id."""

    id: UUID
    bookings: list[BoardBooking]


class PendingRequestPage(Page[PendingRequest]):
    pass


class ServiceOccupancy(ResponseSchema):
    """`dogCount` is the day's peak for the playroom and for grooming."""

    service: Service
    dog_count: int
    capacity: int


class StaffBoard(ResponseSchema):
    """`requests` holds the earliest of the `requestCount` pending requests of all dates."""

    date: dt.date
    occupancy: list[ServiceOccupancy]
    items: list[BoardBooking]
    requests: list[PendingRequest]
    request_count: int
