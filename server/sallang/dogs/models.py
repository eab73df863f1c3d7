from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey


class DogSex(StrEnum):
    MALE = "male"
    FEMALE = "female"


class DogCoat(StrEnum):
    APRICOT = "apricot"
    WHITE = "white"
    CREAM = "cream"
    RED = "red"
    BROWN = "brown"
    BLACK = "black"
    GRAY = "gray"


class DogEars(StrEnum):
    DROP = "drop"
    ERECT = "erect"
    FLUFFY = "fluffy"


class DogMemberRole(StrEnum):
    OWNER = "owner"
    FAMILY = "family"


class Dog(Model):
    __tablename__ = "dogs"
    __table_args__ = (
        CheckConstraint("is_virtual OR weight_kg IS NOT NULL", name="real_dog_has_weight"),
        CheckConstraint("hunger BETWEEN 0 AND 100 AND joy BETWEEN 0 AND 100", name="meter_range"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    # A breed code from the catalogue, or free text.
    breed: Mapped[str] = mapped_column(default="")
    weight_kg: Mapped[Decimal | None] = mapped_column(Numeric(4, 1))
    birth_date: Mapped[date | None]
    sex: Mapped[DogSex | None]
    neutered: Mapped[bool] = mapped_column(default=False)
    photo_key: Mapped[str | None] = mapped_column(ForeignKey("stored_files.key"), index=True)
    allows_visitor_posts: Mapped[bool] = mapped_column(default=False)
    is_virtual: Mapped[bool] = mapped_column(default=False)
    coat: Mapped[DogCoat] = mapped_column(default=DogCoat.APRICOT)
    ears: Mapped[DogEars] = mapped_column(default=DogEars.DROP)
    # The meters as of last_care_at. The meadow derives their current values.
    hunger: Mapped[int] = mapped_column(default=50)
    joy: Mapped[int] = mapped_column(default=50)
    last_care_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]


class DogMember(Model):
    __tablename__ = "dog_members"
    __table_args__ = (
        Index(
            "uq_dog_members_owner", "dog_id", unique=True, postgresql_where=text("role = 'owner'")
        ),
    )

    dog_id: Mapped[UUID] = mapped_column(
        ForeignKey("dogs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[DogMemberRole]
    created_at: Mapped[CreationTime]
