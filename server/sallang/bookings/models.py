from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    column,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey, is_one_of
from sallang.venue.models import Service


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    CHECKED_IN = "checked_in"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    REJECTED = "rejected"


class BookingEventType(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    REJECTED = "rejected"
    EXPIRED = "expired"
    CANCELLED = "cancelled"
    CHECKED_IN = "checked_in"
    CHECKED_OUT = "checked_out"
    CHECK_IN_UNDONE = "check_in_undone"
    CHECK_OUT_UNDONE = "check_out_undone"
    RESCHEDULED = "rescheduled"


OPEN_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED)
# An active booking holds capacity.
ACTIVE_STATUSES = (*OPEN_STATUSES, BookingStatus.CHECKED_IN)
# A dog that is checked out later than this after a day is not listed on that day.
MAX_STAY_DURATION = timedelta(days=45)

STAY_OVERLAP_CONSTRAINT = "ex_bookings_stay_overlap"
SESSION_OVERLAP_CONSTRAINT = "ex_bookings_session_overlap"
ACTIVE_PREDICATE = "status IN ('requested', 'confirmed', 'checked_in')"
PERIOD_EXPRESSION = func.tstzrange(column("start_at"), column("end_at"))


def define_overlap_constraint(name: str, service_predicate: str) -> ExcludeConstraint:
    return ExcludeConstraint(
        ("dog_id", "="),
        (PERIOD_EXPRESSION, "&&"),
        name=name,
        where=text(f"{ACTIVE_PREDICATE} AND {service_predicate}"),
    )


class Booking(Model):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint("end_at > start_at", name="end_after_start"),
        CheckConstraint("estimate_krw >= 0", name="estimate_not_negative"),
        CheckConstraint(
            f"NOT ({ACTIVE_PREDICATE}) OR (dog_id IS NOT NULL AND user_id IS NOT NULL)",
            name="active_has_dog_and_user",
        ),
        # Together, these two allow only grooming during daycare or a hotel stay.
        define_overlap_constraint(STAY_OVERLAP_CONSTRAINT, "service <> 'grooming'"),
        define_overlap_constraint(
            SESSION_OVERLAP_CONSTRAINT, "service IN ('grooming', 'playroom')"
        ),
        Index(
            "ix_bookings_active_period",
            "service",
            PERIOD_EXPRESSION,
            postgresql_using="gist",
            postgresql_where=text(ACTIVE_PREDICATE),
        ),
        Index("ix_bookings_dog_id_start_at", "dog_id", "start_at", "id"),
        Index("ix_bookings_user_id_start_at", "user_id", "start_at", "id"),
        Index("ix_bookings_status_start_at", "status", "start_at", "id"),
        # The staff board counts the pending requests and finds the first from this index alone.
        Index(
            "ix_bookings_requests",
            "start_at",
            func.coalesce(column("group_id"), column("id")),
            postgresql_include=["group_id", "id"],
            postgresql_where=text("status = 'requested'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Shared by the bookings of one request for several dogs or days.
    group_id: Mapped[UUID | None] = mapped_column(index=True)
    # A past booking outlives its dog and its guardian.
    dog_id: Mapped[UUID | None] = mapped_column(ForeignKey("dogs.id", ondelete="SET NULL"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # The staff member who booked on the guardian's behalf.
    booked_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    service: Mapped[Service]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.REQUESTED)
    note: Mapped[str] = mapped_column(default="")
    # Cleared when the voucher returns to the guardian.
    voucher_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("vouchers.id", ondelete="SET NULL"), unique=True
    )
    # The itemized estimate as calculated. `estimate_krw` differs from it if staff adjusted it.
    calculated_estimate: Mapped[dict[str, Any]] = mapped_column(JSONB)
    estimate_krw: Mapped[int]
    adjustment_reason: Mapped[str] = mapped_column(default="")
    checked_in_at: Mapped[datetime | None]
    checked_out_at: Mapped[datetime | None] = mapped_column(index=True)
    reminded_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]


def has_status(*statuses: BookingStatus) -> ColumnElement[bool]:
    return is_one_of(Booking.status, statuses)


def overlaps_period(start_at: object, end_at: object) -> ColumnElement[bool]:
    """Match bookings that overlap [start_at, end_at). Only active bookings are indexed for it."""
    period = func.tstzrange(Booking.start_at, Booking.end_at)
    return period.bool_op("&&")(func.tstzrange(start_at, end_at))


def is_checked_out_since(start_at: ColumnElement[datetime]) -> ColumnElement[bool]:
    """The upper bound keeps the index scan short, also in a generic plan."""
    return Booking.checked_out_at.between(start_at, start_at + MAX_STAY_DURATION)


class BookingEvent(Model):
    """A change after the request. The request itself is the booking's `created_at`."""

    __tablename__ = "booking_events"

    # Sequential, so that events with equal timestamps keep their order.
    id: Mapped[int] = mapped_column(primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[BookingEventType]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]
