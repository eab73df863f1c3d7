from uuid import UUID

from flask import Blueprint

from sallang.pricing import service
from sallang.pricing.models import BreedGroup
from sallang.pricing.schemas import (
    BreedGroupRequest,
    BreedGroupResponse,
    PriceList,
    PriceListUpdate,
)
from sallang.users.access import staff_endpoint, user_endpoint

blueprint = Blueprint("pricing", __name__)


@blueprint.get("/prices")
@user_endpoint()
def get_price_list() -> PriceList:
    return service.get_price_list()


@blueprint.patch("/prices")
@staff_endpoint()
def update_price_list(json: PriceListUpdate) -> PriceList:
    service.update_price_rules(json.rules)
    return service.get_price_list()


@blueprint.post("/breed-groups")
@staff_endpoint(status=201)
def create_breed_group(json: BreedGroupRequest) -> BreedGroupResponse:
    return BreedGroupResponse.model_validate(service.save_breed_group(BreedGroup(), json))


@blueprint.put("/breed-groups/<uuid:group_id>")
@staff_endpoint()
def update_breed_group(group_id: UUID, json: BreedGroupRequest) -> BreedGroupResponse:
    group = service.get_breed_group(group_id)
    return BreedGroupResponse.model_validate(service.save_breed_group(group, json))


@blueprint.delete("/breed-groups/<uuid:group_id>")
@staff_endpoint()
def delete_breed_group(group_id: UUID) -> None:
    service.delete_breed_group(service.get_breed_group(group_id))
