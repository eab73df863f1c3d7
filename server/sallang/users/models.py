from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey
from sallang.core.locales import Locale


class UserRole(StrEnum):
    GUARDIAN = "guardian"
    STAFF = "staff"
    ADMIN = "admin"


STAFF_ROLES = (UserRole.STAFF, UserRole.ADMIN)


class ConsentType(StrEnum):
    TERMS = "terms"
    PRIVACY = "privacy"
    AGE = "age"
    CRASH_REPORTS = "crash_reports"


class User(Model):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("bone_balance >= 0", name="bone_balance_not_negative"),
        Index("ix_users_suspended", "display_name", "id", postgresql_where=text("is_suspended")),
    )

    id: Mapped[UuidPrimaryKey]
    # The verified phone number (E.164) or e-mail address. A customer added by staff has none.
    auth_id: Mapped[str | None] = mapped_column(unique=True)
    # Unverified, so it never authenticates anyone.
    contact_phone: Mapped[str | None]
    display_name: Mapped[str] = mapped_column(default="")
    role: Mapped[UserRole] = mapped_column(default=UserRole.GUARDIAN, index=True)
    locale: Mapped[Locale] = mapped_column(default=Locale.KO)
    bone_balance: Mapped[int] = mapped_column(default=0)
    # A suspended user cannot post or comment.
    is_suspended: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class Consent(Model):
    __tablename__ = "consents"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[ConsentType] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


class AuthSession(Model):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The generation of the newest refresh token that was used. Older generations are invalid.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
