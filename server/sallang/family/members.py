"""Lists and removes a dog's members."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.errors import ConflictError, NotFoundError
from sallang.dogs.access import get_member_dog, get_owned_dog
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.dogs.schemas import DOG_SUMMARY_COLUMNS, build_dog_summary
from sallang.family.models import Invite, InviteDog
from sallang.family.schemas import DogFamily, FamilyInvite, FamilyMember
from sallang.users.access import CurrentUser
from sallang.users.models import User

SELECT_MEMBERS = (
    select(DogMember.user_id, User.display_name, DogMember.role, DogMember.created_at)
    .add_columns(*DOG_SUMMARY_COLUMNS)
    .join_from(DogMember, User)
    .join_from(DogMember, Dog)
    .where(DogMember.dog_id == bindparam("dog_id"))
    .order_by(DogMember.role != DogMemberRole.OWNER, DogMember.created_at, DogMember.user_id)
)
SELECT_OPEN_INVITES = (
    select(Invite.id, Invite.code, Invite.expires_at)
    .add_columns(
        func.array_agg(aggregate_order_by(Dog.id, Dog.created_at, Dog.id)).label("dog_ids"),
        func.array_agg(aggregate_order_by(Dog.name, Dog.created_at, Dog.id)).label("dog_names"),
    )
    .join_from(Invite, InviteDog)
    .join(Dog)
    .where(
        Invite.created_by_id == bindparam("user_id"),
        Invite.used_by_id.is_(None),
        Invite.expires_at > bindparam("now"),
    )
    .group_by(Invite.id)
    .having(func.bool_or(Dog.id == bindparam("dog_id")))
    .order_by(Invite.created_at.desc())
)


def get_family(user_id: UUID, dog_id: UUID) -> DogFamily:
    parameters = {"dog_id": dog_id, "user_id": user_id, "now": get_current_time()}
    member_rows = db.session.execute(SELECT_MEMBERS, parameters).all()
    own_row = next((row for row in member_rows if row.user_id == user_id), None)
    if own_row is None:
        raise NotFoundError("dog", dog_id)
    invite_rows = db.session.execute(SELECT_OPEN_INVITES, parameters)
    return DogFamily(
        dog=build_dog_summary(own_row),
        role=own_row.role,
        members=[FamilyMember.model_validate(row) for row in member_rows],
        invites=[FamilyInvite.model_validate(row) for row in invite_rows],
    )


def remove_member(user: CurrentUser, dog_id: UUID, member_id: UUID) -> None:
    """The owner removes any family member; a family member removes only themself."""
    if member_id == user.id:
        get_member_dog(user, dog_id)
    else:
        get_owned_dog(user, dog_id)
    member = db.session.get(DogMember, (dog_id, member_id))
    if member is None:
        raise NotFoundError("member", member_id)
    if member.role == DogMemberRole.OWNER:
        raise ConflictError("owner_cannot_leave", f"user {member_id} owns dog {dog_id}")
    db.session.delete(member)
