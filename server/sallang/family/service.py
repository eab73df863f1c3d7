"""Creates and revokes invites."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from sallang.core.clock import get_current_time
from sallang.core.codes import generate_code
from sallang.core.database import db
from sallang.core.errors import ConflictError, InvalidInputError, NotFoundError
from sallang.dogs.access import get_owned_dog
from sallang.family.models import Invite, InviteDog
from sallang.family.schemas import FamilyInvite
from sallang.users.access import CurrentUser

INVITE_LIFETIME = timedelta(hours=48)

INSERT_INVITE = insert(Invite).on_conflict_do_nothing(index_elements=["code"]).returning(Invite)


def insert_invite(created_by_id: UUID, customer_id: UUID | None = None) -> Invite:
    values = {
        "created_by_id": created_by_id,
        "customer_id": customer_id,
        "expires_at": get_current_time() + INVITE_LIFETIME,
    }
    # Retry on a code collision.
    while True:
        if invite := db.session.scalar(INSERT_INVITE, values | {"code": generate_code()}):
            return invite


def create_family_invite(user: CurrentUser, dog_ids: list[UUID]) -> FamilyInvite:
    dogs = [get_owned_dog(user, dog_id) for dog_id in dict.fromkeys(dog_ids)]
    if any(dog.is_virtual for dog in dogs):
        raise InvalidInputError("virtual_dog", "dogIds includes a virtual dog", field="dogIds")
    invite = insert_invite(user.id)
    db.session.add_all(InviteDog(invite_id=invite.id, dog_id=dog.id) for dog in dogs)
    return FamilyInvite(
        id=invite.id,
        code=invite.code,
        expires_at=invite.expires_at,
        dog_ids=[dog.id for dog in dogs],
        dog_names=[dog.name for dog in dogs],
    )


def create_owner_invite(customer_id: UUID, created_by_id: UUID) -> Invite:
    """Replace the customer's earlier invite, if any."""
    db.session.execute(delete(Invite).where(Invite.customer_id == customer_id))
    return insert_invite(created_by_id, customer_id)


def revoke_invite(user_id: UUID, invite_id: UUID) -> None:
    invite = db.session.get(Invite, invite_id, with_for_update=True)
    if invite is None or invite.created_by_id != user_id:
        raise NotFoundError("invite", invite_id)
    if invite.used_by_id:
        raise ConflictError("invite_used", f"invite {invite_id} has been used")
    db.session.delete(invite)
