import datetime as dt
from uuid import UUID

from pydantic import Field

from sallang.care_logs.models import CareMeal, CareMood, CareNap, CareStool
from sallang.core.pagination import Page
from sallang.core.schemas import CalendarDate, RequestSchema, ResponseSchema
from sallang.dogs.schemas import DogSummary
from sallang.venue.models import Service


class CareLogValues(RequestSchema):
    mood: CareMood
    meal: CareMeal
    stool: CareStool
    nap: CareNap
    note: str = Field(default="", max_length=1000)


class CareLogCreate(CareLogValues):
    date: CalendarDate
    dog_ids: list[UUID] = Field(min_length=1, max_length=200)


class CareLogRosterQuery(RequestSchema):
    date: CalendarDate


class CareLog(ResponseSchema):
    id: UUID
    date: dt.date
    mood: CareMood
    meal: CareMeal
    stool: CareStool
    nap: CareNap
    note: str
    author_name: str | None
    updated_at: dt.datetime


class CareLogPage(Page[CareLog]):
    pass


class CareLogRosterEntry(ResponseSchema):
    dog: DogSummary
    service: Service
    care_log: CareLog | None


class CareLogRoster(Page[CareLogRosterEntry]):
    pass
