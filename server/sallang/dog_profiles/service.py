from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, insert, select

from sallang.core.clock import get_venue_date
from sallang.core.database import db, fetch_rows
from sallang.core.errors import ConflictError, ForbiddenError, NotFoundError
from sallang.diary.entries import record_weight, require_real_dog, update_current_weight
from sallang.diary.rules import round_weight, validate_not_in_future
from sallang.dog_profiles.schemas import DogCreate, DogUpdate
from sallang.dogs.breeds import get_breed_appearance
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.dogs.schemas import DogAppearance
from sallang.images.service import attach_images
from sallang.images.tasks import enqueue_file_cleanup
from sallang.users.access import CurrentUser
from sallang.users.models import User

MAX_DOGS_PER_OWNER = 20

LOCK_OWNER = (
    select(User.auth_id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)
)
INSERT_DOG = insert(Dog)
INSERT_MEMBER = insert(DogMember)
COUNT_OWNED_DOGS = (
    select(func.count())
    .join_from(DogMember, Dog)
    .where(
        DogMember.user_id == bindparam("user_id"),
        DogMember.role == DogMemberRole.OWNER,
        ~Dog.is_virtual,
    )
)


def lock_new_dog_owner(user: CurrentUser, owner_id: UUID) -> None:
    """Lock the owner, so that concurrent requests cannot exceed `MAX_DOGS_PER_OWNER`."""
    if owner_id != user.id and not user.is_staff:
        raise ForbiddenError("forbidden", "only staff may pass another user's id as ownerId")
    rows = fetch_rows(LOCK_OWNER, {"user_id": owner_id})
    if not rows:
        raise NotFoundError("user", owner_id)
    if owner_id != user.id and rows[0].auth_id is not None:
        raise ForbiddenError("owner_only", f"user {owner_id} has a login and adds their own dogs")


def validate_birth_date(birth_date: date | None) -> None:
    if birth_date:
        validate_not_in_future(birth_date, get_venue_date(), "birthDate")


def create_dog(user: CurrentUser, fields: DogCreate) -> Dog:
    """Return the new dog as an object that is not in the session."""
    validate_birth_date(fields.birth_date)
    owner_id = fields.owner_id or user.id
    lock_new_dog_owner(user, owner_id)
    connection = db.session.connection()
    dog_count = connection.execute(COUNT_OWNED_DOGS, {"user_id": owner_id}).scalar_one()
    if dog_count >= MAX_DOGS_PER_OWNER:
        raise ConflictError(
            "too_many_dogs",
            f"user {owner_id} already owns {MAX_DOGS_PER_OWNER} dogs",
            {"maxCount": MAX_DOGS_PER_OWNER},
        )
    attach_images(user.id, [fields.photo_key], field="photoKey")
    dog_id = uuid4()
    columns = {
        **fields.model_dump(exclude={"owner_id"}),
        **get_breed_appearance(fields.breed).model_dump(),
        "id": dog_id,
        "weight_kg": round_weight(fields.weight_kg),
    }
    connection.execute(INSERT_DOG, columns)
    membership = {"dog_id": dog_id, "user_id": owner_id, "role": DogMemberRole.OWNER}
    connection.execute(INSERT_MEMBER, membership)
    dog = Dog(**columns)
    record_weight(dog, fields.weight_kg)
    return dog


def set_breed(dog: Dog, breed: str) -> None:
    """Apply the new breed's appearance, unless the owner has chosen another one in the meadow."""
    if DogAppearance.model_validate(dog) == get_breed_appearance(dog.breed):
        appearance = get_breed_appearance(breed)
        dog.coat, dog.ears = appearance.coat, appearance.ears
    dog.breed = breed


def set_photo(user: CurrentUser, dog: Dog, photo_key: str | None) -> None:
    attach_images(user.id, [photo_key], current_keys=[dog.photo_key], field="photoKey")
    enqueue_file_cleanup([dog.photo_key])
    dog.photo_key = photo_key


def update_dog(user: CurrentUser, dog: Dog, fields: DogUpdate) -> None:
    require_real_dog(dog)
    plain_fields = {"name", "sex", "neutered", "allows_visitor_posts"}
    for name, value in fields.model_dump(include=plain_fields, exclude_none=True).items():
        setattr(dog, name, value)
    if fields.breed:
        set_breed(dog, fields.breed)
    if "birth_date" in fields.model_fields_set:
        validate_birth_date(fields.birth_date)
        dog.birth_date = fields.birth_date
    if "photo_key" in fields.model_fields_set:
        set_photo(user, dog, fields.photo_key)
    if fields.weight_kg and round_weight(fields.weight_kg) != dog.weight_kg:
        record_weight(dog, fields.weight_kg)
        update_current_weight(dog)
