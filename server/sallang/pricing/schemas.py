from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from sallang.core.schemas import AmountKrw, RequestSchema, ResponseSchema
from sallang.dogs.breeds import BreedText
from sallang.dogs.rules import SizeClass
from sallang.pricing.rules import PriceUnit
from sallang.venue.models import Service

MAX_GROUP_BREED_COUNT = 150


class PriceRuleResponse(ResponseSchema):
    service: Service
    size_class: SizeClass
    unit: PriceUnit
    base_krw: int
    breed_surcharge_krw: int
    breed_group_id: UUID | None


class BreedGroupResponse(ResponseSchema):
    id: UUID
    # Null for the default group, whose name the app translates.
    name: str | None
    breeds: list[str]


class PriceList(ResponseSchema):
    rules: list[PriceRuleResponse]
    breed_groups: list[BreedGroupResponse]
    business_registration_number: str | None


class PriceRuleUpdate(RequestSchema):
    service: Service
    size_class: SizeClass
    base_krw: AmountKrw
    breed_surcharge_krw: AmountKrw = 0
    breed_group_id: UUID | None = None

    @model_validator(mode="after")
    def require_group_for_surcharge(self) -> Self:
        if self.breed_surcharge_krw and self.breed_group_id is None:
            raise PydanticCustomError(
                "breed_group_required", "breedSurchargeKrw above 0 requires a breedGroupId"
            )
        return self


class PriceListUpdate(RequestSchema):
    """A rule that is not listed keeps its values."""

    rules: list[PriceRuleUpdate] = Field(min_length=1, max_length=len(Service) * len(SizeClass))


class BreedGroupRequest(RequestSchema):
    name: Annotated[str, StringConstraints(min_length=1, max_length=40)]
    breeds: list[BreedText] = Field(min_length=1, max_length=MAX_GROUP_BREED_COUNT)
