from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Double, cast

from sallang.core.file_urls import build_thumbnail_url
from sallang.core.schemas import ResponseSchema
from sallang.dogs.models import Dog, DogCoat, DogEars
from sallang.dogs.rules import SizeClass, calculate_size_class


class DogAppearance(ResponseSchema):
    coat: DogCoat
    ears: DogEars


class DogSummary(ResponseSchema):
    """A dog as other resources embed it. A virtual dog has no weight or size class."""

    id: UUID
    name: str
    breed: str
    weight_kg: float | None
    size_class: SizeClass | None
    photo_url: str | None
    appearance: DogAppearance
    is_virtual: bool


# Select these in a list query, and pass each row to `build_dog_summary`.
DOG_SUMMARY_COLUMNS = (
    Dog.id.label("dog_id"),
    Dog.name.label("dog_name"),
    Dog.breed.label("dog_breed"),
    cast(Dog.weight_kg, Double).label("dog_weight_kg"),
    Dog.photo_key.label("dog_photo_key"),
    Dog.coat.label("dog_coat"),
    Dog.ears.label("dog_ears"),
    Dog.is_virtual.label("dog_is_virtual"),
)


@cache
def get_appearance(coat: DogCoat, ears: DogEars) -> DogAppearance:
    return DogAppearance(coat=coat, ears=ears)


def build_dog_summary(row: Any) -> DogSummary:
    weight_kg = row.dog_weight_kg
    photo_key = row.dog_photo_key
    return DogSummary(
        id=row.dog_id,
        name=row.dog_name,
        breed=row.dog_breed,
        weight_kg=weight_kg,
        size_class=calculate_size_class(weight_kg) if weight_kg else None,
        photo_url=build_thumbnail_url(photo_key) if photo_key else None,
        appearance=get_appearance(row.dog_coat, row.dog_ears),
        is_virtual=row.dog_is_virtual,
    )
