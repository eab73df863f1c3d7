from uuid import UUID

from flask import Blueprint

from sallang.dogs.access import get_member_dog, get_owned_dog
from sallang.meadow import care, decorations, service
from sallang.meadow.schemas import (
    CareActionRequest,
    CareActionResult,
    DecorationPlacement,
    DecorationPurchaseResult,
    Meadow,
    MeadowDog,
    MeadowDogUpdate,
    VirtualDogCreate,
)
from sallang.users.access import get_current_user, user_endpoint

blueprint = Blueprint("meadow", __name__)


@blueprint.get("/meadow")
@user_endpoint()
def get_meadow() -> Meadow:
    return service.build_meadow(get_current_user().id)


@blueprint.post("/meadow/virtual-dog")
@user_endpoint(status=201)
def create_virtual_dog(json: VirtualDogCreate) -> MeadowDog:
    return service.create_virtual_dog(get_current_user().id, json)


@blueprint.patch("/meadow/dogs/<uuid:dog_id>")
@user_endpoint()
def update_meadow_dog(dog_id: UUID, json: MeadowDogUpdate) -> None:
    service.update_dog(get_owned_dog(get_current_user(), dog_id, lock=True), json)


@blueprint.post("/dogs/<uuid:dog_id>/care-actions")
@user_endpoint(status=201)
def perform_care_action(dog_id: UUID, json: CareActionRequest) -> CareActionResult:
    user = get_current_user()
    return care.perform_care_action(user.id, get_member_dog(user, dog_id, lock=True), json)


@blueprint.post("/meadow/decorations/<uuid:decoration_id>/purchase")
@user_endpoint(status=201)
def purchase_decoration(decoration_id: UUID, json: DecorationPlacement) -> DecorationPurchaseResult:
    balance = decorations.purchase_decoration(get_current_user().id, decoration_id, json.position)
    return DecorationPurchaseResult(bone_balance=balance)


@blueprint.put("/meadow/decorations/<uuid:decoration_id>/placement")
@user_endpoint()
def place_decoration(decoration_id: UUID, json: DecorationPlacement) -> None:
    decorations.place_decoration(get_current_user().id, decoration_id, json.position)
