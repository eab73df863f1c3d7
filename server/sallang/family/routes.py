from uuid import UUID

from flask import Blueprint

from sallang.core.rate_limits import enforce_rate_limit
from sallang.family import members, service
from sallang.family.schemas import DogFamily, FamilyInvite, InviteCreate
from sallang.users.access import get_current_user, user_endpoint

blueprint = Blueprint("family", __name__)


@blueprint.post("/invites")
@user_endpoint(status=201)
def create_invite(json: InviteCreate) -> FamilyInvite:
    user = get_current_user()
    enforce_rate_limit("create_invite", "30/hour", user.id)
    return service.create_family_invite(user, json.dog_ids)


@blueprint.delete("/invites/<uuid:invite_id>")
@user_endpoint()
def revoke_invite(invite_id: UUID) -> None:
    service.revoke_invite(get_current_user().id, invite_id)


@blueprint.get("/dogs/<uuid:dog_id>/family")
@user_endpoint()
def get_dog_family(dog_id: UUID) -> DogFamily:
    return members.get_family(get_current_user().id, dog_id)


@blueprint.delete("/dogs/<uuid:dog_id>/members/<uuid:user_id>")
@user_endpoint()
def remove_dog_member(dog_id: UUID, user_id: UUID) -> None:
    members.remove_member(get_current_user(), dog_id, user_id)
