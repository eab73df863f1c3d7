"""What staff must notice about a booking, as columns for a statement that selects bookings."""

from datetime import date, time
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Date, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from sallang.bookings.models import Booking
from sallang.care_records.models import CareSheet, DoseRecord, StayMedicine
from sallang.care_records.rules import DEFAULT_VALIDITY_DAYS, list_due_times, list_vaccination_flags
from sallang.care_records.schemas import VaccinationFlag
from sallang.core.clock import get_current_time, get_venue_date, to_venue_date
from sallang.core.schemas import ResponseSchema
from sallang.diary.models import DiaryEntry, DiaryEntryType, Vaccine


class MedicineProgress(ResponseSchema):
    times: list[time]
    days: list[int]
    end_date: date | None
    given_times: list[time] | None


DUE_DATES_ADAPTER = TypeAdapter(dict[Vaccine, date])

DUE_DATE = func.coalesce(DiaryEntry.next_due_date, DiaryEntry.date + DEFAULT_VALIDITY_DAYS)
# Of several entries for one vaccine, `jsonb_object_agg` keeps the last, which is the latest.
VACCINATION_DUE_DATES = (
    select(
        func.jsonb_object_agg(
            DiaryEntry.vaccine,
            aggregate_order_by(DUE_DATE, DiaryEntry.date, DiaryEntry.sequence_number),
        )
    )
    .where(
        DiaryEntry.dog_id == Booking.dog_id,
        DiaryEntry.type == DiaryEntryType.VACCINE,
        DiaryEntry.vaccine.is_not(None),
    )
    .correlate(Booking)
    .label("vaccination_due_dates")
)
TIMES_GIVEN_TODAY = (
    select(func.array_agg(DoseRecord.time))
    .where(
        DoseRecord.dog_id == StayMedicine.dog_id,
        DoseRecord.date == bindparam("dose_date", callable_=get_venue_date, type_=Date),
        DoseRecord.schedule_id == StayMedicine.schedule_id,
    )
    .correlate(StayMedicine)
    .scalar_subquery()
)
MEDICINE_PROGRESS = (
    select(
        func.jsonb_agg(
            func.jsonb_build_object(
                *("times", StayMedicine.times),
                *("days", StayMedicine.days),
                *("end_date", StayMedicine.end_date),
                *("given_times", TIMES_GIVEN_TODAY),
            )
        )
    )
    .where(StayMedicine.booking_id == Booking.id)
    .correlate(Booking)
    .label("medicine_progress")
)
HAS_ALLERGIES = (
    exists()
    .where(CareSheet.dog_id == Booking.dog_id, CareSheet.allergies != "")
    .correlate(Booking)
    .label("has_allergies")
)


def build_vaccination_flags(due_dates: object, last_day: date) -> list[VaccinationFlag]:
    """`due_dates` is the value of `VACCINATION_DUE_DATES`."""
    parsed_due_dates = DUE_DATES_ADAPTER.validate_python(due_dates or {})
    return list_vaccination_flags(parsed_due_dates, get_venue_date(), last_day)


def find_next_dose_time(row: Any) -> time | None:
    """`row` has `MEDICINE_PROGRESS` and the columns of `rules.Stay`."""
    now = get_current_time()
    return min(
        (
            due_time
            for medicine in map(MedicineProgress.model_validate, row.medicine_progress or [])
            for due_time in list_due_times(row, medicine, to_venue_date(now), now)
            if due_time not in (medicine.given_times or [])
        ),
        default=None,
    )
