from datetime import date, datetime
from uuid import UUID

from sallang.core.pagination import Page
from sallang.core.schemas import CalendarDate, RequestSchema, ResponseSchema
from sallang.diary.schemas import WeightKg
from sallang.dogs.breeds import Breed, BreedText
from sallang.dogs.models import DogMemberRole, DogSex
from sallang.dogs.names import DogName
from sallang.dogs.rules import SizeClass
from sallang.dogs.schemas import DogAppearance
from sallang.images.schemas import ImageKey, StoredImage


class DogCreate(RequestSchema):
    name: DogName
    breed: BreedText
    sex: DogSex
    neutered: bool = False
    weight_kg: WeightKg
    birth_date: CalendarDate | None = None
    photo_key: ImageKey | None = None
    allows_visitor_posts: bool = False
    # Staff pass the id of a customer who has no login.
    owner_id: UUID | None = None


class DogUpdate(RequestSchema):
    """An omitted field keeps its value. Null clears `birthDate` and `photoKey`."""

    name: DogName | None = None
    breed: BreedText | None = None
    sex: DogSex | None = None
    neutered: bool | None = None
    weight_kg: WeightKg | None = None
    birth_date: CalendarDate | None = None
    photo_key: ImageKey | None = None
    allows_visitor_posts: bool | None = None


class DogProfile(ResponseSchema):
    id: UUID
    name: str
    breed: str
    birth_date: date | None
    sex: DogSex | None
    neutered: bool
    photo: StoredImage | None
    photo_url: str | None
    appearance: DogAppearance
    allows_visitor_posts: bool
    # Null for staff who are not members.
    role: DogMemberRole | None
    can_edit: bool


class DogResponse(DogProfile):
    """A real dog."""

    weight_kg: float
    size_class: SizeClass


class DogDetail(DogProfile):
    """`hunger` and `joy` are the meadow's meters. A virtual dog has no weight or size class."""

    weight_kg: float | None
    size_class: SizeClass | None
    is_virtual: bool
    hunger: int
    joy: int
    last_care_at: datetime


class DogPage(Page[DogResponse]):
    pass


class BreedPage(Page[Breed]):
    pass
