"""Who may read or change a dog. Another family's dog is reported as not found."""

from uuid import UUID

from sqlalchemy import and_, bindparam, select

from sallang.core.database import db
from sallang.core.errors import ForbiddenError, NotFoundError
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.users.access import CurrentUser

SELECT_DOG_WITH_ROLE = (
    select(Dog, DogMember.role)
    .outerjoin(
        DogMember, and_(DogMember.dog_id == Dog.id, DogMember.user_id == bindparam("user_id"))
    )
    .where(Dog.id == bindparam("dog_id"))
)
LOCK_DOG_WITH_ROLE = SELECT_DOG_WITH_ROLE.with_for_update(of=Dog, key_share=True).execution_options(
    populate_existing=True
)


def get_visible_dog(
    user: CurrentUser, dog_id: UUID, *, lock: bool = False
) -> tuple[Dog, DogMemberRole | None]:
    """For members and staff. The role is `None` for staff who are not members."""
    statement = LOCK_DOG_WITH_ROLE if lock else SELECT_DOG_WITH_ROLE
    row = db.session.execute(statement, {"user_id": user.id, "dog_id": dog_id}).first()
    if row is None or (row.role is None and not user.is_staff):
        raise NotFoundError("dog", dog_id)
    return row.Dog, row.role


def get_member_dog(user: CurrentUser, dog_id: UUID, *, lock: bool = False) -> Dog:
    """For the owner and family members."""
    dog, role = get_visible_dog(user, dog_id, lock=lock)
    if role is None:
        raise ForbiddenError("forbidden", f"user {user.id} is not a member of dog {dog_id}")
    return dog


def get_owned_dog(user: CurrentUser, dog_id: UUID, *, lock: bool = False) -> Dog:
    dog, role = get_visible_dog(user, dog_id, lock=lock)
    if role != DogMemberRole.OWNER:
        raise ForbiddenError("owner_only", f"user {user.id} is not the owner of dog {dog_id}")
    return dog
