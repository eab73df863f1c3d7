from collections import defaultdict
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from sallang.core.clock import get_current_time
from sallang.core.database import db, translate_constraint_violation
from sallang.core.errors import ConflictError, InvalidInputError
from sallang.core.file_urls import build_thumbnail_url
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.dogs.schemas import DogAppearance
from sallang.meadow import rules
from sallang.meadow.care import calculate_dog_meters
from sallang.meadow.decorations import list_decorations
from sallang.meadow.models import LatestCareAction, VirtualDogClaim
from sallang.meadow.schemas import (
    CareActionRecord,
    CareActionRule,
    Meadow,
    MeadowDog,
    MeadowDogUpdate,
    MeadowRules,
    VirtualDogCreate,
)
from sallang.rewards.bones import get_bone_balance
from sallang.rewards.rules import BONES_PER_COMPLETED_STAY, BONES_PER_STAMP

MEADOW_RULES = MeadowRules(
    meter_max=rules.METER_MAX,
    initial_meter_level=rules.INITIAL_METER_LEVEL,
    decay_interval_sec=int(rules.DECAY_INTERVAL.total_seconds()),
    bones_per_stamp=BONES_PER_STAMP,
    bones_per_completed_stay=BONES_PER_COMPLETED_STAY,
    care_actions=[
        CareActionRule(action=action, **asdict(rule)) for action, rule in rules.CARE_RULES.items()
    ],
)

SELECT_DOGS_WITH_CARE = (
    select(Dog, DogMember.role, LatestCareAction)
    .join(DogMember, DogMember.dog_id == Dog.id)
    .outerjoin(LatestCareAction, LatestCareAction.dog_id == Dog.id)
    .where(DogMember.user_id == bindparam("user_id"))
    .order_by(Dog.is_virtual, Dog.created_at, Dog.id)
)


def build_meadow_dog(
    dog: Dog, role: DogMemberRole, care_actions: list[LatestCareAction], now: datetime
) -> MeadowDog:
    return MeadowDog(
        id=dog.id,
        name=dog.name,
        appearance=DogAppearance(coat=dog.coat, ears=dog.ears),
        photo_url=build_thumbnail_url(dog.photo_key) if dog.photo_key else None,
        is_virtual=dog.is_virtual,
        is_owner=role == DogMemberRole.OWNER,
        latest_care_actions=[
            CareActionRecord(id=row.request_id, action=row.action, performed_at=row.performed_at)
            for row in care_actions
        ],
        **vars(calculate_dog_meters(dog, now)),
    )


def list_meadow_dogs(user_id: UUID, now: datetime) -> list[MeadowDog]:
    roles: dict[Dog, DogMemberRole] = {}
    care_actions: dict[Dog, list[LatestCareAction]] = defaultdict(list)
    for dog, role, care_action in db.session.execute(SELECT_DOGS_WITH_CARE, {"user_id": user_id}):
        roles[dog] = role
        if care_action:
            care_actions[dog].append(care_action)
    return [build_meadow_dog(dog, role, care_actions[dog], now) for dog, role in roles.items()]


def build_meadow(user_id: UUID) -> Meadow:
    now = get_current_time()
    return Meadow(
        server_time=now,
        bone_balance=get_bone_balance(user_id),
        dogs=list_meadow_dogs(user_id, now),
        decorations=list_decorations(user_id),
        rules=MEADOW_RULES,
    )


def create_virtual_dog(user_id: UUID, request: VirtualDogCreate) -> MeadowDog:
    now = get_current_time()
    created_at = min(request.created_at or now, now)
    dog = Dog(
        id=request.id,
        name=request.name,
        is_virtual=True,
        coat=request.appearance.coat,
        ears=request.appearance.ears,
        hunger=rules.INITIAL_METER_LEVEL,
        joy=rules.INITIAL_METER_LEVEL,
        created_at=created_at,
        last_care_at=created_at,
    )
    id_error = ConflictError("conflict", f"dog id {request.id} is already in use")
    with translate_constraint_violation("pk_dogs", id_error):
        db.session.add(dog)
    limit_error = ConflictError("virtual_dog_exists", f"user {user_id} already has a virtual dog")
    with translate_constraint_violation("pk_virtual_dog_claims", limit_error):
        db.session.add(VirtualDogClaim(user_id=user_id, dog_id=dog.id))
        db.session.add(DogMember(dog_id=dog.id, user_id=user_id, role=DogMemberRole.OWNER))
    return build_meadow_dog(dog, DogMemberRole.OWNER, [], now)


def update_dog(dog: Dog, update: MeadowDogUpdate) -> None:
    if update.name is not None:
        if not dog.is_virtual:
            raise InvalidInputError(
                "invalid_input",
                f"name is editable only for a virtual dog, not {dog.id}",
                field="name",
            )
        dog.name = update.name
    dog.coat = update.appearance.coat
    dog.ears = update.appearance.ears
