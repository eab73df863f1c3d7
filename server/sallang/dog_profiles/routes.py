from uuid import UUID

from flask import Blueprint

from sallang.core.api import public_endpoint
from sallang.dog_profiles import deletion, queries, service
from sallang.dog_profiles.schemas import BreedPage, DogCreate, DogDetail, DogPage, DogUpdate
from sallang.dogs.breeds import BREED_BY_CODE
from sallang.dogs.edit_access import get_editable_dog
from sallang.users.access import get_current_user, user_endpoint

blueprint = Blueprint("dog_profiles", __name__)


@blueprint.get("/breeds")
@public_endpoint()
def list_breeds() -> BreedPage:
    return BreedPage(items=list(BREED_BY_CODE.values()))


@blueprint.get("/dogs")
@user_endpoint()
def list_dogs() -> DogPage:
    return DogPage(items=queries.list_user_dogs(get_current_user().id))


@blueprint.post("/dogs")
@user_endpoint(status=201)
def create_dog(json: DogCreate) -> DogDetail:
    user = get_current_user()
    dog = service.create_dog(user, json)
    return queries.get_dog_profile(user, dog.id)


@blueprint.get("/dogs/<uuid:dog_id>")
@user_endpoint()
def get_dog(dog_id: UUID) -> DogDetail:
    return queries.get_dog_profile(get_current_user(), dog_id)


@blueprint.patch("/dogs/<uuid:dog_id>")
@user_endpoint()
def update_dog(dog_id: UUID, json: DogUpdate) -> DogDetail:
    user = get_current_user()
    service.update_dog(user, get_editable_dog(user, dog_id, lock=True), json)
    return queries.get_dog_profile(user, dog_id)


@blueprint.delete("/dogs/<uuid:dog_id>")
@user_endpoint()
def delete_dog(dog_id: UUID) -> None:
    user = get_current_user()
    deletion.delete_dog(get_editable_dog(user, dog_id).id, user.id)
