from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey


class Invite(Model):
    """A single-use code. It adds a family member, or transfers a customer that staff added."""

    __tablename__ = "invites"

    id: Mapped[UuidPrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    created_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Set on an owner invite, which covers all of this customer's dogs.
    customer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    used_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
    created_at: Mapped[CreationTime]


class InviteDog(Model):
    __tablename__ = "invite_dogs"

    invite_id: Mapped[UUID] = mapped_column(
        ForeignKey("invites.id", ondelete="CASCADE"), primary_key=True
    )
    dog_id: Mapped[UUID] = mapped_column(
        ForeignKey("dogs.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class InviteAttempt(Model):
    """A code that a user entered and that matched no invite."""

    __tablename__ = "invite_attempts"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]
