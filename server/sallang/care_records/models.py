import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger, Time, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey


class CareSheet(Model):
    __tablename__ = "care_sheets"

    dog_id: Mapped[UUID] = mapped_column(
        ForeignKey("dogs.id", ondelete="CASCADE"), primary_key=True
    )
    contact_phone: Mapped[str | None]
    feeding: Mapped[str] = mapped_column(default="")
    allergies: Mapped[str] = mapped_column(default="")
    temperament: Mapped[str] = mapped_column(default="")
    vet_name: Mapped[str] = mapped_column(default="")
    vet_phone: Mapped[str | None]


class StayMedicine(Model):
    __tablename__ = "stay_medicines"

    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), primary_key=True
    )
    # The reminder's id if it was prefilled from one, so that home and venue share dose records.
    schedule_id: Mapped[UUID] = mapped_column(primary_key=True)
    dog_id: Mapped[UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"), index=True)
    label: Mapped[str]
    instructions: Mapped[str] = mapped_column(default="")
    # Venue times of day, and ISO weekdays.
    times: Mapped[list[datetime.time]] = mapped_column(ARRAY(Time))
    days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    end_date: Mapped[datetime.date | None]


class DoseRecord(Model):
    """One scheduled dose or meal that was given. It outlives its reminder or stay medicine."""

    __tablename__ = "dose_records"
    __table_args__ = (
        UniqueConstraint("dog_id", "date", "schedule_id", "time", name="uq_dose_records_dose"),
    )

    id: Mapped[UuidPrimaryKey]
    dog_id: Mapped[UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"))
    # A `Reminder.id` or a `StayMedicine.schedule_id`.
    schedule_id: Mapped[UUID]
    # When the dose was due.
    date: Mapped[datetime.date]
    time: Mapped[datetime.time]
    label: Mapped[str]
    # Null for a dose given at home.
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bookings.id", ondelete="SET NULL"), index=True
    )
    given_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    given_at: Mapped[CreationTime]
