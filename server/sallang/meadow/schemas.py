from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from sallang.core.schemas import Instant, RequestSchema, ResponseSchema
from sallang.dogs.models import DogCoat, DogEars
from sallang.dogs.names import DogName
from sallang.dogs.schemas import DogAppearance
from sallang.meadow.rules import CareAction, MeterName

NormalizedCoordinate = Annotated[float, Field(ge=0, le=1)]


class CareActionRequest(RequestSchema):
    action: CareAction
    id: UUID = Field(default_factory=uuid4)
    # Sent for an action taken offline. Clamped to between the previous action and now.
    performed_at: Instant | None = None


class DogAppearanceInput(RequestSchema):
    coat: DogCoat
    ears: DogEars


class VirtualDogCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    name: DogName
    appearance: DogAppearanceInput
    # Sent for a dog created offline, so that its queued care actions keep their times.
    created_at: Instant | None = None


class MeadowDogUpdate(RequestSchema):
    appearance: DogAppearanceInput
    # Only for a virtual dog.
    name: DogName | None = None


class DecorationPositionInput(RequestSchema):
    x: NormalizedCoordinate
    y: NormalizedCoordinate


class DecorationPlacement(RequestSchema):
    # Null puts the decoration in storage.
    position: DecorationPositionInput | None = None


class DecorationPosition(ResponseSchema):
    x: float
    y: float


class MeadowDecoration(ResponseSchema):
    id: UUID
    name: str
    cost_bones: int
    is_owned: bool
    position: DecorationPosition | None


class DecorationPurchaseResult(ResponseSchema):
    bone_balance: int


class CareActionRecord(ResponseSchema):
    id: UUID
    action: CareAction
    performed_at: datetime


class DogMeters(ResponseSchema):
    """Current levels. Both lose one point at `next_decay_at`, and at each interval after it."""

    hunger: int
    joy: int
    next_decay_at: datetime


class CareActionResult(DogMeters):
    bone_balance: int


class MeadowDog(DogMeters):
    id: UUID
    name: str
    appearance: DogAppearance
    photo_url: str | None
    is_virtual: bool
    is_owner: bool
    latest_care_actions: list[CareActionRecord]


class CareActionRule(ResponseSchema):
    action: CareAction
    meter: MeterName
    gain: int
    cost_bones: int
    cooldown_sec: int


class MeadowRules(ResponseSchema):
    meter_max: int
    initial_meter_level: int
    decay_interval_sec: int
    bones_per_stamp: int
    bones_per_completed_stay: int
    care_actions: list[CareActionRule]


class Meadow(ResponseSchema):
    server_time: datetime
    bone_balance: int
    dogs: list[MeadowDog]
    decorations: list[MeadowDecoration]
    rules: MeadowRules
