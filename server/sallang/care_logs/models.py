import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey

ONE_LOG_PER_DAY_CONSTRAINT = "uq_daily_care_logs_dog_id_date"


class CareMood(StrEnum):
    GREAT = "great"
    CALM = "calm"
    TIRED = "tired"
    ANXIOUS = "anxious"


class CareMeal(StrEnum):
    ALL = "all"
    HALF = "half"
    LITTLE = "little"
    REFUSED = "refused"
    NOT_SERVED = "not_served"


class CareStool(StrEnum):
    NORMAL = "normal"
    SOFT = "soft"
    DIARRHEA = "diarrhea"
    HARD = "hard"
    NONE = "none"


class CareNap(StrEnum):
    NONE = "none"
    HALF_HOUR = "half_hour"
    ONE_HOUR = "one_hour"
    TWO_HOURS = "two_hours"


class DailyCareLog(Model):
    """The daily report card."""

    __tablename__ = "daily_care_logs"
    __table_args__ = (UniqueConstraint("dog_id", "date", name=ONE_LOG_PER_DAY_CONSTRAINT),)

    id: Mapped[UuidPrimaryKey]
    dog_id: Mapped[UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"))
    date: Mapped[dt.date]
    # The teacher who saved it last.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    mood: Mapped[CareMood]
    meal: Mapped[CareMeal]
    stool: Mapped[CareStool]
    nap: Mapped[CareNap]
    note: Mapped[str] = mapped_column(default="")
    updated_at: Mapped[CreationTime]
