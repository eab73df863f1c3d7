"""Who may edit a dog's profile and care sheet: its owner, or staff if the owner has no login."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select

from sallang.core.database import db
from sallang.core.errors import ForbiddenError
from sallang.dogs.access import get_visible_dog
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.users.access import CurrentUser
from sallang.users.models import User

HAS_OWNER_WITHOUT_LOGIN = select(
    exists().where(
        DogMember.dog_id == bindparam("dog_id"),
        DogMember.role == DogMemberRole.OWNER,
        User.id == DogMember.user_id,
        User.auth_id.is_(None),
    )
)


def can_edit_dog(user: CurrentUser, dog_id: UUID, role: DogMemberRole | None) -> bool:
    if role == DogMemberRole.OWNER:
        return True
    return user.is_staff and bool(db.session.scalar(HAS_OWNER_WITHOUT_LOGIN, {"dog_id": dog_id}))


def get_editable_dog(user: CurrentUser, dog_id: UUID, *, lock: bool = False) -> Dog:
    dog, role = get_visible_dog(user, dog_id, lock=lock)
    if not can_edit_dog(user, dog_id, role):
        raise ForbiddenError("owner_only", f"user {user.id} cannot edit dog {dog_id}")
    return dog
