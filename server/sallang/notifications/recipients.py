"""Selects of user ids for `notify_users`. `dog_id` is bound from its argument of that name."""

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from sallang.core.database import is_one_of
from sallang.dogs.models import DogMember, DogMemberRole
from sallang.users.models import STAFF_ROLES, User

DOG_MEMBERS = select(DogMember.user_id).where(DogMember.dog_id == bindparam("dog_id"))
DOG_OWNER = DOG_MEMBERS.where(DogMember.role == DogMemberRole.OWNER)
ALL_STAFF = select(User.id).where(is_one_of(User.role, STAFF_ROLES))
# A customer added by staff has no login, and so no inbox.
ALL_USERS = select(User.id).where(User.auth_id.is_not(None))
USERS_BY_ID = select(User.id).where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
