import type { ViewStyle } from 'react-native';

import type { DogPose } from './useDogAnimation';

interface RigJoint {
  /** The point of the drawing that the layer turns and scales around. */
  pivot: [x: number, y: number];
  getTransform: (
    pose: DogPose,
    unit: number,
  ) => Exclude<ViewStyle['transform'], string | undefined>;
}

function createLegJoint(direction: 1 | -1): RigJoint {
  return {
    pivot: [100 - 13.5 * direction, 158],
    getTransform: ({ stride, paws }, unit) => {
      'worklet';
      const lift = 9 * Math.max(0, stride * direction) + 10 * paws;
      return [{ translateY: -lift * unit }, { rotate: `${52 * paws * direction}deg` }];
    },
  };
}

function createEarJoint(direction: 1 | -1): RigJoint {
  return {
    pivot: [100 - 36 * direction, 44],
    getTransform: ({ ears }) => {
      'worklet';
      return [{ rotate: `${ears * direction}deg` }];
    },
  };
}

export const RIG_JOINTS = {
  root: {
    pivot: [100, 190],
    getTransform: ({ x, y, growth }, unit) => {
      'worklet';
      return [{ translateX: x * unit }, { translateY: y * unit }, { scale: 1 + growth }];
    },
  },
  shadow: {
    pivot: [100, 190],
    getTransform: ({ hop }) => {
      'worklet';
      return [{ scale: 1 - hop / 150 }];
    },
  },
  body: {
    pivot: [100, 190],
    getTransform: ({ hop, tilt, stretch }, unit) => {
      'worklet';
      return [
        { translateY: -hop * unit },
        { rotate: `${tilt}deg` },
        { scaleX: 1 - stretch / 2 },
        { scaleY: 1 + stretch },
      ];
    },
  },
  tail: {
    pivot: [138, 162],
    getTransform: ({ tail }) => {
      'worklet';
      return [{ rotate: `${tail}deg` }];
    },
  },
  head: {
    pivot: [100, 112],
    getTransform: ({ headY, headTilt }, unit) => {
      'worklet';
      return [{ translateY: headY * unit }, { rotate: `${headTilt}deg` }];
    },
  },
  eyes: {
    pivot: [100, 80],
    getTransform: ({ blink }) => {
      'worklet';
      return [{ scaleY: 1 - 0.8 * blink }];
    },
  },
  leftLeg: createLegJoint(1),
  rightLeg: createLegJoint(-1),
  leftEar: createEarJoint(1),
  rightEar: createEarJoint(-1),
} satisfies Record<string, RigJoint>;

export type RigJointName = keyof typeof RIG_JOINTS;
