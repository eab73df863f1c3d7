import type { DecorationPosition } from '@/network/generated';

import { toVenueTime } from './venueTime';

const REFERENCE_WIDTH = 390;
const REFERENCE_HEIGHT = 520;
const HORIZON_SHARE = 0.52;
const GROUND_MARGIN = 20;
const COORDINATE_PRECISION = 1000;

/** The scene's size and the rectangle of ground that positions are normalized to, in points. */
export interface SceneLayout {
  width: number;
  height: number;
  horizonY: number;
  /** Points per drawing unit. */
  unit: number;
  ground: { left: number; top: number; width: number; height: number };
}

export function calculateSceneLayout(width: number, height: number): SceneLayout {
  const horizonY = height * HORIZON_SHARE;
  return {
    width,
    height,
    horizonY,
    unit: Math.min(width / REFERENCE_WIDTH, height / REFERENCE_HEIGHT),
    ground: {
      left: GROUND_MARGIN,
      top: horizonY + GROUND_MARGIN,
      width: width - 2 * GROUND_MARGIN,
      height: height - horizonY - 2 * GROUND_MARGIN,
    },
  };
}

function normalizeCoordinate(value: number): number {
  'worklet';
  return Math.round(Math.min(1, Math.max(0, value)) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

export function clampPosition({ x, y }: DecorationPosition): DecorationPosition {
  'worklet';
  return { x: normalizeCoordinate(x), y: normalizeCoordinate(y) };
}

/** Converts a point of the scene to the nearest position on the ground. */
export function toGroundPosition(
  { ground }: SceneLayout,
  x: number,
  y: number,
): DecorationPosition {
  'worklet';
  return clampPosition({
    x: (x - ground.left) / ground.width,
    y: (y - ground.top) / ground.height,
  });
}

/** Positions, scales and orders a figure whose base is at `position`: lower is nearer. */
export function getDepthStyle(
  { ground }: SceneLayout,
  position: DecorationPosition,
  isFlat = false,
) {
  'worklet';
  return {
    zIndex: Math.round(position.y * 100) + (isFlat ? 1 : 200),
    transform: [
      { translateX: ground.left + position.x * ground.width },
      { translateY: ground.top + position.y * ground.height },
      { scale: 0.88 + 0.2 * position.y },
    ],
  };
}

// Positions around the edge, where the dog does not hide a decoration.
const SUGGESTED_POSITIONS = [
  [0.86, 0.25],
  [0.12, 0.2],
  [0.14, 0.85],
  [0.87, 0.85],
  [0.36, 0.05],
  [0.64, 0.05],
  [0.12, 0.55],
  [0.88, 0.55],
  [0.3, 1],
  [0.7, 1],
].map(([x = 0, y = 0]) => ({ x, y }));

/** Returns the suggested position that is farthest from every one of `occupiedPositions`. */
export function findFreePosition(occupiedPositions: DecorationPosition[]): DecorationPosition {
  const getClearance = ({ x, y }: DecorationPosition) =>
    Math.min(...occupiedPositions.map((other) => Math.hypot(other.x - x, other.y - y)));
  return SUGGESTED_POSITIONS.reduce((best, candidate) =>
    getClearance(candidate) > getClearance(best) ? candidate : best,
  );
}

export function getSkyPhase(now: Date): 'dawn' | 'day' | 'dusk' | 'night' {
  const hour = Number(toVenueTime(now).slice(0, 2));
  if (hour < 5 || hour >= 20) return 'night';
  if (hour < 8) return 'dawn';
  return hour < 17 ? 'day' : 'dusk';
}
