from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.errors import ConflictError
from sallang.dogs.models import Dog
from sallang.meadow import rules
from sallang.meadow.models import LatestCareAction
from sallang.meadow.schemas import CareActionRequest, CareActionResult
from sallang.rewards.bones import get_bone_balance, spend_bones
from sallang.rewards.models import BoneReason

SELECT_LATEST_CARE_ACTION = select(LatestCareAction).where(
    LatestCareAction.dog_id == bindparam("dog_id"), LatestCareAction.action == bindparam("action")
)


def calculate_dog_meters(dog: Dog, now: datetime) -> rules.Meters:
    next_decay_at = rules.calculate_next_decay_time(dog.created_at, dog.last_care_at)
    return rules.decay_meters(rules.Meters(dog.hunger, dog.joy, next_decay_at), now)


def perform_care_action(user_id: UUID, dog: Dog, request: CareActionRequest) -> CareActionResult:
    """The caller holds the lock on `dog`, which serializes the actions of its members."""
    now = get_current_time()
    rule = rules.CARE_RULES[request.action]
    performed_at = rules.clamp_action_time(request.performed_at, dog.last_care_at, now)
    meters = calculate_dog_meters(dog, performed_at)
    key = {"dog_id": dog.id, "action": request.action}
    latest = db.session.scalar(SELECT_LATEST_CARE_ACTION, key)

    previous_at = latest.performed_at if latest else None
    refusal = rules.find_care_refusal(rule, meters, previous_at, performed_at)
    if refusal:
        raise ConflictError(refusal, f"{request.action} for dog {dog.id} was refused: {refusal}")
    if rule.cost_bones:
        # The ledger source is generated here, because a client could repeat `request.id`.
        balance = spend_bones(user_id, rule.cost_bones, BoneReason(request.action), uuid4())
    else:
        balance = get_bone_balance(user_id)

    meters = rules.add_care_gain(rule, meters)
    dog.hunger, dog.joy, dog.last_care_at = meters.hunger, meters.joy, performed_at
    latest = latest or LatestCareAction(**key)
    latest.request_id, latest.performed_at = request.id, performed_at
    db.session.add(latest)
    return CareActionResult(bone_balance=balance, **vars(rules.decay_meters(meters, now)))
