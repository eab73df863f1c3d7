import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from sallang.core.pagination import Page
from sallang.core.phone_numbers import PhoneContact, PhoneNumber
from sallang.core.schemas import CalendarDate, ClockTime, RequestSchema, ResponseSchema
from sallang.diary.models import Vaccine
from sallang.diary.schemas import MAX_TITLE_LENGTH, ClockTimes, IsoWeekdays, Title
from sallang.dogs.schemas import DogSummary

MAX_MEDICINE_COUNT = 10
MAX_INSTRUCTIONS_LENGTH = 200

CareText = Annotated[str, StringConstraints(max_length=500)]


class CareSheetFields(RequestSchema):
    contact_phone: PhoneNumber | None = None
    feeding: CareText = ""
    allergies: CareText = ""
    temperament: CareText = ""
    vet_name: str = Field(default="", max_length=MAX_TITLE_LENGTH)
    vet_phone: PhoneNumber | None = None


class CareSheetResponse(ResponseSchema):
    contact_phone: PhoneContact | None = None
    feeding: str = ""
    allergies: str = ""
    temperament: str = ""
    vet_name: str = ""
    vet_phone: PhoneContact | None = None


class VaccinationProblem(StrEnum):
    OVERDUE = "overdue"
    LAPSES = "lapses"
    MISSING = "missing"


class VaccinationFlag(ResponseSchema):
    vaccine: Vaccine
    problem: VaccinationProblem
    due_date: datetime.date | None


class StayMedicineFields(RequestSchema):
    schedule_id: UUID = Field(default_factory=uuid4)
    label: Title
    instructions: str = Field(default="", max_length=MAX_INSTRUCTIONS_LENGTH)
    times: ClockTimes
    days: IsoWeekdays = Field(default_factory=lambda: [1, 2, 3, 4, 5, 6, 7])
    end_date: CalendarDate | None = None


class StayMedicineList(RequestSchema):
    items: list[StayMedicineFields] = Field(max_length=MAX_MEDICINE_COUNT)


class StayMedicineResponse(ResponseSchema):
    schedule_id: UUID
    label: str
    instructions: str = ""
    times: list[ClockTime]
    days: list[int]
    end_date: datetime.date | None


class DoseQuery(RequestSchema):
    date: CalendarDate


class DoseCreate(RequestSchema):
    schedule_id: UUID
    date: CalendarDate
    time: ClockTime


class DoseRecordResponse(ResponseSchema):
    id: UUID
    schedule_id: UUID
    date: datetime.date
    time: ClockTime
    label: str
    booking_id: UUID | None
    # Null once that account has been deleted.
    given_by_name: str | None
    given_at: datetime.datetime
    can_undo: bool


class DoseRecordPage(Page[DoseRecordResponse]):
    pass


class StayDose(ResponseSchema):
    """A dose that is due at the venue today."""

    booking_id: UUID
    dog: DogSummary
    schedule_id: UUID
    label: str
    instructions: str
    date: datetime.date
    time: ClockTime
    is_checked_in: bool
    record: DoseRecordResponse | None


class StayDosePage(Page[StayDose]):
    pass


class BookingCareResponse(ResponseSchema):
    dog_id: UUID
    care_sheet: CareSheetResponse
    vaccination_flags: list[VaccinationFlag]
    medicines: list[StayMedicineResponse]
    # The dog's medicine reminders that fall within the stay and are not in `medicines`.
    suggested_medicines: list[StayMedicineResponse]
    due_doses: list[StayDose]
    # The doses given during the stay that are not in `dueDoses`, latest first.
    earlier_doses: list[DoseRecordResponse]
    is_active: bool
    can_edit: bool
