import type { PropsWithChildren } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import {
  DOG_VIEW_BOX,
  DogBandana,
  DogDropEar,
  DogEyes,
  DogFrontLeg,
  DogHead,
  DogLeash,
  DogMuzzle,
  DogShadow,
  DogTail,
  DogTorso,
  type DogAppearance,
  type DogExpression,
} from '@/components/illustrations';

import { RIG_JOINTS, type RigJointName } from './joints';
import type { DogPose } from './useDogAnimation';

interface RigProps {
  pose: DerivedValue<DogPose>;
  /** Points per drawing unit. */
  unit: number;
}

function Joint({
  name,
  pose,
  unit,
  children,
}: PropsWithChildren<RigProps & { name: RigJointName }>) {
  const { pivot, getTransform } = RIG_JOINTS[name];
  const animatedStyle = useAnimatedStyle(() => ({ transform: getTransform(pose.get(), unit) }));
  const origin: ViewStyle = { transformOrigin: [pivot[0] * unit, pivot[1] * unit, 0] };
  return (
    <Animated.View style={[StyleSheet.absoluteFill, origin, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

function Layer({ children }: PropsWithChildren) {
  return (
    <Svg width="100%" height="100%" viewBox={DOG_VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

function JointLayer({ children, ...joint }: PropsWithChildren<RigProps & { name: RigJointName }>) {
  return (
    <Joint {...joint}>
      <Layer>{children}</Layer>
    </Joint>
  );
}

interface DogRigProps extends RigProps {
  appearance: DogAppearance;
  expression: DogExpression;
  hasLeash: boolean;
}

/** The dog as nested layers, so that every movement is a view transform. */
export function DogRig({ appearance, expression, hasLeash, ...rig }: DogRigProps) {
  return (
    <Joint name="root" {...rig}>
      <JointLayer name="shadow" {...rig}>
        <DogShadow />
      </JointLayer>
      <Joint name="body" {...rig}>
        <JointLayer name="tail" {...rig}>
          <DogTail appearance={appearance} />
        </JointLayer>
        <Layer>
          {hasLeash && <DogLeash />}
          <DogTorso appearance={appearance} />
          <DogBandana appearance={appearance} />
        </Layer>
        <JointLayer name="leftLeg" {...rig}>
          <DogFrontLeg appearance={appearance} side="left" />
        </JointLayer>
        <JointLayer name="rightLeg" {...rig}>
          <DogFrontLeg appearance={appearance} side="right" />
        </JointLayer>
        <Joint name="head" {...rig}>
          <Layer>
            <DogHead appearance={appearance} />
            <DogMuzzle expression={expression} />
          </Layer>
          <JointLayer name="leftEar" {...rig}>
            <DogDropEar appearance={appearance} side="left" />
          </JointLayer>
          <JointLayer name="rightEar" {...rig}>
            <DogDropEar appearance={appearance} side="right" />
          </JointLayer>
          <JointLayer name="eyes" {...rig}>
            <DogEyes expression={expression} />
          </JointLayer>
        </Joint>
      </Joint>
    </Joint>
  );
}
