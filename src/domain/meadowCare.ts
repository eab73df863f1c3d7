// The offline counterpart of server/sallang/meadow/rules.py. Both run the same table of cases.
import type { CareActionRule, MeadowDog, MeadowRules } from '@/network/generated';

const LOW_METER_LEVEL = 30;
const HIGH_METER_LEVEL = 80;

export type CareRefusal = 'care_on_cooldown' | 'meter_full' | 'not_enough_bones';
export type DogMood = 'hungry' | 'sleepy' | 'content' | 'delighted';

export function decayMeters(dog: MeadowDog, nowMs: number, rules: MeadowRules): MeadowDog {
  const intervalMs = rules.decayIntervalSec * 1000;
  const nextDecayMs = Date.parse(dog.nextDecayAt);
  if (nowMs < nextDecayMs) return dog;
  const tickCount = Math.floor((nowMs - nextDecayMs) / intervalMs) + 1;
  return {
    ...dog,
    hunger: Math.max(0, dog.hunger - tickCount),
    joy: Math.max(0, dog.joy - tickCount),
    nextDecayAt: new Date(nextDecayMs + tickCount * intervalMs).toISOString(),
  };
}

export function getRemainingCooldownMs(
  dog: MeadowDog,
  rule: CareActionRule,
  nowMs: number,
): number {
  const previous = dog.latestCareActions.find(({ action }) => action === rule.action);
  if (!previous) return 0;
  const elapsedMs = Math.max(0, nowMs - Date.parse(previous.performedAt));
  return Math.max(0, rule.cooldownSec * 1000 - elapsedMs);
}

interface CareContext {
  nowMs: number;
  boneBalance: number;
  rules: MeadowRules;
}

export function findCareRefusal(
  dog: MeadowDog,
  rule: CareActionRule,
  { nowMs, boneBalance, rules }: CareContext,
): CareRefusal | null {
  if (getRemainingCooldownMs(dog, rule, nowMs) > 0) return 'care_on_cooldown';
  if (decayMeters(dog, nowMs, rules)[rule.meter] >= rules.meterMax) return 'meter_full';
  return boneBalance < rule.costBones ? 'not_enough_bones' : null;
}

export function applyCareAction(
  dog: MeadowDog,
  rule: CareActionRule,
  record: { id: string; performedAt: string },
  rules: MeadowRules,
): MeadowDog {
  const decayedDog = decayMeters(dog, Date.parse(record.performedAt), rules);
  return {
    ...decayedDog,
    [rule.meter]: Math.min(rules.meterMax, decayedDog[rule.meter] + rule.gain),
    latestCareActions: [
      ...dog.latestCareActions.filter(({ action }) => action !== rule.action),
      { id: record.id, action: rule.action, performedAt: record.performedAt },
    ],
  };
}

export function getDogMood({ hunger, joy }: Pick<MeadowDog, 'hunger' | 'joy'>): DogMood {
  if (hunger < LOW_METER_LEVEL) return 'hungry';
  if (joy < LOW_METER_LEVEL) return 'sleepy';
  return Math.min(hunger, joy) >= HIGH_METER_LEVEL ? 'delighted' : 'content';
}
