"""Doses that are due, and the records of those given, at the venue and at home."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, and_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert

from sallang.bookings.models import (
    Booking,
    BookingStatus,
    has_status,
    is_checked_out_since,
    overlaps_period,
)
from sallang.care_records.models import DoseRecord, StayMedicine
from sallang.care_records.rules import is_scheduled_on, list_due_times
from sallang.care_records.schemas import DoseCreate, DoseRecordResponse, StayDose
from sallang.core.clock import get_current_time, get_venue_date, to_venue_instant
from sallang.core.database import db, fetch_rows
from sallang.core.errors import ConflictError, ForbiddenError, NotFoundError
from sallang.diary.models import ReminderKind
from sallang.diary.reminders import get_reminder
from sallang.dogs.access import get_visible_dog
from sallang.dogs.models import Dog
from sallang.dogs.schemas import DOG_SUMMARY_COLUMNS, build_dog_summary
from sallang.notifications.recipients import DOG_MEMBERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType
from sallang.users.access import CurrentUser
from sallang.users.models import User

ONE_DAY = timedelta(days=1)

SELECT_RECORDS = select(
    *DoseRecord.__table__.columns, User.display_name.label("given_by_name")
).outerjoin_from(DoseRecord, User)
SELECT_DAY_RECORDS = SELECT_RECORDS.where(
    DoseRecord.dog_id.in_(bindparam("dog_ids", expanding=True)),
    DoseRecord.date == bindparam("date"),
).order_by(DoseRecord.time)
SELECT_BOOKING_RECORDS = SELECT_RECORDS.where(
    DoseRecord.booking_id == bindparam("booking_id")
).order_by(DoseRecord.date.desc(), DoseRecord.time.desc())
INSERT_RECORD = (
    insert(DoseRecord)
    .on_conflict_do_nothing(constraint="uq_dose_records_dose")
    .returning(*DoseRecord.__table__.columns)
)

# A row is both a `rules.Schedule` and a `rules.Stay`.
SELECT_MEDICINES = (
    select(StayMedicine.booking_id, StayMedicine.schedule_id)
    .add_columns(StayMedicine.label, StayMedicine.instructions)
    .add_columns(StayMedicine.times, StayMedicine.days, StayMedicine.end_date)
    .add_columns(Booking.service, Booking.status, Booking.start_at, Booking.end_at)
    .add_columns(Booking.checked_in_at, *DOG_SUMMARY_COLUMNS)
    .join_from(StayMedicine, Booking)
    .join(Dog, Dog.id == StayMedicine.dog_id)
)
SELECT_BOOKING_MEDICINES = SELECT_MEDICINES.where(Booking.id == bindparam("booking_id")).order_by(
    StayMedicine.times, StayMedicine.label
)
DAY_START_AT = bindparam("day_start_at", type_=DateTime(timezone=True))
DAY_END_AT = bindparam("day_end_at", type_=DateTime(timezone=True))
SELECT_DAY_MEDICINES = SELECT_MEDICINES.where(
    or_(
        has_status(BookingStatus.CHECKED_IN),
        and_(has_status(BookingStatus.CONFIRMED), overlaps_period(DAY_START_AT, DAY_END_AT)),
        is_checked_out_since(DAY_START_AT),
    )
)


def can_undo_dose(user: CurrentUser, record: Any) -> bool:
    return record.given_by_id == user.id or (user.is_staff and record.booking_id is not None)


def build_record_response(user: CurrentUser, row: Any) -> DoseRecordResponse:
    return DoseRecordResponse(**row._asdict(), can_undo=can_undo_dose(user, row))


def list_day_records(user: CurrentUser, dog_id: UUID, day: date) -> list[DoseRecordResponse]:
    rows = fetch_rows(SELECT_DAY_RECORDS, {"dog_ids": [dog_id], "date": day})
    return [build_record_response(user, row) for row in rows]


def list_booking_records(user: CurrentUser, booking_id: UUID) -> list[DoseRecordResponse]:
    rows = fetch_rows(SELECT_BOOKING_RECORDS, {"booking_id": booking_id})
    return [build_record_response(user, row) for row in rows]


def list_venue_doses(user: CurrentUser) -> list[StayDose]:
    day_start_at = to_venue_instant(get_venue_date())
    parameters = {"day_start_at": day_start_at, "day_end_at": day_start_at + ONE_DAY}
    return list_due_doses(user, fetch_rows(SELECT_DAY_MEDICINES, parameters))


def list_due_doses(user: CurrentUser, medicine_rows: list[Any]) -> list[StayDose]:
    """Take rows of `SELECT_MEDICINES`, and list today's doses, earliest first."""
    now, today = get_current_time(), get_venue_date()
    due_rows = [
        (row, due_time)
        for row in medicine_rows
        for due_time in list_due_times(row, row, today, now)
    ]
    if not due_rows:
        return []
    dog_ids = [row.dog_id for row in medicine_rows]
    records = {
        (row.dog_id, row.schedule_id, row.time): build_record_response(user, row)
        for row in fetch_rows(SELECT_DAY_RECORDS, {"dog_ids": dog_ids, "date": today})
    }
    doses = []
    for row, due_time in due_rows:
        record = records.get((row.dog_id, row.schedule_id, due_time))
        if record or row.status in (BookingStatus.CONFIRMED, BookingStatus.CHECKED_IN):
            dose = StayDose(
                booking_id=row.booking_id,
                dog=build_dog_summary(row),
                schedule_id=row.schedule_id,
                label=row.label,
                instructions=row.instructions,
                date=today,
                time=due_time,
                is_checked_in=row.status == BookingStatus.CHECKED_IN,
                record=record,
            )
            doses.append(dose)
    return sorted(doses, key=lambda dose: (dose.time, dose.dog.name, dose.label))


def insert_record(
    user: CurrentUser, dog_id: UUID, dose: DoseCreate, label: str, booking_id: UUID | None = None
) -> DoseRecordResponse:
    """Of concurrent calls for one dose, one inserts and the others raise `dose_already_given`."""
    values = {"dog_id": dog_id, "label": label, "booking_id": booking_id, "given_by_id": user.id}
    if rows := fetch_rows(INSERT_RECORD, values | dict(dose)):
        (row,) = rows
        can_undo = can_undo_dose(user, row)
        return DoseRecordResponse(
            **row._asdict(), given_by_name=user.display_name, can_undo=can_undo
        )
    for record in list_day_records(user, dog_id, dose.date):
        if (record.schedule_id, record.time) == (dose.schedule_id, dose.time):
            raise ConflictError(
                "dose_already_given",
                f"the dose due at {dose.date} {dose.time} is already recorded as {record.id}",
                {"givenByName": record.given_by_name or "", "givenAt": record.given_at.isoformat()},
            )
    raise ConflictError("conflict", f"the dose due at {dose.time} was undone concurrently")


def notify_dose_given(user: CurrentUser, dog_id: UUID, record: DoseRecordResponse) -> None:
    notify_users(
        DOG_MEMBERS,
        NotificationType.DOSE_GIVEN,
        dog_id=dog_id,
        actor_id=user.id,
        instant=record.given_at,
        text=record.label,
        route=f"/bookings/{record.booking_id}" if record.booking_id else None,
    )


def create_not_due_error(dose: DoseCreate) -> ConflictError:
    return ConflictError(
        "dose_not_due", f"schedule {dose.schedule_id} has no dose at {dose.date} {dose.time}"
    )


def record_venue_dose(user: CurrentUser, booking_id: UUID, dose: DoseCreate) -> DoseRecordResponse:
    booking = db.session.get(Booking, booking_id, with_for_update={"read": True})
    medicine = db.session.get(StayMedicine, (booking_id, dose.schedule_id))
    if booking is None or medicine is None:
        raise NotFoundError("stay medicine", dose.schedule_id)
    if booking.status != BookingStatus.CHECKED_IN:
        raise ConflictError("dog_not_checked_in", f"booking {booking_id} is {booking.status}")
    due_times = list_due_times(booking, medicine, dose.date, get_current_time())
    if dose.date > get_venue_date() or dose.time not in due_times:
        raise create_not_due_error(dose)
    record = insert_record(user, medicine.dog_id, dose, medicine.label, booking_id)
    notify_dose_given(user, medicine.dog_id, record)
    return record


def record_home_dose(user: CurrentUser, dog_id: UUID, dose: DoseCreate) -> DoseRecordResponse:
    reminder = get_reminder(dog_id, dose.schedule_id)
    # The date is the phone's, which differs from the venue's by up to a day.
    is_current = abs(dose.date - get_venue_date()) <= ONE_DAY
    if not (is_current and is_scheduled_on(reminder, dose.date) and dose.time in reminder.times):
        raise create_not_due_error(dose)
    record = insert_record(user, dog_id, dose, reminder.label)
    if reminder.kind == ReminderKind.MEDICINE:
        notify_dose_given(user, dog_id, record)
    return record


def delete_record(user: CurrentUser, record_id: UUID) -> None:
    record = db.session.get(DoseRecord, record_id)
    if record is None:
        raise NotFoundError("dose record", record_id)
    get_visible_dog(user, record.dog_id)
    if not can_undo_dose(user, record):
        raise ForbiddenError("forbidden", f"user {user.id} cannot undo dose record {record_id}")
    db.session.delete(record)
