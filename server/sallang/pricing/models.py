from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import Model, UuidPrimaryKey
from sallang.dogs.rules import SizeClass
from sallang.venue.models import Service


class BreedGroup(Model):
    __tablename__ = "breed_groups"

    id: Mapped[UuidPrimaryKey]
    # Null for the default group, whose name the app translates.
    name: Mapped[str | None]
    # Values of `Dog.breed`.
    breeds: Mapped[list[str]] = mapped_column(ARRAY(Text))


class PriceRule(Model):
    __tablename__ = "price_rules"
    __table_args__ = (
        CheckConstraint("base_krw >= 0 AND breed_surcharge_krw >= 0", name="amounts_not_negative"),
    )

    service: Mapped[Service] = mapped_column(primary_key=True)
    size_class: Mapped[SizeClass] = mapped_column(primary_key=True)
    base_krw: Mapped[int]
    breed_surcharge_krw: Mapped[int] = mapped_column(default=0)
    breed_group_id: Mapped[UUID | None] = mapped_column(ForeignKey("breed_groups.id"))
