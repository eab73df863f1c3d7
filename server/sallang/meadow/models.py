from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey
from sallang.meadow.rules import CareAction


class Decoration(Model):
    __tablename__ = "decorations"

    id: Mapped[UuidPrimaryKey]
    # The app selects the artwork and the translated label by this name.
    name: Mapped[str] = mapped_column(unique=True)
    cost_bones: Mapped[int]


class OwnedDecoration(Model):
    __tablename__ = "owned_decorations"
    __table_args__ = (
        CheckConstraint("x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1", name="position_normalized"),
        CheckConstraint("(x IS NULL) = (y IS NULL)", name="position_complete"),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    decoration_id: Mapped[UUID] = mapped_column(ForeignKey("decorations.id"), primary_key=True)
    # Both are null while the decoration is in storage.
    x: Mapped[float | None]
    y: Mapped[float | None]
    created_at: Mapped[CreationTime]


class LatestCareAction(Model):
    """The most recent care action of each kind for a dog. Cooldowns run from `performed_at`."""

    __tablename__ = "latest_care_actions"

    dog_id: Mapped[UUID] = mapped_column(
        ForeignKey("dogs.id", ondelete="CASCADE"), primary_key=True
    )
    action: Mapped[CareAction] = mapped_column(primary_key=True)
    request_id: Mapped[UUID]
    performed_at: Mapped[datetime]


class VirtualDogClaim(Model):
    """Its primary key limits each user to one virtual dog."""

    __tablename__ = "virtual_dog_claims"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    dog_id: Mapped[UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"), unique=True)
