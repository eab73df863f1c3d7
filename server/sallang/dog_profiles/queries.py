from typing import Any
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from sallang.core.clock import get_current_time
from sallang.core.database import fetch_rows
from sallang.core.errors import NotFoundError
from sallang.dog_profiles.schemas import DogDetail, DogResponse
from sallang.dogs.edit_access import can_edit_dog
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.dogs.schemas import DOG_SUMMARY_COLUMNS, build_dog_summary
from sallang.images.models import StoredFile
from sallang.images.schemas import STORED_IMAGE_COLUMNS, build_stored_image
from sallang.meadow.care import calculate_dog_meters
from sallang.users.access import CurrentUser

IS_USER_MEMBERSHIP = and_(DogMember.dog_id == Dog.id, DogMember.user_id == bindparam("user_id"))
SELECT_PROFILES = select(
    *DOG_SUMMARY_COLUMNS,
    *STORED_IMAGE_COLUMNS,
    Dog.birth_date,
    Dog.sex,
    Dog.neutered,
    Dog.allows_visitor_posts,
    DogMember.role,
).outerjoin_from(Dog, StoredFile, StoredFile.key == Dog.photo_key)
SELECT_USER_PROFILES = (
    SELECT_PROFILES.join(DogMember, IS_USER_MEMBERSHIP)
    .where(~Dog.is_virtual)
    .order_by(DogMember.role != DogMemberRole.OWNER, Dog.created_at, Dog.id)
)
SELECT_PROFILE = (
    SELECT_PROFILES.add_columns(Dog.hunger, Dog.joy, Dog.last_care_at, Dog.created_at)
    .outerjoin(DogMember, IS_USER_MEMBERSHIP)
    .where(Dog.id == bindparam("dog_id"))
)


def build_profile_fields(row: Any, can_edit: bool) -> dict[str, Any]:
    return dict(
        build_dog_summary(row),
        birth_date=row.birth_date,
        sex=row.sex,
        neutered=row.neutered,
        photo=build_stored_image(row) if row.key else None,
        allows_visitor_posts=row.allows_visitor_posts,
        role=row.role,
        can_edit=can_edit,
    )


def list_user_dogs(user_id: UUID) -> list[DogResponse]:
    """List the user's real dogs, their own before those that were shared with them."""
    rows = fetch_rows(SELECT_USER_PROFILES, {"user_id": user_id})
    return [
        DogResponse(**build_profile_fields(row, row.role == DogMemberRole.OWNER)) for row in rows
    ]


def can_view_profile(user: CurrentUser, row: Any) -> bool:
    return row.role is not None or (user.is_staff and not row.dog_is_virtual)


def get_dog_profile(user: CurrentUser, dog_id: UUID) -> DogDetail:
    rows = fetch_rows(SELECT_PROFILE, {"user_id": user.id, "dog_id": dog_id})
    if not rows or not can_view_profile(user, rows[0]):
        raise NotFoundError("dog", dog_id)
    row = rows[0]
    meters = calculate_dog_meters(row, get_current_time())
    return DogDetail(
        **build_profile_fields(row, can_edit_dog(user, dog_id, row.role)),
        hunger=meters.hunger,
        joy=meters.joy,
        last_care_at=row.last_care_at,
    )
