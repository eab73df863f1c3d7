import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from sallang.core.pagination import DEFAULT_PAGE_SIZE, Page, PageQuery
from sallang.core.schemas import (
    TYPED_NUMBER,
    CalendarDate,
    ClockTime,
    RequestSchema,
    ResponseSchema,
)
from sallang.diary.models import DiaryEntryType, ReminderKind, Vaccine

MAX_TITLE_LENGTH = 40
MAX_MEMO_LENGTH = 500
MAX_TIME_COUNT = 8
# The app keeps the whole diary for offline use, so it reads large pages.
MAX_DIARY_PAGE_SIZE = 500


def sort_unique(values: list[Any]) -> list[Any]:
    return sorted(set(values))


WeightKg = Annotated[float, Field(ge=0.1, le=120), TYPED_NUMBER]
Title = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH)]
ClockTimes = Annotated[
    list[ClockTime], Field(min_length=1, max_length=MAX_TIME_COUNT), AfterValidator(sort_unique)
]
IsoWeekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7),
    AfterValidator(sort_unique),
]


class DiaryEntryFields(RequestSchema):
    """Fields that do not apply to `type` are ignored."""

    type: DiaryEntryType
    date: CalendarDate
    title: str = Field(default="", max_length=MAX_TITLE_LENGTH)
    memo: str = Field(default="", max_length=MAX_MEMO_LENGTH)
    value_kg: WeightKg | None = None
    repeats_yearly: bool = False
    vaccine: Vaccine | None = None
    clinic: str | None = Field(default=None, max_length=MAX_TITLE_LENGTH)
    next_due_date: CalendarDate | None = None


class DiaryEntryCreate(DiaryEntryFields):
    id: UUID | None = None


class DiaryEntryQuery(PageQuery):
    type: DiaryEntryType | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_DIARY_PAGE_SIZE)


class DiaryEntryResponse(ResponseSchema):
    id: UUID
    dog_id: UUID
    sequence_number: int
    type: DiaryEntryType
    date: datetime.date
    title: str
    memo: str
    value_kg: float | None
    repeats_yearly: bool
    vaccine: Vaccine | None
    clinic: str | None
    next_due_date: datetime.date | None


class DiaryEntryPage(Page[DiaryEntryResponse]):
    pass


class ReminderFields(RequestSchema):
    kind: ReminderKind
    label: Title
    times: ClockTimes
    days: IsoWeekdays
    end_date: CalendarDate | None = None
    enabled: bool = True


class ReminderCreate(ReminderFields):
    id: UUID | None = None


class ReminderResponse(ResponseSchema):
    id: UUID
    dog_id: UUID
    kind: ReminderKind
    label: str
    times: list[ClockTime]
    days: list[int]
    end_date: datetime.date | None
    enabled: bool


class ReminderPage(Page[ReminderResponse]):
    pass
