import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    SmallInteger,
    Time,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey


class DiaryEntryType(StrEnum):
    DDAY = "dday"
    WEIGHT = "weight"
    VACCINE = "vaccine"
    VET = "vet"


class Vaccine(StrEnum):
    DHPPL = "dhppl"
    CORONA = "corona"
    KENNEL_COUGH = "kennel_cough"
    INFLUENZA = "influenza"
    RABIES = "rabies"
    HEARTWORM = "heartworm"


class ReminderKind(StrEnum):
    MEAL = "meal"
    MEDICINE = "medicine"


class DiaryEntry(Model):
    __tablename__ = "diary_entries"
    __table_args__ = (
        CheckConstraint("(type = 'weight') = (value_kg IS NOT NULL)", name="weight_has_value"),
        Index(None, "dog_id", "date", "sequence_number"),
        Index(None, "dog_id", "type", "date", "sequence_number"),
        Index(None, "next_due_date", postgresql_where=text("next_due_date IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    dog_id: Mapped[UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"))
    # The order of creation, which breaks ties between entries of one date.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    type: Mapped[DiaryEntryType]
    date: Mapped[datetime.date]
    title: Mapped[str] = mapped_column(default="")
    memo: Mapped[str] = mapped_column(default="")
    value_kg: Mapped[Decimal | None] = mapped_column(Numeric(4, 1))
    repeats_yearly: Mapped[bool] = mapped_column(default=False)
    # A vaccination that is not a preset has a title instead.
    vaccine: Mapped[Vaccine | None]
    clinic: Mapped[str | None]
    next_due_date: Mapped[datetime.date | None]
    # The next_due_date for which the family has been notified.
    notified_due_date: Mapped[datetime.date | None]


class Reminder(Model):
    __tablename__ = "reminders"

    id: Mapped[UuidPrimaryKey]
    dog_id: Mapped[UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"), index=True)
    kind: Mapped[ReminderKind]
    label: Mapped[str]
    # Times of day on each member's phone.
    times: Mapped[list[datetime.time]] = mapped_column(ARRAY(Time))
    # ISO weekdays: 1 is Monday.
    days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    # The last day on which the reminder fires.
    end_date: Mapped[datetime.date | None]
    enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
