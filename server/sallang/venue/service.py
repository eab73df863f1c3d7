"""Venue info, capacity and special dates."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from sallang.core.clock import get_current_time, get_venue_date, to_venue_date, to_venue_instant
from sallang.core.database import db
from sallang.core.errors import InvalidInputError
from sallang.core.phone_numbers import build_phone_contact
from sallang.venue.models import VENUE_INFO_ID, ServiceCapacity, SpecialDate, VenueInfo
from sallang.venue.rules import TimeRange, WeeklyHours
from sallang.venue.schedule import build_playroom_hours, build_special_hours, build_venue_hours
from sallang.venue.schemas import (
    CapacityResponse,
    CapacityUpdate,
    OpenStatus,
    SpecialDateRequest,
    SpecialDateResponse,
    VenueContacts,
    VenueResponse,
    VenueUpdate,
)

MAX_SPECIAL_DATE_LEAD_DAYS = 730

SELECT_UPCOMING_SPECIAL_DATES = (
    select(SpecialDate).where(SpecialDate.date >= bindparam("today")).order_by(SpecialDate.date)
)
SELECT_CAPACITIES = select(ServiceCapacity).order_by(ServiceCapacity.service)


def calculate_open_status(
    hours: WeeklyHours, special_dates: Sequence[SpecialDate], now: datetime
) -> OpenStatus:
    special_hours = {item.date: build_special_hours(item) for item in special_dates}

    def get_hours(day: date) -> TimeRange:
        return special_hours.get(day) or hours.get_hours(day)

    today = to_venue_date(now)
    opens_at = to_venue_instant(today, get_hours(today).opens_at)
    closes_at = to_venue_instant(today, get_hours(today).closes_at)
    if now < opens_at:
        return OpenStatus(is_open=False, changes_at=opens_at)
    if now < closes_at:
        return OpenStatus(is_open=True, changes_at=closes_at)
    tomorrow = today + timedelta(days=1)
    return OpenStatus(
        is_open=False, changes_at=to_venue_instant(tomorrow, get_hours(tomorrow).opens_at)
    )


def build_special_date_response(special_date: SpecialDate) -> SpecialDateResponse:
    return SpecialDateResponse(
        date=special_date.date,
        name=special_date.name,
        hours=build_special_hours(special_date),
        closed_services=special_date.closed_services,
        peak_surcharge_krw=special_date.peak_surcharge_krw,
        peak_services=special_date.peak_services,
        accepts_vouchers=special_date.accepts_vouchers,
    )


def get_venue_info() -> VenueInfo:
    return db.session.get_one(VenueInfo, VENUE_INFO_ID)


def build_venue_response() -> VenueResponse:
    venue = get_venue_info()
    now = get_current_time()
    hours = build_venue_hours(venue)
    special_dates = db.session.scalars(
        SELECT_UPCOMING_SPECIAL_DATES, {"today": to_venue_date(now)}
    ).all()
    return VenueResponse(
        hours=hours,
        playroom_hours=build_playroom_hours(venue),
        contacts=VenueContacts(
            general_phone=build_phone_contact(venue.general_phone),
            grooming_phone=build_phone_contact(venue.grooming_phone),
        ),
        social_handle=venue.social_handle,
        address=venue.address,
        business_registration_number=venue.business_registration_number,
        open_status=calculate_open_status(hours, special_dates, now),
        special_dates=[build_special_date_response(item) for item in special_dates],
    )


def update_venue_info(update: VenueUpdate) -> None:
    venue = get_venue_info()
    venue.weekday_opens_at = update.hours.weekday.opens_at
    venue.weekday_closes_at = update.hours.weekday.closes_at
    venue.weekend_opens_at = update.hours.weekend.opens_at
    venue.weekend_closes_at = update.hours.weekend.closes_at
    venue.playroom_weekday_opens_at = update.playroom_hours.weekday.opens_at
    venue.playroom_weekday_closes_at = update.playroom_hours.weekday.closes_at
    venue.playroom_weekend_opens_at = update.playroom_hours.weekend.opens_at
    venue.playroom_weekend_closes_at = update.playroom_hours.weekend.closes_at
    venue.general_phone = update.contacts.general_phone
    venue.grooming_phone = update.contacts.grooming_phone
    venue.social_handle = update.social_handle
    venue.address = update.address or None
    venue.business_registration_number = update.business_registration_number
    require_playroom_within_hours(venue)


def require_playroom_within_hours(venue: VenueInfo) -> None:
    hours, playroom_hours = build_venue_hours(venue), build_playroom_hours(venue)
    for name, venue_range, playroom_range in (
        ("weekday", hours.weekday, playroom_hours.weekday),
        ("weekend", hours.weekend, playroom_hours.weekend),
    ):
        if venue_range.intersect(playroom_range) != playroom_range:
            bound_name = "opensAt" if playroom_range.opens_at < venue_range.opens_at else "closesAt"
            raise InvalidInputError(
                "playroom_outside_hours",
                f"playroomHours.{name} must lie within hours.{name}",
                field=f"playroomHours.{name}.{bound_name}",
            )


def build_capacity_response() -> CapacityResponse:
    capacities = {row.service: row.capacity for row in db.session.scalars(SELECT_CAPACITIES)}
    return CapacityResponse(
        **capacities, grooming_duration_min=get_venue_info().grooming_duration_min
    )


def update_capacity(update: CapacityUpdate) -> None:
    """Existing bookings stay, even where they exceed the new capacity."""
    for row in db.session.scalars(SELECT_CAPACITIES).all():
        row.capacity = getattr(update, row.service)
    get_venue_info().grooming_duration_min = update.grooming_duration_min


def save_special_date(request: SpecialDateRequest) -> SpecialDate:
    day = request.date
    if not 0 <= (day - get_venue_date()).days <= MAX_SPECIAL_DATE_LEAD_DAYS:
        raise InvalidInputError(
            "special_date_out_of_range",
            f"date ({day}) must be from today to {MAX_SPECIAL_DATE_LEAD_DAYS} days ahead",
            field="date",
        )
    values = {
        **request.model_dump(exclude={"date", "hours"}),
        "opens_at": request.hours and request.hours.opens_at,
        "closes_at": request.hours and request.hours.closes_at,
    }
    return db.session.scalars(
        insert(SpecialDate)
        .values(date=day, **values)
        .on_conflict_do_update(index_elements=[SpecialDate.date], set_=values)
        .returning(SpecialDate)
    ).one()


def delete_special_date(day: date) -> None:
    db.session.execute(delete(SpecialDate).where(SpecialDate.date == day))
