from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey


class BoneReason(StrEnum):
    STAMP = "stamp"
    BOOKING = "booking"
    MEAL = "meal"
    TREAT = "treat"
    DECORATION = "decoration"


class VoucherService(StrEnum):
    CAFE = "cafe"
    DAYCARE = "daycare"
    HOTEL = "hotel"


class VoucherStatus(StrEnum):
    ACTIVE = "active"
    RESERVED = "reserved"
    USED = "used"
    # Never stored: `calculate_voucher_status` derives it from `expires_at`.
    EXPIRED = "expired"


class Stamp(Model):
    __tablename__ = "stamps"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    date_kst: Mapped[date] = mapped_column(primary_key=True)


class BoneTransaction(Model):
    """One change of `User.bone_balance`, which always equals the sum of the user's amounts."""

    __tablename__ = "bone_transactions"
    __table_args__ = (
        UniqueConstraint("user_id", "reason", "source_id"),
        # A user's rows are scattered over the table, so the history is read from the index alone.
        Index(None, "user_id", "id", postgresql_include=["amount", "reason", "created_at"]),
        CheckConstraint("amount <> 0", name="amount_not_zero"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    amount: Mapped[int]
    reason: Mapped[BoneReason]
    # The stamp's date, or the id of the booking, care action or decoration.
    source_id: Mapped[str]
    created_at: Mapped[CreationTime]


class Voucher(Model):
    __tablename__ = "vouchers"
    __table_args__ = (
        Index(None, "user_id", "issued_at", "id"),
        CheckConstraint("status = 'active' OR service IS NOT NULL", name="service_before_use"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Null until the user selects one.
    service: Mapped[VoucherService | None]
    status: Mapped[VoucherStatus] = mapped_column(default=VoucherStatus.ACTIVE)
    code: Mapped[str] = mapped_column(unique=True)
    issued_at: Mapped[datetime]
    # The last instant at which the voucher is valid.
    expires_at: Mapped[datetime] = mapped_column(index=True)
    used_at: Mapped[datetime | None]
    # The staff member who redeemed the voucher at the counter.
    redeemed_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    is_expiry_notice_sent: Mapped[bool] = mapped_column(default=False)
