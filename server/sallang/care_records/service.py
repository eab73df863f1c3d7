"""The care sheet of a dog, and the medicine for one of its stays."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select

from sallang.bookings.models import ACTIVE_STATUSES, Booking
from sallang.care_records.alerts import VACCINATION_DUE_DATES, build_vaccination_flags
from sallang.care_records.doses import (
    SELECT_BOOKING_MEDICINES,
    list_booking_records,
    list_due_doses,
)
from sallang.care_records.models import CareSheet, StayMedicine
from sallang.care_records.rules import list_times_within_stay
from sallang.care_records.schemas import (
    BookingCareResponse,
    CareSheetFields,
    CareSheetResponse,
    StayMedicineFields,
    StayMedicineResponse,
)
from sallang.core.clock import get_current_time, to_venue_date
from sallang.core.database import db, fetch_rows
from sallang.core.errors import ConflictError, InvalidInputError, NotFoundError
from sallang.core.phone_numbers import build_phone_contact
from sallang.diary.entries import require_real_dog
from sallang.diary.models import Reminder, ReminderKind
from sallang.dogs.access import get_visible_dog
from sallang.dogs.edit_access import can_edit_dog, get_editable_dog
from sallang.dogs.models import Dog
from sallang.users.access import CurrentUser

SELECT_BOOKING_CARE = (
    select(Booking, CareSheet, VACCINATION_DUE_DATES)
    .outerjoin(CareSheet, CareSheet.dog_id == Booking.dog_id)
    .where(Booking.id == bindparam("booking_id"))
)
LOCK_BOOKING_CARE = SELECT_BOOKING_CARE.with_for_update(read=True, of=Booking)
DELETE_STAY_MEDICINES = (
    delete(StayMedicine)
    .where(StayMedicine.booking_id == bindparam("booking_id"))
    .returning(StayMedicine.times, StayMedicine.days, StayMedicine.end_date)
)
INSERT_STAY_MEDICINES = insert(StayMedicine)
SELECT_MEDICINE_REMINDERS = (
    select(Reminder.id, Reminder.label, Reminder.times, Reminder.days, Reminder.end_date)
    .where(
        Reminder.dog_id == bindparam("dog_id"),
        Reminder.kind == ReminderKind.MEDICINE,
        Reminder.enabled,
    )
    .order_by(Reminder.times, Reminder.label)
)


def get_care_sheet(dog_id: UUID) -> CareSheetResponse:
    return build_care_sheet_response(db.session.get(CareSheet, dog_id))


def build_care_sheet_response(sheet: CareSheet | None) -> CareSheetResponse:
    if sheet is None:
        return CareSheetResponse()
    return CareSheetResponse(
        contact_phone=build_phone_contact(sheet.contact_phone),
        feeding=sheet.feeding,
        allergies=sheet.allergies,
        temperament=sheet.temperament,
        vet_name=sheet.vet_name,
        vet_phone=build_phone_contact(sheet.vet_phone),
    )


def save_care_sheet(dog: Dog, fields: CareSheetFields) -> None:
    require_real_dog(dog)
    db.session.merge(CareSheet(dog_id=dog.id, **dict(fields)))
    db.session.flush()


def list_suggested_medicines(booking: Booking) -> list[StayMedicineResponse]:
    """Turn each medicine reminder into a stay medicine, with the times that the venue covers."""
    reminders = fetch_rows(SELECT_MEDICINE_REMINDERS, {"dog_id": booking.dog_id})
    return [
        StayMedicineResponse(
            schedule_id=reminder.id,
            label=reminder.label,
            times=times,
            days=reminder.days,
            end_date=reminder.end_date,
        )
        for reminder in reminders
        if (times := list_times_within_stay(booking, reminder, get_current_time()))
    ]


def get_booking_row(statement: Any, booking_id: UUID) -> Any:
    row = db.session.execute(statement, {"booking_id": booking_id}).first()
    if row is None or row.Booking.dog_id is None:
        raise NotFoundError("booking", booking_id)
    return row


def get_booking_care(user: CurrentUser, booking_id: UUID) -> BookingCareResponse:
    row = get_booking_row(SELECT_BOOKING_CARE, booking_id)
    dog, role = get_visible_dog(user, row.Booking.dog_id)
    can_edit = row.Booking.status in ACTIVE_STATUSES and can_edit_dog(user, dog.id, role)
    return build_booking_care(user, row, can_edit=can_edit)


def build_booking_care(user: CurrentUser, row: Any, *, can_edit: bool) -> BookingCareResponse:
    """Take a row of `SELECT_BOOKING_CARE`."""
    booking, care_sheet, due_dates = row
    booking_id = booking.id
    is_active = booking.status in ACTIVE_STATUSES
    medicines = fetch_rows(SELECT_BOOKING_MEDICINES, {"booking_id": booking_id})
    schedule_ids = {medicine.schedule_id for medicine in medicines}
    suggestions = list_suggested_medicines(booking) if can_edit else []
    due_doses = list_due_doses(user, medicines)
    due_record_ids = {dose.record.id for dose in due_doses if dose.record}
    records = list_booking_records(user, booking_id)
    flags = build_vaccination_flags(due_dates, to_venue_date(booking.end_at))
    return BookingCareResponse(
        dog_id=booking.dog_id,
        care_sheet=build_care_sheet_response(care_sheet),
        vaccination_flags=flags if is_active else [],
        medicines=[StayMedicineResponse.model_validate(medicine) for medicine in medicines],
        suggested_medicines=[item for item in suggestions if item.schedule_id not in schedule_ids],
        due_doses=due_doses,
        earlier_doses=[record for record in records if record.id not in due_record_ids],
        is_active=is_active,
        can_edit=can_edit,
    )


def validate_medicines(
    booking: Booking, medicines: list[StayMedicineFields], saved_schedules: list[Any]
) -> None:
    if len({medicine.schedule_id for medicine in medicines}) < len(medicines):
        raise InvalidInputError("invalid_input", "each scheduleId must be unique", field="items")
    # A saved schedule is not checked again, so that a changed stay blocks no other edit.
    for index, medicine in enumerate(medicines):
        if (medicine.times, medicine.days, medicine.end_date) in saved_schedules:
            continue
        covered_times = list_times_within_stay(booking, medicine, get_current_time())
        if uncovered_times := sorted(set(medicine.times) - set(covered_times)):
            raise InvalidInputError(
                "time_outside_stay",
                f"{uncovered_times[0]} never falls within booking {booking.id}",
                {"time": uncovered_times[0].isoformat("minutes")},
                field=f"items.{index}.times",
            )


def replace_stay_medicines(
    user: CurrentUser, booking_id: UUID, medicines: list[StayMedicineFields]
) -> BookingCareResponse:
    row = get_booking_row(LOCK_BOOKING_CARE, booking_id)
    booking = row.Booking
    dog = get_editable_dog(user, booking.dog_id, lock=True)
    if booking.status not in ACTIVE_STATUSES:
        raise ConflictError("stay_has_ended", f"booking {booking_id} is {booking.status}")
    saved_schedules = fetch_rows(DELETE_STAY_MEDICINES, {"booking_id": booking_id})
    validate_medicines(booking, medicines, saved_schedules)
    if rows := [dict(fields, booking_id=booking_id, dog_id=dog.id) for fields in medicines]:
        db.session.connection().execute(INSERT_STAY_MEDICINES, rows)
    return build_booking_care(user, row, can_edit=True)
