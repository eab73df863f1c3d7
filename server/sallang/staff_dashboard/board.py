"""The staff board of one day, and the pending requests of all dates."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    DateTime,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    exists,
    func,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from sallang.bookings.models import (
    ACTIVE_STATUSES,
    Booking,
    BookingStatus,
    has_status,
    is_checked_out_since,
    overlaps_period,
)
from sallang.bookings.occupancy import count_dogs_per_unit, list_unit_indexes
from sallang.bookings.periods import Period
from sallang.bookings.queries import (
    SELECT_BOOKING_SUMMARIES,
    build_optional_dog,
    get_summary_fields,
)
from sallang.care_logs.models import DailyCareLog
from sallang.care_records.alerts import (
    HAS_ALLERGIES,
    MEDICINE_PROGRESS,
    VACCINATION_DUE_DATES,
    build_vaccination_flags,
    find_next_dose_time,
)
from sallang.core.clock import get_venue_date, to_venue_date, to_venue_instant
from sallang.core.database import fetch_rows, inline_constant
from sallang.core.pagination import PageQuery, Paginator
from sallang.dogs.models import Dog
from sallang.media.models import Media
from sallang.staff_dashboard.schemas import (
    BoardBooking,
    PendingRequest,
    PendingRequestPage,
    ServiceOccupancy,
    StaffBoard,
)
from sallang.venue.models import Service, ServiceCapacity

IS_REQUESTED = has_status(BookingStatus.REQUESTED)
IS_CHECKED_IN = has_status(BookingStatus.CHECKED_IN)
REQUEST_ID = func.coalesce(Booking.group_id, Booking.id)
DAY_START_AT = bindparam("day_start_at", type_=DateTime(timezone=True))
DAY_END_AT = bindparam("day_end_at", type_=DateTime(timezone=True))
REQUEST_IDS = bindparam("request_ids", type_=ARRAY(Uuid))

HAS_MEDIA = exists().where(
    Media.dog_id == Booking.dog_id, Media.created_at >= bindparam("today_start_at")
)
HAS_CARE_LOG = exists().where(
    DailyCareLog.dog_id == Booking.dog_id, DailyCareLog.date == bindparam("today")
)
SELECT_BOARD_BOOKINGS = SELECT_BOOKING_SUMMARIES.add_columns(
    Booking.user_id,
    Booking.note,
    Booking.checked_in_at,
    MEDICINE_PROGRESS,
    case((IS_REQUESTED, VACCINATION_DUE_DATES)).label("vaccination_due_dates"),
    and_(IS_CHECKED_IN, HAS_ALLERGIES).label("has_allergies"),
    and_(IS_CHECKED_IN, HAS_MEDIA.correlate(Booking)).label("has_media"),
    and_(IS_CHECKED_IN, HAS_CARE_LOG.correlate(Booking)).label("has_care_log"),
)

REQUESTS = (
    select(REQUEST_ID.label("id"), func.min(Booking.start_at).label("start_at"))
    .where(IS_REQUESTED)
    .group_by(REQUEST_ID)
    .subquery()
)
REQUEST_PAGINATOR = Paginator(
    select(REQUESTS.c.id), REQUESTS.c.start_at, REQUESTS.c.id, is_descending=False
)
SELECT_REQUEST_BOOKINGS = SELECT_BOARD_BOOKINGS.where(
    IS_REQUESTED, any_(REQUEST_IDS) == REQUEST_ID
).order_by(Booking.start_at, Booking.id)

# The board shows one request, since more would push the day's bookings off the first screen.
FIRST_REQUEST = (
    select(REQUEST_ID.label("id"))
    .where(IS_REQUESTED)
    .order_by(Booking.start_at, REQUEST_ID)
    .limit(inline_constant(1))
    .cte("first_request")
)
IS_IN_FIRST_REQUEST = and_(IS_REQUESTED, select(FIRST_REQUEST.c.id).scalar_subquery() == REQUEST_ID)
REQUEST_COUNT = select(func.count(REQUEST_ID.distinct())).where(IS_REQUESTED).correlate(None)
IS_BOOKED_FOR_DAY = and_(has_status(*ACTIVE_STATUSES), overlaps_period(DAY_START_AT, DAY_END_AT))
WAS_PRESENT_ON_DAY = and_(Booking.checked_in_at < DAY_END_AT, is_checked_out_since(DAY_START_AT))
# Today's board also lists a dog that came early or has not been picked up.
IS_IN_CARE_TODAY = and_(IS_CHECKED_IN, bindparam("is_today", type_=Boolean))
# Each branch of the union has its own index.
BOARD_BOOKING_IDS = union_all(
    *(
        select(Booking.id).where(condition).correlate(None)
        for condition in (
            IS_BOOKED_FOR_DAY,
            WAS_PRESENT_ON_DAY,
            IS_IN_CARE_TODAY,
            IS_IN_FIRST_REQUEST,
        )
    )
)
IS_ON_BOARD = Booking.id == any_(func.array(BOARD_BOOKING_IDS.scalar_subquery()))
# A service without a booking has one row, whose `id` is null.
SELECT_BOARD = (
    select(
        *SELECT_BOARD_BOOKINGS.selected_columns,
        IS_IN_FIRST_REQUEST.label("is_in_first_request"),
        ServiceCapacity.service.label("capacity_service"),
        ServiceCapacity.capacity,
        REQUEST_COUNT.label("request_count"),
    )
    .outerjoin_from(
        ServiceCapacity, Booking, and_(Booking.service == ServiceCapacity.service, IS_ON_BOARD)
    )
    .outerjoin(Dog, Dog.id == Booking.dog_id)
    .order_by(Booking.start_at, Booking.id)
)


def build_board_booking(row: Any) -> BoardBooking:
    is_requested = row.status == BookingStatus.REQUESTED
    has_medicine = row.medicine_progress and row.status in ACTIVE_STATUSES
    return BoardBooking(
        **get_summary_fields(row, build_optional_dog(row)),
        user_id=row.user_id,
        note=row.note,
        vaccination_flags=(
            build_vaccination_flags(row.vaccination_due_dates, to_venue_date(row.end_at))
            if is_requested
            else []
        ),
        next_dose_time=find_next_dose_time(row) if has_medicine else None,
        has_allergies=row.has_allergies,
        has_media=row.has_media,
        has_care_log=row.has_care_log,
    )


def fetch_board_rows(statement: Any, **parameters: object) -> list[Any]:
    today = get_venue_date()
    return fetch_rows(
        statement, {**parameters, "today": today, "today_start_at": to_venue_instant(today)}
    )


def group_requests(rows: Iterable[Any]) -> dict[UUID, PendingRequest]:
    bookings_by_request_id = defaultdict(list)
    for row in rows:
        bookings_by_request_id[row.group_id or row.id].append(build_board_booking(row))
    return {
        request_id: PendingRequest(id=request_id, bookings=bookings)
        for request_id, bookings in bookings_by_request_id.items()
    }


def count_peak_dogs(service: Service, rows: Iterable[Any], day: Period) -> int:
    periods = [Period(row.start_at, row.end_at) for row in rows if row.service == service]
    dog_counts = count_dogs_per_unit(service, periods)
    day_indexes = list_unit_indexes(service, *day)
    # A daycare period counts both of its dates, so the next date's index is dropped.
    indexes = day_indexes[:1] if service == Service.DAYCARE else day_indexes
    return max((count for index, count in dog_counts.items() if index in indexes), default=0)


def get_board(board_date: date) -> StaffBoard:
    today = get_venue_date()
    day = Period(to_venue_instant(board_date), to_venue_instant(board_date + timedelta(days=1)))
    rows = fetch_board_rows(
        SELECT_BOARD, day_start_at=day.start_at, day_end_at=day.end_at, is_today=board_date == today
    )
    capacity_by_service = {row.capacity_service: row.capacity for row in rows}
    booking_rows = [row for row in rows if row.id]
    day_rows = [
        row
        for row in booking_rows
        if not row.is_in_first_request or (row.start_at < day.end_at and row.end_at > day.start_at)
    ]
    # A completed booking frees its capacity, but a past day shows how full it was.
    counted_rows = [row for row in day_rows if board_date < today or row.status in ACTIVE_STATUSES]
    requests = group_requests(row for row in booking_rows if row.is_in_first_request)
    return StaffBoard(
        date=board_date,
        occupancy=[
            ServiceOccupancy(
                service=service,
                dog_count=count_peak_dogs(service, counted_rows, day),
                capacity=capacity_by_service[service],
            )
            for service in Service
        ],
        items=[build_board_booking(row) for row in day_rows],
        requests=list(requests.values()),
        request_count=rows[0].request_count,
    )


def list_pending_requests(query: PageQuery) -> PendingRequestPage:
    rows, next_cursor = REQUEST_PAGINATOR.fetch_page(query)
    request_ids = [row.id for row in rows]
    requests = group_requests(fetch_board_rows(SELECT_REQUEST_BOOKINGS, request_ids=request_ids))
    items = [requests[request_id] for request_id in request_ids if request_id in requests]
    return PendingRequestPage(items=items, next_cursor=next_cursor)
