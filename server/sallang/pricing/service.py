"""Price rules and breed groups."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from sallang.core.database import db, fetch_rows, translate_constraint_violation
from sallang.core.errors import ConflictError, InvalidInputError, NotFoundError
from sallang.dogs.breeds import BREED_BY_CODE, build_lookup_key
from sallang.dogs.rules import SizeClass, calculate_size_class
from sallang.pricing.models import BreedGroup, PriceRule
from sallang.pricing.rules import UNIT_BY_SERVICE, DogPrice
from sallang.pricing.schemas import (
    BreedGroupRequest,
    BreedGroupResponse,
    PriceList,
    PriceRuleResponse,
    PriceRuleUpdate,
)
from sallang.venue.models import Service, VenueInfo

BREED_GROUP_FOREIGN_KEY = "fk_price_rules_breed_group_id"

SELECT_PRICE_RULE = (
    select(PriceRule.base_krw, PriceRule.breed_surcharge_krw, BreedGroup.breeds)
    .outerjoin_from(PriceRule, BreedGroup)
    .where(
        PriceRule.service == bindparam("service"), PriceRule.size_class == bindparam("size_class")
    )
)
SELECT_PRICE_RULES = select(
    *PriceRule.__table__.columns, select(VenueInfo.business_registration_number).scalar_subquery()
)
SELECT_BREED_GROUPS = select(BreedGroup).order_by(BreedGroup.name, BreedGroup.id)


def is_breed_in_group(breed: str, group_breeds: list[str]) -> bool:
    if breed in BREED_BY_CODE:
        return breed in group_breeds
    return build_lookup_key(breed) in map(build_lookup_key, group_breeds)


def build_dog_price(rule: Any, breed: str) -> DogPrice:
    """Take a row with the columns of `SELECT_PRICE_RULE`."""
    is_in_group = is_breed_in_group(breed, rule.breeds or [])
    return DogPrice(rule.base_krw, rule.breed_surcharge_krw if is_in_group else 0)


def get_dog_price(service: Service, weight_kg: Decimal | float, breed: str) -> DogPrice:
    parameters = {"service": service, "size_class": calculate_size_class(weight_kg)}
    return build_dog_price(fetch_rows(SELECT_PRICE_RULE, parameters)[0], breed)


def get_price_list() -> PriceList:
    rows = fetch_rows(SELECT_PRICE_RULES)
    rules = {
        (row.service, row.size_class): PriceRuleResponse(
            service=row.service,
            size_class=row.size_class,
            unit=UNIT_BY_SERVICE[row.service],
            base_krw=row.base_krw,
            breed_surcharge_krw=row.breed_surcharge_krw,
            breed_group_id=row.breed_group_id,
        )
        for row in rows
    }
    return PriceList(
        rules=[rules[service, size_class] for service in Service for size_class in SizeClass],
        breed_groups=[
            BreedGroupResponse.model_validate(group)
            for group in db.session.scalars(SELECT_BREED_GROUPS)
        ],
        business_registration_number=rows[0][-1],
    )


def update_price_rules(updates: list[PriceRuleUpdate]) -> None:
    rules = {
        (rule.service, rule.size_class): rule for rule in db.session.scalars(select(PriceRule))
    }
    error = InvalidInputError("breed_group_not_found", "breedGroupId is not a breed group")
    with translate_constraint_violation(BREED_GROUP_FOREIGN_KEY, error):
        for update in updates:
            rule = rules[update.service, update.size_class]
            rule.base_krw = update.base_krw
            rule.breed_surcharge_krw = update.breed_surcharge_krw
            rule.breed_group_id = update.breed_group_id


def get_breed_group(group_id: UUID) -> BreedGroup:
    group = db.session.get(BreedGroup, group_id)
    if group is None:
        raise NotFoundError("breed group", group_id)
    return group


def save_breed_group(group: BreedGroup, request: BreedGroupRequest) -> BreedGroup:
    group.name = request.name
    group.breeds = list(dict.fromkeys(request.breeds))
    db.session.add(group)
    db.session.flush()
    return group


def delete_breed_group(group: BreedGroup) -> None:
    error = ConflictError("breed_group_in_use", f"a price rule refers to breed group {group.id}")
    with translate_constraint_violation(BREED_GROUP_FOREIGN_KEY, error):
        db.session.delete(group)
