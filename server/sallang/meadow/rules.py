"""Meters, care costs and cooldowns. The app repeats these calculations while it is offline."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from enum import StrEnum

METER_MAX = 100
INITIAL_METER_LEVEL = 50
# One point in 12 minutes is 5 points an hour.
DECAY_INTERVAL = timedelta(minutes=12)


class CareAction(StrEnum):
    MEAL = "meal"
    TREAT = "treat"
    PLAY = "play"
    WALK = "walk"


class MeterName(StrEnum):
    HUNGER = "hunger"
    JOY = "joy"


class CareRefusal(StrEnum):
    COOLDOWN = "care_on_cooldown"
    METER_FULL = "meter_full"


@dataclass(frozen=True)
class CareRule:
    meter: MeterName
    gain: int
    cost_bones: int = 0
    cooldown_sec: int = 0


CARE_RULES = {
    CareAction.MEAL: CareRule(MeterName.HUNGER, gain=30, cost_bones=5),
    CareAction.TREAT: CareRule(MeterName.JOY, gain=15, cost_bones=3),
    CareAction.PLAY: CareRule(MeterName.JOY, gain=20, cooldown_sec=3600),
    CareAction.WALK: CareRule(MeterName.JOY, gain=20, cooldown_sec=3600),
}


@dataclass(frozen=True)
class Meters:
    hunger: int
    joy: int
    next_decay_at: datetime

    def get_level(self, meter: MeterName) -> int:
        return self.hunger if meter == MeterName.HUNGER else self.joy


def calculate_next_decay_time(created_at: datetime, last_care_at: datetime) -> datetime:
    """Decay ticks are counted from `created_at`, so a care action never resets a partial tick."""
    return last_care_at + DECAY_INTERVAL - (last_care_at - created_at) % DECAY_INTERVAL


def decay_meters(meters: Meters, now: datetime) -> Meters:
    tick_count = max(0, (now - meters.next_decay_at) // DECAY_INTERVAL + 1)
    return Meters(
        hunger=max(0, meters.hunger - tick_count),
        joy=max(0, meters.joy - tick_count),
        next_decay_at=meters.next_decay_at + tick_count * DECAY_INTERVAL,
    )


def clamp_action_time(
    requested_at: datetime | None, last_care_at: datetime, now: datetime
) -> datetime:
    return max(last_care_at, min(requested_at or now, now))


def find_care_refusal(
    rule: CareRule, meters: Meters, previous_at: datetime | None, performed_at: datetime
) -> CareRefusal | None:
    """`previous_at` is when the dog last received the same action."""
    if previous_at and performed_at < previous_at + timedelta(seconds=rule.cooldown_sec):
        return CareRefusal.COOLDOWN
    return CareRefusal.METER_FULL if meters.get_level(rule.meter) >= METER_MAX else None


def add_care_gain(rule: CareRule, meters: Meters) -> Meters:
    level = min(METER_MAX, meters.get_level(rule.meter) + rule.gain)
    if rule.meter == MeterName.HUNGER:
        return replace(meters, hunger=level)
    return replace(meters, joy=level)
