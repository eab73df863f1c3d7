import type { SizeClass } from '@/network/generated';

export const MIN_WEIGHT_KG = 0.1;
export const MAX_WEIGHT_KG = 120;

const MIN_MEDIUM_WEIGHT_KG = 7;
const MAX_MEDIUM_WEIGHT_KG = 15;

export function roundWeight(weightKg: number): number {
  return Math.round(weightKg * 10) / 10;
}

/** For a weight that is still queued. The server derives the size class of a saved one. */
export function calculateSizeClass(weightKg: number): SizeClass {
  if (weightKg < MIN_MEDIUM_WEIGHT_KG) return 'S';
  return weightKg <= MAX_MEDIUM_WEIGHT_KG ? 'M' : 'L';
}

/** Formats a difference as +0.2, −0.1 or ±0.0. */
export function formatWeightChange(changeKg: number): string {
  const roundedChangeKg = roundWeight(changeKg);
  if (roundedChangeKg === 0) return '±0.0';
  return `${roundedChangeKg > 0 ? '+' : '−'}${Math.abs(roundedChangeKg).toFixed(1)}`;
}
