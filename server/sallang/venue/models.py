import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey

VENUE_INFO_ID = 1


class Service(StrEnum):
    PLAYROOM = "playroom"
    DAYCARE = "daycare"
    HOTEL = "hotel"
    GROOMING = "grooming"


class VenueInfo(Model):
    """The venue's single row. Times are in the venue's time zone."""

    __tablename__ = "venue_info"
    __table_args__ = (CheckConstraint(f"id = {VENUE_INFO_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    weekday_opens_at: Mapped[dt.time]
    weekday_closes_at: Mapped[dt.time]
    weekend_opens_at: Mapped[dt.time]
    weekend_closes_at: Mapped[dt.time]
    playroom_weekday_opens_at: Mapped[dt.time]
    playroom_weekday_closes_at: Mapped[dt.time]
    playroom_weekend_opens_at: Mapped[dt.time]
    playroom_weekend_closes_at: Mapped[dt.time]
    grooming_duration_min: Mapped[int]
    general_phone: Mapped[str | None]
    grooming_phone: Mapped[str | None]
    social_handle: Mapped[str | None]
    address: Mapped[str | None]
    business_registration_number: Mapped[str | None]


class ServiceCapacity(Model):
    """A booking locks its service's row before it counts, so concurrent requests serialize."""

    __tablename__ = "service_capacities"
    __table_args__ = (CheckConstraint("capacity >= 0", name="capacity_not_negative"),)

    service: Mapped[Service] = mapped_column(primary_key=True)
    capacity: Mapped[int]


class SpecialDate(Model):
    __tablename__ = "special_dates"
    __table_args__ = (
        CheckConstraint("(opens_at IS NULL) = (closes_at IS NULL)", name="hours_complete"),
    )

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(default="")
    # Null keeps the regular hours.
    opens_at: Mapped[dt.time | None]
    closes_at: Mapped[dt.time | None]
    closed_services: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    peak_surcharge_krw: Mapped[int] = mapped_column(default=0)
    peak_services: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    accepts_vouchers: Mapped[bool] = mapped_column(default=True)


class Announcement(Model):
    __tablename__ = "announcements"
    __table_args__ = (
        Index(
            "uq_announcements_pinned", "is_pinned", unique=True, postgresql_where=text("is_pinned")
        ),
        Index("ix_announcements_created_at_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    body: Mapped[str]
    is_pinned: Mapped[bool] = mapped_column(default=False)
    pushed_at: Mapped[dt.datetime | None]
    pushed_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # True from the push until a task has created every user's notification.
    is_push_pending: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
