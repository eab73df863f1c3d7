// Distances are units of the dog's 200 × 200 drawing; angles are degrees.
import type { CareObjectName, DogExpression } from '@/components/illustrations';
import type { DogMood } from '@/domain/meadowCare';
import type { CareAction } from '@/network/generated';

import { repeatValues, spreadValues, type Track } from './keyframes';

export type DogActivity = CareAction | 'pet';

/** The joints of the dog. Each is an offset from the resting pose, so tracks can be added up. */
export type DogJoint =
  | 'x'
  | 'y'
  | 'hop'
  | 'tilt'
  | 'growth'
  | 'stretch'
  | 'headY'
  | 'headTilt'
  | 'ears'
  | 'blink'
  | 'tail'
  | 'stride'
  | 'paws'
  | 'speechLift';

export interface ObjectTimeline {
  name: CareObjectName;
  isBehindDog?: boolean;
  x: Track;
  y: Track;
  scale: Track;
  rotation?: Track;
}

export interface Timeline {
  durationMs: number;
  joints: Partial<Record<DogJoint, Track>>;
  objects: ObjectTimeline[];
}

export interface ActivityTimeline extends Timeline {
  /** The expression from each progress on. */
  expressions: [progress: number, expression: DogExpression][];
  /** The single frame that is shown with Reduce Motion. */
  stillProgress: number;
}

function holdValue(value: number): Track {
  return [[0, value]];
}

/** Grows to `scale` at `start`, and shrinks away at `end`. */
function showBetween(start: number, end: number, scale = 1): Track {
  return [
    ...spreadValues(start, start + 0.06, [0, scale]),
    ...spreadValues(end - 0.06, end, [scale, 0]),
  ];
}

/** Three objects that rise around the head from `start` until the end. */
function createBurst(name: CareObjectName, start: number): ObjectTimeline[] {
  return [
    { x: 18, y: 30, scale: 1.3 },
    { x: 184, y: 14, scale: 1.6 },
    { x: 196, y: 72, scale: 0.9 },
  ].map(({ x, y, scale }) => ({
    name,
    x: spreadValues(start, 1, [(x + 100) / 2, x]),
    y: spreadValues(start, 1, [y + 36, y]),
    scale: showBetween(start, 1, scale),
    isBehindDog: true,
  }));
}

const MEAL: ActivityTimeline = {
  durationMs: 3400,
  stillProgress: 0.2,
  expressions: [
    [0, 'curious'],
    [0.16, 'chewing'],
    [0.74, 'joyful'],
  ],
  joints: {
    headY: spreadValues(0.1, 0.78, [0, 56, 44, 58, 44, 58, 44, 58, 44, 56, 0]),
    headTilt: repeatValues(0.16, 0.72, 2, [5, -5]),
    stretch: spreadValues(0.1, 0.78, [0, -0.05, -0.05, -0.05, -0.05, 0]),
    ears: repeatValues(0.16, 0.74, 4, [12, 0]),
    tail: repeatValues(0, 1, 10, [16, -10]),
    hop: spreadValues(0.8, 0.96, [0, 14, 0]),
  },
  objects: [
    {
      name: 'kibble',
      x: holdValue(100),
      y: spreadValues(0.2, 0.7, [176, 190]),
      scale: [...spreadValues(0, 0.06, [0, 1]), ...spreadValues(0.25, 0.8, [1, 0])],
    },
    { name: 'bowl', x: holdValue(100), y: holdValue(192), scale: showBetween(0, 1) },
    ...[44, 160].map((x): ObjectTimeline => ({
      name: 'crumb',
      x: spreadValues(0.24, 0.6, [100, x]),
      y: spreadValues(0.24, 0.6, [180, 150, 200]),
      scale: showBetween(0.24, 0.74),
    })),
    ...createBurst('heart', 0.76),
  ],
};

const TREAT: ActivityTimeline = {
  durationMs: 3000,
  stillProgress: 0.3,
  expressions: [
    [0, 'curious'],
    [0.3, 'joyful'],
    [0.5, 'chewing'],
  ],
  joints: {
    paws: [...spreadValues(0, 0.12, [0, 1]), ...spreadValues(0.5, 0.62, [1, 0])],
    stretch: spreadValues(0.18, 0.7, [0, -0.1, 0.08, 0.04, -0.08, 0]),
    hop: spreadValues(0.3, 0.6, [0, 52, 0]),
    speechLift: spreadValues(0, 0.5, [0, 44, 0]),
    ears: spreadValues(0.3, 0.66, [0, -6, 42, 0]),
    headTilt: [...spreadValues(0, 0.3, [0, 12, 0]), ...repeatValues(0.62, 1, 3, [6, -6])],
    tail: repeatValues(0, 1, 9, [16, -10]),
  },
  objects: [
    {
      name: 'biscuit',
      x: spreadValues(0, 0.45, [240, 100]),
      y: [...spreadValues(0, 0.45, [90, -20, 54]), [0.6, 110]],
      rotation: spreadValues(0, 0.45, [0, -540]),
      scale: [...spreadValues(0, 0.05, [0, 1]), ...spreadValues(0.68, 0.88, [1, 0])],
    },
    ...createBurst('heart', 0.62),
  ],
};

const PLAY: ActivityTimeline = {
  durationMs: 4000,
  stillProgress: 0.75,
  expressions: [
    [0, 'curious'],
    [0.12, 'joyful'],
    [0.6, 'happy'],
    [0.82, 'joyful'],
  ],
  joints: {
    x: spreadValues(0.06, 0.66, [0, -72, 76, 0]),
    hop: repeatValues(0.06, 0.66, 4, [34, 0]),
    tilt: spreadValues(0.06, 0.66, [0, -12, 0, 14, 0, -10, 0]),
    ears: repeatValues(0.08, 0.68, 4, [38, 0]),
    paws: [...repeatValues(0.06, 0.66, 4, [0.7, 0]), ...spreadValues(0.7, 1, [0, 1, 1, 0])],
    speechLift: [...spreadValues(0.42, 0.56, [0, 56]), ...spreadValues(0.94, 1, [56, 0])],
    headY: spreadValues(0.66, 0.94, [0, 5, -4, 5, 0]),
    tail: repeatValues(0, 1, 14, [18, -12]),
  },
  objects: [
    {
      name: 'ball',
      isBehindDog: true,
      x: [[0, 100], ...spreadValues(0.18, 0.62, [-44, 250, 100])],
      y: [
        ...spreadValues(0, 0.5, [200, 60, 180, 70, 180, 80, -40]),
        ...spreadValues(0.66, 1, [10, -30, 10, -30, -50]),
      ],
      rotation: spreadValues(0, 1, [0, -360, 360, 720]),
      scale: showBetween(0, 1, 1.2),
    },
    ...createBurst('sparkle', 0.68),
  ],
};

// The dog's offsets at even steps of an elliptical lap around the meadow.
const LAP_STEP_COUNT = 160;
const LAP_ANGLES = Array.from(
  { length: LAP_STEP_COUNT + 1 },
  (_, step) => (2 * Math.PI * step) / LAP_STEP_COUNT,
);
const WALK_X = LAP_ANGLES.map((angle) => -96 * Math.sin(angle));
const WALK_Y = LAP_ANGLES.map((angle) => 48 * (Math.cos(angle) - 1));
const PAW_PRINT_STEPS = [10, 30, 50, 70, 90, 110, 130];

const WALK: ActivityTimeline = {
  durationMs: 5200,
  stillProgress: 0.6,
  expressions: [
    [0, 'happy'],
    [0.84, 'joyful'],
  ],
  joints: {
    x: spreadValues(0, 0.88, WALK_X),
    y: spreadValues(0, 0.88, WALK_Y),
    growth: spreadValues(
      0,
      0.88,
      WALK_Y.map((y) => y / 260),
    ),
    stride: repeatValues(0, 0.88, 10, [1, -1]),
    tilt: repeatValues(0, 0.88, 10, [4, -4]),
    hop: repeatValues(0, 0.88, 20, [5, 0]),
    ears: repeatValues(0, 0.88, 20, [12, 0]),
    tail: repeatValues(0, 1, 14, [14, -10]),
  },
  objects: [
    ...PAW_PRINT_STEPS.map((step): ObjectTimeline => ({
      name: 'pawPrint',
      isBehindDog: true,
      x: holdValue(100 + (WALK_X[step] ?? 0)),
      y: holdValue(184 + (WALK_Y[step] ?? 0)),
      scale: showBetween((0.88 * step) / LAP_STEP_COUNT, 1, 1.1),
    })),
    {
      name: 'butterfly',
      x: spreadValues(0, 0.88, [20, -50, 90, 200, 250, 190, 200]),
      y: spreadValues(0, 0.88, [50, -10, -40, -24, -6, -10, -20]),
      rotation: repeatValues(0, 1, 12, [18, -18]),
      scale: showBetween(0, 1),
    },
  ],
};

const PET: ActivityTimeline = {
  durationMs: 1300,
  stillProgress: 0.7,
  expressions: [[0, 'joyful']],
  joints: {
    stretch: spreadValues(0, 0.7, [0, -0.1, 0.06, -0.04, 0]),
    hop: spreadValues(0.16, 0.56, [0, 18, 0]),
    headTilt: spreadValues(0.1, 1, [0, -12, 10, 0]),
    ears: spreadValues(0.16, 0.7, [0, 28, 0]),
    tail: repeatValues(0, 1, 5, [18, -12]),
  },
  objects: createBurst('heart', 0.1),
};

export const ACTIVITY_TIMELINES: Record<DogActivity, ActivityTimeline> = {
  meal: MEAL,
  treat: TREAT,
  play: PLAY,
  walk: WALK,
  pet: PET,
};

const BREATHING = {
  stretch: repeatValues(0, 1, 2, [0.018, 0]),
  headY: repeatValues(0, 1, 2, [1.6, 0]),
};
const BLINK = spreadValues(0.6, 0.65, [0, 1, 0]);

/** What the dog does, in a loop, between activities. */
export const MOOD_TIMELINES: Record<DogMood, Timeline & { expression: DogExpression }> = {
  content: {
    durationMs: 4200,
    expression: 'happy',
    joints: {
      ...BREATHING,
      blink: BLINK,
      tail: repeatValues(0, 0.7, 4, [12, -8]),
      headTilt: spreadValues(0.66, 1, [0, 6, 6, 0]),
      ears: spreadValues(0.3, 0.42, [0, 9, 0]),
    },
    objects: [],
  },
  delighted: {
    durationMs: 3600,
    expression: 'happy',
    joints: {
      ...BREATHING,
      blink: BLINK,
      tail: repeatValues(0, 1, 9, [16, -10]),
      headTilt: repeatValues(0, 1, 2, [5, -5]),
      hop: repeatValues(0.7, 1, 2, [9, 0]),
      ears: repeatValues(0.72, 1, 2, [20, 0]),
    },
    objects: createBurst('sparkle', 0.6),
  },
  hungry: {
    durationMs: 4600,
    expression: 'hungry',
    joints: {
      ...BREATHING,
      blink: BLINK,
      tail: repeatValues(0, 1, 2, [5, -3]),
      headTilt: holdValue(-7),
      paws: spreadValues(0.1, 0.55, [0, 1, 0.7, 1, 0]),
    },
    objects: [{ name: 'bowl', x: holdValue(22), y: holdValue(186), scale: holdValue(0.7) }],
  },
  sleepy: {
    durationMs: 5600,
    expression: 'sleepy',
    joints: {
      stretch: BREATHING.stretch,
      headY: spreadValues(0, 1, [4, 8, 13, 4]),
      headTilt: spreadValues(0, 1, [5, 8, 12, 5]),
    },
    objects: [0.6, 0.9].map((scale) => ({
      name: 'snore',
      x: holdValue(124 + 70 * scale),
      y: spreadValues(0, 1, [100 - 80 * scale, 90 - 80 * scale, 100 - 80 * scale]),
      scale: holdValue(scale),
    })),
  },
};

/** Played while the dog wanders to another position. */
export const TROT_TIMELINE: Timeline = {
  durationMs: 1600,
  joints: {
    stride: repeatValues(0, 1, 3, [1, -1]),
    tilt: repeatValues(0, 1, 3, [3, -3]),
    hop: repeatValues(0, 1, 6, [4, 0]),
    ears: repeatValues(0, 1, 6, [10, 0]),
  },
  objects: [],
};
